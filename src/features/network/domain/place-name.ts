import type { Language } from '@/core/domain/language';

import type { Place } from './bundle';

/** A place without an English name keeps its Persian one. */
export function placeNameIn(
  language: Language,
  place: Pick<Place, 'name' | 'nameEn'>,
): string {
  return language === 'en' ? (place.nameEn ?? place.name) : place.name;
}
