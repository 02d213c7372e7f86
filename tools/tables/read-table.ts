import type { z } from 'zod';

import { columnKey, readGrid } from './read-grid';
import { TableError } from './table-error';

export type Row<Columns extends z.ZodObject> = z.output<Columns> & {
  /** As a spreadsheet numbers it. */
  readonly row: number;
};

/**
 * Reads a CSV file whose columns are the schema's keys, in any order. Other
 * columns are the maintainer's notes. The schemas in cells.ts read values as
 * people type them. Throws TableError.
 */
export function readTable<Columns extends z.ZodObject>(
  file: string,
  columns: Columns,
): Row<Columns>[] {
  const names = Object.keys(columns.shape);
  const { header, headerRow, rows } = readGrid(file, names);
  const keys = header.map(columnKey);
  const refuseHeader = (cause: string): never => {
    throw new TableError(file, headerRow, cause);
  };

  const places = names.map((name) => {
    const place = keys.indexOf(columnKey(name));
    if (place !== keys.lastIndexOf(columnKey(name))) {
      refuseHeader(`there are two columns "${name}"`);
    }
    if (place < 0 && !columns.shape[name].safeParse(undefined).success) {
      refuseHeader(`the column "${name}" is missing`);
    }
    return place;
  });
  // A schema with a catchall has a say in the other columns too.
  const read = names
    .map((name, at) => ({ name, place: places[at] }))
    .concat(
      header
        .map((name, place) => ({ name, place }))
        .filter(({ place }) => columns.def.catchall && !places.includes(place)),
    )
    .filter(({ place }) => place >= 0);

  return rows.map(({ row, cells }) => {
    const record: Record<string, string> = {};
    for (const { name, place } of read) record[name] = cells[place] ?? '';
    const parsed = columns.safeParse(record);
    if (parsed.success) return { ...parsed.data, row };
    const [{ path, message }] = parsed.error.issues;
    if (path.length === 0) throw new TableError(file, row, message);
    const name = String(path[0]);
    const value = record[name]
      ? JSON.stringify(record[name].slice(0, 80))
      : 'empty';
    throw new TableError(file, row, `${name} is ${value}. ${message}`);
  });
}
