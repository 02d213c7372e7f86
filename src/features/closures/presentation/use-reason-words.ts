import { useLanguage } from '@/core/i18n/use-language';
import { useBundle } from '@/features/network/presentation/use-bundle';
import { useToday } from '@/features/network/presentation/use-today';

import { reasonWords, type ReasonWords } from './reason-words';

export function useReasonWords(): ReasonWords {
  return reasonWords(useBundle(), useLanguage(), useToday());
}
