import { read, type CellObject, type WorkBook } from '@e965/xlsx';

import { readBytes } from '../tables/files';
import { tidy } from '../tables/read-grid';
import { TableError } from '../tables/table-error';

const MAX_WORKBOOK_BYTES = 30_000_000;

/** An empty cell is ''. Times are numbers: fractions of a day. */
export type SheetCell = string | number;

export interface Sheet {
  /** The file and the sheet, for messages. */
  readonly source: string;
  readonly name: string;
  /** The rows that hold anything, numbered as a spreadsheet does. */
  readonly rows: readonly { row: number; cells: readonly SheetCell[] }[];
}

export interface Workbook {
  readonly sheets: readonly Sheet[];
  /** The day it was last saved, where the file records it. */
  readonly savedOn: string | null;
}

function valueOf(cell: CellObject | undefined): SheetCell {
  if (cell?.t === 'e') return cell.w ?? '#ERROR';
  if (cell?.t === 'n') return cell.v as number;
  return tidy(String(cell?.v ?? ''));
}

function open(file: string): WorkBook {
  const bytes = readBytes(file, MAX_WORKBOOK_BYTES);
  try {
    return read(bytes, { dense: true, cellFormula: false, cellHTML: false });
  } catch (error) {
    const cause = `it cannot be read as a workbook (${(error as Error).message})`;
    throw new TableError(file, null, cause);
  }
}

/** Reads an .xls or .xlsx file. Hidden sheets are drafts, and are left out. */
export function readWorkbook(file: string): Workbook {
  const book = open(file);
  const sheets = book.SheetNames.flatMap((name, index) => {
    if (book.Workbook?.Sheets?.[index]?.Hidden) return [];
    const rows = (book.Sheets[name]?.['!data'] ?? [])
      .map((cells, at) => ({ row: at + 1, cells: Array.from(cells, valueOf) }))
      .filter(({ cells }) => cells.some((cell) => cell !== ''));
    return [{ source: `${file}, sheet "${name}"`, name, rows }];
  });
  const saved = new Date(book.Props?.ModifiedDate ?? NaN);
  const isKnown = saved.getUTCFullYear() > 2000;
  return { sheets, savedOn: isKnown ? saved.toISOString().slice(0, 10) : null };
}
