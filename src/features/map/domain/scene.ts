import type { Language } from '@/core/domain/language';
import type { Minutes } from '@/core/domain/minutes';

import type { TrackPoint } from './diagram';
import { scaled, type Box, type Point, type Size } from './geometry';
import type { Caption, Label } from './place-labels';
import type { Lettering } from './text-blocks';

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
  /** Unless given, paper in a ring of ink, and otherwise white. */
  readonly fill?: string;
}

/** A line's number on its colour. */
export interface Badge extends Point {
  readonly id: string;
  readonly value: number;
  readonly colour: string;
  readonly radius: number;
}

/** Minutes written over a station's dot, on a pill with this centre. */
export interface MinuteMark extends Point, Size {
  readonly minutes: Minutes;
  readonly fontSize: number;
}

/** Shapes of one colour, as path data: filled, or drawn as lines if they have a width in pixels. */
export interface GroundLayer {
  readonly id: string;
  readonly d: string;
  readonly colour:
    'park' | 'water' | 'road' | 'roadEdge' | 'expressway' | 'brand';
  readonly width?: number;
  readonly opacity?: number;
}

/** What lies under the lines, from the lowest layer up. */
export interface Ground {
  /** Pixels per unit of the layers' path data, which is the same at every zoom. */
  readonly scale: number;
  readonly layers: readonly GroundLayer[];
}

/** The map at one scale, ready to draw. In pixels: grid units times scale. */
export interface Scene {
  readonly scale: number;
  readonly strokes: readonly Stroke[];
  readonly dots: readonly Dot[];
  readonly badges: readonly Badge[];
  readonly labels: readonly Label[];
  readonly lettering: Lettering;
  readonly minuteMarks?: readonly MinuteMark[];
  /** Stretches with no trains, and crosses on them and on closed stations. */
  readonly gaps?: readonly Stroke[];
  readonly crosses?: readonly Point[];
  /** Names of things other than stations. */
  readonly captions?: readonly Caption[];
  readonly captionLettering?: Lettering;
  readonly ground?: Ground;
  readonly entrances?: readonly Point[];
}

/** A scene that is seen through a fixed window. */
export interface Picture {
  readonly scene: Scene;
  readonly window: Box;
}

export const BADGE_RADIUS = 9;
export const ENTRANCE_SIDE = 15;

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
