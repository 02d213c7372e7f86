import { callsOf, isTimed } from '@/features/routing/domain/router';
import {
  at,
  shuttle,
  smallNetwork,
  trains,
} from '@/features/routing/domain/testing/small-network';

import {
  advise,
  ask,
  FRIDAY,
  going,
  journeyOf,
  THURSDAY,
  timed,
  WEDNESDAY,
} from './testing/ask';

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
    expect(ask(islands, trip, 'leaveAt', '08:00').error).toBe(kind);
  });
});

describe('leaving at a time', () => {
  test('a connection in the very minute that the walk ends is caught', () => {
    const {
      shown: { journey },
      minutes,
      alternative,
    } = advise(twoLines, 'a z', 'leaveAt', '08:00');
    expect({ minutes, alternative }).toEqual({
      minutes: 22,
      alternative: null,
    });
    expect(journey).toMatchObject({
      transfers: 1,
      stops: 3,
      legs: [
        { ...timed('08:00', '08:10'), walkMinutes: 0, waitMinutes: null },
        { ...timed('08:14', '08:19'), walkMinutes: 4, waitMinutes: 0 },
      ],
    });
  });

  test('nobody is sent to wait 10 minutes at a change, when a later start is as safe', () => {
    const start = (red, blue) =>
      journeyOf(
        smallNetwork({
          red: shuttle('a 10 x', red),
          blue: shuttle('x 5 z', blue),
        }),
        'a z',
        'leaveAt',
        '08:00',
      );
    expect(start('08:00 08:10', '08:30')).toMatchObject(
      timed('08:10', '08:35'),
    );
    expect(start('08:00 08:09', '08:30').depart).toBe(at('08:00'));
    expect(start('08:00 08:15', '08:30').depart).toBe(at('08:00'));
    expect(start('08:00 08:15', '08:30 08:35').depart).toBe(at('08:15'));
    expect(start('08:00 08:20 08:45', '09:00').depart).toBe(at('08:20'));
  });

  test("a missed connection names its leg, the last start and tomorrow's first", () => {
    const days = { date: WEDNESDAY };
    expect(advise(twoLines, 'a z', 'leaveAt', '08:41', days)).toMatchObject({
      kind: 'shortfall',
      route: { stops: 3 },
      shortfall: { kind: 'over', leg: { lineId: 'blue' } },
      next: { date: THURSDAY, ...going('09:00', '10:05') },
      last: { depart: at('08:40') },
    });
  });

  test('other trains are offered only when they save more than 2 minutes', () => {
    const offered = (direct) =>
      advise(withDetour(direct), 'a z', 'leaveAt', '08:00').alternative;
    expect(offered('08:02')).toBeNull();
    expect(offered('08:03')).toMatchObject({
      kind: 'other',
      ...going('08:00', '08:14'),
    });
  });

  test('other trains open first from 10 minutes sooner, and either can be asked for', () => {
    const shown = (direct, option) =>
      advise(withDetour(direct), 'a z', 'leaveAt', '08:00', {
        link: { option },
      });
    expect(shown('08:09').shown.kind).toBe('usual');
    expect(shown('08:10')).toMatchObject({
      minutes: 14,
      shown: { kind: 'other', ...going('08:00', '08:14') },
      alternative: { kind: 'usual', ...going('08:10', '08:24') },
    });
    expect(shown('08:10', 'usual').shown.journey.arrive).toBe(at('08:24'));
    expect(shown('08:09', 'other').shown.journey.arrive).toBe(at('08:14'));
  });

  test('a change is tight only when missing it costs 10 minutes, or the last train', () => {
    const tight = (blue) =>
      advise(
        smallNetwork({
          red: shuttle('a 10 x', '08:00'),
          blue: shuttle('x 5 z', blue),
        }),
        'a z',
        'leaveAt',
        '08:00',
      ).tightChanges;
    expect(tight('08:15 08:24')).toEqual([]);
    expect(tight('08:16')).toEqual([]);
    expect(tight('08:15 08:25')).toMatchObject([
      { leg: { lineId: 'blue' }, ifMissed: timed('08:25', '08:30') },
    ]);
    expect(tight('08:14')).toMatchObject([
      { leg: { lineId: 'blue' }, ifMissed: null },
    ]);
  });

  test('the next three arrivals send nobody to wait', () => {
    const bundle = smallNetwork({
      red: shuttle('a 10 x', '07:00 08:00 08:10 08:20 08:30 08:40 08:50 09:00'),
      blue: shuttle('x 5 z', '07:20 08:20 08:40 09:00 09:10 09:20'),
    });
    expect(advise(bundle, 'a z', 'leaveAt', '08:00')).toMatchObject({
      earlier: going('07:00', '07:25'),
      later: [
        going('08:20', '08:45'),
        going('08:40', '09:05'),
        going('08:50', '09:15'),
      ],
    });
  });

  test('other trains are offered when they are the only way left', () => {
    expect(
      advise(withDetour('07:00'), 'a z', 'leaveAt', '07:30'),
    ).toMatchObject({
      shown: { kind: 'other', ...going('08:00', '08:14') },
      alternative: null,
      last: { depart: at('08:00') },
    });
  });
});

