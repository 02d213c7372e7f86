import { router, useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

/** Lets the last tap paint first. */
const DELAY_MS = 120;

/** Draws a screen out of sight, so that opening it only has to show it. */
export function useDrawAhead(address: string | null): void {
  useFocusEffect(
    useCallback(() => {
      if (address === null) return;
      const timer = setTimeout(() => router.prefetch(address), DELAY_MS);
      return () => clearTimeout(timer);
    }, [address]),
  );
}
