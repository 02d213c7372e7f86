import { renameSync } from 'node:fs';
import { join } from 'node:path';

import { SMALL_TABLES, smallTables } from '../tables/testing/small-tables';
import { buildBundle } from './build-bundle';

const build = (edits = {}) => buildBundle(smallTables(edits));

test('trains become stop patterns, in either direction and past midnight', () => {
  const { timetable } = build().bundle;
  expect(
    timetable.map((it) => [
      it.stationIds.join(),
      it.offsets.join(),
      it.express,
      it.starts,
    ]),
  ).toEqual([
    [
      'east,centre,west',
      '0,4,7',
      false,
      { SAT_WED: [370], THU: [], FRI_HOL: [] },
    ],
    ['west,centre', '0,3', false, { SAT_WED: [], THU: [], FRI_HOL: [1438] }],
    [
      'west,centre,east',
      '0,3,7',
      false,
      { SAT_WED: [360, 780], THU: [360], FRI_HOL: [] },
    ],
    ['west,east', '0,5', true, { SAT_WED: [420], THU: [], FRI_HOL: [] }],
  ]);
});

test('a line with no timetable gets its edges both ways', () => {
  const { edges, lines } = build().bundle;
  expect(edges.map((edge) => Object.values(edge).join(' '))).toEqual([
    'north centre 2 3',
    'centre north 2 3',
    'centre south 2 4',
    'south centre 2 4',
  ]);
  expect(lines.map((line) => line.timetableDate)).toEqual(['2026-02-01', null]);
});

test('a walk holds both ways unless the way back has its own row', () => {
  const walks = (edits) =>
    build(edits).bundle.transfers.map((it) => it.walkMinutes);
  expect(walks({})).toEqual([4, 4]);
  expect(walks({ transfers: [/$/, '\ncentre,2,1,6'] })).toEqual([4, 6]);
});

test('a bank’s ATM counts as an ATM, and a place gets its nearest station', () => {
  const { stations, places } = build().bundle;
  expect(stations[0].facilityCodes).toEqual(['atm', 'atm-melli']);
  expect(places[0]).toMatchObject({ nearestStationId: 'east', distanceM: 111 });
});

test('tables that a spreadsheet has sorted and saved give the same bytes', () => {
  const resaved = (table) => {
    const [header, ...rows] = table.split('\n');
    const persian = (digit) => '۰۱۲۳۴۵۶۷۸۹'[digit];
    return ['\ufeffTitle', '', header.toUpperCase(), ...rows.reverse()]
      .join('\r\n')
      .replaceAll(',', ';')
      .replace(/\d/g, persian);
  };
  const names = [
    'release',
    'line-stations',
    'timetables/1',
    'holidays',
    'bus-routes',
  ];
  const edits = Object.fromEntries(
    names.map((name) => [name, resaved(SMALL_TABLES[name])]),
  );
  expect(build(edits).text).toBe(build().text);
});

test('00:01 in a timetable is 24:01', () => {
  expect(build({ 'timetables/1': ['24:01', '0:01'] }).text).toBe(build().text);
});

test('a place’s English name, aliases and kind are left out when blank', () => {
  const { places } = build({
    places: `id,name,category,lat,lng,name_en,aliases,kind
p1,موزه,cultural,35.72,51.401,Museum,"Arts, Old | هنر",sight
p2,بیمارستان,medical,35.701,51.425,,,`,
  }).bundle;
  expect(places[0]).toMatchObject({
    nameEn: 'Museum',
    aliases: ['Arts, Old', 'هنر'],
    kind: 'sight',
  });
  expect(JSON.stringify(places[1])).not.toMatch(/nameEn|aliases|kind/);
});

test('the checksum follows the data, not the release', () => {
  const checksum = (edits) => build(edits).bundle.meta.checksum;
  expect(checksum({ release: ['3,', '4,'] })).toBe(checksum({}));
  expect(checksum({ aliases: ['Old', 'New'] })).not.toBe(checksum({}));
});

