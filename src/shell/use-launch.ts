import { useEffect, useState } from 'react';

import type { Language } from '@/core/domain/language';
import { useFontsReady } from '@/core/platform/use-fonts-ready';
import { useRecords } from '@/core/storage/use-records';
import { avoidedStationKind } from '@/features/closures/domain/avoided';
import type { Bundle } from '@/features/network/domain/bundle';
import {
  settingsKind,
  type Theme,
} from '@/features/preferences/domain/settings';
import { useActiveBundle } from '@/features/updates/presentation/use-active-bundle';
import { useUpdateServices } from '@/features/updates/presentation/use-update-services';

/** Storage that never answers must not leave the screen blank for good. */
const PATIENCE_MS = 3000;

interface Launch {
  readonly language: Language;
  readonly theme: Theme;
  readonly bundle: Bundle;
}

/** Null until it is known, so that no screen flashes a wrong language, theme, date or route. */
export function useLaunch(): Launch | null {
  const { deviceLanguage, shippedBundle } = useUpdateServices();
  const areFontsReady = useFontsReady();
  const settings = useRecords(settingsKind);
  const bundle = useActiveBundle();
  const avoided = useRecords(avoidedStationKind);
  const isKnown =
    [settings, avoided].every(({ status }) => status !== 'loading') &&
    bundle !== undefined;
  const [isOverdue, setIsOverdue] = useState(false);

  useEffect(() => {
    if (isKnown) return;
    const timer = setTimeout(() => setIsOverdue(true), PATIENCE_MS);
    return () => clearTimeout(timer);
  }, [isKnown]);

  if (!areFontsReady || !(isKnown || isOverdue)) return null;
  return {
    language: settings.items.at(0)?.language ?? deviceLanguage,
    theme: settings.items.at(0)?.theme ?? 'system',
    bundle: bundle ?? shippedBundle,
  };
}
