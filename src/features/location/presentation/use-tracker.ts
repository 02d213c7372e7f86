import { oncePer } from '@/core/domain/once-per';
import { useServices } from '@/core/services';
import type { Clock } from '@/core/time/clock';

import type { LocationSource } from '../domain/locate';
import { createTracker, type Tracker } from '../domain/tracker';
import { useLocationSource } from './use-location-source';

const trackerFor = oncePer((clock: Clock) =>
  oncePer((source: LocationSource) => createTracker(source, clock.now)),
);

/** The same one for every screen. */
export function useTracker(): Tracker {
  return trackerFor(useServices().clock)(useLocationSource());
}
