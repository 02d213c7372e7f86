import { MINUTES_PER_DAY } from '@/core/domain/minutes';
import type { ServiceTime } from '@/core/domain/minutes';
import type { DaysAround } from '@/features/network/domain/calendar';
import type { DayType } from '@/features/network/domain/day-type';

import type { TimedJourney } from './journey';
import { NEVER } from './rules';
import type { Way } from './way';

export interface When {
  readonly kind: 'leaveAt' | 'arriveBy';
  readonly time: ServiceTime;
}

/** A deadline that every train meets. */
export const END_OF_SERVICE: ServiceTime = NEVER / 2;

const dayBefore = (time: ServiceTime | null): ServiceTime | null =>
  time === null ? null : time - MINUTES_PER_DAY;

/** Yesterday's journey by today's clock, unless it starts before midnight. */
function asOfToday(journey: TimedJourney | null): TimedJourney | null {
  if (!journey || journey.depart < MINUTES_PER_DAY) return null;
  return {
    ...journey,
    depart: journey.depart - MINUTES_PER_DAY,
    arrive: journey.arrive - MINUTES_PER_DAY,
    legs: journey.legs.map((leg) => ({
      ...leg,
      depart: dayBefore(leg.depart),
      arrive: dayBefore(leg.arrive),
    })),
  };
}

/**
 * The best journey that starts today, on yesterday's late trains or on today's.
 * Never on both: that would strand the rider at a change overnight.
 */
export function journeyFor(
  way: Way,
  days: DaysAround,
  { kind, time }: When,
): TimedJourney | null {
  const late = asOfToday(way[kind](days.yesterday, time + MINUTES_PER_DAY));
  const today = way[kind](days.today, time);
  if (!today || today.depart < 0) return late;
  if (!late) return today;
  const isLateBetter =
    kind === 'leaveAt'
      ? late.arrive < today.arrive
      : late.depart > today.depart;
  return isLateBetter ? late : today;
}

/** A service day's last start; null if there is none, or no timetable to tell. */
export function lastStartOn(way: Way, day: DayType): ServiceTime | null {
  const last = way.arriveBy(day, END_OF_SERVICE);
  return last?.legs.some((leg) => !leg.isRough) ? last.depart : null;
}

/** Yesterday's last start while that is still to come, and otherwise today's. */
export function lastStartAsOf(
  way: Way,
  days: DaysAround,
  time: ServiceTime,
): ServiceTime | null {
  const late = dayBefore(lastStartOn(way, days.yesterday));
  return late !== null && late >= time ? late : lastStartOn(way, days.today);
}
