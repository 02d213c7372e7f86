import { join } from 'node:path';

import { writeBundle } from '../build/write-bundle';
import {
  contentsOf,
  plausibleTables,
  scratchFolder,
  timetableOf,
  trainRows,
} from '../tables/testing/small-tables';

const build = (folder, edits, accepted = []) =>
  writeBundle(join(folder, 'bundle.json'), {
    tablesFolder: plausibleTables(edits),
    shippedBundle: join(folder, 'none'),
    accepted,
    today: '2027-01-06',
  });

function released(edits = {}) {
  const folder = scratchFolder();
  build(folder, edits, ['published']);
  return folder;
}

const next = (edits) => ({ release: ['3,', '4,'], ...edits });
const trains = (old, fresh) => ({ 'timetables/1': [old, fresh] });
const special = (effect, rows, dates = '2027-02-01,2027-02-02') => ({
  'special-services': `id,label_fa,label_en,from_date,until_date,effect,lines
day,ویژه,Special,${dates},${effect},1`,
  ...(rows && { 'special-services/day/1': timetableOf(...rows) }),
});

test.each([
  [
    'line-1-thu',
    'line 1 has no THU train towards east',
    trains(/\nTHU.*/g, ''),
  ],
  [
    'line-1-fri-hol',
    'no FRI_HOL train towards west',
    trains(/\nFRI_HOL,no,..:.[27].*/g, ''),
  ],
  [
    'line-1-hours',
    'row 62: the SAT_WED train of 25:30 at west leaves 210 minutes after',
    trains('13:30,13:33,13:37', '1:30,1:33,1:37'),
  ],
  [
    'line-1-hours',
    'of 04:30 at west leaves 90 minutes before',
    trains('16:30,16:33,16:37', '4:30,4:33,4:37'),
  ],
  [
    'line-1-hours',
    'leaves 75 minutes after the one before',
    trains(/\nTHU,no,12.*/g, ''),
  ],
  [
    'line-1-hours',
    'is its day’s last, where about 22:00',
    trains(/\nFRI_HOL,no,17:00[^]*/, ''),
  ],
  [
    'line-1-times',
    'row 2: the SAT_WED train of 06:00 at west takes 14 minutes',
    trains('06:03,06:07', '06:03,06:17'),
  ],
  [
    'line-1-times',
    'crawls 2.3 km in 64 minutes',
    {
      'timetables/1': timetableOf(
        'SAT_WED THU FRI_HOL,no,06:00,06:03,07:07',
        'SAT_WED THU FRI_HOL,no,06:07,06:04,06:00',
      ),
    },
  ],
  ['line-1-stops', 'skips centre, but is no express', trains('06:03', '-')],
  [
    'line-1-stops',
    'ends at centre, as no other does',
    trains('06:03,06:07', '06:03,'),
  ],
  ['line-1-stops', 'is an express, but skips no station', trains('no', 'yes')],
  [
    'west',
    'stations.csv, row 2: west is far off line 1',
    { stations: ['35.7,51.38', '35.9,51.38'] },
  ],
  [
    'published',
    'published is 2072-01-06',
    { release: ['2027-01-06', '2072-01-06'] },
  ],
  [
    'holidays',
    'no holiday between 2027-02-19 and 2028-03-20',
    { release: ['2027-03-20', '2028-03-20'] },
  ],
  ['line-1-date', 'dated 2062-02-01', { 'timetable-dates': ['2026', '2062'] }],
  [
    'day-dates',
    'before the data is published',
    special('cancels', null, '2026-02-01,2026-02-02'),
  ],
  [
    'day-dates',
    'day runs from 2027-02-01 to 2028-02-01, which is over 31 days',
    special('cancels', null, '2027-02-01,2028-02-01'),
  ],
  [
    'day-dates',
    'day runs from 2026-02-01 to 2027-02-01, which is over 31 days',
    special('cancels', null, '2026-02-01,2027-02-01'),
  ],
  [
    'day-line-1-days',
    'none of its trains would run',
    special('adds', ['THU,no,23:00,23:03,23:07']),
  ],
  [
    'day-line-1-days',
    'is added, but runs anyway',
    special('adds', ['SAT_WED,no,22:00,22:03,22:07']),
  ],
  [
    'day-line-1-times',
    'takes 34 minutes',
    special('adds', ['SAT_WED,no,23:00,23:03,23:37']),
  ],
  [
    'day-line-1-thu',
    'no THU train',
    special(
      'replaces',
      [trainRows('SAT_WED', 420, 1200, 30)],
      '2027-02-01,2027-02-04',
    ),
  ],
  [
    'day-line-1-hours',
    'of 25:30',
    special('replaces', [
      trainRows('SAT_WED', 420, 1200, 30),
      'SAT_WED,no,1:30,1:33,1:37',
    ]),
  ],
])('with nothing to compare, %s stops a build: %s', (name, message, edits) => {
  const folder = scratchFolder();
  expect(() => build(folder, edits)).toThrow(message);
  expect(contentsOf(folder)).toEqual({});
  build(folder, edits, [name]);
  expect(build(folder, edits)[0]).toBe('The data is unchanged since version 3');
});

const withoutSouth = {
  stations: [/\nsouth.*/, ''],
  'line-stations': [/\n2,3.*/, ''],
  schematic: [/\nsouth.*/, ''],
};

