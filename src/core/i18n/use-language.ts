import { createContext, use } from 'react';

import type { Language } from '../domain/language';
import { formatsIn, type Formats } from './formats';
import { stringsIn, type CatalogueName, type Strings } from './strings';

export const LanguageContext = createContext<Language>('fa');

export function useLanguage(): Language {
  return use(LanguageContext);
}

export function useStrings<Name extends CatalogueName>(
  name: Name,
): Strings<Name> {
  return stringsIn(useLanguage(), name);
}

export function useFormats(): Formats {
  return formatsIn[useLanguage()];
}
