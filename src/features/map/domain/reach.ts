import type { Minutes, ServiceTime } from '@/core/domain/minutes';
import type { Bundle } from '@/features/network/domain/bundle';
import type { DaysAround } from '@/features/network/domain/calendar';
import { travelTimesFrom } from '@/features/routing/domain/travel-times';

import type { MinutesByStation } from './time-bands';

/** How long it takes to get everywhere from one station, waits included. */
export interface Reach {
  readonly originId: string;
  readonly leavesAt: ServiceTime;
  readonly isNow: boolean;
  readonly minutes: MinutesByStation;
}

const LONGEST_FIRST_HOP: Minutes = 60;
const MIDDAY: ServiceTime = 12 * 60;

/** Leaving now or, when no train leaves soon, at midday. */
export function reachFrom(
  bundle: Bundle,
  originId: string,
  days: DaysAround,
  now: ServiceTime,
): Reach {
  const leavingAt = (leavesAt: ServiceTime): Reach => {
    const arrivals = travelTimesFrom(bundle, originId, days, leavesAt);
    const minutes = new Map(
      [...arrivals].map(([id, arrival]) => [id, arrival - leavesAt]),
    );
    return { originId, leavesAt, isNow: leavesAt === now, minutes };
  };
  const reach = leavingAt(now);
  const isRunning = [...reach.minutes].some(
    ([id, minutes]) => id !== originId && minutes <= LONGEST_FIRST_HOP,
  );
  return isRunning ? reach : leavingAt(MIDDAY);
}
