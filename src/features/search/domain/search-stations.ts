import type { Bundle, Station } from '@/features/network/domain/bundle';

import { find } from './find';

export interface StationMatch {
  readonly station: Station;
  readonly matchedBy: 'name' | 'alias' | 'address';
  /** The other name that matched, when `matchedBy` is 'alias'. */
  readonly alias?: string;
}

/** Best first. A blank query finds nothing. */
export function searchStations(bundle: Bundle, query: string): StationMatch[] {
  return find(bundle, query, { only: 'station' }).map(
    ({ station, alias, isByAddress }) =>
      alias === undefined
        ? { station, matchedBy: isByAddress ? 'address' : 'name' }
        : { station, matchedBy: 'alias', alias },
  );
}
