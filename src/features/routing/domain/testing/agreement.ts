import { deepStrictEqual, ok } from 'node:assert';

import { untimedJourney } from '../describe-journey';
import { standardRoute } from '../standard-route';
import { wayAlong, wayByAnyTrains } from '../way';
import {
  everyRide,
  followLegs,
  soonestFrom,
  standardRoutesFrom,
} from './oracle';

function remembering(compute) {
  const answers = new Map();
  return (...question) => {
    const key = question.join();
    if (!answers.has(key)) answers.set(key, compute(...question));
    return answers.get(key);
  };
}

const timesOf = ({ legs }) =>
  legs.map(({ depart, arrive }) => ({ depart, arrive }));

/** Assertions that the engine and the oracle agree. (`expect` is too slow for so many.) */
export function agreementOn(bundle) {
  const rides = everyRide(bundle);
  const routes = remembering((from) => standardRoutesFrom(bundle, rides, from));
  const soonest = remembering((day, from, time) =>
    soonestFrom(bundle, rides, day, from, time),
  );

  function assertRideable(journey, { from, to, day }) {
    const { legs, depart } = journey;
    deepStrictEqual(
      [...legs.map((leg) => leg.fromStationId), to],
      [from, ...legs.map((leg) => leg.toStationId)],
    );
    deepStrictEqual(
      timesOf(journey),
      followLegs(bundle, rides, day, legs, depart),
    );
  }

  return {
    soonest,

    standardRoute({ from, to, day, time }) {
      const route = standardRoute(bundle, from, to);
      deepStrictEqual(
        route && {
          minutes: route.minutes,
          transfers: route.stretches.length - 1,
        },
        routes(from)(to),
      );
      if (!route) return;
      const { legs } = untimedJourney(bundle, route.stretches);
      const spent = legs.map((leg) => leg.rideMinutes + leg.walkMinutes + 3);
      deepStrictEqual(spent.reduce((a, b) => a + b) - 3, route.minutes);

      const way = wayAlong(bundle, route.stretches);
      const follow = (start) => {
        const times = followLegs(bundle, rides, day, legs, start);
        return times.length === legs.length ? times : null;
      };
      const journey = way.leaveAt(day, time);
      deepStrictEqual(journey && timesOf(journey), follow(time));
      if (!journey) return;
      const latest = way.arriveBy(day, journey.arrive);
      assertRideable(latest, { from, to, day });
      deepStrictEqual(latest.arrive, journey.arrive);
      ok(!(follow(latest.depart + 1)?.at(-1).arrive <= journey.arrive));
    },

    soonestArrival({ from, to, day, time }) {
      const journey = wayByAnyTrains(bundle, from, to).leaveAt(day, time);
      deepStrictEqual(
        journey && { arrive: journey.arrive, trains: journey.legs.length },
        soonest(day, from, time)(to),
      );
      if (!journey) return null;
      ok(journey.depart >= time);
      assertRideable(journey, { from, to, day });
      return journey;
    },

    /** A minute later, as few trains no longer arrive as soon. */
    leavesLast(journey, { from, to, day }) {
      const later = soonest(
        day,
        from,
        journey.depart + 1,
      )(to, journey.legs.length);
      ok(!later || later.arrive > journey.arrive);
    },

    latestStart({ from, to, day, time }) {
      const journey = wayByAnyTrains(bundle, from, to).arriveBy(day, time);
      const tooLate = soonest(day, from, journey ? journey.depart + 1 : 0)(to);
      ok(!tooLate || tooLate.arrive > time);
      if (!journey) return;
      ok(journey.arrive <= time);
      assertRideable(journey, { from, to, day });
      const fewer = soonest(day, from, journey.depart)(to, journey.transfers);
      ok(!fewer || fewer.arrive > time);
    },
  };
}
