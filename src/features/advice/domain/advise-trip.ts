import { err, ok, type Result } from 'neverthrow';

import type { Minutes, ServiceTime } from '@/core/domain/minutes';
import {
  conditionsOn,
  type Disruptions,
} from '@/features/closures/domain/conditions-on';
import {
  serviceDayOn,
  type LocalTime,
  type ServiceDay,
} from '@/features/network/domain/calendar';
import {
  routerFor,
  type Journey,
  type TripRequest,
} from '@/features/routing/domain/router';

import { earlierOption, laterOptions } from './adjacent-options';
import { betterStation, type BetterStation } from './better-station';
import { tightChanges, type TightChange } from './changes';
import { hindranceTo, type Hindrance } from './hindrance';
import {
  alternativeTo,
  chosen,
  latestLike,
  leavingAt,
  NOTABLE_DELAY,
  optionsFor,
  type Option,
} from './options';
import {
  explainShortfall,
  nextJourney,
  type DatedOption,
  type Shortfall,
} from './shortfall';
import type { TripLink } from './trip-link';
import { timeOfLink, timeOnDate } from './trip-time';
import { findEnds, quickerWalk, type Ends, type Walk } from './walks';

export type TripFailure = 'sameStation' | 'unknownStation' | 'noRoute';

export interface Now extends LocalTime {
  /** False on a clock that is not the city's, which says nothing of its trains. */
  readonly isCityTime: boolean;
}

/** Everything that there is to say about one trip. Times count from the start of `day`. */
export interface Advice {
  readonly link: TripLink;
  readonly ends: Ends;
  readonly day: ServiceDay;
  readonly request: TripRequest;
  /** Null where the clock is not the city's. */
  readonly now: ServiceTime | null;
  /** Rides + walks + 3 a change on the standard route. */
  readonly minutes: Minutes;
  /** Null exactly when there is a `shortfall`. */
  readonly shown: Option | null;
  /** The one shown or, with none, the standard route without clock times. */
  readonly journey: Journey;
  readonly alternative: Option | null;
  readonly shortfall: Shortfall | null;
  /** For a rider who has missed the last train that arrives in time. */
  readonly nextIfTooLate: DatedOption | null;
  readonly earlier: Option | null;
  readonly later: readonly Option[];
  /** Set when leaving this late, 10 or more minutes on, arrives just as soon. */
  readonly laterStart: Option | null;
  /** The day's last start by any trains; null with none, or no timetable to tell. */
  readonly lastDeparture: ServiceTime | null;
  readonly tightChanges: readonly TightChange[];
  readonly hindrance: Hindrance | null;
  readonly quickerWalk: Walk | null;
  readonly betterStation: BetterStation | null;
}

/**
 * Fails with `unknownStation`, `sameStation`, or `noRoute` when no lines join
 * the two stations. Running out of trains is advice, not a failure.
 */
export function adviseTrip(
  disruptions: Disruptions,
  link: TripLink,
  clock: Now,
): Result<Advice, TripFailure> {
  const { bundle } = disruptions;
  const { fromStationId, toStationId } = link;
  const ends = findEnds(bundle, link);
  if (!ends) return err('unknownStation');
  if (fromStationId === toStationId) return err('sameStation');

  const router = routerFor(bundle);
  const { date, when } = timeOfLink(bundle, link, clock);
  const request = {
    ...conditionsOn(disruptions, date),
    fromStationId,
    toStationId,
    when,
  };
  const route = router.standardRoute(request);
  if (!route) return err('noRoute');

  const now = clock.isCityTime ? timeOnDate(date, clock) : null;
  const options = optionsFor(router, request, route, now);
  const shown = chosen(options, link.option);
  const journey = shown?.journey ?? null;
  const latest = journey && latestLike(router, request, journey);
  const isTooLate =
    when.kind === 'arriveBy' &&
    now !== null &&
    options.every((it) => it.journey.depart < now);
  return ok({
    link,
    ends,
    day: serviceDayOn(bundle, date),
    request,
    now,
    minutes: route.minutes,
    shown,
    journey: journey ?? route.journey,
    alternative: alternativeTo(shown, options, when),
    shortfall: shown
      ? null
      : explainShortfall(disruptions, request, date, route.journey, now),
    nextIfTooLate:
      shown && isTooLate ? nextJourney(disruptions, link, clock) : null,
    earlier: journey && earlierOption(router, request, journey),
    later: latest ? laterOptions(router, request, latest) : [],
    laterStart:
      shown && latest && latest.depart - shown.journey.depart >= NOTABLE_DELAY
        ? { ...shown, journey: latest }
        : null,
    lastDeparture: router.lastDeparture(
      leavingAt(request, journey?.depart ?? when.time),
    ),
    tightChanges: journey ? tightChanges(router, request, journey) : [],
    hindrance: hindranceTo(bundle, router, request, ends),
    quickerWalk: quickerWalk(ends, request, journey),
    betterStation: betterStation(bundle, router, request, ends),
  });
}
