/** The same keys in each layout, row by row. */
const QWERTY = "qwertyuiop[]\\asdfghjkl;'zxcvbnm,`";
const STANDARD = 'ضصثقفغعهخحجچ\\شسیبلاتنمکگظطزرذدپو`';
/** The older Windows layout, which has پ on either of two outer keys. */
const LEGACY = 'ضصثقفغعهخحجچپشسیبلاتنمکگظطزرذدئوپ';

const QWERTY_SHIFTED = 'QWERTYUIOPASDFGHJKLZXCVBNM';
const STANDARD_SHIFTED =
  '\u0652\u064c\u064d\u064b\u064f\u0650\u064e\u0651][ؤئيإأآة»«ك\u0653ژ\u0670\u200c\u0654ء';
const LEGACY_SHIFTED =
  '\u064b\u064c\u064d﷼،؛,][\\\u064e\u064f\u0650\u0651ۀآـ«»ةيژؤإأء';

const LATIN_KEYS = QWERTY + QWERTY_SHIFTED;
const PERSIAN_LAYOUTS = [STANDARD + STANDARD_SHIFTED, LEGACY + LEGACY_SHIFTED];

function retype(text: string, from: string, to: string): string {
  return [...text].map((key) => to[from.indexOf(key)] ?? key).join('');
}

/** What the same keys would have typed in the other language's layouts. */
export function onOtherKeyboards(text: string): string[] {
  // A capital may be Shift, or the keyboard's own start of a sentence.
  const pressed = text.replace(/[‘’]/g, "'");
  const retyped = /[ا-ی]/.test(text)
    ? [text, text.replace(/ي/g, 'ی').replace(/ك/g, 'ک')].flatMap((keys) =>
        PERSIAN_LAYOUTS.map((layout) => retype(keys, layout, LATIN_KEYS)),
      )
    : [pressed.toLowerCase(), pressed].flatMap((keys) =>
        PERSIAN_LAYOUTS.map((layout) => retype(keys, LATIN_KEYS, layout)),
      );
  // No name holds these, so a reading that does was not what was meant.
  return retyped.filter((keys) => !/[[\];\\`]/.test(keys));
}

const ROWS = [
  ['qwertyuiop', 'asdfghjkl', 'zxcvbnm'],
  ['ضصثقفغعهخحجچ', 'شسیبلاتنمکگ', 'ظطزرذدپو'],
];

const KEY_PLACES = new Map(
  ROWS.flatMap((rows) =>
    rows.flatMap((keys, row) =>
      [...keys].map((key, column) => [key, { row, column }] as const),
    ),
  ),
);

export function areNeighbours(a: string, b: string): boolean {
  const one = KEY_PLACES.get(a);
  const other = KEY_PLACES.get(b);
  if (!one || !other) return false;
  return (
    Math.abs(one.row - other.row) <= 1 &&
    Math.abs(one.column - other.column) <= 1
  );
}
