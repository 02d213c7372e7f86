import type { Minutes } from '@/core/domain/minutes';
import type { Bundle, Place, Station } from '@/features/network/domain/bundle';
import {
  metresBetween,
  type Position,
} from '@/features/network/domain/distance';
import { findPlace, findStation } from '@/features/network/domain/lookup';
import type {
  TimedJourney,
  TripRequest,
} from '@/features/routing/domain/router';

import type { Side, TripEnds } from './trip-link';

/** Streets are this much longer than the straight line. */
const DETOUR = 1.3;
const METRES_A_MINUTE = 80;
const LONGEST_WALK_METRES = 2000;
export const WORTHWHILE_GAIN: Minutes = 5;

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

export function walkBetween(a: Position, b: Position): Walk {
  const metres = Math.round(metresBetween(a, b));
  const minutes = Math.max(1, Math.round((metres * DETOUR) / METRES_A_MINUTE));
  return { metres, minutes: metres <= LONGEST_WALK_METRES ? minutes : null };
}

export function endAt(station: Station, place: Place | undefined): End {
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
  return {
    from: endAt(from, findPlace(bundle, ids.fromPlaceId)),
    to: endAt(to, findPlace(bundle, ids.toPlaceId)),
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
