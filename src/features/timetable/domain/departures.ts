import { MINUTES_PER_DAY, type ServiceTime } from '@/core/domain/minutes';
import type { Bundle } from '@/features/network/domain/bundle';
import type { DaysAround } from '@/features/network/domain/calendar';
import type { DayType } from '@/features/network/domain/day-type';
import { terminusTowards } from '@/features/network/domain/lookup';

import type { Board } from './boards';

export interface Departure {
  readonly time: ServiceTime;
  readonly isExpress: boolean;
  /** Where it calls after this station. */
  readonly callsAtIds: readonly string[];
  /** Where it ends, if that is short of the terminus. */
  readonly endsShortAtId: string | null;
}

const byTime = (a: Departure, b: Departure): number => a.time - b.time;

/** One day type's departures in order. A train that ends here is not one. */
export function departuresOn(
  bundle: Bundle,
  { station, line, towards }: Board,
  day: DayType,
): Departure[] {
  return bundle.timetable
    .filter(({ lineId }) => lineId === line.id)
    .flatMap(({ stationIds, offsets, starts, express }) => {
      const stop = stationIds.indexOf(station.id);
      const endId = stationIds[stationIds.length - 1];
      if (stop < 0 || endId === station.id) return [];
      if (terminusTowards(line, station.id, endId) !== towards.id) return [];
      const callsAtIds = stationIds.slice(stop + 1);
      return starts[day].map((start) => ({
        time: start + offsets[stop],
        isExpress: express,
        callsAtIds,
        endsShortAtId: endId === towards.id ? null : endId,
      }));
    })
    .sort(byTime);
}

export interface Moment {
  readonly days: DaysAround;
  readonly time: ServiceTime;
}

/** All of today's, with those of yesterday's late trains still to come. */
export function departuresToday(
  bundle: Bundle,
  board: Board,
  now: Moment,
): Departure[] {
  const late = departuresOn(bundle, board, now.days.yesterday)
    .filter(({ time }) => time - MINUTES_PER_DAY >= now.time)
    .map((train) => ({ ...train, time: train.time - MINUTES_PER_DAY }));
  return [...late, ...departuresOn(bundle, board, now.days.today)].sort(byTime);
}

/** A train that leaves this very minute still counts. */
export function stillToCome(
  departures: readonly Departure[],
  now: Moment,
): Departure[] {
  return departures.filter(({ time }) => time >= now.time);
}

export function hourOf(time: ServiceTime): number {
  return Math.floor(time / 60);
}

/** Hours count from the service day's start, so 24 is not 0. */
export function groupByHour(
  departures: readonly Departure[],
): [hour: number, departures: Departure[]][] {
  const hours = new Map<number, Departure[]>();
  for (const departure of departures) {
    const hour = hourOf(departure.time);
    hours.set(hour, [...(hours.get(hour) ?? []), departure]);
  }
  return [...hours];
}

/** Each station where some of these trains end short, once. */
export function shortEndIds(departures: readonly Departure[]): string[] {
  return [...new Set(departures.flatMap((train) => train.endsShortAtId ?? []))];
}

/** Each station ahead where some of these expresses call, once. */
export function expressStopIds(departures: readonly Departure[]): string[] {
  const expresses = departures.filter(({ isExpress }) => isExpress);
  return [...new Set(expresses.flatMap(({ callsAtIds }) => callsAtIds))];
}
