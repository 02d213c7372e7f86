import { oncePer } from '@/core/domain/once-per';
import type { Bundle, Place, Station } from '@/features/network/domain/bundle';

import { foundPlace, foundStation, type Found } from './found';
import type { TextKind } from './price-cover';
import { buildSearchIndex, type Entry } from './search-engine';

type Texts = Partial<Record<TextKind, readonly (string | undefined)[]>>;

const textsOfStation = (station: Station): Texts => ({
  name: [station.nameFa, station.nameEn],
  alias: station.aliases,
  address: [station.address, station.addressEn],
});

const textsOfPlace = ({ name, nameEn, aliases }: Place): Texts => ({
  name: [name, nameEn],
  alias: aliases,
});

/** Between equal matches, the likelier comes first: interchanges, then known places. */
export const indexOf = oncePer((bundle: Bundle) => {
  const entries: Entry<Found>[] = [];
  function add(item: Found, texts: Texts): void {
    const isStop = item.kind === 'station';
    for (const kind of ['name', 'alias', 'address'] as const) {
      for (const text of texts[kind] ?? []) {
        if (text !== undefined) entries.push({ item, kind, text, isStop });
      }
    }
  }

  const { stations, places, city } = bundle;
  for (const station of [...stations].sort(
    (a, b) => b.lineIds.length - a.lineIds.length,
  ))
    add(foundStation(station), textsOfStation(station));
  for (const place of [
    ...places.filter(({ kind }) => kind),
    ...places.filter(({ kind }) => !kind),
  ])
    add(foundPlace(bundle, place), textsOfPlace(place));
  return buildSearchIndex(entries, [city.nameFa, city.nameEn]);
});
