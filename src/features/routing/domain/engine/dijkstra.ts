import type { Minutes } from '@/core/domain/minutes';

import { ASSUMED_WAIT, NEGLIGIBLE_GAIN, NEVER } from '../rules';
import { CLEAR, passageFrom, stopsAtPosition } from './passage';
import type { Passage } from './passage';
import type { Platform } from './platforms';
import type { Route } from './route';
import type { Stop, StopGraph } from './stop-graph';

/** Arriving at a stop, which fixes the line one is on. */
interface Label {
  readonly stop: Stop;
  readonly leg: LegSoFar;
}

interface LegSoFar {
  readonly boardedAt: Platform;
  readonly transfers: number;
  readonly passage: Passage;
  /** The end of the leg before. */
  readonly previous: Label | null;
}

function routeTo(label: Label | null): Route {
  if (!label) return [];
  const last = { from: label.leg.boardedAt, to: label.stop.platform };
  return [...routeTo(label.leg.previous), last];
}

/**
 * Dijkstra's algorithm, with a bucket for each whole minute as its queue. It
 * has no clock, so the graph's obstacles must hold at all times.
 *
 * "Within 2 minutes" is not transitive, so it cannot order a queue. Instead a
 * stop is settled again whenever it is reached with fewer transfers, and the
 * search runs on for 2 minutes after the fastest arrival.
 */
export function dijkstra(
  graph: StopGraph,
  origins: readonly Platform[],
  goals: readonly Platform[],
  extraMinutes: Minutes,
): { minutes: Minutes; route: Route } | null {
  const { nextInterchange } = graph;
  const goalOfRun = new Array<Stop | null>(graph.stopsOf.length).fill(null);
  for (const { index } of goals) {
    for (const stop of graph.stopsAt[index]) goalOfRun[stop.runIndex] = stop;
  }
  const fewestTransfers = new Array<number>(nextInterchange.length).fill(NEVER);
  const queue: (Label[] | undefined)[] = [];

  /** Queues the next stop that matters: the goal, or else an interchange. */
  function rideOn(from: Stop, minutes: Minutes, leg: LegSoFar): void {
    const goal = goalOfRun[from.runIndex];
    let stop = nextInterchange[from.index];
    if (goal && goal.index > from.index && (!stop || goal.index < stop.index)) {
      stop = goal;
    }
    if (!stop || stop.position > leg.passage.last) return;
    if (leg.transfers >= fewestTransfers[stop.index]) return;
    const bucket = (queue[minutes + stop.offset - from.offset] ??= []);
    bucket.push({ stop, leg });
  }

  function board(at: Platform, minutes: Minutes, previous: Label | null): void {
    const transfers = previous ? previous.leg.transfers + 1 : 0;
    const stops = graph.stopsAt[at.index];
    for (let s = 0; s < stops.length; s++) {
      const stop = stops[s];
      // A rider who has passed here already, with no more transfers, is ahead.
      if (transfers >= fewestTransfers[stop.index]) continue;
      const obstacles = graph.obstacles[stop.runIndex];
      const passage = obstacles ? passageFrom(obstacles, stop, 0) : CLEAR;
      if (obstacles && !stopsAtPosition(passage, stop.position)) continue;
      rideOn(stop, minutes, { boardedAt: at, transfers, passage, previous });
    }
  }

  for (const at of origins) board(at, 0, null);
  let best: { label: Label; minutes: Minutes } | null = null;
  let limit = NEVER;
  for (let minutes = 0; minutes < queue.length && minutes <= limit; minutes++) {
    const bucket = queue[minutes];
    if (!bucket) continue;
    for (let b = 0; b < bucket.length; b++) {
      const label = bucket[b];
      const { stop, leg } = label;
      const { transfers, passage } = leg;
      if (transfers >= fewestTransfers[stop.index]) continue;
      fewestTransfers[stop.index] = transfers;
      const canAlight =
        passage === CLEAR || stopsAtPosition(passage, stop.position);
      if (canAlight && stop === goalOfRun[stop.runIndex]) {
        if (!best) limit = minutes + NEGLIGIBLE_GAIN;
        if (!best || transfers < best.label.leg.transfers)
          best = { label, minutes };
        continue;
      }
      rideOn(stop, minutes, leg);
      if (!canAlight) continue;
      const changed = minutes + extraMinutes + ASSUMED_WAIT;
      const walks = graph.changesAt[stop.platform.index];
      for (let w = 0; w < walks.length; w++) {
        board(walks[w].to, changed + walks[w].minutes, label);
      }
    }
  }
  return best && { minutes: best.minutes, route: routeTo(best.label) };
}
