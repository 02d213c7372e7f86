import * as fc from 'fast-check';

import { frozenBundle } from '@/testing/frozen-bundle';

import { entrancesOf } from './entrances';
import { extentAround, extentsMeet } from './extent';
import { arePackedPaths, packPaths, unpackShape } from './paths';
import { readBundle } from './read-bundle';
import { indexRoads, nearestStreet, stretchesMeeting } from './roads-near';
import { findStreet, pathsOf, streetsOf, stretchesOf } from './streets';

const eastward = (lat) => [
  { lat, lng: 51.4 },
  { lat, lng: 51.42 },
];
const road = (name, roadClass, lat) => ({
  name,
  paths: { [roadClass]: packPaths([eastward(lat)]) },
});
const withRoads = (...roads) => ({
  ...frozenBundle,
  streetMap: {
    labelFa: 'م',
    labelEn: 'M',
    asOf: '2021-08-06',
    roads,
    areas: [],
  },
});
const bundle = withRoads(
  road('آزادی', 'primary', 35.7),
  road(undefined, 'tertiary', 35.701),
  road('آزادی', 'tertiary', 35.8),
);

test('namesakes have ids of their own, and a road with no name is no street', () => {
  expect(streetsOf(bundle).map((it) => [it.id, it.roadClass])).toEqual([
    ['آزادی', 'primary'],
    ['آزادی~2', 'tertiary'],
  ]);
  expect(pathsOf(findStreet(bundle, 'آزادی~2'))).toEqual([eastward(35.8)]);
});

test.each([
  ['beside it', { lat: 35.701, lng: 51.41 }, 111],
  ['past its end', { lat: 35.7, lng: 51.425 }, 451],
  ['over 500 m away', { lat: 35.705, lng: 51.41 }, undefined],
])('measures to the nearest street from a point %s', (_, position, metres) => {
  expect(nearestStreet(bundle, position)?.metres).toBe(metres);
});

test('a bundle without them has no streets and no entrances', () => {
  expect(nearestStreet(frozenBundle, frozenBundle.stations[0])).toBeUndefined();
  expect(entrancesOf(frozenBundle, 'tajrish')).toEqual([]);
});

test('any paths come back as they were packed', () => {
  const degrees = (most) =>
    fc.integer({ min: -most * 1e4, max: most * 1e4 }).map((it) => it / 1e4);
  const point = fc.record({ lat: degrees(90), lng: degrees(180) });
  const paths = fc.array(fc.array(point, { minLength: 2 }), { minLength: 1 });
  fc.assert(
    fc.property(paths, (given) => {
      expect(arePackedPaths(packPaths(given))).toBe(true);
      expect(unpackShape(packPaths(given)).paths).toEqual(given);
    }),
    { seed: 1, numRuns: 50 },
  );
});

test.each(['', 'ab', '????  ????', '???', '?'.repeat(100_002)])(
  'a bundle with broken paths is refused (%#)',
  (primary) => {
    const text = JSON.stringify(withRoads({ paths: { primary } }));
    expect(readBundle(text).error.cause).toContain('roads[0].paths.primary');
  },
);

test('the roads in an area are all found, however little was filed ahead', () => {
  const point = fc.record({
    lat: fc.integer({ min: 356_000, max: 358_000 }).map((it) => it / 1e4),
    lng: fc.integer({ min: 513_000, max: 515_000 }).map((it) => it / 1e4),
  });
  const anyRoad = fc
    .tuple(point, point)
    .map((path) => ({ paths: { primary: packPaths([path]) } }));
  const roads = fc.array(anyRoad, { maxLength: 400, size: 'max' });
  fc.assert(
    fc.property(roads, point, fc.nat(3), (all, centre, stepsAhead) => {
      const city = withRoads(...all);
      for (let step = 0; step < stepsAhead; step++) indexRoads(city).next();
      const area = extentAround(centre, 700);
      expect(stretchesMeeting(city, area).map((it) => it.road)).toEqual(
        all.filter((it) => extentsMeet(area, stretchesOf(it)[0].extent)),
      );
    }),
    { seed: 25, numRuns: 20 },
  );
});
