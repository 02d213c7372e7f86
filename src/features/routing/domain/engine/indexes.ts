import type { Bundle, SpecialService } from '@/features/network/domain/bundle';
import { DAY_TYPES } from '@/features/network/domain/day-type';
import type { DayType } from '@/features/network/domain/day-type';

import type { Conditions } from '../request';
import { buildDayTimetable } from './day-timetable';
import type { DayTimetable } from './day-timetable';
import { indexPlatforms } from './platforms';
import type { Platforms } from './platforms';
import { rememberingRecent } from './recent-conditions';
import { buildServiceDays } from './service-days';
import type { ServiceDay } from './service-days';
import { buildStopGraph } from './stop-graph';
import type { StopGraph } from './stop-graph';
import { typicalRuns } from './typical-runs';

/** What a router keeps. Each graph is built on first use. No answer is kept. */
export interface Indexes {
  readonly bundle: Bundle;
  readonly platforms: Platforms;
  /** The lines' edges and the walks between them, with no clock. */
  readonly lineGraph: () => StopGraph;
  /** Today's trains and then, if any run past midnight, yesterday's. */
  readonly serviceDays: (conditions: Conditions) => readonly ServiceDay[];
  readonly warm: () => void;
}

export function createIndexes(bundle: Bundle): Indexes {
  const platforms = indexPlatforms(bundle);
  const timetables = new Map<string, DayTimetable>();
  let graph: StopGraph | undefined;

  const lineGraph = (): StopGraph =>
    (graph ??= buildStopGraph(
      platforms,
      bundle.lines.flatMap((line) => typicalRuns(bundle, line)),
      platforms.all.map(({ walks }) => walks),
    ));

  function timetableOf(
    dayType: DayType,
    specials: readonly SpecialService[],
  ): DayTimetable {
    const key = [dayType, ...specials.map(({ id }) => id)].join();
    const timetable =
      timetables.get(key) ??
      buildDayTimetable(bundle, platforms, dayType, specials);
    timetables.set(key, timetable);
    return timetable;
  }

  return {
    bundle,
    platforms,
    lineGraph,
    serviceDays: rememberingRecent((conditions) =>
      buildServiceDays(bundle, platforms, timetableOf, conditions),
    ),
    warm() {
      lineGraph();
      for (const dayType of DAY_TYPES) timetableOf(dayType, []);
    },
  };
}
