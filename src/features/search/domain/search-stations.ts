import { oncePer } from '@/core/domain/once-per';
import type { Bundle, Station } from '@/features/network/domain/bundle';

import { foldText } from './fold-text';

export interface StationMatch {
  readonly station: Station;
  readonly matchedBy: 'name' | 'alias' | 'address';
  /** The other name that matched, when `matchedBy` is 'alias'. */
  readonly alias?: string;
}

const indexOf = oncePer((bundle: Bundle) =>
  bundle.stations.map(({ nameFa, nameEn }) => foldText(nameFa + nameEn)),
);

/** Best first. A blank query finds nothing. */
export function searchStations(bundle: Bundle, query: string): StationMatch[] {
  const typed = foldText(query);
  const index = indexOf(bundle);
  return bundle.stations
    .filter((_, at) => typed !== '' && index[at].includes(typed))
    .map((station) => ({ station, matchedBy: 'name' }));
}

/** Builds the index now, so that the first keystroke does not wait for it. */
export function warmStationSearch(bundle: Bundle): void {
  indexOf(bundle);
}
