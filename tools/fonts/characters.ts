type Range = readonly [first: number, last?: number];

const spell = (...ranges: Range[]): string =>
  ranges
    .flatMap(([first, last = first]) =>
      Array.from({ length: last - first + 1 }, (_, step) =>
        String.fromCodePoint(first + step),
      ),
    )
    .join('');

// Whole alphabets rather than today's text, since updates and riders bring
// their own. The system's font draws any character outside them.

const SHARED = spell(
  [0x20, 0x7e], // ASCII
  [0xa0, 0xff], // Latin-1
  [0x2009, 0x2026], // joiners, direction marks, dashes, quotes, ellipsis
  [0x2066, 0x2069], // direction isolates
  [0x2190], // ←
  [0x2192], // →
  [0x2212], // −
  [0x2605], // ★
);

/** With the accents of Europe's languages and of transliterated Persian. */
export const LATIN = SHARED + spell([0x100, 0x17f]);

/** With the letters, marks and digits of an Arabic keyboard too. */
export const PERSIAN =
  SHARED + spell([0x60c], [0x61b, 0x671], [0x6f0, 0x6f9]) + 'پچژکگیۀھەڤ';
