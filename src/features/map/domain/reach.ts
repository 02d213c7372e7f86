import type { Minutes, ServiceTime } from '@/core/domain/minutes';
import { doorOf, type Door } from '@/features/advice/domain/doors';
import { stationEnd } from '@/features/advice/domain/end';
import { hindranceTo } from '@/features/advice/domain/hindrance';
import { searchFor } from '@/features/advice/domain/search';
import {
  conditionsOn,
  type Disruptions,
} from '@/features/closures/domain/conditions-on';
import type { Stoppage } from '@/features/closures/domain/stoppage';
import type { LocalTime } from '@/features/network/domain/calendar';
import { lineOf } from '@/features/network/domain/lookup';
import { closuresShutting, routerFor } from '@/features/routing/domain/router';

import type { MinutesByStation } from './time-bands';

/** How long it takes to get everywhere from one door, its walk and waits included. */
export interface Reach {
  readonly disruptions: Disruptions;
  readonly origin: Door;
  readonly leavesAt: LocalTime;
  /** With no train left, holds only the stations that are walked to. */
  readonly minutes: MinutesByStation;
  readonly hasTrains: boolean;
  /** The first train, where waiting for it is much of every time. */
  readonly distantTrain: ServiceTime | undefined;
}

const LONG_WAIT: Minutes = 20;

export function reachFrom(
  disruptions: Disruptions,
  origin: Door,
  leavesAt: LocalTime,
): Reach {
  const { date, time } = leavesAt;
  const { access } = origin;
  const router = routerFor(disruptions.bundle);
  const conditions = conditionsOn(disruptions, date);
  const minutes = new Map(access.map((it) => [it.stationId, it.minutes]));
  router
    .arrivalsFrom({ ...conditions, from: access, time })
    .forEach((arrival, id) => minutes.set(id, arrival - time));

  const firstTrains = access.flatMap(({ stationId, minutes: walk }) => {
    const train = router
      .departures({ ...conditions, stationId })
      .find((departure) => departure.time >= time + walk);
    return train ? { at: train.time, wait: train.time - time - walk } : [];
  });
  const isDistant =
    firstTrains.length > 0 &&
    firstTrains.every(({ wait }) => wait >= LONG_WAIT);
  return {
    disruptions,
    origin,
    leavesAt,
    minutes,
    hasTrains: minutes.size > access.length,
    distantTrain: isDistant
      ? Math.min(...firstTrains.map(({ at }) => at))
      : undefined,
  };
}

/** What keeps trains from a station, or has changed the way there: the planner's own reason. */
export function stoppageOnTheWay(
  { disruptions, origin, leavesAt: { date, time } }: Reach,
  stationId: string,
): Stoppage | undefined {
  const to = doorOf(disruptions.bundle, stationEnd(stationId));
  if (!to || to.station === origin.station) return undefined;
  const when = { kind: 'leaveAt', time } as const;
  const search = searchFor(disruptions, { from: origin, to }, { date, when });
  return hindranceTo(search)?.stoppages[0];
}

/** What shuts the origin's station, or else leaves no train from it. */
export function stoppageAtOrigin(reach: Reach): Stoppage | undefined {
  const { disruptions, origin, leavesAt } = reach;
  const { bundle } = disruptions;
  const { id, lineIds } = origin.station;
  const { closures } = conditionsOn(disruptions, leavesAt.date);
  const [shutting] = closuresShutting(bundle, closures, id, leavesAt.time);
  if (shutting || reach.hasTrains) return shutting;
  return lineIds
    .map((lineId) => lineOf(bundle, lineId).stationIds)
    .flatMap((ids) =>
      [-1, 1].flatMap((step) => ids[ids.indexOf(id) + step] ?? []),
    )
    .map((neighbourId) => stoppageOnTheWay(reach, neighbourId))
    .find(Boolean);
}
