import { oncePer } from '@/core/domain/once-per';

import { meaningsOf } from './common-words';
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

/** Enough for every reading of a long query, and for the usual general words. */
const RUNS_KEPT = 200;

interface Lookup {
  readonly run: TypedRun;
  readonly hits: readonly Hit[];
}

const recentLookups = oncePer((_: TextIndex) => new Map<string, Lookup>());

/**
 * Everything that a run of typed words may stand for. Each key, and each
 * reading, asks again for the runs before it, so the latest are kept.
 */
export function lookUp(
  index: TextIndex,
  typed: Omit<TypedRun, 'meanings'>,
  forgivesSlips: boolean,
): Lookup {
  const { words, isFirst, isLast } = typed;
  const key = [words, isFirst, isLast, forgivesSlips].join();
  const recent = recentLookups(index);
  let lookup = recent.get(key);
  if (!lookup) {
    const run = {
      ...typed,
      meanings: meaningsOf(words, isLast, forgivesSlips),
    };
    lookup = { run, hits: hitsFor(index, run, forgivesSlips) };
  }
  recent.delete(key);
  recent.set(key, lookup);
  const [oldest] = recent.keys();
  if (recent.size > RUNS_KEPT) recent.delete(oldest);
  return lookup;
}

function hitsFor(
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

  const sounded = findBySound(index, words, isLast).filter(
    (hit) => !(isKnown && hit.isGuess),
  );
  // "Karadj" is Karaj, so it only resembles the start of کره جنوبی.
  const isKnownBySound = sounded.some((hit) => !hit.isGuess);
  // So does a word that only runs on into the next: "Golhak" in Golha (Karaj).
  const doubtingRunOn = (hit: Hit, isDoubted: boolean): Hit =>
    hit.isUnfinished && (isDoubted || hit.last - hit.first >= words.length)
      ? { ...hit, isDoubtful: true }
      : hit;

  const hits = [
    ...spelt
      .filter((hit) => isLast || isLong || !hit.isUnfinished)
      .map((hit) => doubtingRunOn(hit, false)),
    ...sounded.map((hit) => doubtingRunOn(hit, isKnownBySound)),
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
