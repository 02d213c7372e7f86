import { oncePer } from '@/core/domain/once-per';
import type { Bundle, Place } from '@/features/network/domain/bundle';

import { buildSearchIndex, search } from './search-engine';

const indexOf = oncePer(({ places, city }: Bundle) =>
  buildSearchIndex(
    places.map((item) => ({ item, kind: 'name', text: item.name })),
    [city.nameFa, city.nameEn],
  ),
);

/** Best first. A blank query finds nothing. */
export function searchPlaces(bundle: Bundle, query: string): Place[] {
  return search(indexOf(bundle), query).map(({ item }) => item);
}
