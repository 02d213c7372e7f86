import { router } from 'expo-router';
import { useEffect, useRef } from 'react';

import { useIsShown } from '@/core/navigation/use-is-shown';

/** Lets the last tap paint first. */
const DELAY_MS = 120;

/**
 * Draws a screen out of sight, for the first address alone. Opening it at any
 * address then only updates it, which costs less than drawing it at each change.
 */
export function useDrawAhead(address: string | null): void {
  const isShown = useIsShown(address !== null);
  const hasDrawn = useRef(false);
  useEffect(() => {
    if (address === null || !isShown || hasDrawn.current) return;
    const timer = setTimeout(() => {
      hasDrawn.current = true;
      router.prefetch(address);
    }, DELAY_MS);
    return () => clearTimeout(timer);
  }, [address, isShown]);
}
