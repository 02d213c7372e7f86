import { utils } from '@e965/xlsx';

import type { LineRow } from '../tables/line-tables';
import { TableError } from '../tables/table-error';
import type { Sheet, SheetCell } from './read-workbook';
import { isDaytime } from './sheet-time';
import type { StationsNamed } from './station-names';

export interface Header {
  /** Its place among the sheet's rows. */
  readonly index: number;
  readonly line: LineRow;
  /** In the order of travel. */
  readonly stops: readonly { column: number; stationId: string }[];
}

interface NamedColumn {
  readonly column: number;
  readonly name: string;
  readonly candidates: readonly string[];
}

export function namedColumns(
  cells: readonly SheetCell[],
  stationsNamed: StationsNamed,
): NamedColumn[] {
  return cells.flatMap((name, column) => {
    if (typeof name !== 'string' || name === '') return [];
    const candidates = stationsNamed(name);
    return candidates.length > 0 ? [{ column, name, candidates }] : [];
  });
}

/** A column of times that no station heads would be lost without a word. */
function headlessCause(
  rows: Sheet['rows'],
  named: readonly NamedColumn[],
): string | undefined {
  const [{ cells: header }, ...body] = rows;
  const filled = new Map<number, number>();
  for (const { cells } of body) {
    cells.forEach((cell, at) => {
      if (isDaytime(cell)) filled.set(at, (filled.get(at) ?? 0) + 1);
    });
  }
  const most = Math.max(...filled.values());
  for (const [at, count] of filled) {
    if (named.some(({ column }) => column === at)) continue;
    const name = header[at];
    if (typeof name === 'string' && name !== '') {
      return `unknown station "${name}" in column ${utils.encode_col(at)}. If it is another spelling, add it to workbook-names.csv`;
    }
    if (count * 2 > most) {
      return `column ${utils.encode_col(at)} holds times but names no station`;
    }
  }
}

/** The one line that holds these stations in this order, either way. */
function lineThrough(
  named: readonly NamedColumn[],
  lines: readonly LineRow[],
): Omit<Header, 'index'> | string {
  const fits = lines.map((line) => {
    const places = named.map(({ candidates }) =>
      line.stationIds.indexOf(
        candidates.find((id) => line.stationIds.includes(id)) ?? '',
      ),
    );
    return { line, places, count: places.filter((at) => at >= 0).length };
  });
  const [{ line, places, count }, next] = fits.sort(
    (a, b) => b.count - a.count,
  );
  if (count < named.length) {
    return `"${named[places.indexOf(-1)].name}" is not on line ${line.id}. If it is now, add it to line-stations.csv`;
  }
  if (next?.count === count) {
    return `these stations are on both line ${line.id} and line ${next.line.id}`;
  }
  const way = Math.sign(places[places.length - 1] - places[0]);
  const astray = places.findIndex(
    (place, at) => at > 0 && (place - places[at - 1]) * way <= 0,
  );
  if (astray >= 0) {
    return `"${named[astray].name}" does not follow "${named[astray - 1].name}" on line ${line.id}`;
  }
  const stops = named.map(({ column }, at) => ({
    column,
    stationId: line.stationIds[places[at]],
  }));
  return { line, stops };
}

/** Finds the row of station names over the first train. Null without trains. */
export function findHeader(
  { source, rows }: Sheet,
  lines: readonly LineRow[],
  stationsNamed: StationsNamed,
): Header | null {
  const firstTrain = rows.findIndex(
    ({ cells }) => cells.filter(isDaytime).length >= 2,
  );
  if (firstTrain < 0) return null;
  const above = rows
    .slice(0, firstTrain)
    .map(({ cells }) => namedColumns(cells, stationsNamed));
  const most = above.reduce((count, { length }) => Math.max(count, length), 0);
  if (most === 0) {
    const cause = 'no row above this train names a known station';
    throw new TableError(source, rows[firstTrain].row, cause);
  }
  const index = above.findLastIndex(({ length }) => length === most);
  const found =
    headlessCause(rows.slice(index), above[index]) ??
    lineThrough(above[index], lines);
  if (typeof found !== 'string') return { index, ...found };
  throw new TableError(source, rows[index].row, found);
}
