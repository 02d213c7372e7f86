import type { Bundle } from '@/features/network/domain/bundle';
import { addDays, serviceDayOn } from '@/features/network/domain/calendar';
import type { DayType } from '@/features/network/domain/day-type';

import { compactDate, type GtfsFiles, type GtfsRow } from './gtfs-files';
import { feedPeriod, type GtfsService } from './gtfs-services';

const WEEKDAYS =
  'monday tuesday wednesday thursday friday saturday sunday'.split(' ');
const A_MONDAY = '2024-01-01';
const ADDED = 1;
const REMOVED = 2;

/** Each service's weekdays, and the dates on which it departs from them. */
export function calendarFiles(
  bundle: Bundle,
  services: readonly GtfsService[],
): GtfsFiles {
  const [first, last] = feedPeriod(bundle);
  const withoutHolidays = { ...bundle, holidays: [] };
  const usualType = (date: string): DayType =>
    serviceDayOn(withoutHolidays, date).dayType;
  const week = WEEKDAYS.map((_, day) => usualType(addDays(A_MONDAY, day)));
  const holidays = bundle.holidays
    .map(({ date }) => date)
    .filter((date) => date >= first && date <= last);

  const exceptions = ({
    id,
    dayType,
    isWeekly,
    dates,
  }: GtfsService): GtfsRow[] =>
    [...new Set([...(isWeekly ? holidays : []), ...dates])]
      .sort()
      .flatMap((date) => {
        const isOwnType = serviceDayOn(bundle, date).dayType === dayType;
        const runs = isWeekly ? isOwnType && !dates.includes(date) : true;
        const runsByWeekday = isWeekly && usualType(date) === dayType;
        if (runs === runsByWeekday) return [];
        return [[id, compactDate(date), runs ? ADDED : REMOVED]];
      });
  return {
    'calendar.txt': [
      ['service_id', ...WEEKDAYS, 'start_date', 'end_date'],
      ...services
        .filter(({ isWeekly }) => isWeekly)
        .map(({ id, dayType }) => [
          id,
          ...week.map((type) => Number(type === dayType)),
          compactDate(first),
          compactDate(last),
        ]),
    ],
    'calendar_dates.txt': [
      ['service_id', 'date', 'exception_type'],
      ...services.flatMap(exceptions),
    ],
  };
}
