/** Letters that spellings swap for each other, and the one that stands for them. */
const ALIKE: [RegExp, string][] = [
  [/[ey]/g, 'i'],
  [/[ovw]/g, 'u'],
  [/q/g, 'gh'],
  [/x/g, 'kh'],
  [/([a-z])\1\1?/g, '$1'],
  [/[صث]/g, 'س'],
  [/ط/g, 'ت'],
  [/[ذضظ]/g, 'ز'],
  [/غ/g, 'ق'],
  [/ح/g, 'ه'],
  [/ع/g, 'ا'],
];

/**
 * Folded text with like letters made one. The outline of a word's start is the
 * start of its outline, so it finds a word too short yet to be told by sound.
 */
export function outlineOf(folded: string): string {
  return ALIKE.reduce((text, swap) => text.replace(...swap), folded);
}
