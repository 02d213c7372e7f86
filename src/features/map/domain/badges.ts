import type { Line } from '@/features/network/domain/bundle';

import type { Stop, Track } from './diagram';
import { encloses, headingOf, type Box, type Point } from './geometry';
import { createOccupancy, octagonAlong, type Occupancy } from './occupancy';
import { BADGE_RADIUS, occupyDisc, type Badge, type Dot } from './scene';
import { colourOfMinutes, type MinutesByStation } from './time-bands';

/** In eighths of a circle from straight ahead. */
const TURNS = [0, -1, 1, -2, 2];
const BADGE_GAP = 3;

export function lineBadgeAt({ x, y }: Point, line: Line, id: string): Badge {
  const { number: value, colour } = line;
  return { id, kind: 'line', x, y, value, colour, radius: BADGE_RADIUS };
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
  const ahead = headingOf(points[isFirst ? 1 : points.length - 2], stop);
  const reach = dot.radius + BADGE_GAP + BADGE_RADIUS;
  const spot = TURNS.map((turn) => {
    const angle = Math.atan2(ahead.y, ahead.x) + (turn * Math.PI) / 4;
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

/** Writes the minutes over as many dots as have the room, in the dots' order. */
export function placeMinuteBadges(
  dots: readonly Dot[],
  minutes: MinutesByStation,
): Badge[] {
  const taken = createOccupancy();
  return dots.flatMap(({ stationId: id, x, y }): Badge[] => {
    const value = minutes.get(id);
    const shape = octagonAlong({ x, y }, { x, y }, BADGE_RADIUS + 2);
    if (value === undefined || taken.blocker(shape)) return [];
    taken.add({ shape });
    const colour = colourOfMinutes(value);
    const radius = BADGE_RADIUS + 1;
    return [{ id, kind: 'minutes', x, y, value, colour, radius }];
  });
}
