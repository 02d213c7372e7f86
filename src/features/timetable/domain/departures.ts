import type { ServiceTime } from '@/core/domain/minutes';
import { oncePer } from '@/core/domain/once-per';
import {
  conditionsOn,
  type DayConditions,
  type Disruptions,
} from '@/features/closures/domain/conditions-on';
import type { Bundle } from '@/features/network/domain/bundle';
import {
  routerFor,
  type Conditions,
  type Departure,
} from '@/features/routing/domain/router';

import type { Board } from './boards';

export type Running = Pick<DayConditions, 'day' | 'closures'>;

const withoutAvoided = oncePer(({ day, closures }: Running): Running => ({
  day,
  closures: closures.filter(({ reason }) => reason !== 'avoided'),
}));

/**
 * A date as the operator runs it. A board ignores the stations that the rider
 * avoids, since the trains do still call and end there.
 */
export function runningOn(disruptions: Disruptions, date: string): Running {
  return withoutAvoided(conditionsOn(disruptions, date));
}

// Each of a station's boards asks again every minute.
const listedFor = oncePer((_: Bundle) =>
  oncePer((_: Conditions) => new Map<string, Departure[]>()),
);

/** A board's trains, in order. */
export function departuresOn(
  bundle: Bundle,
  { station, line, towards }: Board,
  conditions: Conditions,
): Departure[] {
  const listed = listedFor(bundle)(conditions);
  const all =
    listed.get(station.id) ??
    routerFor(bundle).departures({ ...conditions, stationId: station.id });
  listed.set(station.id, all);
  return all.filter(
    ({ lineId, towardsStationId }) =>
      lineId === line.id && towardsStationId === towards.id,
  );
}

export function hourOf(time: ServiceTime): number {
  return Math.floor(time / 60);
}

/** Hours count from the service day's start, so 24 is not 0. */
export function groupByHour<Train extends Departure>(
  departures: readonly Train[],
): [hour: number, departures: Train[]][] {
  const hours = new Map<number, Train[]>();
  for (const departure of departures) {
    const hour = hourOf(departure.time);
    hours.set(hour, [...(hours.get(hour) ?? []), departure]);
  }
  return [...hours];
}

/** Where a train ends, if that is short of the terminus. */
export function shortEndOf(train: Departure): string | null {
  const { endsAtStationId, towardsStationId } = train;
  return endsAtStationId === towardsStationId ? null : endsAtStationId;
}

/** Each station where some of these trains end short, once. */
export function shortEndIds(departures: readonly Departure[]): string[] {
  return [...new Set(departures.flatMap((train) => shortEndOf(train) ?? []))];
}

/** Each station ahead where some of these expresses call, once. */
export function expressStopIds(departures: readonly Departure[]): string[] {
  const expresses = departures.filter(({ express }) => express);
  return [...new Set(expresses.flatMap(({ callsAtIds }) => callsAtIds))];
}
