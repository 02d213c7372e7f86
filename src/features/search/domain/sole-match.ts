import type { Bundle, Station } from '@/features/network/domain/bundle';

import { searchStations } from './search-stations';

/** The station that typed text names, when it can name no other. */
export function soleMatch(bundle: Bundle, text: string): Station | undefined {
  const named = searchStations(bundle, text).filter(
    ({ matchedBy }) => matchedBy !== 'address',
  );
  return named.length === 1 ? named[0].station : undefined;
}
