import type { LineRow } from '../tables/line-tables';
import { TableError } from '../tables/table-error';
import { isDaytime, isDuration, isHeading } from './cell-kinds';
import type { Sheet, SheetCell } from './read-workbook';
import type { StationNames } from './station-names';

export interface Header {
  /** Its place among the sheet's rows. */
  readonly index: number;
  readonly line: LineRow;
  /** Each station's cell, in the order of travel. */
  readonly stops: readonly (SheetCell & { stationId: string })[];
}

type NamedCell = SheetCell & { readonly candidates: readonly string[] };

export function namedCells(
  cells: readonly SheetCell[],
  { named }: StationNames,
): NamedCell[] {
  return cells.flatMap((cell) => {
    const candidates = typeof cell.value === 'string' ? named(cell.value) : [];
    return candidates.length > 0 ? [{ ...cell, candidates }] : [];
  });
}

/** The one line that holds these stations in this order, either way. */
function lineThrough(
  source: string,
  named: readonly NamedCell[],
  lines: readonly LineRow[],
): Omit<Header, 'index'> {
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
    const { value, address } = named[places.indexOf(-1)];
    const cause = `"${value}" is not on line ${line.id}. If it is now, add it to line-stations.csv`;
    throw new TableError(source, address, cause);
  }
  if (next?.count === count) {
    const cause = `these stations are on both line ${line.id} and line ${next.line.id}`;
    throw new TableError(source, named[0].address, cause);
  }
  const way = Math.sign(places[places.length - 1] - places[0]);
  const astray = places.findIndex(
    (place, at) => at > 0 && (place - places[at - 1]) * way <= 0,
  );
  if (astray >= 0) {
    const cause = `"${named[astray].value}" does not follow "${named[astray - 1].value}" on line ${line.id}`;
    throw new TableError(source, named[astray].address, cause);
  }
  const stops = named.map((cell, at) => ({
    ...cell,
    stationId: line.stationIds[places[at]],
  }));
  return { line, stops };
}

/** Finds the row of station names. Null for a sheet with no stations and no times. */
export function findHeader(
  { source, rows }: Sheet,
  lines: readonly LineRow[],
  names: StationNames,
): Header | null {
  const firstTrain = rows.find(
    ({ cells }) => cells.filter(isDaytime).length > 1,
  );
  const above = rows
    .filter(({ row }) => row < (firstTrain?.row ?? Infinity))
    .map(({ cells }) => namedCells(cells, names));
  const most = above.reduce((count, { length }) => Math.max(count, length), 0);
  if (most < 2) {
    if (!firstTrain) return null;
    const cause = 'no row above this train names two known stations';
    throw new TableError(source, firstTrain.row, cause);
  }
  const index = above.findIndex(({ length }) => length === most);
  const unknown = rows[index].cells.find(
    (cell) =>
      !above[index].some(({ column }) => column === cell.column) &&
      !isDuration(cell) &&
      !isHeading(cell),
  );
  if (unknown) {
    const cause = `unknown station "${unknown.value}". If it is another spelling, add it to workbook-names.csv`;
    throw new TableError(source, unknown.address, cause);
  }
  return { index, ...lineThrough(source, above[index], lines) };
}
