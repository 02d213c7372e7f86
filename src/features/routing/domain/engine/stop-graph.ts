import type { Minutes } from '@/core/domain/minutes';

import { SAME_LINE_CHANGE } from '../rules';
import type { Obstacle } from './passage';
import type { Change, Platform, Platforms } from './platforms';
import type { Run } from './run';

/** Where one run calls at one platform. */
export interface Stop {
  /** Dense, and rising along the run. */
  readonly index: number;
  /** In the run's `stationIds`. */
  readonly position: number;
  readonly run: Run;
  readonly runIndex: number;
  readonly platform: Platform;
  readonly offset: Minutes;
}

/** Conditions replace the last four fields, and share the rest. */
export interface StopGraph {
  /** By run index. */
  readonly stopsOf: readonly (readonly Stop[])[];
  /** By platform index. */
  readonly stopsAt: readonly (readonly Stop[])[];
  /** By platform index: where a rider who gets off there can go on from. */
  readonly changesAt: readonly (readonly Change[])[];
  /** By stop index: the run's next stop that has changes. Searches skip to it. */
  readonly nextInterchange: readonly (Stop | null)[];
  /** By run index; null for a run that meets none. */
  readonly obstacles: readonly (readonly Obstacle[] | null)[];
  /** Added to every change. */
  readonly extraMinutes: Minutes;
}

function linkInterchanges(
  nextInterchange: (Stop | null)[],
  stops: readonly Stop[],
  changesAt: StopGraph['changesAt'],
): void {
  let next: Stop | null = null;
  for (let i = stops.length - 1; i >= 0; i--) {
    const stop = stops[i];
    nextInterchange[stop.index] = next;
    if (changesAt[stop.platform.index].length > 0) next = stop;
  }
}

export function buildStopGraph(
  platforms: Platforms,
  runs: readonly Run[],
  changesAt: StopGraph['changesAt'],
): StopGraph {
  const stopsAt = platforms.all.map((): Stop[] => []);
  let count = 0;
  const stopsOf = runs.map((run, runIndex) =>
    run.stationIds.map((stationId, position) => {
      const platform = platforms.of(stationId, run.line.id);
      const offset = run.offsets[position];
      const stop = {
        index: count++,
        position,
        run,
        runIndex,
        platform,
        offset,
      };
      // `push` would leave room for 16 more in each of these short lists.
      stopsAt[platform.index] = stopsAt[platform.index].concat(stop);
      return stop;
    }),
  );
  const nextInterchange = new Array<Stop | null>(count).fill(null);
  for (const stops of stopsOf) {
    linkInterchanges(nextInterchange, stops, changesAt);
  }
  return {
    stopsOf,
    stopsAt,
    changesAt,
    nextInterchange,
    obstacles: runs.map(() => null),
    extraMinutes: 0,
  };
}

/** The graph with a change of trains allowed on these platforms too. */
export function withSameLineChanges(
  graph: StopGraph,
  platforms: readonly Platform[],
): StopGraph {
  if (platforms.length === 0) return graph;
  const changesAt = graph.changesAt.slice();
  const nextInterchange = graph.nextInterchange.slice();
  const runIndexes = new Set<number>();
  for (const platform of platforms) {
    const changes = changesAt[platform.index];
    if (changes.some(({ to }) => to === platform)) continue;
    const change = { to: platform, minutes: SAME_LINE_CHANGE };
    changesAt[platform.index] = changes.concat(change);
    if (changes.length > 0) continue;
    for (const stop of graph.stopsAt[platform.index]) {
      runIndexes.add(stop.runIndex);
    }
  }
  for (const runIndex of runIndexes) {
    linkInterchanges(nextInterchange, graph.stopsOf[runIndex], changesAt);
  }
  return { ...graph, changesAt, nextInterchange };
}
