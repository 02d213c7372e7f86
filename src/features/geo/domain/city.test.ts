import { distanceBetween } from '@/features/map/domain/geometry';
import { metresBetween } from '@/features/network/domain/distance';
import { frozenBundle } from '@/testing/frozen-bundle';

import { cityOf } from './city-diagram';
import { scaleBarAt } from './scale-bar';

const { diagram } = cityOf(frozenBundle);

test('north is up and east is right', () => {
  const at = diagram.stopOf;
  expect(at('tajrish').y).toBeLessThan(at('kahrizak').y);
  expect(at('karaj').x).toBeLessThan(at('farhangsara').x);
});

test.each([0.7, 2.6, 14])(
  'at scale %d the bar measures any two stations to 1 in 100',
  (scale) => {
    const bar = scaleBarAt(scale);
    const errors = diagram.stops.flatMap((a, at) =>
      diagram.stops.slice(0, at).map((b) => {
        const read = ((distanceBetween(a, b) * scale) / bar.width) * bar.metres;
        return Math.abs(read / metresBetween(a.station, b.station) - 1);
      }),
    );
    expect(Math.max(...errors)).toBeLessThan(0.01);
    expect(String(bar.metres)).toMatch(/^[125]0+$/);
    expect(bar.width).toBeGreaterThan(40);
    expect(bar.width).toBeLessThanOrEqual(110);
  },
);

test('a point of the map is the position that it was made from', () => {
  const { project, positionAt } = cityOf(frozenBundle);
  for (const station of frozenBundle.stations) {
    expect(metresBetween(station, positionAt(project(station)))).toBeLessThan(
      0.01,
    );
  }
});
