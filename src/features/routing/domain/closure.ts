import type { ServiceTime } from '@/core/domain/minutes';
import type { Line } from '@/features/network/domain/bundle';

export interface Closure {
  readonly id: string;
  /**
   * `closed`: trains pass the stations without stopping. `suspended`: nothing
   * runs between the two stations.
   */
  readonly effect: 'closed' | 'suspended';
  /** With none, every line at the stations. */
  readonly lineIds: readonly string[];
  /** With none, the whole of each line. */
  readonly stationIds: readonly string[];
  /** From the start of the request's date: may be negative, or days ahead. */
  readonly from: ServiceTime;
  /** The first minute that it no longer holds. */
  readonly until: ServiceTime;
}

/** Part of a line, as positions in its `stationIds`, both included. */
export interface Stretch {
  readonly first: number;
  readonly last: number;
}

export function holdsAt({ from, until }: Closure, time: ServiceTime): boolean {
  return from <= time && time < until;
}

export function coversLine(
  { lineIds, stationIds }: Closure,
  lineId: string,
): boolean {
  return lineIds.length > 0 ? lineIds.includes(lineId) : stationIds.length > 0;
}

/** The stations of a line whose platforms a closure closes. */
export function closedStations(
  closure: Closure,
  line: Line,
): readonly string[] {
  if (closure.effect !== 'closed' || !coversLine(closure, line.id)) return [];
  if (closure.stationIds.length === 0) return line.stationIds;
  return closure.stationIds.filter((id) => line.stationIds.includes(id));
}

export function suspendedStretch(closure: Closure, line: Line): Stretch | null {
  if (closure.effect !== 'suspended' || !coversLine(closure, line.id)) {
    return null;
  }
  const ends = closure.stationIds.map((id) => line.stationIds.indexOf(id));
  // Nothing tells on which side a station lies that this data does not have yet.
  if (ends.length === 0 || ends.includes(-1)) {
    return { first: 0, last: line.stationIds.length - 1 };
  }
  const [first, last] = [Math.min(...ends), Math.max(...ends)];
  return first < last ? { first, last } : null;
}

/** Whether a hop between two positions, either way, uses any of a stretch. */
export function runsOver(stretch: Stretch, from: number, to: number): boolean {
  return from < to
    ? from < stretch.last && to > stretch.first
    : to < stretch.last && from > stretch.first;
}
