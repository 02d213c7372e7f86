import { ONLY_KEY, type RecordKind } from '@/core/domain/record-kind';
import {
  areStoredEnds,
  restoreEnds,
  type StoredEnds,
} from '@/features/advice/domain/stored-ends';
import { tripAddress } from '@/features/advice/domain/trip-link';
import type { Bundle } from '@/features/network/domain/bundle';
import type { Found } from '@/features/search/domain/found';

import { foundAt } from './trip-end';

const MAX_RECENT_TRIPS = 10;

export interface RecentTrips {
  /** Newest first. */
  readonly trips: readonly StoredEnds[];
}

export const recentTripsKind: RecordKind<RecentTrips> = {
  name: 'recent-trips',
  format: 1,
  fields: {
    trips: (trips) => Array.isArray(trips) && trips.every(areStoredEnds),
  },
  keyOf: () => ONLY_KEY,
};

export function withRecent(
  stored: RecentTrips | undefined,
  trip: StoredEnds,
): RecentTrips {
  const others = (stored?.trips ?? []).filter(
    (other) =>
      tripAddress(restoreEnds(other)) !== tripAddress(restoreEnds(trip)),
  );
  return { trips: [trip, ...others].slice(0, MAX_RECENT_TRIPS) };
}

/** The two ends of each trip that the data still has. */
export function foundTrips(
  bundle: Bundle,
  trips: readonly StoredEnds[],
): [from: Found, to: Found][] {
  return trips.flatMap((trip) => {
    const [from, to] = Object.values(restoreEnds(trip)).map((end) =>
      foundAt(bundle, end),
    );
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
