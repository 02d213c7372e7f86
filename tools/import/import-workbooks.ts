import { existsSync } from 'node:fs';
import { join } from 'node:path';

import { Result } from 'neverthrow';

import { wordsOf } from '@/features/search/domain/fold-text';

import { type Doubt, refuseDoubts } from '../review/doubt';
import { gapDoubts, oddTrainDoubts } from '../review/timetable-doubts';
import { writeFiles } from '../tables/files';
import { type LineRow, readLines } from '../tables/line-tables';
import { TableError } from '../tables/table-error';
import { openTable } from '../tables/tables';
import {
  readTimetable,
  timetableFile,
  timetableFolder,
  timetableText,
} from '../tables/timetable-table';
import { tableText } from '../tables/write-table';
import { type SheetTrains, workbookTrains } from './sheet-trains';
import { specialTarget } from './special-target';
import { readStationNames } from './station-names';

export interface ImportOptions {
  readonly tablesFolder: string;
  /** The special service that takes the trains, in place of the lines. */
  readonly serviceId?: string;
  /** When the operator issued these timetables. */
  readonly date?: string;
  /** Accepts a station with no train in some direction on some type of day. */
  readonly allowGaps?: boolean;
  readonly accepted?: readonly string[];
}

export interface ImportedLine {
  readonly lineId: string;
  readonly trainCount: number;
  readonly isChanged: boolean;
  readonly date: string | null;
}

/** The sheets replace the line's whole timetable, so each part comes once. */
function refuseOverlaps(sheets: readonly SheetTrains[]): void {
  const holders = new Map<string, string>();
  for (const { source, line, towards, days } of sheets) {
    for (const day of days) {
      const part = `the ${day} trains of line ${line.id} towards ${towards}`;
      const holder = holders.get(part);
      if (holder)
        throw new TableError(source, null, `${holder} already holds ${part}`);
      holders.set(part, source);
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
  { tablesFolder, serviceId, date, allowGaps, accepted = [] }: ImportOptions,
): { imported: ImportedLine[]; notes: string[] } {
  const stations = openTable(tablesFolder, 'stations');
  const lines = readLines(tablesFolder, stations).rows;
  const special =
    serviceId === undefined
      ? null
      : specialTarget(tablesFolder, lines, serviceId);
  const names = readStationNames(tablesFolder, stations);
  const titleWords = special?.labels.flatMap(wordsOf) ?? [];
  const books = [...new Set(files)].map((file) =>
    workbookTrains(file, { lines, names, titleWords }),
  );
  const sheets = books.flatMap((book) => book.sheets);
  refuseOverlaps(sheets);

  const doubts: Doubt[][] = [];
  const outputs: [string, string][] = [];
  const dates = new Map(lines.map((line) => [line.id, line.timetableDate]));
  const imported = lines.flatMap((line) => {
    const own = sheets.filter((sheet) => sheet.line === line);
    if (own.length === 0) return [];
    const trains = own.flatMap((sheet) => sheet.trains);
    const occasion = special?.occasionOn(line);
    if (!allowGaps) doubts.push([...gapDoubts(line, trains, occasion)]);
    doubts.push([...oddTrainDoubts(line, trains, occasion)]);
    const folder = special?.timetables ?? timetableFolder(tablesFolder);
    const file = timetableFile(folder, line.id);
    const text = timetableText(trains, line.stationIds);
    const isChanged = !holdsTrains(file, line, text);
    if (isChanged) outputs.push([file, text]);
    // The date of the trains that are being replaced would be untrue of these.
    const kept = isChanged && existsSync(file) ? null : line.timetableDate;
    const newDate = date ?? kept ?? own[0].savedOn;
    if (!special) dates.set(line.id, newDate);
    const trainCount = trains.length;
    return [{ lineId: line.id, trainCount, isChanged, date: newDate }];
  });
  const passed = refuseDoubts(doubts.flat(), accepted);
  if (lines.some((line) => dates.get(line.id) !== line.timetableDate)) {
    const rows = [...dates].map(([id, day]) => [id, day ?? '']);
    const file = join(tablesFolder, 'timetable-dates.csv');
    outputs.push([file, tableText([['line', 'date'], ...rows])]);
  }
  writeFiles(outputs);
  return {
    imported,
    notes: [...books.flatMap(({ notes }) => notes), ...passed],
  };
}
