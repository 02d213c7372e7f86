import { useEffect } from 'react';

import type { Bundle } from '@/features/network/domain/bundle';
import type { Steps } from '@/features/network/domain/steps';
import { decodeStreets } from '@/features/network/domain/streets';
import { routerFor } from '@/features/routing/domain/router';
import { SEARCH_WARM_UP } from '@/features/search/domain/bundle-index';

import { runWhenIdle } from './when-idle';

/** Lets the first screen settle. */
const START_MS = 700;

function* warmUp(bundle: Bundle): Steps<void> {
  routerFor(bundle).warm();
  for (const build of SEARCH_WARM_UP) {
    yield;
    build(bundle);
  }
  yield* decodeStreets(bundle);
}

/** Readies routing, search and the streets once the app is up, and for new data. */
export function useWarmUp(bundle?: Bundle): void {
  useEffect(() => bundle && runWhenIdle(warmUp(bundle), START_MS), [bundle]);
}
