import type { Language } from '@/core/domain/language';

const ALPHABETS: Record<Language, string> = {
  fa: ' ۰۱۲۳۴۵۶۷۸۹آابپتثجچحخدذرزژسشصضطظعغفقکگلمنوهی',
  en: ' 0123456789abcdefghijklmnopqrstuvwxyz',
};

/** Orders names as the language's dictionaries do, word by word. */
export function compareNames(
  language: Language,
): (a: string, b: string) => number {
  const alphabet = ALPHABETS[language];
  const keyOf = (name: string): string =>
    [...name.toLowerCase()]
      .map((letter) => alphabet.indexOf(letter))
      .filter((rank) => rank >= 0)
      .map((rank) => String.fromCharCode(rank))
      .join('');
  return (a, b) => Number(keyOf(a) > keyOf(b)) - Number(keyOf(a) < keyOf(b));
}
