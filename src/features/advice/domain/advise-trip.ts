import { err, ok, type Result } from 'neverthrow';

import { MINUTES_PER_DAY, type ServiceTime } from '@/core/domain/minutes';
import type { Disruptions } from '@/features/closures/domain/conditions-on';
import type { Fix } from '@/features/location/domain/fix';
import { addDays, serviceDayOn } from '@/features/network/domain/calendar';
import type { TimedJourney } from '@/features/routing/domain/router';

import { earlierOption, laterOptions } from './adjacent-options';
import type { Advice, JourneyAdvice } from './advice';
import { NOTABLE_DELAY, tightChanges } from './changes';
import { areOneDoor, doorsOf, type Doors } from './doors';
import { hindranceTo } from './hindrance';
import { nextDayStoppage, nextJourney } from './next-journey';
import { alternativeTo, chosen, optionsFor } from './options';
import { otherStation } from './other-station';
import { quickerWalk, wholeWayOnFoot } from './quicker-walk';
import { conditionsAt, withConditions } from './rider-conditions';
import { leavingAt, searchFor, type Search } from './search';
import { explainShortfall } from './shortfall';
import { hasPassed, timingOf, type Now } from './timing';
import type { TripLink } from './trip-link';
import { settleTime, type TripTime } from './trip-time';

export type TripFailure = 'sameStation' | 'unknownStation' | 'noRoute';

const NOON: ServiceTime = MINUTES_PER_DAY / 2;

function trainsToLetGo(
  { router, request }: Search,
  { legs, setOff, depart }: TimedJourney,
): JourneyAdvice['trainsToLetGo'] {
  const { kind, time } = request.when;
  // A rider may be on the first platform a little early, but not before they could be.
  const spare = Math.min(
    NOTABLE_DELAY,
    kind === 'leaveAt' ? setOff - time : Infinity,
  );
  return legs.map((leg, at) =>
    router.trainsToLetGo(
      request,
      leg,
      at === 0 ? depart - spare : leg.depart - (leg.waitMinutes ?? 0),
    ),
  );
}

function adviseAt(
  own: Disruptions,
  link: TripLink,
  doors: Doors,
  time: TripTime,
  clock: Now,
): Result<Advice, TripFailure> {
  const { date, when } = time;
  const disruptions = withConditions(own, link.conditions, date);
  const timing = timingOf(date, clock);
  const day = serviceDayOn(own.bundle, date);
  const conditions = conditionsAt(disruptions, time);
  const asked = { link, doors, day, when, timing, conditions };
  if (doors.from.station === doors.to.station)
    return ok({ kind: 'walk', ...asked, walk: wholeWayOnFoot(doors) });

  const search = searchFor(disruptions, doors, time);
  const route = search.router.standardRoute(search.request);
  if (!route) return err('noRoute');
  const options = optionsFor(search, route, timing);
  const shown = chosen(options, link.option);
  const journey = shown?.journey ?? null;
  const hindrance = hindranceTo(search);
  const loses = (unhindered: TimedJourney): boolean =>
    !journey ||
    Math.max(
      journey.reach - unhindered.reach,
      unhindered.setOff - journey.setOff,
    ) >= NOTABLE_DELAY;
  const byTrain = {
    ...asked,
    minutes: route.minutes,
    stoppages: hindrance?.stoppages ?? [],
    otherStation:
      hindrance && loses(hindrance.unhindered)
        ? otherStation(search, doors, journey)
        : null,
    last: search.router.lastJourney(
      leavingAt(search, journey?.setOff ?? when.time).request,
    ),
    quickerWalk: quickerWalk(doors, when, journey),
  };

  if (!shown) {
    const since = timing.kind === 'today' ? timing.now : 0;
    const next = nextJourney(disruptions, doors, {
      date,
      time: when.kind === 'leaveAt' ? when.time : since,
    });
    return ok({
      kind: 'shortfall',
      ...byTrain,
      shortfall: explainShortfall(search, route.journey, hindrance),
      route: route.journey,
      next,
      nextDayStoppage: next ? null : nextDayStoppage(disruptions, doors, date),
    });
  }
  const isTooLate =
    when.kind === 'arriveBy' &&
    options.every((it) => hasPassed(timing, it.journey.setOff));
  return ok({
    kind: 'journey',
    ...byTrain,
    shown,
    alternative: alternativeTo(shown, options, when),
    earlier: earlierOption(search, route, shown.journey),
    later: laterOptions(search, route, shown.journey),
    missedDeadline: isTooLate
      ? { kind: 'tooLate', next: nextJourney(disruptions, doors, clock) }
      : null,
    tightChanges: tightChanges(search, shown.journey),
    trainsToLetGo: trainsToLetGo(search, shown.journey),
  });
}

/**
 * Fails with `unknownStation`, `sameStation`, or `noRoute` when no lines join
 * the two ends. Running out of trains is advice, not a failure.
 */
export function adviseTrip(
  disruptions: Disruptions,
  link: TripLink,
  clock: Now,
  fix: Fix | null = null,
): Result<Advice, TripFailure> {
  const doors = doorsOf(disruptions.bundle, link, fix);
  if (!doors) return err('unknownStation');
  if (areOneDoor(doors)) return err('sameStation');

  const understood = { ...link, from: doors.from.end, to: doors.to.end };
  const time = settleTime(disruptions.bundle, link, clock);
  const advise = (at: TripTime): Result<Advice, TripFailure> =>
    adviseAt(disruptions, understood, doors, at, clock);
  return advise(time).map((advice) => {
    const { date, when } = time;
    const isBeforeTheTrains =
      advice.kind === 'shortfall' &&
      advice.shortfall.kind !== 'stopped' &&
      when.kind === 'arriveBy' &&
      when.time < NOON;
    if (!isBeforeTheTrains) return advice;
    const before = advise({
      date: addDays(date, -1),
      when: { ...when, time: when.time + MINUTES_PER_DAY },
    }).unwrapOr(null);
    return before?.kind === 'journey' && !before.missedDeadline
      ? {
          ...before,
          missedDeadline: { kind: 'eveningBefore', next: advice.next },
        }
      : advice;
  });
}
