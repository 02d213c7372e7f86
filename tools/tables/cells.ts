import { err, ok, type Result } from 'neverthrow';
import { z } from 'zod';

import { toLatinDigits } from '@/core/domain/digits';
import { id } from '@/features/network/domain/bundle-schema';

import { parseDate } from './parse-date';

export type Cell<Value> = z.ZodType<Value, string>;

/** A cell read by a function, whose error says how to write the value. */
export function cell<Value>(
  read: (text: string) => Result<Value, string>,
): Cell<Value> {
  return z.string().transform((text, context) =>
    read(text).match(
      (value) => value,
      (message) => {
        context.addIssue({ code: 'custom', message });
        return z.NEVER;
      },
    ),
  );
}

export function blankOr<Value>(filled: Cell<Value>): Cell<Value | null> {
  return z
    .string()
    .transform((text) => text || null)
    .pipe(filled.nullable());
}

/** Values separated by spaces or commas. */
export function listOf<Value>(item: Cell<Value>): Cell<Value[]> {
  return z
    .string()
    .transform((text) => [...new Set(text.split(/[ ,،;؛|]/).filter(Boolean))])
    .pipe(z.array(item));
}

export function oneOf<Word extends string>(words: readonly Word[]): Cell<Word> {
  const key = (text: string): string => text.toLowerCase().replace('-', '_');
  return cell((text) => {
    const word = words.find((known) => key(known) === key(text));
    return word ? ok(word) : err(`Write one of ${words.join(', ')}`);
  });
}

/** Saving in a Western encoding turns each Persian letter into a question mark. */
function isGarbled(text: string): boolean {
  const count = (marks: RegExp): number => text.match(marks)?.length ?? 0;
  const isMostlyLost = text.includes('??') && count(/\?/g) > count(/\p{L}/gu);
  return isMostlyLost || text.includes('\ufffd');
}

export const textCell = z
  .string()
  .min(1, 'Fill it in')
  .regex(/^\P{Cc}*$/u, 'It holds a control character: type the text again')
  .refine(
    (text) => !isGarbled(text),
    'Its letters were lost in saving: restore the file, and save it as "CSV UTF-8"',
  )
  .refine(
    (text) => !/^#(NAME\?|REF!|VALUE!|DIV\/0!|N\/A)$/.test(text),
    'That is a spreadsheet’s error: type the text again',
  );

export const FORMULA_START = /^\s*[=+\-@]/;

/** A name that the GTFS export carries, whose readers open it in spreadsheets. */
export const nameCell = textCell.refine(
  (text) => !FORMULA_START.test(text),
  'A spreadsheet would run it as a formula: start it with none of = + - @',
);

/** Texts separated by upright bars, since a text may hold a comma. */
export const textsCell = z
  .string()
  .transform((text) => text.split('|').map((each) => each.trim()))
  .transform((texts) => [...new Set(texts.filter(Boolean))])
  .pipe(z.array(textCell));

export const idCell = z
  .string()
  .transform((text) => toLatinDigits(text).toLowerCase())
  .pipe(id);

/** Text such as a route's number or a colour, with its digits made Latin. */
export const codeCell = textCell.transform(toLatinDigits);

function numberIn(text: string): number {
  const plain = toLatinDigits(text)
    .replace(/[,،٫/]/, '.')
    .replace('−', '-');
  return /^[+-]?\d*\.?\d+(e[+-]?\d\d?)?$/i.test(plain) ? Number(plain) : NaN;
}

/** No table holds thousands with a fraction, so any mark is a decimal mark. */
export const decimalCell = cell((text) => {
  const value = numberIn(text);
  return Number.isNaN(value) ? err('Write a number, like 35.7') : ok(value);
});

/** "1.000" could be one or a thousand. */
export const wholeCell = cell((text) => {
  const value = numberIn(text);
  return Number.isSafeInteger(value) && !/\d\D000$/.test(toLatinDigits(text))
    ? ok(value)
    : err('Write a whole number with no separators, like 4');
});

/** Empty means no. */
export const yesNoCell = cell((text) => {
  if (/^(yes|y|true|1|۱|بله|آر[یي])$/i.test(text)) return ok(true);
  if (/^(no|n|false|0|۰|خ[یي]ر|نه|)$/i.test(text)) return ok(false);
  return err('Write yes or no');
});

export const dateCell = cell(parseDate);
