import type { Language } from '@/core/domain/language';
import type { Bundle, Place } from '@/features/network/domain/bundle';
import {
  PLACE_CATEGORIES,
  type PlaceCategory,
} from '@/features/network/domain/place-category';
import { placeNameIn } from '@/features/network/domain/place-name';
import { compareNames } from '@/features/search/domain/alphabetical';
import { find, type Result } from '@/features/search/domain/find';
import { foundPlace } from '@/features/search/domain/found';

export type Scope = 'sights' | 'all' | PlaceCategory;

function isIn(scope: Scope, { kind, category }: Place): boolean {
  return scope === 'sights'
    ? kind === 'sight'
    : [category, 'all'].includes(scope);
}

/** The list opens on the first. Older data marks no sights. */
export function scopesOf({ places }: Bundle): Scope[] {
  const hasSights = places.some((place) => isIn('sights', place));
  return [
    ...(hasSights ? ['sights' as const] : []),
    'all',
    ...PLACE_CATEGORIES,
  ];
}

/**
 * In alphabetical order, or best first for a query. Under "All" a query finds
 * stations and streets too, since an airport or a town may be only a station.
 */
export function listPlaces(
  bundle: Bundle,
  language: Language,
  query: string,
  scope: Scope,
): Result[] {
  if (query.trim() !== '') {
    if (scope === 'all') return find(bundle, query, { first: 'place' });
    return find(bundle, query, { only: 'place' }).filter(
      (found) =>
        found.kind !== 'street' && found.place && isIn(scope, found.place),
    );
  }
  const compare = compareNames(language);
  return bundle.places
    .filter((place) => isIn(scope, place))
    .sort((a, b) => compare(placeNameIn(language, a), placeNameIn(language, b)))
    .map((place) => foundPlace(bundle, place));
}
