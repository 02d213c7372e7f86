import { findBySound } from './find-by-sound';
import { findSlips } from './find-slips';
import { findSpelt, stagedTextIndex } from './text-index';
import type { WordRole } from './vocabulary';
import { ENTRIES } from './vocabulary';

interface Term {
  readonly word: string;
  readonly role: WordRole;
  readonly synonyms: string[];
}

/** A general word that part of a query may be. */
export interface Meaning extends Term {
  readonly cost: number;
  readonly isGuess: boolean;
  readonly isUnfinished: boolean;
}

const MIN_SOUND_LETTERS = 4;
const MIN_SLIP_LETTERS = 5;
const MIN_UNFINISHED_LETTERS = 3;
const UNFINISHED_COST = 2;
const PLURAL = /(?:ies|s|های?)$/;

const TERMS = (Object.keys(ENTRIES) as WordRole[]).flatMap((role) =>
  ENTRIES[role].flatMap((entry) => {
    const synonyms = entry.split(' ');
    return synonyms.map((word): Term => ({ word, role, synonyms }));
  }),
);
const TERM_INDEX = stagedTextIndex(() => TERMS.map(({ word }) => word)).of(
  TERMS,
);

/** The role of each general word, by its folded spelling. */
export const WORD_ROLES: ReadonlyMap<string, WordRole> = new Map(
  TERMS.map(({ word, role }) => [word, role]),
);

/** The general words that the typed ones may be, the cheapest for each entry. */
export function meaningsOf(
  words: string[],
  mayBeUnfinished: boolean,
  forgivesSlips: boolean,
): Meaning[] {
  const typed = words.join('');
  const takesPrefix = mayBeUnfinished && typed.length >= MIN_UNFINISHED_LETTERS;
  const hits = findSpelt(TERM_INDEX, typed);
  const singular = typed.replace(PLURAL, (end) => (end === 'ies' ? 'y' : ''));
  if (singular !== typed && singular.length >= MIN_UNFINISHED_LETTERS)
    hits.push(
      ...findSpelt(TERM_INDEX, singular).filter((hit) => !hit.isUnfinished),
    );
  if (hits.every((hit) => hit.isUnfinished)) {
    if (typed.length >= MIN_SOUND_LETTERS)
      hits.push(...findBySound(TERM_INDEX, words, false));
    if (forgivesSlips && typed.length >= MIN_SLIP_LETTERS) {
      hits.push(...findSlips(TERM_INDEX, typed, false));
    }
  }

  const meanings = new Map<string[], Meaning>();
  for (const hit of hits) {
    if (hit.isUnfinished && !takesPrefix) continue;
    const term = TERMS[TERM_INDEX.phraseOf[hit.first]];
    const cost = hit.isUnfinished ? UNFINISHED_COST : hit.cost;
    if (cost < (meanings.get(term.synonyms)?.cost ?? Infinity)) {
      const { isGuess, isUnfinished } = hit;
      meanings.set(term.synonyms, { ...term, cost, isGuess, isUnfinished });
    }
  }
  return [...meanings.values()];
}

/** Parts a general word from the name that it was typed against. */
export function partGeneralWords(word: string): string[] {
  const isGeneral = (part: string): boolean => WORD_ROLES.has(part);
  for (let length = word.length - 2; length >= 3; length--) {
    const [head, tail] = [word.slice(0, length), word.slice(-length)];
    if (isGeneral(head)) return [head, ...partGeneralWords(word.slice(length))];
    if (isGeneral(tail))
      return [...partGeneralWords(word.slice(0, -length)), tail];
  }
  return [word];
}