test.each([
  [
    'transfers',
    /\n.*/,
    '',
    'transfers.csv: there is no walk time at centre from line 1 to line 2',
  ],
  [
    'transfers',
    'centre',
    'west',
    'transfers.csv, row 2: west is not on line 2',
  ],
  ['transfers', ',4', ',400', 'transfers.csv, row 2: walk_minutes: Too big'],
  [
    'stations',
    '35.72,51.4',
    '35.7008,51.4',
    'stations.csv, row 5: north is 88 m from centre',
  ],
  ['stations', '35.72,51.4', '51.4,35.72', 'km apart: check their coordinates'],
  [
    'stations',
    'south,',
    'north,',
    'stations.csv, row 6: row 5 has the same id',
  ],
  [
    'stations',
    'restroom',
    'sauna',
    'stations.csv, row 3: unknown facility "sauna"',
  ],
  [
    'line-stations',
    '\n2,3,south,4',
    '',
    'stations.csv, row 6: south is cut off',
  ],
  [
    'line-stations',
    'south',
    'suoth',
    'line-stations.csv, row 7: unknown station "suoth"',
  ],
  [
    'line-stations',
    'south,4',
    'south,',
    'line-stations.csv, row 7: there is no ride from centre to south',
  ],
  [
    'line-stations',
    'east,',
    'east,2',
    'line-stations.csv, row 4: line 1 has a timetable',
  ],
  [
    'line-stations',
    '2,3,',
    '2,2,',
    'line-stations.csv, row 7: row 6 has the same order',
  ],
  [
    'lines',
    '#F9DE0C',
    'yellow',
    'lines.csv, row 3: colour: Write it like #ED1C24',
  ],
  [
    'timetables/1',
    '13:03',
    '12:03',
    '1.csv, row 3: the times run backwards: 13:00 at west, then 12:03 at centre',
  ],
  ['timetables/1', '13:03', '', '1.csv, row 3: centre is empty'],
  [
    'timetables/1',
    '13:07',
    '23:07',
    '1.csv, row 3: the times are over four hours apart',
  ],
  ['timetables/1', /13:/g, '06:', '1.csv, row 3: row 2 holds the same train'],
  [
    'timetables/1',
    /east\n(.*)/,
    'east,north\n$1,06:10',
    '1.csv, row 2: north is "06:10". That column is no station',
  ],
  [
    'aliases',
    'centre,Old',
    'middle,Old',
    'aliases.csv, row 3: unknown station "middle"',
  ],
  [
    'facilities',
    'wc',
    'toilet-roll',
    'facilities.csv, row 2: icon is "toilet-roll"',
  ],
  [
    'facilities',
    'balance,atm',
    'balance,cash',
    'facilities.csv, row 4: counts_as is "cash"',
  ],
  [
    'holidays',
    '2027-02-19',
    '2027-01-23',
    'holidays.csv, row 5: 2027-01-23 is listed twice',
  ],
  [
    'places',
    '35.72,51.401',
    '51.401,35.72',
    'places.csv, row 3: no station is within 100 km',
  ],
  [
    'bus-routes',
    'west',
    'vest',
    'bus-routes.csv, row 2: unknown station "vest"',
  ],
  [
    'release',
    'Asia/Tehran',
    'Tehran',
    'release.csv, row 2: time_zone is "Tehran"',
  ],
  [
    'release',
    '210',
    '330',
    'release.csv, row 2: utc_offset_minutes is 330, but on 2027-01-06 it is 210',
  ],
  [
    'release',
    'Town',
    '@Town',
    'city_en is "@Town". A spreadsheet would run it',
  ],
  [
    'stations',
    'West',
    '=West',
    'name_en is "=West". A spreadsheet would run it',
  ],
  [
    'stations',
    'غربی',
    '-غربی',
    'name_fa is "-غربی". A spreadsheet would run it',
  ],
  ['lines', 'Line 2', '+2', 'name_en is "+2". A spreadsheet would run it'],
  ['release', '3,', '0,', 'release.csv, row 2: version: Too small'],
])('in %s, %s changed to %j is refused: %s', (table, old, fresh, message) => {
  expect(() => build({ [table]: [old, fresh] })).toThrow(message);
});

test('a line that meets no other is cut off', () => {
  const edits = {
    'line-stations': ['2,2,centre,3\n', ''],
    transfers: [/\n.*/, ''],
  };
  expect(() => build(edits)).toThrow('stations.csv, row 5: north is cut off');
});

test('a timetable that is named after no line is not silently left out', () => {
  const folder = smallTables();
  renameSync(
    join(folder, 'timetables/1.csv'),
    join(folder, 'timetables/one.csv'),
  );
  expect(() => buildBundle(folder)).toThrow(
    'one.csv: it is not named after a line',
  );
});
