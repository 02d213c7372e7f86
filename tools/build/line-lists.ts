import type { Bundle } from '@/features/network/domain/bundle';

import type { LineRow } from '../tables/line-tables';
import { TableError } from '../tables/table-error';
import { openTable, type Table } from '../tables/tables';
import { timetableFolder } from '../tables/timetable-table';
import { fromRow, fromTable } from './origins';
import { patternsIn } from './stop-patterns';

function edges({ id: lineId, stops }: LineRow): Bundle['edges'] {
  return stops.rows.flatMap(({ station, ride_minutes, row }, at) => {
    if (ride_minutes === null) return [];
    if (at === 0) {
      const cause = `ride_minutes counts from the station before, so leave it empty for the first`;
      throw new TableError(stops.file, row, cause);
    }
    const ends = [stops.rows[at - 1].station, station];
    return [ends, ends.toReversed()].map(([fromStationId, toStationId]) =>
      fromRow(
        { file: stops.file, row },
        { fromStationId, toStationId, lineId, rideMinutes: ride_minutes },
      ),
    );
  });
}

/** A row holds both ways, unless the way back has a row of its own. */
function transfers(folder: string): Bundle['transfers'] {
  const { file, rows } = openTable(folder, 'transfers');
  const stated = new Set(
    rows.map((walk) => [walk.station, walk.from_line, walk.to_line].join()),
  );
  const directed = rows.flatMap((walk) => {
    const back = { ...walk, from_line: walk.to_line, to_line: walk.from_line };
    const key = [back.station, back.from_line, back.to_line].join();
    return stated.has(key) ? [walk] : [walk, back];
  });
  return fromTable({ file, rows: directed }, (walk) => ({
    stationId: walk.station,
    fromLineId: walk.from_line,
    toLineId: walk.to_line,
    walkMinutes: walk.walk_minutes,
  }));
}

export function lineLists(
  folder: string,
  lines: Table<LineRow>,
): Pick<Bundle, 'lines' | 'timetable' | 'edges' | 'transfers'> {
  return {
    lines: fromTable(lines, (line) => ({
      id: line.id,
      number: line.number,
      nameFa: line.name_fa,
      nameEn: line.name_en,
      colour: line.colour,
      isSuburban: line.suburban,
      stationIds: fromTable(line.stops, ({ station }) => station),
      timetableDate: line.timetableDate,
    })),
    timetable: fromRow(
      { file: timetableFolder(folder), row: null },
      patternsIn(timetableFolder(folder), lines.rows),
    ),
    edges: fromRow({ file: lines.file, row: null }, lines.rows.flatMap(edges)),
    transfers: transfers(folder),
  };
}
