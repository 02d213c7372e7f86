import { nameIn, type Language } from '@/core/domain/language';
import { oncePer } from '@/core/domain/once-per';
import { formatsIn } from '@/core/i18n/formats';
import { stringsIn } from '@/core/i18n/strings';
import { useLanguage } from '@/core/i18n/use-language';
import type { Bundle } from '@/features/network/domain/bundle';
import type { NearestStation } from '@/features/network/domain/distance';
import { placeNameIn } from '@/features/network/domain/place-name';
import { nearestStreet } from '@/features/network/domain/roads-near';
import type { Street } from '@/features/network/domain/streets';
import { addressIn } from '@/features/network/presentation/address-in';
import { useBundle } from '@/features/network/presentation/use-bundle';

import type { Result } from '../domain/found';
import { stationsFor } from '../domain/street-stations';

export interface FoundWords {
  readonly name: string;
  /** The name on the signs, for a reader of English. */
  readonly persianName: string | null;
  /** Its kind and its stations, which also tell namesakes apart. Null for a station. */
  readonly whereabouts: string | null;
  /** The alias or address that found it, when its name did not. */
  readonly reason: string | null;
}

export function foundNameIn(
  bundle: Bundle,
  language: Language,
  found: Result,
): string {
  if (found.kind === 'street') return placeNameIn(language, found.street);
  if (found.place) return placeNameIn(language, found.place);
  if (!found.pin) return nameIn(language, found.station);
  const t = stringsIn(language, 'route');
  const near = nearestStreet(bundle, found.pin);
  return near
    ? t('pinOn', { street: placeNameIn(language, near.street) })
    : t('pin');
}

function distanceIn(
  language: Language,
  { station, metres }: NearestStation,
): string {
  return stringsIn(language, 'search')('nearest', {
    distance: formatsIn[language].distance(metres),
    station: nameIn(language, station),
  });
}

function stationsOnIn(
  bundle: Bundle,
  language: Language,
  street: Street,
): string {
  const t = stringsIn(language, 'search');
  const { stations, metresOff } = stationsFor(bundle, street);
  if (metresOff !== null)
    return distanceIn(language, { station: stations[0], metres: metresOff });
  const names = stations.map((station) => nameIn(language, station));
  const [first, total] = [names[0], names.length];
  return total === 1
    ? t('oneStation', { station: first })
    : t('manyStations', { total, first, last: names[total - 1] });
}

function whereaboutsIn(
  bundle: Bundle,
  language: Language,
  found: Result,
): string | null {
  if (found.kind === 'street')
    return stationsOnIn(bundle, language, found.street);
  const { place, station, metres } = found;
  if (metres === null) return null;
  const distance = distanceIn(language, { station, metres });
  if (!place) return distance;
  return formatsIn[language].list([
    place.kind === 'neighbourhood'
      ? stringsIn(language, 'search')('neighbourhood')
      : stringsIn(language, 'places')(place.category),
    distance,
  ]);
}

function reasonIn(language: Language, found: Result): string | null {
  if (found.kind === 'station' && found.isByAddress)
    return addressIn(language, found.station);
  const { alias } = found;
  return alias === undefined
    ? null
    : stringsIn(language, 'search')('alsoCalled', { alias });
}

function wordsFor(
  bundle: Bundle,
  language: Language,
  found: Result,
): FoundWords {
  const name = foundNameIn(bundle, language, found);
  const persianName =
    found.kind === 'pin' ? name : foundNameIn(bundle, 'fa', found);
  return {
    name,
    persianName: persianName === name ? null : persianName,
    whereabouts: whereaboutsIn(bundle, language, found),
    reason: reasonIn(language, found),
  };
}

const words = oncePer((bundle: Bundle) => ({
  fa: oncePer((found: Result) => wordsFor(bundle, 'fa', found)),
  en: oncePer((found: Result) => wordsFor(bundle, 'en', found)),
}));

export function useFoundWords(found: Result): FoundWords {
  return words(useBundle())[useLanguage()](found);
}
