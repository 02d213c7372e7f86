import type { ServiceTime } from '@/core/domain/minutes';
import type { Bundle } from '@/features/network/domain/bundle';
import type { DayType } from '@/features/network/domain/day-type';
import { lineOf, terminusTowards } from '@/features/network/domain/lookup';

import { trainsAlong } from './follow-route';
import type { Train } from './follow-route';
import type { Journey, Leg, TimedJourney } from './journey';
import { walkBefore } from './platforms';
import type { Stretch } from './platforms';
import { lineGraph } from './standard-route';
import { ridesAlong } from './stop-graph';

function describeLeg(
  bundle: Bundle,
  route: readonly Stretch[],
  leg: number,
  train: Train | null,
): Leg {
  const { from, to } = route[leg];
  const { lineId } = from;
  const { board, alight } =
    train?.ride ?? ridesAlong(lineGraph(bundle), route[leg])[0];
  const { stationIds, patternIndex } = board.run;
  const pattern = patternIndex === null ? null : bundle.timetable[patternIndex];
  const line = lineOf(bundle, lineId);
  const terminus = terminusTowards(line, from.stationId, to.stationId);
  const lastStop = stationIds[stationIds.length - 1];
  const position = stationIds.indexOf(from.stationId);
  const end = stationIds.indexOf(to.stationId) + 1;
  const isRough = train
    ? pattern === null
    : !bundle.timetable.some((listed) => listed.lineId === lineId);
  return {
    lineId,
    fromStationId: from.stationId,
    toStationId: to.stationId,
    towardsStationId: terminus,
    trainEndsAtStationId: pattern && lastStop !== terminus ? lastStop : null,
    express: pattern?.express ?? false,
    depart: train && train.depart,
    arrive: train && train.arrive,
    rideMinutes: alight.offset - board.offset,
    stops: alight.index - board.index,
    walkMinutes: walkBefore(route, leg),
    waitMinutes:
      train && (leg > 0 || isRough) ? train.depart - train.ready : null,
    isRough,
    specialServiceId: null,
    stationIds: stationIds.slice(position, end),
    offsets: board.run.offsets.slice(position, end),
    passedStationIds: [],
  };
}

function summarise<Time extends ServiceTime | null>(
  legs: readonly Leg[],
  depart: Time,
  arrive: Time,
): Journey & { depart: Time; arrive: Time } {
  return {
    legs,
    transfers: legs.length - 1,
    stops: legs.reduce((sum, leg) => sum + leg.stops, 0),
    depart,
    arrive,
    isRough: legs.some((leg) => leg.isRough),
  };
}

/** A route followed through the timetable; null if a leg has no train left. */
export function timedJourney(
  bundle: Bundle,
  route: readonly Stretch[],
  day: DayType,
  time: ServiceTime,
): TimedJourney | null {
  const trains = trainsAlong(bundle, route, day, time);
  if (trains.length < route.length) return null;
  const legs = trains.map((train, i) => describeLeg(bundle, route, i, train));
  const depart = legs[0].isRough ? time : trains[0].depart;
  return summarise(legs, depart, trains[trains.length - 1].arrive);
}

/** The standard route with typical run times and no clock times. */
export function untimedJourney(
  bundle: Bundle,
  route: readonly Stretch[],
): Journey {
  const legs = route.map((_, i) => describeLeg(bundle, route, i, null));
  return summarise(legs, null, null);
}
