import type { Minutes } from '@/core/domain/minutes';
import type { Bundle } from '@/features/network/domain/bundle';

import { platformOf, platformsOf } from './platforms';
import type { Change, Platform, Stretch } from './platforms';
import type { Run } from './run';

/** One run's call at one platform. */
export interface Stop {
  /** Dense, and rising along the run. */
  readonly index: number;
  readonly run: Run;
  readonly runIndex: number;
  readonly platform: Platform;
  readonly offset: Minutes;
  /** Where a rider who gets off here can go on from. */
  readonly changes: readonly Change[];
  /** The run's next stop that has changes: a search skips those between. */
  readonly nextInterchange: Stop | null;
}

/** Getting on and off one run. */
export interface Ride {
  readonly board: Stop;
  readonly alight: Stop;
}

export interface StopGraph {
  readonly stops: readonly Stop[];
  readonly runCount: number;
  /** By platform index. */
  readonly stopsAt: readonly (readonly Stop[])[];
}

/** `changes` is by platform index. */
export function buildStopGraph(
  bundle: Bundle,
  runs: readonly Run[],
  changes: readonly (readonly Change[])[],
): StopGraph {
  const platforms = platformsOf(bundle);
  const stopsAt = platforms.all.map((): Stop[] => []);
  const stops: Stop[] = [];
  runs.forEach((run, runIndex) => {
    const ofRun: Stop[] = [];
    let nextInterchange: Stop | null = null;
    for (let position = run.offsets.length - 1; position >= 0; position--) {
      const stationId = run.stationIds[position];
      const platform = platformOf(platforms, stationId, run.lineId);
      const stop: Stop = {
        index: stops.length + position,
        run,
        runIndex,
        platform,
        offset: run.offsets[position],
        changes: changes[platform.index],
        nextInterchange,
      };
      ofRun.push(stop);
      // `push` would leave room for 16 more in each of these short lists.
      stopsAt[platform.index] = stopsAt[platform.index].concat(stop);
      if (stop.changes.length > 0) nextInterchange = stop;
    }
    stops.push(...ofRun.reverse());
  });
  return { stops, runCount: runs.length, stopsAt };
}

/** By run index: where the run calls at one of the platforms, if it does. */
export function stopsByRun(
  graph: StopGraph,
  platforms: readonly Platform[],
): (Stop | null)[] {
  const byRun = new Array<Stop | null>(graph.runCount).fill(null);
  for (const platform of platforms) {
    for (const stop of graph.stopsAt[platform.index]) {
      byRun[stop.runIndex] = stop;
    }
  }
  return byRun;
}

/** The runs that cover a stretch without a change. */
export function ridesAlong(graph: StopGraph, { from, to }: Stretch): Ride[] {
  const rides: Ride[] = [];
  const departures = graph.stopsAt[from.index];
  const arrivals = graph.stopsAt[to.index];
  for (let d = 0; d < departures.length; d++) {
    const board = departures[d];
    for (let a = 0; a < arrivals.length; a++) {
      const alight = arrivals[a];
      if (alight.run === board.run && alight.index > board.index) {
        rides.push({ board, alight });
      }
    }
  }
  return rides;
}
