import type { Minutes } from '@/core/domain/minutes';
import type { TimedJourney, TimedLeg } from '@/features/routing/domain/router';

import type { Search } from './search';

/** A gain or a loss of this much changes what a rider would do. */
export const NOTABLE_DELAY: Minutes = 10;
const TIGHT_SPARE: Minutes = 1;

/** A change with a minute or less to spare, where missing the train costs. */
export interface TightChange {
  /** The leg that the change leads to. */
  readonly leg: TimedLeg;
  /** From that platform onwards; null when it was the last connection. */
  readonly ifMissed: TimedJourney | null;
}

export function tightChanges(
  { router, request }: Search,
  { legs, reach }: TimedJourney,
): TightChange[] {
  return legs.slice(1).flatMap((leg, before) => {
    const { fromStationId: stationId, lineId, waitMinutes, isRough } = leg;
    if (isRough || waitMinutes === null || waitMinutes > TIGHT_SPARE) return [];
    const missed = {
      ...request,
      foothold: { kind: 'platform', stationId, lineId },
      time: leg.depart + 1,
    } as const;
    const isCheap = (it: TimedJourney | null): boolean =>
      it !== null && it.reach - reach < NOTABLE_DELAY;
    // The next train of the same line nearly always settles it, with no search.
    const same = router.wayOn({ ...missed, along: legs.slice(before + 1) });
    if (isCheap(same)) return [];
    const soonest = router.wayOn(missed);
    if (isCheap(soonest)) return [];
    return { leg, ifMissed: same?.reach === soonest?.reach ? same : soonest };
  });
}
