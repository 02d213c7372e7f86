import { toLatinDigits } from '@/core/domain/digits';
import {
  LAST_SERVICE_MINUTE,
  MINUTES_PER_DAY,
  type ServiceTime,
} from '@/core/domain/minutes';

import { parseTime } from '../tables/parse-time';
import { SERVICE_DAY_START } from '../tables/train';
import { lettersOf } from './letters-of';
import type { SheetCell } from './read-workbook';

type Kind = (cell: SheetCell) => boolean;

export function timeIn({ value }: SheetCell): ServiceTime | null {
  if (typeof value === 'string') return parseTime(value);
  // Sums of fractions fall just short of the minute, so never truncate.
  const time = Math.round(value * MINUTES_PER_DAY);
  return time >= 0 && time <= LAST_SERVICE_MINUTE ? time : null;
}

/** Tells a train's time from a run time, a headway or a row's number. */
export const isDaytime: Kind = (cell) => {
  const time = timeIn(cell) ?? 0;
  return time >= SERVICE_DAY_START && time < MINUTES_PER_DAY;
};

/** A run time or a headway, from which the operator sums the trains' times. */
export const isDuration: Kind = (cell) =>
  (timeIn(cell) ?? Infinity) < SERVICE_DAY_START;

/** A train's number, or a headway in minutes. */
export const isCount: Kind = ({ value }) =>
  /^\d{1,4}$/.test(toLatinDigits(String(value)));

export const isDash: Kind = ({ value }) => /^[-–—]+$/.test(String(value));

/** A spreadsheet counts days from 1900, so this is a date since 1982. */
export const holdsDate: Kind = ({ value }) =>
  typeof value === 'number' && value > 30_000;

function isOneOf(words: string): Kind {
  const known = new Set(words.split('|').map(lettersOf));
  return ({ value }) =>
    typeof value === 'string' && known.has(lettersOf(value));
}

export const isExpressMark = isOneOf('exp|express|تندرو|اکسپرس|سریع السیر');

/** The heading of a column that is no station. */
export const isHeading = isOneOf(
  'هدوی|هدوی exp|ردیف|شماره|شماره قطار|نوع قطار|توضیحات|headway',
);
