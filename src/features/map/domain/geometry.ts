export interface Point {
  readonly x: number;
  readonly y: number;
}

export interface Size {
  readonly width: number;
  readonly height: number;
}

/** The map is never mirrored, so its sides are left and right. */
export interface Box {
  readonly left: number;
  readonly top: number;
  readonly right: number;
  readonly bottom: number;
}

export const EVERYWHERE: Box = {
  left: -Infinity,
  top: -Infinity,
  right: Infinity,
  bottom: Infinity,
};

export function distanceBetween(a: Point, b: Point): number {
  return Math.hypot(b.x - a.x, b.y - a.y);
}

export function distanceToSegment(point: Point, a: Point, b: Point): number {
  const [dx, dy] = [b.x - a.x, b.y - a.y];
  const along =
    ((point.x - a.x) * dx + (point.y - a.y) * dy) / (dx * dx + dy * dy || 1);
  const share = Math.min(1, Math.max(0, along));
  return distanceBetween(point, { x: a.x + dx * share, y: a.y + dy * share });
}

/** One of the eight compass directions, as steps of -1, 0 or 1. */
export function headingOf(from: Point, to: Point): Point {
  return { x: Math.sign(to.x - from.x), y: Math.sign(to.y - from.y) };
}

export function scaled({ x, y }: Point, scale: number): Point {
  return { x: x * scale, y: y * scale };
}

export function boxAround(points: readonly Point[]): Box {
  let [left, top, right, bottom] = [Infinity, Infinity, -Infinity, -Infinity];
  for (const { x, y } of points) {
    left = Math.min(left, x);
    top = Math.min(top, y);
    right = Math.max(right, x);
    bottom = Math.max(bottom, y);
  }
  return { left, top, right, bottom };
}

export function scaledBox(box: Box, scale: number): Box {
  'worklet';
  return {
    left: box.left * scale,
    top: box.top * scale,
    right: box.right * scale,
    bottom: box.bottom * scale,
  };
}

export function grown(box: Box, margin: number): Box {
  'worklet';
  return {
    left: box.left - margin,
    top: box.top - margin,
    right: box.right + margin,
    bottom: box.bottom + margin,
  };
}

export function sharedPart(a: Box, b: Box): Box {
  'worklet';
  return {
    left: Math.max(a.left, b.left),
    top: Math.max(a.top, b.top),
    right: Math.min(a.right, b.right),
    bottom: Math.min(a.bottom, b.bottom),
  };
}

export function encloses(outer: Box, inner: Box): boolean {
  'worklet';
  return (
    inner.left >= outer.left &&
    inner.top >= outer.top &&
    inner.right <= outer.right &&
    inner.bottom <= outer.bottom
  );
}

export function centreOf(box: Box): Point {
  'worklet';
  return { x: (box.left + box.right) / 2, y: (box.top + box.bottom) / 2 };
}

export function sizeOf(box: Box): Size {
  return { width: box.right - box.left, height: box.bottom - box.top };
}

export function holds(box: Box, { x, y }: Point): boolean {
  return x >= box.left && x <= box.right && y >= box.top && y <= box.bottom;
}

export function boxesMeet(a: Box, b: Box): boolean {
  return (
    a.left < b.right && b.left < a.right && a.top < b.bottom && b.top < a.bottom
  );
}

export function nearestTo<Item extends Point>(
  point: Point,
  items: readonly Item[],
): Item {
  return items.reduce((best, item) =>
    distanceBetween(point, item) < distanceBetween(point, best) ? item : best,
  );
}
