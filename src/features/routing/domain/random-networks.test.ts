import * as fc from 'fast-check';

import { agreementOn } from './testing/agreement';
import { troubledNight, usualEvening } from './testing/random-conditions';
import { everyPair } from './testing/random-network';

const numRuns = Number(process.env.ROUTING_RUNS ?? 120);

describe.each([
  ['as timetabled', usualEvening],
  ['with closures, avoided stations and special services', troubledNight],
])('%s', (_, situation) => {
  const situations = fc
    .sample(situation, { seed: 1405, numRuns })
    .map((it) => ({ ...it, agreement: agreementOn(it.bundle, it.conditions) }));

  /** Each test meets the same situations, so that the oracle's work is shared. */
  function onEvery(casesIn, check) {
    for (const { agreement, ...given } of situations) {
      for (const [from, to] of casesIn(given.bundle)) {
        try {
          check(agreement, { from, to, time: given.time });
        } catch (error) {
          const where = JSON.stringify({ from, to, ...given });
          throw new Error(`${error.stack}\nGiven ${where}`);
        }
      }
    }
  }
  const everyStation = ({ stations }) => stations.map(({ id }) => [id]);

  test('the standard route and its clock times equal brute force', () => {
    onEvery(everyPair, (agreement, trip) => agreement.standardRoute(trip));
  });

  test('the soonest arrival has the fewest changes, then the latest start', () => {
    onEvery(everyPair, (agreement, trip) => {
      const journey = agreement.soonestArrival(trip);
      if (journey) agreement.leavesLast(journey, trip);
    });
  });

  test('no start after the latest one arrives in time', () => {
    onEvery(everyPair, (agreement, trip) => agreement.latestStart(trip));
  });

  test('the last departure gets there, and none after it does', () => {
    onEvery(everyPair, (agreement, trip) => agreement.lastDeparture(trip));
  });

  test('from several starts to several ends, the doors’ times are the best', () => {
    const ways = (stations) =>
      fc
        .shuffledSubarray(stations, {
          minLength: 1,
          maxLength: Math.min(3, stations.length),
        })
        .chain((some) =>
          fc.tuple(
            ...some.map(({ id }) =>
              fc.record({ stationId: fc.constant(id), minutes: fc.nat(25) }),
            ),
          ),
        );
    const someDoors = ({ stations }) =>
      fc.sample(fc.tuple(ways(stations), ways(stations)), {
        seed: 1405,
        numRuns: 12,
      });
    onEvery(someDoors, (agreement, trip) => agreement.doorToDoor(trip));
  });

  test('the way on from a train is the soonest', () => {
    onEvery(everyStation, (agreement, trip) => agreement.wayOn(trip));
  });

  test('the arrivals everywhere are each the soonest', () => {
    onEvery(everyStation, (agreement, trip) => agreement.arrivals(trip));
  });

  test('the departures are the trains that stop here and further on', () => {
    onEvery(everyStation, (agreement, { from }) => agreement.departures(from));
  });
});
