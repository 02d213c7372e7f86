import { getDate } from 'date-fns-jalali/getDate';
import { getMonth } from 'date-fns-jalali/getMonth';
import { getYear } from 'date-fns-jalali/getYear';

import { digitsIn } from '../domain/digits';
import type { Language } from '../domain/language';
import {
  formatWallTime,
  type Minutes,
  type ServiceTime,
} from '../domain/minutes';
import { stringsIn } from './strings';

export interface Formats {
  digits(value: string | number): string;
  time(time: ServiceTime): string;
  duration(minutes: Minutes): string;
  distance(metres: number): string;
  /** Takes an ISO date, or a date and time, whose date it keeps as written. */
  date(iso: string): string;
  year(iso: string): string;
  /** "9 January" */
  dayAndMonth(iso: string): string;
  /** "Saturday 9 January" */
  day(iso: string): string;
  list(items: readonly string[]): string;
}

function createFormats(language: Language): Formats {
  const t = stringsIn(language, 'common');
  const separator = t('listSeparator');
  const calendar = stringsIn(language, 'calendar');
  const noonOf = (iso: string): Date =>
    new Date(`${iso.slice(0, 10)}T12:00:00`);
  function partsOf(iso: string): { year: number; month: string; day: number } {
    const noon = noonOf(iso);
    const [year, month, day] =
      language === 'fa'
        ? [getYear(noon), getMonth(noon), getDate(noon)]
        : [noon.getFullYear(), noon.getMonth(), noon.getDate()];
    return { year, month: t('months').split(' ')[month], day };
  }
  const dayAndMonth = (iso: string): string =>
    calendar('dayAndMonth', partsOf(iso));
  return {
    digits: (value) => digitsIn(language, value),
    time: (time) => digitsIn(language, formatWallTime(time)),
    duration(total) {
      const hours = Math.floor(total / 60);
      const minutes = total % 60;
      if (hours === 0) return t('minutes', { minutes });
      return t(minutes === 0 ? 'hours' : 'hoursAndMinutes', { hours, minutes });
    },
    distance: (metres) =>
      metres < 995
        ? t('metres', { distance: Math.round(metres / 10) * 10 })
        : t('kilometres', { distance: Math.round(metres / 100) / 10 }),
    date: (iso) => t('date', partsOf(iso)),
    year: (iso) => digitsIn(language, partsOf(iso).year),
    dayAndMonth,
    day: (iso) =>
      calendar('day', {
        weekday: calendar('weekdays').split(' ')[noonOf(iso).getDay()],
        dayAndMonth: dayAndMonth(iso),
      }),
    list: (items) => items.join(separator),
  };
}

export const formatsIn: Record<Language, Formats> = {
  en: createFormats('en'),
  fa: createFormats('fa'),
};
