import { createContext } from 'react';

import type { LocationSource } from '@/features/planner/domain/locate';

import type { Language } from './domain/language';
import type { TextSharer } from './platform/text-sharer';
import type { Clock } from './time/clock';
import { useProvided } from './use-provided';

/** Everything that the screens ask of the device or the outside world. */
export interface Services {
  readonly clock: Clock;
  readonly deviceLanguage: Language;
  readonly location: LocationSource;
  readonly shareText: TextSharer;
}

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  return useProvided(ServicesContext);
}
