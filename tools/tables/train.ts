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

function hopFault(minutes: number): string | undefined {
  if (minutes < 0) return 'run backwards';
  if (minutes === 0) return 'stand still';
  if (minutes > MAX_MINUTES_BETWEEN_CALLS) return 'are over four hours apart';
}

function callsFault(calls: readonly Call[]): string | undefined {
  if (calls.length < 2) return 'a train needs a time at two stations or more';
  for (let at = 1; at < calls.length; at++) {
    const [before, call] = [calls[at - 1], calls[at]];
    const fault = hopFault(call.time - before.time);
    if (fault) {
      return `the times ${fault}: ${describe(before)}, then ${describe(call)}`;
    }
  }
}

/** The first train that cannot run, or that repeats an earlier one. */
export function trainFault(
  trains: readonly Train[],
): { row: number; cause: string } | undefined {
  const rows = new Map<string, number>();
  for (const { dayType, calls, row } of trains) {
    const cause = callsFault(calls);
    if (cause) return { row, cause };
    const key =
      dayType + calls.map((call) => call.stationId + call.time).join();
    const twin = rows.get(key);
    if (twin) return { row, cause: `row ${twin} holds the same train` };
    rows.set(key, row);
  }
}
