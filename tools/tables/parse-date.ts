import { getDate, getMonth } from 'date-fns-jalali';
import { newDate } from 'date-fns-jalali/newDate';
import { err, ok, type Result } from 'neverthrow';
import { z } from 'zod';

import { toLatinDigits } from '@/core/domain/digits';

const MONTHS = 'jan feb mar apr may jun jul aug sep oct nov dec'.split(' ');
const FIX = 'Write the year first, like 2027-01-06 or 1405-10-16';

const isoDate = (year: number, month: number, day: number): string =>
  [year, month, day].map((part) => String(part).padStart(2, '0')).join('-');

function fromParts(
  year: number,
  month: number,
  day: number,
): Result<string, string> {
  if (year >= 1350 && year < 1500) {
    const date = newDate(year, month - 1, day, 12);
    if (getMonth(date) !== month - 1 || getDate(date) !== day) {
      return err('The Solar Hijri calendar has no such day');
    }
    return fromParts(date.getFullYear(), date.getMonth() + 1, date.getDate());
  }
  if (year < 1970 || year > 2120) return err(FIX);
  const date = isoDate(year, month, day);
  return z.iso.date().safeParse(date).success
    ? ok(date)
    : err('The calendar has no such day');
}

/**
 * Reads a Gregorian or Solar Hijri date as YYYY-MM-DD. With the year last, the
 * day must be told from the month by a name or by being over 12.
 */
export function parseDate(text: string): Result<string, string> {
  const plain = toLatinDigits(text)
    .toLowerCase()
    .replace(/[t ]0?0:00(:00(\.0+)?)?z?$/, '')
    .replace(/^(\d{4})(\d\d)(\d\d)$/, '$1-$2-$3');
  const parts = plain.split(/[-/., ]+/);
  if (parts.length !== 3) return err(FIX);
  const named = parts.findIndex((part) => MONTHS.includes(part.slice(0, 3)));
  const [first, second, third] = parts.map((part, at) => {
    if (at === named) return MONTHS.indexOf(part.slice(0, 3)) + 1;
    return /^\d+$/.test(part) ? Number(part) : NaN;
  });
  if (Number.isNaN(first + second + third)) return err(FIX);
  if (first > 999) return fromParts(first, second, third);
  if (named === 0 || second > 12) return fromParts(third, first, second);
  if (named === 1 || first > 12 || first === second) {
    return fromParts(third, second, first);
  }
  return err(`The day and the month could be either way round. ${FIX}`);
}

/** Reads a command's --date. */
export function dateOption(text: string): string {
  const date = parseDate(text);
  if (date.isErr()) throw new Error(`--date is "${text}". ${date.error}`);
  return date.value;
}
