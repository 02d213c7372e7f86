import { nameIn, type Language } from '@/core/domain/language';
import { oncePer } from '@/core/domain/once-per';

import type { Stop, TrackPoint } from './diagram';
import { scaled, type Box, type Point } from './geometry';
import { createOccupancy, octagonAlong, type Occupancy } from './occupancy';
import type { Label, LabelRequest } from './place-labels';
import { textBlocks, type Lettering, type TextBlock } from './text-blocks';

export interface Stroke {
  readonly id: string;
  readonly points: readonly TrackPoint[];
  readonly colour: string;
  readonly width: number;
  readonly isHollow: boolean;
  readonly isDimmed: boolean;
}

/** A station. `radius` includes the ring; a missing colour is the map's own. */
export interface Dot extends Point {
  readonly stationId: string;
  readonly radius: number;
  readonly ringWidth: number;
  /** Ink, unless given. */
  readonly ring?: string;
  /** Paper, unless given. */
  readonly fill?: string;
}

/** A number on a colour. */
export interface Badge extends Point {
  readonly id: string;
  readonly kind: 'line' | 'minutes';
  readonly value: number;
  readonly colour: string;
  readonly radius: number;
}

/** The map at one scale, ready to draw. In pixels: grid units times scale. */
export interface Scene {
  readonly strokes: readonly Stroke[];
  readonly dots: readonly Dot[];
  readonly badges: readonly Badge[];
  readonly labels: readonly Label[];
  readonly lettering: Lettering;
}

/** A scene that is seen through a fixed window. */
export interface Picture {
  readonly scene: Scene;
  readonly window: Box;
  readonly scale: number;
}

export const BADGE_RADIUS = 9;

/** The space that names leave around their own dot, other dots, and tracks. */
const GAP = { own: 2.5, other: 1.5, track: 1 };

export function scaledTrack(
  points: readonly TrackPoint[],
  scale: number,
): TrackPoint[] {
  return points.map((point) => ({ ...point, ...scaled(point, scale) }));
}

export function letteringFor(language: Language, fontSize: number): Lettering {
  // Persian letters reach further above and below the line.
  const leading = language === 'fa' ? 1.4 : 1.18;
  return { fontSize, lineHeight: Math.round(fontSize * leading) };
}

export function occupyDisc(
  drawn: Occupancy,
  disc: Point & { readonly radius: number },
): void {
  drawn.add({ shape: octagonAlong(disc, disc, disc.radius + GAP.other) });
}

/** The room that names must keep out of. */
export function occupancyOf(
  strokes: readonly Stroke[],
  dots: readonly Dot[],
): Occupancy {
  const drawn = createOccupancy();
  for (const { points, width } of strokes) {
    points.slice(1).forEach((point, index) => {
      const reach = width / 2 + GAP.track;
      drawn.add({ shape: octagonAlong(points[index], point, reach) });
    });
  }
  for (const dot of dots) occupyDisc(drawn, dot);
  return drawn;
}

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
    reach: radius + GAP.own,
    isBold: style.isBold,
    blocks: blocksFor(stop, style),
  };
}
