import { useCallback, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { useServices } from '../services';
import type { Clock } from './clock';

const MINUTE_MS = 60_000;

/** Reads the clock again as each minute turns, and on return to the app. */
function useClockReading(read: (clock: Clock) => number): number {
  const { clock } = useServices();
  const subscribe = useCallback(
    (refresh: () => void) => {
      let timer: ReturnType<typeof setTimeout> | undefined;
      const tick = (): void => {
        clearTimeout(timer);
        timer = setTimeout(tick, MINUTE_MS - (clock.now() % MINUTE_MS));
        refresh();
      };
      tick();
      const appState = AppState.addEventListener('change', tick);
      return () => {
        clearTimeout(timer);
        appState.remove();
      };
    },
    [clock],
  );
  return useSyncExternalStore(subscribe, () => read(clock));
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
