import { oncePer } from '@/core/domain/once-per';
import type { Bundle, Place } from '@/features/network/domain/bundle';

import { foldText } from './fold-text';

const indexOf = oncePer((bundle: Bundle) =>
  bundle.places.map(({ name }) => foldText(name)),
);

/** Best first. A blank query finds nothing. */
export function searchPlaces(bundle: Bundle, query: string): Place[] {
  const typed = foldText(query);
  const index = indexOf(bundle);
  return bundle.places.filter(
    (_, at) => typed !== '' && index[at].includes(typed),
  );
}

/** Builds the index now, so that the first keystroke does not wait for it. */
export function warmPlaceSearch(bundle: Bundle): void {
  indexOf(bundle);
}
