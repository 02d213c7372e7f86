import type { ServiceTime } from '@/core/domain/minutes';
import type { Line } from '@/features/network/domain/bundle';

import { closedStations, runsOver, suspendedStretch } from '../closure';
import type { Closure, Stretch } from '../closure';
import type { Platform, Platforms } from './platforms';
import type { Stop, StopGraph } from './stop-graph';

/** A closure's effect on one line. */
export interface LineClosure {
  readonly line: Line;
  readonly closed: readonly Platform[];
  readonly stretch: Stretch | null;
  readonly from: ServiceTime;
  readonly until: ServiceTime;
}

export function byLine(
  lines: readonly Line[],
  platforms: Platforms,
  closures: readonly Closure[],
): LineClosure[] {
  const found: LineClosure[] = [];
  for (const closure of closures) {
    const { from, until } = closure;
    for (let i = 0; i < lines.length; i++) {
      const line = lines[i];
      const stationIds = closedStations(closure, line);
      const stretch = suspendedStretch(closure, line);
      if (stationIds.length === 0 && !stretch) continue;
      const closed = stationIds.map((id) => platforms.of(id, line.id));
      found.push({ line, closed, stretch, from, until });
    }
  }
  return found;
}

/** The positions of a run between which it uses any of a stretch. */
function positionsOver(
  stops: readonly Stop[],
  stretch: Stretch,
): Stretch | null {
  const isLost = (to: number): boolean =>
    runsOver(
      stretch,
      stops[to - 1].platform.position,
      stops[to].platform.position,
    );
  let [first, last] = [0, stops.length - 1];
  while (first < last && !isLost(first + 1)) first++;
  while (first < last && !isLost(last)) last--;
  return first < last ? { first, last } : null;
}

export function withObstacles(
  graph: StopGraph,
  closures: readonly LineClosure[],
  direction: 'forward' | 'mirrored',
): StopGraph {
  if (closures.length === 0) return graph;
  const obstacles = graph.obstacles.slice();

  function add(
    stop: Stop,
    first: number,
    last: number,
    closure: LineClosure,
  ): void {
    let { from, until } = closure;
    if (direction === 'mirrored') {
      // A call is an instant, so the minute that the period leaves out moves to
      // its other end. An assumed wait comes before the ride in the mirror too,
      // which makes the ride that much late.
      const shift = stop.run.wait + (first === last ? 1 : 0);
      from = shift - closure.until;
      until = shift - closure.from;
    }
    const met = obstacles[stop.runIndex] ?? [];
    obstacles[stop.runIndex] = met.concat({ first, last, from, until });
  }

  for (const closure of closures) {
    const { line, closed, stretch } = closure;
    for (const { index } of closed) {
      for (const stop of graph.stopsAt[index]) {
        add(stop, stop.position, stop.position, closure);
      }
    }
    if (!stretch) continue;
    for (let i = 0; i < graph.stopsOf.length; i++) {
      const stops = graph.stopsOf[i];
      const over = stops[0].run.line === line && positionsOver(stops, stretch);
      if (over) add(stops[0], over.first, over.last, closure);
    }
  }
  return { ...graph, obstacles };
}
