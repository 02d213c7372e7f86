import { z } from 'zod';

import type { Advice } from '@/features/advice/domain/advice';
import { adviseTrip } from '@/features/advice/domain/advise-trip';
import { hasDoorTime } from '@/features/advice/domain/doors';
import { pinEnd, type End } from '@/features/advice/domain/end';
import type { Bundle } from '@/features/network/domain/bundle';
import {
  nearestStation,
  type Position,
} from '@/features/network/domain/distance';
import { endOf } from '@/features/planner/domain/trip-end';
import type { When } from '@/features/routing/domain/router';
import { settle } from '@/features/search/domain/settle';

import { clock, describeJourney } from './describe-journey';
import { disruptionsIn, knownStations } from './query-conditions';
import type { Source } from './question';
import {
  arrivingSchema,
  leavingSchema,
  positionSchema,
} from './request-schemas';

const NOW_FORMAT = 'expected the city’s time as YYYY-MM-DDTHH:MM';
const { date, at, avoid, extraMinutes } = leavingSchema.shape;
const end = z.union(
  [z.string(), positionSchema],
  'expected typed text, or a pin as {"lat","lng"}',
);

const tripSchema = z
  .strictObject({
    from: end,
    to: end,
    now: z.iso
      .datetime({ local: true, error: NOW_FORMAT })
      .regex(/\d$/, NOW_FORMAT),
    date,
    at: at.nullish(),
    by: arrivingSchema.shape.by,
    avoid,
    extraMinutes,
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

/** Null for text that the rider would have to choose for. */
function endFor(bundle: Bundle, given: string | Position): End | null {
  if (typeof given !== 'string')
    return pinEnd(nearestStation(bundle.stations, given).station.id, given);
  const found = settle(bundle, given);
  return found ? endOf(found) : null;
}

function noTrainIn(advice: Advice): string | null {
  if (advice.kind !== 'shortfall') return null;
  return advice.shortfall.kind === 'stopped'
    ? advice.shortfall.stoppage.reason
    : 'over';
}

function describe(advice: Advice): object {
  const { from, to } = advice.doors;
  const journey = advice.kind === 'journey' ? advice.shown.journey : null;
  const walk = advice.kind === 'walk' ? advice.walk : advice.quickerWalk;
  return {
    from: journey?.legs[0].fromStationId ?? from.station.id,
    to: journey?.legs.at(-1)?.toStationId ?? to.station.id,
    date: advice.day.date,
    setOff: hasDoorTime(from) ? clock(journey?.setOff) : null,
    leave: clock(journey?.depart),
    reach: hasDoorTime(to) ? clock(journey?.reach) : null,
    ...describeJourney(journey),
    walkMinutes: walk?.kind === 'walk' ? walk.minutes : null,
    noTrain: noTrainIn(advice),
  };
}

/** What a rider gets who gives both ends and taps Plan. */
export function tripQuestion(source: Source, body: unknown): object {
  const asked = tripSchema.parse(body);
  knownStations(source, asked.avoid);
  const from = endFor(source.bundle, asked.from);
  const to = endFor(source.bundle, asked.to);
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
  const link = { from, to, date: asked.date, when, conditions: asked };
  const advice = adviseTrip(disruptionsIn(source), link, now);
  if (advice.isErr()) throw new Error(FAILURES[advice.error]);
  return describe(advice.value);
}
