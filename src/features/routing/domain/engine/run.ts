import type { Minutes, ServiceTime } from '@/core/domain/minutes';
import type { Line } from '@/features/network/domain/bundle';
import { terminusTowards } from '@/features/network/domain/lookup';

import { ASSUMED_WAIT, NEVER } from '../rules';

/** Trains that share their stops and run times, so none overtakes another. */
export interface Run {
  readonly line: Line;
  readonly stationIds: readonly string[];
  /** For each stop, the minutes since the first. */
  readonly offsets: readonly Minutes[];
  /**
   * At the first stop, in rising order. Null where there is no timetable: a
   * train may then start at any minute.
   */
  readonly starts: readonly ServiceTime[] | null;
  /** The least time on the platform before boarding. */
  readonly wait: Minutes;
  readonly towardsStationId: string;
  readonly express: boolean;
  readonly specialServiceId: string | null;
}

type Pattern = Pick<Run, 'stationIds' | 'offsets' | 'express'>;

export function createRun(
  line: Line,
  { stationIds, offsets, express }: Pattern,
  starts: Run['starts'],
  specialServiceId: string | null = null,
): Run {
  return {
    line,
    stationIds,
    offsets,
    starts,
    wait: starts ? 0 : ASSUMED_WAIT,
    towardsStationId: terminusTowards(line, stationIds[0], stationIds[1]),
    express,
    specialServiceId,
  };
}

/** The start of the run's first train at or after a time; NEVER or more if none. */
export function nextStart({ starts }: Run, time: ServiceTime): ServiceTime {
  if (starts === null) return time;
  let low = 0;
  let high = starts.length;
  while (low < high) {
    const middle = (low + high) >> 1;
    if (starts[middle] < time) low = middle + 1;
    else high = middle;
  }
  return low < starts.length ? starts[low] : NEVER;
}

/** A time as the mirrored timetable has it, or back. (`-time` could give -0.) */
export function mirrorTime(time: ServiceTime): ServiceTime {
  return 0 - time;
}

/**
 * The run filmed backwards. The soonest arrival in a mirrored timetable is the
 * latest departure in the real one, so one search answers both.
 */
export function mirrorRun(run: Run): Run {
  const length = run.offsets[run.offsets.length - 1];
  const pattern = {
    stationIds: [...run.stationIds].reverse(),
    offsets: run.offsets.map((offset) => length - offset).reverse(),
    express: run.express,
  };
  const starts = run.starts?.map((start) => mirrorTime(start + length));
  return createRun(run.line, pattern, starts?.reverse() ?? null);
}
