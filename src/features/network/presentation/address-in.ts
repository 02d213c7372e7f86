import type { Language } from '@/core/domain/language';
import { stringsIn } from '@/core/i18n/strings';

import type { Station } from '../domain/bundle';

/** The address, which says so where only the locality is known. */
export function addressIn(language: Language, station: Station): string {
  const address = language === 'fa' ? station.address : station.addressEn;
  return station.isAddressApproximate
    ? stringsIn(language, 'stations')('approximateAddress', { address })
    : address;
}
