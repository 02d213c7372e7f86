import { writeFileSync } from 'node:fs';
import { join } from 'node:path';

import * as fc from 'fast-check';
import { z } from 'zod';

import { decimalCell, textCell } from './cells';
import { tidy } from './read-grid';
import { readTable } from './read-table';
import { scratchFolder } from './testing/small-tables';
import { tableText } from './write-table';

const file = join(scratchFolder(), 'table.csv');

function read(
  content,
  columns = z.object({ name_fa: textCell, lat: decimalCell }),
) {
  writeFileSync(file, content);
  return readTable(file, columns);
}

test.each([
  ['a byte-order mark and CRLF', '\ufeffname_fa,lat\r\nقائم,35.8\r\n', 2],
  ['semicolons and a decimal comma', 'name_fa;lat\nقائم;35,8', 2],
  ['tabs and Persian digits', 'name_fa\tlat\nقائم\t۳۵٫۸', 2],
  [
    'title and empty rows',
    'sep=;\nStations, 1405\n\nname_fa;lat\n;\nقائم;35.8\n;\n',
    6,
  ],
  ['other headings and notes', 'LAT,notes, Name FA \n35.8,new,\u200f قائم ', 2],
  ['a repeated header', 'name_fa,lat\nname_fa,lat\nقائم,35.8,,', 3],
])('a table is read with %s', (_form, text, row) => {
  expect(read(text)).toEqual([{ name_fa: 'قائم', lat: 35.8, row }]);
});

test.each([
  ['name_fa,lat\n\nقائم,north', 'row 3: lat is "north". Write a number'],
  ['name_fa,lat\nقائم', 'row 2: lat is empty'],
  ['name_fa,lat\nقائم,35,8', 'row 2: "8" is under no column'],
  [
    'name_fa,lat\nتجریش,35\n"قائم,35.8',
    'row 3: a quotation mark is not closed',
  ],
  ['name_fa,latitude\n', 'row 1: the column "lat" is missing'],
  ['name_fa,lat,Lat\n', 'row 1: there are two columns "lat"'],
])('%j is refused at %s', (text, message) => {
  expect(() => read(text)).toThrow(`${file}, ${message}`);
});

test('a file that is empty, not UTF-8 or missing is refused by name', () => {
  expect(() => read('')).toThrow(`${file}: no row holds the header`);
  expect(() => read(Buffer.from([0xde, 0xc7]))).toThrow('"CSV UTF-8"');
  expect(() => readTable(`${file}x`, z.object({}))).toThrow('no such file');
});

test('any text that is written is read back', () => {
  const text = fc.string({ unit: fc.constantFrom(...'aی۱ ,;"\t\n|') });
  const columns = z.object({ key: z.string(), text: z.string() });
  fc.assert(
    fc.property(fc.array(text), (texts) => {
      const table = [['key', 'text'], ...texts.map((it) => ['k', it])];
      const rows = read(tableText(table), columns);
      expect(rows.map((row) => row.text)).toEqual(texts.map(tidy));
    }),
    { seed: 1 },
  );
});
