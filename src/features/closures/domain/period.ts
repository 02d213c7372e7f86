import { MINUTES_PER_DAY, type ServiceTime } from '@/core/domain/minutes';
import { addDays, type LocalTime } from '@/features/network/domain/calendar';
import {
  NIGHT_ENDS,
  onCalendar,
  timeOnDate,
} from '@/features/network/domain/night';

/** From a minute up to but not including another, both counted from some date. */
export interface Period {
  readonly from: ServiceTime;
  readonly until: ServiceTime;
}

/** One end of a period. With no time, the whole of that day is inside it. */
export interface PeriodEnd {
  readonly date: string;
  readonly time: ServiceTime | null;
}

/** A period as people tell it. Nobody says when one began that holds now. */
export interface ToldPeriod {
  readonly start: PeriodEnd;
  readonly end: PeriodEnd;
  readonly tense: 'ahead' | 'holding' | 'over';
}

/** Maintainers end a day at midnight or 23:59, and the timetable ends it at 03:00. */
const DAY_BREAKS = [0, NIGHT_ENDS];

function startOf({ date, time }: LocalTime): PeriodEnd {
  return { date, time: DAY_BREAKS.includes(time) ? null : time };
}

function endOf({ date, time }: LocalTime): PeriodEnd {
  if (DAY_BREAKS.includes(time)) return { date: addDays(date, -1), time: null };
  return { date, time: time === MINUTES_PER_DAY - 1 ? null : time };
}

export function tellPeriod(
  { from, until }: Period,
  date: string,
  now: LocalTime,
): ToldPeriod {
  const first = onCalendar({ date, time: from });
  const last = onCalendar({ date, time: until });
  const time = timeOnDate(date, now);
  const tense = time < from ? 'ahead' : time < until ? 'holding' : 'over';
  const [start, end] = [startOf(first), endOf(last)];
  // One that lies within the small hours is no whole day.
  return end.date < start.date
    ? { start: first, end: last, tense }
    : { start, end, tense };
}