describe('arriving by a time', () => {
  test('the latest start that arrives in time is taken', () => {
    expect(advise(twoLines, 'a z', 'arriveBy', '09:00')).toMatchObject({
      shown: going('08:40', '09:00'),
      earlier: going('08:00', '08:19'),
      later: [],
      missedDeadline: null,
    });
  });

  test('other trains open first when they let one leave 10 minutes later', () => {
    const shown = (direct, now) =>
      advise(withDetour(direct), 'a z', 'arriveBy', '08:14', { now }).shown;
    expect(shown('07:50')).toMatchObject({
      kind: 'other',
      ...going('08:00', '08:14'),
    });
    expect(shown('07:51').kind).toBe('usual');
  });

  test('trains that can still be caught open before those that have gone', () => {
    const advice = advise(withDetour('07:58'), 'a z', 'arriveBy', '08:14', {
      now: '07:59',
    });
    expect(advice).toMatchObject({
      shown: going('08:00', '08:14'),
      missedDeadline: null,
    });
  });

  test('a rider who is too late is told the next arrival', () => {
    const advice = advise(twoLines, 'a z', 'arriveBy', '08:30', {
      now: '08:10',
    });
    expect(advice).toMatchObject({
      shown: going('08:00', '08:19'),
      missedDeadline: { kind: 'tooLate', next: going('08:20', '09:00') },
    });
  });

  test("a time before the first arrival gives the day's first journey", () => {
    expect(advise(twoLines, 'a z', 'arriveBy', '08:18')).toMatchObject({
      shortfall: { kind: 'tooEarly' },
      next: going('08:00', '08:19'),
    });
  });

  test('a day without a way gives no more trains, and tomorrow', () => {
    const days = { date: FRIDAY };
    expect(advise(twoLines, 'a z', 'arriveBy', '12:00', days)).toMatchObject({
      shortfall: { kind: 'over', leg: { lineId: 'blue' } },
      next: going('08:00', '08:19'),
      last: null,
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
    const [leg] = journeyOf(bundle, 'a d', 'leaveAt', '08:00').legs;
    expect(leg).toMatchObject({ express: true, stops: 2, rideMinutes: 12 });
    expect(callsOf(leg)).toEqual([
      { stationId: 'a', time: at('08:11') },
      { stationId: 'c', time: at('08:19') },
      { stationId: 'd', time: at('08:23') },
    ]);
  });

  test('a train that turns short says so, and changing off it takes 2 minutes', () => {
    expect(journeyOf(bundle, 'a d', 'leaveAt', '08:20').legs).toMatchObject([
      { towardsStationId: 'd', trainEndsAtStationId: 'b' },
      { trainEndsAtStationId: null, walkMinutes: 2, waitMinutes: 0 },
    ]);
  });

  test('the slower train that leaves first is to be let go, and so is one that ends short', () => {
    const close = smallNetwork({
      red: [
        ...shuttle('a 10 b 10 c', '08:00'),
        trains('a 10 b', '08:02'),
        trains('a 8 c', '08:05', { express: true }),
      ],
    });
    expect(advise(close, 'a c', 'leaveAt', '08:00').trainsToLetGo).toEqual([
      [
        { time: at('08:00'), isSlower: true },
        { time: at('08:02'), isSlower: false },
      ],
    ]);
    expect(advise(close, 'a c', 'leaveAt', '08:03').trainsToLetGo).toEqual([
      [],
    ]);
  });

  test('a route with no train left lists every stop, without times', () => {
    const [leg] = advise(bundle, 'c a', 'leaveAt', '23:00').route.legs;
    expect([leg.stationIds, isTimed(leg)]).toEqual([['c', 'b', 'a'], false]);
  });
});

describe('around midnight', () => {
  const bundle = smallNetwork({
    red: shuttle('a 20 b 10 x', { SAT_WED: '06:00 23:50', THU: '07:00' }),
    blue: shuttle('x 5 z', { SAT_WED: '07:00', THU: '05:00 08:00' }),
  });
  const thursday = { date: THURSDAY };

  test('times pass 24:00', () => {
    expect(journeyOf(bundle, 'a x', 'leaveAt', '23:00').arrive).toBe(
      at('24:20'),
    );
  });

  test("yesterday's late train comes first, and is the last departure", () => {
    expect(advise(bundle, 'b x', 'leaveAt', '00:05', thursday)).toMatchObject({
      shown: going('00:10', '00:20'),
      last: { depart: at('00:10') },
      earlier: null,
      later: [going('07:20', '07:30')],
    });
  });

  test('no journey waits overnight at a change', () => {
    expect(advise(bundle, 'b z', 'leaveAt', '00:05', thursday)).toMatchObject({
      shown: going('07:20', '08:05'),
      alternative: null,
    });
  });

  test('a deadline in the small hours is met by a train of the evening before', () => {
    expect(advise(bundle, 'a x', 'arriveBy', '00:30', thursday)).toMatchObject({
      day: { date: WEDNESDAY },
      shown: going('23:50', '24:20'),
    });
  });
});

describe('a line with no timetable', () => {
  const bundle = smallNetwork({
    rough: 'a 2 b 3 x',
    blue: shuttle('x 5 z', '08:30'),
  });

  test('takes its ride minutes after 3 of waiting, and has no last train', () => {
    const {
      shown: { journey },
      last,
    } = advise(bundle, 'a x', 'leaveAt', '08:00');
    expect(last).toBeNull();
    expect(journey).toMatchObject({
      ...timed('08:00', '08:08'),
      isRough: true,
      legs: [{ ...timed('08:03', '08:08'), waitMinutes: 3 }],
    });
    expect(callsOf(journey.legs[0])[1].time).toBe(at('08:05'));
  });

  test('is allowed its wait and ride before a timetabled connection', () => {
    expect(advise(bundle, 'a z', 'arriveBy', '09:00')).toMatchObject({
      shown: going('08:18', '08:35'),
      last: { depart: at('08:18') },
    });
  });
});
