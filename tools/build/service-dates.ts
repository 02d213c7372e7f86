import type { Bundle, SpecialService } from '@/features/network/domain/bundle';
import { addDays, serviceDayOn } from '@/features/network/domain/calendar';
import { DAY_TYPES, type DayType } from '@/features/network/domain/day-type';

type Calendar = Pick<Bundle, 'holidays'>;
type Period = Pick<SpecialService, 'fromDate' | 'untilDate'>;

/** The dates of a period that run one type of day's trains. */
export function datesOfType(
  calendar: Calendar,
  { fromDate, untilDate }: Period,
  dayType: DayType,
): string[] {
  const dates: string[] = [];
  for (let date = fromDate; date <= untilDate; date = addDays(date, 1)) {
    if (serviceDayOn(calendar as Bundle, date).dayType === dayType) {
      dates.push(date);
    }
  }
  return dates;
}

export function dayTypesIn(calendar: Calendar, period: Period): DayType[] {
  return DAY_TYPES.filter((it) => datesOfType(calendar, period, it).length > 0);
}
