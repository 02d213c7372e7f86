import type { Minutes, ServiceTime } from '@/core/domain/minutes';

import { NEVER, SAME_LINE_CHANGE } from '../rules';
import { CLEAR, passageFrom, stopsAtPosition } from './passage';
import type { Change } from './platforms';
import { nextStart } from './run';
import type { Stop, StopGraph } from './stop-graph';
import type { Boarding, Visit } from './visit';

export interface ScanRequest {
  /** Each with the minutes that it takes to get there. */
  readonly origins: readonly Change[];
  /** Each with the minutes still to go. With none, the scan covers the whole network. */
  readonly goals: readonly Change[];
  readonly time: ServiceTime;
  /** Only arrivals before this count. */
  readonly before: ServiceTime;
  readonly maxTrains: number;
  /** The `soonestAt` of a scan the other way in time, which this one must meet. */
  readonly opposite: readonly ServiceTime[] | null;
  /** Told of each train boarded, and the position past which it is no gain. */
  readonly onRide: ((boarding: Boarding, last: number) => void) | null;
}

export interface Scanned {
  /** Its time includes the minutes still to go. */
  readonly arrival: Visit | null;
  /** By platform index: when one can first be there from the start or another line. */
  readonly soonestAt: readonly ServiceTime[];
}

/** One of the stops where a run serves a goal. */
interface Goal {
  readonly stop: Stop;
  readonly minutes: Minutes;
  readonly next: Goal | null;
}

function goalsByRun(
  graph: StopGraph,
  goals: readonly Change[],
): (Goal | null)[] {
  const byRun = new Array<Goal | null>(graph.stopsOf.length).fill(null);
  for (let g = goals.length - 1; g >= 0; g--) {
    const { to, minutes } = goals[g];
    const stops = graph.stopsAt[to.index];
    for (let s = 0; s < stops.length; s++) {
      const stop = stops[s];
      byRun[stop.runIndex] = { stop, minutes, next: byRun[stop.runIndex] };
    }
  }
  return byRun;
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
export function scan(graph: StopGraph, request: ScanRequest): Scanned {
  const { stopsAt, changesAt, nextInterchange, extraMinutes } = graph;
  const { origins, goals, opposite, onRide } = request;
  const goalsOfRun = goalsByRun(graph, goals);
  /** By stop index: the start of the earliest train that one can be on there. */
  const earliestStart = new Array<number>(nextInterchange.length).fill(NEVER);
  const soonestAt = new Array<number>(stopsAt.length).fill(NEVER);
  let leastToGo = goals.length > 0 ? NEVER : 0;
  for (let g = 0; g < goals.length; g++) {
    if (goals[g].minutes < leastToGo) leastToGo = goals[g].minutes;
  }
  /** From this time on, not even the nearest goal is any gain. */
  let before = request.before - leastToGo;
  let arrival: Visit | null = null;
  let reached: Visit[] = [];
  for (let o = 0; o < origins.length; o++) {
    const platform = origins[o].to;
    const time = request.time + origins[o].minutes;
    if (time >= soonestAt[platform.index]) continue;
    soonestAt[platform.index] = time;
    reached.push({ platform, time, by: null, alight: null });
  }

  /** Gives the position past which the train is no gain. */
  function ride(by: Boarding): number {
    const { stop, start, passage } = by;
    const { last, closed, sameSince } = passage;
    for (let goal = goalsOfRun[stop.runIndex]; goal; goal = goal.next) {
      const alight = goal.stop;
      const time = start + alight.offset + goal.minutes;
      if (alight.index <= stop.index || time - leastToGo >= before) continue;
      if (!stopsAtPosition(passage, alight.position)) continue;
      before = time - leastToGo;
      arrival = { platform: alight.platform, time, by, alight };
    }
    const passesAny = closed.length > 0;
    let at = nextInterchange[stop.index];
    for (; at && at.position <= last; at = nextInterchange[at.index]) {
      const passes = start + at.offset;
      if (passes >= before) return at.position;
      if (!passesAny || !closed.includes(at.position)) {
        const here = at.platform;
        const changes = changesAt[here.index];
        const isTooLate =
          opposite !== null && passes + opposite[here.index] > 0;
        for (let c = 0; c < changes.length; c++) {
          const platform = changes[c].to;
          // The two scans may try a change within a line at different stations.
          if (isTooLate && platform !== here) continue;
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
    const visits: Visit[] = [];
    for (let v = 0; v < reached.length; v++) {
      const visit = reached[v];
      if (visit.time === soonestAt[visit.platform.index]) visits.push(visit);
    }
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
  return { arrival, soonestAt };
}
