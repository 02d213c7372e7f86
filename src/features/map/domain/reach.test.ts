import { doorOf } from '@/features/advice/domain/doors';
import { pinEnd, stationEnd } from '@/features/advice/domain/end';
import { notice } from '@/features/closures/testing/notices';
import { atStation, routerFor } from '@/features/routing/domain/router';
import { frozenBundle } from '@/testing/frozen-bundle';

import { reachFrom, stoppageAtOrigin } from './reach';
import { colourOfMinutes, TIME_BANDS } from './time-bands';

const SATURDAY = { day: { date: '2027-01-09' } };
const reachAt = (origin, hour, minute, more) =>
  reachFrom(
    {
      bundle: frozenBundle,
      notices: [],
      avoided: [],
      extraMinutes: 0,
      ...more,
    },
    doorOf(frozenBundle, origin.kind ? origin : stationEnd(origin)),
    { ...SATURDAY.day, time: hour * 60 + minute },
  );

test('in the morning every station is reached, later the further it is', () => {
  const { minutes, distantTrain } = reachAt('tajrish', 8, 0);
  const alongLine = frozenBundle.lines[0].stationIds.map((id) =>
    minutes.get(id),
  );
  expect(distantTrain).toBeUndefined();
  expect(minutes.size).toBe(frozenBundle.stations.length);
  expect(alongLine[0]).toBe(0);
  expect(alongLine).toEqual([...alongLine].sort((a, b) => a - b));
});

test('late in the evening the far ends are out of reach', () => {
  const { minutes } = reachAt('tajrish', 21, 30);
  expect([minutes.has('saadi'), minutes.has('parand')]).toEqual([true, false]);
});

test('a long wait is counted and named, as a planned trip has it', () => {
  const { minutes, distantTrain, leavesAt } = reachAt('parand', 16, 40);
  const { legs } = routerFor(frozenBundle).journey({
    ...SATURDAY,
    from: atStation('parand'),
    to: atStation('imam-khomeini'),
    when: { kind: 'leaveAt', time: leavesAt.time },
  });
  expect(minutes.get('imam-khomeini')).toBe(3 * 60 + 23);
  expect(legs.at(-1).arrive).toBe(leavesAt.time + 3 * 60 + 23);
  expect(distantTrain).toBe(legs[0].depart);
});

test('with no train left, only the origin has a time', () => {
  expect([...reachAt('tajrish', 23, 55).minutes]).toEqual([['tajrish', 0]]);
});

test('from the airport at 19:10 no train is left for the city', () => {
  const { minutes } = reachAt('imam-khomeini-airport', 19, 10);
  expect(minutes.has('imam-khomeini')).toBe(false);
});

test('an avoided station is passed, and has no time', () => {
  const { minutes } = reachAt('tajrish', 8, 0, {
    avoided: [{ stationId: 'qolhak', date: '2027-01-09' }],
  });
  expect([minutes.has('qolhak'), minutes.has('saadi')]).toEqual([false, true]);
});

test('from a point, each time counts the walk, and the walk alone is no train', () => {
  const pin = pinEnd('', { lat: 35.693, lng: 51.412 });
  const { minutes } = reachAt(pin, 8, 0);
  const fromPlatform = reachAt('hasan-abad', 8, 15).minutes;
  expect(minutes.get('hasan-abad')).toBe(15);
  expect(minutes.get('sadeghiyeh')).toBe(15 + fromPlatform.get('sadeghiyeh'));
  expect(reachAt(pin, 23, 55).hasTrains).toBe(false);
});

test('an open station from which no train gets anywhere gives what is in the way', () => {
  const cut = notice('05:00', '23:59', {
    effect: 'suspended',
    lineIds: ['1'],
    stationIds: ['gheytariyeh', 'qolhak'],
  });
  const closed = notice('05:00', '23:59', {
    id: 'other',
    effect: 'closed',
    stationIds: ['gheytariyeh'],
  });
  const reach = reachAt('tajrish', 8, 0, { notices: [cut, closed] });
  expect(reach.hasTrains).toBe(false);
  expect(stoppageAtOrigin(reach).reason).toBe('closed');
  expect(stoppageAtOrigin(reachAt('tajrish', 23, 55))).toBeUndefined();
});

test('a band starts at its first minute, and the last has no end', () => {
  expect([9, 10, 500].map(colourOfMinutes)).toEqual(
    [0, 1, -1].map((index) => TIME_BANDS.at(index).colour),
  );
});
