import type { Size } from './geometry';
import { textWidth } from './text-width';

export interface Lettering {
  readonly fontSize: number;
  readonly lineHeight: number;
}

export interface TextBlock extends Size {
  /** With its line break, if it has one. */
  readonly text: string;
}

/** In ems. A longer name reads better on two lines. */
const LONG_NAME = 10;

/** A name on one line and, if it has a space, on two even ones: best first. */
export function textBlocks(
  name: string,
  { fontSize, lineHeight }: Lettering,
): TextBlock[] {
  const block = (...lines: string[]): TextBlock => ({
    text: lines.join('\n'),
    width: Math.max(...lines.map(textWidth)) * fontSize,
    height: lines.length * lineHeight,
  });
  const whole = block(name);
  const [broken] = [...name.matchAll(/ /g)]
    .map(({ index }) => block(name.slice(0, index), name.slice(index + 1)))
    .sort((a, b) => a.width - b.width);
  if (!broken) return [whole];
  return whole.width > LONG_NAME * fontSize ? [broken, whole] : [whole, broken];
}
