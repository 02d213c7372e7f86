import { z } from 'zod';

import { formatServiceTime } from '@/core/domain/minutes';
import type { ServiceTime } from '@/core/domain/minutes';
import type { Bundle } from '@/features/network/domain/bundle';
import { nearestStation } from '@/features/network/domain/distance';
import { stationOf } from '@/features/network/domain/lookup';
import { untimedJourney } from '@/features/routing/domain/describe-journey';
import type { Journey } from '@/features/routing/domain/journey';
import { lastStartOn } from '@/features/routing/domain/service-days';
import { standardRoute } from '@/features/routing/domain/standard-route';
import { wayAlong, wayByAnyTrains } from '@/features/routing/domain/way';
import { searchStations } from '@/features/search/domain/search-stations';

import {
  arrivingSchema,
  leavingSchema,
  positionSchema,
} from './request-schemas';

/** Throws, naming the cause, when the question is wrong. */
type Question = (bundle: Bundle, body: unknown) => object;

const clock = (time: ServiceTime | null | undefined): string | null =>
  time == null ? null : formatServiceTime(time);

function checkTrip(bundle: Bundle, from: string, to: string): void {
  if (stationOf(bundle, from) === stationOf(bundle, to)) {
    throw new Error('Start and destination are the same');
  }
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

export const QUESTIONS: Readonly<Record<string, Question>> = {
  plan(bundle, body) {
    const { from, to, day, at } = leavingSchema.parse(body);
    checkTrip(bundle, from, to);
    const route = standardRoute(bundle, from, to);
    if (!route) throw new Error(`No lines join "${from}" to "${to}"`);
    const journey =
      wayAlong(bundle, route.stretches).leaveAt(day, at) ??
      untimedJourney(bundle, route.stretches);
    const { transfers, stops } = journey;
    return { minutes: route.minutes, transfers, stops, ...describe(journey) };
  },

  earliest(bundle, body) {
    const { from, to, day, at } = leavingSchema.parse(body);
    checkTrip(bundle, from, to);
    return describe(wayByAnyTrains(bundle, from, to).leaveAt(day, at));
  },

  latest(bundle, body) {
    const { from, to, day, by } = arrivingSchema.parse(body);
    checkTrip(bundle, from, to);
    const way = wayByAnyTrains(bundle, from, to);
    const leave =
      by == null ? lastStartOn(way, day) : way.arriveBy(day, by)?.depart;
    return { leave: clock(leave) };
  },

  search(bundle, body) {
    const matches = searchStations(bundle, z.string().parse(body));
    return { stations: matches.map(({ station }) => station.id) };
  },

  nearest(bundle, body) {
    const position = positionSchema.parse(body);
    const { station, metres } = nearestStation(bundle.stations, position);
    return { station: station.id, metres };
  },

  station: (bundle, body) => stationOf(bundle, z.string().parse(body)),
};
