import { distanceBetween, type Point } from './geometry';

export function lengthOf(points: readonly Point[]): number {
  return points
    .slice(1)
    .reduce((sum, point, at) => sum + distanceBetween(points[at], point), 0);
}

/** The point at a distance along a line, or its end if that comes first. */
export function pointAlong(points: readonly Point[], distance: number): Point {
  const [from, to] = points;
  if (!to) return from;
  const length = distanceBetween(from, to);
  if (distance >= length) return pointAlong(points.slice(1), distance - length);
  return {
    x: from.x + ((to.x - from.x) * distance) / length,
    y: from.y + ((to.y - from.y) * distance) / length,
  };
}
