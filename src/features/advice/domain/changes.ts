import type { Minutes, ServiceTime } from '@/core/domain/minutes';
import type {
  Leg,
  Router,
  TimedJourney,
  TripRequest,
} from '@/features/routing/domain/router';

import { leavingAt, NOTABLE_DELAY } from './options';

const TIGHT_SPARE: Minutes = 1;

/** A change with a minute or less to spare, where missing the train costs. */
export interface TightChange {
  /** The leg that the change leads to. */
  readonly legIndex: number;
  /** From the change onwards; null when that was the last connection. */
  readonly ifMissed: TimedJourney | null;
}

/**
 * The best way on for a rider left on the platform of `legs[0]` at a time: the
 * same lines later, or others if they are sooner even after walking back.
 */
export function wayOnFromPlatform(
  router: Router,
  trip: Omit<TripRequest, 'fromStationId' | 'when'>,
  legs: readonly Leg[],
  time: ServiceTime,
): TimedJourney | null {
  const [{ fromStationId, walkMinutes }] = legs;
  const request = {
    ...trip,
    fromStationId,
    when: { kind: 'leaveAt', time },
  } as const;
  const same = router.journey({ ...request, along: legs });
  const other = router.journey(leavingAt(request, time + walkMinutes));
  return other && (!same || other.arrive < same.arrive) ? other : same;
}

export function tightChanges(
  router: Router,
  request: TripRequest,
  { legs, arrive }: TimedJourney,
): TightChange[] {
  return legs.flatMap(({ waitMinutes, depart, isRough }, legIndex) => {
    if (legIndex === 0 || isRough || depart === null) return [];
    if (waitMinutes === null || waitMinutes > TIGHT_SPARE) return [];
    const ifMissed = wayOnFromPlatform(
      router,
      request,
      legs.slice(legIndex),
      depart + 1,
    );
    const costs = !ifMissed || ifMissed.arrive - arrive >= NOTABLE_DELAY;
    return costs ? [{ legIndex, ifMissed }] : [];
  });
}
