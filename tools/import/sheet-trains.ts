import type { DayType } from '@/features/network/domain/day-type';

import type { LineRow } from '../tables/line-tables';
import { TableError } from '../tables/table-error';
import { checkTrains, type Train } from '../tables/train';
import { isHeading } from './cell-kinds';
import { titleReader } from './read-title';
import { readWorkbook, type Sheet, type SheetRow } from './read-workbook';
import { rowTrain } from './row-train';
import { sheetDays } from './sheet-days';
import { findHeader, type Header, namedCells } from './sheet-header';
import type { StationNames } from './station-names';

/** One direction of one line, on one or more types of day. */
export interface SheetTrains {
  readonly source: string;
  readonly line: LineRow;
  readonly towards: string;
  readonly days: readonly DayType[];
  readonly trains: readonly Train[];
  readonly savedOn: string | null;
}

export interface Known {
  readonly lines: readonly LineRow[];
  readonly names: StationNames;
  /** What titles may say besides stations and days. */
  readonly titleWords: readonly string[];
}

/** The rows under the header, but for those that only repeat or extend it. */
function trainRows(
  { source, rows }: Sheet,
  { index }: Header,
  names: StationNames,
): SheetRow[] {
  const header = new Map(rows[index].cells.map((it) => [it.column, it.value]));
  return rows.slice(index + 1).filter(({ cells }) => {
    const own = cells.filter(
      (cell) => !isHeading(cell) && cell.value !== header.get(cell.column),
    );
    const named = namedCells(own, names);
    if (named.length < 2) return own.length > 0;
    const cause = 'a second table starts here: give it a sheet of its own';
    throw new TableError(source, named[0].address, cause);
  });
}

/** Reads a workbook's trains. The notes say what was passed over or assumed. */
export function workbookTrains(
  file: string,
  { lines, names, titleWords }: Known,
): { sheets: SheetTrains[]; notes: string[] } {
  const { sheets: book, hidden, savedOn } = readWorkbook(file);
  const notes = hidden.map(
    (source) => `${source}: it is hidden, so it is left out`,
  );
  const sheets = book.flatMap((sheet) => {
    const { source, rows } = sheet;
    const header = findHeader(sheet, lines, names);
    if (!header) {
      if (rows.length > 0)
        notes.push(`${source}: it has no trains, so it is left out`);
      return [];
    }
    const { index, line, stops } = header;
    const { stationIds } = line;
    const read = titleReader([
      ...stationIds.flatMap(names.inTitles),
      ...titleWords,
    ]);
    const titles = rows.slice(0, index).flatMap(({ cells }) => cells);
    const { days, note } = sheetDays(sheet, titles, book, read);
    if (note) notes.push(`${source}: ${note}`);
    const trains = trainRows(sheet, header, names).flatMap((row) => {
      const train = rowTrain(source, row, stops);
      return days.map((dayType) => ({ ...train, dayType }));
    });
    checkTrains(trains);
    const [first, second] = stops.map((it) => stationIds.indexOf(it.stationId));
    const towards = stationIds[first < second ? stationIds.length - 1 : 0];
    return trains.length > 0
      ? [{ source, line, towards, days, trains, savedOn }]
      : [];
  });
  if (sheets.length === 0) {
    throw new TableError(file, null, 'no sheet holds a timetable');
  }
  return { sheets, notes };
}
