import { router, useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

/** `soon` lets the last tap paint first; `atPause` waits for typing to stop. */
const DELAY_MS = { soon: 120, atPause: 600 };

/** Draws a screen out of sight, so that opening it only has to show it. */
export function useDrawAhead(
  address: string | null,
  when: keyof typeof DELAY_MS,
): void {
  useFocusEffect(
    useCallback(() => {
      if (address === null) return;
      const timer = setTimeout(() => router.prefetch(address), DELAY_MS[when]);
      return () => clearTimeout(timer);
    }, [address, when]),
  );
}
