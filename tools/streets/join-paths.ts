import type { Position } from '@/features/network/domain/distance';
import type { Path } from '@/features/network/domain/paths';

import { groupBy } from '../lists';
import { pointText } from '../tables/shape-cells';

/** Without the points that rounding makes one. */
export function withoutRepeats(path: Path): Path {
  return path.filter(
    (point, at) => at === 0 || pointText(point) !== pointText(path[at - 1]),
  );
}

const lastOf = (path: Path): Position => path[path.length - 1];

/** Makes one path of those that meet end to end, since a map's source cuts a road at every junction. */
export function joinPaths(pieces: readonly Path[]): Path[] {
  const unused = new Set(
    pieces.map(withoutRepeats).filter((path) => path.length > 1),
  );
  const ends = groupBy(
    [...unused].flatMap((piece) => [
      { piece, onward: piece },
      { piece, onward: piece.toReversed() },
    ]),
    ({ onward }) => pointText(onward[0]),
  );
  const extend = (start: Path): Position[] => {
    const path = [...start];
    for (;;) {
      const waiting = ends.get(pointText(lastOf(path))) ?? [];
      let next = waiting.pop();
      while (next && !unused.delete(next.piece)) next = waiting.pop();
      if (!next) return path;
      for (const point of next.onward.slice(1)) path.push(point);
    }
  };
  const joined: Path[] = [];
  for (const piece of unused) {
    unused.delete(piece);
    joined.push(extend(extend(piece).reverse()).reverse());
  }
  return joined;
}
