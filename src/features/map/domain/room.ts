import { boxesMeet, EVERYWHERE, type Box, type Point } from './geometry';
import {
  createOccupancy,
  octagonAlong,
  type Occupancy,
  type Octagon,
} from './occupancy';
import type { Dot, Stroke } from './scene';

/** The space that names leave around dots and tracks. */
const GAP = { dot: 1.5, track: 1 };
/** In pixels: how far a piece of track may stray from a multiple of 45°. */
const MOST_SKEW = 4;

export function occupyDisc(
  drawn: Occupancy,
  disc: Point & { readonly radius: number },
): void {
  drawn.add({ shape: octagonAlong(disc, disc, disc.radius + GAP.dot) });
}

/** An octagon hugs only a stretch at a multiple of 45°, so others go in pieces. */
export function octagonsAlong(
  from: Point,
  to: Point,
  reach: number,
): Octagon[] {
  const [across, down] = [to.x - from.x, to.y - from.y];
  const [wide, tall] = [Math.abs(across), Math.abs(down)];
  const skew = Math.min(wide, tall, Math.abs(wide - tall));
  const pieces = Math.ceil(skew / MOST_SKEW) || 1;
  const after = (piece: number): Point => ({
    x: from.x + (across * piece) / pieces,
    y: from.y + (down * piece) / pieces,
  });
  return Array.from({ length: pieces }, (_, piece) =>
    octagonAlong(after(piece), after(piece + 1), reach),
  );
}

/** The room that names must keep out of, within a box. */
export function occupancyOf(
  strokes: readonly Stroke[],
  dots: readonly Dot[],
  within: Box = EVERYWHERE,
): Occupancy {
  const drawn = createOccupancy();
  for (const { points, width } of strokes) {
    const reach = width / 2 + GAP.track;
    for (let at = 1; at < points.length; at++) {
      const [from, to] = [points[at - 1], points[at]];
      if (!boxesMeet(within, octagonAlong(from, to, reach))) continue;
      for (const shape of octagonsAlong(from, to, reach)) {
        if (boxesMeet(within, shape)) drawn.add({ shape });
      }
    }
  }
  for (const dot of dots) occupyDisc(drawn, dot);
  return drawn;
}
