import { useEffect, useRef, useState } from 'react';

import { nearestStation } from '@/features/network/domain/distance';
import { useBundle } from '@/features/network/presentation/use-bundle';

import { useTracker } from './use-tracker';

export interface NearestStationSearch {
  readonly status: 'idle' | 'searching' | 'failed';
  /** Calls back once, unless it fails, is cancelled or is started again. */
  start(onFound: (stationId: string) => void): void;
  /** Drops a search under way or its failure, as when the rider has chosen. */
  cancel(): void;
}

/** Finds the station nearest to the device. `useFix` then has the position. */
export function useNearestStation(): NearestStationSearch {
  const tracker = useTracker();
  const { stations } = useBundle();
  const [status, setStatus] = useState<NearestStationSearch['status']>('idle');
  const latestAttempt = useRef(0);

  useEffect(() => () => void (latestAttempt.current += 1), []);

  return {
    status,
    start(onFound) {
      const attempt = (latestAttempt.current += 1);
      setStatus('searching');
      void tracker.ask().then((fix) => {
        if (attempt !== latestAttempt.current) return;
        setStatus(fix.isOk() ? 'idle' : 'failed');
        if (fix.isOk()) onFound(nearestStation(stations, fix.value).station.id);
      });
    },
    cancel() {
      latestAttempt.current += 1;
      setStatus('idle');
    },
  };
}
