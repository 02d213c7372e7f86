import { useStrings } from '@/core/i18n/use-language';
import { positionIn } from '@/features/network/domain/coordinates';
import { useBundle } from '@/features/network/presentation/use-bundle';

/** Why a search for this text has no results. */
export function useWhyNothing(text: string): string {
  const t = useStrings('search');
  return t(positionIn(useBundle(), text) ? 'farAway' : 'nothingFound');
}
