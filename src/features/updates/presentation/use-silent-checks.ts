import { useIsRestoring } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';

import { onEachOpening } from '@/core/platform/on-each-opening';

import { msUntilCheck } from '../domain/check-schedule';
import type { Checks } from './use-checks';
import { useUpdateServices } from './use-update-services';

/** A browser downloads the code for a check, which must not slow the first screen. */
const FIRST_CHECK_MS = process.env.EXPO_OS === 'web' ? 800 : 0;

/**
 * Checks at launch, and then every so often while the app is in front. A failed
 * check is tried again as soon as the rider or the connection comes back.
 */
export function useSilentChecks(checks: Checks, everyMs: number): void {
  const { clock, connectivity } = useUpdateServices();
  const isRestoring = useIsRestoring();
  const { startedAt, failure } = checks.status;
  const check = useEffectEvent(() => {
    if (AppState.currentState !== 'background') void checks.run('silent');
  });

  useEffect(() => {
    if (isRestoring) return;
    let timer: ReturnType<typeof setTimeout> | undefined;
    // Timers stand still while a phone sleeps, so each return sets this anew.
    const checkWhenDue = (): void => {
      clearTimeout(timer);
      const wait = msUntilCheck(startedAt, everyMs, clock.now());
      if (wait > 0) timer = setTimeout(checkWhenDue, wait);
      else if (startedAt || FIRST_CHECK_MS === 0) check();
      else timer = setTimeout(() => check(), FIRST_CHECK_MS);
    };
    const stopOpening = onEachOpening(checkWhenDue);
    return () => {
      clearTimeout(timer);
      stopOpening();
    };
  }, [isRestoring, startedAt, everyMs, clock]);

  const retry = useEffectEvent(() => {
    if (failure) check();
  });

  useEffect(() => {
    const stopOpening = onEachOpening(() => retry());
    let wasOnline = true;
    const stopListening = connectivity.subscribe((isOnline) => {
      if (isOnline && !wasOnline) retry();
      wasOnline = isOnline;
    });
    return () => {
      stopOpening();
      stopListening();
    };
  }, [connectivity]);
}
