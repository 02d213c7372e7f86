import { oncePer } from '@/core/domain/once-per';

import { COST } from './costs';
import { isPersian } from './fold-text';
import {
  consonantsOf,
  soundsOf,
  vowelGap,
  vowelsOf,
  type Vowels,
} from './sounds';
import type { Hit, TextIndex } from './text-index';
import { wordEndingAt, wordStartsOf } from './text-index';

const MIN_UNFINISHED_LETTERS = 4;

/** Short words differ from each other in little but their vowels. */
const widestGap = (letters: number): number => Math.min(2.5, (letters - 2) / 3);

/** A whole vowel of difference is about as likely as a slip. */
const costOf = (gap: number): number =>
  (gap > 0.5 ? COST.otherVowel : COST.sound) + gap * COST.vowelGap;

const knownVowels = oncePer((_: TextIndex) => new Map<string, Vowels>());

function vowelsIn(index: TextIndex, written: string): Vowels {
  const known = knownVowels(index);
  const vowels = known.get(written) ?? vowelsOf(written.split(' '));
  known.set(written, vowels);
  return vowels;
}

/** Words with the same consonants and like vowels, in either script. */
export function findBySound(
  index: TextIndex,
  typedWords: string[],
  mayBeUnfinished: boolean,
): Hit[] {
  const needle = consonantsOf(typedWords.map(soundsOf).join(''));
  const letters = typedWords.join('').length;
  if (needle === '' || letters < 2) return [];

  const { words, consonants } = index;
  const starts = wordStartsOf(consonants, needle);
  if (starts.length === 0) return [];
  const typed = vowelsOf(typedWords);
  const spelling = typedWords.join('');
  const takesPrefix =
    mayBeUnfinished && needle.length > 1 && letters >= MIN_UNFINISHED_LETTERS;
  const gaps = {
    whole: new Map<string, number>(),
    unfinished: new Map<string, number>(),
  };
  const hits: Hit[] = [];

  const consider = (
    first: number,
    last: number,
    isUnfinished: boolean,
  ): boolean => {
    const written =
      first === last ? words[first] : words.slice(first, last + 1).join(' ');
    const known = isUnfinished ? gaps.unfinished : gaps.whole;
    let gap = known.get(written);
    if (gap === undefined) {
      gap = vowelGap(typed, vowelsIn(index, written), isUnfinished);
      known.set(written, gap);
    }
    if (gap > (isUnfinished ? 0 : widestGap(letters))) return false;
    const cost = costOf(gap);
    hits.push({
      first,
      last,
      cost,
      isUnfinished,
      isGuess: gap > 0 || isUnfinished,
    });
    return gap === 0;
  };

  for (const start of starts) {
    const first = consonants.wordAt[start];
    const opening = words[first];
    // The very letters are found by their spelling.
    if (opening === spelling) continue;
    // What has a Latin spelling has a Persian one too, which is the surer guide.
    if (typed.script === 'persian' && opening >= 'a' && !isPersian(opening))
      continue;
    const end = start + needle.length;
    const last = wordEndingAt(consonants, first, end);
    const next = consonants.wordAt[end];
    // Words made of soft sounds alone take no room, so each is a possible end.
    let isFound = false;
    for (let word = last; word < next; word++) {
      if (consider(first, word, false)) isFound = true;
    }
    if (!isFound && takesPrefix) consider(first, last, true);
  }
  return hits;
}
