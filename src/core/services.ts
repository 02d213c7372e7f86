import { createContext } from 'react';

import type { LocationSource } from '@/features/planner/domain/locate';
import type { ContentFeed } from '@/features/updates/domain/content-feed';
import type { DownloadServices } from '@/features/updates/domain/downloads';
import type { Notifier } from '@/features/updates/domain/notifier';

import type { Language } from './domain/language';
import type { Connectivity } from './platform/connectivity';
import type { TextSharer } from './platform/text-sharer';
import type { KeyValueStore } from './storage/key-value-store';
import type { Clock } from './time/clock';
import { useProvided } from './use-provided';

/** Everything that the screens ask of the device or the outside world. */
export interface Services extends DownloadServices {
  /** When the data that was shipped in the app was published. */
  readonly bundledDataDate: string;
  readonly clock: Clock;
  readonly connectivity: Connectivity;
  readonly deviceLanguage: Language;
  /** Null in a build that has no update source. */
  readonly feed: ContentFeed | null;
  readonly location: LocationSource;
  readonly newId: () => string;
  readonly notifier: Notifier;
  readonly shareText: TextSharer;
  readonly storage: KeyValueStore;
}

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  return useProvided(ServicesContext);
}
