import { legCalls } from '@/features/routing/domain/leg-calls';
import {
  at,
  sameDays,
  shuttle,
  smallNetwork,
  trains,
} from '@/features/routing/domain/testing/small-network';
import { frozenBundle } from '@/testing/frozen-bundle';

import { adviseTrip } from './advise-trip';

function ask(bundle, trip, kind, time, days = sameDays()) {
  const [fromStationId, toStationId] = trip.split(' ');
  const when = { kind, time: at(time) };
  return adviseTrip(bundle, { fromStationId, toStationId, days, when });
}
const advise = (...question) => ask(...question)._unsafeUnwrap();
const timed = (depart, arrive) => ({ depart: at(depart), arrive: at(arrive) });

const twoLines = smallNetwork({
  red: shuttle('a 4 b 6 x', '08:00 08:20 08:40 09:00'),
  blue: shuttle('x 5 z', { SAT_WED: '08:14 08:55', THU: '10:00' }),
});

/** The standard route is the direct line; red and blue are 3 minutes too slow for it. */
const withDetour = (directTimes) =>
  smallNetwork({
    direct: shuttle('a 14 z', directTimes),
    red: shuttle('a 5 x', '08:00'),
    blue: shuttle('x 5 z', '08:09'),
  });

describe('a trip that cannot be planned', () => {
  const islands = smallNetwork({ red: 'a 2 b', blue: 'y 2 z' });
  test.each([
    ['a a', 'sameStation'],
    ['a nowhere', 'unknownStation'],
    ['constructor constructor', 'unknownStation'],
    ['a z', 'noRoute'],
  ])('%s fails with %s', (trip, kind) => {
    expect(ask(islands, trip, 'leaveAt', '08:00').error).toEqual({ kind });
  });
});

describe('leaving at a time', () => {
  test('a connection in the very minute that the walk ends is caught', () => {
    const { route, minutes, alternative } = advise(
      twoLines,
      'a z',
      'leaveAt',
      '08:00',
    );
    expect({ minutes, alternative }).toEqual({
      minutes: 22,
      alternative: null,
    });
    expect(route.journey).toMatchObject({
      transfers: 1,
      stops: 3,
      legs: [
        { ...timed('08:00', '08:10'), walkMinutes: 0, waitMinutes: null },
        { ...timed('08:14', '08:19'), walkMinutes: 4, waitMinutes: 0 },
      ],
    });
  });

  test('a long wait at the change names the later start that arrives as soon', () => {
    const { route } = advise(twoLines, 'a z', 'leaveAt', '08:01');
    expect(route.journey.legs[1].waitMinutes).toBe(21);
    expect(route.laterStart).toBe(at('08:40'));
    expect(
      advise(twoLines, 'a z', 'leaveAt', '08:40').route.laterStart,
    ).toBeNull();
  });

  test("a missed connection names its leg, the last start and tomorrow's first", () => {
    const days = { ...sameDays(), tomorrow: 'THU' };
    expect(advise(twoLines, 'a z', 'leaveAt', '08:41', days)).toMatchObject({
      route: { journey: { depart: null, arrive: null, stops: 3 } },
      shortfall: {
        kind: 'noMoreTrains',
        legIndex: 1,
        lastDeparture: at('08:40'),
      },
      lastDeparture: at('08:40'),
      tomorrow: { journey: timed('09:00', '10:05') },
      earlier: { kind: 'leaveAt', time: at('08:40') },
      later: null,
    });
  });

  test('other trains are offered only when they save more than 2 minutes', () => {
    const offered = (direct) =>
      advise(withDetour(direct), 'a z', 'leaveAt', '08:00').alternative;
    expect(offered('08:02')).toBeNull();
    expect(offered('08:03')).toMatchObject({
      minutesSaved: 3,
      journey: timed('08:00', '08:14'),
    });
  });

  test('other trains are offered when they are the only way left', () => {
    expect(
      advise(withDetour('07:00'), 'a z', 'leaveAt', '07:30'),
    ).toMatchObject({
      shortfall: { legIndex: 0, lastDeparture: at('07:00') },
      alternative: { minutesSaved: null, journey: timed('08:00', '08:14') },
      lastDeparture: at('08:00'),
      tomorrow: null,
    });
  });
});

describe('arriving by a time', () => {
  test('the latest start that arrives in time is taken', () => {
    expect(advise(twoLines, 'a z', 'arriveBy', '09:00')).toMatchObject({
      route: { journey: timed('08:40', '09:00') },
      earlier: { kind: 'arriveBy', time: at('08:19') },
      later: null,
    });
  });

  test('other trains are offered when they let one leave later', () => {
    const { alternative } = advise(
      withDetour('07:50'),
      'a z',
      'arriveBy',
      '08:14',
    );
    expect(alternative.minutesSaved).toBe(10);
  });

  test("a time before the first arrival gives the day's first journey", () => {
    expect(advise(twoLines, 'a z', 'arriveBy', '08:18')).toMatchObject({
      shortfall: {
        kind: 'nothingArrivesBy',
        firstJourney: timed('08:00', '08:19'),
      },
      tomorrow: null,
      earlier: null,
      later: { kind: 'arriveBy', time: at('08:19') },
    });
  });

  test('a day without a way gives no more trains, and tomorrow', () => {
    const days = { ...sameDays(), today: 'FRI_HOL' };
    expect(advise(twoLines, 'a z', 'arriveBy', '12:00', days)).toMatchObject({
      shortfall: { kind: 'noMoreTrains', legIndex: 1, lastDeparture: null },
      lastDeparture: null,
      tomorrow: { journey: timed('08:00', '08:19') },
    });
  });
});

