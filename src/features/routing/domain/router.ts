import type { ServiceTime } from '@/core/domain/minutes';
import { oncePer } from '@/core/domain/once-per';
import type { Bundle } from '@/features/network/domain/bundle';

import { arrivalsFrom } from './engine/arrivals';
import { departuresFrom } from './engine/departures';
import { createIndexes } from './engine/indexes';
import {
  bestJourney,
  firstLegWithoutTrain,
  lastDeparture,
} from './engine/journeys';
import { standardRoute } from './engine/standard-route';
import { legCalls } from './journey';
import type {
  Call,
  Departure,
  Leg,
  StandardRoute,
  TimedJourney,
} from './journey';
import type { Conditions, JourneyRequest, TripRequest } from './request';

export { closedStations, holdsAt, suspendedStretch } from './closure';
export type { Closure } from './closure';
export { closuresShutting, isInTheWay } from './closures-met';
export type {
  Call,
  Departure,
  Journey,
  Leg,
  StandardRoute,
  TimedJourney,
} from './journey';
export type * from './request';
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
  /**
   * Yesterday's last start while that is still to come at the request's time,
   * and otherwise today's. Null if there is none, or no timetable to tell.
   */
  lastDeparture(request: JourneyRequest): ServiceTime | null;
  /** An index into `along`. For `arriveBy`, the whole day is tried. */
  firstLegWithoutTrain(
    request: TripRequest & { readonly along: readonly Leg[] },
  ): number | null;
  /** The soonest arrival by station id, for those reached, the origin included. */
  arrivalsFrom(
    request: Conditions & {
      readonly fromStationId: string;
      readonly time: ServiceTime;
    },
  ): ReadonlyMap<string, ServiceTime>;
  /** From boarding to alighting, both included. */
  calls(leg: Leg): Call[];
  /** The day's, in order. A line with no timetable has none. */
  departures(request: Conditions & { readonly stationId: string }): Departure[];
  /** Builds the indexes now, so that the first question does not have to. */
  warm(): void;
}

export const routerFor = oncePer((bundle: Bundle): Router => {
  const indexes = createIndexes(bundle);
  return {
    standardRoute: (request) => standardRoute(indexes, request),
    journey: (request) => bestJourney(indexes, request),
    lastDeparture: (request) => lastDeparture(indexes, request),
    firstLegWithoutTrain: (request) => firstLegWithoutTrain(indexes, request),
    arrivalsFrom: (request) =>
      arrivalsFrom(indexes, request, request.fromStationId, request.time),
    calls: legCalls,
    departures: (request) =>
      departuresFrom(indexes, request, request.stationId),
    warm: indexes.warm,
  };
});
