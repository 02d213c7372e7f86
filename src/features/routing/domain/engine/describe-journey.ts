import type { Minutes, ServiceTime } from '@/core/domain/minutes';
import type { Bundle } from '@/features/network/domain/bundle';
import { hasTimetable } from '@/features/network/domain/has-timetable';

import { untimed } from '../journey';
import type { Journey, TimedJourney, TimedLeg } from '../journey';
import { trainsAlong } from './follow-route';
import type { Train } from './follow-route';
import { stopsAtPosition } from './passage';
import { walkBefore } from './route';
import type { Route } from './route';
import type { ServiceDay } from './service-days';
import type { StopGraph } from './stop-graph';

export function describeLeg(
  train: Train,
  isFirst: boolean,
  walkMinutes: Minutes,
  clockAhead: Minutes,
): TimedLeg {
  const { board, alight, passage } = train;
  const { run, position } = board;
  const { towardsStationId } = run;
  const lastPosition = Math.min(passage.last, run.stationIds.length - 1);
  const endId = run.stationIds[lastPosition];
  const stationIds = run.stationIds.slice(position, alight.position + 1);
  const passedStationIds =
    passage.closed.length === 0
      ? []
      : stationIds.filter((_, i) => !stopsAtPosition(passage, position + i));
  const isRough = run.starts === null;
  const firstWait = isRough ? run.wait : null;
  return {
    lineId: run.line.id,
    fromStationId: board.platform.stationId,
    toStationId: alight.platform.stationId,
    towardsStationId,
    trainEndsAtStationId: endId === towardsStationId ? null : endId,
    express: run.express,
    depart: train.depart - clockAhead,
    arrive: train.arrive - clockAhead,
    rideMinutes: alight.offset - board.offset,
    stops: stationIds.length - 1 - passedStationIds.length,
    walkMinutes,
    waitMinutes: isFirst ? firstWait : train.depart - train.ready,
    isRough,
    specialServiceId: run.specialServiceId,
    stationIds,
    offsets: run.offsets.slice(position, alight.position + 1),
    passedStationIds,
  };
}

/** Some rides, with the minutes before the first platform and after the last. */
export function journeyOf(
  legs: readonly TimedLeg[],
  before: Minutes,
  after: Minutes,
): TimedJourney {
  let stops = 0;
  let isRough = false;
  for (let i = 0; i < legs.length; i++) {
    stops += legs[i].stops;
    isRough ||= legs[i].isRough;
  }
  const depart = legs[0].depart - (legs[0].waitMinutes ?? 0);
  const { arrive } = legs[legs.length - 1];
  return {
    legs,
    transfers: legs.length - 1,
    stops,
    isRough,
    setOff: depart - before,
    depart,
    arrive,
    reach: arrive + after,
  };
}

/**
 * A route followed through a day's trains from a time on its own clock, and
 * told by the request's. Null if a leg has no train left.
 */
export function timedLegs(
  { forward, clockAhead }: ServiceDay,
  route: Route,
  time: ServiceTime,
): TimedLeg[] | null {
  const trains = trainsAlong(forward, route, time);
  if (trains.length < route.length) return null;
  return trains.map((train, i) => {
    const walk = walkBefore(route, i, forward.extraMinutes);
    return describeLeg(train, i === 0, walk, clockAhead);
  });
}

/** A route with the line graph's typical run times, and no clock times. */
export function untimedJourney(
  bundle: Bundle,
  lineGraph: StopGraph,
  route: Route,
  extraMinutes: Minutes,
): Journey {
  const rides = trainsAlong(lineGraph, route, 0).map((train, i) =>
    describeLeg(train, i === 0, walkBefore(route, i, extraMinutes), 0),
  );
  const { transfers, stops } = journeyOf(rides, 0, 0);
  const legs = rides.map((leg) => ({
    ...untimed(leg),
    isRough: !hasTimetable(bundle, leg.lineId),
  }));
  return { legs, transfers, stops, isRough: legs.some((leg) => leg.isRough) };
}
