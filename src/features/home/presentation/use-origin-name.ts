import { nameIn } from '@/core/domain/language';
import { useLanguage, useStrings } from '@/core/i18n/use-language';
import { walkAt } from '@/features/advice/domain/doors';
import { endWords } from '@/features/advice/presentation/end-words';
import type { Reach } from '@/features/map/domain/reach';

/** Where travel times count from: a point if its walk is in them, and otherwise its station. */
export function useOriginName({ disruptions, origin }: Reach): string {
  const t = useStrings('map');
  const language = useLanguage();
  if (walkAt(origin, origin.station)?.kind !== 'walk')
    return nameIn(language, origin.station);
  return origin.end.kind === 'rider'
    ? t('whereYouAre')
    : endWords(disruptions.bundle, origin, language);
}
