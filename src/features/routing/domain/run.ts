import type { Minutes, ServiceTime } from '@/core/domain/minutes';

import { ASSUMED_WAIT, NEVER } from './rules';

/** Trains that share their stops and run times, so none overtakes another. */
export interface Run {
  readonly lineId: string;
  readonly stationIds: readonly string[];
  /** For each stop, the minutes since the first. */
  readonly offsets: readonly Minutes[];
  /** At the first stop, in rising order. Null where there is no timetable. */
  readonly starts: readonly ServiceTime[] | null;
  /** Its place in `bundle.timetable`, if it has one. */
  readonly patternIndex: number | null;
}

/** The start of the run's first train at or after a time, or else NEVER. */
export function nextStart({ starts }: Run, time: ServiceTime): ServiceTime {
  if (starts === null) return time + ASSUMED_WAIT;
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
  return {
    lineId: run.lineId,
    stationIds: [...run.stationIds].reverse(),
    offsets: run.offsets.map((offset) => length - offset).reverse(),
    starts:
      run.starts?.map((start) => mirrorTime(start + length)).reverse() ?? null,
    patternIndex: run.patternIndex,
  };
}
