import { nameIn, type Language } from '@/core/domain/language';
import { oncePer } from '@/core/domain/once-per';
import type { Bundle, Station } from '@/features/network/domain/bundle';
import { compareNames } from '@/features/search/domain/alphabetical';
import { find, type Result } from '@/features/search/domain/find';
import { foundStation } from '@/features/search/domain/found';
import {
  stationsAlong,
  stationsFor,
} from '@/features/search/domain/street-stations';

export interface ListedStation {
  readonly station: Station;
  readonly isSimilar: boolean;
  /** What the search found: the station itself, or something that it serves. */
  readonly found: Result;
  /** How far that is. Null for the station itself, and for a street that it is on. */
  readonly metres: number | null;
}

/** Beyond these, a street only shares a word with the one that was meant. */
const MOST_STREETS = 3;
/** Fewer letters start some place near every station. */
const MIN_PLACE_LETTERS = 2;

function stationsOf(bundle: Bundle, found: Result): ListedStation[] {
  const { isSimilar } = found;
  if (found.kind !== 'street')
    return [{ station: found.station, isSimilar, found, metres: found.metres }];
  const { stations, metresOff: metres } = stationsFor(bundle, found.street);
  return stations.map((station) => ({ station, isSimilar, found, metres }));
}

const sortedIn = (language: Language) =>
  oncePer((bundle: Bundle): readonly ListedStation[] => {
    const compare = compareNames(language);
    return [...bundle.stations]
      .sort((a, b) => compare(nameIn(language, a), nameIn(language, b)))
      .flatMap((station) => stationsOf(bundle, foundStation(station)));
  });

const alphabetical = { fa: sortedIn('fa'), en: sortedIn('en') };

/** A street with no station is left out, unless it is the best that was found. */
function withFewStreets(bundle: Bundle, results: Result[]): Result[] {
  const names = new Set<string>();
  return results.filter((found, at) => {
    if (found.kind !== 'street') return true;
    const { street } = found;
    if (names.size === MOST_STREETS || names.has(street.name)) return false;
    names.add(street.name);
    return at === 0 || stationsAlong(bundle, street).length > 0;
  });
}

/**
 * Every station in alphabetical order, or what a query finds, best first. A place
 * stands for its nearest station and a street for those along it. Each station
 * keeps its best find.
 */
export function listStations(
  bundle: Bundle,
  language: Language,
  query: string,
): readonly ListedStation[] {
  if (query.trim() === '') return alphabetical[language](bundle);
  const results = find(bundle, query, {
    findsFacilities: true,
    only: query.trim().length < MIN_PLACE_LETTERS ? 'station' : undefined,
  });
  const best = new Map<Station, ListedStation>();
  for (const found of withFewStreets(bundle, results)) {
    for (const listed of stationsOf(bundle, found)) {
      if (!best.has(listed.station)) best.set(listed.station, listed);
    }
  }
  return [...best.values()];
}
