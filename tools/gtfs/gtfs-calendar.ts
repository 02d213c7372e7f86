import type { Bundle } from '@/features/network/domain/bundle';
import { addDays, serviceDayOn } from '@/features/network/domain/calendar';
import { DAY_TYPES, type DayType } from '@/features/network/domain/day-type';

import type { GtfsFiles } from './gtfs-files';

const WEEKDAYS =
  'monday tuesday wednesday thursday friday saturday sunday'.split(' ');
const A_MONDAY = '2024-01-01';
const ADDED = 1;
const REMOVED = 2;

const compact = (date: string): string => date.replaceAll('-', '');

/** A service for each type of day, from publication to the last known holiday. */
export function calendarFiles(bundle: Bundle): GtfsFiles {
  const first = bundle.meta.publishedAt.slice(0, 10);
  const last = bundle.holidaysUntil;
  if (last < first) {
    throw new Error(
      `The holidays end on ${last}, before the data was published, so the feed would cover no day. Extend holidays.csv and holidays_until in release.csv`,
    );
  }
  const withoutHolidays = { ...bundle, holidays: [] };
  const usualType = (date: string): DayType =>
    serviceDayOn(withoutHolidays, date).dayType;
  const week = WEEKDAYS.map((_, day) => usualType(addDays(A_MONDAY, day)));
  const exceptions = bundle.holidays
    .filter(({ date }) => date >= first && date <= last)
    .filter(({ date }) => usualType(date) !== 'FRI_HOL')
    .flatMap(({ date }) => [
      [usualType(date), compact(date), REMOVED],
      ['FRI_HOL', compact(date), ADDED],
    ]);
  return {
    'calendar.txt': [
      ['service_id', ...WEEKDAYS, 'start_date', 'end_date'],
      ...DAY_TYPES.map((dayType) => [
        dayType,
        ...week.map((type) => Number(type === dayType)),
        compact(first),
        compact(last),
      ]),
    ],
    'calendar_dates.txt': [
      ['service_id', 'date', 'exception_type'],
      ...exceptions,
    ],
  };
}
