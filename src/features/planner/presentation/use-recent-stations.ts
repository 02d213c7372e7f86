import { useCallback, useMemo } from 'react';

import { ONLY_KEY } from '@/core/domain/record-kind';
import { useRecords, useRecordStore } from '@/core/storage/use-records';
import { findStation } from '@/features/network/domain/lookup';
import { useBundle } from '@/features/network/presentation/use-bundle';

import { recentStationsKind, withRecent } from '../domain/recent-stations';

interface Recents {
  /** Newest first, and all in the active bundle. */
  readonly stationIds: string[];
  /** Puts these at the front, in the order given. */
  remember(ids: string[]): void;
}

export function useRecentStations(): Recents {
  const bundle = useBundle();
  const store = useRecordStore(recentStationsKind);
  const stored = useRecords(recentStationsKind).items.at(0);
  const stationIds = useMemo(
    () => stored?.stationIds.filter((id) => findStation(bundle, id)) ?? [],
    [stored, bundle],
  );
  // The rider did not ask for this write, so its failure is not put over a route.
  const remember = useCallback(
    (ids: string[]) =>
      void store.change(ONLY_KEY, (recents) => withRecent(recents, ids)),
    [store],
  );
  return { stationIds, remember };
}
