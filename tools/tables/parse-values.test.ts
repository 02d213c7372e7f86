import { decimalCell, idCell, textCell, wholeCell, yesNoCell } from './cells';
import { parseDate } from './parse-date';
import { parseTime } from './parse-time';

test.each([
  ['2027-01-06', '2027-01-06'],
  ['2027/1/6', '2027-01-06'],
  ['20270106', '2027-01-06'],
  ['2027-01-06 00:00:00', '2027-01-06'],
  ['۱۴۰۵/۱۰/۱۶', '2027-01-06'],
  ['1403-12-30', '2025-03-20'],
  ['6 Jan 2027', '2027-01-06'],
  ['January 6, 2027', '2027-01-06'],
  ['21.03.2026', '2026-03-21'],
  ['3/21/2026', '2026-03-21'],
  ['4/4/2026', '2026-04-04'],
])('the date %s is %s', (text, date) => {
  expect(parseDate(text)._unsafeUnwrap()).toBe(date);
});

test.each([
  ['1/6/2027', 'either way round'],
  ['06-Jan-27', 'year first'],
  ['46393', 'year first'],
  ['2027-02-30', 'no such day'],
  ['1405-12-30', 'no such day'],
  ['1405-13-01', 'no such day'],
])('the date %s is refused: %s', (text, cause) => {
  expect(parseDate(text)._unsafeUnwrapErr()).toContain(cause);
});

test.each([
  ['8:05', 485],
  ['08:05:00', 485],
  ['۲۴:۱۰', 1450],
  ['8:05:00 PM', 1205],
  ['12:05 am', 5],
  ['۸:۰۵ ب.ظ', 1205],
  ['0.25', null],
  ['8:05:30', null],
  ['8:65', null],
  ['14:00 AM', null],
])('the time %s is %s', (text, time) => {
  expect(parseTime(text)).toBe(time);
});

test.each(['35.7', '35,7', '۳۵٫۷', '۳۵/۷', '3.57E+01'])(
  'the number %s is 35.7',
  (text) => expect(decimalCell.parse(text)).toBe(35.7),
);

test('an empty cell is no number, least of all zero', () => {
  expect(decimalCell.safeParse('').success).toBe(false);
  expect(wholeCell.safeParse('').success).toBe(false);
});

test('a whole number may end in .0, but not in what could be thousands', () => {
  expect(wholeCell.parse('۴.۰')).toBe(4);
  expect(wholeCell.parse('2000')).toBe(2000);
  expect(wholeCell.safeParse('1.000').success).toBe(false);
  expect(wholeCell.safeParse('4.5').success).toBe(false);
});

test('ids and yes or no are read in any case', () => {
  expect(idCell.parse('۱-Parand')).toBe('1-parand');
  const answers = ['YES', 'TRUE', 'بله', 'No', ''];
  expect(answers.map((text) => yesNoCell.parse(text))).toEqual([
    true,
    true,
    true,
    false,
    false,
  ]);
});

test.each(['????? ???', '#NAME?', 'nul\0'])(
  'the damaged text %j is refused',
  (text) => expect(textCell.safeParse(text).success).toBe(false),
);
