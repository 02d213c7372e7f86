import type { Camera } from './camera';
import {
  encloses,
  grown,
  scaledBox,
  sharedPart,
  type Box,
  type Size,
} from './geometry';

// The worklets here run on the UI thread, and must stand above their callers.

/** In pixels: how far names and badges stand out beyond the outermost dots. */
const LABEL_OVERHANG = 280;

/** In pixels: how far past the screen the map is drawn, and how much of that must be left. */
interface Overscan {
  readonly margin: number;
  readonly spare: number;
}

/** The screen, in grid units times scale. */
export function windowShownBy(camera: Camera, viewport: Size): Box {
  'worklet';
  return {
    left: -camera.x,
    top: -camera.y,
    right: viewport.width - camera.x,
    bottom: viewport.height - camera.y,
  };
}

/** The part of the map on screen or within a margin, in grid units times scale. */
export function windowOf(
  camera: Camera,
  viewport: Size,
  bounds: Box,
  margin: number,
): Box {
  'worklet';
  const map = grown(scaledBox(bounds, camera.scale), LABEL_OVERHANG);
  return sharedPart(grown(windowShownBy(camera, viewport), margin), map);
}

/**
 * Whether a drawing made for one camera, with a margin, fills the screen of
 * another and still has `spare` pixels beyond it.
 */
export function covers(
  drawn: Camera,
  live: Camera,
  viewport: Size,
  bounds: Box,
  { margin, spare }: Overscan,
): boolean {
  'worklet';
  const stretch = live.scale / drawn.scale;
  const has = windowOf(drawn, viewport, bounds, margin);
  const needs = sharedPart(
    scaledBox(windowOf(live, viewport, bounds, spare), 1 / stretch),
    grown(scaledBox(bounds, drawn.scale), LABEL_OVERHANG),
  );
  return encloses(grown(has, 1), needs);
}

/** Whether it covers, and is not stretched or shrunk past reading. */
export function stillCovers(
  drawn: Camera,
  live: Camera,
  viewport: Size,
  bounds: Box,
  overscan: Overscan,
): boolean {
  'worklet';
  const stretch = live.scale / drawn.scale;
  if (stretch > 3.5 || stretch < 0.48) return false;
  return covers(drawn, live, viewport, bounds, overscan);
}

export interface Windows {
  readonly drawn: Box;
  /** Where streets are named. Each turned name slows a pan, so they reach less far. */
  readonly named: Box;
}

/** A map at rest is drawn again once it has used half its margin, so names need no more. */
export function windowsOf(
  camera: Camera,
  viewport: Size,
  bounds: Box,
  margin: number,
): Windows {
  return {
    drawn: windowOf(camera, viewport, bounds, margin),
    named: windowOf(camera, viewport, bounds, margin / 2),
  };
}
