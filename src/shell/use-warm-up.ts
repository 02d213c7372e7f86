import { useEffect } from 'react';

import { cityOf } from '@/features/geo/domain/city-diagram';
import { areasOf } from '@/features/geo/domain/land-in-view';
import type { Bundle } from '@/features/network/domain/bundle';
import { indexRoads } from '@/features/network/domain/roads-near';
import type { Steps } from '@/features/network/domain/steps';
import { routerFor } from '@/features/routing/domain/router';
import { warmSearch } from '@/features/search/domain/warm-search';

import { runWhenIdle } from './when-idle';

/** Lets the first screen settle. */
const START_MS = 700;

function* warmUp(bundle: Bundle): Steps<void> {
  routerFor(bundle).warm();
  yield* warmSearch(bundle);
  yield* indexRoads(bundle);
  for (const build of [cityOf, areasOf]) {
    yield;
    build(bundle);
  }
}

/** Readies routing, search and the streets once the app is up, and for new data. */
export function useWarmUp(bundle?: Bundle): void {
  useEffect(() => bundle && runWhenIdle(warmUp(bundle), START_MS), [bundle]);
}
