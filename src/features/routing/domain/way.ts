import type { ServiceTime } from '@/core/domain/minutes';
import type { Bundle } from '@/features/network/domain/bundle';
import type { DayType } from '@/features/network/domain/day-type';

import { dayTimetable } from './day-timetable';
import { timedJourney } from './describe-journey';
import { latestStartAlong } from './follow-route';
import type { TimedJourney } from './journey';
import { platformsAt } from './platforms';
import type { Platform, Stretch } from './platforms';
import { NEVER } from './rules';
import { mirrorTime } from './run';
import { scan } from './scan';
import type { Visit } from './scan';
import type { StopGraph } from './stop-graph';

/** A way of making one trip within one service day. Null means no train. */
export interface Way {
  /** The soonest arrival for a rider who is at the start at this time. */
  leaveAt(day: DayType, time: ServiceTime): TimedJourney | null;
  /** The latest start that arrives at or before this time. */
  arriveBy(day: DayType, time: ServiceTime): TimedJourney | null;
}

/** Keeping to one route, whatever the wait. */
export function wayAlong(bundle: Bundle, route: readonly Stretch[]): Way {
  return {
    leaveAt: (day, time) => timedJourney(bundle, route, day, time),
    arriveBy(day, time) {
      const start = latestStartAlong(bundle, route, day, time);
      return start === null ? null : timedJourney(bundle, route, day, start);
    },
  };
}

/** The legs that led to a visit, each turned round, and the last one first. */
function retrace(arrival: Visit): Stretch[] {
  const stretches: Stretch[] = [];
  for (let at = arrival; at.by && at.alight; at = at.by.from) {
    stretches.push({ from: at.alight.platform, to: at.by.stop.platform });
  }
  return stretches;
}

/**
 * Scans out for the soonest arrival and the fewest trains, then back from that
 * arrival, through the graph's mirror, for the latest start that keeps both.
 */
function scanOutAndBack(
  out: StopGraph,
  back: StopGraph,
  origins: readonly Platform[],
  goals: readonly Platform[],
  time: ServiceTime,
): { outward: Visit; homeward: Visit } | null {
  const outward = scan(out, {
    origins,
    goals,
    time,
    before: NEVER,
    maxTrains: NEVER,
  }).arrival;
  if (!outward) return null;
  const homeward = scan(back, {
    origins: goals,
    goals: origins,
    time: mirrorTime(outward.time),
    before: mirrorTime(time) + 1,
    maxTrains: retrace(outward).length,
  }).arrival;
  return homeward && { outward, homeward };
}

/**
 * Taking whichever trains are best. Ties go to the fewest changes, then to the
 * shortest time under way. The route found is followed forwards once more, so
 * that each change takes its first train and spare time is left for the last.
 */
export function wayByAnyTrains(
  bundle: Bundle,
  fromStationId: string,
  toStationId: string,
): Way {
  const from = platformsAt(bundle, fromStationId);
  const to = platformsAt(bundle, toStationId);
  return {
    leaveAt(day, time) {
      const { forward, mirrored } = dayTimetable(bundle, day);
      const found = scanOutAndBack(forward, mirrored, from, to, time);
      if (!found) return null;
      const start = mirrorTime(found.homeward.time);
      return timedJourney(bundle, retrace(found.homeward), day, start);
    },
    arriveBy(day, time) {
      const { forward, mirrored } = dayTimetable(bundle, day);
      const by = mirrorTime(time);
      const found = scanOutAndBack(mirrored, forward, to, from, by);
      if (!found) return null;
      const route = retrace(found.homeward)
        .map((turned) => ({ from: turned.to, to: turned.from }))
        .reverse();
      return timedJourney(bundle, route, day, mirrorTime(found.outward.time));
    },
  };
}
