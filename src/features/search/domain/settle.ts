import type { Bundle } from '@/features/network/domain/bundle';

import type { Found } from './found';
import { NO_CLAIM, rank } from './rank';

/**
 * What typed text means without a tap: the one thing that it names in full, or
 * the only result that is more than similar. Null when the rider must choose.
 */
export function settle(bundle: Bundle, text: string): Found | null {
  const sure = rank(bundle, text).filter(({ found }) => !found.isSimilar);
  if (sure.length <= 1) return sure.at(0)?.found ?? null;

  const best = sure.reduce(
    (least, { claim }) => Math.min(least, claim),
    NO_CLAIM,
  );
  const [named, namesake] = sure.filter(({ claim }) => claim === best);
  if (best === NO_CLAIM || namesake) return null;
  // "Azadi" is Shademan's old name, but riders mean Meydan-e Azadi, listed first.
  return named.found.station === sure[0].found.station ? named.found : null;
}
