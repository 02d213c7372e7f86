import { deepStrictEqual, ok } from 'node:assert';

import * as fc from 'fast-check';

import { adviseTrip } from '@/features/advice/domain/advise-trip';

import { agreementOn } from './testing/agreement';
import {
  everyPair,
  FIRST_START,
  LAST_START,
  randomNetwork,
} from './testing/random-network';
import { travelTimesFrom } from './travel-times';

const day = fc.constantFrom('SAT_WED', 'SAT_WED', 'THU');
const lateEvening = fc.integer({ min: FIRST_START - 10, max: LAST_START + 40 });
const numRuns = Number(process.env.ROUTING_RUNS ?? 120);

function onEveryTrip(check, time = lateEvening) {
  const property = fc.property(
    randomNetwork,
    day,
    time,
    (bundle, day, time) => {
      const agreement = agreementOn(bundle);
      for (const [from, to] of everyPair(bundle)) {
        check({ from, to, day, time }, agreement, bundle);
      }
    },
  );
  fc.assert(property, { seed: 1405, numRuns });
}

test('the standard route and its clock times equal brute force', () => {
  onEveryTrip((trip, agreement) => agreement.standardRoute(trip));
});

test('the soonest arrival has the fewest changes, then the latest start', () => {
  onEveryTrip((trip, agreement) => {
    const journey = agreement.soonestArrival(trip);
    if (journey) agreement.leavesLast(journey, trip);
  });
});

test('no start after the latest one arrives in time', () => {
  onEveryTrip((trip, agreement) => agreement.latestStart(trip));
});

test("travel times after midnight take the better of yesterday's and today's trains", () => {
  onEveryTrip(
    ({ from, to, day, time }, { soonest }, bundle) => {
      const days = { yesterday: day, today: 'THU', tomorrow: 'FRI_HOL' };
      const expected = Math.min(
        (soonest(day, from, time + 1440)(to)?.arrive ?? Infinity) - 1440,
        soonest('THU', from, time)(to)?.arrive ?? Infinity,
      );
      const arrivals = travelTimesFrom(bundle, from, days, time);
      deepStrictEqual(arrivals.get(to) ?? Infinity, expected);
    },
    fc.integer({ min: 0, max: 70 }),
  );
});

test.each(['leaveAt', 'arriveBy'])(
  'earlier and later always show an earlier and a later arrival (%s)',
  (kind) => {
    onEveryTrip(
      ({ from, to, day, time }, _, bundle) => {
        const advise = (when) =>
          adviseTrip(bundle, {
            fromStationId: from,
            toStationId: to,
            days: { yesterday: 'SAT_WED', today: day, tomorrow: 'THU' },
            when,
          }).unwrapOr(null);
        const arrival = ({ route, alternative }) =>
          route.journey.arrive ?? alternative?.journey.arrive;
        const advice = advise({ kind, time });
        if (!advice) return;
        const { earlier, later, shortfall, route } = advice;
        if (earlier)
          ok(arrival(advise(earlier)) < (arrival(advice) ?? Infinity));
        if (later) ok(arrival(advise(later)) > (arrival(advice) ?? -Infinity));
        deepStrictEqual(shortfall !== null, route.journey.arrive === null);
        ok(!(shortfall?.legIndex >= route.journey.legs.length));
      },
      fc.oneof(lateEvening, fc.integer({ min: 0, max: 70 })),
    );
  },
);
