import { writeFileSync } from 'node:fs';

import { buildBundle } from '../build/build-bundle';
import { contentsOf, smallTables } from '../tables/testing/small-tables';
import { importWorkbooks } from './import-workbooks';
import {
  at,
  eastward,
  smallWorkbook,
  westward,
} from './testing/small-workbook';

test.each(['xls', 'xlsx'])(
  'an .%s workbook becomes its line’s table',
  (type) => {
    const tablesFolder = smallTables();
    importWorkbooks([smallWorkbook({}, type)], { tablesFolder });
    expect(contentsOf(tablesFolder)['timetables/1.csv'])
      .toBe(`\ufeffdays,express,west,centre,east
SAT_WED,no,06:00,06:03,06:07
SAT_WED,yes,07:00,-,07:05
SAT_WED,no,,23:58,24:02
SAT_WED,no,06:17,06:14,06:10
THU,no,06:00,06:03,06:07
THU,yes,07:00,-,07:05
THU,no,,23:58,24:02
THU,no,06:17,06:14,06:10
FRI_HOL,no,06:00,06:03,06:07
FRI_HOL,no,06:17,06:14,06:10
`);
    expect(buildBundle(tablesFolder).bundle.timetable).toHaveLength(4);
  },
);

describe('the timetable’s date', () => {
  const dateAfter = (tablesFolder, file, date?) => {
    importWorkbooks([file], { tablesFolder, date });
    return buildBundle(tablesFolder).bundle.lines[0].timetableDate;
  };
  const saved = (type = 'xlsx') => smallWorkbook({}, type, '2026-12-01T09:00Z');

  test.each(['xls', 'xlsx'])('is the day an .%s file was saved', (type) => {
    expect(dateAfter(smallTables(), saved(type))).toBe('2026-12-01');
  });

  test('is the one given, if any', () => {
    expect(dateAfter(smallTables(), saved(), '2026-11-11')).toBe('2026-11-11');
  });

  test('is unknown for new trains from an undated workbook', () => {
    expect(dateAfter(smallTables(), smallWorkbook())).toBeNull();
  });

  test('stays when the trains do', () => {
    const folder = smallTables();
    dateAfter(folder, smallWorkbook(), '2026-11-11');
    expect(dateAfter(folder, saved())).toBe('2026-11-11');
  });
});

describe('a mistake stops the import and changes nothing', () => {
  const expectRefusal = (files, message) => {
    const tablesFolder = smallTables();
    const before = contentsOf(tablesFolder);
    expect(() => importWorkbooks(files, { tablesFolder })).toThrow(message);
    expect(contentsOf(tablesFolder)).toEqual(before);
  };

  test.each([
    [3, 5, 'ناشناس', 'unknown station "ناشناس" in column F'],
    [3, 5, 'شمالي', '"شمالي" is not on line 1'],
    [3, 5, null, 'column F holds times but names no station'],
    [3, 5, 'غربي', '"مركزي (ره)" does not follow'],
    [
      5,
      4,
      at(5, 59),
      'the times run backwards: 06:00 at west, then 05:59 at centre',
    ],
    [5, 5, 0, 'the times are over four hours apart'],
    [5, 5, '#REF!', '"#REF!" in column F is not a time'],
    [6, 5, null, 'a train needs a time at two stations or more'],
  ])('row %i, column %i set to %j: %s', (row, column, value, cause) => {
    const rows = eastward();
    rows[row - 1][column] = value;
    const file = smallWorkbook({ 'ماموت - عادي': rows });
    expectRefusal(
      [file],
      `${file}, sheet "ماموت - عادي", row ${row}: ${cause}`,
    );
  });

  test('a missing sheet, which would delete its trains', () => {
    const file = smallWorkbook({ 'ماموت جمعه': null });
    expectRefusal(
      [file],
      'no sheet holds the FRI_HOL trains of line 1 towards east',
    );
    const options = { tablesFolder: smallTables(), allowGaps: true };
    expect(importWorkbooks([file], options)[0].trainCount).toBe(9);
  });

  test('a missing station', () => {
    const file = smallWorkbook({
      كلاهدوز: westward().map((row) => row.slice(0, 3)),
    });
    expectRefusal([file], 'sheet "كلاهدوز": no train calls at west');
  });

  test('a second table under the first', () => {
    const file = smallWorkbook({
      كلاهدوز: [...westward(), ['', 'غربي', 'مركزي']],
    });
    expectRefusal([file], 'row 3: a second table starts here');
  });

  test('two workbooks for one line', () => {
    expectRefusal(
      [smallWorkbook(), smallWorkbook()],
      'already holds the SAT_WED trains',
    );
  });

  test.each([
    ['<html>Not found</html>', /cannot be read|no sheet holds a timetable/],
    ['PK\x03\x04 cut short', 'it cannot be read as a workbook'],
  ])('a file holding %j after a good one', (content, message) => {
    const bad = smallWorkbook();
    writeFileSync(bad, content);
    expectRefusal([smallWorkbook(), bad], message);
  });
});
