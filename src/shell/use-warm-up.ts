import { useEffect } from 'react';

import type { Bundle } from '@/features/network/domain/bundle';
import { useBundle } from '@/features/network/presentation/use-bundle';
import { routerFor } from '@/features/routing/domain/router';
import { find } from '@/features/search/domain/find';

/** Leaves the first screen, and any tap, room between the steps. */
const START_MS = 700;
const GAP_MS = 100;

// A throwaway question builds its index and has its code compiled, which is
// most of what the rider's first one would otherwise wait for.
const STEPS: readonly ((bundle: Bundle) => unknown)[] = [
  (bundle) => find(bundle, 'a'),
  (bundle) => routerFor(bundle).warm(),
];

/** Readies search and routing once the app is up, and again for new data. */
export function useWarmUp(): void {
  const bundle = useBundle();
  useEffect(() => {
    let timer = setTimeout(run, START_MS, 0);
    function run(step: number): void {
      STEPS[step](bundle);
      if (step + 1 < STEPS.length) timer = setTimeout(run, GAP_MS, step + 1);
    }
    return () => clearTimeout(timer);
  }, [bundle]);
}
