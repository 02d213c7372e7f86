import type { Minutes } from '@/core/domain/minutes';
import type { Line } from '@/features/network/domain/bundle';

import { closedStations, runsOver, suspendedStretch } from '../closure';
import type { Closure, Stretch } from '../closure';
import type { Obstacle } from './passage';
import type { Platform, Platforms } from './platforms';
import type { Stop, StopGraph } from './stop-graph';

/** A closure's effect on one line. */
export interface LineClosure {
  readonly line: Line;
  readonly closed: readonly Platform[];
  readonly stretch: Stretch | null;
  readonly from: Minutes;
  readonly until: Minutes;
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

/** The obstacles that a closure puts before one run, in the order met. */
function obstaclesOn(
  stops: readonly Stop[],
  { closed, stretch, from, until }: LineClosure,
): Obstacle[] {
  const obstacles: Obstacle[] = [];
  for (let position = 0; position < stops.length; position++) {
    const { platform, offset } = stops[position];
    const before = position > 0 ? stops[position - 1] : null;
    if (!stretch) {
      if (!closed.includes(platform)) continue;
      const [first, end] = [from - offset, until - offset];
      obstacles.push({ position, isHop: false, from: first, until: end });
    } else if (
      before &&
      runsOver(stretch, before.platform.position, platform.position)
    ) {
      // Lost if it arrives after the start, and leaves before the end.
      const [first, end] = [from - offset + 1, until - before.offset];
      obstacles.push({ position, isHop: true, from: first, until: end });
    }
  }
  return obstacles;
}

/**
 * The same for a run filmed backwards. A call is an instant, so the minute that
 * the period leaves out moves to its other end. An assumed wait comes before
 * the ride in the mirror too, which makes the ride that much late.
 */
function mirrorClosure(closure: LineClosure, wait: Minutes): LineClosure {
  const shift = wait + (closure.stretch ? 0 : 1);
  const { line, closed, stretch, from, until } = closure;
  return { line, closed, stretch, from: shift - until, until: shift - from };
}

export function withObstacles(
  graph: StopGraph,
  closures: readonly LineClosure[],
  direction: 'forward' | 'mirrored',
): StopGraph {
  if (closures.length === 0) return graph;
  const obstacles = graph.stopsOf.map((stops) => {
    const { line, wait } = stops[0].run;
    let met: Obstacle[] | null = null;
    for (let i = 0; i < closures.length; i++) {
      if (closures[i].line !== line) continue;
      const found = obstaclesOn(
        stops,
        direction === 'forward'
          ? closures[i]
          : mirrorClosure(closures[i], wait),
      );
      if (found.length === 0) continue;
      met = met ? found.concat(met).sort(inOrderMet) : found;
    }
    return met;
  });
  return { ...graph, obstacles };
}

const inOrderMet = (a: Obstacle, b: Obstacle): number =>
  a.position - b.position || Number(b.isHop) - Number(a.isHop);
