import Papa from 'papaparse';

import { toLatinDigits } from '@/core/domain/digits';

import { readText } from './files';
import { TableError } from './table-error';

const MAX_TABLE_BYTES = 20_000_000;
const MAX_TITLE_ROWS = 50;
const DELIMITERS = [',', ';', '\t', '|'];

export interface Grid {
  readonly header: readonly string[];
  /** As a spreadsheet numbers it. */
  readonly headerRow: number;
  /** The rows under the header that hold anything. */
  readonly rows: readonly { row: number; cells: readonly string[] }[];
}

/** Drops stray spaces, and the invisible marks that pasted text brings along. */
export function tidy(cell: string): string {
  return cell
    .replace(/[\u200b\u200e\u200f\u202a-\u202e\u2066-\u2069\ufeff]/g, '')
    .replace(/\s+/g, ' ')
    .trim()
    .normalize('NFC');
}

/** "Name FA", "name-fa" and "name_fa" are one column. */
export function columnKey(name: string): string {
  return toLatinDigits(tidy(name)).toLowerCase().replace(/[ _-]/g, '');
}

/** The delimiter and the row that give the most of the wanted columns. */
function findHeader(
  text: string,
  wanted: readonly string[],
): { delimiter: string; index: number; found: number } {
  const wantedKeys = wanted.map(columnKey);
  let best = { delimiter: ',', index: 0, found: 0 };
  for (const delimiter of DELIMITERS) {
    const options = { delimiter, preview: MAX_TITLE_ROWS };
    Papa.parse<string[]>(text, options).data.forEach((cells, index) => {
      const keys = new Set(cells.map(columnKey));
      const found = wantedKeys.filter((key) => keys.has(key)).length;
      if (found > best.found) best = { delimiter, index, found };
    });
  }
  return best;
}

/** Reads a CSV file as a spreadsheet saves it, from its header row on. */
export function readGrid(file: string, wanted: readonly string[]): Grid {
  const text = readText(file, MAX_TABLE_BYTES).replace(/\r\n?/g, '\n');
  const { delimiter, index, found } = findHeader(text, wanted);
  if (found === 0) {
    const cause = `no row holds the header (${wanted.join(', ')}); save it as "CSV UTF-8"`;
    throw new TableError(file, null, cause);
  }
  const { data, errors } = Papa.parse<string[]>(text, { delimiter });
  if (errors.length > 0) {
    const cause = 'a quotation mark is not closed, or text follows it';
    throw new TableError(file, (errors[0].row ?? 0) + 1, cause);
  }

  const header = data[index].map(tidy);
  const rows = data
    .map((cells, at) => ({ row: at + 1, cells: cells.map(tidy) }))
    .slice(index + 1)
    .filter(({ cells }) => cells.some((cell) => cell !== ''))
    // Tables pasted one under another repeat their header.
    .filter(({ cells }) => header.some((name, at) => name !== cells[at]));
  for (const { row, cells } of rows) {
    const stray = cells.find(
      (cell, at) => cell !== '' && at > 0 && !header[at],
    );
    if (stray === undefined) continue;
    const cause = `"${stray}" is under no column; put quotation marks around a value that holds "${delimiter}"`;
    throw new TableError(file, row, cause);
  }
  return { header, headerRow: index + 1, rows };
}
