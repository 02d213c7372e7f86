import { MINUTES_PER_DAY } from '@/core/domain/minutes';
import type { ServiceTime } from '@/core/domain/minutes';
import type { Bundle } from '@/features/network/domain/bundle';
import type { DaysAround } from '@/features/network/domain/calendar';
import type { DayType } from '@/features/network/domain/day-type';

import { dayTimetable } from './day-timetable';
import { platformsAt } from './platforms';
import { NEVER } from './rules';
import { scan } from './scan';

/**
 * The soonest arrival at every station, by id, as a time of today: subtract
 * `time` for the minutes it takes. The origin is reached at `time`; a station
 * that no train reaches any more is left out.
 */
export function travelTimesFrom(
  bundle: Bundle,
  stationId: string,
  days: DaysAround,
  time: ServiceTime,
): ReadonlyMap<string, ServiceTime> {
  const origins = platformsAt(bundle, stationId);
  const arrivals = new Map(origins.map(() => [stationId, time]));

  function addArrivals(day: DayType, clockAhead: number): void {
    const { forward } = dayTimetable(bundle, day);
    const { earliestStart } = scan(forward, {
      origins,
      goals: [],
      time: time + clockAhead,
      before: NEVER,
      maxTrains: NEVER,
    });
    // The scan skips most stops, so each train is carried on down its run here.
    let start = NEVER;
    forward.stops.forEach(({ run, platform, offset }, index) => {
      if (run !== forward.stops[index - 1]?.run) start = NEVER;
      const arrival = start + offset - clockAhead;
      const known = arrivals.get(platform.stationId) ?? NEVER;
      if (start < NEVER && arrival < known) {
        arrivals.set(platform.stationId, arrival);
      }
      start = Math.min(start, earliestStart[index]);
    });
  }

  addArrivals(days.yesterday, MINUTES_PER_DAY);
  addArrivals(days.today, 0);
  return arrivals;
}
