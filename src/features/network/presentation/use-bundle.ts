import { createContext } from 'react';

import { useProvided } from '@/core/use-provided';

import type { Bundle } from '../domain/bundle';

export const BundleContext = createContext<Bundle | null>(null);

/** The active data. An update replaces it, so hold ids rather than its rows. */
export function useBundle(): Bundle {
  return useProvided(BundleContext);
}
