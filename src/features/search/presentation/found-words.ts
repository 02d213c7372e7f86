import { nameIn, type Language } from '@/core/domain/language';
import { oncePer } from '@/core/domain/once-per';
import { formatsIn } from '@/core/i18n/formats';
import { stringsIn } from '@/core/i18n/strings';
import { placeNameIn } from '@/features/network/domain/place-name';
import { addressIn } from '@/features/network/presentation/address-in';

import type { Found } from '../domain/found';

export interface FoundWords {
  readonly name: string;
  /** The name on the signs, for a reader of English. */
  readonly persianName: string | null;
  /** A place's kind and nearest station, which also tell namesakes apart. */
  readonly whereabouts: string | null;
  /** The alias or address that found it, when its name did not. */
  readonly reason: string | null;
}

function foundNameIn(
  language: Language,
  { place, station }: Pick<Found, 'place' | 'station'>,
): string {
  return place ? placeNameIn(language, place) : nameIn(language, station);
}

function whereaboutsIn(
  language: Language,
  { place, station, metres }: Found,
): string | null {
  if (!place || metres === null) return null;
  const t = stringsIn(language, 'search');
  const formats = formatsIn[language];
  return formats.list([
    place.kind === 'neighbourhood'
      ? t('neighbourhood')
      : stringsIn(language, 'places')(place.category),
    t('nearest', {
      distance: formats.distance(metres),
      station: nameIn(language, station),
    }),
  ]);
}

function reasonIn(
  language: Language,
  { alias, isByAddress, station }: Found,
): string | null {
  if (isByAddress) return addressIn(language, station);
  return alias === undefined
    ? null
    : stringsIn(language, 'search')('alsoCalled', { alias });
}

function wordsFor(language: Language, found: Found): FoundWords {
  const name = foundNameIn(language, found);
  const persianName = foundNameIn('fa', found);
  return {
    name,
    persianName: persianName === name ? null : persianName,
    whereabouts: whereaboutsIn(language, found),
    reason: reasonIn(language, found),
  };
}

const WORDS = {
  fa: oncePer((found: Found) => wordsFor('fa', found)),
  en: oncePer((found: Found) => wordsFor('en', found)),
};

export function foundWordsIn(language: Language, found: Found): FoundWords {
  return WORDS[language](found);
}
