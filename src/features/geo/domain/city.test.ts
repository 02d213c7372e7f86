import { LANGUAGES } from '@/core/domain/language';
import { distanceBetween } from '@/features/map/domain/geometry';
import { networkScene } from '@/features/map/domain/network-scene';
import { nameCollisions } from '@/features/map/domain/testing/collisions';
import { metresBetween } from '@/features/network/domain/distance';
import { frozenBundle } from '@/testing/frozen-bundle';

import { cityOf, neighbourhoodsOf } from './city-diagram';
import { scaleBarAt } from './scale-bar';
import { withPlaceNames } from './with-place-names';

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

describe.each(LANGUAGES)('neighbourhoods in %s', (language) => {
  const sceneAt = (scale) =>
    withPlaceNames(
      networkScene(diagram, {
        scale,
        language,
        textScale: 1,
        viewportWidth: 390,
      }),
      neighbourhoodsOf(frozenBundle, language),
    );

  test.each([2.6, 6, 14])(
    'are named at scale %d, touching nothing',
    (scale) => {
      const scene = sceneAt(scale);
      const labels = [...scene.labels, ...scene.captions];
      expect(scene.captions.length).toBeGreaterThan(20);
      expect(nameCollisions({ ...scene, labels })).toEqual([]);
    },
  );
});
