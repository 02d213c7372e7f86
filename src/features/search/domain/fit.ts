import { WORD_ROLES } from './common-words';
import type { Cover } from './cover-query';
import { UNMET } from './extra-words';
import type { Reading } from './readings';
import type { TextIndex, TextKind } from './text-index';
import type { WordRole } from './vocabulary';

/** How much of a name the query is, the closest first. */
export const FIT = {
  /** The whole name, letter for letter. */
  spelt: 0,
  /** The whole name, in another spelling, order or language. */
  said: 1,
  /** The whole name but for its titles and road words. */
  short: 2,
  /** The whole name, by a guess. */
  guessed: 3,
  /** The name accounts for every typed word, and they are most of it. */
  most: 4,
  /** The name accounts for every typed word, and has much more. */
  part: 5,
  similar: 6,
} as const;

export type Fit = (typeof FIT)[keyof typeof FIT];

const FEW_LETTERS = 3;

const FIT_WITHOUT: Partial<Record<WordRole, Fit>> = {
  filler: FIT.said,
  title: FIT.short,
  way: FIT.short,
  spot: FIT.short,
  area: FIT.short,
};

/**
 * Whether the query asks for a kind of place that the name only mentions: a park
 * is not "City Park Central Library". A name's own kind ends it in English and
 * opens it in Persian, and may take two words, as "Palace Complex" does.
 */
function isOfAnotherKind(name: readonly string[], named: number): boolean {
  const isKind = (at: number): boolean => WORD_ROLES.get(name[at]) === 'kind';
  const isNamed = (at: number): boolean => (named & (1 << at)) !== 0;
  const [head, beside] = /[a-z]/.test(name[0])
    ? [name.length - 1, name.length - 2]
    : [0, 1];
  if (!isKind(head) || isNamed(head) || (isNamed(beside) && isKind(beside)))
    return false;
  return name.some((_, at) => isNamed(at) && isKind(at));
}

/** Whether the named words of an address stand together, and are a street. */
function namesAStreet(address: readonly string[], named: number): boolean {
  const [first, last] = [
    31 - Math.clz32(named & -named),
    31 - Math.clz32(named),
  ];
  const isWay = (at: number): boolean => WORD_ROLES.get(address[at]) === 'way';
  return (
    isWay(first) !== isWay(last) &&
    address
      .slice(first, last)
      .every(
        (word, at) =>
          named & (1 << (first + at)) || WORD_ROLES.get(word) === 'title',
      )
  );
}

/** By its letters, leaving aside the words that a whole name may go without. */
function isMostOf(
  name: readonly string[],
  named: number,
  typedLetters: number,
): boolean {
  let [all, given] = [0, 0];
  name.forEach((word, at) => {
    const isNamed = named & (1 << at);
    if (isNamed || !FIT_WITHOUT[WORD_ROLES.get(word) ?? 'plain'])
      all += word.length;
    if (isNamed) given += word.length;
  });
  return Math.min(given, typedLetters) * 2 > all;
}

export function fitOf(
  { words, firstWordOf, letters }: TextIndex,
  reading: Reading,
  { phrase, named, unmet, cost, isUnfinished, isGuess }: Cover,
  { kind, isStop }: { kind: TextKind; isStop: boolean },
): Fit {
  if (reading.isScattered) return FIT.similar;
  if (unmet & UNMET.word || (unmet & UNMET.stop && !isStop)) return FIT.similar;

  const [first, end] = [firstWordOf[phrase], firstWordOf[phrase + 1] - 1];
  // An address mentions much that is only nearby.
  if (kind === 'address') {
    const isSure = !isGuess && !isUnfinished;
    return isSure && namesAStreet(words.slice(first, end), named)
      ? FIT.part
      : FIT.similar;
  }
  let fit: Fit = isUnfinished ? FIT.part : FIT.said;
  for (let at = first; fit < FIT.part && at < end; at++) {
    if (named & (1 << (at - first))) continue;
    const without =
      FIT_WITHOUT[WORD_ROLES.get(words[at]) ?? 'plain'] ?? FIT.part;
    if (without > fit) fit = without;
  }
  // The city's name adds nothing to a whole name, but "Tehran hotel" is no other hotel.
  if (fit === FIT.part && unmet & UNMET.city) return FIT.similar;
  if (
    fit === FIT.part &&
    !isStop &&
    reading.words.length > 1 &&
    isOfAnotherKind(words.slice(first, end), named)
  )
    return FIT.similar;
  const typed = reading.words.join('');
  // So few letters sound like a part of many a name.
  if (fit === FIT.part && cost > 0 && typed.length <= FEW_LETTERS)
    return FIT.similar;
  if (fit === FIT.part)
    return isMostOf(words.slice(first, end), named, typed.length)
      ? FIT.most
      : FIT.part;
  if (isGuess) return FIT.guessed;
  if (fit !== FIT.said) return fit;
  const written = letters.text.slice(
    letters.offsets[first],
    letters.offsets[end],
  );
  return written === typed && !reading.isRetyped ? FIT.spelt : FIT.said;
}
