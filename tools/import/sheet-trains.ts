import { utils } from '@e965/xlsx';

import type { DayType } from '@/features/network/domain/day-type';

import type { LineRow } from '../tables/line-tables';
import { TableError } from '../tables/table-error';
import { onServiceDay, type Train, trainFault } from '../tables/train';
import type { Sheet, SheetCell } from './read-workbook';
import { sheetDays } from './sheet-days';
import { findHeader, namedColumns } from './sheet-header';
import { timeIn } from './sheet-time';
import type { StationsNamed } from './station-names';

/** One direction of one line, on one or more types of day. */
export interface SheetTrains {
  readonly source: string;
  readonly line: LineRow;
  readonly towards: string;
  readonly days: readonly DayType[];
  readonly trains: readonly Train[];
}

const isText = (cell: SheetCell): cell is string => typeof cell === 'string';
const isBlank = (cell: SheetCell): boolean => /^[-–—]*$/.test(String(cell));
/** Words, as opposed to a mistyped time or a spreadsheet's error. */
const isRemark = (cell: SheetCell): boolean =>
  isText(cell) && /^[^#]*\p{L}{2}/u.test(cell) && timeIn(cell) === null;

/** Reads a sheet's trains. Null for a sheet with none, such as a cover. */
export function sheetTrains(
  sheet: Sheet,
  lines: readonly LineRow[],
  stationsNamed: StationsNamed,
): SheetTrains | null {
  const header = findHeader(sheet, lines, stationsNamed);
  if (!header) return null;
  const { source, rows } = sheet;
  const { index, line, stops } = header;
  const titles = rows.slice(0, index).flatMap(({ cells }) => cells);
  const days = sheetDays(sheet.name, titles.filter(isText));

  const trains = rows.slice(index + 1).flatMap(({ row, cells }) => {
    const filled = stops.filter(({ column }) => !isBlank(cells[column] ?? ''));
    if (filled.every(({ column }) => isRemark(cells[column]))) {
      const named = namedColumns(cells, stationsNamed);
      const repeatsHeader = named.every(
        ({ column, name }) => name === rows[index].cells[column],
      );
      if (named.length < 2 || repeatsHeader) return [];
      const cause = 'a second table starts here: give it a sheet of its own';
      throw new TableError(source, row, cause);
    }
    const calls = filled.map(({ column, stationId }) => {
      const time = timeIn(cells[column]);
      if (time !== null) return { stationId, time: onServiceDay(time) };
      const cause = `"${cells[column]}" in column ${utils.encode_col(column)} is not a time`;
      throw new TableError(source, row, cause);
    });
    const express = cells.some((cell) => /^exp(ress)?$/i.test(String(cell)));
    return days.map((dayType) => ({ dayType, express, calls, row }));
  });
  const fault = trainFault(trains);
  if (fault) throw new TableError(source, fault.row, fault.cause);

  const ends = [
    line.stationIds[0],
    line.stationIds[line.stationIds.length - 1],
  ];
  const [first, second] = stops.map(({ stationId }) =>
    line.stationIds.indexOf(stationId),
  );
  return { source, line, towards: ends[Number(first < second)], days, trains };
}
