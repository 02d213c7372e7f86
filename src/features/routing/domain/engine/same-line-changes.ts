import type { Minutes } from '@/core/domain/minutes';
import type { Line } from '@/features/network/domain/bundle';

import type { Run } from './run';

/** True when all trains call everywhere on their way, at one pace. */
function keepsOnePace(line: Line, runs: readonly Run[]): boolean {
  const outward: Minutes[] = [];
  const inward: Minutes[] = [];
  return runs.every(({ stationIds, offsets }) => {
    const first = line.stationIds.indexOf(stationIds[0]);
    const step = line.stationIds[first + 1] === stationIds[1] ? 1 : -1;
    const rideMinutes = step === 1 ? outward : inward;
    for (let i = 1; i < stationIds.length; i++) {
      const position = first + i * step;
      const ride = offsets[i] - offsets[i - 1];
      if (line.stationIds[position] !== stationIds[i]) return false;
      if ((rideMinutes[position] ??= ride) !== ride) return false;
    }
    return true;
  });
}

/**
 * The stations where changing to another train of the same line can pay.
 *
 * Where trains keep one pace, the gap between two of them never varies. Leaving
 * a train then only helps if it turns short, and its last stop is as good a
 * place for that as any. Leaving the other stations out is most of the
 * search's speed. Closures add to them: see `stationsBeside` and `scan`.
 */
export function sameLineChangeStations(
  line: Line,
  runs: readonly Run[],
): readonly string[] {
  if (!keepsOnePace(line, runs)) return line.stationIds;
  const ends = runs.map(({ stationIds }) => stationIds[stationIds.length - 1]);
  return line.stationIds.slice(1, -1).filter((id) => ends.includes(id));
}

/**
 * A change within a line can be slid along it, until the next station is closed
 * to one of the two trains. So it must also be tried on either side of a closed
 * station: to wait for it to open, or to turn back to it.
 */
export function stationsBeside(line: Line, stationId: string): string[] {
  const position = line.stationIds.indexOf(stationId);
  return [position - 1, position + 1].flatMap((i) => line.stationIds[i] ?? []);
}
