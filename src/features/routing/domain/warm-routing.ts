import type { Bundle } from '@/features/network/domain/bundle';
import { DAY_TYPES } from '@/features/network/domain/day-type';

import { dayTimetable } from './day-timetable';
import { lineGraph } from './standard-route';

/** Builds the indexes now, so that the first trip planned does not have to. */
export function warmRouting(bundle: Bundle): void {
  lineGraph(bundle);
  for (const day of DAY_TYPES) dayTimetable(bundle, day);
}
