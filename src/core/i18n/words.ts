import type { ParseKeys } from 'i18next';

import type { Language } from '../domain/language';
import { stringsIn, type CatalogueName } from './strings';

/** Text that is worded as it is shown, so that it follows the language. */
export type Words = (language: Language) => string;

/** The words of a catalogue entry that takes no values. */
export function wordsFor<Name extends CatalogueName>(
  name: Name,
  key: ParseKeys<Name>,
): Words {
  return (language) =>
    (stringsIn(language, name) as (key: unknown) => string)(key);
}
