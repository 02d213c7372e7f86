import { readFileSync } from 'node:fs';

import Papa from 'papaparse';
import type { z } from 'zod';

import { TableError } from './table-error';

export type Row<Columns extends z.ZodObject> = z.output<Columns> & {
  /** As a spreadsheet numbers it. */
  readonly row: number;
};

/** Reads a CSV file whose columns are the schema's keys. Throws TableError. */
export function readTable<Columns extends z.ZodObject>(
  file: string,
  columns: Columns,
): Row<Columns>[] {
  const { data } = Papa.parse(readFileSync(file, 'utf8'), {
    header: true,
    skipEmptyLines: true,
  });
  return data.map((cells, index) => {
    const parsed = columns.safeParse(cells);
    const row = index + 2;
    if (parsed.success) return { ...parsed.data, row };
    const [issue] = parsed.error.issues;
    throw new TableError(file, row, `${issue.path.join()}: ${issue.message}`);
  });
}
