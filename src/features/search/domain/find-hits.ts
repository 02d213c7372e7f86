import type { Meaning } from './common-words';
import { COST } from './costs';
import { findBySound } from './find-by-sound';
import { findSlips } from './find-slips';
import type { Hit, TextIndex } from './text-index';
import { findSpelt } from './text-index';

const MIN_SHORTENED_LETTERS = 3;

/** The commonest spelling, so that a slip in another one is still one slip. */
const respell = (typed: string): string =>
  typed
    .replace(/q/g, 'gh')
    .replace(/oo/g, 'ou')
    .replace(/ee/g, 'i')
    .replace(/ei/g, 'ey');

/** Everything that a run of typed words, taken as one, may stand for. */
export function hitsFor(
  index: TextIndex,
  run: string[],
  meanings: Meaning[],
  isLast: boolean,
  forgivesSlips: boolean,
): Hit[] {
  const typed = run.join('');
  const mayBeShortened = isLast || typed.length >= MIN_SHORTENED_LETTERS;
  const spelt = findSpelt(index, typed);
  // A word that is right as it stands is not taken for a misspelling.
  const isKnown = spelt.some((hit) => !hit.isUnfinished);
  const hits = spelt
    .filter((hit) => mayBeShortened || !hit.isUnfinished)
    .concat(
      findBySound(index, run, isLast).filter(
        (hit) => !(isKnown && hit.isGuess),
      ),
    );
  for (const { role, synonyms, cost, isGuess } of meanings) {
    if (role === 'filler') continue;
    for (const synonym of synonyms) {
      if (synonym === typed || /^\D$/.test(synonym)) continue;
      for (const hit of findSpelt(index, synonym)) {
        if (!hit.isUnfinished)
          hits.push({ ...hit, cost: cost + COST.synonym, isGuess });
      }
    }
  }
  if (!forgivesSlips) return hits;
  const spellings = [...new Set([typed, respell(typed)])];
  // English has no ق, so riders also write it as a plain g or k.
  const softened = [/g(?!h)/, /k(?!h)/]
    .filter((letter) => letter.test(typed))
    .flatMap((letter) =>
      findBySound(
        index,
        run.map((word) => word.replace(letter, 'q')),
        false,
      ),
    )
    .filter((hit) => !hit.isGuess)
    .map((hit) => ({ ...hit, cost: COST.likelySlip, isGuess: true }));
  return hits.concat(
    softened,
    ...spellings.map((text) => findSlips(index, text, isLast)),
  );
}
