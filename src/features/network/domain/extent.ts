import type { Position } from './distance';
import { longitudeShrink, METRES_PER_DEGREE } from './path-distance';

/** A rectangle on the ground, in degrees. */
export interface Extent {
  readonly south: number;
  readonly west: number;
  readonly north: number;
  readonly east: number;
}

export function widened(extent: Extent, metres: number): Extent {
  const { south, west, north, east } = extent;
  const up = metres / METRES_PER_DEGREE;
  const across = up / longitudeShrink({ lat: north, lng: west });
  return {
    south: south - up,
    west: west - across,
    north: north + up,
    east: east + across,
  };
}

export function extentAround({ lat, lng }: Position, metres: number): Extent {
  return widened({ south: lat, west: lng, north: lat, east: lng }, metres);
}

export function extentOver(a: Extent, b: Extent): Extent {
  return {
    south: Math.min(a.south, b.south),
    west: Math.min(a.west, b.west),
    north: Math.max(a.north, b.north),
    east: Math.max(a.east, b.east),
  };
}

export function extentHolds(extent: Extent, { lat, lng }: Position): boolean {
  const { south, west, north, east } = extent;
  return lat >= south && lat <= north && lng >= west && lng <= east;
}

export function extentsMeet(a: Extent, b: Extent): boolean {
  return (
    a.west <= b.east &&
    b.west <= a.east &&
    a.south <= b.north &&
    b.south <= a.north
  );
}
