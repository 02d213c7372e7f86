import { nameIn, type Language } from '@/core/domain/language';
import { oncePer } from '@/core/domain/once-per';
import type { Bundle, Station } from '@/features/network/domain/bundle';
import { compareNames } from '@/features/search/domain/alphabetical';
import { find, type Found } from '@/features/search/domain/find';
import { foundStation } from '@/features/search/domain/found';

const sortedIn = (language: Language) =>
  oncePer((bundle: Bundle): readonly Found[] => {
    const compare = compareNames(language);
    return [...bundle.stations]
      .sort((a, b) => compare(nameIn(language, a), nameIn(language, b)))
      .map(foundStation);
  });

const alphabetical = { fa: sortedIn('fa'), en: sortedIn('en') };

/**
 * Every station in alphabetical order, or what a query finds, best first.
 * A place stands for its nearest station, and each station keeps its best find.
 */
export function listStations(
  bundle: Bundle,
  language: Language,
  query: string,
): readonly Found[] {
  if (query.trim() === '') return alphabetical[language](bundle);
  const best = new Map<Station, Found>();
  for (const found of find(bundle, query)) {
    if (!best.has(found.station)) best.set(found.station, found);
  }
  return [...best.values()];
}
