import type { Station } from '@/features/network/domain/bundle';
import { metresBetween } from '@/features/network/domain/distance';
import { stationOf } from '@/features/network/domain/lookup';
import type { Access, TimedJourney } from '@/features/routing/domain/router';

import { accessTo, positionOf, stationsAround, type Doors } from './doors';
import type { Side } from './end';
import { searchWith, type Search } from './search';

/** A station within walking distance of an end that is closed or cut off. */
export interface OtherStation {
  readonly side: Side;
  readonly station: Station;
  readonly metres: number;
  /** Its times include the walk. */
  readonly journey: TimedJourney;
}

/** The same search with every station in reach of one end, if that does better. */
export function otherStation(
  search: Search,
  doors: Doors,
  shown: TimedJourney | null,
): OtherStation | null {
  const { bundle, router, request } = search;
  const gains = (journey: TimedJourney): boolean =>
    !shown ||
    (request.when.kind === 'leaveAt'
      ? journey.reach < shown.reach
      : journey.setOff > shown.setOff);

  function beyond(side: Side): OtherStation | null {
    const here = positionOf(doors[side]);
    const tried = [...request[side], request[side === 'to' ? 'from' : 'to'][0]];
    const access: Access[] = stationsAround(bundle, here)
      .map(accessTo)
      .filter((way) => !tried.some((it) => it.stationId === way.stationId));
    const journey = router.journey(
      searchWith(search, { [side]: access }).request,
    );
    if (!journey || !gains(journey)) return null;
    const { legs } = journey;
    const station = stationOf(
      bundle,
      side === 'from'
        ? legs[0].fromStationId
        : legs[legs.length - 1].toStationId,
    );
    return { side, station, metres: metresBetween(here, station), journey };
  }
  return beyond('to') ?? beyond('from');
}
