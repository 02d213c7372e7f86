import { writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { unpackShape } from '@/features/network/domain/paths';
import { pathsOf, streetsOf } from '@/features/network/domain/streets';

import { buildBundle } from '../build/build-bundle';
import {
  contentsOf,
  scratchFolder,
  smallTables,
} from '../tables/testing/small-tables';
import { importStreets } from './import-streets';
import { nameKey, streetName } from './street-name';

const SOURCE = {
  'street-source': 'as_of,label_fa,label_en\n2020-01-01,منبع,Source',
};

const feature = (properties, type, coordinates) => ({
  type: 'Feature',
  properties,
  geometry: { type, coordinates },
});
/** An east–west piece of road. */
const road = (name, highway, lat, ...lngs) =>
  feature(
    { name, highway },
    'LineString',
    lngs.map((lng) => [lng, lat]),
  );
const square = (lng, lat, side) => [
  [lng, lat],
  [lng + side, lat],
  [lng + side, lat + side],
  [lng, lat + side],
  [lng, lat],
];

function importInto(tablesFolder, features) {
  const file = join(scratchFolder(), 'city.geojson');
  writeFileSync(
    file,
    typeof features === 'string' ? features : JSON.stringify({ features }),
  );
  return importStreets([file], { tablesFolder, date: '2026-05-01' });
}

function built(features, tables = {}) {
  const folder = smallTables({ ...SOURCE, ...tables });
  importInto(folder, features);
  return buildBundle(folder).bundle;
}

test('pieces that meet become one straight line, with the date of the import', () => {
  const bundle = built([
    road('آزادی', 'primary', 35.7, 51.41, 51.415, 51.42),
    road('آزادی', 'primary', 35.7, 51.41, 51.4),
    road('کوچه', 'residential', 35.7, 51.4, 51.41),
    feature({ highway: 'primary' }, 'Point', [51.4, 35.7]),
    { type: 'Feature', properties: null, geometry: null },
  ]);
  expect(bundle.streetMap).toMatchObject({
    asOf: '2026-05-01',
    labelEn: 'Source',
  });
  expect(bundle.streetMap.roads.map(pathsOf)).toEqual([
    [
      [
        { lat: 35.7, lng: 51.4 },
        { lat: 35.7, lng: 51.42 },
      ],
    ],
  ]);
});

test('spellings and classes join, and a far namesake stands apart, without the alias', () => {
  const bundle = built(
    [
      road('خیابان ولی عصر', 'primary', 35.68, 51.38, 51.4),
      road('وليعصر', 'secondary', 35.68, 51.402, 51.41),
      road('پهلوی', 'secondary', 35.68, 51.41, 51.42),
      road('ولیعصر', 'tertiary', 35.72, 51.4, 51.401),
    ],
    {
      'street-names': `name,name_en,aliases,aliases_near,joins
خیابان ولیعصر,Valiasr Street,Old Road,north,پهلوی`,
    },
  );
  expect(
    streetsOf(bundle).map((it) => [
      it.id,
      it.nameEn,
      it.aliases,
      pathsOf(it).length,
    ]),
  ).toEqual([
    ['خیابان ولیعصر', 'Valiasr Street', undefined, 3],
    ['خیابان ولیعصر~2', 'Valiasr Street', ['Old Road'], 1],
  ]);
});

test('a park keeps its hole, and a file of roads keeps the parks', () => {
  const folder = smallTables(SOURCE);
  importInto(folder, [
    feature({ leisure: 'park' }, 'MultiPolygon', [
      [square(51.4, 35.7, 0.01), square(51.402, 35.702, 0.002)],
      [square(52.4, 35.7, 0.01)],
    ]),
  ]);
  const report = importInto(folder, [road('یکم', 'trunk', 35.7, 51.4, 51.41)]);
  expect(report[1]).toMatch(/^Kept .*areas.csv/);
  const { areas } = buildBundle(folder).bundle.streetMap;
  expect(
    areas.map(({ kind, rings }) => [kind, unpackShape(rings).paths.length]),
  ).toEqual([['park', 2]]);
});

test.each([
  ['{"features":', 'not a GeoJSON FeatureCollection'],
  [[road('یکم', 'footway', 35.7, 51.4, 51.41)], 'no feature is a road'],
  [[road('یکم', 'primary', 51.4, 35.7, 35.71)], 'longitude first'],
  [
    [road('یکم', 'primary', 3950000, 536000, 536100)],
    'feature 1 has bad coordinates. Export it as',
  ],
])('a bad file changes nothing (%#)', (features, cause) => {
  const folder = smallTables(SOURCE);
  const before = contentsOf(folder);
  expect(() => importInto(folder, features)).toThrow(cause);
  expect(contentsOf(folder)).toEqual(before);
});

const ROW =
  'name,class,wkt\nیکم,primary,"MULTILINESTRING ((51.4 35.7,51.41 35.7))"';

test.each([
  [
    { streets: ROW.replace('51.41 35.7', '51.41') },
    /streets.csv, row 2: wkt .*"51.41" is not a longitude/,
  ],
  [
    { streets: ROW.replace('MULTILINESTRING', 'POINT') },
    /row 2: wkt .*Write it like/,
  ],
  [
    { 'street-names': 'name,name_en\nیکم,First\nخیابان یکم,One' },
    'row 3: row 2 already covers',
  ],
  [
    { 'street-names': 'name,name_en,aliases_near\nیکم,First,gone' },
    'unknown station "gone"',
  ],
  [
    { entrances: 'station,lat,lng\ngone,35.7,51.4' },
    'entrances.csv, row 2: unknown station',
  ],
  [
    { entrances: 'station,lat,lng\nwest,35.7,51.4' },
    'entrances.csv, row 2: it is 1806 m from west',
  ],
])('the build names the row of a mistake (%#)', (tables, cause) => {
  const folder = smallTables({ ...SOURCE, streets: ROW, ...tables });
  expect(() => buildBundle(folder)).toThrow(cause);
});

test.each([
  ['كنار گذر فتح', null],
  ['دوربرگردان', null],
  ['۳.۲۴', null],
  ['=بولوار شمس -- كرج', 'بلوار شمس - کرج'],
  ['دوم غربی ( نیکوکار )', 'دوم غربی (نیکوکار)'],
])('the source’s name %s is written %s', (given, name) => {
  expect(streetName(given)).toBe(name);
});

test('titles do not tell names apart, but kinds of road do', () => {
  expect(nameKey('خیابان شهید آیت‌الله مدنی')).toBe(nameKey('مدنی'));
  expect(nameKey('میدان مدنی')).not.toBe(nameKey('مدنی'));
});
