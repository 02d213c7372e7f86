import type { Bundle, Place, Station } from '@/features/network/domain/bundle';
import { streetsOf, type Street } from '@/features/network/domain/streets';

import { UNMET } from './extra-words';
import {
  foundPlace,
  foundStation,
  foundStreet,
  type Found,
  type FoundStreet,
  type Result,
} from './found';
import { groupsOf, type Group } from './groups';
import { stagedSearchIndex, type Entry } from './search-engine';
import type { TextKind } from './text-index';

export type Item = Result | Group;

export const isGroup = (item: Item): item is Group => 'members' in item;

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

function wordsSuiting(item: Item): number {
  if (item.kind === 'street')
    return SPOT.test(item.street.name) ? 0 : UNMET.streetWord;
  const isArea = item.kind === 'place' && item.place?.kind === 'neighbourhood';
  return isArea ? UNMET.area : 0;
}

const STOPS: Item['kind'][] = ['station', 'line', 'facility'];
const TEXT_KINDS = ['name', 'alias', 'address'] as const;

function entriesOf<Indexed extends Item>(
  items: readonly (readonly [Indexed, Texts])[],
): Entry<Indexed>[] {
  const entries: Entry<Indexed>[] = [];
  for (const [item, texts] of items) {
    const isStop = STOPS.includes(item.kind);
    const suits = wordsSuiting(item);
    const isWholeOnly = isGroup(item);
    for (const kind of TEXT_KINDS) {
      for (const text of texts[kind] ?? []) {
        if (text)
          entries.push({ item, kind, text, isStop, suits, isWholeOnly });
      }
    }
  }
  return entries;
}

/** Between equal matches, the likelier comes first: interchanges, then known places. */
function pointEntries(bundle: Bundle): Entry<Found | Group>[] {
  const { stations, places } = bundle;
  return entriesOf<Found | Group>([
    ...[...stations]
      .sort((a, b) => b.lineIds.length - a.lineIds.length)
      .map((each) => [foundStation(each), textsOfStation(each)] as const),
    ...[
      ...places.filter(({ kind }) => kind),
      ...places.filter(({ kind }) => !kind),
    ].map((place) => [foundPlace(bundle, place), textsOf(place)] as const),
    ...groupsOf(bundle).map((group) => [group, { name: group.names }] as const),
  ]);
}

function streetEntries(bundle: Bundle): Entry<FoundStreet>[] {
  return entriesOf(
    streetsToFind(bundle).map((street) => [
      foundStreet(street),
      textsOf(street),
    ]),
  );
}

const cityNames = ({ city }: Bundle): string[] => [city.nameFa, city.nameEn];

export const pointIndex = stagedSearchIndex(pointEntries, cityNames);
/** Apart, since among so many names a mistyped station is often some street. */
export const streetIndex = stagedSearchIndex(streetEntries, cityNames);
