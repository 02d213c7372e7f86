import type { z } from 'zod';

import { formatServiceTime } from '@/core/domain/minutes';
import type { ServiceTime } from '@/core/domain/minutes';
import { closuresOn } from '@/features/closures/domain/closures-on';
import { stationOf } from '@/features/network/domain/lookup';
import { END_OF_SERVICE, routerFor } from '@/features/routing/domain/router';
import type {
  Journey,
  TripRequest,
  When,
} from '@/features/routing/domain/router';

import type { Question, Source } from './question';
import { arrivingSchema, leavingSchema } from './request-schemas';

type Trip = Omit<z.infer<typeof leavingSchema>, 'at'>;

const clock = (time: ServiceTime | null | undefined): string | null =>
  time == null ? null : formatServiceTime(time);

function requestFor(
  { bundle, notices }: Source,
  trip: Trip,
  when: When,
): TripRequest {
  const { from, to, day, date, avoid, extraMinutes } = trip;
  for (const id of [from, to, ...avoid]) stationOf(bundle, id);
  if (from === to) throw new Error('Start and destination are the same');
  const request = {
    fromStationId: from,
    toStationId: to,
    when,
    avoid,
    extraMinutes,
  };
  if (day && !date) return { ...request, day: { dayType: day } };
  if (day || !date) throw new Error('Give exactly one of day and date');
  return {
    ...request,
    day: { date },
    closures: closuresOn(bundle, notices, date),
  };
}

function leavingRequest(source: Source, body: unknown): TripRequest {
  const { at, ...trip } = leavingSchema.parse(body);
  return requestFor(source, trip, { kind: 'leaveAt', time: at });
}

function describe(journey: Journey | null): object {
  return {
    arrive: clock(journey?.arrive),
    rough: journey?.isRough ?? false,
    legs: (journey?.legs ?? []).map((leg) => ({
      line: leg.lineId,
      from: leg.fromStationId,
      to: leg.toStationId,
      towards: leg.towardsStationId,
      depart: clock(leg.depart),
      arrive: clock(leg.arrive),
      express: leg.express,
    })),
  };
}

export const planQuestion: Question = (source, body) => {
  const router = routerFor(source.bundle);
  const request = leavingRequest(source, body);
  const route = router.standardRoute(request);
  if (!route) {
    const { fromStationId, toStationId } = request;
    throw new Error(`No lines join "${fromStationId}" to "${toStationId}"`);
  }
  const journey =
    router.journey({ ...request, along: route.journey.legs }) ?? route.journey;
  const { transfers, stops } = journey;
  return { minutes: route.minutes, transfers, stops, ...describe(journey) };
};

export const earliestQuestion: Question = (source, body) =>
  describe(routerFor(source.bundle).journey(leavingRequest(source, body)));

export const latestQuestion: Question = (source, body) => {
  const router = routerFor(source.bundle);
  const { by, ...trip } = arrivingSchema.parse(body);
  const request = requestFor(source, trip, {
    kind: 'arriveBy',
    time: by ?? END_OF_SERVICE,
  });
  const leave =
    by == null
      ? router.lastDeparture(request)
      : router.journey(request)?.depart;
  return { leave: clock(leave) };
};
