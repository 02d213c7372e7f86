import { join } from 'node:path';

import { err, ok } from 'neverthrow';
import { z } from 'zod';

import { formatServiceTime } from '@/core/domain/minutes';
import { DAY_TYPES } from '@/features/network/domain/day-type';

import { cell, listOf, oneOf, yesNoCell } from './cells';
import { parseTime } from './parse-time';
import { readTable } from './read-table';
import { TableError } from './table-error';
import { type Call, checkTrains, onServiceDay, type Train } from './train';
import { tableText } from './write-table';

/** Marks a station that a train runs through. */
const PASSES = '-';

const stopCell = cell<number | typeof PASSES | null>((text) => {
  if (text === '') return ok(null);
  if (/^[-–—]$/.test(text)) return ok(PASSES);
  const time = parseTime(text);
  return time === null
    ? err('Write a time in whole minutes, like 08:05')
    : ok(time);
});

const noteCell = z
  .string()
  .refine(
    (text) => parseTime(text) === null,
    'That column is no station of this line: add it in line-stations.csv, or delete it',
  );

const trainColumns = z.object({
  days: listOf(oneOf(DAY_TYPES)).refine(
    (days) => days.length > 0,
    `Write one or more of ${DAY_TYPES.join(', ')}`,
  ),
  express: yesNoCell,
});

export function timetableFolder(tablesFolder: string): string {
  return join(tablesFolder, 'timetables');
}

export function timetableFile(timetables: string, lineId: string): string {
  return join(timetables, `${lineId}.csv`);
}

/** Goes by most of the hops, so that one mistyped time is the one blamed. */
function inOrderOfTravel(calls: Call[]): Call[] {
  const rising = calls.filter((call, at) => call.time > calls[at - 1]?.time);
  return rising.length * 2 >= calls.length - 1 ? calls : calls.reverse();
}

/**
 * Reads a line's trains: a row for each, and a column for each station. A
 * special service's table may leave out the stations that it does not serve.
 */
export function readTimetable(
  file: string,
  stationIds: readonly string[],
  isSpecial = false,
): Train[] {
  const stopColumns = Object.fromEntries(
    stationIds.map((id) => [id, isSpecial ? stopCell.optional() : stopCell]),
  );
  const columns: z.ZodObject = trainColumns
    .extend(stopColumns)
    .catchall(noteCell);
  const rows = readTable(file, columns);
  const trains = rows.flatMap(({ row, ...cells }) => {
    const { days, express } = cells as z.output<typeof trainColumns>;
    const calls = stationIds.flatMap((stationId) => {
      const time = cells[stationId];
      return typeof time === 'number' ? [{ stationId, time }] : [];
    });
    const [first, last] = spanOf(calls, stationIds);
    const gap = stationIds
      .slice(first, last)
      .find((id) => (cells[id] ?? null) === null);
    if (gap && !express) {
      const cause = `${gap} is empty. Write its time, or "${PASSES}" if the train runs through`;
      throw new TableError(file, row, cause);
    }
    const ordered = inOrderOfTravel(onServiceDay(calls));
    return days.map((dayType) => ({
      dayType,
      express,
      calls: ordered,
      file,
      row,
    }));
  });
  checkTrains(trains);
  return trains;
}

/** The lowest and highest place on the line that a train calls at. */
function spanOf(
  calls: readonly Call[],
  stationIds: readonly string[],
): number[] {
  return [calls[0], calls.at(-1)]
    .map((call) => stationIds.indexOf(call?.stationId ?? ''))
    .sort((a, b) => a - b);
}

/** The table that `readTimetable` reads, by day, direction and time. */
export function timetableText(
  trains: readonly Train[],
  stationIds: readonly string[],
): string {
  const rows = trains.map(({ dayType, express, calls }) => {
    const times = new Map(calls.map((call) => [call.stationId, call.time]));
    const [first, last] = spanOf(calls, stationIds);
    const stops = stationIds.map((id, at) => {
      const time = times.get(id);
      if (time !== undefined) return formatServiceTime(time);
      return at > first && at < last ? PASSES : '';
    });
    const direction = calls[0].stationId === stationIds[first] ? 0 : 1;
    const start = formatServiceTime(calls[0].time);
    const cells = [dayType, express ? 'yes' : 'no', ...stops];
    const order = [DAY_TYPES.indexOf(dayType), direction, start, cells].join();
    return { cells, order };
  });
  rows.sort((a, b) => (a.order < b.order ? -1 : 1));
  return tableText([
    ['days', 'express', ...stationIds],
    ...rows.map(({ cells }) => cells),
  ]);
}
