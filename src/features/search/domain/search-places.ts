import type { Bundle, Place } from '@/features/network/domain/bundle';

import { find } from './find';

/** Best first. A blank query finds nothing. */
export function searchPlaces(bundle: Bundle, query: string): Place[] {
  return find(bundle, query, { only: 'place' }).flatMap(
    ({ place }) => place ?? [],
  );
}
