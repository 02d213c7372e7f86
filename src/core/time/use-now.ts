import { useSyncExternalStore } from 'react';

import { oncePer } from '../domain/once-per';
import { onEachOpening } from '../platform/on-each-opening';
import { useServices } from '../services';
import type { Clock } from './clock';

const MINUTE_MS = 60_000;

/** One timer for all of a clock's readers, which runs while there are any. */
const subscriberFor = oncePer((clock: Clock) => {
  const readers = new Set<() => void>();
  let timer: ReturnType<typeof setTimeout> | undefined;
  let stopFollowingApp = (): void => {};

  function tick(): void {
    clearTimeout(timer);
    timer = setTimeout(tick, MINUTE_MS - (clock.now() % MINUTE_MS));
    readers.forEach((refresh) => refresh());
  }

  return (refresh: () => void) => {
    if (readers.size === 0) stopFollowingApp = onEachOpening(tick);
    readers.add(refresh);
    return () => {
      readers.delete(refresh);
      if (readers.size > 0) return;
      clearTimeout(timer);
      stopFollowingApp();
    };
  };
});

/** Reads the clock again as each minute turns, and on return to the app. */
function useClockReading(read: (clock: Clock) => number): number {
  const { clock } = useServices();
  return useSyncExternalStore(subscriberFor(clock), () => read(clock));
}

/** The start of this minute. */
export function useNow(): number {
  return useClockReading(
    (clock) => Math.floor(clock.now() / MINUTE_MS) * MINUTE_MS,
  );
}

/** Follows a device that changes zone, as a visitor's does on landing. */
export function useUtcOffset(): number {
  return useClockReading((clock) => clock.utcOffsetMinutes());
}
