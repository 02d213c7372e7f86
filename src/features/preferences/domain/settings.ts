import { LANGUAGES, type Language } from '@/core/domain/language';
import type { Minutes } from '@/core/domain/minutes';
import {
  isFlag,
  isInstant,
  ONLY_KEY,
  optional,
  type RecordKind,
} from '@/core/domain/record-kind';

export const THEMES = ['system', 'light', 'dark'] as const;
export type Theme = (typeof THEMES)[number];

/** As stored. The optional fields are absent from the first release's record. */
interface StoredSettings {
  readonly notifyDataUpdates: boolean;
  readonly notifyServiceNotices: boolean;
  /** Null follows the device, until the rider chooses. */
  readonly language: Language | null;
  readonly lastCheckAt: string | null;
  /** Whether "now" is the city's, on a device in another time zone. */
  readonly followsCityTime?: boolean;
  /** Added to every change of trains. */
  readonly extraMinutes?: Minutes;
  /** public/index.html reads it too, to paint the page before the app loads. */
  readonly theme?: Theme;
  /** Whether a trip under way vibrates before the stop to get off at. */
  readonly buzzesBeforeStop?: boolean;
}

export type Settings = Required<StoredSettings>;

const MAX_EXTRA_MINUTES: Minutes = 15;

export const DEFAULT_SETTINGS: Settings = {
  notifyDataUpdates: false,
  notifyServiceNotices: false,
  language: null,
  lastCheckAt: null,
  followsCityTime: false,
  extraMinutes: 0,
  theme: 'system',
  buzzesBeforeStop: false,
};

function isExtraMinutes(value: unknown): boolean {
  const minutes = Number.isInteger(value) ? Number(value) : -1;
  return minutes >= 0 && minutes <= MAX_EXTRA_MINUTES;
}

export const settingsKind: RecordKind<StoredSettings> = {
  name: 'settings',
  format: 1,
  fields: {
    notifyDataUpdates: isFlag,
    notifyServiceNotices: isFlag,
    language: (value) => value === null || LANGUAGES.some((id) => id === value),
    lastCheckAt: (value) => value === null || isInstant(value),
    followsCityTime: optional(isFlag),
    extraMinutes: optional(isExtraMinutes),
    theme: optional((value) => THEMES.some((id) => id === value)),
    buzzesBeforeStop: optional(isFlag),
  },
  keyOf: () => ONLY_KEY,
};

type Edit = (stored: StoredSettings | undefined) => Settings;

/** An edit that sets some fields and keeps the rest as stored. */
export function withSettings(changes: Partial<Settings>): Edit {
  return (stored) => ({ ...DEFAULT_SETTINGS, ...stored, ...changes });
}

/** Counts from what is stored, so that quick taps on a stepper all count. */
export function withExtraMinutesStepped(step: Minutes): Edit {
  return (stored) => {
    const extraMinutes = (stored?.extraMinutes ?? 0) + step;
    return withSettings(isExtraMinutes(extraMinutes) ? { extraMinutes } : {})(
      stored,
    );
  };
}
