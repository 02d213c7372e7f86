import { useEffect } from 'react';

import type { Bundle } from '@/features/network/domain/bundle';
import { routerFor } from '@/features/routing/domain/router';
import { SEARCH_WARM_UP } from '@/features/search/domain/bundle-index';

import { runWhenIdle } from './when-idle';

/** Lets the first screen settle. */
const START_MS = 700;

const STEPS: readonly ((bundle: Bundle) => unknown)[] = [
  ...SEARCH_WARM_UP,
  (bundle) => routerFor(bundle).warm(),
];

/** Builds the indexes of search and routing once the app is up, and for new data. */
export function useWarmUp(bundle?: Bundle): void {
  useEffect(() => {
    if (!bundle) return;
    return runWhenIdle(
      STEPS.map((step) => () => step(bundle)),
      START_MS,
    );
  }, [bundle]);
}
