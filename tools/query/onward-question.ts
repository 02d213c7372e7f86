import { z } from 'zod';

import { formatServiceTime } from '@/core/domain/minutes';
import { lineOf, terminusTowards } from '@/features/network/domain/lookup';
import { atStation, routerFor } from '@/features/routing/domain/router';

import { describeJourney } from './describe-journey';
import { conditionsIn, knownStations } from './query-conditions';
import type { Question } from './question';
import { leavingSchema } from './request-schemas';

const { at, date, avoid, extraMinutes } = leavingSchema.shape;

const onwardSchema = z.strictObject({
  to: z.string(),
  date: date.unwrap(),
  at,
  aboard: z.strictObject({
    line: z.string(),
    from: z.string(),
    to: z.string(),
    depart: at,
  }),
  avoid,
  extraMinutes,
});

/** The soonest way on for a rider who is on a train. */
export const onwardQuestion: Question = (source, body) => {
  const asked = onwardSchema.parse(body);
  const { aboard } = asked;
  const { bundle } = source;
  const router = routerFor(bundle);
  knownStations(source, [asked.to, aboard.from, aboard.to]);
  const conditions = conditionsIn(source, asked, asked.date);
  const ride = router.train({
    ...conditions,
    lineId: aboard.line,
    stationId: aboard.from,
    towardsStationId: terminusTowards(
      lineOf(bundle, aboard.line),
      aboard.from,
      aboard.to,
    ),
    callsAtIds: [aboard.to],
    time: aboard.depart,
  });
  const leaves = formatServiceTime(aboard.depart);
  if (ride?.depart !== aboard.depart || aboard.from === aboard.to)
    throw new Error(
      `No train of line ${aboard.line} leaves "${aboard.from}" at ${leaves} and calls at "${aboard.to}"`,
    );
  if (asked.at < aboard.depart)
    throw new Error(`That train does not leave until ${leaves}`);
  if (asked.to === aboard.from && asked.at === aboard.depart)
    throw new Error('Start and destination are the same');
  const foothold = { kind: 'train', ride } as const;
  return describeJourney(
    router.wayOn({
      ...conditions,
      foothold,
      time: asked.at,
      to: atStation(asked.to),
    }),
  );
};
