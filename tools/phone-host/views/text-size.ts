import { readFileSync } from 'node:fs';

import { create, type Font } from 'fontkit';

import { isField, textOf, type Props, type TextSize, type View } from './view';

const FONTS_FOLDER = 'assets/fonts';
/** Stands in for the system's font. */
const DEFAULT_FONT = 'en-regular';
const DEFAULT_FONT_SIZE = 14;
const NATURAL_LINE_HEIGHT = 1.25;
/** A letter that the font lacks comes from another, at about this width. */
const BORROWED_LETTER_EM = 0.5;
const INVISIBLE = /[\u200b-\u200f\u2066-\u2069]/g;
/** Yoga rounds a frame to whole pixels, which must not wrap its text. */
const ROUNDING = 0.6;

const fonts = new Map<string, Font>();
const widths = new Map<string, number>();

function widthInEms(word: string, family: string): number {
  const key = `${family} ${word}`;
  const known = widths.get(key);
  if (known !== undefined) return known;
  const font =
    fonts.get(family) ??
    (create(readFileSync(`${FONTS_FOLDER}/${family}.ttf`)) as Font);
  fonts.set(family, font);
  const { glyphs, positions } = font.layout(word.replace(INVISIBLE, ''));
  const width = glyphs.reduce(
    (sum, { id }, index) =>
      sum +
      (id ? positions[index].xAdvance / font.unitsPerEm : BORROWED_LETTER_EM),
    0,
  );
  widths.set(key, width);
  return width;
}

/** The stretches of a text that each have one style. */
function runsOf(view: View, outer: Props = {}): [string, Props][] {
  if (isField(view)) return [[textOf(view) || ' ', view.props]];
  if (view.type === 'RCTRawText') return [[textOf(view), outer]];
  const own = Object.entries(view.props).filter(([, value]) => value !== null);
  const style = { ...outer, ...Object.fromEntries(own) };
  return view.children.flatMap((child) => runsOf(child, style));
}

/** Wraps a text at spaces, hyphens and slashes, by the widths in the app's own fonts. */
export function measureText(
  view: View,
  room: number,
  fontScale: number,
): TextSize {
  const most = isField(view) ? Infinity : Math.max(1, room) + ROUNDING;
  let [x, width, lines, lineHeight, breaksAWord] = [0, 0, 1, 0, false];

  for (const [text, style] of runsOf(view)) {
    const scale =
      style.allowFontScaling === false
        ? 1
        : Math.min(fontScale, Number(style.maxFontSizeMultiplier) || Infinity);
    const size = Number(style.fontSize ?? DEFAULT_FONT_SIZE);
    const ownHeight = Number(style.lineHeight ?? size * NATURAL_LINE_HEIGHT);
    lineHeight = Math.max(lineHeight, ownHeight * scale);

    for (const word of text.split(/([ \n])|(?<=[-/])/).filter(Boolean)) {
      const family = String(style.fontFamily ?? DEFAULT_FONT);
      const advance =
        word === '\n' ? 0 : widthInEms(word, family) * size * scale;
      if (word === '\n' || (word !== ' ' && x > 0 && x + advance > most)) {
        [x, lines] = [0, lines + 1];
      }
      x += advance;
      if (word === ' ') continue;
      width = Math.max(width, Math.min(x, room));
      for (; x > most; x -= most) [lines, breaksAWord] = [lines + 1, true];
    }
  }

  const shown = Math.min(lines, Number(view.props.numberOfLines) || Infinity);
  return {
    width: Math.ceil(width),
    height: lineHeight * shown,
    breaksAWord,
    isShortened: shown < lines,
  };
}
