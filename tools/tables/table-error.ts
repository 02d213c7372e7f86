/** A row's number, a cell's address, or null for the whole file. */
export type Spot = number | string | null;

export function spotName(file: string, spot: Spot): string {
  if (spot === null) return file;
  return `${file}, ${typeof spot === 'number' ? 'row' : 'cell'} ${spot}`;
}

/** A mistake in a maintainer's file. Commands print it without a stack. */
export class TableError extends Error {
  constructor(file: string, spot: Spot, cause: string) {
    super(`${spotName(file, spot)}: ${cause}`);
  }
}
