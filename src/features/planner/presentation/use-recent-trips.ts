import { useMemo } from 'react';

import { useRecords } from '@/core/storage/use-records';
import { useBundle } from '@/features/network/presentation/use-bundle';
import type { Found } from '@/features/search/domain/found';

import { foundTrips, recentTripsKind } from '../domain/recent-trips';

/** Newest first, and all in the active bundle. */
export function useRecentTrips(): [from: Found, to: Found][] {
  const bundle = useBundle();
  const stored = useRecords(recentTripsKind).items.at(0);
  return useMemo(
    () => foundTrips(bundle, stored?.trips ?? []),
    [bundle, stored],
  );
}
