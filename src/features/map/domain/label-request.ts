import { nameIn, type Language } from '@/core/domain/language';
import { oncePer } from '@/core/domain/once-per';

import type { Stop } from './diagram';
import type { Point } from './geometry';
import type { LabelRequest } from './place-labels';
import { textBlocks, type Lettering, type TextBlock } from './text-blocks';

/** The space between a name and its own dot. */
const OWN_GAP = 2.5;

interface NameStyle {
  readonly language: Language;
  readonly lettering: Lettering;
  readonly isBold: boolean;
  /** Otherwise the short name is only a last resort. */
  readonly prefersShort: boolean;
}

const knownBlocks = oncePer((_stop: Stop) => new Map<string, TextBlock[]>());

function blocksFor(stop: Stop, style: NameStyle): TextBlock[] {
  const { language, lettering, prefersShort } = style;
  const key = `${language} ${lettering.fontSize} ${prefersShort}`;
  const known = knownBlocks(stop).get(key);
  if (known) return known;
  const whole = nameIn(language, stop.station);
  const short = stop.shortName[language];
  const names = !short ? [whole] : prefersShort ? [short] : [whole, short];
  const blocks = names.flatMap((name) => textBlocks(name, lettering));
  knownBlocks(stop).set(key, blocks);
  return blocks;
}

/** Asks for a station's name beside a disc: its dot, or its line's number. */
export function labelRequestFor(
  stop: Stop,
  { x, y, radius }: Point & { readonly radius: number },
  style: NameStyle,
): LabelRequest {
  return {
    stationId: stop.station.id,
    x,
    y,
    reach: radius + OWN_GAP,
    isBold: style.isBold,
    blocks: blocksFor(stop, style),
  };
}
