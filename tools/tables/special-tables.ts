import { join } from 'node:path';

import { namesIn } from './files';
import type { LineRow } from './line-tables';
import { TableError } from './table-error';
import {
  openOptionalTable,
  refuseRepeats,
  type RowOf,
  type Table,
} from './tables';

export type ServiceRow = RowOf<'special-services'> & {
  /** The folder that holds a timetable for each of its lines. */
  readonly timetables: string;
};

/** Reads special-services.csv. With no such table there are none. */
export function readServices(
  folder: string,
  lines: readonly LineRow[],
): Table<ServiceRow> {
  const parent = join(folder, 'special-services');
  const { file, rows: listed } = openOptionalTable(folder, 'special-services');
  refuseRepeats({ file, rows: listed }, 'id');
  const rows = listed.map((service) => {
    const unknown = service.lines.find(
      (id) => !lines.some((it) => it.id === id),
    );
    if (unknown || service.lines.length === 0) {
      const cause = unknown
        ? `unknown line "${unknown}"`
        : 'lines is empty. List the lines that it is about';
      throw new TableError(file, service.row, cause);
    }
    return {
      ...service,
      timetables: join(parent, service.folder ?? service.id),
    };
  });
  for (const path of namesIn(parent).map((name) => join(parent, name))) {
    if (!rows.some(({ timetables }) => timetables === path)) {
      const cause = `no row of ${file} has it as its folder. Add the row, or delete it`;
      throw new TableError(path, null, cause);
    }
  }
  return { file, rows };
}
