import { useSyncExternalStore } from 'react';

import { oncePer } from '@/core/domain/once-per';

import type { Fix } from '../domain/fix';
import type { LocationSource } from '../domain/locate';
import { useLocationSource } from './use-location-source';

/** The last fix from a source, in memory alone. */
export const lastFixFrom = oncePer((_: LocationSource) => {
  let fix: Fix | null = null;
  const listeners = new Set<() => void>();
  return {
    read: (): Fix | null => fix,
    keep(next: Fix): void {
      fix = next;
      listeners.forEach((listener) => listener());
    },
    subscribe(listener: () => void): () => void {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
});

/** Where the rider stands, for a screen that has them as an end. Null if that is not known. */
export function useFix(isWanted: boolean): Fix | null {
  const { subscribe, read } = lastFixFrom(useLocationSource());
  return useSyncExternalStore(subscribe, () => (isWanted ? read() : null));
}
