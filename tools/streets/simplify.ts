import { metresToPaths } from '@/features/network/domain/path-distance';
import type { Path } from '@/features/network/domain/paths';

/** Less than rounding may move a point by. */
const TOLERANCE_METRES = 4;

/** Douglas and Peucker's method: keeps only the points that bend the path. */
export function simplify(path: Path): Path {
  const kept = new Set([0, path.length - 1]);
  const pending = [[0, path.length - 1]];
  for (let span = pending.pop(); span; span = pending.pop()) {
    const [first, last] = span;
    const chord = [[path[first], path[last]]];
    let [furthest, most] = [first, TOLERANCE_METRES];
    for (let at = first + 1; at < last; at++) {
      const metres = metresToPaths(path[at], chord);
      if (metres > most) [furthest, most] = [at, metres];
    }
    if (furthest === first) continue;
    kept.add(furthest);
    pending.push([first, furthest], [furthest, last]);
  }
  return path.filter((_, at) => kept.has(at));
}
