import { stringsIn } from '@/core/i18n/strings';

/** The app's catalogues in one language, as `words.planner('plan')`. */
export const wordsIn = (language) =>
  new Proxy({}, { get: (_, name) => stringsIn(language, name) });

export const words = wordsIn('en');
