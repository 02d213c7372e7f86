import { useEffect, useState } from 'react';

import type { Bundle } from '@/features/network/domain/bundle';
import { useActiveBundle } from '@/features/updates/presentation/use-active-bundle';

import type { Language } from '../domain/language';
import { useFontsReady } from '../platform/use-fonts-ready';
import { useServices } from '../services';
import { useRecords } from '../storage/use-records';

/** Storage that never answers must not leave the screen blank for good. */
const PATIENCE_MS = 3000;

/** Null until it is known, so that no screen flashes the wrong language or date. */
export function useLaunch(): { language: Language; bundle: Bundle } | null {
  const { deviceLanguage, shippedBundle } = useServices();
  const areFontsReady = useFontsReady();
  const settings = useRecords('settings');
  const bundle = useActiveBundle();
  const isKnown = settings.status !== 'loading' && bundle !== undefined;
  const [isOverdue, setIsOverdue] = useState(false);

  useEffect(() => {
    if (isKnown) return;
    const timer = setTimeout(() => setIsOverdue(true), PATIENCE_MS);
    return () => clearTimeout(timer);
  }, [isKnown]);

  if (!areFontsReady || !(isKnown || isOverdue)) return null;
  return {
    language: settings.items.at(0)?.language ?? deviceLanguage,
    bundle: bundle ?? shippedBundle,
  };
}
