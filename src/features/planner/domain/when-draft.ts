import {
  formatWallTime,
  MINUTES_PER_DAY,
  parseServiceTime,
  type ServiceTime,
} from '@/core/domain/minutes';
import { settleTime, type TripTime } from '@/features/advice/domain/trip-time';
import type { Bundle } from '@/features/network/domain/bundle';
import type { LocalTime } from '@/features/network/domain/calendar';
import type { DayType } from '@/features/network/domain/day-type';
import type { When } from '@/features/routing/domain/router';

export const WHEN_KINDS = ['now', 'leaveAt', 'arriveBy'] as const;

/** What the rider has said of the trip's time. The rest follows the clock. */
export interface WhenDraft {
  readonly kind: (typeof WHEN_KINDS)[number];
  readonly typedTime?: string;
  readonly date?: string;
}

export const LEAVE_NOW: WhenDraft = { kind: 'now' };

/** Nobody can arrive by now, so that starts on a round time an hour or so ahead. */
function offeredTime({ kind }: WhenDraft, now: LocalTime): ServiceTime {
  return kind === 'arriveBy' ? Math.ceil((now.time + 60) / 15) * 15 : now.time;
}

export function timeTextOf(draft: WhenDraft, now: LocalTime): string {
  return draft.typedTime ?? formatWallTime(offeredTime(draft, now));
}

function whenOf(draft: WhenDraft, now: LocalTime): When | undefined {
  const time = parseServiceTime(timeTextOf(draft, now));
  if (draft.kind === 'now' || time === null || time > MINUTES_PER_DAY)
    return undefined;
  return { kind: draft.kind, time };
}

/** The service day and time that a draft means. While its time is no time, the day alone holds. */
export function timeOfDraft(
  bundle: Bundle,
  draft: WhenDraft,
  now: LocalTime,
): TripTime {
  // The planner may have stood open since a day that was picked.
  const date = draft.date && draft.date >= now.date ? draft.date : undefined;
  return settleTime(bundle, { date, when: whenOf(draft, now) }, now);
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

export function withTypedTime(draft: WhenDraft, typedTime: string): WhenDraft {
  return {
    ...draft,
    kind: draft.kind === 'now' ? 'leaveAt' : draft.kind,
    typedTime,
  };
}

/** "Now" is only ever today, so another day takes the time that it is now. */
export function withDate(
  draft: WhenDraft,
  date: string,
  now: LocalTime,
): WhenDraft {
  if (draft.kind !== 'now') return { ...draft, date };
  return date === now.date ? draft : { kind: 'leaveAt', date };
}

export function withDayType(
  bundle: Bundle,
  draft: WhenDraft,
  dayType: DayType,
  now: LocalTime,
): WhenDraft {
  return withDate(
    draft,
    settleTime(bundle, { dayType, when: whenOf(draft, now) }, now).date,
    now,
  );
}
