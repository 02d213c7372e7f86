import { digitsIn } from '@/core/domain/digits';
import type { Language } from '@/core/domain/language';
import type { Minutes } from '@/core/domain/minutes';

import { grown, type Box, type Point } from './geometry';
import {
  createOccupancy,
  octagonAlong,
  octagonOfBox,
  type Occupancy,
} from './occupancy';
import type { Dot, MinuteMark, Scene } from './scene';
import { textWidth } from './text-width';
import { colourOfMinutes, type MinutesByStation } from './time-bands';

/** In ems: the room for a digit, in either script. */
const DIGIT_WIDTH = 0.62;
/** In ems, from the middle of a digit. */
const BASELINE = { en: 0.36, fa: 0.3 };

const UNREACHED_RING = '#8E8E93';
/** A pill slides this far off its dot to keep clear of a name. */
const NUDGES: readonly Point[] = [
  { x: 0, y: 0 },
  ...[2, 4, 7].flatMap((by) => [
    { x: by, y: 0 },
    { x: -by, y: 0 },
  ]),
  { x: 0, y: 3 },
  { x: 0, y: -3 },
];
/** A name's box is this much roomier than its letters. */
const NAME_MARGIN = 1;

function markOver(
  dot: Dot,
  minutes: Minutes,
  fontSize: number,
  taken: Occupancy,
): MinuteMark | undefined {
  const height = fontSize + 4;
  const digitsWidth = String(minutes).length * DIGIT_WIDTH * fontSize;
  const width = Math.max(height, digitsWidth + 4);
  const straight = (width - height) / 2;
  for (const nudge of NUDGES) {
    const [x, y] = [dot.x + nudge.x, dot.y + nudge.y];
    const [from, to] = [x - straight, x + straight];
    const shape = octagonAlong({ x: from, y }, { x: to, y }, height / 2);
    if (taken.blocker(shape)) continue;
    taken.add({ shape });
    return { x, y, width, height, minutes, fontSize };
  }
  return undefined;
}

/**
 * Colours a scene by travel time. No name moves: minutes are written where the
 * names leave room, in the dots' order, and other dots take only the colour.
 */
export function withMinutes(scene: Scene, byStation: MinutesByStation): Scene {
  const taken = createOccupancy();
  const takeBox = (box: Box): void => taken.add({ shape: octagonOfBox(box) });
  for (const { box } of scene.labels) takeBox(grown(box, -NAME_MARGIN));
  const fontSize = scene.lettering.fontSize < 13 ? 10 : 12;
  const dots: Dot[] = [];
  const minuteMarks: MinuteMark[] = [];
  for (const dot of scene.dots) {
    const minutes = byStation.get(dot.stationId);
    if (minutes === undefined) {
      dots.push({ ...dot, ring: UNREACHED_RING });
      continue;
    }
    const mark = markOver(dot, minutes, fontSize, taken);
    if (mark) minuteMarks.push(mark);
    else dots.push({ ...dot, ringWidth: 0, fill: colourOfMinutes(minutes) });
  }
  // While numbers mean time, they must not also mean a line.
  return { ...scene, dots, badges: [], minuteMarks };
}

/** Where each digit of a mark starts, on its baseline. */
export function digitsOf(
  { x, y, minutes, fontSize }: MinuteMark,
  language: Language,
): (Point & { readonly digit: string })[] {
  const digits = [...digitsIn(language, minutes)];
  // The table's widths are rounded up.
  const widths = digits.map((digit) => (textWidth(digit) - 0.03) * fontSize);
  let left = x - widths.reduce((sum, width) => sum + width) / 2;
  return digits.map((digit, at) => {
    left += widths[at];
    return {
      digit,
      x: left - widths[at],
      y: y + BASELINE[language] * fontSize,
    };
  });
}
