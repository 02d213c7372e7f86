import { doorsOf, type Doors } from '@/features/advice/domain/doors';
import { endKey, type TripEnds } from '@/features/advice/domain/end';
import { restoreEnds } from '@/features/advice/domain/stored-ends';
import type { Bundle } from '@/features/network/domain/bundle';

import { newestFirst, type SavedTrip } from './records';

/** A saved trip whose ends the data still has. */
export interface UsableTrip {
  readonly record: SavedTrip;
  readonly ends: TripEnds;
  readonly doors: Doors;
}

/** The same text for trips between the same stations or points, in the same direction. */
export function endsKey({ from, to }: TripEnds): string {
  return `${endKey(from)} to ${endKey(to)}`;
}

/** Newest first. */
export function usableTrips(
  bundle: Bundle,
  records: readonly SavedTrip[],
): UsableTrip[] {
  return newestFirst(records).flatMap((record) => {
    const ends = restoreEnds(record);
    const doors = doorsOf(bundle, ends);
    return doors ? { record, ends, doors } : [];
  });
}
