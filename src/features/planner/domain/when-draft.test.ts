import { frozenBundle } from '@/testing/frozen-bundle';

import {
  LEAVE_NOW,
  linkTimeOf,
  withDate,
  withDayType,
  withKind,
  withTypedTime,
} from './when-draft';

const FRIDAY_EVENING = { date: '2027-01-08', time: 21 * 60 };
const linkOf = (draft) => linkTimeOf(frozenBundle, draft, FRIDAY_EVENING);
const leaveAt = (date, time) => ({ date, when: { kind: 'leaveAt', time } });

it('leaves "now" to the clock', () => {
  expect(linkOf(LEAVE_NOW)).toEqual({});
  expect(linkOf(withDate(LEAVE_NOW, '2027-01-08', FRIDAY_EVENING))).toEqual({});
  expect(withKind({ kind: 'leaveAt', date: '2027-01-20' }, 'now')).toBe(
    LEAVE_NOW,
  );
});

it('takes 08:00 on a Friday evening for Saturday', () => {
  expect(linkOf(withTypedTime(LEAVE_NOW, '800'))).toEqual(
    leaveAt('2027-01-09', 480),
  );
});

it('takes 00:15 in the evening for the end of tonight', () => {
  expect(linkOf({ kind: 'arriveBy', typedTime: '00:15' })).toEqual({
    date: '2027-01-08',
    when: { kind: 'arriveBy', time: 1455 },
  });
});

it('starts Arrive by on a time that can be met', () => {
  expect(linkOf(withKind(LEAVE_NOW, 'arriveBy')).when.time).toBe(22 * 60);
});

it('takes this time of day to another day', () => {
  expect(linkOf(withDate(LEAVE_NOW, '2027-01-09', FRIDAY_EVENING))).toEqual(
    leaveAt('2027-01-09', 1260),
  );
});

it('moves to the next day of a type on which the time is ahead', () => {
  const draft = withTypedTime(LEAVE_NOW, '08:00');
  const dateOf = (dayType) =>
    linkOf(withDayType(frozenBundle, draft, dayType, FRIDAY_EVENING)).date;
  expect(['THU', 'FRI_HOL'].map(dateOf)).toEqual(['2027-01-14', '2027-01-15']);
});

it('drops a picked day that has since passed', () => {
  expect(
    linkOf({ kind: 'leaveAt', typedTime: '22:00', date: '2027-01-07' }),
  ).toEqual(leaveAt('2027-01-08', 1320));
});

it.each(['', '25:00', '8:75'])('has no link for the time "%s"', (typedTime) => {
  expect(linkOf({ kind: 'leaveAt', typedTime })).toBeNull();
});

it('on Wednesday evening, takes "Saturday to Wednesday" and then 08:00 for Saturday', () => {
  const now = { date: '2027-01-13', time: 20 * 60 };
  const draft = withDayType(frozenBundle, LEAVE_NOW, 'SAT_WED', now);
  expect(linkTimeOf(frozenBundle, draft, now)).toEqual({});
  expect(linkTimeOf(frozenBundle, withTypedTime(draft, '08:00'), now)).toEqual(
    leaveAt('2027-01-16', 480),
  );
});

it('is "now" again after a look at another day type', () => {
  const pick = (draft, dayType) =>
    withDayType(frozenBundle, draft, dayType, FRIDAY_EVENING);
  expect(linkOf(pick(pick(LEAVE_NOW, 'THU'), 'FRI_HOL'))).toEqual({});
});

it('takes a picked date as the calendar’s, and keeps it under its own day type', () => {
  const draft = withDate(
    { kind: 'arriveBy', typedTime: '02:00' },
    '2027-01-12',
    FRIDAY_EVENING,
  );
  expect(
    linkOf(withDayType(frozenBundle, draft, 'SAT_WED', FRIDAY_EVENING)),
  ).toEqual({
    date: '2027-01-12',
    when: { kind: 'arriveBy', time: 120 },
  });
});

it('offers a time ahead late at night, also with today picked', () => {
  const now = { date: '2027-01-08', time: 23 * 60 + 30 };
  const draft = withDate({ kind: 'arriveBy' }, now.date, now);
  expect(linkTimeOf(frozenBundle, draft, now).when.time).toBe(24 * 60 + 30);
});
