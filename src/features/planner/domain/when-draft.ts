import {
  MINUTES_PER_DAY,
  parseServiceTime,
  type ServiceTime,
} from '@/core/domain/minutes';
import { settleTime, type TripTime } from '@/features/advice/domain/trip-time';
import type { Bundle } from '@/features/network/domain/bundle';
import {
  serviceDayOn,
  type LocalTime,
} from '@/features/network/domain/calendar';
import type { DayType } from '@/features/network/domain/day-type';
import type { When } from '@/features/routing/domain/router';

export const WHEN_KINDS = ['now', 'leaveAt', 'arriveBy'] as const;

/** What the rider has said of the trip's time. The rest follows the clock. */
export interface WhenDraft {
  readonly kind: (typeof WHEN_KINDS)[number];
  readonly typedTime?: string;
  readonly date?: string;
  /** Kept as a type, since which day it means depends on a time yet to be typed. */
  readonly dayType?: DayType;
}

export const LEAVE_NOW: WhenDraft = { kind: 'now' };

/** Nobody can arrive by now, so that starts on a round time an hour or so ahead. */
function offeredTime({ kind }: WhenDraft, now: LocalTime): ServiceTime {
  return kind === 'arriveBy' ? Math.ceil((now.time + 60) / 15) * 15 : now.time;
}

/** Nothing for "now", or while the typed time is no time of day. */
export function whenOf(draft: WhenDraft, now: LocalTime): When | undefined {
  const { kind, typedTime } = draft;
  if (kind === 'now') return undefined;
  if (typedTime === undefined) return { kind, time: offeredTime(draft, now) };
  const time = parseServiceTime(typedTime);
  return time === null || time > MINUTES_PER_DAY ? undefined : { kind, time };
}

/** The service day and time that a draft means. While its time is no time, the day alone holds. */
export function timeOfDraft(
  bundle: Bundle,
  draft: WhenDraft,
  now: LocalTime,
): TripTime {
  // The planner may have stood open since a day that was picked.
  const date = draft.date && draft.date >= now.date ? draft.date : undefined;
  const dayType = draft.kind === 'now' ? undefined : draft.dayType;
  return settleTime(bundle, { date, dayType, when: whenOf(draft, now) }, now);
}

/** The draft's part of a link. Null when the typed time is no time of day. */
export function linkTimeOf(
  bundle: Bundle,
  draft: WhenDraft,
  now: LocalTime,
): Partial<TripTime> | null {
  if (draft.kind === 'now') return {};
  return whenOf(draft, now) ? timeOfDraft(bundle, draft, now) : null;
}

export function withKind(draft: WhenDraft, kind: WhenDraft['kind']): WhenDraft {
  return kind === 'now' ? LEAVE_NOW : { ...draft, kind };
}

const leavingUnlessArriving = ({ kind }: WhenDraft): WhenDraft['kind'] =>
  kind === 'arriveBy' ? kind : 'leaveAt';

export function withTypedTime(draft: WhenDraft, typedTime: string): WhenDraft {
  return { ...draft, kind: leavingUnlessArriving(draft), typedTime };
}

/** With no time typed, leaving today is "now", and another day takes this time of day. */
function onDay(
  draft: WhenDraft,
  day: Pick<WhenDraft, 'date' | 'dayType'>,
  isToday: boolean,
): WhenDraft {
  const { typedTime } = draft;
  const kind = leavingUnlessArriving(draft);
  const isNow = isToday && kind === 'leaveAt' && typedTime === undefined;
  return { kind: isNow ? 'now' : kind, typedTime, ...day };
}

export function withDate(
  draft: WhenDraft,
  date: string,
  now: LocalTime,
): WhenDraft {
  return onDay(draft, { date }, date === now.date);
}

/** A picked date stands while it is of that type. */
export function withDayType(
  bundle: Bundle,
  draft: WhenDraft,
  dayType: DayType,
  now: LocalTime,
): WhenDraft {
  const isOfType = (date: string): boolean =>
    serviceDayOn(bundle, date).dayType === dayType;
  return draft.date && draft.date > now.date && isOfType(draft.date)
    ? draft
    : onDay(draft, { dayType }, isOfType(now.date));
}
