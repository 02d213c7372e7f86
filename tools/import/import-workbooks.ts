import { existsSync } from 'node:fs';
import { join } from 'node:path';

import { Result } from 'neverthrow';

import { DAY_TYPES } from '@/features/network/domain/day-type';

import { writeFiles } from '../tables/files';
import { type LineRow, readLines } from '../tables/line-tables';
import { TableError } from '../tables/table-error';
import { openTable } from '../tables/tables';
import {
  readTimetable,
  timetableFile,
  timetableText,
} from '../tables/timetable-table';
import { tableText } from '../tables/write-table';
import { readWorkbook } from './read-workbook';
import { type SheetTrains, sheetTrains } from './sheet-trains';
import { readStationNames } from './station-names';

export interface ImportOptions {
  readonly tablesFolder: string;
  /** When the operator issued these timetables. */
  readonly date?: string;
  /** Accepts a station with no train in some direction on some type of day. */
  readonly allowGaps?: boolean;
}

export interface ImportedLine {
  readonly lineId: string;
  readonly trainCount: number;
  readonly isChanged: boolean;
  readonly date: string | null;
}

type SavedSheet = SheetTrains & { file: string; savedOn: string | null };

/** The sheets replace the line's whole timetable, so each part comes once. */
function checkCoverage(
  { id, stationIds }: LineRow,
  sheets: readonly SavedSheet[],
  allowGaps: boolean,
): void {
  for (const end of [stationIds[0], stationIds[stationIds.length - 1]]) {
    for (const day of DAY_TYPES) {
      const part = `the ${day} trains of line ${id} towards ${end}`;
      const [one, another] = sheets.filter(
        ({ towards, days }) => towards === end && days.includes(day),
      );
      if (another) {
        const cause = `${one.source} already holds ${part}`;
        throw new TableError(another.source, null, cause);
      }
      if (allowGaps) continue;
      if (!one) {
        const cause = `no sheet holds ${part}. If there are none, pass --allow-gaps`;
        throw new TableError(sheets[0].file, null, cause);
      }
      const served = new Set(
        one.trains.flatMap(({ calls }) => calls.map((call) => call.stationId)),
      );
      const missed = stationIds.find((stationId) => !served.has(stationId));
      if (missed) {
        const cause = `no train calls at ${missed}. If that is right, pass --allow-gaps`;
        throw new TableError(one.source, null, cause);
      }
    }
  }
}

/** A table that no longer fits its line counts as different. */
function holdsTrains(file: string, line: LineRow, text: string): boolean {
  return Result.fromThrowable(readTimetable)(file, line.stationIds)
    .map((trains) => timetableText(trains, line.stationIds) === text)
    .unwrapOr(false);
}

/** Replaces the timetables of the workbooks' lines: all of them, or none. */
export function importWorkbooks(
  files: readonly string[],
  { tablesFolder, date, allowGaps = false }: ImportOptions,
): ImportedLine[] {
  const stations = openTable(tablesFolder, 'stations');
  const lines = readLines(tablesFolder, stations).rows;
  const stationsNamed = readStationNames(tablesFolder, stations);
  const sheets = [...new Set(files)].flatMap((file) => {
    const { sheets: all, savedOn } = readWorkbook(file);
    const found = all.flatMap(
      (sheet) => sheetTrains(sheet, lines, stationsNamed) ?? [],
    );
    if (found.length > 0) return found.map((it) => ({ ...it, file, savedOn }));
    throw new TableError(file, null, 'no sheet holds a timetable');
  });

  const outputs: [string, string][] = [];
  const dates = new Map(lines.map((line) => [line.id, line.timetableDate]));
  const imported = lines.flatMap((line) => {
    const own = sheets.filter((sheet) => sheet.line === line);
    if (own.length === 0) return [];
    checkCoverage(line, own, allowGaps);
    const trains = own.flatMap((sheet) => sheet.trains);
    const file = timetableFile(tablesFolder, line.id);
    const text = timetableText(trains, line.stationIds);
    const isChanged = !holdsTrains(file, line, text);
    if (isChanged) outputs.push([file, text]);
    // The date of the trains that are being replaced would be untrue of these.
    const kept = isChanged && existsSync(file) ? null : line.timetableDate;
    const newDate = date ?? kept ?? own[0].savedOn;
    dates.set(line.id, newDate);
    const trainCount = trains.length;
    return [{ lineId: line.id, trainCount, isChanged, date: newDate }];
  });
  if (lines.some((line) => dates.get(line.id) !== line.timetableDate)) {
    const rows = [...dates].map(([id, day]) => [id, day ?? '']);
    const file = join(tablesFolder, 'timetable-dates.csv');
    outputs.push([file, tableText([['line', 'date'], ...rows])]);
  }
  writeFiles(outputs);
  return imported;
}
