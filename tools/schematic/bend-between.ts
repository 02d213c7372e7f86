import { headingOf, type Point } from '@/features/map/domain/geometry';

/**
 * The corner that joins two points at multiples of 45°, or null if they are in
 * line already. The straight part comes first, unless the track arrives on the
 * diagonal that it needs or the straight part would turn it by a right angle.
 */
export function bendBetween(
  previous: Point | undefined,
  from: Point,
  to: Point,
): Point | null {
  const [width, height] = [Math.abs(to.x - from.x), Math.abs(to.y - from.y)];
  if (width === 0 || height === 0 || width === height) return null;

  const diagonal = headingOf(from, to);
  const run = Math.min(width, height);
  const straightFirst = {
    x: to.x - diagonal.x * run,
    y: to.y - diagonal.y * run,
  };
  if (!previous) return straightFirst;

  const arriving = headingOf(previous, from);
  const agreement = ({ x, y }: Point): number =>
    (x * arriving.x + y * arriving.y) / Math.hypot(x, y);
  return agreement(diagonal) > agreement(headingOf(from, straightFirst))
    ? { x: from.x + diagonal.x * run, y: from.y + diagonal.y * run }
    : straightFirst;
}
