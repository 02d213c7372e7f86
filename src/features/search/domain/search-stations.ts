import { oncePer } from '@/core/domain/once-per';
import type { Bundle, Station } from '@/features/network/domain/bundle';

import type { Entry } from './search-engine';
import { buildSearchIndex, search } from './search-engine';

export interface StationMatch {
  readonly station: Station;
  readonly matchedBy: 'name' | 'alias' | 'address';
  /** The other name that matched, when `matchedBy` is 'alias'. */
  readonly alias?: string;
}

function entriesOf(item: Station): Entry<Station>[] {
  return [
    { item, kind: 'name', text: item.nameFa },
    { item, kind: 'name', text: item.nameEn },
    ...item.aliases.map((text) => ({ item, kind: 'alias' as const, text })),
    { item, kind: 'address', text: item.address },
    { item, kind: 'address', text: item.addressEn },
  ];
}

const indexOf = oncePer(({ stations, city }: Bundle) => {
  // Between equal matches, an interchange is the likelier one.
  const byLines = [...stations].sort(
    (a, b) => b.lineIds.length - a.lineIds.length,
  );
  return buildSearchIndex(byLines.flatMap(entriesOf), [
    city.nameFa,
    city.nameEn,
  ]);
});

/** Best first. A blank query finds nothing. */
export function searchStations(bundle: Bundle, query: string): StationMatch[] {
  return search(indexOf(bundle), query).map(({ item, kind, text }) =>
    kind === 'alias'
      ? { station: item, matchedBy: kind, alias: text }
      : { station: item, matchedBy: kind },
  );
}
