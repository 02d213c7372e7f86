import { partGeneralWords, WORD_ROLES } from './common-words';
import { COST, GUESS_MARGIN } from './costs';
import { wordsOf } from './fold-text';
import { onOtherKeyboards } from './keyboard';

/** One way to take the query. */
export interface Reading {
  readonly words: string[];
  /** It is not worth trying once a match cheaper than this is known. */
  readonly floor: number;
  /** As another keyboard layout would have typed it. */
  readonly isRetyped?: boolean;
  /** Its words may come from different texts of one item. */
  readonly isScattered?: boolean;
  /** With general words parted from the names that they were typed against. */
  readonly isParted?: boolean;
  readonly forgivesSlips?: boolean;
  /** For a name inside a sentence, or beside a word that it lacks. */
  readonly ignoresAnyWord?: boolean;
}

const LINE_NUMBER = /(?:^|\s)(?:line|خط)\s*[\d۰-۹٠-٩](?=\s|$)/gi;
/** The "-e" or "-ye" that joins a word to the next, which is yet to be typed. */
const OPEN_EZAFE = /(\S)[\s-]+(?:ye?|e|i)\s*$/i;
const MIN_LETTERS_FOR_A_FOUND_WORD = 5;
const MIN_LETTERS_FOR_A_RETYPED_SLIP = 7;

/** As typed, with no slip, other keyboard or word thrown away. */
export const isPlain = ({ floor }: Reading): boolean => floor === 0;

/** The plainest reading first. */
export function readingsOf(query: string): Reading[] {
  const closed = query.replace(OPEN_EZAFE, '$1');
  // A line beside a name only says where it is, unless the line is what is sought.
  const withLine = wordsOf(closed);
  const words = wordsOf(closed.replace(LINE_NUMBER, ' '));
  const parted = words.flatMap(partGeneralWords);
  const retyped = [
    ...new Set(onOtherKeyboards(query).map((text) => wordsOf(text).join(' '))),
  ].map((text) => ({ words: text.split(' '), isRetyped: true }));

  return [
    { words, floor: 0 },
    ...(withLine.length > words.length ? [{ words: withLine, floor: 0 }] : []),
    ...(parted.length > words.length
      ? [{ words: parted, isParted: true, floor: COST.prefix }]
      : []),
    ...retyped.map((reading) => ({ ...reading, floor: COST.otherKeyboard })),
    ...(words.length > 1
      ? [{ words, isScattered: true, floor: COST.scattered }]
      : []),
    { words, forgivesSlips: true, floor: COST.likelySlip - GUESS_MARGIN },
    ...retyped
      .filter(
        (reading) =>
          reading.words.join('').length >= MIN_LETTERS_FOR_A_RETYPED_SLIP,
      )
      .map((reading) => ({
        ...reading,
        forgivesSlips: true,
        floor: COST.otherKeyboard + COST.likelySlip,
      })),
    ...(words.length > 1
      ? [{ words, ignoresAnyWord: true, floor: Infinity }]
      : []),
  ];
}

/** Whether a word says "street". A stray letter of another keyboard does not. */
export function isForAStreet(readings: readonly Reading[]): boolean {
  return readings.some(({ words, isRetyped, isParted }) =>
    words.some(
      (word) =>
        WORD_ROLES.get(word) === 'way' &&
        (word.length >= MIN_LETTERS_FOR_A_FOUND_WORD ||
          !(isRetyped || isParted)),
    ),
  );
}
