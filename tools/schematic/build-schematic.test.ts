import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { buildSchematic } from './build-schematic';

const folder = mkdtempSync(join(tmpdir(), 'schematic-'));
afterAll(() => rmSync(folder, { recursive: true }));

const network = {
  stations: [...'abcde'].map((id) => ({
    id,
    nameFa: 'میدان آزادی',
    nameEn: 'Azadi Square',
  })),
  lines: [
    { id: '1', stationIds: ['a', 'b', 'c'] },
    { id: '2', stationIds: ['d', 'e'] },
  ],
};
const ROWS = { a: '0,0', b: '10,0', c: '20,0', d: '0,40', e: '10,40' };

function build(changed, bends = []) {
  const rows = Object.entries({ ...ROWS, ...changed })
    .filter(([, cells]) => cells)
    .map((row) => row.join());
  const write = (name, lines) =>
    writeFileSync(join(folder, name), `\ufeff${lines.join('\n')}\n`);
  write('schematic.csv', ['station_id,x,y,short_fa,short_en', ...rows]);
  write('schematic-bends.csv', ['line_id,after_station_id,x,y', ...bends]);
  return buildSchematic(folder, network);
}

const cornersOf = ({ bends }) => bends.map(({ x, y }) => [x, y]);

test('stations in line need no bend', () => {
  const { stations, bends } = build({ c: '20,10,آزادی,Azadi' });
  expect(bends).toEqual([]);
  expect(stations[2]).toEqual({
    stationId: 'c',
    x: 20,
    y: 10,
    shortFa: 'آزادی',
    shortEn: 'Azadi',
  });
});

test('a line keeps its heading up to the corner that 45° needs', () => {
  expect(build({ c: '20,4' }).bends).toEqual([
    { lineId: '1', afterStationId: 'b', x: 16, y: 0 },
  ]);
  expect(cornersOf(build({ b: '10,10', c: '20,14' }))).toEqual([[14, 14]]);
});

test('a line follows its stated bends, in order', () => {
  expect(cornersOf(build({ c: '20,4' }, ['1,b,12,0', '1,b,16,4']))).toEqual([
    [12, 0],
    [16, 4],
  ]);
});

test.each([
  [{ c: null }, 'schematic.csv: station "c" has no position'],
  [{ z: '50,50' }, 'row 7: there is no station "z"'],
  [{ A: '50,50' }, 'row 7: "a" is already placed in row 2'],
  [{ b: '10.5,0' }, 'row 3: x is "10.5"'],
  [{ b: '10,' }, 'row 3: y is empty'],
  [{ b: '10,90000' }, 'row 3: y is "90000". Keep it between'],
  [{ c: '13,0' }, 'row 4: "c" is less than 4 units from "b"'],
  [{ d: '5,2' }, 'row 5: "d" is less than 3 units from line "1"'],
  [{ a: '0,0,,Enghelab' }, 'row 2: the short name "Enghelab" is not part of'],
])('%j is refused: %s', (changed, message) => {
  expect(() => build(changed)).toThrow(message);
});

test('a bend past the end of its line is refused', () => {
  expect(() => build({}, ['1,c,30,0'])).toThrow(
    'schematic-bends.csv, row 2: line "1" has no track after "c"',
  );
});
