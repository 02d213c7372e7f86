import type { Bundle } from '@/features/network/domain/bundle';

import type { Found, FoundKind } from './found';
import { rank } from './rank';

export type { Found, FoundKind };

interface Options {
  /** Puts this kind before the other, among the sure and among the similar. */
  readonly first?: FoundKind;
  /** Searches as if the other kind were not there, so it hides no near miss. */
  readonly only?: FoundKind;
}

/** Stations and places, best first and similar ones last. Blank text finds none. */
export function find(
  bundle: Bundle,
  text: string,
  { first, only }: Options = {},
): Found[] {
  const results = rank(bundle, text, only).map(({ found }) => found);
  if (!first) return results;
  return [false, true].flatMap((isSimilar) => {
    const group = results.filter((found) => found.isSimilar === isSimilar);
    return [
      ...group.filter(({ kind }) => kind === first),
      ...group.filter(({ kind }) => kind !== first),
    ];
  });
}
