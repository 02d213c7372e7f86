import { z } from 'zod';

import { formatServiceTime } from '@/core/domain/minutes';
import { adviseTrip } from '@/features/advice/domain/advise-trip';
import { settleTime } from '@/features/advice/domain/trip-time';
import type { When } from '@/features/routing/domain/router';
import { settle } from '@/features/search/domain/settle';

import type { Source } from './question';
import { arrivingSchema, leavingSchema } from './request-schemas';

const NOW_FORMAT = 'expected the city’s time as YYYY-MM-DDTHH:MM';
const { date, at } = leavingSchema.shape;

const tripSchema = z
  .strictObject({
    from: z.string(),
    to: z.string(),
    now: z.iso
      .datetime({ local: true, error: NOW_FORMAT })
      .regex(/\d$/, NOW_FORMAT),
    date,
    at: at.nullish(),
    by: arrivingSchema.shape.by,
  })
  .refine(
    (trip) => trip.at == null || trip.by == null,
    'give at or by, not both',
  );

const FAILURES = {
  sameStation: 'Start and destination are the same',
  unknownStation: 'The bundle has no such station',
  noRoute: 'No lines join these stations',
};

/** What a rider gets who types both ends and taps Plan. */
export function tripQuestion(source: Source, body: unknown): object {
  const asked = tripSchema.parse(body);
  const from = settle(source.bundle, asked.from);
  const to = settle(source.bundle, asked.to);
  if (!from || !to) return { choose: from ? 'to' : 'from' };

  const now = {
    date: asked.now.slice(0, 10),
    time: at.parse(asked.now.slice(11, 16)),
    isCityTime: true,
  };
  const time = asked.at ?? asked.by;
  const when: When | undefined =
    time == null
      ? undefined
      : { kind: asked.at == null ? 'arriveBy' : 'leaveAt', time };
  const link = {
    fromStationId: from.station.id,
    toStationId: to.station.id,
    fromPlaceId: from.place?.id,
    toPlaceId: to.place?.id,
    ...settleTime({ date: asked.date, when }, now),
  };
  const advice = adviseTrip(
    { ...source, avoided: [], extraMinutes: 0 },
    link,
    now,
  );
  if (advice.isErr()) throw new Error(FAILURES[advice.error]);

  const { day, shown, quickerWalk } = advice.value;
  return {
    from: from.station.id,
    to: to.station.id,
    date: day.date,
    leave: shown && formatServiceTime(shown.journey.depart),
    arrive: shown && formatServiceTime(shown.journey.arrive),
    walkMinutes: quickerWalk?.minutes ?? null,
  };
}
