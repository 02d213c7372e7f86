import { ONLY_KEY, type RecordKind } from '@/core/domain/record-kind';
import { doorsOf } from '@/features/advice/domain/doors';
import { endKey, type End, type TripEnds } from '@/features/advice/domain/end';
import {
  areStoredEnds,
  restoreEnds,
  type StoredEnds,
} from '@/features/advice/domain/stored-ends';
import { endsKey } from '@/features/favourites/domain/usable-trips';
import type { Bundle } from '@/features/network/domain/bundle';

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
    (other) => endsKey(restoreEnds(other)) !== endsKey(restoreEnds(trip)),
  );
  return { trips: [trip, ...others].slice(0, MAX_RECENT_TRIPS) };
}

/** Those whose ends the data still has. */
export function usableTrips(
  bundle: Bundle,
  trips: readonly StoredEnds[],
): TripEnds[] {
  return trips.map(restoreEnds).filter((ends) => doorsOf(bundle, ends));
}

/** Each station or point once, in order, leaving out those taken. */
export function distinctEnds(
  ends: readonly End[],
  taken: readonly (End | null)[],
): End[] {
  const seen = new Set(taken.map((end) => end && endKey(end)));
  return ends.filter((end) => !seen.has(endKey(end)) && seen.add(endKey(end)));
}
