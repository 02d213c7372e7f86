import { nameIn, type Language } from '@/core/domain/language';
import { oncePer } from '@/core/domain/once-per';
import type { Bundle } from '@/features/network/domain/bundle';
import { compareNames } from '@/features/search/domain/alphabetical';
import {
  searchStations,
  type StationMatch,
} from '@/features/search/domain/search-stations';

const sortedIn = (language: Language) =>
  oncePer((bundle: Bundle): readonly StationMatch[] => {
    const compare = compareNames(language);
    return [...bundle.stations]
      .sort((a, b) => compare(nameIn(language, a), nameIn(language, b)))
      .map((station) => ({ station, matchedBy: 'name' }));
  });

const alphabetical = { fa: sortedIn('fa'), en: sortedIn('en') };

/** Every station in alphabetical order, or what a query finds, best first. */
export function listStations(
  bundle: Bundle,
  language: Language,
  query: string,
): readonly StationMatch[] {
  return query.trim() === ''
    ? alphabetical[language](bundle)
    : searchStations(bundle, query);
}
