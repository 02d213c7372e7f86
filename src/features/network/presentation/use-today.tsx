import { createContext, useMemo, useState, type ReactNode } from 'react';

import type { ServiceTime } from '@/core/domain/minutes';
import { useNow, useUtcOffset } from '@/core/time/use-now';
import { useProvided } from '@/core/use-provided';

import {
  daysAround,
  localTimeAt,
  serviceDayOn,
  type DaysAround,
  type ServiceDay,
} from '../domain/calendar';
import { useBundle } from './use-bundle';

type TimeZoneChoice = readonly [
  followsCityTime: boolean,
  setFollowsCityTime: (follows: boolean) => void,
];

const TimeZoneContext = createContext<TimeZoneChoice | null>(null);

export function TimeZoneProvider({
  children,
}: {
  children: ReactNode;
}): ReactNode {
  const [follows, setFollows] = useState(false);
  const choice = useMemo(() => [follows, setFollows] as const, [follows]);
  return <TimeZoneContext value={choice}>{children}</TimeZoneContext>;
}

export function useTimeZoneChoice(): TimeZoneChoice {
  return useProvided(TimeZoneContext);
}

export interface Today extends ServiceDay {
  readonly time: ServiceTime;
  readonly days: DaysAround;
}

/** The day and minute on the device, or in the city if the rider asked. */
export function useToday(): Today {
  const bundle = useBundle();
  const deviceOffset = useUtcOffset();
  const [followsCityTime] = useTimeZoneChoice();
  const now = useNow();
  const offset = followsCityTime ? bundle.city.utcOffsetMinutes : deviceOffset;
  return useMemo(() => {
    const { date, time } = localTimeAt(now, offset);
    return {
      ...serviceDayOn(bundle, date),
      time,
      days: daysAround(bundle, date),
    };
  }, [bundle, now, offset]);
}
