import { useWhileShown } from '@/core/navigation/use-is-shown';
import { useRecords } from '@/core/storage/use-records';
import { useBundle } from '@/features/network/presentation/use-bundle';

import { savedTripKind } from '../domain/records';
import { usableTrips, type UsableTrip } from '../domain/usable-trips';

/** The saved trips whose stations still exist, newest first. */
export function useSavedTrips(): UsableTrip[] {
  const bundle = useBundle();
  const { items } = useWhileShown(useRecords(savedTripKind));
  return usableTrips(bundle, items);
}
