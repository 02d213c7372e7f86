import { useMemo } from 'react';

import { reachFrom, type Reach } from '@/features/map/domain/reach';
import { findStation } from '@/features/network/domain/lookup';
import { useBundle } from '@/features/network/presentation/use-bundle';
import { useToday } from '@/features/network/presentation/use-today';

/** Refreshes each minute. Nothing, if an update has removed the station. */
export function useReach(originId: string | null): Reach | undefined {
  const bundle = useBundle();
  const { days, time } = useToday();
  return useMemo(() => {
    const origin = findStation(bundle, originId);
    return origin && reachFrom(bundle, origin.id, days, time);
  }, [bundle, originId, days, time]);
}
