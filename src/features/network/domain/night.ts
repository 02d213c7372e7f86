import { MINUTES_PER_DAY, type ServiceTime } from '@/core/domain/minutes';

import { addDays, type LocalTime } from './calendar';

/** A service day ends at 03:00 of the next. */
export const NIGHT_ENDS: ServiceTime = 180;

/** A moment as a date counts it: past 24:00 from the day before. */
export function timeOnDate(date: string, moment: LocalTime): ServiceTime {
  return moment.time + (Date.parse(moment.date) - Date.parse(date)) / 60_000;
}

/** A moment by the calendar, whichever date it was counted from. */
export function onCalendar({ date, time }: LocalTime): LocalTime {
  const days = Math.floor(time / MINUTES_PER_DAY);
  return { date: addDays(date, days), time: time - days * MINUTES_PER_DAY };
}

/** The one rule for "last night": the small hours belong to the day before. */
export function serviceDateAt({ date, time }: LocalTime): string {
  return onCalendar({ date, time: time - NIGHT_ENDS }).date;
}

export function endOfServiceDay(date: string): LocalTime {
  return { date, time: MINUTES_PER_DAY + NIGHT_ENDS };
}
