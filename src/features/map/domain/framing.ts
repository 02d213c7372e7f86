import {
  aimed,
  fitted,
  gridPointAt,
  screenPointOf,
  type Camera,
  type CameraLimits,
} from './camera';
import { isLandmark, type Diagram, type Stop } from './diagram';
import {
  centreOf,
  distanceBetween,
  grown,
  holds,
  nearestTo,
  scaled,
  sizeOf,
  type Box,
  type Point,
} from './geometry';
import { DETAIL_FROM, END_ROOM } from './network-scene';
import type { Scene } from './scene';
import type { Terrain } from './terrain';

// `area` is the part of the screen that no card covers.

const DOT_REACH = 10;
const FINGER_REACH = 28;
const MAX_FIT_SCALE = 8;
/** A network that fits only below this scale opens on its centre instead. */
const SMALLEST_OPENING = DETAIL_FROM.landmarks;
const CENTRE_SCALE = 3.4;
const STATION_SCALE = 10.5;

/** Leaves room for the badges and names past the ends of the lines. */
export function wholeMap({ bounds }: Diagram, area: Box): Camera {
  const { left, right } = grown(area, -15);
  return fitted(
    bounds,
    { ...grown(area, -END_ROOM + 2), left, right },
    MAX_FIT_SCALE,
  );
}

export function openingView(diagram: Diagram, area: Box): Camera {
  const whole = wholeMap(diagram, area);
  if (whole.scale >= SMALLEST_OPENING) return whole;
  const landmarks = diagram.stops.filter(isLandmark);
  const hub = nearestTo(centreOf(diagram.bounds), landmarks);
  return aimed(hub, centreOf(area), CENTRE_SCALE);
}

export function limitsOf(
  diagram: Diagram,
  area: Box,
  textScale: number,
  terrain?: Terrain,
): CameraLimits {
  const { width, height } = sizeOf(area);
  return {
    minScale: Math.min(SMALLEST_OPENING, wholeMap(diagram, area).scale),
    maxScale: terrain?.closest ?? DETAIL_FROM.closest * textScale,
    bounds: terrain?.bounds ?? diagram.bounds,
    focus: grown(area, -Math.min(width, height) / 4),
  };
}

/** Close enough to read the station's neighbours, and high, above the sheet. */
export function closeUpOf(stop: Stop, camera: Camera, area: Box): Camera {
  const high = { ...centreOf(area), y: area.top + sizeOf(area).height / 8 };
  return aimed(stop, high, Math.max(camera.scale, STATION_SCALE));
}

/** Moves only if the point is hidden, and then to the middle. */
export function revealing(point: Point, camera: Camera, area: Box): Camera {
  const at = screenPointOf(camera, point);
  if (holds(grown(area, -8), at)) return camera;
  const middle = centreOf(area);
  const isBeside = at.x < area.left + 8 || at.x > area.right - 8;
  return aimed(
    point,
    { x: isBeside ? middle.x : at.x, y: middle.y },
    camera.scale,
  );
}

/** Where only empty paper shows, goes to the nearest station. */
export function rescued({ stops }: Diagram, camera: Camera, area: Box): Camera {
  const inner = grown(area, -20);
  if (stops.some((stop) => holds(inner, screenPointOf(camera, stop)))) {
    return camera;
  }
  const middle = centreOf(area);
  const nearest = nearestTo(gridPointAt(camera, middle), stops);
  return aimed(nearest, middle, camera.scale);
}

/**
 * The station whose dot or name was tapped, or else the nearest within a
 * finger's width.
 */
export function stationTapped(
  { stops }: Diagram,
  camera: Camera,
  tap: Point,
  { labels, scale }: Pick<Scene, 'labels' | 'scale'>,
): string | undefined {
  const onGrid = gridPointAt(camera, tap);
  const nearest = nearestTo(onGrid, stops);
  const away = distanceBetween(screenPointOf(camera, nearest), tap);
  if (away <= DOT_REACH) return nearest.station.id;
  const name = labels.find(({ box }) => holds(box, scaled(onGrid, scale)));
  if (name) return name.stationId;
  return away <= FINGER_REACH ? nearest.station.id : undefined;
}
