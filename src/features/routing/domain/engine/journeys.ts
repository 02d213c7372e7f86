import type { ServiceTime } from '@/core/domain/minutes';

import type { Leg, TimedJourney } from '../journey';
import type { Access, JourneyRequest, When } from '../request';
import { END_OF_SERVICE } from '../rules';
import { minutesTo, platformsOf, stationInBoth } from './access';
import { routeByAnyTrains } from './any-trains';
import { journeyOf, timedLegs } from './describe-journey';
import { latestStartAlong, trainsAlong } from './follow-route';
import type { Indexes } from './indexes';
import { routeAlong } from './route';
import type { ServiceDay } from './service-days';

/** The better of two, and the first if they tie. */
export function betterOf(
  kind: When['kind'],
  a: TimedJourney | null,
  b: TimedJourney | null,
): TimedJourney | null {
  if (!a || !b) return a ?? b;
  const byArrival = a.reach - b.reach;
  const byChanges = a.transfers - b.transfers;
  const byStart = b.setOff - a.setOff;
  const order =
    kind === 'leaveAt'
      ? byArrival || byChanges || byStart
      : byStart || byChanges || byArrival;
  return order > 0 ? b : a;
}

/**
 * The best journey on one service day's trains. Its route is always followed
 * forwards in the end, so that each change takes its first train and spare time
 * is left for the last.
 */
function journeyOn(
  indexes: Indexes,
  day: ServiceDay,
  request: JourneyRequest,
): TimedJourney | null {
  const { platforms } = indexes;
  const { along, when } = request;
  const shared = along ? null : stationInBoth(request.from, request.to);
  if (shared) return withoutRoundTrip(indexes, day, request, shared);
  const from = platformsOf(platforms, request.from);
  const to = platformsOf(platforms, request.to);
  if (from.length === 0 || to.length === 0) return null;
  const time = when.time + day.clockAhead;
  const found = along ? null : routeByAnyTrains(day, from, to, when.kind, time);
  const route = along ? routeAlong(platforms, along) : found?.route;
  if (!route?.length || (along && route.length < along.length)) return null;

  const [first, last] = [route[0].from, route[route.length - 1].to];
  const before = minutesTo(first, from);
  const after = minutesTo(last, to);
  if (before === null || after === null) return null;
  const ready =
    found || when.kind === 'leaveAt'
      ? (found?.start ?? time) + before
      : latestStartAlong(day.mirrored, route, time - after);
  const legs = ready === null ? null : timedLegs(day, route, ready);
  return legs && journeyOf(legs, before, after);
}

/** A station near both ends may serve either, but nobody rides out and back to it. */
function withoutRoundTrip(
  indexes: Indexes,
  day: ServiceDay,
  request: JourneyRequest,
  stationId: string,
): TimedJourney | null {
  const { from, to, when } = request;
  const isIt = (way: Access): boolean => way.stationId === stationId;
  const others = (ways: readonly Access[]): Access[] =>
    ways.filter((way) => !isIt(way));
  return betterOf(
    when.kind,
    journeyOn(indexes, day, {
      ...request,
      from: from.filter(isIt),
      to: others(to),
    }),
    journeyOn(indexes, day, { ...request, from: others(from) }),
  );
}

/**
 * The best journey that starts today, on yesterday's late trains or on today's.
 * Never on both: that would strand the rider at a change overnight.
 */
export function bestJourney(
  indexes: Indexes,
  request: JourneyRequest,
): TimedJourney | null {
  const days = indexes.serviceDays(request);
  let best: TimedJourney | null = null;
  for (let i = 0; i < days.length; i++) {
    const journey = journeyOn(indexes, days[i], request);
    if (journey && journey.setOff >= 0)
      best = betterOf(request.when.kind, best, journey);
  }
  return best;
}

export function lastJourney(
  indexes: Indexes,
  request: JourneyRequest,
): TimedJourney | null {
  function lastOn(day: ServiceDay): TimedJourney | null {
    const when: When = { kind: 'arriveBy', time: END_OF_SERVICE };
    const last = journeyOn(indexes, day, { ...request, when });
    if (!last || last.setOff < 0) return null;
    return last.legs.some((leg) => !leg.isRough) ? last : null;
  }
  const [today, yesterday] = indexes.serviceDays(request);
  const late = yesterday ? lastOn(yesterday) : null;
  return late && late.setOff >= request.when.time ? late : lastOn(today);
}

export function firstLegWithoutTrain(
  indexes: Indexes,
  request: JourneyRequest & { readonly along: readonly Leg[] },
): number | null {
  const { along, when, from } = request;
  const route = routeAlong(indexes.platforms, along);
  const time: ServiceTime =
    when.kind === 'leaveAt' ? when.time + from[0].minutes : 0;
  const legsServed = indexes
    .serviceDays(request)
    .map(
      (day) => trainsAlong(day.forward, route, time + day.clockAhead).length,
    );
  return legsServed.includes(along.length) ? null : legsServed[0];
}
