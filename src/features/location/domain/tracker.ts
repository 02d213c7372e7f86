import type { Fix } from './fix';
import {
  locate,
  locateUnasked,
  RECENT_FIX_MS,
  type Located,
  type LocationSource,
} from './locate';

/** Long enough for the next minute's reading to arrive. */
const STALE_MS = 100_000;

/** The rider's last position, in memory alone. */
export interface Tracker {
  /** Null before the first fix, and once the last is stale. */
  read(): Fix | null;
  subscribe(listener: () => void): () => void;
  /** At the rider's request, so it may prompt. */
  ask(): Promise<Located>;
  /** Never prompts, and does nothing while the fix is recent or being read. */
  refresh(): Promise<void>;
}

export function createTracker(
  source: LocationSource,
  now: () => number,
): Tracker {
  const listeners = new Set<() => void>();
  let last: { fix: Fix; at: number } | undefined;
  let isRefreshing = false;

  const fixWithin = (ms: number): Fix | null =>
    last && Math.abs(now() - last.at) < ms ? last.fix : null;

  function keep(located: Located): Located {
    if (located.isOk()) last = { fix: located.value, at: now() };
    else if (located.error === 'denied') last = undefined;
    listeners.forEach((listener) => listener());
    return located;
  }

  return {
    read: () => fixWithin(STALE_MS),
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    ask: () => locate(source).then(keep),
    async refresh() {
      if (isRefreshing || fixWithin(RECENT_FIX_MS)) return;
      isRefreshing = true;
      keep(await locateUnasked(source));
      isRefreshing = false;
    },
  };
}
