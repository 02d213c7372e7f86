import { createContext } from 'react';

import { useProvided } from '@/core/use-provided';

import type { LocationSource } from '../domain/locate';

export const LocationContext = createContext<LocationSource | null>(null);

export function useLocationSource(): LocationSource {
  return useProvided(LocationContext);
}
