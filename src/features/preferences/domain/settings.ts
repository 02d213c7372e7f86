import { LANGUAGES, type Language } from '@/core/domain/language';
import {
  isFlag,
  isInstant,
  ONLY_KEY,
  type RecordKind,
} from '@/core/domain/record-kind';

export interface Settings {
  readonly notifyDataUpdates: boolean;
  readonly notifyServiceNotices: boolean;
  /** Null follows the device, until the rider chooses. */
  readonly language: Language | null;
  readonly lastCheckAt: string | null;
}

export const DEFAULT_SETTINGS: Settings = {
  notifyDataUpdates: false,
  notifyServiceNotices: false,
  language: null,
  lastCheckAt: null,
};

export const settingsKind: RecordKind<Settings> = {
  name: 'settings',
  format: 1,
  fields: {
    notifyDataUpdates: isFlag,
    notifyServiceNotices: isFlag,
    language: (value) => value === null || LANGUAGES.some((id) => id === value),
    lastCheckAt: (value) => value === null || isInstant(value),
  },
  keyOf: () => ONLY_KEY,
};

/** An edit that sets some fields and keeps the rest as stored. */
export function withSettings(
  changes: Partial<Settings>,
): (stored: Settings | undefined) => Settings {
  return (stored) => ({ ...DEFAULT_SETTINGS, ...stored, ...changes });
}
