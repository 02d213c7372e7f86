import type { Minutes } from '@/core/domain/minutes';
import { oncePer } from '@/core/domain/once-per';
import type { Bundle } from '@/features/network/domain/bundle';

import { platformsAt, platformsOf } from './platforms';
import type { Platform, Stretch } from './platforms';
import { ASSUMED_WAIT, NEGLIGIBLE_GAIN, NEVER } from './rules';
import { buildStopGraph, stopsByRun } from './stop-graph';
import type { Stop } from './stop-graph';
import { typicalRuns } from './typical-runs';

export interface StandardRoute {
  /** Rides + walks + the assumed wait at each change. */
  readonly minutes: Minutes;
  readonly stretches: readonly Stretch[];
}

/** Arriving at a stop, which fixes the line one is on. */
interface Label {
  readonly stop: Stop;
  readonly transfers: number;
  readonly boardedAt: Platform;
  /** The end of the leg before. */
  readonly previous: Label | null;
}

/** The lines' edges and the walks between them, with no clock. */
export const lineGraph = oncePer((bundle: Bundle) =>
  buildStopGraph(
    bundle,
    typicalRuns(bundle),
    platformsOf(bundle).all.map(({ walks }) => walks),
  ),
);

function stretchesTo(label: Label | null): Stretch[] {
  if (!label) return [];
  const last = { from: label.boardedAt, to: label.stop.platform };
  return [...stretchesTo(label.previous), last];
}

/**
 * Dijkstra's algorithm, with a bucket for each whole minute as its queue.
 *
 * "Within 2 minutes" is not transitive, so it cannot order a queue. Instead a
 * stop is settled again whenever it is reached with fewer transfers, and the
 * search runs on for 2 minutes after the fastest arrival.
 */
export function standardRoute(
  bundle: Bundle,
  fromStationId: string,
  toStationId: string,
): StandardRoute | null {
  const graph = lineGraph(bundle);
  const goalOfRun = stopsByRun(graph, platformsAt(bundle, toStationId));
  const fewestTransfers = new Array<number>(graph.stops.length).fill(NEVER);
  const queue: (Label[] | undefined)[] = [];

  /** Queues the next stop that matters: the goal, or else an interchange. */
  function rideOn(label: Label, minutes: Minutes): void {
    const { stop: from, transfers, boardedAt, previous } = label;
    const goal = goalOfRun[from.runIndex];
    let stop = from.nextInterchange;
    if (goal && goal.index > from.index && (!stop || goal.index < stop.index)) {
      stop = goal;
    }
    if (!stop || transfers >= fewestTransfers[stop.index]) return;
    const bucket = (queue[minutes + stop.offset - from.offset] ??= []);
    bucket.push({ stop, transfers, boardedAt, previous });
  }

  function board(at: Platform, minutes: Minutes, previous: Label | null): void {
    const transfers = previous ? previous.transfers + 1 : 0;
    for (const stop of graph.stopsAt[at.index]) {
      rideOn({ stop, transfers, boardedAt: at, previous }, minutes);
    }
  }

  for (const at of platformsAt(bundle, fromStationId)) board(at, 0, null);
  let best: { label: Label; minutes: Minutes } | null = null;
  let limit = NEVER;
  for (let minutes = 0; minutes < queue.length && minutes <= limit; minutes++) {
    const bucket = queue[minutes];
    if (!bucket) continue;
    for (const label of bucket) {
      const { stop, transfers } = label;
      if (transfers >= fewestTransfers[stop.index]) continue;
      fewestTransfers[stop.index] = transfers;
      if (stop === goalOfRun[stop.runIndex]) {
        if (!best) limit = minutes + NEGLIGIBLE_GAIN;
        if (!best || transfers < best.label.transfers)
          best = { label, minutes };
        continue;
      }
      rideOn(label, minutes);
      for (const walk of stop.changes) {
        board(walk.to, minutes + walk.minutes + ASSUMED_WAIT, label);
      }
    }
  }
  return best && { minutes: best.minutes, stretches: stretchesTo(best.label) };
}
