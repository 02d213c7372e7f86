import { metresToPaths } from '@/features/network/domain/path-distance';
import type { Path } from '@/features/network/domain/paths';
import type { RoadClass } from '@/features/network/domain/road-class';

export interface Stretch {
  readonly name: string;
  readonly roadClass: RoadClass;
  readonly path: Path;
}

/** A street may change its name across a square, and an expressway through a tunnel. */
const GAP_METRES = 700;
const EXPRESSWAY_GAP_METRES = 3000;

function areOneStreet(a: Stretch, b: Stretch): boolean {
  const gap = [a, b].every(({ roadClass }) => roadClass === 'expressway')
    ? EXPRESSWAY_GAP_METRES
    : GAP_METRES;
  const endsNear = ({ path }: Stretch, other: Stretch): boolean =>
    [path[0], path[path.length - 1]].some(
      (end) => metresToPaths(end, [other.path]) <= gap,
    );
  return endsNear(a, b) || endsNear(b, a);
}

/** Groups the stretches of one name into streets: every town has its Azadi. */
export function splitNamesakes(stretches: readonly Stretch[]): Stretch[][] {
  const loose = new Set(stretches);
  const streets: Stretch[][] = [];
  for (const first of loose) {
    loose.delete(first);
    const street = [first];
    // The loop also reaches the stretches that it adds.
    for (const member of street) {
      for (const other of loose) {
        if (!areOneStreet(member, other)) continue;
        loose.delete(other);
        street.push(other);
      }
    }
    streets.push(street);
  }
  return streets;
}
