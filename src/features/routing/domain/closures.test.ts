import {
  atStation,
  callsOf,
  closuresShutting,
  isInTheWay,
  routerFor,
} from './router';
import { at, shuttle, smallNetwork, trains } from './testing/small-network';

const TIMES = '08:00 08:10 08:20 08:30 08:40 08:50 09:00 09:10';
const bundle = smallNetwork({
  red: shuttle('a 5 b 5 x 5 c 5 d', TIMES),
  blue: shuttle('x 5 y 5 z', TIMES),
  slow: shuttle('b 30 z', TIMES),
});
const router = routerFor(bundle);

function closure(effect, lines, stations, period) {
  const [from, until] = period.split('-').map(at);
  const [lineIds, stationIds] = [lines, stations].map(
    (ids) => ids.match(/\w+/g) ?? [],
  );
  return { id: effect, effect, lineIds, stationIds, from, until };
}
const closed = (stations, period, lines = '') =>
  closure('closed', lines, stations, period);
const suspended = (lines, stations, period) =>
  closure('suspended', lines, stations, period);

function trip(text, conditions = {}) {
  const [from, to, time] = text.split(' ');
  const when = { kind: 'leaveAt', time: at(time) };
  return {
    from: atStation(from),
    to: atStation(to),
    when,
    day: { dayType: 'SAT_WED' },
    ...conditions,
  };
}
const journey = (text, ...closures) => router.journey(trip(text, { closures }));
const linesOf = ({ legs }) => legs.map(({ lineId }) => lineId).join(' ');

describe('a closed station', () => {
  test('is passed without a stop', () => {
    const [leg] = journey('a c 08:00', closed('b', '07:00-12:00')).legs;
    expect(leg).toMatchObject({
      arrive: at('08:15'),
      stops: 2,
      passedStationIds: ['b'],
    });
    expect(callsOf(leg).map(({ stationId }) => stationId)).toEqual([
      'a',
      'x',
      'c',
    ]);
  });

  test.each([
    ['08:05-08:15', '08:15'],
    ['08:06-12:00', '08:05'],
    ['07:00-08:05', '08:05'],
  ])(
    'from %s, up to but not including the end, is reached at %s',
    (period, arrive) => {
      expect(journey('a b 08:00', closed('b', period)).arrive).toBe(at(arrive));
    },
  );

  test('is reached by riding past it and back, if that is sooner', () => {
    const line = [trains('a 5 b 5 c', '08:00'), trains('c 5 b 5 a', '08:12')];
    const request = trip('a b 08:00', {
      closures: [closed('b', '08:00-08:10')],
    });
    const { legs } = routerFor(smallNetwork({ line })).journey(request);
    expect(legs.map(({ toStationId }) => toStationId)).toEqual(['c', 'b']);
  });
});

describe('a suspension', () => {
  const cut = suspended('red', 'x c', '08:00-12:00');

  test('leaves its two stations open, and ends the trains there', () => {
    expect(journey('a x 08:00', cut).legs).toMatchObject([
      { trainEndsAtStationId: 'x' },
    ]);
    expect(journey('c d 08:00', cut).depart).toBe(at('08:15'));
    expect(journey('a d 08:00', cut)).toBeNull();
  });

  test('is waited out as far along the line as a train gets', () => {
    const { legs } = journey('a d 08:00', suspended('red', '', '08:17-08:45'));
    expect(legs).toMatchObject([
      { toStationId: 'c', arrive: at('08:15') },
      { depart: at('08:45'), arrive: at('08:50') },
    ]);
  });

  test('takes the departures that would run into it', () => {
    const departures = router.departures({
      ...trip('a d 08:00'),
      stationId: 'x',
      closures: [cut],
    });
    const ends = departures.map(({ endsAtStationId }) => endsAtStationId);
    expect(new Set(ends)).toEqual(new Set(['a', 'z']));
  });
});

describe('the standard route', () => {
  const routeUnder = (...closures) =>
    linesOf(router.standardRoute(trip('a z 08:00', { closures })).journey);

  test('goes round a closure that its trains would meet, and no other', () => {
    expect(routeUnder()).toBe('red blue');
    expect(routeUnder(closed('x', '08:10-08:11'))).toBe('red slow');
    expect(routeUnder(closed('x', '07:00-08:10'))).toBe('red blue');
    expect(routeUnder(suspended('blue', '', '08:25-09:00'))).toBe('red slow');
  });

  test('waits out one with no way round, and goes round the rest', () => {
    const origin = closed('a', '08:00-08:30');
    expect(routeUnder(origin)).toBe('red blue');
    expect(routeUnder(origin, closed('x', '08:40-09:00'))).toBe('red slow');
  });
});

test('a special service runs on its dates, and past their midnight', () => {
  const timetable = [{ lineId: 'red', ...trains('a 5 b', '25:00') }];
  const late = { id: 'late', effect: 'adds', lineIds: ['red'], timetable };
  const specialServices = [
    { ...late, fromDate: '2027-01-06', untilDate: '2027-01-06' },
  ];
  const firstLeg = (date) =>
    routerFor({ ...bundle, specialServices }).journey(
      trip('a b 00:30', { day: { date } }),
    ).legs[0];
  expect(firstLeg('2027-01-07')).toMatchObject({
    depart: at('01:00'),
    specialServiceId: 'late',
  });
  expect(firstLeg('2027-01-08')).toMatchObject({
    depart: at('08:00'),
    specialServiceId: null,
  });
});

test('stored legs keep their calls, and fail cleanly on a changed network', () => {
  const along = JSON.parse(JSON.stringify(journey('a z 08:00').legs));
  const changed = routerFor(smallNetwork({ red: shuttle('a 9 x', TIMES) }));
  const request = { ...trip('a z 08:00'), along };
  expect(callsOf(along[1])).toEqual(callsOf(journey('a z 08:00').legs[1]));
  expect(changed.journey(request)).toBeNull();
  expect(changed.firstLegWithoutTrain(request)).toBe(1);
});

test.each([
  [true, closed('x', '08:20-08:21', 'blue')],
  [false, closed('x', '08:20-08:21', 'red')],
  [false, closed('b y', '07:00-12:00')],
  [true, suspended('red', 'b d', '08:09-12:00')],
  [false, suspended('red', 'b d', '08:10-12:00')],
  [false, suspended('red', '', '07:00-08:00')],
])('in the way of the 08:00 from a to z: %s for %j', (expected, closure) => {
  expect(isInTheWay(bundle, closure, journey('a z 08:00').legs)).toBe(expected);
});

test.each([
  ['x', [closed('x', '08:00-09:00')]],
  ['', [closed('x', '07:00-08:00')]],
  ['', [closed('x', '08:00-09:00', 'red')]],
  ['c d', [suspended('red', 'x d', '08:00-09:00')]],
  [
    'x y',
    [closed('x', '08:00-09:00', 'red'), suspended('blue', '', '08:00-09:00')],
  ],
])('at 08:00, "%s" have no trains under %j', (expected, closures) => {
  const shut = bundle.stations.filter(
    ({ id }) => closuresShutting(bundle, closures, id, at('08:00')).length > 0,
  );
  expect(shut.map(({ id }) => id).join(' ')).toBe(expected);
});
