import { frozenBundle } from '@/testing/frozen-bundle';

import { reachFrom } from './reach';
import { colourOfMinutes, TIME_BANDS } from './time-bands';

const days = { yesterday: 'SAT_WED', today: 'SAT_WED', tomorrow: 'SAT_WED' };
const reachAt = (hour) => reachFrom(frozenBundle, 'tajrish', days, hour * 60);

test('in the morning every station is reached, later the further it is', () => {
  const { minutes, isNow } = reachAt(8);
  const alongLine = frozenBundle.lines[0].stationIds.map((id) =>
    minutes.get(id),
  );
  expect(isNow).toBe(true);
  expect(minutes.size).toBe(frozenBundle.stations.length);
  expect(alongLine[0]).toBe(0);
  expect(alongLine).toEqual([...alongLine].sort((a, b) => a - b));
});

test('late in the evening the far ends are out of reach', () => {
  const { minutes, isNow } = reachAt(21.5);
  expect([isNow, minutes.has('saadi'), minutes.has('parand')]).toEqual([
    true,
    true,
    false,
  ]);
});

test.each([2, 23.9])('at %d o’clock the times are midday’s', (hour) => {
  expect(reachAt(hour)).toEqual({ ...reachAt(12), isNow: false });
});

test('a band starts at its first minute, and the last has no end', () => {
  expect([9, 10, 500].map(colourOfMinutes)).toEqual(
    [0, 1, -1].map((index) => TIME_BANDS.at(index).colour),
  );
});
