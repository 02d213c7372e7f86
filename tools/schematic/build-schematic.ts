import { join } from 'node:path';

import { z } from 'zod';

import type { Point } from '@/features/map/domain/geometry';
import type { Bundle, Line } from '@/features/network/domain/bundle';
import {
  coordinate,
  type Schematic,
} from '@/features/network/domain/schematic-schema';

import { idCell, wholeCell } from '../tables/cells';
import { readTable } from '../tables/read-table';
import { TableError } from '../tables/table-error';
import { bendBetween } from './bend-between';
import { crowdingAt, type DrawnLine } from './crowding';

type Network = Pick<Bundle, 'stations' | 'lines'>;
type Position = Schematic['stations'][number] & { readonly row: number };
type Bend = Schematic['bends'][number];

const onGrid = wholeCell.pipe(coordinate);
const point = { x: onGrid, y: onGrid };
const positionColumns = z.object({
  station_id: idCell,
  ...point,
  short_fa: z.string().optional(),
  short_en: z.string().optional(),
});

function readPositions(file: string, network: Network): Map<string, Position> {
  const known = new Map(network.stations.map((each) => [each.id, each]));
  const positions = new Map<string, Position>();
  for (const cells of readTable(file, positionColumns)) {
    const { station_id: stationId, x, y, row } = cells;
    const station = known.get(stationId);
    if (!station) {
      throw new TableError(file, row, `there is no station "${stationId}"`);
    }
    const earlier = positions.get(stationId);
    if (earlier) {
      const cause = `"${stationId}" is already placed in row ${earlier.row}`;
      throw new TableError(file, row, cause);
    }
    // Holding a short name to the whole one keeps it from outliving a rename.
    const shortened = (short: string | undefined, name: string) => {
      if (!short) return undefined;
      if (name.includes(short)) return short;
      const cause = `the short name "${short}" is not part of "${name}"`;
      throw new TableError(file, row, cause);
    };
    const shortFa = shortened(cells.short_fa, station.nameFa);
    const shortEn = shortened(cells.short_en, station.nameEn);
    positions.set(stationId, { stationId, x, y, shortFa, shortEn, row });
  }
  return positions;
}

function readBends(file: string, network: Network): Bend[] {
  const columns = z.object({
    line_id: idCell,
    after_station_id: idCell,
    ...point,
  });
  return readTable(file, columns).map((cells) => {
    const { line_id: lineId, after_station_id: afterStationId, x, y } = cells;
    const line = network.lines.find((candidate) => candidate.id === lineId);
    if (!line?.stationIds.slice(0, -1).includes(afterStationId)) {
      const cause = `line "${lineId}" has no track after "${afterStationId}"`;
      throw new TableError(file, cells.row, cause);
    }
    return { lineId, afterStationId, x, y };
  });
}

/** Follows a line through its stated bends, and adds those that 45° needs. */
function drawLine(
  line: Line,
  positionOf: (stationId: string) => Point,
  stated: readonly Bend[],
): DrawnLine & { readonly bends: readonly Bend[] } {
  const points = [positionOf(line.stationIds[0])];
  const bends: Bend[] = [];
  line.stationIds.slice(1).forEach((stationId, index) => {
    const afterStationId = line.stationIds[index];
    const start = points.length;
    const via = stated.filter(
      (bend) =>
        bend.lineId === line.id && bend.afterStationId === afterStationId,
    );
    for (const next of [...via, positionOf(stationId)]) {
      const corner = bendBetween(
        points.at(-2),
        points[points.length - 1],
        next,
      );
      points.push(...(corner ? [corner, next] : [next]));
    }
    for (const { x, y } of points.slice(start, -1)) {
      bends.push({ lineId: line.id, afterStationId, x, y });
    }
  });
  return { line, points, bends };
}

/**
 * Reads schematic.csv and schematic-bends.csv. Throws TableError for a station
 * with no position, or one too close to another or to a line that passes it.
 */
export function buildSchematic(
  tablesFolder: string,
  network: Network,
): Schematic {
  const file = join(tablesFolder, 'schematic.csv');
  const positions = readPositions(file, network);
  const positionOf = (stationId: string): Position => {
    const position = positions.get(stationId);
    if (position) return position;
    const cause = `station "${stationId}" has no position: add a row for it`;
    throw new TableError(file, null, cause);
  };
  const stations = network.stations.map((station) => positionOf(station.id));
  const stated = readBends(join(tablesFolder, 'schematic-bends.csv'), network);
  const drawn = network.lines.map((line) => drawLine(line, positionOf, stated));

  // The later row is blamed, since new stations are usually added at the end.
  const rows = [...positions.values()];
  rows.forEach((position, index) => {
    const cause = crowdingAt(position, rows.slice(0, index), drawn);
    if (cause) throw new TableError(file, position.row, cause);
  });

  return {
    stations: stations.map(({ row: _row, ...placed }) => placed),
    bends: drawn.flatMap(({ bends }) => bends),
  };
}
