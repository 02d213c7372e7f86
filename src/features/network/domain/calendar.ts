import type { ServiceTime } from '@/core/domain/minutes';

import type { Bundle, Holiday, SpecialService } from './bundle';
import type { DayType } from './day-type';

/** What a wall clock and a calendar read somewhere. */
export interface LocalTime {
  /** YYYY-MM-DD */
  readonly date: string;
  readonly time: ServiceTime;
}

export interface ServiceDay {
  readonly date: string;
  readonly dayType: DayType;
  readonly holiday: Holiday | undefined;
  /** True when the date may be a holiday that the bundle does not know. */
  readonly isPastHolidayList: boolean;
}

const THURSDAY = 4;
const FRIDAY = 5;

export function localTimeAt(
  epochMs: number,
  utcOffsetMinutes: number,
): LocalTime {
  const shifted = new Date(epochMs + utcOffsetMinutes * 60_000);
  return {
    date: shifted.toISOString().slice(0, 10),
    time: shifted.getUTCHours() * 60 + shifted.getUTCMinutes(),
  };
}

export function addDays(date: string, days: number): string {
  return localTimeAt(Date.parse(date) + days * 86_400_000, 0).date;
}

export function serviceDayOn(bundle: Bundle, date: string): ServiceDay {
  const holiday = bundle.holidays.find((listed) => listed.date === date);
  const weekday = new Date(date).getUTCDay();
  const ordinaryType = weekday === THURSDAY ? 'THU' : 'SAT_WED';
  return {
    date,
    dayType: holiday || weekday === FRIDAY ? 'FRI_HOL' : ordinaryType,
    holiday,
    isPastHolidayList: date > bundle.holidaysUntil,
  };
}

export function specialServicesOnDate(
  { specialServices = [] }: Bundle,
  date: string,
): SpecialService[] {
  return specialServices.filter(
    ({ fromDate, untilDate }) => fromDate <= date && date <= untilDate,
  );
}
