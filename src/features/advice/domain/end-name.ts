import { nameIn, type Language } from '@/core/domain/language';
import type { Bundle } from '@/features/network/domain/bundle';
import { placeNameIn } from '@/features/network/domain/place-name';
import { nearestStreet } from '@/features/network/domain/roads-near';

import type { Door } from './doors';
import type { Pin } from './end';

/** A pin with its street, which is looked up once because that decodes every street. */
export function namedPin(bundle: Bundle, pin: Pin): Required<Pin> {
  if (pin.street !== undefined) return { ...pin, street: pin.street };
  const street = nearestStreet(bundle, pin)?.street;
  return {
    ...pin,
    street: street ? { name: street.name, nameEn: street.nameEn } : null,
  };
}

/** A place's or a pin's own name, and otherwise its station's. Null for a pin far from any street. */
export function endName(
  bundle: Bundle,
  { end, place, station }: Door,
  language: Language,
): string | null {
  const named = end.kind === 'pin' ? namedPin(bundle, end.pin).street : place;
  if (named) return placeNameIn(language, named);
  return end.kind === 'pin' ? null : nameIn(language, station);
}
