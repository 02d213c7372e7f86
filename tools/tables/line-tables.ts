import { TableError } from './table-error';
import {
  openTable,
  refuseRepeats,
  type RowOf,
  rowsUnder,
  type Table,
} from './tables';

export type LineRow = RowOf<'lines'> & {
  /** From one terminus to the other. */
  readonly stops: Table<RowOf<'line-stations'>>;
  readonly stationIds: readonly string[];
  readonly timetableDate: string | null;
};

/** Reads the lines, each with its stations in order and its timetable's date. */
export function readLines(
  folder: string,
  stations: Table<RowOf<'stations'>>,
): Table<LineRow> {
  const lines = openTable(folder, 'lines');
  const stops = openTable(folder, 'line-stations');
  const dates = openTable(folder, 'timetable-dates');
  refuseRepeats(stations, 'id');
  refuseRepeats(lines, 'id');
  refuseRepeats(dates, 'line');
  rowsUnder(stops, 'station', stations.rows);
  const stopsOf = rowsUnder(stops, 'line', lines.rows);
  const datesOf = rowsUnder(dates, 'line', lines.rows);

  const rows = lines.rows.map((line) => {
    const ordered = stopsOf(line.id).toSorted((a, b) => a.order - b.order);
    if (ordered.length < 2) {
      const cause = `line ${line.id} needs two stations or more in ${stops.file}`;
      throw new TableError(lines.file, line.row, cause);
    }
    const own = { file: stops.file, rows: ordered };
    refuseRepeats(own, 'order');
    refuseRepeats(own, 'station');
    return {
      ...line,
      stops: own,
      stationIds: ordered.map(({ station }) => station),
      timetableDate: datesOf(line.id)[0]?.date ?? null,
    };
  });
  return { file: lines.file, rows };
}
