import { deepStrictEqual, ok } from 'node:assert';

import { atStation, callsOf, isInTheWay, routerFor } from '../router';
import { oracleOn } from './oracle';

const text = JSON.stringify;

/** Assertions that the engine and the oracle agree. (`expect` is too slow for so many.) */
export function agreementOn(bundle, conditions) {
  const router = routerFor(bundle);
  const oracle = oracleOn(bundle, conditions);
  const { closures = [] } = conditions;
  const request = ({ from, to, time }, kind = 'leaveAt') => ({
    ...conditions,
    from: atStation(from),
    to: atStation(to),
    when: { kind, time },
  });

  /** The soonest arrival on either service day, keeping to some legs. */
  const arrivalAlong = (legs, time) =>
    oracle
      .follow(legs, time)
      .filter((followed) => followed.length === legs.length)
      .map((followed) => followed.at(-1)[0].at(-1).time)
      .sort((a, b) => a - b)[0];

  /** Each leg is a train that really runs and stops, and the first to get there. */
  function assertRideable({ legs, depart }, { from, to }) {
    deepStrictEqual(
      [...legs.map((leg) => leg.fromStationId), to],
      [from, ...legs.map((leg) => leg.toStationId)],
    );
    const calls = legs.map((leg) => callsOf(leg));
    const isBest = (followed) =>
      calls.every((ofLeg, i) =>
        followed[i]?.some((it) => text(it) === text(ofLeg)),
      );
    ok(oracle.follow(legs, depart).some(isBest));
    ok(legs.every((leg, i) => leg.stops === calls[i].length - 1));
    ok(legs.every((leg, i) => leg.arrive === calls[i].at(-1).time));
    ok(!closures.some((closure) => isInTheWay(bundle, closure, legs)));
  }

  function assertFollowed(along, trip) {
    const asked = { ...request(trip), along };
    const journey = router.journey(asked);
    deepStrictEqual(journey?.arrive, arrivalAlong(along, trip.time));
    deepStrictEqual(
      router.firstLegWithoutTrain(asked),
      journey ? null : oracle.follow(along, trip.time)[0].length,
    );
    if (!journey) return;
    assertRideable(journey, trip);
    const when = { kind: 'arriveBy', time: journey.arrive };
    const latest = router.journey({ ...asked, when });
    assertRideable(latest, trip);
    deepStrictEqual(latest.arrive, journey.arrive);
    ok(!(arrivalAlong(along, latest.depart + 1) <= journey.arrive));
  }

  /** Unhindered, the usual route stands. Hindered, it gives way to an open one. */
  function assertGoesRound(route, usual, trip) {
    const unhindered = { ...request(trip), closures: [] };
    const isHindered = ({ journey: { legs: along } }) => {
      const free = router.journey({ ...unhindered, along });
      if (!free) return null;
      const times = ({ legs }) =>
        text(legs.map((it) => [it.depart, it.arrive]));
      const hindered = router.journey({ ...request(trip), along });
      return !hindered || times(hindered) !== times(free);
    };
    const meetsAny = ({ journey: { legs: along } }) => {
      const { legs } = router.journey({ ...unhindered, along });
      return closures.some((closure) => isInTheWay(bundle, closure, legs));
    };
    if (isHindered(usual) !== null && !meetsAny(usual)) {
      deepStrictEqual(route, usual);
    }
    const open = oracle.openRoutesFrom(trip.from)(trip.to);
    if (!open) return;
    ok(!isHindered(route));
    ok(route.minutes <= open.fastest + 2);
  }

  return {
    standardRoute(trip) {
      const usual = router.standardRoute({
        ...request(trip),
        closures: [],
      });
      const expected = oracle.usualRoutesFrom(trip.from)(trip.to);
      deepStrictEqual(
        [usual?.minutes, usual?.journey.transfers],
        [expected?.minutes, expected?.transfers],
      );
      const route = router.standardRoute(request(trip));
      if (!usual) return deepStrictEqual(route, null);
      const { legs } = route.journey;
      const spent = legs.map((leg) => leg.rideMinutes + leg.walkMinutes + 3);
      deepStrictEqual(spent.reduce((a, b) => a + b) - 3, route.minutes);
      assertFollowed(legs, trip);
      if (closures.length > 0) assertGoesRound(route, usual, trip);
    },

    soonestArrival(trip) {
      const journey = router.journey(request(trip));
      deepStrictEqual(
        journey && { arrive: journey.arrive, trains: journey.legs.length },
        oracle.soonest(trip.from, trip.to, trip.time),
      );
      if (!journey) return null;
      ok(journey.depart >= trip.time);
      assertRideable(journey, trip);
      return journey;
    },

    /** A minute later, as few trains no longer arrive as soon. */
    leavesLast({ depart, arrive, legs }, { from, to }) {
      const later = oracle.soonest(from, to, depart + 1, legs.length);
      ok(!later || later.arrive > arrive);
    },

    latestStart(trip) {
      const { from, to, time } = trip;
      const journey = router.journey(request(trip, 'arriveBy'));
      const tooLate = oracle.soonest(
        from,
        to,
        journey ? journey.depart + 1 : 0,
      );
      ok(!tooLate || tooLate.arrive > time);
      if (!journey) return;
      ok(journey.arrive <= time);
      assertRideable(journey, trip);
      const fewer = oracle.soonest(from, to, journey.depart, journey.transfers);
      ok(!fewer || fewer.arrive > time);
    },

    /** Asked late in the day, so that yesterday's trains have gone. */
    lastDeparture({ from, to }) {
      const last = router.lastJourney(
        request({ from, to, time: 1400 }),
      )?.depart;
      if (last === undefined) return;
      ok(oracle.soonest(from, to, last));
      ok(!oracle.soonest(from, to, last + 1));
    },

    /** `from` and `to` are lists of stations, each with its walk. */
    doorToDoor({ from, to, time }) {
      const soonest = (setOff) => oracle.soonestBetween(from, to, setOff);
      const walkAt = (ways, id) =>
        ways.find((it) => it.stationId === id).minutes;
      const ask = (kind) => {
        const journey = router.journey({
          ...conditions,
          from,
          to,
          when: { kind, time },
        });
        if (!journey) return null;
        const ends = {
          from: journey.legs[0].fromStationId,
          to: journey.legs.at(-1).toStationId,
        };
        assertRideable(journey, ends);
        deepStrictEqual(
          [journey.depart - journey.setOff, journey.reach - journey.arrive],
          [walkAt(from, ends.from), walkAt(to, ends.to)],
        );
        return journey;
      };
      const leaving = ask('leaveAt');
      deepStrictEqual(leaving?.reach ?? Infinity, soonest(time));
      ok(!leaving || leaving.setOff >= time);
      const arriving = ask('arriveBy');
      ok(!arriving || arriving.reach <= time);
      ok(soonest(arriving ? arriving.setOff + 1 : 0) > time);
    },

    /** A minute after the next train has left a station. */
    wayOn({ from, time }) {
      const next = router
        .departures({ ...conditions, stationId: from })
        .find((it) => it.time >= time);
      if (!next) return;
      const ride = router.train({ ...conditions, ...next, stationId: from });
      const soonest = oracle.soonestAboard(ride, next.time + 1);
      for (const { id } of bundle.stations) {
        const foothold = { kind: 'train', ride };
        const way = router.wayOn({
          ...conditions,
          foothold,
          time: next.time + 1,
          to: atStation(id),
        });
        deepStrictEqual([id, way?.arrive ?? Infinity], [id, soonest(id)]);
      }
    },

    arrivals({ from, time }) {
      const arrivals = router.arrivalsFrom({
        ...conditions,
        from: atStation(from),
        time,
      });
      for (const { id } of bundle.stations) {
        const soonest =
          id === from ? time : oracle.soonest(from, id, time)?.arrive;
        deepStrictEqual(arrivals.get(id), soonest);
      }
    },

    departures(stationId) {
      const departures = router.departures({ ...conditions, stationId });
      const listed = (all) =>
        all.map((it) => text([it.time, it.lineId, it.callsAtIds])).sort();
      deepStrictEqual(listed(departures), listed(oracle.departures(stationId)));
      ok(departures.every(({ time }, i) => !(time < departures[i - 1]?.time)));
    },
  };
}
