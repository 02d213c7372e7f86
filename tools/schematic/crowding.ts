import {
  distanceBetween,
  distanceToSegment,
  type Point,
} from '@/features/map/domain/geometry';
import type { Line } from '@/features/network/domain/bundle';

/** In grid units. Any closer, and dots touch on a small phone. */
const STATION_GAP = 4;
const TRACK_GAP = 3;

export interface DrawnLine {
  readonly line: Line;
  readonly points: readonly Point[];
}

/** Why a station can't stay where it is, or null if it has room. */
export function crowdingAt(
  station: Point & { readonly stationId: string },
  others: readonly (typeof station)[],
  drawnLines: readonly DrawnLine[],
): string | null {
  const { stationId } = station;
  const neighbour = others.find(
    (other) => distanceBetween(station, other) < STATION_GAP,
  );
  if (neighbour) {
    return `"${stationId}" is less than ${STATION_GAP} units from "${neighbour.stationId}"`;
  }
  const passing = drawnLines.find(
    ({ line, points }) =>
      !line.stationIds.includes(stationId) &&
      points.some(
        (point, index) =>
          index > 0 &&
          distanceToSegment(station, points[index - 1], point) < TRACK_GAP,
      ),
  );
  return passing
    ? `"${stationId}" is less than ${TRACK_GAP} units from line "${passing.line.id}", which does not serve it`
    : null;
}
