import type { Minutes } from '@/core/domain/minutes';
import type { JourneyAdvice } from '@/features/advice/domain/advice';
import { hasDoorTime } from '@/features/advice/domain/doors';
import { hasPassed } from '@/features/advice/domain/timing';

/** Further off than this, a train is nothing to hurry for. */
export const SOON: Minutes = 60;

export type Countdown =
  | { readonly kind: 'none' | 'gone' | 'tooLate' }
  | { readonly kind: 'soon'; readonly wait: Minutes };

/** To setting off: today, on the city's clock, and where the way to the train is known. */
export function countdownTo({
  shown,
  timing,
  doors,
}: JourneyAdvice): Countdown {
  const { setOff, depart } = shown.journey;
  if (hasPassed(timing, depart)) return { kind: 'gone' };
  if (hasPassed(timing, setOff)) return { kind: 'tooLate' };
  if (timing.kind !== 'today' || !hasDoorTime(doors.from))
    return { kind: 'none' };
  const wait = setOff - timing.now;
  return wait <= SOON ? { kind: 'soon', wait } : { kind: 'none' };
}

/** Whether the day's last journey is the one shown, or within an hour of the time asked. */
export function isLastNear({ shown, last, when }: JourneyAdvice): boolean {
  const { setOff } = shown.journey;
  const since = when.kind === 'leaveAt' ? when.time : setOff;
  return (
    last !== null && (last.setOff === setOff || last.setOff - since <= SOON)
  );
}
