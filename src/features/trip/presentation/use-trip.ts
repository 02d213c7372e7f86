import type { Result } from 'neverthrow';
import { useMemo } from 'react';

import type { ServiceTime } from '@/core/domain/minutes';
import { adviseTrip } from '@/features/advice/domain/advise-trip';
import type {
  TripAdvice,
  TripFailure,
  TripRequest,
} from '@/features/advice/domain/trip-advice';
import type { TripLink } from '@/features/advice/domain/trip-link';
import { daysAround } from '@/features/network/domain/calendar';
import { useBundle } from '@/features/network/presentation/use-bundle';
import { useToday } from '@/features/network/presentation/use-today';

export interface Trip {
  readonly link: TripLink;
  readonly request: TripRequest;
  readonly advice: TripAdvice;
  /** Null when planning for another type of day, which has no countdown. */
  readonly now: ServiceTime | null;
}

/** Plans a link's trip, and again each minute and after a data update. */
export function useTrip(link: TripLink): Result<Trip, TripFailure> {
  const bundle = useBundle();
  const today = useToday();
  return useMemo(() => {
    const days = daysAround(bundle, today.date, link.dayType ?? undefined);
    const request: TripRequest = {
      fromStationId: link.fromStationId,
      toStationId: link.toStationId,
      days,
      when: link.when ?? { kind: 'leaveAt', time: today.time },
    };
    const now = days.today === today.dayType ? today.time : null;
    return adviseTrip(bundle, request).map((advice) => ({
      link,
      request,
      advice,
      now,
    }));
  }, [bundle, link, today]);
}
