import { useEffect, useRef, useState } from 'react';

import {
  nearestStation,
  type NearestStation,
  type Position,
} from '@/features/network/domain/distance';
import { useBundle } from '@/features/network/presentation/use-bundle';

import { locate } from '../domain/locate';
import { lastFixFrom } from './use-fix';
import { useLocationSource } from './use-location-source';

/** Past this, a rider must be told plainly that the station is not near. */
export const FAR_METRES = 5000;

export interface Nearest extends NearestStation {
  readonly position: Position;
}

export interface NearestStationSearch {
  readonly status: 'idle' | 'searching' | 'failed';
  /** Calls back once, unless it fails, is cancelled or is started again. */
  start(onFound: (nearest: Nearest) => void): void;
  /** Drops a search under way or its failure, as when the rider has chosen. */
  cancel(): void;
}

/** Finds the station nearest to the device. */
export function useNearestStation(): NearestStationSearch {
  const location = useLocationSource();
  const { stations } = useBundle();
  const [status, setStatus] = useState<NearestStationSearch['status']>('idle');
  const latestAttempt = useRef(0);

  useEffect(() => () => void (latestAttempt.current += 1), []);

  return {
    status,
    start(onFound) {
      const attempt = (latestAttempt.current += 1);
      setStatus('searching');
      void locate(location).then((fix) => {
        if (attempt !== latestAttempt.current) return;
        setStatus(fix.isOk() ? 'idle' : 'failed');
        if (fix.isErr()) return;
        const position = fix.value;
        lastFixFrom(location).keep({ accuracyMetres: 0, ...position });
        onFound({ ...nearestStation(stations, position), position });
      });
    },
    cancel() {
      latestAttempt.current += 1;
      setStatus('idle');
    },
  };
}
