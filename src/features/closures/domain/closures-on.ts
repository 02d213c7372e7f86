import { MINUTES_PER_DAY, type ServiceTime } from '@/core/domain/minutes';
import type { Bundle } from '@/features/network/domain/bundle';
import type { Closure } from '@/features/routing/domain/router';
import type { ServiceNotice } from '@/features/updates/domain/manifest';

/** A date's answers look from yesterday's trains to the end of tomorrow's. */
const EARLIEST: ServiceTime = -MINUTES_PER_DAY;
const LATEST: ServiceTime = 3 * MINUTES_PER_DAY;

/** A notice's period, in the city's minutes from the start of a date. */
export function periodOn(
  { city }: Bundle,
  { validFrom, validUntil }: ServiceNotice,
  date: string,
): { from: ServiceTime; until: ServiceTime } {
  const minuteOf = (instant: string): ServiceTime =>
    Math.ceil((Date.parse(instant) - Date.parse(date)) / 60_000) +
    city.utcOffsetMinutes;
  return { from: minuteOf(validFrom), until: minuteOf(validUntil) };
}

/** The notices that act on a date's trains. Each closure has its notice's id. */
export function closuresOn(
  bundle: Bundle,
  notices: readonly ServiceNotice[],
  date: string,
): Closure[] {
  return notices.flatMap((notice) => {
    const { id, effect, lineIds, stationIds } = notice;
    const { from, until } = periodOn(bundle, notice, date);
    return effect && until > EARLIEST && from < LATEST
      ? [{ id, effect, lineIds, stationIds, from, until }]
      : [];
  });
}
