import { advise, calm, timed } from '@/features/advice/domain/testing/ask';
import {
  at,
  shuttle,
  smallNetwork,
} from '@/features/routing/domain/testing/small-network';

import { afterCorrecting, afterMissing, readyAt } from './corrections';
import { countdownTo } from './countdown';
import { fitsNetwork, isOver, keptFrom } from './kept-trip';
import { closuresAhead, progressAt } from './progress';

const bundle = smallNetwork({
  red: shuttle('a 4 b 3 c 3 x', '08:00 08:10'),
  blue: shuttle('x 5 z', '08:16 08:26'),
});
const trip = keptFrom(advise(bundle, 'a z', 'leaveAt', '08:00'));
const disruptions = calm(bundle);

test.each([
  ['08:00', 'waiting', 0, 'a', null, 3],
  ['08:01', 'riding', 0, 'b', 'a', 3],
  ['08:04', 'riding', 0, 'b', null, 2],
  ['08:09', 'riding', 0, 'x', 'c', 1],
  ['08:10', 'riding', 0, 'x', null, 0],
  ['08:11', 'waiting', 1, 'x', null, 1],
  ['08:22', 'arrived', 1, 'z', null, 0],
])(
  'at %s the rider is %s on leg %i, at or before %s',
  (time, phase, legIndex, stationId, leftStationId, stopsLeft) => {
    expect(progressAt(bundle, trip.legs, at(time))).toEqual({
      phase,
      legIndex,
      stationId,
      leftStationId,
      stopsLeft,
    });
  },
);

test('a trip is over 30 minutes after it arrives', () => {
  expect([isOver(trip, at('08:50')), isOver(trip, at('08:51'))]).toEqual([
    false,
    true,
  ]);
});

test('a trip outlives new times, but not the loss of its station', () => {
  expect(fitsNetwork({ ...bundle, timetable: [] }, trip)).toBe(true);
  expect(fitsNetwork(smallNetwork({ red: 'a 4 x', blue: 'x 5 z' }), trip)).toBe(
    false,
  );
});

describe('missing a train', () => {
  test('a connection gives way to the next, and the legs before it stay', () => {
    expect(afterMissing(disruptions, trip, 1, at('08:05')).legs).toMatchObject([
      timed('08:00', '08:10'),
      { ...timed('08:26', '08:31'), walkMinutes: 4, waitMinutes: 12 },
    ]);
  });

  test('missing the first train moves every leg', () => {
    expect(afterMissing(disruptions, trip, 0, at('08:02')).legs).toMatchObject([
      timed('08:10', '08:20'),
      timed('08:26', '08:31'),
    ]);
  });

  test('there is no trip once the last train has gone too', () => {
    expect(afterMissing(disruptions, trip, 1, at('08:27'))).toBeNull();
  });
});

describe('saying where one is', () => {
  const here = (legIndex, stationId, time) =>
    afterCorrecting(disruptions, trip, { legIndex, stationId }, at(time))?.legs;

  test('a late train keeps a connection that it still makes', () => {
    expect(here(0, 'b', '08:06')).toMatchObject([
      timed('08:02', '08:12'),
      { ...timed('08:16', '08:21'), waitMinutes: 0 },
    ]);
  });

  test('a later one takes the next connection, if there is one', () => {
    expect(here(0, 'b', '08:07')).toMatchObject([
      timed('08:03', '08:13'),
      timed('08:26', '08:31'),
    ]);
    expect(here(0, 'b', '08:17')).toBeUndefined();
  });

  test('a rider still on a platform takes its next train', () => {
    expect(here(1, 'x', '08:18')).toMatchObject([timed('08:26', '08:31')]);
  });
});

test('planning again from a stop ahead starts once the rider could board there', () => {
  const ready = (legIndex, stationId) =>
    readyAt(bundle, trip, { legIndex, stationId }, at('08:01'));
  expect([ready(0, 'a'), ready(0, 'c'), ready(0, 'x'), ready(1, 'x')]).toEqual(
    ['08:01', '08:09', '08:14', '08:14'].map(at),
  );
});

test('only a closure on the rest of the way is ahead', () => {
  const closed = (stationId) => ({
    id: stationId,
    effect: 'closed',
    lineIds: [],
    stationIds: [stationId],
    from: 0,
    until: 1440,
  });
  const ahead = closuresAhead(
    bundle,
    ['a', 'c', 'x'].map(closed),
    trip.legs,
    at('08:02'),
  );
  expect(ahead.map(({ id }) => id)).toEqual(['x']);
});

test.each([
  ['06:59', { kind: 'ahead', wait: 61, canMakeIt: false }],
  ['07:00', { kind: 'ahead', wait: 60, canMakeIt: true }],
  ['08:00', { kind: 'ahead', wait: 0, canMakeIt: true }],
  ['08:01', { kind: 'gone' }],
  [undefined, { kind: 'none' }],
])('at %s the 08:00 is %j', (now, countdown) => {
  expect(
    countdownTo(advise(bundle, 'a z', 'leaveAt', '08:00', { now })),
  ).toEqual(countdown);
});
