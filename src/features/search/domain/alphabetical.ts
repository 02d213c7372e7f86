import { toLatinDigits } from '@/core/domain/digits';
import type { Language } from '@/core/domain/language';

const DIGITS = '0123456789';
const PERSIAN = 'آابپتثجچحخدذرزژسشصضطظعغفقکگلمنوهی';
const LATIN = 'abcdefghijklmnopqrstuvwxyz';

/** A space comes first, which orders names word by word. */
const ALPHABETS: Record<Language, string> = {
  fa: ` ${DIGITS}${PERSIAN}${LATIN}`,
  en: ` ${DIGITS}${LATIN}${PERSIAN}`,
};

/** A hamza is filed with alef, and a half-space or hyphen parts two words. */
const FILED_AS: Record<string, string> = {
  ء: 'ا',
  أ: 'ا',
  إ: 'ا',
  ئ: 'ا',
  ؤ: 'ا',
  ي: 'ی',
  ك: 'ک',
  '\u200c': ' ',
  '-': ' ',
};

/** Numbers are padded to this many digits, so that 2 comes before 10. */
const NUMBER_WIDTH = 6;

/** Orders names as the language's dictionaries do, and numbers by their size. */
export function compareNames(
  language: Language,
): (a: string, b: string) => number {
  const alphabet = ALPHABETS[language];
  const keys = new Map<string, string>();
  const keyOf = (name: string): string => {
    let key = keys.get(name);
    if (key === undefined) {
      const padded = toLatinDigits(name).replace(/\d+/g, (number) =>
        number.padStart(NUMBER_WIDTH, '0'),
      );
      const ranks = [...padded.toLowerCase()]
        .map((letter) => alphabet.indexOf(FILED_AS[letter] ?? letter))
        .filter((rank) => rank >= 0);
      key = String.fromCharCode(...ranks);
      keys.set(name, key);
    }
    return key;
  };
  return (a, b) => Number(keyOf(a) > keyOf(b)) - Number(keyOf(a) < keyOf(b));
}
