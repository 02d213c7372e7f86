import { formatServiceTime, parseServiceTime } from '@/core/domain/minutes';
import { frozenBundle } from '@/testing/frozen-bundle';

import { settleTime } from './trip-time';

const saturday = (time) => ({
  date: '2027-01-09',
  time: parseServiceTime(time),
});
const when = (text) => {
  const [kind, time] = text.split(' ');
  return {
    kind: kind === 'at' ? 'leaveAt' : 'arriveBy',
    time: parseServiceTime(time),
  };
};
const words = ({ date, when: { time } }) =>
  `${date.slice(8)} ${formatServiceTime(time)}`;

test.each([
  ['10:00', 'at 18:00', '09 18:00'],
  ['10:00', 'at 09:00', '09 09:00'],
  ['10:00', 'at 08:59', '10 08:59'],
  ['10:00', 'by 10:00', '09 10:00'],
  ['10:00', 'by 09:59', '10 09:59'],
  ['21:00', 'by 00:15', '09 24:15'],
  ['21:00', 'at 02:59', '09 26:59'],
  ['21:00', 'at 03:00', '10 03:00'],
  ['21:00', 'by 24:15', '09 24:15'],
  ['03:00', 'at 02:30', '09 26:30'],
  ['00:05', 'by 00:30', '09 00:30'],
  ['02:00', 'by 00:30', '09 24:30'],
])('on the 9th at %s, "%s" means %s', (now, asked, meant) => {
  expect(
    words(settleTime(frozenBundle, { when: when(asked) }, saturday(now))),
  ).toBe(meant);
});

test.each([
  ['2027-01-09', 'at 06:00', '09 06:00'],
  ['2027-01-09', 'by 00:15', '09 00:15'],
  ['2027-01-12', 'by 00:15', '12 00:15'],
  ['2027-01-12', 'at 06:00', '12 06:00'],
])('a date is the calendar’s: %s and "%s" mean %s', (date, asked, meant) => {
  expect(
    words(
      settleTime(frozenBundle, { date, when: when(asked) }, saturday('21:00')),
    ),
  ).toBe(meant);
});

const nextDateOfType = (bundle, dayType, when, now) =>
  settleTime(bundle, { dayType, when }, now).date;

test('a day type moves to its next date on which the time is ahead', () => {
  const next = (dayType, asked) =>
    nextDateOfType(
      frozenBundle,
      dayType,
      asked && when(asked),
      saturday('21:00'),
    );
  expect(next('SAT_WED')).toBe('2027-01-09');
  expect(next('SAT_WED', 'at 08:00')).toBe('2027-01-10');
  expect(next('THU', 'at 08:00')).toBe('2027-01-14');
  expect(next('FRI_HOL')).toBe('2027-01-15');
});

test('a holiday is the next day of Friday’s type, and is no Thursday', () => {
  const now = { date: '2027-02-09', time: 600 };
  expect(nextDateOfType(frozenBundle, 'FRI_HOL', undefined, now)).toBe(
    '2027-02-11',
  );
  expect(nextDateOfType(frozenBundle, 'THU', undefined, now)).toBe(
    '2027-02-18',
  );
});

test.each([
  [{}, '09 21:00'],
  [{ when: when('at 08:00') }, '10 08:00'],
  [{ dayType: 'THU' }, '14 21:00'],
  [{ dayType: 'FRI_HOL', when: when('at 00:30') }, '15 00:30'],
  [{ dayType: 'SAT_WED', when: when('by 00:15') }, '09 24:15'],
  [{ date: '2027-01-02', when: when('at 00:10') }, '02 00:10'],
])('the link %j opens %s', (link, meant) => {
  expect(words(settleTime(frozenBundle, link, saturday('21:00')))).toBe(meant);
});
