import { join } from 'node:path';

import { nearestStation } from '@/features/network/domain/distance';
import type { Path } from '@/features/network/domain/paths';

import { groupBy } from '../lists';
import { writeFiles } from '../tables/files';
import { shapeText } from '../tables/shape-cells';
import { TableError } from '../tables/table-error';
import { onlyRow, openTable } from '../tables/tables';
import { tableText } from '../tables/write-table';
import { joinPaths, withoutRepeats } from './join-paths';
import { type Feature, readGeoJson } from './read-geojson';
import { simplify } from './simplify';

export interface StreetImport {
  readonly tablesFolder: string;
  /** The day that the files show. */
  readonly date: string;
}

/** Nobody walks further, and a country's extract would not fit in the app. */
const REACH_METRES = 5000;
/** Keeps a cell far below the 32,767 characters that a spreadsheet holds. */
const PATHS_IN_A_ROW = 40;

type IsInReach = (path: Path) => boolean;

function streetRows(features: Feature[], isInReach: IsInReach): string[][] {
  const roads = features.filter((feature) => 'roadClass' in feature);
  const groups = groupBy(roads, (it) => `${it.name ?? ''}\n${it.roadClass}`);
  return [...groups]
    .sort(([a], [b]) => (a < b ? -1 : 1))
    .flatMap(([, group]) => {
      const [{ name, roadClass }] = group;
      const pieces = group.flatMap(({ paths }) => paths).filter(isInReach);
      const paths = joinPaths(pieces).map(simplify);
      const rows: string[][] = [];
      while (paths.length > 0) {
        const shape = shapeText(
          'MULTILINESTRING',
          paths.splice(0, PATHS_IN_A_ROW),
        );
        rows.push([name ?? '', roadClass, shape]);
      }
      return rows;
    });
}

function areaRows(features: Feature[], isInReach: IsInReach): string[][] {
  const isRing = (path: Path): boolean => path.length > 3;
  return features
    .filter((feature) => 'kind' in feature)
    .flatMap(({ kind, polygons }) =>
      polygons
        .map((rings) => rings.map((ring) => simplify(withoutRepeats(ring))))
        .filter(([edge = []]) => isRing(edge) && isInReach(edge))
        .map((rings) => [kind, shapeText('POLYGON', rings.filter(isRing))]),
    );
}

/** Replaces streets.csv, areas.csv or both, as the files hold roads or areas. Gives its report. */
export function importStreets(
  files: readonly string[],
  { tablesFolder, date }: StreetImport,
): string[] {
  const source = openTable(tablesFolder, 'street-source');
  const { label_fa, label_en } = onlyRow(source);
  const stations = openTable(tablesFolder, 'stations').rows;
  const isInReach: IsInReach = (path) =>
    path.some((at) => nearestStation(stations, at).metres <= REACH_METRES);

  const features = files.flatMap(readGeoJson);
  const tables = [
    {
      file: join(tablesFolder, 'streets.csv'),
      header: ['name', 'class', 'wkt'],
      rows: streetRows(features, isInReach),
    },
    {
      file: join(tablesFolder, 'areas.csv'),
      header: ['kind', 'wkt'],
      rows: areaRows(features, isInReach),
    },
  ];
  const filled = tables.filter(({ rows }) => rows.length > 0);
  if (filled.length === 0) {
    const cause =
      features.length > 0
        ? `nothing lies within ${REACH_METRES} m of a station. Positions go longitude first`
        : 'no feature is a road, a park or water. See "Replacing the streets" in docs/data.md';
    throw new TableError(files.join(', '), null, cause);
  }
  writeFiles([
    ...filled.map(({ file, header, rows }): [string, string] => [
      file,
      tableText([header, ...rows]),
    ]),
    [
      source.file,
      tableText([
        ['as_of', 'label_fa', 'label_en'],
        [date, label_fa, label_en],
      ]),
    ],
  ]);
  return tables.map(({ file, rows }) =>
    rows.length > 0 ? `Wrote ${file}: ${rows.length} rows` : `Kept ${file}`,
  );
}
