import { existsSync, readdirSync } from 'node:fs';
import { join } from 'node:path';

import type { Bundle, StopPattern } from '@/features/network/domain/bundle';

import type { LineRow } from '../tables/line-tables';
import { TableError } from '../tables/table-error';
import { openTable, type Table } from '../tables/tables';
import {
  readTimetable,
  timetableFile,
  timetableFolder,
} from '../tables/timetable-table';
import { fromRow, fromTable } from './origins';

/** Groups a line's trains, in an order that the order of rows cannot change. */
function stopPatterns(file: string, line: LineRow): StopPattern[] {
  const patterns = new Map<string, StopPattern>();
  const trains = readTimetable(file, line.stationIds);
  trains.sort((a, b) => a.calls[0].time - b.calls[0].time);
  for (const { dayType, express, calls, row } of trains) {
    const start = calls[0].time;
    const stationIds = calls.map(({ stationId }) => stationId);
    const offsets = calls.map(({ time }) => time - start);
    const key = [express, stationIds, offsets].join();
    const starts = { SAT_WED: [], THU: [], FRI_HOL: [] };
    const pattern: StopPattern =
      patterns.get(key) ??
      fromRow(
        { file, row },
        { lineId: line.id, express, stationIds, offsets, starts },
      );
    pattern.starts[dayType].push(start);
    patterns.set(key, pattern);
  }
  return [...patterns]
    .sort(([a], [b]) => (a < b ? -1 : 1))
    .map(([, pattern]) => pattern);
}

function timetable(folder: string, lines: readonly LineRow[]): StopPattern[] {
  const files = lines.map(({ id }) => timetableFile(folder, id));
  const parent = timetableFolder(folder);
  for (const name of existsSync(parent) ? readdirSync(parent) : []) {
    // Names that start with ~ or . are a spreadsheet's lock files.
    if (/^[^~.].*\.csv$/i.test(name) && !files.includes(join(parent, name))) {
      const cause = 'it is not named after a line, like 1.csv';
      throw new TableError(join(parent, name), null, cause);
    }
  }
  return lines.flatMap((line, at) =>
    existsSync(files[at]) ? stopPatterns(files[at], line) : [],
  );
}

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
      timetable(folder, lines.rows),
    ),
    edges: fromRow({ file: lines.file, row: null }, lines.rows.flatMap(edges)),
    transfers: transfers(folder),
  };
}
