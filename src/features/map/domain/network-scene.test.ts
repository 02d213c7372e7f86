import { LANGUAGES } from '@/core/domain/language';
import { frozenBundle } from '@/testing/frozen-bundle';

import { diagramOf, isLandmark } from './diagram';
import { openingView } from './framing';
import { distanceBetween, distanceToSegment } from './geometry';
import { DETAIL_FROM, networkScene } from './network-scene';
import { nameCollisions } from './testing/collisions';

const diagram = diagramOf(frozenBundle);
const segments = diagram.tracks.flatMap(({ line, points }) =>
  points.slice(1).map((to, index) => ({ line, from: points[index], to })),
);
const sceneAt = (scale, options = {}) =>
  networkScene(diagram, {
    scale,
    language: 'en',
    textScale: 1,
    viewportWidth: 390,
    ...options,
  });
const namedIn = (scene) => scene.labels.map(({ stationId }) => stationId);
const PHONE_SCALE = 3.3;

describe('the shipped layout', () => {
  test('every station is placed', () => {
    expect(diagram.stops.map(({ station }) => station.id).sort()).toEqual(
      frozenBundle.stations.map(({ id }) => id).sort(),
    );
  });

  test('every stretch runs at a multiple of 45°', () => {
    const slanted = segments.filter(({ from, to }) => {
      const [width, height] = [
        Math.abs(to.x - from.x),
        Math.abs(to.y - from.y),
      ];
      return width !== height && width * height !== 0;
    });
    expect(slanted).toEqual([]);
  });

  test('no line turns by more than 45° at once', () => {
    const angleOf = ({ from, to }) => Math.atan2(to.y - from.y, to.x - from.x);
    const sharp = segments.filter(
      (next, index) =>
        segments[index - 1]?.line === next.line &&
        Math.cos(angleOf(next) - angleOf(segments[index - 1])) < 0.7,
    );
    expect(sharp).toEqual([]);
  });

  test.each([2.2, PHONE_SCALE, 6, 18])(
    'at scale %d no dot touches another, or a line that does not serve it',
    (scale) => {
      const { dots, strokes } = sceneAt(scale);
      const touching = dots.filter(
        (dot, index) =>
          dots
            .slice(0, index)
            .some((o) => distanceBetween(dot, o) < dot.radius + o.radius) ||
          segments.some(
            ({ line, from, to }) =>
              !line.stationIds.includes(dot.stationId) &&
              distanceToSegment(diagram.stopOf(dot.stationId), from, to) *
                scale <
                dot.radius + strokes[0].width / 2,
          ),
      );
      expect(touching).toEqual([]);
    },
  );

  test('each line has its number at both ends, and a branch at its far end', () => {
    const counts = {};
    for (const { value } of sceneAt(8).badges) {
      counts[value] = (counts[value] ?? 0) + 1;
    }
    expect(counts).toEqual({ 1: 3, 2: 2, 3: 2, 4: 3, 5: 2, 6: 2, 7: 2 });
  });
});

describe.each(LANGUAGES)('names in %s', (language) => {
  const scales = [1.8, 2.3, 3, 3.3, 4, 4.6, 5.5, 7, 8, 10.5, 14, 18];

  test.each([
    ['the plain map', {}],
    ['the map with text doubled', { textScale: 2 }],
  ])('on %s no name touches a name, a dot or a line', (_title, options) => {
    for (const scale of scales) {
      const scene = sceneAt(scale, { language, ...options });
      expect(scene.labels.length).toBeGreaterThan(0);
      expect(nameCollisions(scene)).toEqual([]);
    }
  });

  test('a phone opens on every end and most interchanges, and nothing else', () => {
    const named = namedIn(sceneAt(PHONE_SCALE, { language })).map(
      diagram.stopOf,
    );
    const ends = diagram.stops.filter(({ endOf }) => endOf.length > 0);
    expect(named).toEqual(expect.arrayContaining(ends));
    expect(named.filter((stop) => stop.isInterchange).length).toBeGreaterThan(
      12,
    );
    expect(named.every(isLandmark)).toBe(true);
  });

  test.each([
    [360, 456],
    [375, 470],
    [390, 660],
    [390, 560],
    [412, 720],
    [866, 700],
  ])('%d by %d opens with Karaj and both airports named', (right, bottom) => {
    const { scale } = openingView(diagram, { left: 0, top: 0, right, bottom });
    expect(namedIn(sceneAt(scale, { language, viewportWidth: right }))).toEqual(
      expect.arrayContaining([
        'karaj',
        'mehrabad-4-6',
        'imam-khomeini-airport',
      ]),
    );
  });

  test.each([1, 2])(
    'fully zoomed in with text at %d times, every station is named',
    (textScale) => {
      const scale = DETAIL_FROM.closest * textScale;
      expect(namedIn(sceneAt(scale, { language, textScale }))).toHaveLength(
        frozenBundle.stations.length,
      );
    },
  );
});

test('a short name is used from afar, and the whole one close up', () => {
  const textAt = (scale) =>
    sceneAt(scale)
      .labels.find(({ stationId }) => stationId === 'shahid-beheshti')
      .text.replace('\n', ' ');
  expect([textAt(PHONE_SCALE), textAt(10)]).toEqual([
    'Beheshti',
    'Shahid Beheshti',
  ]);
});
