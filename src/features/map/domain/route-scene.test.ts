import * as fc from 'fast-check';

import { LANGUAGES } from '@/core/domain/language';
import { atStation, routerFor } from '@/features/routing/domain/router';
import { frozenBundle } from '@/testing/frozen-bundle';

import { diagramOf } from './diagram';
import { encloses, holds } from './geometry';
import { routeScene } from './route-scene';
import { nameCollisions } from './testing/collisions';

const diagram = diagramOf(frozenBundle);
const ids = frozenBundle.stations.map(({ id }) => id);

const legsOf = (fromStationId, toStationId) =>
  routerFor(frozenBundle).standardRoute({
    from: atStation(fromStationId),
    to: atStation(toStationId),
    day: { dayType: 'SAT_WED' },
    when: { kind: 'leaveAt', time: 480 },
  }).journey.legs;

test('only the stretch that is ridden is in full colour, either way round', () => {
  for (const legs of [
    legsOf('tajrish', 'qolhak'),
    legsOf('qolhak', 'tajrish'),
  ]) {
    const { scene } = routeScene(
      diagram,
      legs,
      { width: 358, height: 280 },
      'en',
    );
    const ridden = scene.strokes.filter(({ isDimmed }) => !isDimmed);
    expect(
      ridden.map(({ points }) => points.map((p) => p.stationId).sort()),
    ).toEqual([['gheytariyeh', 'qolhak', 'shahid-sadr', 'tajrish']]);
  }
});

test('any route fits its picture, with its start, changes and end named apart', () => {
  fc.assert(
    fc.property(
      fc.shuffledSubarray(ids, { minLength: 2, maxLength: 2 }),
      fc.constantFrom(...LANGUAGES),
      fc.constantFrom([360, 130], [390, 240], [320, 280], [860, 760]),
      ([fromId, toId], language, [width, height]) => {
        const legs = legsOf(fromId, toId);
        const size = { width, height };
        const { scene, window } = routeScene(diagram, legs, size, language);
        const strokes = scene.strokes.filter(({ isDimmed }) => !isDimmed);
        expect(scene.labels.map(({ stationId }) => stationId)).toEqual(
          expect.arrayContaining([fromId, ...legs.map((l) => l.toStationId)]),
        );
        expect(nameCollisions({ ...scene, strokes })).toEqual([]);
        expect(scene.labels.every(({ box }) => encloses(window, box))).toBe(
          true,
        );
        expect(scene.dots.every((dot) => holds(window, dot))).toBe(true);
      },
    ),
    { seed: 5, numRuns: 300 },
  );
});
