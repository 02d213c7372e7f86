/** A sort of record that the app keeps on the device. */
export interface RecordKind<Item> {
  /** Starts every storage key of this kind, so it must never change. */
  readonly name: string;
  /** Raised when an app that reads the old format would misread the new one. */
  readonly format: number;
  /** Plain checks, because records are read before the schema library loads. */
  readonly fields: { [Field in keyof Item]-?: (value: unknown) => boolean };
  /** A record's identity. Two records with one key cannot both be stored. */
  keyOf(item: Item): string;
}

/** The key of a kind that has a single record. */
export const ONLY_KEY = 'current';

export function isText(value: unknown): value is string {
  return typeof value === 'string' && value !== '';
}

export function isFlag(value: unknown): boolean {
  return typeof value === 'boolean';
}

export function isInstant(value: unknown): boolean {
  return isText(value) && !Number.isNaN(Date.parse(value));
}

/** For a field that a record may lack, such as one added after a release. */
export function optional(
  check: (value: unknown) => boolean,
): (value: unknown) => boolean {
  return (value) => value === undefined || check(value);
}
