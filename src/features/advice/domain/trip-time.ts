import { MINUTES_PER_DAY, type Minutes } from '@/core/domain/minutes';
import type { Bundle } from '@/features/network/domain/bundle';
import {
  addDays,
  serviceDayOn,
  type LocalTime,
} from '@/features/network/domain/calendar';
import type { DayType } from '@/features/network/domain/day-type';
import { NIGHT_ENDS } from '@/features/network/domain/night';
import type { When } from '@/features/routing/domain/router';

/** The service day of a trip, and a time counted from that day's start. */
export interface TripTime {
  readonly date: string;
  readonly when: When;
}

/** What a rider has said of a trip's time. What is left out follows the clock. */
export interface AskedTime {
  /** The calendar's, as on a ticket. With it, the time is taken as written. */
  readonly date?: string;
  /** Without a date: the next day of this type on which the time is ahead. */
  readonly dayType?: DayType;
  readonly when?: When;
}

/** A rider who asks for a train this recent is asking about today's. */
const JUST_GONE: Minutes = 60;
const DAYS_TO_LOOK_AHEAD = 62;

/** The small hours are the end of tonight, unless the rider is in them now. */
function nextOccurrence(when: When, now: LocalTime): TripTime {
  const { kind, time } = when;
  const isTonight = time < NIGHT_ENDS && now.time >= NIGHT_ENDS;
  const gone = now.time - (kind === 'leaveAt' ? JUST_GONE : 0);
  if (!isTonight && time >= gone) return { date: now.date, when };
  return time < NIGHT_ENDS
    ? { date: now.date, when: { kind, time: time + MINUTES_PER_DAY } }
    : { date: addDays(now.date, 1), when };
}

export function settleTime(
  bundle: Bundle,
  { date, dayType, when: asked }: AskedTime,
  now: LocalTime,
): TripTime {
  const when = asked ?? { kind: 'leaveAt', time: now.time };
  if (date) return { date, when };
  const next = nextOccurrence(when, now);
  for (let ahead = 0; dayType && ahead < DAYS_TO_LOOK_AHEAD; ahead++) {
    const day = addDays(next.date, ahead);
    if (serviceDayOn(bundle, day).dayType === dayType)
      return ahead === 0 ? next : { date: day, when };
  }
  return next;
}
