import type { z } from 'zod';

import type { ServiceTime } from '@/core/domain/minutes';
import {
  END_OF_SERVICE,
  atStation,
  routerFor,
} from '@/features/routing/domain/router';
import type {
  Conditions,
  TripRequest,
  When,
} from '@/features/routing/domain/router';

import { clock, describeJourney } from './describe-journey';
import { conditionsIn, knownStations } from './query-conditions';
import type { Question, Source } from './question';
import { arrivingSchema, leavingSchema } from './request-schemas';

type Trip = Omit<z.infer<typeof leavingSchema>, 'at'>;

/** Any date will do for a day type, since only the rider's own conditions are taken from it. */
const ANY_DATE = '2000-01-01';

function conditionsFor(source: Source, trip: Trip): Conditions {
  const { day, date } = trip;
  if (date && !day) return conditionsIn(source, trip, date);
  if (!day || date) throw new Error('Give exactly one of day and date');
  const { closures, extraMinutes } = conditionsIn(source, trip, ANY_DATE);
  const avoided = closures.filter(({ reason }) => reason === 'avoided');
  return { day: { dayType: day }, closures: avoided, extraMinutes };
}

function requestFor(
  source: Source,
  trip: Trip,
  kind: When['kind'],
  time: ServiceTime,
): TripRequest {
  const { from, to } = trip;
  knownStations(source, [from, to]);
  if (from === to) throw new Error('Start and destination are the same');
  return {
    ...conditionsFor(source, trip),
    from: atStation(from),
    to: atStation(to),
    when: { kind, time },
  };
}

export const planQuestion: Question = (source, body) => {
  const router = routerFor(source.bundle);
  const trip = leavingSchema.parse(body);
  const request = requestFor(source, trip, 'leaveAt', trip.at);
  const route = router.standardRoute(request);
  if (!route) throw new Error(`No lines join "${trip.from}" to "${trip.to}"`);
  const journey =
    router.journey({ ...request, along: route.journey.legs }) ?? route.journey;
  const { transfers, stops } = journey;
  return {
    minutes: route.minutes,
    transfers,
    stops,
    ...describeJourney(journey),
  };
};

export const earliestQuestion: Question = (source, body) => {
  const trip = leavingSchema.parse(body);
  const request = requestFor(source, trip, 'leaveAt', trip.at);
  return describeJourney(routerFor(source.bundle).journey(request));
};

export const latestQuestion: Question = (source, body) => {
  const router = routerFor(source.bundle);
  const { by, ...trip } = arrivingSchema.parse(body);
  const request = requestFor(source, trip, 'arriveBy', by ?? END_OF_SERVICE);
  const journey =
    by == null ? router.lastJourney(request) : router.journey(request);
  return { leave: clock(journey?.depart) };
};
