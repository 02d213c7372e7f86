import type { ServiceTime } from '@/core/domain/minutes';

import type { Platform } from './platforms';
import { NEVER } from './rules';
import { nextStart } from './run';
import { stopsByRun } from './stop-graph';
import type { Stop, StopGraph } from './stop-graph';

/** Being on a platform at a time, and how one came there. */
export interface Visit {
  readonly platform: Platform;
  readonly time: ServiceTime;
  /** The train that led here; null at the origin. */
  readonly by: Boarding | null;
  /** Where that train was left. */
  readonly alight: Stop | null;
}

interface Boarding {
  readonly from: Visit;
  readonly stop: Stop;
  /** When this train left the first stop of its run. */
  readonly start: ServiceTime;
}

export interface ScanRequest {
  readonly origins: readonly Platform[];
  /** With none, the scan covers the whole network. */
  readonly goals: readonly Platform[];
  readonly time: ServiceTime;
  /** Only arrivals before this count. */
  readonly before: ServiceTime;
  readonly maxTrains: number;
}

interface ScanResult {
  /** The soonest at a goal, by the fewest trains. */
  readonly arrival: Visit | null;
  /** By stop index: the start of the earliest train boarded or passing there. */
  readonly earliestStart: readonly ServiceTime[];
}

/**
 * The one timetable search. Round n boards the nth train, from the platforms
 * that round n - 1 reached sooner than ever, and rides it past its
 * interchanges. Only a strictly sooner time replaces another, so among equal
 * arrivals the one with the fewest trains stands.
 *
 * The loops are indexed because `for...of` is several times slower without a JIT.
 */
export function scan(graph: StopGraph, request: ScanRequest): ScanResult {
  const { stopsAt } = graph;
  const goalOfRun = stopsByRun(graph, request.goals);
  const earliestStart = new Array<number>(graph.stops.length).fill(NEVER);
  const soonestAt = new Array<number>(stopsAt.length).fill(NEVER);
  let { before } = request;
  let arrival: Visit | null = null;
  let reached = request.origins.map((platform): Visit => {
    soonestAt[platform.index] = request.time;
    return { platform, time: request.time, by: null, alight: null };
  });

  function ride(by: Boarding): void {
    const { stop, start } = by;
    const goal = goalOfRun[stop.runIndex];
    if (goal && goal.index > stop.index && start + goal.offset < before) {
      before = start + goal.offset;
      arrival = { platform: goal.platform, time: before, by, alight: goal };
    }
    earliestStart[stop.index] = start;
    for (let at = stop.nextInterchange; at; at = at.nextInterchange) {
      const { changes } = at;
      const passes = start + at.offset;
      if (passes >= before) return;
      for (let c = 0; c < changes.length; c++) {
        const platform = changes[c].to;
        const time = passes + changes[c].minutes;
        if (time >= soonestAt[platform.index]) continue;
        soonestAt[platform.index] = time;
        reached.push({ platform, time, by, alight: at });
      }
      // From here on, this train or an earlier one has been ridden already.
      if (earliestStart[at.index] <= start) return;
      earliestStart[at.index] = start;
    }
  }

  for (let n = 1; n <= request.maxTrains && reached.length > 0; n++) {
    const visits = reached.filter(
      ({ platform, time }) => time === soonestAt[platform.index],
    );
    reached = [];
    for (let v = 0; v < visits.length; v++) {
      const from = visits[v];
      if (from.time >= before) continue;
      const stops = stopsAt[from.platform.index];
      for (let s = 0; s < stops.length; s++) {
        const stop = stops[s];
        const known = earliestStart[stop.index];
        if (from.time - stop.offset >= known) continue;
        const start = nextStart(stop.run, from.time - stop.offset);
        if (start < known) ride({ from, stop, start });
      }
    }
  }
  return { arrival, earliestStart };
}
