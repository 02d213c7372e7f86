import type { Minutes, ServiceTime } from '@/core/domain/minutes';
import type { Bundle } from '@/features/network/domain/bundle';
import {
  atStation,
  routerFor,
  type Conditions,
} from '@/features/routing/domain/router';

import type { MinutesByStation } from './time-bands';

/** How long it takes to get everywhere from one station, waits included. */
export interface Reach {
  readonly originId: string;
  readonly leavesAt: ServiceTime;
  /** Holds only the origin when no train is left. */
  readonly minutes: MinutesByStation;
  /** The first train, where waiting for it is much of every time. */
  readonly distantTrain: ServiceTime | undefined;
}

const LONG_WAIT: Minutes = 20;

export function reachFrom(
  bundle: Bundle,
  originId: string,
  conditions: Conditions,
  time: ServiceTime,
): Reach {
  const router = routerFor(bundle);
  const minutes = new Map([[originId, 0]]);
  router
    .arrivalsFrom({ ...conditions, from: atStation(originId), time })
    .forEach((arrival, id) => minutes.set(id, arrival - time));
  const next = router
    .departures({ ...conditions, stationId: originId })
    .find((departure) => departure.time >= time)?.time;
  const isDistant = next !== undefined && next - time >= LONG_WAIT;
  const distantTrain = isDistant ? next : undefined;
  return { originId, leavesAt: time, minutes, distantTrain };
}
