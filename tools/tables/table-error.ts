/** A mistake in a maintainer's file. Commands print it without a stack. */
export class TableError extends Error {
  constructor(file: string, row: number | null, cause: string) {
    super(`${file}${row === null ? '' : `, row ${row}`}: ${cause}`);
  }
}
