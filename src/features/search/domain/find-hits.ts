import { COST } from './costs';
import { findBySound } from './find-by-sound';
import {
  findMistyped,
  findOutlined,
  findSynonyms,
  type TypedRun,
} from './find-variants';
import { findSpelt, type Hit, type TextIndex } from './text-index';

const MIN_SHORTENED_LETTERS = 3;
/** Shorter names are often one letter from each other. */
const MIN_LETTERS_TO_TRUST_A_SLIP = 6;

/** Everything that a run of typed words may stand for. */
export function hitsFor(
  index: TextIndex,
  run: TypedRun,
  forgivesSlips: boolean,
): Hit[] {
  const { words, isFirst, isLast } = run;
  const typed = words.join('');
  const isLong = typed.length >= MIN_SHORTENED_LETTERS;
  const spelt = findSpelt(index, typed);
  // A word that is right as it stands is not taken for a misspelling.
  const isKnown = spelt.some((hit) => !hit.isUnfinished);
  // "Pars" starts Parsian, but "Pars hospital" is not Parsian Hospital.
  const doubtsShortened = !isLast || (isKnown && isLong && !isFirst);
  const doubtsSlips =
    isKnown || words.length > 1 || typed.length < MIN_LETTERS_TO_TRUST_A_SLIP;

  const hits = [
    ...spelt.filter((hit) => isLast || isLong || !hit.isUnfinished),
    ...findBySound(index, words, isLast).filter(
      (hit) => !(isKnown && hit.isGuess),
    ),
    ...(forgivesSlips ? findMistyped(index, run) : []),
  ];
  const doubted = (hit: Hit, doubtsSlip: boolean): Hit => {
    const isDoubtful =
      hit.cost >= COST.otherVowel
        ? doubtsSlip || hit.isUnfinished
        : doubtsShortened && hit.isUnfinished;
    return isDoubtful ? { ...hit, isDoubtful } : hit;
  };
  return [
    ...hits.map((hit) => doubted(hit, doubtsSlips)),
    // General words are few and unlike each other, so a slip in one is safe.
    ...findSynonyms(index, run).map((hit) => doubted(hit, isKnown)),
    ...(isLast && (!isFirst || typed.length > 1)
      ? findOutlined(index, run)
      : []),
  ];
}
