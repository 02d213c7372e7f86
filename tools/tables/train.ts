import {
  formatServiceTime,
  MINUTES_PER_DAY,
  type ServiceTime,
} from '@/core/domain/minutes';
import type { DayType } from '@/features/network/domain/day-type';

import { TableError } from './table-error';

export interface Call {
  readonly stationId: string;
  readonly time: ServiceTime;
  /** Its address in a workbook's sheet. */
  readonly cell?: string;
}

export interface Train {
  readonly dayType: DayType;
  readonly express: boolean;
  /** In the order of travel. */
  readonly calls: readonly Call[];
  /** The table or the sheet that holds it. */
  readonly file: string;
  readonly row: number | null;
}

/** A time before 03:00 ends the service day: 00:10 is 24:10. */
export const SERVICE_DAY_START = 180;
/** A train that set out before 03:00 has arrived by 05:00. */
const NIGHT_TRAINS_END = 300;
const MAX_MINUTES_BETWEEN_CALLS = 240;

/** Puts a train's wall-clock times on its service day. */
export function onServiceDay(calls: readonly Call[]): Call[] {
  const clock = calls.map(({ time }) => time % MINUTES_PER_DAY);
  const isNightTrain =
    clock.some((time) => time < SERVICE_DAY_START) &&
    clock.every((time) => time < NIGHT_TRAINS_END);
  const dayStart = isNightTrain ? NIGHT_TRAINS_END : SERVICE_DAY_START;
  return calls.map((call) =>
    call.time < dayStart
      ? { ...call, time: call.time + MINUTES_PER_DAY }
      : call,
  );
}

export const describeCall = ({ stationId, time }: Call): string =>
  `${formatServiceTime(time)} at ${stationId}`;

function hopFault(minutes: number): string | undefined {
  if (minutes < 0) return 'run backwards';
  if (minutes === 0) return 'stand still';
  if (minutes > MAX_MINUTES_BETWEEN_CALLS) return 'are over four hours apart';
}

function checkCalls({ calls, file, row }: Train): void {
  if (calls.length < 2) {
    const cause = 'a train needs a time at two stations or more';
    throw new TableError(file, calls[0]?.cell ?? row, cause);
  }
  for (let at = 1; at < calls.length; at++) {
    const [before, call] = [calls[at - 1], calls[at]];
    const fault = hopFault(call.time - before.time);
    if (!fault) continue;
    const cause = `the times ${fault}: ${describeCall(before)}, then ${describeCall(call)}`;
    throw new TableError(file, call.cell ?? row, cause);
  }
}

export function trainKey({ dayType, calls }: Train): string {
  return dayType + calls.map((call) => call.stationId + call.time).join();
}

/** Refuses the first train that cannot run, or that repeats an earlier one. */
export function checkTrains(trains: readonly Train[]): void {
  const rows = new Map<string, Train['row']>();
  for (const train of trains) {
    checkCalls(train);
    const key = trainKey(train);
    if (rows.has(key)) {
      const cause = `row ${rows.get(key)} holds the same train`;
      throw new TableError(train.file, train.calls[0].cell ?? train.row, cause);
    }
    rows.set(key, train.row);
  }
}
