import type { ServiceTime } from '@/core/domain/minutes';

import { NEVER, SAME_LINE_CHANGE } from '../rules';
import { CLEAR, passageFrom, stopsAtPosition } from './passage';
import type { Platform } from './platforms';
import { nextStart } from './run';
import { stopsByRun } from './stop-graph';
import type { StopGraph } from './stop-graph';
import type { Boarding, Visit } from './visit';

export interface ScanRequest {
  readonly origins: readonly Platform[];
  /** With none, the scan covers the whole network. */
  readonly goals: readonly Platform[];
  readonly time: ServiceTime;
  /** Only arrivals before this count. */
  readonly before: ServiceTime;
  readonly maxTrains: number;
  /** Told of each train boarded, and the position past which it is no gain. */
  readonly onRide: ((boarding: Boarding, last: number) => void) | null;
}

/**
 * The one timetable search: the soonest visit to a goal, by the fewest trains.
 * Round n boards the nth train, from the platforms that round n - 1 reached
 * sooner than ever, and rides it past its interchanges. Only a strictly sooner
 * time replaces another, so among equal arrivals the fewest trains stand.
 *
 * An earlier train of a run is never worse than a later one, unless it meets an
 * obstacle that the later one is past. So a train that meets one is followed by
 * the first that may not.
 *
 * The loops are indexed because `for...of` is several times slower without a JIT.
 */
export function scan(graph: StopGraph, request: ScanRequest): Visit | null {
  const { stopsAt, changesAt, nextInterchange, extraMinutes } = graph;
  const { onRide } = request;
  const goalOfRun = stopsByRun(graph, request.goals);
  /** By stop index: the start of the earliest train that one can be on there. */
  const earliestStart = new Array<number>(nextInterchange.length).fill(NEVER);
  const soonestAt = new Array<number>(stopsAt.length).fill(NEVER);
  let { before } = request;
  let arrival: Visit | null = null;
  let reached = request.origins.map((platform): Visit => {
    soonestAt[platform.index] = request.time;
    return { platform, time: request.time, by: null, alight: null };
  });

  /** Gives the position past which the train is no gain. */
  function ride(by: Boarding): number {
    const { stop, start, passage } = by;
    const { last, closed, sameSince } = passage;
    const goal = goalOfRun[stop.runIndex];
    if (goal && goal.index > stop.index && start + goal.offset < before) {
      if (stopsAtPosition(passage, goal.position)) {
        before = start + goal.offset;
        arrival = { platform: goal.platform, time: before, by, alight: goal };
      }
    }
    const passesAny = closed.length > 0;
    let at = nextInterchange[stop.index];
    for (; at && at.position <= last; at = nextInterchange[at.index]) {
      const passes = start + at.offset;
      if (passes >= before) return at.position;
      if (!passesAny || !closed.includes(at.position)) {
        const changes = changesAt[at.platform.index];
        for (let c = 0; c < changes.length; c++) {
          const platform = changes[c].to;
          const time = passes + changes[c].minutes + extraMinutes;
          if (time >= soonestAt[platform.index]) continue;
          soonestAt[platform.index] = time;
          reached.push({ platform, time, by, alight: at });
        }
      }
      const known = earliestStart[at.index];
      // From here on, this train or one as good has been ridden already.
      if (known <= start && known >= sameSince) return at.position;
      if (start < known) earliestStart[at.index] = start;
    }
    if (last < NEVER) waitWhereCut(by);
    return last;
  }

  /** A train that a suspension cuts short is one that turns short. */
  function waitWhereCut(by: Boarding): void {
    const alight = graph.stopsOf[by.stop.runIndex][by.passage.last];
    const { platform, position, offset } = alight;
    const time = by.start + offset + SAME_LINE_CHANGE + extraMinutes;
    if (time >= soonestAt[platform.index]) return;
    if (!stopsAtPosition(by.passage, position)) return;
    soonestAt[platform.index] = time;
    reached.push({ platform, time, by, alight });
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
        const { run } = stop;
        const obstacles = graph.obstacles[stop.runIndex];
        let chance = from.time + run.wait - stop.offset;
        if (!obstacles && chance >= earliestStart[stop.index]) continue;
        while (chance < NEVER) {
          const start = nextStart(run, chance);
          if (start >= NEVER || start + stop.offset >= before) break;
          const passage = obstacles
            ? passageFrom(obstacles, stop, start)
            : CLEAR;
          chance = passage.nextChance;
          const known = earliestStart[stop.index];
          if (known <= start && known >= passage.sameSince) continue;
          if (obstacles && !stopsAtPosition(passage, stop.position)) continue;
          if (start < known) earliestStart[stop.index] = start;
          const boarding = { from, stop, start, passage };
          const last = ride(boarding);
          if (onRide) onRide(boarding, last);
        }
      }
    }
  }
  return arrival;
}
