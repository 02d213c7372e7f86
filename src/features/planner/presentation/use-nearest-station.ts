import { useEffect, useRef, useState } from 'react';

import { locate } from '@/features/location/domain/locate';
import { useLocationSource } from '@/features/location/presentation/use-location-source';
import { nearestStation } from '@/features/network/domain/distance';
import { useBundle } from '@/features/network/presentation/use-bundle';

import type { TripFields } from './use-trip-fields';

interface NearestStationSearch {
  readonly status: 'idle' | 'searching' | 'failed';
  start(): void;
}

/** Fills From from the device's position, unless the rider fills it first. */
export function useNearestStation(fields: TripFields): NearestStationSearch {
  const location = useLocationSource();
  const { stations } = useBundle();
  const from = fields.ends.from ?? fields.typed.from;
  const [attempt, setAttempt] = useState<{ from: unknown; failed: boolean }>();
  const latestFrom = useRef(from);
  useEffect(() => {
    latestFrom.current = from;
  }, [from]);

  async function start(): Promise<void> {
    setAttempt({ from, failed: false });
    const fix = await locate(location);
    const isWanted = latestFrom.current === from;
    setAttempt(isWanted && fix.isErr() ? { from, failed: true } : undefined);
    if (!isWanted || fix.isErr()) return;
    const { station, metres } = nearestStation(stations, fix.value);
    fields.fill('from', { source: 'location', stationId: station.id, metres });
  }

  const outcome = attempt?.failed ? 'failed' : 'searching';
  return {
    status: attempt && attempt.from === from ? outcome : 'idle',
    start: () => void start(),
  };
}
