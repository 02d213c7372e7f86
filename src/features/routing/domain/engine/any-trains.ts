import type { ServiceTime } from '@/core/domain/minutes';

import type { When } from '../request';
import { NEVER } from '../rules';
import type { DayTimetable } from './day-timetable';
import type { Change } from './platforms';
import type { Route } from './route';
import { mirrorTime } from './run';
import { scan } from './scan';
import type { StopGraph } from './stop-graph';
import { retrace } from './visit';
import type { Visit } from './visit';

/**
 * Scans out for the soonest arrival and the fewest trains, then back from that
 * arrival, through the graph's mirror, for the latest start that keeps both.
 */
function scanOutAndBack(
  out: StopGraph,
  back: StopGraph,
  origins: readonly Change[],
  goals: readonly Change[],
  time: ServiceTime,
): { outward: Visit; homeward: Visit } | null {
  const { arrival: outward, soonestAt } = scan(out, {
    origins,
    goals,
    time,
    before: NEVER,
    maxTrains: NEVER,
    opposite: null,
    onRide: null,
  });
  if (!outward) return null;
  const { arrival: homeward } = scan(back, {
    origins: goals,
    goals: origins,
    time: mirrorTime(outward.time),
    before: mirrorTime(time) + 1,
    maxTrains: retrace(outward).length,
    opposite: soonestAt,
    onRide: null,
  });
  return homeward && { outward, homeward };
}

/**
 * The route of the best trains, and when to set off for it. Ties go to the
 * fewest changes, then to the shortest time under way.
 */
export function routeByAnyTrains(
  { forward, mirrored }: DayTimetable,
  from: readonly Change[],
  to: readonly Change[],
  kind: When['kind'],
  time: ServiceTime,
): { route: Route; start: ServiceTime } | null {
  if (kind === 'leaveAt') {
    const found = scanOutAndBack(forward, mirrored, from, to, time);
    if (!found) return null;
    const start = mirrorTime(found.homeward.time);
    return { route: retrace(found.homeward), start };
  }
  const found = scanOutAndBack(mirrored, forward, to, from, mirrorTime(time));
  if (!found) return null;
  const route = retrace(found.homeward)
    .map((turned) => ({ from: turned.to, to: turned.from }))
    .reverse();
  return { route, start: mirrorTime(found.outward.time) };
}
