import { useMemo } from 'react';

import type { ServiceTime } from '@/core/domain/minutes';
import { useNow, useUtcOffset } from '@/core/time/use-now';
import { useSetting } from '@/features/preferences/presentation/use-settings';

import {
  localTimeAt,
  serviceDayOn,
  type LocalTime,
  type ServiceDay,
} from '../domain/calendar';
import { useBundle } from './use-bundle';

export interface Today extends ServiceDay {
  readonly time: ServiceTime;
  /** False on another zone's clock, by which a countdown would be false. */
  readonly isCityTime: boolean;
  /** What the trains run by, whatever the device's clock says. */
  readonly city: LocalTime;
}

/** The day and minute on the device, or in the city if the rider asked. */
export function useToday(): Today {
  const bundle = useBundle();
  const deviceOffset = useUtcOffset();
  const followsCityTime = useSetting('followsCityTime');
  const now = useNow();
  const offset = followsCityTime ? bundle.city.utcOffsetMinutes : deviceOffset;
  return useMemo(() => {
    const { date, time } = localTimeAt(now, offset);
    return {
      ...serviceDayOn(bundle, date),
      time,
      isCityTime: offset === bundle.city.utcOffsetMinutes,
      city: localTimeAt(now, bundle.city.utcOffsetMinutes),
    };
  }, [bundle, now, offset]);
}
