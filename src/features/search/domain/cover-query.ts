import { COST } from './costs';
import { OF_ONE_KIND, UNMET, type ExtraWord } from './extra-words';
import { hitsNeeded, stepsOf, type StepOptions } from './steps';
import type { Hit, TextIndex } from './text-index';

/** One way to account for the query's words so far. */
export interface Cover {
  /** The phrase of the last word matched. */
  readonly phrase: number;
  /** A bit for each of that phrase's words that the query names. */
  readonly named: number;
  readonly cost: number;
  readonly isUnfinished: boolean;
  readonly isGuess: boolean;
  /** The bits of `UNMET`, for typed words that the phrase does not hold. */
  readonly unmet: number;
}

/** A guess that takes more than the start of a word that sounds the same. */
export const isLoose = ({ isGuess, cost }: Cover): boolean =>
  isGuess && cost > COST.sound;

export interface CoverOptions extends StepOptions {
  /** For each phrase, its group. A cover stays within one group. */
  readonly groupOf?: readonly number[];
  /** Whether a phrase is worth covering. Without it, all are. */
  readonly admits?: (phrase: number) => boolean;
}

const NO_PHRASE = -1;

const NOTHING: Cover = {
  phrase: NO_PHRASE,
  named: 0,
  cost: 0,
  isUnfinished: false,
  isGuess: false,
  unmet: 0,
};

/** An unfinished word is a likelier reading than a guess. */
const burdenOf = (cover: Cover): number =>
  cover.cost +
  (cover.isUnfinished || cover.isGuess ? COST.prefix : 0) +
  (cover.unmet & UNMET.word ? COST.slip : 0) +
  (cover.unmet & OF_ONE_KIND ? COST.prefix : 0);

function keepCheaper(
  covers: Map<number, Cover>,
  group: number,
  cover: Cover,
): void {
  const rival = covers.get(group);
  if (!rival || burdenOf(cover) < burdenOf(rival)) covers.set(group, cover);
}

/**
 * For each phrase that can account for every word of the query, in any order,
 * the cheapest way to do so.
 */
export function coverQuery(
  index: TextIndex,
  words: string[],
  options: CoverOptions,
): Cover[] {
  const { groupOf, admits } = options;
  const groupAt = ({ first }: Hit): number =>
    groupOf ? groupOf[index.phraseOf[first]] : index.phraseOf[first];
  const stepsFrom = stepsOf(index, words, options);
  const needed = hitsNeeded(words, stepsFrom);
  if (needed?.length === 0) return [];
  const possible = needed && new Set(needed.map(groupAt));

  // reached[n] holds the covers of the first n words, by group.
  const reached = [
    new Map([[NO_PHRASE, NOTHING]]),
    ...words.map(() => new Map<number, Cover>()),
  ];

  const extend = (from: number, to: number, hit: Hit): void => {
    const phrase = index.phraseOf[hit.first];
    if (admits && !admits(phrase)) return;
    const group = groupAt(hit);
    const before = reached[from].get(group) ?? reached[from].get(NO_PHRASE);
    if (!before) return;
    const start = index.firstWordOf[phrase];
    const named = (2 << (hit.last - start)) - (1 << (hit.first - start));
    // One written word cannot account for two typed ones.
    if (before.phrase === phrase && before.named & named) return;
    keepCheaper(reached[to], group, {
      phrase,
      named: before.phrase === phrase ? before.named | named : named,
      cost: before.cost + hit.cost,
      isUnfinished: before.isUnfinished || hit.isUnfinished,
      isGuess: before.isGuess || hit.isGuess,
      unmet: before.unmet | (hit.isDoubtful ? UNMET.word : 0),
    });
  };

  const passOver = (from: number, to: number, extra: ExtraWord): void =>
    reached[from].forEach((cover, group) =>
      keepCheaper(reached[to], group, {
        ...cover,
        cost: cover.cost + extra.cost,
        isGuess: cover.isGuess || extra.isGuess,
        unmet: cover.unmet | extra.unmet,
      }),
    );

  for (let from = 0; from < words.length; from++) {
    if (reached[from].size === 0) continue;
    for (const { to, hits, extra } of stepsFrom(from)) {
      for (const hit of hits) {
        if (!possible || possible.has(groupAt(hit))) extend(from, to, hit);
      }
      if (extra) passOver(from, to, extra);
    }
  }

  reached[words.length].delete(NO_PHRASE);
  return [...reached[words.length].values()];
}
