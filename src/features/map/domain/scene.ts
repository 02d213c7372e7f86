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
  /** Paper, unless given. */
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
}

/** A scene that is seen through a fixed window. */
export interface Picture {
  readonly scene: Scene;
  readonly window: Box;
}

export const BADGE_RADIUS = 9;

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