describe('trains of one line', () => {
  const bundle = smallNetwork({
    red: [
      ...shuttle('a 10 b 10 c 10 d', '08:00 09:00'),
      trains('a 8 c 4 d', '08:11', { express: true }),
      trains('a 10 b', '08:30'),
      trains('b 10 c 10 d', '08:42'),
    ],
  });

  test('a later express that overtakes is taken, and lists only its own stops', () => {
    const [leg] = advise(bundle, 'a d', 'leaveAt', '08:00').route.journey.legs;
    expect(leg).toMatchObject({ express: true, stops: 2, rideMinutes: 12 });
    expect(legCalls(bundle, leg)).toEqual([
      { stationId: 'a', time: at('08:11') },
      { stationId: 'c', time: at('08:19') },
      { stationId: 'd', time: at('08:23') },
    ]);
  });

  test('a train that turns short says so, and changing off it takes 2 minutes', () => {
    expect(
      advise(bundle, 'a d', 'leaveAt', '08:20').alternative.journey.legs,
    ).toMatchObject([
      { towardsStationId: 'd', trainEndsAtStationId: 'b' },
      { trainEndsAtStationId: null, walkMinutes: 2, waitMinutes: 0 },
    ]);
  });

  test('an untimed leg lists every stop without a time', () => {
    const [leg] = advise(bundle, 'c a', 'leaveAt', '23:00').route.journey.legs;
    expect(legCalls(bundle, leg)).toEqual(
      ['c', 'b', 'a'].map((stationId) => ({ stationId, time: null })),
    );
  });
});

describe('around midnight', () => {
  const bundle = smallNetwork({
    red: shuttle('a 20 b 10 x', { SAT_WED: '06:00 23:50', THU: '07:00' }),
    blue: shuttle('x 5 z', { SAT_WED: '07:00', THU: '05:00 08:00' }),
  });
  const thursday = { yesterday: 'SAT_WED', today: 'THU', tomorrow: 'FRI_HOL' };

  test('times pass 24:00', () => {
    expect(advise(bundle, 'a x', 'leaveAt', '23:00').route.journey.arrive).toBe(
      at('24:20'),
    );
  });

  test("yesterday's late train comes first, and is the last departure", () => {
    expect(advise(bundle, 'b x', 'leaveAt', '00:05', thursday)).toMatchObject({
      route: {
        journey: {
          ...timed('00:10', '00:20'),
          legs: [timed('00:10', '00:20')],
        },
      },
      lastDeparture: at('00:10'),
      earlier: null,
      later: { kind: 'leaveAt', time: at('07:20') },
    });
  });

  test('no journey waits overnight at a change', () => {
    expect(advise(bundle, 'b z', 'leaveAt', '00:05', thursday)).toMatchObject({
      route: { journey: timed('07:20', '08:05') },
      alternative: null,
    });
  });

  test('no journey starts before today', () => {
    const { shortfall } = advise(bundle, 'a x', 'arriveBy', '00:30', thursday);
    expect(shortfall.kind).toBe('nothingArrivesBy');
  });
});

describe('a line with no timetable', () => {
  const bundle = smallNetwork({
    rough: 'a 2 b 3 x',
    blue: shuttle('x 5 z', '08:30'),
  });

  test('takes its ride minutes after 3 of waiting, and has no last train', () => {
    const { route, lastDeparture } = advise(bundle, 'a x', 'leaveAt', '08:00');
    expect(lastDeparture).toBeNull();
    expect(route.journey).toMatchObject({
      ...timed('08:00', '08:08'),
      isRough: true,
      legs: [{ ...timed('08:03', '08:08'), waitMinutes: 3 }],
    });
    expect(legCalls(bundle, route.journey.legs[0])[1].time).toBe(at('08:05'));
  });

  test('is allowed its wait and ride before a timetabled connection', () => {
    expect(advise(bundle, 'a z', 'arriveBy', '09:00')).toMatchObject({
      route: { journey: timed('08:18', '08:35') },
      lastDeparture: at('08:18'),
    });
  });
});

describe('in Tehran', () => {
  test('the long wait for the airport shuttle gets a later start', () => {
    const trip = 'tajrish imam-khomeini-airport';
    const { route } = advise(frozenBundle, trip, 'leaveAt', '08:45');
    const when = (time) =>
      advise(frozenBundle, trip, 'leaveAt', time).route.journey.arrive;
    expect(route.journey.arrive).toBe(at('12:00'));
    expect(route.laterStart).toBe(at('10:15'));
    expect(when('10:15')).toBe(at('12:00'));
    expect(when('10:16')).toBeGreaterThan(at('12:00'));
  });
});
