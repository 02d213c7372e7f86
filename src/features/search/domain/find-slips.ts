import { COST } from './costs';
import { isPersian } from './fold-text';
import { areNeighbours } from './keyboard';
import type { Hit, TextIndex } from './text-index';
import { hitBetween, PHRASE_BREAK, wordStartsOf } from './text-index';

const MIN_UNFINISHED_LETTERS = 6;

/** One slip leaves the first half or the last half of the letters as meant. */
function possibleStarts({ letters }: TextIndex, typed: string): Set<number> {
  const half = typed.length >> 1;
  const starts = new Set(wordStartsOf(letters, typed.slice(0, half)));
  const tail = typed.slice(half + 1);
  let at = letters.text.indexOf(tail);
  for (; at >= 0; at = letters.text.indexOf(tail, at + 1)) {
    for (let start = at - half - 2; start <= at - half; start++) {
      if (letters.wordAt[start] > 0) starts.add(start);
    }
  }
  return starts;
}

/** Words that are one wrong, extra, missing or swapped letter away. */
export function findSlips(
  index: TextIndex,
  typed: string,
  mayBeUnfinished: boolean,
): Hit[] {
  // Persian writes few vowels, so three of its letters say as much as four.
  const shortest = isPersian(typed) ? 3 : 4;
  if (typed.length < shortest || /\d/.test(typed)) return [];

  const { text } = index.letters;
  const takesPrefix = mayBeUnfinished && typed.length >= MIN_UNFINISHED_LETTERS;
  const hits: Hit[] = [];
  for (const start of possibleStarts(index, typed)) {
    let same = 0;
    while (same < typed.length && typed[same] === text[start + same]) same++;
    const at = start + same;
    const [key, meant] = [typed[same] ?? '', text[at]];

    const consider = (
      typedSkip: number,
      textSkip: number,
      isLikely: boolean,
    ): void => {
      const rest = typed.slice(same + typedSkip);
      if (textSkip > 0 && meant === PHRASE_BREAK) return;
      if (!text.startsWith(rest, at + textSkip)) return;
      const cost = isLikely ? COST.likelySlip : COST.slip;
      const hit = hitBetween(index, start, at + textSkip + rest.length, cost);
      if (takesPrefix || !hit.isUnfinished) hits.push(hit);
    };

    consider(0, 1, true);
    if (key === '') continue;
    consider(1, 1, areNeighbours(key, meant));
    consider(
      1,
      0,
      areNeighbours(key, typed[same - 1]) ||
        areNeighbours(key, typed[same + 1]),
    );
    if (key === text[at + 1] && typed[same + 1] === meant) consider(2, 2, true);
  }
  return hits;
}
