import type { Bundle } from '@/features/network/domain/bundle';

import { FIT } from './fit';
import type { Found } from './found';
import { NO_CLAIM } from './order';
import { rank } from './rank';

/**
 * What typed text means without a tap: the one thing that it names in full, or
 * the only sure result if it is most of that name. Null when the rider must
 * choose, as they always must on a street.
 */
export function settle(bundle: Bundle, text: string): Found | null {
  const sure = rank(bundle, text).filter(({ found }) => !found.isSimilar);
  const first = sure.at(0);
  if (!first || first.found.kind === 'street') return null;
  if (sure.length === 1) return first.fit <= FIT.most ? first.found : null;

  const best = sure.reduce(
    (least, { claim }) => Math.min(least, claim),
    NO_CLAIM,
  );
  const [{ found }, namesake] = sure.filter(({ claim }) => claim === best);
  if (best === NO_CLAIM || namesake || found.kind === 'street') return null;
  // "Azadi" is Shademan's old name, but riders mean Meydan-e Azadi, listed first.
  return found.station === first.found.station ? found : null;
}
