import type { Line } from '@/features/network/domain/bundle';

import type { Stop, Track } from './diagram';
import { encloses, type Box, type Point } from './geometry';
import { octagonAlong, type Occupancy } from './occupancy';
import { occupyDisc } from './room';
import { BADGE_RADIUS, type Badge } from './scene';

/** In eighths of a circle from straight ahead. */
const TURNS = [0, -1, 1, -2, 2];
const BADGE_GAP = 3;

export function lineBadgeAt({ x, y }: Point, line: Line, id: string): Badge {
  const { number: value, colour } = line;
  return { id, x, y, value, colour, radius: BADGE_RADIUS };
}

/**
 * Puts a line's number past its last dot, turning aside where something is in
 * the way, and marks the room as taken.
 */
export function placeEndBadge(
  { line, points }: Track,
  stop: Stop,
  dot: Point & { readonly radius: number },
  drawn: Occupancy,
  frame: Box,
): Badge[] {
  const stationId = stop.station.id;
  const isFirst = points[0].stationId === stationId;
  const behind = points[isFirst ? 1 : points.length - 2];
  const ahead = Math.atan2(stop.y - behind.y, stop.x - behind.x);
  const reach = dot.radius + BADGE_GAP + BADGE_RADIUS;
  const spot = TURNS.map((turn) => {
    const angle = ahead + (turn * Math.PI) / 4;
    const [x, y] = [Math.cos(angle), Math.sin(angle)];
    return { x: dot.x + x * reach, y: dot.y + y * reach };
  }).find((at) => {
    const shape = octagonAlong(at, at, BADGE_RADIUS);
    return encloses(frame, shape) && !drawn.blocker(shape);
  });
  if (!spot) return [];
  const badge = lineBadgeAt(spot, line, `${line.id} ${stationId}`);
  occupyDisc(drawn, badge);
  return [badge];
}
