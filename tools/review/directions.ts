import type { ServiceTime } from '@/core/domain/minutes';
import { DAY_TYPES, type DayType } from '@/features/network/domain/day-type';

import { groupBy, middleOf, pairsOf } from '../lists';
import type { Train } from '../tables/train';

export interface LineStops {
  readonly id: string;
  readonly stationIds: readonly string[];
}

/** A line's trains in one direction on one type of day. */
export interface Direction {
  readonly dayType: DayType;
  readonly towards: string;
  /** Which way along the line's stations, whatever its termini are. */
  readonly isForward: boolean;
  /** The earliest first. */
  readonly trains: readonly Train[];
}

export const startOf = (train: Train): ServiceTime => train.calls[0].time;

export function runsForward(
  { stationIds }: LineStops,
  { calls }: Train,
): boolean {
  const [from, to] = [calls[0].stationId, calls[1].stationId];
  return stationIds.indexOf(from) < stationIds.indexOf(to);
}

/** All six, with trains or without. */
export function directionsOf(
  line: LineStops,
  trains: readonly Train[],
): Direction[] {
  const groups = groupBy(
    trains.toSorted((a, b) => startOf(a) - startOf(b)),
    (train) => train.dayType + runsForward(line, train),
  );
  return DAY_TYPES.flatMap((dayType) =>
    [true, false].map((isForward) => ({
      dayType,
      isForward,
      towards: line.stationIds[isForward ? line.stationIds.length - 1 : 0],
      trains: groups.get(dayType + isForward) ?? [],
    })),
  );
}

export const hopName = (from: string, to: string): string =>
  `from ${from} to ${to}`;

/** The minutes that the middle train takes, by each hop's name. */
export function usualMinutes(trains: readonly Train[]): Map<string, number> {
  const taken = new Map<string, number[]>();
  for (const { calls } of trains) {
    for (const [from, to] of pairsOf(calls)) {
      const hop = hopName(from.stationId, to.stationId);
      if (!taken.has(hop)) taken.set(hop, []);
      taken.get(hop)?.push(to.time - from.time);
    }
  }
  return new Map([...taken].map(([hop, all]) => [hop, middleOf(all)]));
}

/** More than rounding or a longer stop would explain. */
export function isFarFromUsual(minutes: number, usual: number): boolean {
  return Math.abs(minutes - usual) > Math.max(2, usual / 4);
}
