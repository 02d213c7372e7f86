import { centreOf, scaledBox, sizeOf, type Box, type Point } from './geometry';

// The worklets here run on the UI thread, and must stand above their callers.

/** A grid point is on screen at `point * scale + { x, y }`. */
export interface Camera extends Point {
  /** Pixels per grid unit. */
  readonly scale: number;
}

export interface CameraLimits {
  readonly minScale: number;
  readonly maxScale: number;
  /** The grid box of the map. */
  readonly bounds: Box;
  /** The screen box that the map must keep reaching into. */
  readonly focus: Box;
}

export function clamp(value: number, from: number, to: number): number {
  'worklet';
  return Math.min(to, Math.max(from, value));
}

export function gridPointAt(camera: Camera, screen: Point): Point {
  'worklet';
  return {
    x: (screen.x - camera.x) / camera.scale,
    y: (screen.y - camera.y) / camera.scale,
  };
}

export function screenPointOf(camera: Camera, grid: Point): Point {
  return {
    x: grid.x * camera.scale + camera.x,
    y: grid.y * camera.scale + camera.y,
  };
}

/** The camera that shows a grid point at a screen point. */
export function aimed(grid: Point, screen: Point, scale: number): Camera {
  'worklet';
  return { x: screen.x - grid.x * scale, y: screen.y - grid.y * scale, scale };
}

export function panned(
  camera: Camera,
  by: Point,
  limits: CameraLimits,
): Camera {
  'worklet';
  const map = scaledBox(limits.bounds, camera.scale);
  const { left, top, right, bottom } = limits.focus;
  return {
    x: clamp(camera.x + by.x, left - map.right, right - map.left),
    y: clamp(camera.y + by.y, top - map.bottom, bottom - map.top),
    scale: camera.scale,
  };
}

/** Zooms about a screen point, which keeps showing the same place. */
export function zoomed(
  camera: Camera,
  factor: number,
  about: Point,
  limits: CameraLimits,
): Camera {
  'worklet';
  const scale = clamp(camera.scale * factor, limits.minScale, limits.maxScale);
  const next = aimed(gridPointAt(camera, about), about, scale);
  return panned(next, { x: 0, y: 0 }, limits);
}

/** Shows the whole of a grid box in a screen box. */
export function fitted(bounds: Box, area: Box, maxScale: number): Camera {
  const [map, room] = [sizeOf(bounds), sizeOf(area)];
  const scale = Math.min(
    maxScale,
    Math.max(1, room.width) / map.width,
    Math.max(1, room.height) / map.height,
  );
  return aimed(centreOf(bounds), centreOf(area), scale);
}

/** Whole pixels keep the text sharp. */
export function onWholePixels({ x, y, scale }: Camera): Camera {
  'worklet';
  return { x: Math.round(x), y: Math.round(y), scale };
}

export function isSame(a: Camera, b: Camera): boolean {
  return a.x === b.x && a.y === b.y && a.scale === b.scale;
}
