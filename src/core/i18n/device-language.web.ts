import type { Language } from '../domain/language';

/** expo-localization would start up Intl for this, which delays the launch. */
export function deviceLanguage(): Language {
  return /^en\b/.test(navigator.language) ? 'en' : 'fa';
}
