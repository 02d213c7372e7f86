import { useCallback } from 'react';

import { ONLY_KEY } from '@/core/domain/record-kind';
import { useChangeRecord, useRecords } from '@/core/storage/use-records';

import {
  settingsKind,
  DEFAULT_SETTINGS,
  withSettings,
  type Settings,
} from '../domain/settings';

export function useSettings(): Settings {
  return useRecords(settingsKind).items.at(0) ?? DEFAULT_SETTINGS;
}

export function useChangeSettings(): (changes: Partial<Settings>) => void {
  const change = useChangeRecord(settingsKind);
  return useCallback(
    (changes) => void change(ONLY_KEY, withSettings(changes)),
    [change],
  );
}
