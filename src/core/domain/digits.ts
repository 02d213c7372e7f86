import type { Language } from './language';

const PERSIAN_DIGITS = '۰۱۲۳۴۵۶۷۸۹';

/** Turns Persian and Arabic digits into Latin ones, and keeps the rest. */
export function toLatinDigits(text: string): string {
  // Both sets start at a multiple of 16, so the low bits are the digit.
  return text.replace(/[۰-۹٠-٩]/g, (digit) => String(digit.charCodeAt(0) % 16));
}

/** Writes Latin digits as the language's own. */
export function digitsIn(language: Language, value: string | number): string {
  const text = String(value);
  if (language === 'en') return text;
  return text
    .replace(/(\d)\.(?=\d)/g, '$1٫')
    .replace(/\d/g, (digit) => PERSIAN_DIGITS[Number(digit)]);
}
