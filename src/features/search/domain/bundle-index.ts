import { oncePer } from '@/core/domain/once-per';
import type { Bundle, Place, Station } from '@/features/network/domain/bundle';
import { streetsOf, type Street } from '@/features/network/domain/streets';

import { foundPlace, foundStation, foundStreet, type Result } from './found';
import { groupsOf, type Group } from './groups';
import { buildSearchIndex, type Entry } from './search-engine';
import type { TextKind } from './text-index';

export type Item = Result | Group;

type Texts = Partial<Record<TextKind, readonly (string | undefined)[]>>;

/** Brackets say where a thing is, or which of several: "Azimiyeh (Karaj)". */
const BRACKETS = / \(.*\)$/;
/** A street map names its squares and bridges too, which are spots. */
const SPOT = /^(?:میدان|فلکه|پل|چهار ?راه|زیر ?گذر) /;

const textsOfStation = (station: Station): Texts => ({
  name: [station.nameFa, station.nameEn],
  alias: station.aliases,
  address: [station.address, station.addressEn],
});

function textsOf({ name, nameEn, aliases = [] }: Place | Street): Texts {
  const bare = [name, nameEn ?? '', ...aliases]
    .filter((text) => text.endsWith(')'))
    .map((text) => text.replace(BRACKETS, ''));
  return { name: [name, nameEn], alias: [...aliases, ...bare] };
}

const lettersOf = (name: string): string => name.replace(/[ \u200c]/g, '');

/** A square that is a station or a place already is not offered twice. */
function streetsToFind(bundle: Bundle): Street[] {
  const spots = new Set(
    [
      ...bundle.stations.map(({ nameFa }) => nameFa),
      ...bundle.places.map(({ name }) => name),
    ]
      .filter((name) => SPOT.test(name))
      .map(lettersOf),
  );
  return streetsOf(bundle).filter(
    ({ name }) => !(SPOT.test(name) && spots.has(lettersOf(name))),
  );
}

/** Between equal matches, the likelier comes first: interchanges, then known places. */
export const indexOf = oncePer((bundle: Bundle) => {
  const entries: Entry<Item>[] = [];
  function add(item: Item, texts: Texts): void {
    const isStop = ['station', 'line', 'facility'].includes(item.kind);
    const isStreet = item.kind === 'street' && !SPOT.test(item.street.name);
    for (const kind of ['name', 'alias', 'address'] as const) {
      for (const text of texts[kind] ?? []) {
        if (text) entries.push({ item, kind, text, isStop, isStreet });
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
    add(foundPlace(bundle, place), textsOf(place));
  for (const street of streetsToFind(bundle))
    add(foundStreet(street), textsOf(street));
  for (const group of groupsOf(bundle)) add(group, { name: group.names });
  return buildSearchIndex(entries, [city.nameFa, city.nameEn]);
});
