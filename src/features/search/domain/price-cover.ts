import { wordRoles } from './common-words';
import { COST } from './costs';
import type { Cover } from './cover-query';
import type { Reading } from './readings';
import type { TextIndex } from './text-index';
import type { WordRole } from './vocabulary';

export type TextKind = 'name' | 'alias' | 'address';

/** A name that lacks only such words has still been said in full. */
const MINOR_WORD_COST: Partial<Record<WordRole, number>> = {
  filler: 0.25,
  stop: 1,
  title: 1,
  road: 2,
  kind: 3,
};

/** Fewer letters than these would match too much by chance. */
const MIN_LETTERS = { retypedPart: 4, guess: 5 };

/** Addresses hold so many words that a loose match needs more to go on. */
function fewestForAddress({ cost, isGuess, isUnfinished }: Cover): number {
  if (isGuess) return 6;
  return cost > 0 || isUnfinished ? 4 : 3;
}

/** A guess that takes more than the start of a word that sounds the same. */
export const isLoose = ({ isGuess, cost }: Cover): boolean =>
  isGuess && cost > COST.sound;

interface Omission {
  /** For the words that the query leaves out. */
  readonly wordsCost: number;
  /** For being only a part of the text, or else 0. */
  readonly partCost: number;
  /** It names a word that is not a general one. */
  readonly namesMajorWord: boolean;
}

function omissionOf(index: TextIndex, cover: Cover, kind: TextKind): Omission {
  if (kind === 'address') {
    const wordsCost = cover.isUnfinished ? COST.unfinishedAddress : 0;
    return { wordsCost, partCost: COST.address, namesMajorWord: false };
  }
  const roles = wordRoles();
  const first = index.firstWordOf[cover.phrase];
  const count = index.firstWordOf[cover.phrase + 1] - 1 - first;
  let wordsCost = cover.isUnfinished ? COST.unfinishedWord : 0;
  let partCost = cover.isUnfinished ? COST.prefix : 0;
  let hasMajorWord = false;
  let namesMajorWord = false;
  for (let at = 0; at < count; at++) {
    const role = roles.get(index.words[first + at]);
    const minorCost = MINOR_WORD_COST[role ?? 'plain'];
    // A name made of general words alone is told by its last one.
    const isMajor: boolean =
      minorCost === undefined || (at === count - 1 && !hasMajorWord);
    hasMajorWord ||= isMajor;
    if (cover.named & (1 << at)) {
      namesMajorWord ||= role === undefined;
      continue;
    }
    wordsCost += minorCost ?? COST.omittedWord;
    if (!isMajor) continue;
    const isAfterQuery = (cover.named & ((1 << at) - 1)) !== 0;
    partCost = Math.max(partCost, isAfterQuery ? COST.prefix : COST.innerWords);
  }
  return { wordsCost, partCost, namesMajorWord };
}

/**
 * Gives a function for the whole cost of a match by one reading: Infinity
 * where its liberties together make it more likely chance than intent.
 */
export function pricerFor(
  index: TextIndex,
  {
    words,
    isRetyped,
    isScattered,
    isParted,
    forgivesSlips,
    ignoresAnyWord,
  }: Reading,
): (cover: Cover, kind: TextKind) => number {
  const letters = words.join('').length;
  const isShort = letters < MIN_LETTERS.guess && !/\d/.test(words.join(''));

  return (cover, kind) => {
    if (isScattered) {
      const isSure = !cover.isGuess && !cover.isUnfinished;
      return isSure ? cover.cost + COST.scattered : Infinity;
    }
    const { wordsCost, partCost, namesMajorWord } = omissionOf(
      index,
      cover,
      kind,
    );
    const isPart = partCost > 0;

    if (
      isParted &&
      (cover.cost >= COST.otherVowel || (isPart && isLoose(cover)))
    )
      return Infinity;
    if (ignoresAnyWord) {
      const namesOneWord = (cover.named & (cover.named - 1)) === 0;
      if (cover.isUnfinished) return Infinity;
      if (namesOneWord && !namesMajorWord) return Infinity;
      if (isPart && (namesOneWord || !namesMajorWord)) return Infinity;
    }
    if (kind === 'address' && letters < fewestForAddress(cover))
      return Infinity;
    if (isShort && isLoose(cover) && (isPart || kind !== 'name'))
      return Infinity;
    if (isRetyped) {
      if (cover.isUnfinished && cover.unmet) return Infinity;
      if (isPart && (cover.isGuess || letters < MIN_LETTERS.retypedPart))
        return Infinity;
      if (cover.isGuess && !forgivesSlips) return Infinity;
      if (isShort && cover.cost > 0) return Infinity;
    }
    return (
      cover.cost +
      wordsCost +
      partCost +
      (kind === 'alias' ? COST.alias : 0) +
      (isRetyped ? COST.otherKeyboard : 0) +
      (isPart && isLoose(cover) ? COST.guessedPart : 0)
    );
  };
}
