import { useEffect } from 'react';

import type { Bundle } from '@/features/network/domain/bundle';
import { routerFor } from '@/features/routing/domain/router';
import { SEARCH_WARM_UP } from '@/features/search/domain/bundle-index';

/** Leaves the first screen, and any tap, room between the steps. */
const START_MS = 700;
const GAP_MS = 100;

const STEPS: readonly ((bundle: Bundle) => unknown)[] = [
  ...SEARCH_WARM_UP,
  (bundle) => routerFor(bundle).warm(),
];

/** Builds the indexes of search and routing once the app is up, and for new data. */
export function useWarmUp(bundle?: Bundle): void {
  useEffect(() => {
    if (!bundle) return;
    const timers = STEPS.map((step, index) =>
      setTimeout(step, START_MS + index * GAP_MS, bundle),
    );
    return () => timers.forEach(clearTimeout);
  }, [bundle]);
}