test.each([
  ['south', 'Station south is removed', withoutSouth],
  [
    'north',
    'Station north is moved 556 m',
    { stations: ['35.72,', '35.725,'] },
  ],
  ['centre-walk', 'takes 40 minutes (was 4)', { transfers: [',4', ',40'] }],
  [
    'line-2-times',
    'takes 14 minutes from centre to south (was 4)',
    { 'line-stations': ['south,4', 'south,14'] },
  ],
  [
    'line-1-thu',
    'Line 1, THU, towards east: 33 trains, first 06:00, last 22:00 (was 65 trains',
    trains(/\nTHU,no,..:[14]5.*/g, ''),
  ],
  [
    'line-1-fri-hol',
    'towards west: 64 trains, first 06:00, last 21:45 (was 65',
    trains(/\n.*$/, ''),
  ],
  [
    'holidays',
    'with no holiday added between',
    { release: [/3,(.*)03-20/, '4,$104-20'] },
  ],
  [
    'holidays',
    'Holidays removed: 2027-02-11',
    { holidays: ['2027-02-11', '2072-02-11'] },
  ],
  [
    'bus-routes',
    'Entries of bus-routes: 0 (was 1)',
    { 'bus-routes': [/\n.*/, ''] },
  ],
])(
  'against the released bundle, %s stops a build: %s',
  (name, message, edits) => {
    const folder = released();
    const before = contentsOf(folder);
    expect(() => build(folder, next(edits), ['another'])).toThrow(message);
    expect(contentsOf(folder)).toEqual(before);
    expect(build(folder, next(edits), [name]).join('\n')).toContain(message);
  },
);

test.each([
  [
    'Station north is moved 143 m',
    { stations: ['35.72,51.4', '35.721,51.401'] },
  ],
  [
    'last 22:00 (as before); 1 new or retimed',
    trains('12:00,12:03,12:07', '12:01,12:04,12:08'),
  ],
  ['Holidays added: 2027-01-24', { holidays: ['01-23', '01-24'] }],
  ['day runs no trains in place of those of line 1', special('cancels')],
  ['day adds 1 trains', special('adds', ['SAT_WED,no,2:58,3:01,3:05'])],
  ['day adds 12 trains', special('adds', [trainRows('SAT_WED', 270, 345)])],
  [
    'day runs 46 trains',
    special('replaces', [trainRows('SAT_WED', 270, 1590, 60)]),
  ],
])('a change that can be meant is only reported: %s', (message, edits) => {
  expect(build(released(), next(edits)).join('\n')).toContain(message);
});

test('a new station is reported', () => {
  expect(build(released(withoutSouth), next({}))).toContain(
    '  Station south is added: South (جنوبی)',
  );
});

test('a special service that is still to run is not dropped in silence', () => {
  const folder = released(special('cancels'));
  expect(() => build(folder, next({}))).toThrow('is removed [day]');
});

test('what was accepted once does not cover a new slip of its kind', () => {
  const folder = scratchFolder();
  build(folder, trains('06:03', '-'), ['line-1-stops']);
  expect(() => build(folder, next(trains(/0[67]:03/g, '-')))).toThrow(
    'train of 07:00 at west skips centre',
  );
});

test('a released service is doubted when its end moves by a year, and not before 32 days', () => {
  const until = (date) => special('cancels', null, `2027-02-01,${date}`);
  const after = (date) => () =>
    build(released(until('2027-02-01')), next(until(date)));
  expect(after('2028-02-01')).toThrow('--accept day-dates');
  expect(after('2027-03-04')).toThrow('--accept day-dates');
  expect(after('2027-03-03')).not.toThrow();
});

test('every doubt that a name covers is printed, before and after it is accepted', () => {
  const edits = trains(/(?<=SAT_WED,no,0[6-9]:..,)..:..(?=,..:.[27])/g, '-');
  const skips = (text) => text.match(/skips centre.*\[line-1-stops\]/g);
  const folder = scratchFolder();
  let refusal;
  try {
    build(folder, edits);
  } catch ({ message }) {
    refusal = message;
  }
  expect(skips(refusal)).toHaveLength(16);
  const report = build(folder, edits, ['line-1-stops']);
  const accepted = report.filter((line) => line.startsWith('Accepted: '));
  expect(skips(accepted.join('\n'))).toEqual(skips(refusal));
});

test('accepting a far date of publication does not pass the holidays unseen', () => {
  const edits = { release: [/2027-01-06(.*)2027/, '2027-03-01$12028'] };
  expect(() => build(scratchFolder(), edits, ['published'])).toThrow(
    '--accept published --accept holidays',
  );
});

test('a release that was dated in the future does not block the next', () => {
  const folder = released({ release: ['2027-01-06', '2072-01-06'] });
  expect(build(folder, next({})).at(-1)).toContain('version 4 of 2027-01-06');
});

test.each([
  ['line 1 has no trains in', special('replaces')],
  ['it cancels every train', special('cancels', ['THU,no,23:00,23:03,23:07'])],
  [
    'special-services.csv, row 2: it ends on 2027-01-02, before',
    special('cancels', null, '2027-02-01,2027-01-02'),
  ],
  [
    'day/1.csv, row 2: the times run backwards',
    special('adds', ['THU,no,23:00,22:03,23:07']),
  ],
  ['has it as its folder', { 'special-services/day/1': timetableOf() }],
  [
    '2.csv: it is not named after a line (1)',
    { ...special('cancels'), 'special-services/day/2': timetableOf() },
  ],
])(
  'a special service that cannot be meant is refused: %s',
  (message, edits) => {
    expect(() => build(scratchFolder(), edits)).toThrow(message);
  },
);
