import type { ServiceTime } from '@/core/domain/minutes';
import { oncePer } from '@/core/domain/once-per';
import type { Bundle } from '@/features/network/domain/bundle';

import { arrivalsFrom } from './engine/arrivals';
import { departuresFrom } from './engine/departures';
import { createIndexes } from './engine/indexes';
import {
  bestJourney,
  firstLegWithoutTrain,
  lastJourney,
} from './engine/journeys';
import { trainSighted, trainsToLetGo } from './engine/platform-trains';
import { standardRoute } from './engine/standard-route';
import { wayOn } from './engine/way-on';
import type {
  Departure,
  Leg,
  StandardRoute,
  TimedJourney,
  TimedLeg,
  TrainToLetGo,
} from './journey';
import type {
  Access,
  Conditions,
  JourneyRequest,
  OnwardRequest,
  Sighting,
  TripRequest,
} from './request';

export { closedStations, holdsAt, suspendedStretch } from './closure';
export type { Closure } from './closure';
export { closuresShutting, isInTheWay } from './closures-met';
export { asFarAsItGets, waysOff } from './engine/ways-off';
export * from './journey';
export * from './request';
export { END_OF_SERVICE, NEGLIGIBLE_GAIN, SAME_LINE_CHANGE } from './rules';

/** Every time, asked or answered, counts from the start of the request's day. */
export interface Router {
  /**
   * Goes round the closures that its trains would meet at the time asked. Where
   * there is no way round one, it stays on the route, to be waited out. Null if
   * no lines join the two stations.
   */
  standardRoute(request: TripRequest): StandardRoute | null;
  /** The soonest arrival or, for `arriveBy`, the latest start. */
  journey(request: JourneyRequest): TimedJourney | null;
  /** The soonest arrival from a platform or a train. A train is its first leg. */
  wayOn(request: OnwardRequest): TimedJourney | null;
  /**
   * Yesterday's last while that is still to come at the request's time, and
   * otherwise today's. Null if there is none, or no timetable to tell.
   */
  lastJourney(request: JourneyRequest): TimedJourney | null;
  /** An index into `along`. For `arriveBy`, the whole day is tried. */
  firstLegWithoutTrain(
    request: TripRequest & { readonly along: readonly Leg[] },
  ): number | null;
  /** The soonest arrival by station id, for those reached, the starts included. */
  arrivalsFrom(
    request: Conditions & {
      readonly from: readonly Access[];
      readonly time: ServiceTime;
    },
  ): ReadonlyMap<string, ServiceTime>;
  /** The day's, in order. A line with no timetable has none. */
  departures(request: Conditions & { readonly stationId: string }): Departure[];
  /** The train that a rider means, from there to its end. Null if none is due near. */
  train(sighting: Sighting): TimedLeg | null;
  /** Those that leave a leg's platform its way, from a time until its own train. */
  trainsToLetGo(
    conditions: Conditions,
    leg: TimedLeg,
    since: ServiceTime,
  ): TrainToLetGo[];
  /** Builds the indexes now, so that the first question does not have to. */
  warm(): void;
}

export const routerFor = oncePer((bundle: Bundle): Router => {
  const indexes = createIndexes(bundle);
  return {
    standardRoute: (request) => standardRoute(indexes, request),
    journey: (request) => bestJourney(indexes, request),
    wayOn: (request) => wayOn(indexes, request),
    lastJourney: (request) => lastJourney(indexes, request),
    firstLegWithoutTrain: (request) => firstLegWithoutTrain(indexes, request),
    arrivalsFrom: (request) =>
      arrivalsFrom(indexes, request, request.from, request.time),
    departures: (request) =>
      departuresFrom(indexes, request, request.stationId),
    train: (sighting) => trainSighted(indexes, sighting),
    trainsToLetGo: (...question) => trainsToLetGo(indexes, ...question),
    warm: indexes.warm,
  };
});
