import { useFocusEffect } from 'expo-router';
import type { ResultAsync } from 'neverthrow';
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
  /** How many records Undo would bring back. */
  readonly deletedCount: number;
  undo(): void;
}

type Restore = () => ResultAsync<unknown, unknown>;

/** A swipe is easily made by accident, so all can be undone until the rider leaves. */
export function useDeleteWithUndo(): Deletes {
  const changeStar = useChangeRecord(starKind);
  const changeTrip = useChangeRecord(savedTripKind);
  const [restores, setRestores] = useState<readonly Restore[]>([]);
  useFocusEffect(
    useCallback(
      () => () => setRestores((all) => (all.length > 0 ? [] : all)),
      [],
    ),
  );

  function remove<Item>(change: ChangeRecord<Item>, key: string): void {
    void change(key, () => undefined).map((deleted) => {
      if (!deleted) return;
      const restore = () => change(key, (stored) => stored ?? deleted);
      setRestores((all) => [...all, restore]);
    });
  }

  /** Stops at a failed write, so that its error shows and the rest can be tried again. */
  async function undo(): Promise<void> {
    for (const restore of restores) {
      if ((await restore()).isErr()) return;
      setRestores((all) => all.filter((other) => other !== restore));
    }
  }

  return {
    deleteStar: (star) => remove(changeStar, star.stationId),
    deleteTrip: (trip) => remove(changeTrip, tripKey(trip)),
    deletedCount: restores.length,
    undo,
  };
}
