import type { Meaning } from './common-words';
import { COST } from './costs';
import { findBySound } from './find-by-sound';
import { findSlips } from './find-slips';
import { outlineOf } from './outline';
import type { Hit, TextIndex } from './text-index';
import { findSpelt, wordEndingAt, wordStartsOf } from './text-index';

/** Typed words that are taken as one. */
export interface TypedRun {
  readonly words: string[];
  readonly meanings: Meaning[];
  readonly isFirst: boolean;
  readonly isLast: boolean;
}

/** Latin letters that stand for another sound only now and then. */
const LOOSE_SPELLINGS: [RegExp, string][] = [
  // English has no ق.
  [/g(?!h)/, 'q'],
  [/k(?!h)/, 'q'],
  // Arabic says the ه of بقیه‌الله as t, and has its own ث and ذ.
  [/t(?=[aou]ll?ah?$)/, ''],
  [/th/, 's'],
  [/dh/, 'z'],
];

/** The commonest spelling, so that a slip in another one is still one slip. */
const respell = (typed: string): string =>
  typed
    .replace(/q/g, 'gh')
    .replace(/oo/g, 'ou')
    .replace(/ee/g, 'i')
    .replace(/ei/g, 'ey');

export function findSynonyms(
  index: TextIndex,
  { words, meanings }: TypedRun,
): Hit[] {
  const typed = words.join('');
  return meanings.flatMap(({ role, synonyms, cost, isGuess, isUnfinished }) =>
    synonyms
      .filter((word) => role !== 'filler' && word !== typed)
      .filter((word) => !/^\D$/.test(word))
      .flatMap((word) => findSpelt(index, word))
      .filter((hit) => !hit.isUnfinished)
      .map((hit) => ({
        ...hit,
        cost: cost + COST.synonym,
        isGuess,
        isUnfinished,
      })),
  );
}

/** Words that start much like the one being typed, so that none drops out midway. */
export function findOutlined(
  { outlines, words }: TextIndex,
  run: TypedRun,
): Hit[] {
  const outline = run.words.map(outlineOf).join('');
  return wordStartsOf(outlines, outline)
    .filter((start) => !words[outlines.wordAt[start]].startsWith(run.words[0]))
    .map((start) => ({
      first: outlines.wordAt[start],
      last: wordEndingAt(
        outlines,
        outlines.wordAt[start],
        start + outline.length,
      ),
      cost: COST.outline,
      isUnfinished: true,
      isGuess: false,
      isDoubtful: true,
    }));
}

export function findMistyped(
  index: TextIndex,
  { words, isLast }: TypedRun,
): Hit[] {
  const typed = words.join('');
  const spellings = [...new Set([typed, respell(typed)])];
  return LOOSE_SPELLINGS.filter(([letters]) => letters.test(typed))
    .map((swap) => words.map((word) => word.replace(...swap)))
    .flatMap((loose) => [
      ...findSpelt(index, loose.join('')),
      ...findBySound(index, loose, false),
    ])
    .filter((hit) => !hit.isGuess && !hit.isUnfinished)
    .map((hit): Hit => ({ ...hit, cost: COST.likelySlip, isGuess: true }))
    .concat(...spellings.map((text) => findSlips(index, text, isLast)));
}
