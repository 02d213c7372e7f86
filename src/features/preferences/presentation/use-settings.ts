import { useCallback, useSyncExternalStore } from 'react';

import { ONLY_KEY } from '@/core/domain/record-kind';
import { useChangeRecord, useRecordStore } from '@/core/storage/use-records';

import {
  DEFAULT_SETTINGS,
  settingsKind,
  withSettings,
  type Settings,
} from '../domain/settings';

/** One setting, so that a change of another draws nothing again. */
export function useSetting<Name extends keyof Settings>(
  name: Name,
): Settings[Name] {
  const store = useRecordStore(settingsKind);
  return useSyncExternalStore(store.subscribe, () => {
    const stored: Partial<Settings> | undefined = store.snapshot().items.at(0);
    return stored?.[name] ?? DEFAULT_SETTINGS[name];
  });
}

export function useChangeSettings(): (changes: Partial<Settings>) => void {
  const change = useChangeRecord(settingsKind);
  return useCallback(
    (changes) => void change(ONLY_KEY, withSettings(changes)),
    [change],
  );
}
