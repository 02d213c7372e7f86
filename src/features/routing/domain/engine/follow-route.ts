import type { ServiceTime } from '@/core/domain/minutes';

import { NEVER } from '../rules';
import { passageFrom, stopsAtPosition } from './passage';
import type { Passage } from './passage';
import type { Platform } from './platforms';
import { walkBefore } from './route';
import type { Route } from './route';
import { mirrorTime, nextStart } from './run';
import type { Stop, StopGraph } from './stop-graph';

/** The train that one leg takes. */
export interface Train {
  readonly board: Stop;
  readonly alight: Stop;
  readonly passage: Passage;
  /** When the rider is on the platform. */
  readonly ready: ServiceTime;
  readonly depart: ServiceTime;
  readonly arrive: ServiceTime;
}

/** The first train of a run that stops at both, and gets from one to the other. */
function firstTrain(
  graph: StopGraph,
  board: Stop,
  alight: Stop,
  ready: ServiceTime,
): Train | null {
  const { run, position, offset } = board;
  let start = nextStart(run, ready + run.wait - offset);
  while (start < NEVER) {
    const passage = passageFrom(graph.obstacles[board.runIndex], board, start);
    if (
      stopsAtPosition(passage, position) &&
      stopsAtPosition(passage, alight.position)
    ) {
      const arrive = start + alight.offset;
      return { board, alight, passage, ready, depart: start + offset, arrive };
    }
    start = nextStart(run, passage.nextChance);
  }
  return null;
}

/** The train that reaches a leg's end first; of two, the later to leave. */
function bestTrain(
  graph: StopGraph,
  from: Platform,
  to: Platform,
  ready: ServiceTime,
): Train | null {
  const boards = graph.stopsAt[from.index];
  const alights = graph.stopsAt[to.index];
  let best: Train | null = null;
  for (let b = 0; b < boards.length; b++) {
    const board = boards[b];
    for (let a = 0; a < alights.length; a++) {
      const alight = alights[a];
      if (alight.run !== board.run || alight.index <= board.index) continue;
      const train = firstTrain(graph, board, alight, ready);
      if (!train) continue;
      if (
        !best ||
        (train.arrive - best.arrive || best.depart - train.depart) < 0
      ) {
        best = train;
      }
    }
  }
  return best;
}

/** A train for each leg, stopping short at the first leg that has none left. */
export function trainsAlong(
  graph: StopGraph,
  route: Route,
  time: ServiceTime,
): Train[] {
  const trains: Train[] = [];
  for (let leg = 0; leg < route.length; leg++) {
    const there = leg === 0 ? time : trains[leg - 1].arrive;
    const ready = there + walkBefore(route, leg, graph.extraMinutes);
    const train = bestTrain(graph, route[leg].from, route[leg].to, ready);
    if (!train) break;
    trains.push(train);
  }
  return trains;
}

/** The last moment to set out on a route and be at its end by a time. */
export function latestStartAlong(
  mirrored: StopGraph,
  route: Route,
  by: ServiceTime,
): ServiceTime | null {
  let time = mirrorTime(by);
  for (let leg = route.length - 1; leg >= 0; leg--) {
    const train = bestTrain(mirrored, route[leg].to, route[leg].from, time);
    if (!train) return null;
    time = train.arrive + walkBefore(route, leg, mirrored.extraMinutes);
  }
  return mirrorTime(time);
}
