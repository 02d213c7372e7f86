import { existsSync } from 'node:fs';
import { join } from 'node:path';

import type { StopPattern } from '@/features/network/domain/bundle';
import type { DayType } from '@/features/network/domain/day-type';

import { groupBy } from '../lists';
import { namesIn } from '../tables/files';
import type { LineRow } from '../tables/line-tables';
import { TableError } from '../tables/table-error';
import { readTimetable, timetableFile } from '../tables/timetable-table';
import type { Train } from '../tables/train';
import { fromRow, fromTable, originOf } from './origins';

function shapeOf({
  express,
  calls,
}: Train): Pick<StopPattern, 'express' | 'stationIds' | 'offsets'> {
  return {
    express,
    stationIds: calls.map(({ stationId }) => stationId),
    offsets: calls.map(({ time }) => time - calls[0].time),
  };
}

/** Groups a line's trains, in an order that the order of rows cannot change. */
function stopPatterns(
  file: string,
  line: LineRow,
  isSpecial: boolean,
): StopPattern[] {
  const trains = readTimetable(file, line.stationIds, isSpecial);
  trains.sort((a, b) => a.calls[0].time - b.calls[0].time);
  return [...groupBy(trains, (train) => Object.values(shapeOf(train)).join())]
    .sort(([a], [b]) => (a < b ? -1 : 1))
    .map(([, alike]) => {
      const on = (day: DayType): number[] =>
        fromTable(
          { file, rows: alike.filter(({ dayType }) => dayType === day) },
          ({ calls }) => calls[0].time,
        );
      const starts = {
        SAT_WED: on('SAT_WED'),
        THU: on('THU'),
        FRI_HOL: on('FRI_HOL'),
      };
      const [first] = alike;
      return fromRow(first, { lineId: line.id, ...shapeOf(first), starts });
    });
}

/** Reads a folder that holds a table for each of some lines, and no other. */
export function patternsIn(
  folder: string,
  lines: readonly LineRow[],
  isSpecial = false,
): StopPattern[] {
  const files = lines.map(({ id }) => timetableFile(folder, id));
  for (const file of namesIn(folder).map((name) => join(folder, name))) {
    if (/\.csv$/i.test(file) && !files.includes(file)) {
      const cause = `it is not named after a line (${lines.map(({ id }) => id).join(', ')}), like ${lines[0]?.id}.csv`;
      throw new TableError(file, null, cause);
    }
  }
  return lines.flatMap((line, at) =>
    existsSync(files[at]) ? stopPatterns(files[at], line, isSpecial) : [],
  );
}

/** A line's trains, out of their stop patterns again. */
export function trainsOf(
  patterns: readonly StopPattern[],
  lineId: string,
): Train[] {
  return patterns
    .filter((pattern) => pattern.lineId === lineId)
    .flatMap(({ express, stationIds, offsets, starts }) =>
      Object.entries(starts).flatMap(([dayType, times]) =>
        times.map((start, index) => ({
          ...originOf(times, index),
          dayType: dayType as DayType,
          express,
          calls: stationIds.map((stationId, at) => ({
            stationId,
            time: start + offsets[at],
          })),
        })),
      ),
    );
}
