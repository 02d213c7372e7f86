import { useWhileShown } from '@/core/navigation/use-is-shown';
import { useRecords } from '@/core/storage/use-records';
import type { TripEnds } from '@/features/advice/domain/end';
import { useBundle } from '@/features/network/presentation/use-bundle';

import { recentTripsKind, usableTrips } from '../domain/recent-trips';

/** Newest first, and all in the active bundle. */
export function useRecentTrips(): TripEnds[] {
  const bundle = useBundle();
  const stored = useWhileShown(useRecords(recentTripsKind)).items.at(0);
  return usableTrips(bundle, stored?.trips ?? []);
}
