import type { TrackPoint } from './diagram';
import {
  distanceBetween,
  grown,
  type Box,
  type Point,
  type Size,
} from './geometry';

const CORNER_RADIUS = 10;

const short = (value: number): number => Math.round(value * 10) / 10;
const pair = ({ x, y }: Point): string => `${short(x)} ${short(y)}`;

/** Where a rounded corner leaves the straight. */
function cornerEdge(corner: Point, towards: Point): Point {
  const share = Math.min(0.5, CORNER_RADIUS / distanceBetween(corner, towards));
  return {
    x: corner.x + (towards.x - corner.x) * share,
    y: corner.y + (towards.y - corner.y) * share,
  };
}

/** Straight through stations, rounded at bends. */
export function trackPath(points: readonly TrackPoint[]): string {
  return points
    .map((point, index) => {
      if (index === 0) return `M${pair(point)}`;
      if (point.stationId !== undefined) return `L${pair(point)}`;
      const into = cornerEdge(point, points[index - 1]);
      const out = cornerEdge(point, points[index + 1]);
      return `L${pair(into)}Q${pair(point)} ${pair(out)}`;
    })
    .join('');
}

/** A circle as path data, so that any number of them make one SVG node. */
export function circlePath({ x, y }: Point, radius: number): string {
  const r = short(radius);
  const half = (across: number): string => `a${r} ${r} 0 1 0 ${across} 0`;
  return `M${pair({ x: x - r, y })}${half(2 * r)}${half(-2 * r)}z`;
}

export function boxPath({ left, top, right, bottom }: Box): string {
  return `M${pair({ x: left, y: top })}H${short(right)}V${short(bottom)}H${short(left)}z`;
}

/** A pill's spine, to be stroked with round caps at the pill's height. */
export function pillPath({ x, y, width, height }: Point & Size): string {
  // Phones draw no caps on a line of no length.
  const length = Math.max(0.1, width - height);
  return `M${pair({ x: x - length / 2, y })}h${short(length)}`;
}

export function crossPath({ x, y }: Point, arm: number): string {
  const [top, side] = [y - arm, 2 * arm];
  return `M${pair({ x: x - arm, y: top })}l${side} ${side}M${pair({ x: x + arm, y: top })}l${-side} ${side}`;
}

export function squarePath({ x, y }: Point, side: number): string {
  return boxPath(grown({ left: x, top: y, right: x, bottom: y }, side / 2));
}

export function stairsPath({ x, y }: Point): string {
  return `M${pair({ x: x - 5, y: y + 3.5 })}h3.3v-3.5h3.4v-3.5h3.3`;
}
