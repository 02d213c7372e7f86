import type { Bundle } from '@/features/network/domain/bundle';

import { FIT } from './fit';
import type { Found, FoundStreet, Result } from './found';
import type { Scope } from './matches';
import type { Ranked } from './order';
import { rank } from './rank';

export type { Found, FoundStreet, Result };

export interface FindOptions extends Scope {
  /** Puts this kind first among those that fit about as well. */
  readonly first?: 'station' | 'place';
}

function closenessOf({ fit, found }: Ranked): number {
  if (fit <= FIT.said && found.alias === undefined) return 0;
  if (fit <= FIT.guessed) return 1;
  return fit === FIT.similar ? 3 : 2;
}

/** Best first and similar ones last. Blank text finds nothing. */
export function find(
  bundle: Bundle,
  text: string,
  { first, ...scope }: FindOptions = {},
): Result[] {
  const ranked = rank(bundle, text, scope);
  if (first) {
    const placeOf = (row: Ranked): number =>
      closenessOf(row) * 2 + (row.found.kind === first ? 0 : 1);
    ranked.sort((a, b) => placeOf(a) - placeOf(b));
  }
  return ranked.map(({ found }) => found);
}
