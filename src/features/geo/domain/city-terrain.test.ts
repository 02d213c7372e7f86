import { LANGUAGES } from '@/core/domain/language';
import { screenPointOf } from '@/features/map/domain/camera';
import { grown, holds } from '@/features/map/domain/geometry';
import { networkScene } from '@/features/map/domain/network-scene';
import { nameCollisions } from '@/features/map/domain/testing/collisions';
import { windowShownBy } from '@/features/map/domain/window';
import { shippedBundle } from '@/features/network/data/shipped-bundle';
import { frozenBundle } from '@/testing/frozen-bundle';

import { cityOf } from './city-diagram';
import { cityTerrain } from './city-terrain';
import { openingOn } from './opening';

// These name no street, so that they hold for any good street map.
const { streetMap, entrances } = shippedBundle;
const bundle = { ...frozenBundle, streetMap, entrances };
const PHONE = { width: 360, height: 640 };
const AREA = { left: 0, top: 62, right: 360, bottom: 480 };

function sceneOf(data, window, scale, language = 'en', featuredIds = []) {
  const terrain = cityTerrain(data, { language, textScale: 1 });
  const network = networkScene(cityOf(data).diagram, {
    scale,
    language,
    textScale: 1,
    viewportWidth: PHONE.width,
    featuredIds,
    window,
    entrances: terrain.entrancesIn(scale, window),
  });
  return terrain.under(network, window, window);
}

const openingAt = (data, station) =>
  openingOn(data, { kind: 'station', station }, AREA);

describe.each([
  ['with streets', bundle],
  ['without streets', frozenBundle],
])('%s', (_, data) => {
  test('every station opens named, with a street or a neighbour in view', () => {
    const { project } = cityOf(data);
    const lost = data.stations.filter((station) => {
      const camera = openingAt(data, station);
      const window = windowShownBy(camera, PHONE);
      const scene = sceneOf(data, window, camera.scale, 'en', [station.id]);
      const hasNeighbour = data.stations.some(
        (other) =>
          other !== station &&
          holds(AREA, screenPointOf(camera, project(other))),
      );
      const hasStreet = scene.ground.layers.some(({ width }) => width);
      const isNamed = scene.labels.some((it) => it.stationId === station.id);
      return !isNamed || !(hasNeighbour || hasStreet);
    });
    expect(lost.map(({ id }) => id)).toEqual([]);
  });
});

const centre = bundle.stations.find(({ id }) => id === 'teatr-e-shahr');
const windowAt = (scale, margin = 0) => {
  const { x, y } = cityOf(bundle).project(centre);
  const middle = {
    left: x * scale,
    right: x * scale,
    top: y * scale,
    bottom: y * scale,
  };
  return grown(middle, 300 + margin);
};
const lengthOfPaths = ({ ground }) =>
  ground.layers.reduce((sum, { d }) => sum + d.length, 0);

test('draws only the roads in view', () => {
  const whole = lengthOfPaths(sceneOf(bundle, windowAt(46, 50_000), 46));
  expect(lengthOfPaths(sceneOf(bundle, windowAt(46), 46))).toBeLessThan(
    whole / 40,
  );
});

describe.each(LANGUAGES)('in %s', (language) => {
  const captionsAt = (scale, margin) =>
    sceneOf(bundle, windowAt(scale, margin), scale, language).captions;
  const streetNames = (scale) =>
    captionsAt(scale).filter(({ turn }) => turn !== undefined);

  test('streets are named as the rider zooms in, never upside down', () => {
    expect(streetNames(2.6)).toEqual([]);
    expect(streetNames(46).length).toBeGreaterThan(10);
    expect(streetNames(46).filter(({ turn }) => Math.abs(turn) > 90)).toEqual(
      [],
    );
  });

  test.each([2.6, 6, 14])('at scale %d level names touch nothing', (scale) => {
    const scene = sceneOf(bundle, windowAt(scale), scale, language);
    const level = scene.captions.filter(({ turn }) => !turn);
    expect(level.length).toBeGreaterThan(3);
    expect(
      nameCollisions({ ...scene, labels: [...scene.labels, ...level] }),
    ).toEqual([]);
  });

  test('drawing further out moves hardly a name on the screen', () => {
    const placed = (margin) =>
      captionsAt(46, margin)
        .filter(({ box }) => holds(windowAt(46), { x: box.left, y: box.top }))
        .map(({ text, box }) => `${text} ${box.left} ${box.top}`);
    const [near, far] = [placed(100), placed(300)];
    expect(
      near.filter((it) => far.includes(it)).length / near.length,
    ).toBeGreaterThan(0.9);
  });
});
