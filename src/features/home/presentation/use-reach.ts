import { useMemo } from 'react';

import { useConditions } from '@/features/closures/presentation/use-disruptions';
import { reachFrom, type Reach } from '@/features/map/domain/reach';
import { findStation } from '@/features/network/domain/lookup';
import { useBundle } from '@/features/network/presentation/use-bundle';
import { useToday } from '@/features/network/presentation/use-today';

/** Refreshes each minute. Nothing, if an update has removed the station. */
export function useReach(originId: string | null): Reach | undefined {
  const bundle = useBundle();
  const { date, time } = useToday();
  const conditions = useConditions(date);
  return useMemo(() => {
    const origin = findStation(bundle, originId);
    return origin && reachFrom(bundle, origin.id, conditions, time);
  }, [bundle, originId, conditions, time]);
}
