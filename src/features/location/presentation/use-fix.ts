import { useEffect, useSyncExternalStore } from 'react';

import { useIsShown } from '@/core/navigation/use-is-shown';
import { onEachOpening } from '@/core/platform/on-each-opening';
import { useNow } from '@/core/time/use-now';

import type { Fix } from '../domain/fix';
import { useTracker } from './use-tracker';

/**
 * Where the rider stands, or null if that is not known now. While a shown screen
 * wants it, it is read each minute and on return to the app, without a prompt.
 */
export function useFix(isWanted: boolean): Fix | null {
  const { subscribe, read, refresh } = useTracker();
  const isFollowed = useIsShown(isWanted);
  const minute = useNow();
  useEffect(() => {
    if (isFollowed) return onEachOpening(refresh);
  }, [isFollowed, refresh, minute]);
  return useSyncExternalStore(subscribe, () => (isWanted ? read() : null));
}
