import { getLocales } from 'expo-localization';

import type { Language } from '../domain/language';

/** The device's language where the app speaks it, and else Persian. */
export function deviceLanguage(): Language {
  return getLocales()[0]?.languageCode === 'en' ? 'en' : 'fa';
}
