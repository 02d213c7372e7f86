import { useCallback, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { useServices } from '../services';

const MINUTE_MS = 60_000;

/** The start of this minute. Refreshes as it turns, and on return to the app. */
export function useNow(): number {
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
  return useSyncExternalStore(
    subscribe,
    () => Math.floor(clock.now() / MINUTE_MS) * MINUTE_MS,
  );
}
