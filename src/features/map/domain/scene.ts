import { nameIn, type Language } from '@/core/domain/language';
import { oncePer } from '@/core/domain/once-per';
import type { Station } from '@/features/network/domain/bundle';

import type { TrackPoint } from './diagram';
import { scaled, type Point } from './geometry';
import { createOccupancy, octagonAlong, type Occupancy } from './occupancy';
import type { Label, LabelRequest } from './place-labels';
import { textBlocks, type Lettering } from './text-blocks';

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

export const BADGE_RADIUS = 9;

/** The space that names leave around their own dot, other dots, and tracks. */
const GAP = { own: 3, other: 3.5, track: 1 };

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
  ownerId?: string,
): void {
  const shape = octagonAlong(disc, disc, disc.radius + GAP.other);
  drawn.add({ shape, ownerId });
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
  for (const dot of dots) occupyDisc(drawn, dot, dot.stationId);
  return drawn;
}

const blocksByLettering = oncePer(
  (_station: Station) => new Map<string, LabelRequest['blocks']>(),
);

export function labelRequestFor(
  station: Station,
  dot: Point & { readonly radius: number },
  style: { language: Language; lettering: Lettering; isBold: boolean },
): LabelRequest {
  const { language, lettering, isBold } = style;
  const known = blocksByLettering(station);
  const key = `${language} ${lettering.fontSize}`;
  const blocks =
    known.get(key) ?? textBlocks(nameIn(language, station), lettering);
  known.set(key, blocks);
  const reach = dot.radius + GAP.own;
  return { stationId: station.id, x: dot.x, y: dot.y, reach, isBold, blocks };
}
