import { writeFileSync } from 'node:fs';

import { utils } from '@e965/xlsx';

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

const editedWorkbook = (edit) =>
  smallWorkbook({}, 'xlsx', '', (book) => edit(book.Sheets['ماموت - عادي']));

const setCell = (origin, value) => (sheet) =>
  utils.sheet_add_aoa(sheet, [[value ?? '']], { origin });

test.each([
  ['B6', 'تندرو'],
  ['A2', 'ماموت بسمت کلاهدوز، شنبه تا پنجشنبه (به جز ایام تعطیل)'],
  ['A2', 'خط ۱ روزهای غیرتعطیل'],
])('%s set to %j means the same trains', (address, value) => {
  const tablesFolder = smallTables();
  importWorkbooks([smallWorkbook()], { tablesFolder });
  const file = smallWorkbook(
    { 'ماموت جمعه': eastward('جمعه').slice(0, 5) },
    'xlsx',
    '',
    (book) => setCell(address, value)(book.Sheets['ماموت - عادي']),
  );
  const [line] = importWorkbooks([file], { tablesFolder }).imported;
  expect(line).toMatchObject({ trainCount: 10, isChanged: false });
});

test('whatever is left out or assumed is reported', () => {
  const file = smallWorkbook({ draft: westward() }, 'xlsx', '', (book) =>
    utils.book_set_sheet_visibility(book, 'draft', 1),
  );
  const { notes } = importWorkbooks([file], { tablesFolder: smallTables() });
  expect(notes.map((note) => note.replace(`${file}, sheet `, ''))).toEqual([
    '"draft": it is hidden, so it is left out',
    '"راهنما": it has no trains, so it is left out',
    '"ماموت جمعه": its title in A2 is another sheet’s, so its name decides: FRI_HOL',
    '"كلاهدوز": it names no days, so it runs daily',
  ]);
});

describe('a workbook for a special service', () => {
  const tables = (lines = '1') =>
    smallTables({
      'special-services': `id,label_fa,label_en,from_date,until_date,effect,lines
nights,شب قدر,Nights,2027-02-27,2027-02-27,adds,${lines}`,
    });
  const night = () =>
    smallWorkbook({
      'ماموت - عادي': null,
      'ماموت جمعه': null,
      كلاهدوز: [
        ['شب قدر'],
        westward()[0],
        [10, at(2, 55), at(2, 59), at(3, 2)],
      ],
    });

  test('fills that service, and leaves the line as it is', () => {
    const tablesFolder = tables();
    const before = contentsOf(tablesFolder);
    importWorkbooks([night()], { tablesFolder, serviceId: 'nights' });
    expect(contentsOf(tablesFolder)).toMatchObject(before);
    const [{ timetable }] = buildBundle(tablesFolder).bundle.specialServices;
    expect(timetable).toMatchObject([
      { offsets: [0, 4, 7], starts: { SAT_WED: [1615] } },
    ]);
  });

  test.each([
    ['days', '1', 'it has no service "days"'],
    ['nights', '2', 'is not among the lines of nights'],
    [undefined, '1', 'does not understand "شب"'],
  ])('is refused for %s on line %s: %s', (serviceId, lines, message) => {
    const options = { tablesFolder: tables(lines), serviceId };
    expect(() => importWorkbooks([night()], options)).toThrow(message);
  });
});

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
    ['F3', 'ناشناس', 'F3: unknown station "ناشناس"'],
    ['F3', 'شمالي', 'F3: "شمالي" is not on line 1'],
    ['F3', null, 'F5: it holds a time, but its column names no station'],
    ['F3', 'غربي', 'E3: "مركزي (ره)" does not follow'],
    [
      'E5',
      at(5, 59),
      'E5: the times run backwards: 06:00 at west, then 05:59 at centre',
    ],
    ['F5', 0, 'F5: the times are over four hours apart'],
    ['F7', at(0, 58), 'E7: the SAT_WED train of 23:58 at centre takes 60'],
    ['F5', '#REF!', 'F5: "#REF!" is not a time'],
    ['C5', '6:00 صبح', 'C5: "6:00 صبح" is not a time'],
    ['C5', 46_000.25, 'C5: it holds a date'],
    ['F6', null, 'C6: a train needs a time at two stations or more'],
    ['E5', null, 'E5: centre is empty'],
    ['B6', 10, 'E6: centre is empty'],
    [
      'E5',
      '-',
      'C5: the SAT_WED train of 06:00 at west skips centre, but is no express',
    ],
    ['G5', 'فقط پنجشنبه', 'G5: the import does not understand "فقط پنجشنبه"'],
    ['A9', 'جمعه حرکت ندارد', 'A9: the import does not understand'],
    ['A2', 'روزهای کاری', 'A2: the import does not understand "کاری"'],
    ['A2', 'عادی ❌', 'A2: the import does not understand "❌"'],
    ['A2', 'شنبه تا سه شنبه', 'A2: the import does not understand "شنبه"'],
    ['A2', 'عادی به جز ماموت', 'A2: the import cannot tell what is excepted'],
    ['A2', 'عادی (جمعه تعطیل)', 'A2: the import cannot tell whether'],
    [
      'A2',
      'روزهای پنجشنبه',
      'A2: the title says THU, but the sheet’s name says SAT_WED',
    ],
    ['B2', 'پنجشنبه', 'B2: this title says THU, but A2 says SAT_WED and THU'],
  ])('%s set to %j: %s', (address, value, cause) => {
    const file = editedWorkbook(setCell(address, value));
    expectRefusal([file], `${file}, sheet "ماموت - عادي", cell ${cause}`);
  });

  test.each([
    ['row', (sheet) => (sheet['!rows'] = [{}, {}, {}, {}, { hidden: true }])],
    ['column', (sheet) => (sheet['!cols'] = [{}, {}, { hidden: true }])],
  ])('a hidden %s of times', (_what, hide) => {
    expectRefusal(
      [editedWorkbook(hide)],
      'cell C5: its row or column is hidden',
    );
  });

  test('a comment on a cell', () => {
    const file = editedWorkbook(
      (sheet) => (sheet.C5.c = [{ t: 'Clerk:\nلغو' }]),
    );
    expectRefusal([file], 'cell C5: the import cannot obey the comment "لغو"');
  });

  test('an unknown word in a sheet’s name', () => {
    const file = smallWorkbook({ كلاهدوز: null, 'كلاهدوز نوروز': westward() });
    expectRefusal([file], 'does not understand "نوروز" in the sheet’s name');
  });

  test('a missing sheet, which would delete its trains', () => {
    const file = smallWorkbook({ 'ماموت جمعه': null });
    expectRefusal([file], 'line 1 has no FRI_HOL train towards east');
    const options = { tablesFolder: smallTables(), allowGaps: true };
    expect(importWorkbooks([file], options).imported[0].trainCount).toBe(9);
  });

  test('a missing station', () => {
    const file = smallWorkbook({
      كلاهدوز: westward().map((row) => row.slice(0, 3)),
    });
    expectRefusal([file], 'line 1 has no SAT_WED train towards west at west');
  });

  test('a second table under the first', () => {
    const file = smallWorkbook({
      كلاهدوز: [...westward(), ['', 'غربي', 'مركزي']],
    });
    expectRefusal([file], 'cell B3: a second table starts here');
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
