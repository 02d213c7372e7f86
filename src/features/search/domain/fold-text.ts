import { toLatinDigits } from '@/core/domain/digits';
import type { Language } from '@/core/domain/language';

const LETTER_FORMS: Record<string, string> = {
  ي: 'ی',
  ى: 'ی',
  ے: 'ی',
  ك: 'ک',
  ة: 'ه',
  ە: 'ه',
  ھ: 'ه',
  ہ: 'ه',
  ٱ: 'ا',
};

/** Accents, vowel marks, hamza, tatweel, apostrophes and invisible marks. */
const SILENT =
  /[\u0300-\u036f\u064b-\u065f\u0670\u0621\u0640'`‘’ʻʼʾʿ\u00ad\u200d-\u200f]/g;

/**
 * Leaves lower-case Latin and Persian letters and Latin digits, as words with
 * one space between them. Line breaks stay, as words of their own.
 */
export function foldText(text: string): string {
  // Decomposing splits off accents, and the hamza or madda from its seat.
  const letters = toLatinDigits(text.normalize('NFKD'))
    .toLowerCase()
    .replace(SILENT, '')
    .replace(/[يىےكةەھہٱ]/g, (letter) => LETTER_FORMS[letter]);
  return letters
    .replace(
      /(\d+)(?:(?:st|nd|rd|th|om|ام|م)(?![a-zا-ی]))?|\n/g,
      (all, digits) => ` ${digits ?? all} `,
    )
    .replace(/[^a-z0-9ا-غف-وپچژکگی\n]+/g, ' ')
    .replace(/ (?:ye|e|i)(?= [a-z\d])/g, '')
    .trim();
}

export function wordsOf(text: string): string[] {
  return foldText(text).split(/\s+/).filter(Boolean);
}

export function isPersian(word: string): boolean {
  return word >= 'ا';
}

/** A name's script, which is Persian in English too when it has no other. */
export function scriptOf(name: string): Language {
  return /^[^a-z]*[\u0600-\u06ff]/i.test(name) ? 'fa' : 'en';
}
