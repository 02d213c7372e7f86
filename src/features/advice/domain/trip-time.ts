import {
  MINUTES_PER_DAY,
  type Minutes,
  type ServiceTime,
} from '@/core/domain/minutes';
import { NIGHT_ENDS } from '@/features/closures/domain/avoided';
import type { Bundle } from '@/features/network/domain/bundle';
import {
  addDays,
  serviceDayOn,
  type LocalTime,
} from '@/features/network/domain/calendar';
import type { DayType } from '@/features/network/domain/day-type';
import type { When } from '@/features/routing/domain/router';

import type { TripLink } from './trip-link';

/** The service day of a trip, and a time counted from that day's start. */
export interface TripTime {
  readonly date: string;
  readonly when: When;
}

/** A rider who asks for a train this recent is asking about today's. */
const JUST_GONE: Minutes = 60;
const DAYS_TO_LOOK_AHEAD = 62;

function isStillToday({ kind, time }: When, now: ServiceTime): boolean {
  if (time < NIGHT_ENDS && now >= NIGHT_ENDS) return false;
  return time >= now - (kind === 'leaveAt' ? JUST_GONE : 0);
}

/**
 * What a rider means by the date and time that they gave, either of which may
 * be missing. A time with no date is its next occurrence, and the small hours
 * are the end of a day's night, unless the rider is in them now.
 */
export function settleTime(
  { date, when }: Partial<TripTime>,
  now: LocalTime,
): TripTime {
  if (!when)
    return {
      date: date ?? now.date,
      when: { kind: 'leaveAt', time: now.time },
    };
  if ((date ?? now.date) === now.date && isStillToday(when, now.time)) {
    return { date: now.date, when };
  }
  return when.time < NIGHT_ENDS
    ? {
        date: date ?? now.date,
        when: { ...when, time: when.time + MINUTES_PER_DAY },
      }
    : { date: date ?? addDays(now.date, 1), when };
}

/** The first date of a type on which a typed time, or now, is still to come. */
export function nextDateOfType(
  bundle: Bundle,
  dayType: DayType,
  when: When | undefined,
  now: LocalTime,
): string {
  const first = settleTime({ when }, now).date;
  for (let ahead = 0; ahead < DAYS_TO_LOOK_AHEAD; ahead++) {
    const date = addDays(first, ahead);
    if (serviceDayOn(bundle, date).dayType === dayType) return date;
  }
  return first;
}

export function timeOfLink(
  bundle: Bundle,
  { date, dayType, when }: TripLink,
  now: LocalTime,
): TripTime {
  const day = date ?? (dayType && nextDateOfType(bundle, dayType, when, now));
  const isExact = date !== undefined || (day !== undefined && day !== now.date);
  return day && when && isExact
    ? { date: day, when }
    : settleTime({ date: day, when }, now);
}

/** The time now as another date counts it: past 24:00 for yesterday. */
export function timeOnDate(date: string, now: LocalTime): ServiceTime {
  return now.time + (Date.parse(now.date) - Date.parse(date)) / 60_000;
}
