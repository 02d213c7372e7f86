import { MINUTES_PER_DAY, type ServiceTime } from '@/core/domain/minutes';
import {
  conditionsOn,
  type Disruptions,
} from '@/features/closures/domain/conditions-on';
import { addDays } from '@/features/network/domain/calendar';
import {
  routerFor,
  type Journey,
  type TripRequest,
} from '@/features/routing/domain/router';

import { latestLike, leavingAt, optionsFor, type Option } from './options';
import type { TripEnds } from './trip-link';

/** A journey, and the service day that its times count from. */
export interface DatedOption extends Option {
  readonly date: string;
}

/** Why there is no journey to show, and the next that there is. */
export type Shortfall = { readonly next: DatedOption | null } & (
  | {
      readonly kind: 'noMoreTrains';
      /** The standard route's first leg with no train left. */
      readonly legIndex: number;
    }
  | { readonly kind: 'nothingArrivesBy' }
);

/** The journey that opens first from a time on or, failing that, the next day's first. */
export function nextJourney(
  disruptions: Disruptions,
  { fromStationId, toStationId }: TripEnds,
  { date, time }: { readonly date: string; readonly time: ServiceTime },
): DatedOption | null {
  const router = routerFor(disruptions.bundle);
  const requestOn = (day: string, from: ServiceTime): TripRequest => ({
    ...conditionsOn(disruptions, day),
    fromStationId,
    toStationId,
    when: { kind: 'leaveAt', time: from },
  });
  const [today] = optionsFor(router, requestOn(date, time));
  if (today) return { ...today, date };

  const tomorrow = addDays(date, 1);
  // Tonight's late trains, which count as tomorrow's too, have already gone.
  const request = requestOn(tomorrow, Math.max(0, time - MINUTES_PER_DAY));
  const [first] = optionsFor(router, request);
  if (!first) return null;
  return {
    ...first,
    journey: latestLike(router, request, first.journey),
    date: tomorrow,
  };
}

/** `now` is on the trip's date, and null if it is not known. */
export function explainShortfall(
  disruptions: Disruptions,
  request: TripRequest,
  date: string,
  route: Journey,
  now: ServiceTime | null,
): Shortfall {
  const router = routerFor(disruptions.bundle);
  const { kind, time } = request.when;
  const from = kind === 'leaveAt' ? time : Math.max(0, now ?? 0);
  const next = nextJourney(disruptions, request, { date, time: from });
  if (kind === 'arriveBy' && router.journey(leavingAt(request, 0))) {
    return { kind: 'nothingArrivesBy', next };
  }
  const legIndex = router.firstLegWithoutTrain({
    ...request,
    along: route.legs,
  });
  return { kind: 'noMoreTrains', legIndex: legIndex ?? 0, next };
}
