import type { Diagram } from './diagram';
import { headingOf, scaled, type Point } from './geometry';
import { createOccupancy, octagonAlong, type Occupancy } from './occupancy';
import { BADGE_RADIUS, occupyDisc, type Badge, type Dot } from './scene';
import { colourOfMinutes, type MinutesByStation } from './time-bands';

/** In eighths of a circle from straight ahead. */
const TURNS = [0, 1, -1, 2, -2];
const BADGE_GAP = 4;

/**
 * Puts each line's number past its ends, turning aside where something is in
 * the way, and marks the room as taken.
 */
export function placeLineBadges(
  { tracks, stopOf }: Diagram,
  scale: number,
  radiusAt: (stationId: string) => number,
  drawn: Occupancy,
): Badge[] {
  const badgeAt = (
    { line }: Diagram['tracks'][number],
    stationId: string,
    before: Point,
  ): Badge[] => {
    const stop = stopOf(stationId);
    if (!stop.endOf.includes(line)) return [];
    const end = scaled(stop, scale);
    const ahead = headingOf(before, stop);
    const reach = radiusAt(stationId) + BADGE_GAP + BADGE_RADIUS;
    const spot = TURNS.map((turn) => {
      const angle = Math.atan2(ahead.y, ahead.x) + (turn * Math.PI) / 4;
      const [x, y] = [Math.cos(angle), Math.sin(angle)];
      return { x: end.x + x * reach, y: end.y + y * reach };
    }).find(
      (at) => !drawn.blocker(octagonAlong(at, at, BADGE_RADIUS), stationId),
    );
    if (!spot) return [];
    const badge: Badge = {
      ...spot,
      id: `${line.id} ${stationId}`,
      kind: 'line',
      value: line.number,
      colour: line.colour,
      radius: BADGE_RADIUS,
    };
    occupyDisc(drawn, { ...spot, radius: BADGE_RADIUS - 2 });
    return [badge];
  };
  return tracks.flatMap((track) => {
    const { points, line } = track;
    const last = line.stationIds[line.stationIds.length - 1];
    return [
      ...badgeAt(track, line.stationIds[0], points[1]),
      ...badgeAt(track, last, points[points.length - 2]),
    ];
  });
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
    return [
      { id, kind: 'minutes', x, y, value, colour, radius: BADGE_RADIUS + 1 },
    ];
  });
}
