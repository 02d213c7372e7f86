import {
  type CellObject,
  read,
  utils,
  type WorkBook,
  type WorkSheet,
} from '@e965/xlsx';

import { readBytes } from '../tables/files';
import { tidy } from '../tables/read-grid';
import { TableError } from '../tables/table-error';

const MAX_WORKBOOK_BYTES = 30_000_000;

/** Times are numbers: fractions of a day. */
export type CellValue = string | number;

export interface SheetCell {
  readonly value: CellValue;
  readonly column: number;
  /** Such as Z7. */
  readonly address: string;
  /** By its row or its column. */
  readonly isHidden: boolean;
}

export interface SheetRow {
  /** As a spreadsheet numbers it. */
  readonly row: number;
  /** Those that hold anything. */
  readonly cells: readonly SheetCell[];
}

export interface Sheet {
  /** The file and the sheet, for messages. */
  readonly source: string;
  readonly name: string;
  /** Those that hold anything. */
  readonly rows: readonly SheetRow[];
}

export interface Workbook {
  readonly sheets: readonly Sheet[];
  /** The sources of its hidden sheets: drafts, which are not read. */
  readonly hidden: readonly string[];
  /** The day it was last saved, where the file records it. */
  readonly savedOn: string | null;
}

function valueOf(cell: CellObject): CellValue {
  if (cell.t === 'z') return '';
  if (cell.t === 'e') return cell.w ?? '#ERROR';
  if (cell.t === 'n') return cell.v as number;
  return tidy(String(cell.v ?? ''));
}

/** Excel starts each comment with a line that names its author. */
function commentOn({ c: comments = [] }: CellObject): string {
  return tidy(comments.map(({ t }) => t.replace(/^.*:\r?\n/, '')).join(' '));
}

function rowsOf(source: string, sheet: WorkSheet): SheetRow[] {
  const data: CellObject[][] = sheet['!data'] ?? [];
  return data.flatMap((all, r) => {
    const cells = all.flatMap((cell, c) => {
      const [value, comment] = [valueOf(cell), commentOn(cell)];
      if (value === '' && !comment) return [];
      const address = utils.encode_cell({ r, c });
      if (comment) {
        const cause = `the import cannot obey the comment "${comment}". Do what it says, then delete it`;
        throw new TableError(source, address, cause);
      }
      const isHidden = Boolean(
        sheet['!rows']?.[r]?.hidden || sheet['!cols']?.[c]?.hidden,
      );
      return [{ value, column: c, address, isHidden }];
    });
    return cells.length > 0 ? [{ row: r + 1, cells }] : [];
  });
}

function open(file: string): WorkBook {
  const bytes = readBytes(file, MAX_WORKBOOK_BYTES);
  try {
    // Only with the styles does it read which rows and columns are hidden.
    const wanted = { cellStyles: true, cellFormula: false, cellHTML: false };
    return read(bytes, { dense: true, ...wanted });
  } catch (error) {
    const cause = `it cannot be read as a workbook (${(error as Error).message})`;
    throw new TableError(file, null, cause);
  }
}

/** Reads an .xls or .xlsx file. */
export function readWorkbook(file: string): Workbook {
  const book = open(file);
  const sheets: Sheet[] = [];
  const hidden: string[] = [];
  for (const [index, name] of book.SheetNames.entries()) {
    const source = `${file}, sheet "${name}"`;
    if (book.Workbook?.Sheets?.[index]?.Hidden) hidden.push(source);
    else
      sheets.push({
        source,
        name,
        rows: rowsOf(source, book.Sheets[name] ?? {}),
      });
  }
  const saved = new Date(book.Props?.ModifiedDate ?? NaN);
  const isKnown = saved.getUTCFullYear() > 2000;
  const savedOn = isKnown ? saved.toISOString().slice(0, 10) : null;
  return { sheets, hidden, savedOn };
}
