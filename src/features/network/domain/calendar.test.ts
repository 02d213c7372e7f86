import bundle from '@/testing/fixtures/frozen-bundle.json';

import { localTimeAt, serviceDayOn } from './calendar';

it.each([
  ['2027-01-09', 'SAT_WED', 'a Saturday'],
  ['2027-01-07', 'THU', 'a Thursday'],
  ['2027-01-08', 'FRI_HOL', 'a Friday'],
  ['2027-01-06', 'FRI_HOL', 'a holiday on a Wednesday'],
  ['2027-02-11', 'FRI_HOL', 'a holiday on a Thursday'],
])('%s is %s, being %s', (date, dayType) => {
  expect(serviceDayOn(bundle, date).dayType).toBe(dayType);
});

it('knows when a date is past the holiday list', () => {
  expect(serviceDayOn(bundle, '2028-03-19').isPastHolidayList).toBe(false);
  expect(serviceDayOn(bundle, '2028-03-20').isPastHolidayList).toBe(true);
});

it('takes the date from the zone, not from UTC', () => {
  const instant = Date.parse('2027-01-07T21:00:00Z');
  expect(localTimeAt(instant, 210)).toEqual({ date: '2027-01-08', time: 30 });
  expect(localTimeAt(instant, -300)).toEqual({ date: '2027-01-07', time: 960 });
});
