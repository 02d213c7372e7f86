import { useEffect } from 'react';
import { Keyboard } from 'react-native';

import {
  useNearestStation,
  type NearestStationSearch,
} from '@/features/location/presentation/use-nearest-station';

import { filled } from '../domain/trip-form';
import { useFormStore } from './use-trip-form';

interface NearestStart extends Pick<NearestStationSearch, 'status'> {
  /** Fills From with where the rider stands. It may ask for permission. */
  find(): void;
}

export function useNearestStart(): NearestStart {
  const { edit, read, subscribe } = useFormStore();
  const { status, start, cancel } = useNearestStation();

  // What the rider puts in From ends the search, and its failure for good.
  useEffect(() => {
    if (status === 'idle') return;
    const { end, text } = read().from;
    return subscribe(() => {
      if (read().from.end !== end || read().from.text !== text) cancel();
    });
  }, [status, cancel, read, subscribe]);

  function fill(stationId: string): void {
    if (read().openSide === 'from') Keyboard.dismiss();
    edit((form) => filled(form, 'from', { kind: 'rider', stationId }));
  }
  return { status, find: () => start(fill) };
}
