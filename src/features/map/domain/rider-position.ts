import { stretchOf, type Diagram } from './diagram';
import type { Point } from './geometry';
import { lengthOf, pointAlong } from './polyline';
import type { RouteLeg } from './route-scene';

/** At a station or, with `nextStationId`, on the way from it to that one. */
export interface RiderPosition {
  readonly stationId: string;
  readonly nextStationId?: string;
  /** How much of that way is done, from 0 to 1. Half, unless given. */
  readonly share?: number;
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
  const { points } = stretchOf(track, stationId, nextStationId);
  return pointAlong(points, share * lengthOf(points));
}
