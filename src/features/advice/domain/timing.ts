import type { ServiceTime } from '@/core/domain/minutes';
import type { LocalTime } from '@/features/network/domain/calendar';
import { serviceDateAt, timeOnDate } from '@/features/network/domain/night';

export interface Now extends LocalTime {
  /** False on a clock that is not the city's, which says nothing of its trains. */
  readonly isCityTime: boolean;
}

/** Where a trip's date lies from now. Only today's trains are counted down to. */
export type Timing =
  | { readonly kind: 'today'; readonly now: ServiceTime }
  | { readonly kind: 'dayAhead' | 'dayPast' | 'foreignClock' };

export function timingOf(date: string, now: Now): Timing {
  if (!now.isCityTime) return { kind: 'foreignClock' };
  if (date > now.date) return { kind: 'dayAhead' };
  if (date < serviceDateAt(now)) return { kind: 'dayPast' };
  return { kind: 'today', now: timeOnDate(date, now) };
}

export function hasPassed(timing: Timing, time: ServiceTime): boolean {
  return timing.kind === 'today'
    ? time < timing.now
    : timing.kind === 'dayPast';
}
