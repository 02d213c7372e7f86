import type { Language } from '@/core/domain/language';
import { stringsIn } from '@/core/i18n/strings';
import type { Bundle } from '@/features/network/domain/bundle';

import type { Door } from '../domain/doors';
import { endName } from '../domain/end-name';

/** What an end is called. Where the rider stands goes by its station, so that shared text holds no position. */
export function endWords(
  bundle: Bundle,
  door: Door,
  language: Language,
): string {
  const name = endName(bundle, door, language);
  if (door.end.kind !== 'pin' && name) return name;
  const t = stringsIn(language, 'route');
  return name ? t('pinOn', { street: name }) : t('pin');
}
