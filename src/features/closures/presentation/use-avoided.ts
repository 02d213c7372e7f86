import { useChangeRecord, useRecords } from '@/core/storage/use-records';
import { findStation } from '@/features/network/domain/lookup';
import { useBundle } from '@/features/network/presentation/use-bundle';
import { useToday } from '@/features/network/presentation/use-today';

import { avoidedAt, avoidedStationKind, avoidingFrom } from '../domain/avoided';

interface Avoided {
  /** The stations that the rider avoids now. */
  readonly stationIds: readonly string[];
  avoid(stationId: string): void;
  undo(stationId: string): void;
}

export function useAvoided(): Avoided {
  const bundle = useBundle();
  const today = useToday();
  const { items } = useRecords(avoidedStationKind);
  const change = useChangeRecord(avoidedStationKind);
  return {
    stationIds: avoidedAt(items, today).filter((id) => findStation(bundle, id)),
    avoid: (stationId) =>
      void change(stationId, () => avoidingFrom(stationId, today)),
    undo: (stationId) => void change(stationId, () => undefined),
  };
}
