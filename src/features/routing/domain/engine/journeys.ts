import type { ServiceTime } from '@/core/domain/minutes';

import type { Leg, TimedJourney } from '../journey';
import type { JourneyRequest, When } from '../request';
import { END_OF_SERVICE } from '../rules';
import { routeByAnyTrains } from './any-trains';
import { timedJourney } from './describe-journey';
import { latestStartAlong, trainsAlong } from './follow-route';
import type { Indexes } from './indexes';
import { routeAlong } from './route';
import type { ServiceDay } from './service-days';

/**
 * The best journey on one service day's trains. Its route is always followed
 * forwards in the end, so that each change takes its first train and spare time
 * is left for the last.
 */
function journeyOn(
  { platforms }: Indexes,
  day: ServiceDay,
  request: JourneyRequest,
  { kind, time: asked }: When,
): TimedJourney | null {
  const { fromStationId, toStationId, along } = request;
  if (fromStationId === toStationId) return null;
  const time = asked + day.clockAhead;
  if (!along) {
    const from = platforms.at(fromStationId);
    const to = platforms.at(toStationId);
    const found = routeByAnyTrains(day, from, to, kind, time);
    return found && timedJourney(day, found.route, found.start);
  }
  const route = routeAlong(platforms, request, along);
  if (route.length === 0 || route.length < along.length) return null;
  const start =
    kind === 'leaveAt' ? time : latestStartAlong(day.mirrored, route, time);
  return start === null ? null : timedJourney(day, route, start);
}

function compare({ kind }: When, a: TimedJourney, b: TimedJourney): number {
  const byArrival = a.arrive - b.arrive;
  const byStart = b.depart - a.depart;
  return kind === 'leaveAt'
    ? byArrival || a.transfers - b.transfers || byStart
    : byStart || a.transfers - b.transfers || byArrival;
}

/**
 * The best journey that starts today, on yesterday's late trains or on today's.
 * Never on both: that would strand the rider at a change overnight.
 */
export function bestJourney(
  indexes: Indexes,
  request: JourneyRequest,
): TimedJourney | null {
  const { when } = request;
  const days = indexes.serviceDays(request);
  let best: TimedJourney | null = null;
  for (let i = 0; i < days.length; i++) {
    const journey = journeyOn(indexes, days[i], request, when);
    if (!journey || journey.depart < 0) continue;
    if (!best || compare(when, journey, best) < 0) best = journey;
  }
  return best;
}

export function lastDeparture(
  indexes: Indexes,
  request: JourneyRequest,
): ServiceTime | null {
  function lastOn(day: ServiceDay): ServiceTime | null {
    const when: When = { kind: 'arriveBy', time: END_OF_SERVICE };
    const last = journeyOn(indexes, day, request, when);
    if (!last || last.depart < 0) return null;
    return last.legs.some((leg) => !leg.isRough) ? last.depart : null;
  }
  const [today, yesterday] = indexes.serviceDays(request);
  const late = yesterday ? lastOn(yesterday) : null;
  return late !== null && late >= request.when.time ? late : lastOn(today);
}

export function firstLegWithoutTrain(
  indexes: Indexes,
  request: JourneyRequest & { readonly along: readonly Leg[] },
): number | null {
  const { along, when } = request;
  const route = routeAlong(indexes.platforms, request, along);
  const time = when.kind === 'leaveAt' ? when.time : 0;
  const legsServed = indexes
    .serviceDays(request)
    .map(
      (day) => trainsAlong(day.forward, route, time + day.clockAhead).length,
    );
  return legsServed.includes(along.length) ? null : legsServed[0];
}
