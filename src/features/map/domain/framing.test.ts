import * as fc from 'fast-check';

import { frozenBundle } from '@/testing/frozen-bundle';

import { gridPointAt, panned, screenPointOf, zoomed } from './camera';
import { diagramOf } from './diagram';
import {
  closeUpOf,
  limitsOf,
  openingView,
  rescued,
  revealing,
  stationTapped,
} from './framing';
import { holds } from './geometry';
import { networkScene } from './network-scene';
import { stillCovers } from './window';

const diagram = diagramOf(frozenBundle);
const viewport = { width: 390, height: 780 };
const area = { left: 0, top: 68, right: 390, bottom: 724 };
const limits = limitsOf(diagram, area, 1);
const opening = openingView(diagram, area);
const tajrish = diagram.stopOf('tajrish');
const visibleWith = (camera, box = area) =>
  diagram.stops.filter((stop) => holds(box, screenPointOf(camera, stop)));

test('a phone opens on the whole network', () => {
  expect(visibleWith(opening)).toEqual(diagram.stops);
});

test('a screen too small for the network opens on its centre, readably', () => {
  const strip = { left: 0, top: 68, right: 800, bottom: 260 };
  const camera = openingView(diagram, strip);
  expect(camera.scale).toBeGreaterThan(3);
  expect(visibleWith(camera, strip)).toContain(diagram.stopOf('teatr-e-shahr'));
});

test('zooming keeps the place under the finger', () => {
  const finger = { x: 120, y: 300 };
  const before = gridPointAt(opening, finger);
  const after = gridPointAt(zoomed(opening, 3, finger, limits), finger);
  expect([after.x, after.y]).toEqual([
    expect.closeTo(before.x),
    expect.closeTo(before.y),
  ]);
});

test('no pans and zooms can lose the map', () => {
  const far = fc.integer({ min: -5000, max: 5000 });
  const move = fc.record({
    x: far,
    y: far,
    factor: fc.constantFrom(0.1, 1, 9),
  });
  fc.assert(
    fc.property(fc.array(move), (moves) => {
      const camera = moves.reduce(
        (now, by) => zoomed(panned(now, by, limits), by.factor, by, limits),
        opening,
      );
      expect(camera.scale).toBeGreaterThanOrEqual(limits.minScale);
      expect(camera.scale).toBeLessThanOrEqual(limits.maxScale);
      expect(visibleWith(rescued(diagram, camera, area))).not.toEqual([]);
    }),
    { seed: 1 },
  );
});

test('a tap picks the nearest station within a finger’s width', () => {
  const { x, y } = screenPointOf(opening, tajrish);
  const noNames = { labels: [], scale: 1 };
  const tapped = (at) => stationTapped(diagram, opening, at, noNames);
  expect(tapped({ x: x - 20, y: y + 3 })).toBe('tajrish');
  expect(tapped({ x: x - 40, y })).toBeUndefined();
});

test('a tap on a name picks its station, whichever dot is nearest', () => {
  const { scale } = opening;
  const options = { scale, language: 'en', textScale: 1, viewportWidth: 390 };
  const names = networkScene(diagram, options).labels;
  const { box } = names.find(({ text }) => text === 'Haftom-e Tir');
  const tap = { x: box.right - 20 + opening.x, y: box.top + 2 + opening.y };
  expect(stationTapped(diagram, opening, tap, { labels: names, scale })).toBe(
    'shohada-ye-haftom-e-tir',
  );
});

test('the map moves for the sheet only if the sheet hides the station', () => {
  const clear = { ...area, bottom: 480 };
  const kahrizak = diagram.stopOf('kahrizak');
  expect(revealing(tajrish, opening, clear)).toBe(opening);
  expect(visibleWith(revealing(kahrizak, opening, clear), clear)).toContain(
    kahrizak,
  );
});

test('a short pan needs no new drawing, and a long one does', () => {
  const drawn = closeUpOf(diagram.stopOf('saadi'), opening, area);
  const coversAfter = (y) =>
    stillCovers(drawn, { ...drawn, y: drawn.y + y }, viewport, diagram.bounds, {
      margin: 210,
      spare: 70,
    });
  expect([100, -100, 200].map(coversAfter)).toEqual([true, true, false]);
});
