import type { RecordKind } from '../domain/record-kind';

export function encodeRecord<Item>(kind: RecordKind<Item>, item: Item): string {
  return JSON.stringify({ format: kind.format, record: item });
}

/** Gives nothing for text that is damaged, misfiled or of another format. */
export function decodeRecord<Item>(
  kind: RecordKind<Item>,
  key: string,
  text: string,
): Item | undefined {
  try {
    const { format, record } = JSON.parse(text);
    const checks = Object.entries<(value: unknown) => boolean>(kind.fields);
    const isValid =
      format === kind.format &&
      checks.every(([field, check]) => check(record[field])) &&
      kind.keyOf(record) === key;
    return isValid ? record : undefined;
  } catch {
    return undefined;
  }
}
