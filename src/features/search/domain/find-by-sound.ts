import { COST } from './costs';
import { consonantsOf, soundsOf, vowelGap, vowelsOf } from './sounds';
import type { Hit, TextIndex } from './text-index';
import { wordEndingAt, wordStartsOf } from './text-index';

const MIN_UNFINISHED_LETTERS = 4;

/** Short words differ from each other in little but their vowels. */
const widestGap = (letters: number): number => Math.min(2.5, (letters - 2) / 3);

/** A whole vowel of difference is about as likely as a slip. */
const costOf = (gap: number): number =>
  (gap > 0.5 ? COST.otherVowel : COST.sound) + gap * COST.vowelGap;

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
  const typed = vowelsOf(typedWords);
  const takesPrefix =
    mayBeUnfinished && needle.length > 1 && letters >= MIN_UNFINISHED_LETTERS;
  const gaps = new Map<string, number>();
  const hits: Hit[] = [];

  const consider = (
    first: number,
    last: number,
    isUnfinished: boolean,
  ): boolean => {
    const written = words.slice(first, last + 1);
    const key = `${isUnfinished}${written.join(' ')}`;
    const gap =
      gaps.get(key) ?? vowelGap(typed, vowelsOf(written), isUnfinished);
    gaps.set(key, gap);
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

  for (const start of wordStartsOf(consonants, needle)) {
    const first = consonants.wordAt[start];
    // What has a Latin spelling has a Persian one too, which is the surer guide.
    if (typed.script === 'persian' && /^[a-z]/.test(words[first])) continue;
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
