import type { Minutes } from '@/core/domain/minutes';
import type { Bundle, Place, Station } from '@/features/network/domain/bundle';
import {
  metresBetween,
  type Position,
} from '@/features/network/domain/distance';
import { findStation } from '@/features/network/domain/lookup';
import type {
  Router,
  TimedJourney,
  TripRequest,
} from '@/features/routing/domain/router';

import { optionsFor } from './options';
import type { Side, TripEnds } from './trip-link';

/** Streets are this much longer than the straight line. */
const DETOUR = 1.3;
const METRES_A_MINUTE = 80;
const LONGEST_WALK_METRES = 2000;
const OTHER_STATION_METRES = 1200;
const WORTHWHILE_GAIN: Minutes = 5;

export interface Walk {
  /** In a straight line. */
  readonly metres: number;
  /** Approximate. Null when it is too far to expect anyone to walk. */
  readonly minutes: Minutes | null;
}

/** One end of a trip: its station, and the place beyond it if there is one. */
export interface End {
  readonly station: Station;
  readonly place: (Place & { readonly walk: Walk }) | null;
}

export type Ends = Readonly<Record<Side, End>>;

export interface BetterStation {
  readonly side: Side;
  readonly station: Station;
  readonly walk: Walk;
  readonly minutesSaved: Minutes;
}

export function walkBetween(a: Position, b: Position): Walk {
  const metres = Math.round(metresBetween(a, b));
  const minutes = Math.max(1, Math.round((metres * DETOUR) / METRES_A_MINUTE));
  return { metres, minutes: metres <= LONGEST_WALK_METRES ? minutes : null };
}

function endAt(station: Station, place: Place | undefined): End {
  return {
    station,
    place: place ? { ...place, walk: walkBetween(place, station) } : null,
  };
}

/** Null if a station is unknown. A place that the data has lost is left out. */
export function findEnds(bundle: Bundle, ids: TripEnds): Ends | null {
  const from = findStation(bundle, ids.fromStationId);
  const to = findStation(bundle, ids.toStationId);
  if (!from || !to) return null;
  const placeOf = (id?: string): Place | undefined =>
    id === undefined ? id : bundle.places.find((place) => place.id === id);
  return {
    from: endAt(from, placeOf(ids.fromPlaceId)),
    to: endAt(to, placeOf(ids.toPlaceId)),
  };
}

export const walkAt = ({ place }: End): Minutes => place?.walk.minutes ?? 0;

/** The whole way on foot, when that beats the trains or there are none. */
export function quickerWalk(
  { from, to }: Ends,
  { when }: TripRequest,
  journey: TimedJourney | null,
): Walk | null {
  const walk = walkBetween(from.place ?? from.station, to.place ?? to.station);
  if (walk.minutes === null) return null;
  if (!journey) return walk;
  const start = when.kind === 'leaveAt' ? when.time : journey.depart;
  const byTrain = walkAt(from) + journey.arrive - start + walkAt(to);
  return byTrain - walk.minutes >= WORTHWHILE_GAIN ? walk : null;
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
