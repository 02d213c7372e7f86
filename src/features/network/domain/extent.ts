import type { Position } from './distance';
import { longitudeShrink, METRES_PER_DEGREE } from './path-distance';

/** A rectangle on the ground, in degrees. */
export interface Extent {
  readonly south: number;
  readonly west: number;
  readonly north: number;
  readonly east: number;
}

export function extentAround(position: Position, metres: number): Extent {
  const { lat, lng } = position;
  const up = metres / METRES_PER_DEGREE;
  const across = up / longitudeShrink(position);
  return {
    south: lat - up,
    west: lng - across,
    north: lat + up,
    east: lng + across,
  };
}

export function extentsMeet(a: Extent, b: Extent): boolean {
  return (
    a.west <= b.east &&
    b.west <= a.east &&
    a.south <= b.north &&
    b.south <= a.north
  );
}
