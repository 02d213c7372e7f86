import { WORD_ROLES } from './common-words';
import { COST } from './costs';
import { isLoose, type Cover } from './cover-query';
import type { Reading } from './readings';
import { refusalsFor } from './refusals';
import type { TextIndex, TextKind } from './text-index';
import type { WordRole } from './vocabulary';

/** A name that lacks only such words has still been said in full. */
const MINOR_WORD_COST: Partial<Record<WordRole, number>> = {
  filler: 0.25,
  stop: 1,
  title: 1,
  way: 2,
  spot: 2,
  area: 2,
  kind: 3,
  side: 3,
};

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
    // An address opens with the station's own street, and goes on to what is near.
    const wordsCost =
      (cover.isUnfinished ? COST.unfinishedAddress : 0) +
      (cover.named & 1 ? 0 : COST.omittedWord);
    return { wordsCost, partCost: COST.address, namesMajorWord: false };
  }
  const first = index.firstWordOf[cover.phrase];
  const count = index.firstWordOf[cover.phrase + 1] - 1 - first;
  let wordsCost = cover.isUnfinished ? COST.unfinishedWord : 0;
  let partCost = cover.isUnfinished ? COST.prefix : 0;
  let hasMajorWord = false;
  let namesMajorWord = false;
  for (let at = 0; at < count; at++) {
    const role = WORD_ROLES.get(index.words[first + at]);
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
  reading: Reading,
): (cover: Cover, kind: TextKind) => number {
  const refusals = refusalsFor(reading);
  return (cover, kind) => {
    if (reading.isScattered) {
      const isSure = !cover.isGuess && !cover.isUnfinished;
      return isSure ? cover.cost + COST.scattered : Infinity;
    }
    const { wordsCost, partCost, namesMajorWord } = omissionOf(
      index,
      cover,
      kind,
    );
    const isPart = partCost > 0;
    const candidate = { cover, kind, isPart, namesMajorWord };
    if (refusals.some((refuses) => refuses(candidate))) return Infinity;
    return (
      cover.cost +
      wordsCost +
      partCost +
      (kind === 'alias' ? COST.alias : 0) +
      (reading.isRetyped ? COST.otherKeyboard : 0) +
      (isPart && isLoose(cover) ? COST.guessedPart : 0)
    );
  };
}
