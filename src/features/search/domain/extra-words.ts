import { COST } from './costs';
import type { TypedRun } from './find-variants';
import type { WordRole } from './vocabulary';

/** A bit for each kind of typed word that a name may fail to account for. */
export const UNMET = {
  stop: 1,
  city: 2,
  word: 4,
  streetWord: 8,
  area: 16,
} as const;

/** Words that suit one kind of thing, and that any other's name lacks. */
export const OF_ONE_KIND = UNMET.streetWord | UNMET.area;

/** The price of passing over a typed word that the name lacks. */
export interface ExtraWord {
  readonly cost: number;
  readonly isGuess: boolean;
  readonly unmet: number;
}

const TITLE = { cost: COST.extraTitle, isGuess: true, unmet: UNMET.word };
/** Maps and signs give a street with its title and "Street", or without them. */
const STREET_WORD = { ...TITLE, isGuess: false, unmet: UNMET.streetWord };

const BY_ROLE: Partial<Record<WordRole, ExtraWord>> = {
  filler: { cost: COST.extraFiller, isGuess: false, unmet: 0 },
  stop: { cost: COST.extraFiller, isGuess: false, unmet: UNMET.stop },
  title: STREET_WORD,
  way: STREET_WORD,
  spot: TITLE,
  area: { ...STREET_WORD, unmet: UNMET.area },
};

/** The cheapest way to pass over a run of the query, if it may be. */
export function asExtraWord(
  { words, meanings }: TypedRun,
  impliedWords: readonly string[],
  ignoresAnyWord: boolean,
): ExtraWord | undefined {
  const ways = meanings.flatMap(({ role, cost, isUnfinished }) => {
    const way = BY_ROLE[role];
    if (!way) return [];
    // Half a word may be the start of a longer name just as well.
    const base = isUnfinished && role !== 'way' ? TITLE : way;
    return [{ ...base, cost: base.cost + cost }];
  });
  if (impliedWords.includes(words.join('')))
    ways.push({ ...TITLE, unmet: UNMET.city });
  if (ignoresAnyWord && words.length === 1)
    ways.push({ ...TITLE, cost: COST.extraWord });
  return ways.sort((a, b) => a.cost - b.cost).at(0);
}
