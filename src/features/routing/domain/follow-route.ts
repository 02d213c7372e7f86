import type { ServiceTime } from '@/core/domain/minutes';
import type { Bundle } from '@/features/network/domain/bundle';
import type { DayType } from '@/features/network/domain/day-type';

import { dayTimetable } from './day-timetable';
import { walkBefore } from './platforms';
import type { Stretch } from './platforms';
import { NEVER } from './rules';
import { mirrorTime, nextStart } from './run';
import { ridesAlong } from './stop-graph';
import type { Ride, StopGraph } from './stop-graph';

export interface Train {
  readonly ride: Ride;
  /** When the rider is on the platform. */
  readonly ready: ServiceTime;
  readonly depart: ServiceTime;
  readonly arrive: ServiceTime;
}

/** The train that reaches the stretch's end first; of two, the later to leave. */
function bestTrain(
  graph: StopGraph,
  stretch: Stretch,
  ready: ServiceTime,
): Train | null {
  let best: Train | null = null;
  for (const ride of ridesAlong(graph, stretch)) {
    const start = nextStart(ride.board.run, ready - ride.board.offset);
    if (start === NEVER) continue;
    const depart = start + ride.board.offset;
    const arrive = start + ride.alight.offset;
    if (!best || (arrive - best.arrive || best.depart - depart) < 0) {
      best = { ride, ready, depart, arrive };
    }
  }
  return best;
}

/** A train for each leg, stopping short at the first leg that has none left. */
export function trainsAlong(
  bundle: Bundle,
  route: readonly Stretch[],
  day: DayType,
  time: ServiceTime,
): Train[] {
  const { forward } = dayTimetable(bundle, day);
  const trains: Train[] = [];
  for (let leg = 0; leg < route.length; leg++) {
    const there = leg === 0 ? time : trains[leg - 1].arrive;
    const ready = there + walkBefore(route, leg);
    const train = bestTrain(forward, route[leg], ready);
    if (!train) break;
    trains.push(train);
  }
  return trains;
}

/** The last moment to set out on a route and be at its end by a time. */
export function latestStartAlong(
  bundle: Bundle,
  route: readonly Stretch[],
  day: DayType,
  by: ServiceTime,
): ServiceTime | null {
  const { mirrored } = dayTimetable(bundle, day);
  let time = mirrorTime(by);
  for (let leg = route.length - 1; leg >= 0; leg--) {
    const { from, to } = route[leg];
    const train = bestTrain(mirrored, { from: to, to: from }, time);
    if (!train) return null;
    time = train.arrive + walkBefore(route, leg);
  }
  return mirrorTime(time);
}
