import type { Minutes } from '@/core/domain/minutes';
import type { Bundle, Station } from '@/features/network/domain/bundle';
import { metresBetween } from '@/features/network/domain/distance';
import type { Router, TripRequest } from '@/features/routing/domain/router';

import { optionsFor } from './options';
import type { Side } from './trip-link';
import {
  endAt,
  walkAt,
  walkBetween,
  WORTHWHILE_GAIN,
  type Ends,
  type Walk,
} from './walks';

const OTHER_STATION_METRES = 1200;

export interface BetterStation {
  readonly side: Side;
  readonly station: Station;
  readonly walk: Walk;
  readonly minutesSaved: Minutes;
}

/** Minutes from door to door, counted from or back from the time asked. */
function doorToDoor(
  router: Router,
  request: TripRequest,
  { from, to }: Ends,
): Minutes {
  const { kind, time } = request.when;
  const atStation =
    kind === 'leaveAt' ? time + walkAt(from) : time - walkAt(to);
  const [option] = optionsFor(router, {
    ...request,
    fromStationId: from.station.id,
    toStationId: to.station.id,
    when: { kind, time: atStation },
  });
  if (!option) return Infinity;
  return kind === 'leaveAt'
    ? option.journey.arrive + walkAt(to) - time
    : time - option.journey.depart + walkAt(from);
}

/** Another station near a place that saves time, or still has a train. */
export function betterStation(
  bundle: Bundle,
  router: Router,
  request: TripRequest,
  ends: Ends,
): BetterStation | null {
  if (!ends.from.place && !ends.to.place) return null;
  const shown = doorToDoor(router, request, ends);
  let best: BetterStation | null = null;
  let toBeat = shown - WORTHWHILE_GAIN + 1;
  for (const side of ['to', 'from'] as const) {
    const { place } = ends[side];
    if (!place) continue;
    for (const station of bundle.stations) {
      if (station === ends.from.station || station === ends.to.station)
        continue;
      if (metresBetween(place, station) > OTHER_STATION_METRES) continue;
      const minutes = doorToDoor(router, request, {
        ...ends,
        [side]: endAt(station, place),
      });
      if (minutes >= toBeat) continue;
      toBeat = minutes;
      best = {
        side,
        station,
        walk: walkBetween(place, station),
        minutesSaved: shown - minutes,
      };
    }
  }
  return best;
}
