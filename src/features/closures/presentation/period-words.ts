import type { Language } from '@/core/domain/language';
import { formatsIn } from '@/core/i18n/formats';
import { stringsIn } from '@/core/i18n/strings';
import { addDays } from '@/features/network/domain/calendar';

import type { PeriodEnd, ToldPeriod } from '../domain/period';

/** Further off than this, a day and month could be of either year. */
const DAYS_WITHOUT_YEAR = 300;

/** The end of a sentence: "until 16:00", "today", "on Saturday 9 January". */
export function periodWords(
  language: Language,
  { start, end, tense }: ToldPeriod,
  today: string,
): string {
  const t = stringsIn(language, 'closures');
  const formats = formatsIn[language];

  function day(date: string): string {
    if (date === today) return t('today');
    const isFar = date > addDays(today, DAYS_WITHOUT_YEAR);
    return isFar ? formats.date(date) : formats.day(date);
  }

  function moment({ date, time }: PeriodEnd): string {
    if (time === null) return day(date);
    const clock = formats.time(time);
    return date === today ? clock : t('timeOnDay', { clock, day: day(date) });
  }

  const until = (at: PeriodEnd): string =>
    t(at.time === null ? 'untilEndOf' : 'until', { moment: moment(at) });
  const from = (at: PeriodEnd): string => t('from', { moment: moment(at) });

  if (tense === 'holding') {
    if (end.time !== null || end.date > today) return until(end);
    if (end.date < today) return t('tonight');
    const beganToday = start.date === today && start.time !== null;
    return t(beganToday ? 'restOfToday' : 'today');
  }
  if (start.date !== end.date) return `${from(start)} ${until(end)}`;

  const hours = [
    start.time !== null && from({ ...start, date: today }),
    end.time !== null && until({ ...end, date: today }),
  ].filter(Boolean);
  if (start.date !== today)
    return [t('onDay', { day: day(start.date) }), ...hours].join(' ');
  return (hours.length === 2 ? hours : [t('today'), ...hours]).join(' ');
}
