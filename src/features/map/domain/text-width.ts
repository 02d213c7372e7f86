// Advance widths of Inter and Vazirmatn SemiBold in hundredths of an em, rounded
// up. The regular weights are narrower. The browser tests hold them to the fonts.

const widthsOf = (letters: Record<number, string>): Map<string, number> =>
  new Map(
    Object.entries(letters).flatMap(([width, group]) =>
      [...group].map((letter) => [letter, Number(width) / 100] as const),
    ),
  );

const HALF_SPACE = '\u200c';

/** Latin letters, and Persian ones that do not join the next. */
const STANDING = widthsOf({
  0: HALF_SPACE,
  28: 'ijlI آاأ',
  32: '’.,۱،',
  40: "tfr()/'رزژ",
  48: '1-ء۰وؤ',
  56: 's۶۹دذهۀ۲',
  60: 'acekvxyzFJL7۴',
  64: 'bdghnopquE23569عغ۵۷۸',
  68: 'BPRSTZ048&لم۳',
  72: 'KXYجچحخقیئ',
  76: 'ACDGHNUVن',
  84: 'OQwطظ',
  96: 'mMبپتثفکگ',
  104: 'W',
  128: 'سشصض',
});

/** Persian letters that join the next one, which shortens most of them. */
const JOINING = widthsOf({
  32: 'ل',
  36: 'بتثنئ',
  40: 'پی',
  52: 'فقکگ',
  60: 'عغم',
  68: 'طظ',
  72: 'جچحخه',
  88: 'سشصض',
});

const UNKNOWN_WIDTH = 1.3;
const PERSIAN_LETTER = /[آ-یۀ]/;

export function isPersian(text: string): boolean {
  return PERSIAN_LETTER.test(text);
}

/** In ems: at least as wide as the text is drawn. */
export function textWidth(text: string): number {
  return [...text].reduce((width, letter, index, letters) => {
    const joins = PERSIAN_LETTER.test(letters[index + 1] ?? '');
    const joined = joins ? JOINING.get(letter) : undefined;
    return width + (joined ?? STANDING.get(letter) ?? UNKNOWN_WIDTH);
  }, 0);
}
