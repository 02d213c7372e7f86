import {
  formatServiceTime,
  MINUTES_PER_DAY,
  type ServiceTime,
} from '@/core/domain/minutes';
import type { DayType } from '@/features/network/domain/day-type';

export interface Call {
  readonly stationId: string;
  readonly time: ServiceTime;
}

export interface Train {
  readonly dayType: DayType;
  readonly express: boolean;
  /** In the order of travel. */
  readonly calls: readonly Call[];
  /** Where its sheet or table holds it. */
  readonly row: number;
}

/** A time before 03:00 ends the service day: 00:10 is 24:10. */
export const SERVICE_DAY_START = 180;
const MAX_MINUTES_BETWEEN_CALLS = 240;

export function onServiceDay(time: ServiceTime): ServiceTime {
  return time < SERVICE_DAY_START ? time + MINUTES_PER_DAY : time;
}

const describe = ({ stationId, time }: Call): string =>
  `${formatServiceTime(time)} at ${stationId}`;

function callsFault(calls: readonly Call[]): string | undefined {
  if (calls.length < 2) return 'a train needs a time at two stations or more';
  const hops = calls.slice(1).map((call, at) => ({
    minutes: call.time - calls[at].time,
    text: (): string => `${describe(calls[at])}, then ${describe(call)}`,
  }));
  const backward = hops.find(({ minutes }) => minutes <= 0);
  if (backward) {
    const how = backward.minutes < 0 ? 'run backwards' : 'stand still';
    return `the times ${how}: ${backward.text()}`;
  }
  const long = hops.find(({ minutes }) => minutes > MAX_MINUTES_BETWEEN_CALLS);
  return long && `the times are over four hours apart: ${long.text()}`;
}

/** The first train that cannot run, or that repeats an earlier one. */
export function trainFault(
  trains: readonly Train[],
): { row: number; cause: string } | undefined {
  const rows = new Map<string, number>();
  for (const { dayType, calls, row } of trains) {
    const cause = callsFault(calls);
    if (cause) return { row, cause };
    const key = dayType + calls.map(describe).join();
    const twin = rows.get(key);
    if (twin) return { row, cause: `row ${twin} holds the same train` };
    rows.set(key, row);
  }
}
