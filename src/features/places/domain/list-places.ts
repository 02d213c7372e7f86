import { oncePer } from '@/core/domain/once-per';
import type { Bundle, Place } from '@/features/network/domain/bundle';
import type { PlaceCategory } from '@/features/network/domain/place-category';
import { compareNames } from '@/features/search/domain/alphabetical';
import { searchPlaces } from '@/features/search/domain/search-places';

const alphabetical = oncePer((bundle: Bundle) => {
  const compare = compareNames('fa');
  return [...bundle.places].sort((a, b) => compare(a.name, b.name));
});

/** In alphabetical order, or best first for a query. Null is any category. */
export function listPlaces(
  bundle: Bundle,
  query: string,
  category: PlaceCategory | null,
): Place[] {
  const found =
    query.trim() === '' ? alphabetical(bundle) : searchPlaces(bundle, query);
  return found.filter(
    (place) => place.category === (category ?? place.category),
  );
}
