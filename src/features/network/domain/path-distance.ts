import type { Position } from './distance';
import type { Path } from './paths';

export const METRES_PER_DEGREE = 111_195;

/** How much shorter a degree of longitude is than one of latitude. */
export function longitudeShrink({ lat }: Position): number {
  return Math.cos((lat * Math.PI) / 180);
}

/** To the nearest point of any of the paths. Within a city the earth is flat. */
export function metresToPaths(from: Position, paths: readonly Path[]): number {
  const shrink = longitudeShrink(from);
  let least = Infinity;
  for (const path of paths) {
    for (let at = 1; at < path.length; at++) {
      const x = (path[at - 1].lng - from.lng) * shrink;
      const y = path[at - 1].lat - from.lat;
      const dx = (path[at].lng - from.lng) * shrink - x;
      const dy = path[at].lat - from.lat - y;
      const along = -(x * dx + y * dy) / (dx * dx + dy * dy || 1);
      const share = along < 0 ? 0 : along > 1 ? 1 : along;
      const squared = (x + share * dx) ** 2 + (y + share * dy) ** 2;
      if (squared < least) least = squared;
    }
  }
  return Math.sqrt(least) * METRES_PER_DEGREE;
}
