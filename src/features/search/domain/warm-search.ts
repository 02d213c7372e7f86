import type { Bundle } from '@/features/network/domain/bundle';
import type { Steps } from '@/features/network/domain/steps';
import { streetsOf } from '@/features/network/domain/streets';

import { pointIndex, streetIndex } from './bundle-index';
import { find } from './find';
import { addressesOf } from './street-in-address';
import { sidesByStem } from './street-stations';

/** Builds ahead what the first search would. */
export function* warmSearch(bundle: Bundle): Steps<void> {
  for (const build of [
    ...pointIndex.stages,
    streetsOf,
    ...streetIndex.stages,
    sidesByStem,
    ({ stations }: Bundle) => stations.map(addressesOf),
    // One search loads the rest of its code, and the general words.
    ({ city }: Bundle) => find(bundle, city.nameEn),
  ]) {
    yield;
    build(bundle);
  }
}
