import { COST } from './costs';
import { isLoose, type Cover } from './cover-query';
import type { Reading } from './readings';
import type { TextKind } from './text-index';

export interface Candidate {
  readonly cover: Cover;
  readonly kind: TextKind;
  /** The query is only a part of the text. */
  readonly isPart: boolean;
  /** It names a word that is not a general one. */
  readonly namesMajorWord: boolean;
}

/** True of a match whose liberties together make it likelier chance than intent. */
type Refusal = (candidate: Candidate) => boolean;

/** Fewer letters than these would match too much by chance. */
const MIN_LETTERS = {
  guess: 5,
  retypedPart: 4,
  address: 3,
  looseAddress: 4,
  guessedAddress: 6,
};

const namesOneWord = ({ named }: Cover): boolean => (named & (named - 1)) === 0;

/** Parting a word was a guess already, and leaves no room for a second. */
const guessesAtPartedWords: Refusal = ({ cover, isPart }) =>
  cover.cost >= COST.otherVowel || (isPart && isLoose(cover));

/** With a word thrown away, the start of another is too little to go on. */
const keepsHalfAWord: Refusal = ({ cover }) => cover.isUnfinished;

/** "Eiffel Tower" is not like every tower. */
const keepsOneGeneralWord: Refusal = ({ cover, namesMajorWord }) =>
  namesOneWord(cover) && !namesMajorWord;

/** Many names share one word, or a few general ones, with any sentence. */
const keepsAScrapOfTheName: Refusal = ({ cover, isPart, namesMajorWord }) =>
  isPart && (namesOneWord(cover) || !namesMajorWord);

/** Addresses hold so many words that a loose match needs more to go on. */
const isTooShortForAnAddress =
  (letters: number): Refusal =>
  ({ cover: { cost, isGuess, isUnfinished }, kind }) => {
    if (kind !== 'address') return false;
    if (isGuess) return letters < MIN_LETTERS.guessedAddress;
    const isExact = cost === 0 && !isUnfinished;
    return letters < (isExact ? MIN_LETTERS.address : MIN_LETTERS.looseAddress);
  };

/** A few letters are one slip from some part of many a text. */
const guessesAtLessThanAName: Refusal = ({ cover, kind, isPart }) =>
  isLoose(cover) && (isPart || kind !== 'name');

/** Keys from the wrong layout are noise, unless every one is accounted for. */
const retypesIntoLooseEnds: Refusal = ({ cover }) =>
  cover.isUnfinished && cover.unmet !== 0;

const retypesIntoAWeakPart =
  (letters: number): Refusal =>
  ({ cover, isPart }) =>
    isPart && (cover.isGuess || letters < MIN_LETTERS.retypedPart);

/** The wrong layout and a slip at once are left to a later, dearer reading. */
const retypesIntoAGuess: Refusal = ({ cover }) => cover.isGuess;

/** A few keys spell something in the other layout by chance, unless exactly. */
const retypesIntoAnotherSpelling: Refusal = ({ cover }) => cover.cost > 0;

/** The refusals that hold for one way to take the query. */
export function refusalsFor(reading: Reading): Refusal[] {
  const { isParted, ignoresAnyWord, isRetyped, forgivesSlips } = reading;
  const typed = reading.words.join('');
  const isShort = typed.length < MIN_LETTERS.guess && !/\d/.test(typed);
  return [
    isParted && guessesAtPartedWords,
    ignoresAnyWord && keepsHalfAWord,
    ignoresAnyWord && keepsOneGeneralWord,
    ignoresAnyWord && keepsAScrapOfTheName,
    isTooShortForAnAddress(typed.length),
    isShort && guessesAtLessThanAName,
    isRetyped && retypesIntoLooseEnds,
    isRetyped && retypesIntoAWeakPart(typed.length),
    isRetyped && !forgivesSlips && retypesIntoAGuess,
    isRetyped && isShort && retypesIntoAnotherSpelling,
  ].filter((refusal) => typeof refusal === 'function');
}
