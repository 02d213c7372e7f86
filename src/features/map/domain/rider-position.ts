import { stretchOf, type Diagram } from './diagram';
import { distanceBetween, type Point } from './geometry';
import type { RouteLeg } from './route-scene';

/** At a station or, with `nextStationId`, on the way from it to that one. */
export interface RiderPosition {
  readonly stationId: string;
  readonly nextStationId?: string;
  /** How much of that way is done, from 0 to 1. Half, unless given. */
  readonly share?: number;
}

function pointAlong(points: readonly Point[], share: number): Point {
  const lengths = points
    .slice(1)
    .map((point, at) => distanceBetween(points[at], point));
  let left = share * lengths.reduce((sum, length) => sum + length, 0);
  for (const [at, length] of lengths.entries()) {
    if (left < length) {
      const [from, to, part] = [points[at], points[at + 1], left / length];
      return {
        x: from.x + (to.x - from.x) * part,
        y: from.y + (to.y - from.y) * part,
      };
    }
    left -= length;
  }
  return points[points.length - 1];
}

/** Where the rider is on the grid: on the drawn track, bends included. */
export function gridPointOfRider(
  diagram: Diagram,
  legs: readonly RouteLeg[],
  { stationId, nextStationId = stationId, share = 0.5 }: RiderPosition,
): Point {
  const track = legs
    .map(({ lineId }) => diagram.trackOf(lineId))
    .find(({ line }) =>
      [stationId, nextStationId].every((id) => line.stationIds.includes(id)),
    );
  if (!track) return diagram.stopOf(stationId);
  return pointAlong(stretchOf(track, stationId, nextStationId).points, share);
}
