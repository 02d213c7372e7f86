import { isText, ONLY_KEY, type RecordKind } from '@/core/domain/record-kind';
import { tripAddress, type TripEnds } from '@/features/advice/domain/trip-link';
import type { Bundle } from '@/features/network/domain/bundle';
import type { Found } from '@/features/search/domain/found';

import { endsOfTrip, foundAt } from './trip-end';

const MAX_RECENT_TRIPS = 10;

export interface RecentTrips {
  /** Newest first. */
  readonly trips: readonly TripEnds[];
}

function isTrip(
  trip: Partial<Record<keyof TripEnds, unknown>> | null,
): boolean {
  return (
    isText(trip?.fromStationId) &&
    isText(trip.toStationId) &&
    [trip.fromPlaceId, trip.toPlaceId].every(
      (id) => id === undefined || isText(id),
    )
  );
}

export const recentTripsKind: RecordKind<RecentTrips> = {
  name: 'recent-trips',
  format: 1,
  fields: { trips: (trips) => Array.isArray(trips) && trips.every(isTrip) },
  keyOf: () => ONLY_KEY,
};

export function withRecent(
  stored: RecentTrips | undefined,
  trip: TripEnds,
): RecentTrips {
  const others = (stored?.trips ?? []).filter(
    (other) => tripAddress(other) !== tripAddress(trip),
  );
  return { trips: [trip, ...others].slice(0, MAX_RECENT_TRIPS) };
}

/** The two ends of each trip that the data still has. */
export function foundTrips(
  bundle: Bundle,
  trips: readonly TripEnds[],
): [from: Found, to: Found][] {
  return trips.flatMap((trip) => {
    const [from, to] = endsOfTrip(trip).map((end) => foundAt(bundle, end));
    return from && to ? [[from, to]] : [];
  });
}

/** Each station or place once, the newest first, leaving out those taken. */
export function distinctEnds(
  ends: readonly (Found | null)[],
  taken: readonly (Found | null)[],
): Found[] {
  const seen = new Set(taken.map((found) => found?.place ?? found?.station));
  return ends.flatMap((found) => {
    if (!found || seen.has(found.place ?? found.station)) return [];
    seen.add(found.place ?? found.station);
    return [found];
  });
}
