import { deepStrictEqual, ok } from 'node:assert';

import * as fc from 'fast-check';

import { formatServiceTime } from '@/core/domain/minutes';
import {
  everyPair,
  FIRST_START,
  LAST_START,
  randomNetwork,
} from '@/features/routing/domain/testing/random-network';

import { ask, SATURDAY, THURSDAY } from './testing/ask';

const time = fc.oneof(
  fc.integer({ min: FIRST_START - 10, max: LAST_START + 30 }),
  fc.integer({ min: 0, max: 70 }),
);

test.each(['leaveAt', 'arriveBy'])(
  'earlier and later journeys are so, and each opens as it was offered (%s)',
  (kind) => {
    const date = fc.constantFrom(SATURDAY, THURSDAY);
    const holds = fc.property(
      randomNetwork,
      time,
      date,
      (bundle, minute, date) => {
        for (const pair of everyPair(bundle)) {
          const at = (kind, time, option) =>
            ask(bundle, pair.join(' '), kind, formatServiceTime(time), {
              date,
              link: { option },
            }).unwrapOr(null);
          const advice = at(kind, minute);
          if (advice?.kind !== 'journey' || advice.day.date !== date) continue;
          const {
            shown: { journey },
            earlier,
            later,
          } = advice;
          if (earlier)
            ok(
              earlier.journey.depart < journey.depart &&
                earlier.journey.arrive < journey.arrive,
            );
          if (later.length > 0) ok(later[0].journey.depart > journey.depart);
          later
            .slice(1)
            .forEach((next, at) =>
              ok(next.journey.arrive > later[at].journey.arrive),
            );
          for (const offer of [earlier, later[0]].filter(Boolean)) {
            const opened = at('leaveAt', offer.journey.depart, offer.kind).shown
              .journey;
            deepStrictEqual(
              [opened.depart, opened.arrive],
              [offer.journey.depart, offer.journey.arrive],
            );
          }
        }
      },
    );
    fc.assert(holds, { seed: 1405, numRuns: 40 });
  },
);
