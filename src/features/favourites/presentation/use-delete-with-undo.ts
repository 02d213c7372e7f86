import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';

import type { ChangeRecord } from '@/core/storage/record-store';
import { useChangeRecord } from '@/core/storage/use-records';

import {
  savedTripKind,
  starKind,
  tripKey,
  type FavouriteStation,
  type SavedTrip,
} from '../domain/records';

interface Deletes {
  deleteStar(star: FavouriteStation): void;
  deleteTrip(trip: SavedTrip): void;
  /** Brings back the last record deleted, until the rider leaves the screen. */
  readonly undo: (() => void) | undefined;
}

/** A swipe is easily made by accident, so the last deletion can be undone. */
export function useDeleteWithUndo(): Deletes {
  const changeStar = useChangeRecord(starKind);
  const changeTrip = useChangeRecord(savedTripKind);
  const [undo, setUndo] = useState<() => void>();
  const forget = useCallback(() => setUndo(undefined), []);
  useFocusEffect(useCallback(() => forget, [forget]));

  function remove<Item>(
    change: ChangeRecord<Item>,
    key: string,
    item: Item,
  ): void {
    const restore = (): void =>
      void change(key, (stored) => stored ?? item).map(forget);
    void change(key, () => undefined).map(() => setUndo(() => restore));
  }

  return {
    deleteStar: (star) => remove(changeStar, star.stationId, star),
    deleteTrip: (trip) => remove(changeTrip, tripKey(trip), trip),
    undo,
  };
}
