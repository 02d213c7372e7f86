import { createContext } from 'react';

import type { Language } from './domain/language';
import type { Connectivity } from './platform/connectivity';
import type { TextSharer } from './platform/text-sharer';
import type { KeyValueStore } from './storage/key-value-store';
import type { Clock } from './time/clock';
import { useProvided } from './use-provided';

/** What any feature may ask of the device. A feature declares its own ports. */
export interface Services {
  readonly clock: Clock;
  readonly connectivity: Connectivity;
  readonly deviceLanguage: Language;
  /** A link that opens a screen from outside the app, as `/route?from=…`. */
  readonly linkTo: (path: string) => string;
  readonly newId: () => string;
  readonly shareText: TextSharer;
  readonly storage: KeyValueStore;
}

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  return useProvided(ServicesContext);
}
