import { MINUTES_PER_DAY, type ServiceTime } from '@/core/domain/minutes';
import type { Bundle, SpecialService } from '@/features/network/domain/bundle';
import { hasTimetable } from '@/features/network/domain/has-timetable';
import {
  endOfServiceDay,
  NIGHT_ENDS,
  timeOnDate,
} from '@/features/network/domain/night';
import type { Closure } from '@/features/routing/domain/router';
import type { ServiceNotice } from '@/features/updates/domain/manifest';

import type { AvoidedStation } from './avoided';
import type { Period } from './period';

/** Whatever keeps a rider from trains that the timetable has, and why. */
export type Stoppage = Closure &
  (
    | {
        readonly reason: 'closed' | 'suspended';
        readonly notice: ServiceNotice;
      }
    | { readonly reason: 'cancelled'; readonly service: SpecialService }
    | { readonly reason: 'avoided' }
  );

/** The one reason for a missing train. Only `over` is "No more trains today". */
export type NoTrain = Stoppage | { readonly reason: 'over' };

/** A notice's period, in the city's minutes from the start of a date. */
export function periodOn(
  { city }: Bundle,
  { validFrom, validUntil }: ServiceNotice,
  date: string,
): Period {
  const minuteOf = (instant: string): ServiceTime =>
    Math.ceil((Date.parse(instant) - Date.parse(date)) / 60_000) +
    city.utcOffsetMinutes;
  return { from: minuteOf(validFrom), until: minuteOf(validUntil) };
}

/** None for a notice that is only text. */
export function stoppagesByNotice(
  bundle: Bundle,
  notice: ServiceNotice,
  date: string,
): Stoppage[] {
  const { id, effect, lineIds, stationIds } = notice;
  if (!effect) return [];
  const period = periodOn(bundle, notice, date);
  return [
    { id, reason: effect, notice, effect, lineIds, stationIds, ...period },
  ];
}

/** A bundle says "cancels" as a replacement with no trains. */
export function isCancellation({ effect, timetable }: SpecialService): boolean {
  return effect === 'replaces' && timetable.length === 0;
}

/** A line with no timetable may. */
function runsPastMidnight(bundle: Bundle, lineId: string): boolean {
  if (!hasTimetable(bundle, lineId)) return true;
  return [bundle, ...(bundle.specialServices ?? [])]
    .flatMap(({ timetable }) => timetable)
    .filter((pattern) => pattern.lineId === lineId)
    .some(
      ({ starts, offsets }) =>
        Math.max(...Object.values(starts).flat()) + Math.max(...offsets) >=
        MINUTES_PER_DAY,
    );
}

/** None for a service that runs trains. Its days begin and end at `time`. */
export function stoppagesByService(
  service: SpecialService,
  date: string,
  time: ServiceTime = NIGHT_ENDS,
): Stoppage[] {
  if (!isCancellation(service)) return [];
  const { lineIds, fromDate, untilDate } = service;
  return [
    {
      id: `cancelled ${service.id}`,
      reason: 'cancelled',
      service,
      effect: 'suspended',
      lineIds,
      stationIds: [],
      from: timeOnDate(date, { date: fromDate, time }),
      until: timeOnDate(date, { date: untilDate, time }) + MINUTES_PER_DAY,
    },
  ];
}

/** A cancelled day turns at midnight, unless trains run then, which belong to the day before. */
export function cancellationsOn(bundle: Bundle, date: string): Stoppage[] {
  return (bundle.specialServices ?? []).filter(isCancellation).flatMap((it) => {
    const isLate = it.lineIds.some((id) => runsPastMidnight(bundle, id));
    return stoppagesByService(it, date, isLate ? NIGHT_ENDS : 0);
  });
}

export function stoppageByRider(
  avoided: AvoidedStation,
  date: string,
): Stoppage {
  return {
    id: `avoided ${avoided.stationId}`,
    reason: 'avoided',
    effect: 'closed',
    lineIds: [],
    stationIds: [avoided.stationId],
    from: timeOnDate(date, { date: avoided.date, time: 0 }),
    until: timeOnDate(date, endOfServiceDay(avoided.date)),
  };
}
