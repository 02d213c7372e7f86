import Papa from 'papaparse';

/** With a byte-order mark, without which Excel does not read it as UTF-8. */
export function tableText(rows: readonly (readonly string[])[]): string {
  return `\ufeff${Papa.unparse([...rows], { newline: '\n' })}\n`;
}
