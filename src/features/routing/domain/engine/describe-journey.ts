import type { Minutes, ServiceTime } from '@/core/domain/minutes';
import type { Bundle } from '@/features/network/domain/bundle';
import { hasTimetable } from '@/features/network/domain/has-timetable';

import type { Journey, Leg, TimedJourney } from '../journey';
import { trainsAlong } from './follow-route';
import type { Train } from './follow-route';
import { stopsAtPosition } from './passage';
import { walkBefore } from './route';
import type { Route } from './route';
import type { ServiceDay } from './service-days';
import type { StopGraph } from './stop-graph';

function describeLeg(
  train: Train,
  isFirst: boolean,
  walkMinutes: Minutes,
  clockAhead: Minutes,
): Leg {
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

function summarise<Time extends ServiceTime | null>(
  legs: readonly Leg[],
  depart: Time,
  arrive: Time,
): Journey & { depart: Time; arrive: Time } {
  let stops = 0;
  let isRough = false;
  for (let i = 0; i < legs.length; i++) {
    stops += legs[i].stops;
    isRough ||= legs[i].isRough;
  }
  return { legs, transfers: legs.length - 1, stops, depart, arrive, isRough };
}

/**
 * A route followed through a day's trains from a time on its own clock, and
 * told by the request's. Null if a leg has no train left.
 */
export function timedJourney(
  { forward, clockAhead }: ServiceDay,
  route: Route,
  time: ServiceTime,
): TimedJourney | null {
  const trains = trainsAlong(forward, route, time);
  if (trains.length < route.length) return null;
  const legs = trains.map((train, i) => {
    const walk = walkBefore(route, i, forward.extraMinutes);
    return describeLeg(train, i === 0, walk, clockAhead);
  });
  const depart = trains[0].depart - trains[0].board.run.wait;
  const { arrive } = trains[trains.length - 1];
  return summarise(legs, depart - clockAhead, arrive - clockAhead);
}

/** A route with the line graph's typical run times, and no clock times. */
export function untimedJourney(
  bundle: Bundle,
  lineGraph: StopGraph,
  route: Route,
  extraMinutes: Minutes,
): Journey {
  const legs = trainsAlong(lineGraph, route, 0).map((train, i) => ({
    ...describeLeg(train, i === 0, walkBefore(route, i, extraMinutes), 0),
    depart: null,
    arrive: null,
    waitMinutes: null,
    isRough: !hasTimetable(bundle, train.board.run.line.id),
  }));
  return summarise(legs, null, null);
}
