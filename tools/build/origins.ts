import type { BundleFault } from '@/features/network/domain/bundle-fault';

import { TableError } from '../tables/table-error';

interface Origin {
  readonly file: string;
  readonly row: number | null;
}

/** Where each list and entry of a draft bundle came from. */
const origins = new WeakMap<object, (key: PropertyKey) => Origin>();

export function fromRow<Entry extends object>(
  origin: Origin,
  entry: Entry,
): Entry {
  origins.set(entry, () => origin);
  return entry;
}

/** Turns each row into an entry of a list that remembers the rows. */
export function fromTable<Item extends Pick<Origin, 'row'>, Entry>(
  { file, rows }: { file: string; rows: readonly Item[] },
  toEntry: (item: Item, index: number) => Entry,
): Entry[] {
  const list = rows.map(toEntry);
  origins.set(list, (key) => ({ file, row: rows[key as number]?.row ?? null }));
  return list;
}

/** Where an entry of a draft's list came from. A bundle that was read has no rows. */
export function originOf(list: object, index: number): Origin {
  return origins.get(list)?.(index) ?? { file: '', row: null };
}

/** A field as the tables spell it: nameFa is name_fa. */
export function columnOf(field: string): string {
  return field.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`);
}

/** Words a fault that the app's validation found by the row that caused it. */
export function tableErrorFor(
  draft: object,
  { path, cause }: BundleFault,
  fallback: Origin,
): TableError {
  let origin = fallback;
  let value: unknown = draft;
  for (const key of [...path, '']) {
    if (typeof value !== 'object' || value === null) break;
    origin = origins.get(value)?.(key) ?? origin;
    value = (value as Record<PropertyKey, unknown>)[key];
  }
  const field = path.length > 1 ? path.at(-1) : undefined;
  const column = typeof field === 'string' ? `${columnOf(field)}: ` : '';
  return new TableError(origin.file, origin.row, column + cause);
}
