import { useNow } from '@/core/time/use-now';

import { localTimeAt, type LocalTime } from '../domain/calendar';
import { useBundle } from './use-bundle';

/** Trains run by the city's clock, whatever the device's says. */
export function useCityNow(): LocalTime {
  return localTimeAt(useNow(), useBundle().city.utcOffsetMinutes);
}
