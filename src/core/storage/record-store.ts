import { ResultAsync } from 'neverthrow';

import { inTurn } from '../domain/in-turn';
import type { RecordKind } from '../domain/record-kind';
import type { KeyValueStore } from './key-value-store';
import { decodeRecord, encodeRecord } from './record-text';

export interface Records<Item> {
  /** After a failed read, `items` may lack records that are stored. */
  readonly status: 'loading' | 'ready' | 'failed';
  readonly items: readonly Item[];
}

/** Returns the new record, nothing to delete it, or its argument to keep it. */
type Edit<Item> = (stored: Item | undefined) => Item | undefined;

/** Edits what is stored now, and gives the record as it was before. */
export type ChangeRecord<Item> = (
  key: string,
  edit: Edit<Item>,
) => ResultAsync<Item | undefined, 'writeFailed'>;

export interface RecordStore<Item> {
  snapshot(): Records<Item>;
  subscribe(listener: () => void): () => void;
  load(): Promise<Records<Item>>;
  readonly change: ChangeRecord<Item>;
}

/**
 * Each record has a storage key of its own. So a damaged record costs no
 * other, and a write cannot erase what another browser tab has just added.
 */
export function createRecordStore<Item>(
  storage: KeyValueStore,
  kind: RecordKind<Item>,
): RecordStore<Item> {
  const prefix = `${kind.name}/`;
  const listeners = new Set<() => void>();
  const enqueue = inTurn();
  let records: Records<Item> = { status: 'loading', items: [] };

  function publish(next: Records<Item>): void {
    if (JSON.stringify(next) === JSON.stringify(records)) return;
    records = next;
    listeners.forEach((listener) => listener());
  }

  async function read(key: string) {
    const text = await storage.getItem(prefix + key);
    const item = text === null ? undefined : decodeRecord(kind, key, text);
    return { text, item };
  }

  async function readAll(): Promise<Records<Item>> {
    const reads = await Promise.allSettled(
      (await storage.getAllKeys())
        .filter((key) => key.startsWith(prefix))
        .map((key) => read(key.slice(prefix.length))),
    );
    const hasFailed = reads.some(({ status }) => status === 'rejected');
    return {
      status: hasFailed ? 'failed' : 'ready',
      items: reads.flatMap((result) =>
        result.status === 'fulfilled' && result.value.item
          ? [result.value.item]
          : [],
      ),
    };
  }

  async function setAside(key: string, text: string): Promise<void> {
    for (let copy = 1; ; copy++) {
      const shelf = `set-aside/${prefix}${key}/${copy}`;
      const shelved = await storage.getItem(shelf);
      if (shelved === null) return storage.setItem(shelf, text);
      if (shelved === text) return;
    }
  }

  async function write(key: string, edit: Edit<Item>) {
    const { text, item: before } = await read(key);
    const after = edit(before);
    if (after !== before) {
      if (text !== null && !before) await setAside(key, text);
      if (after) await storage.setItem(prefix + key, encodeRecord(kind, after));
      else await storage.removeItem(prefix + key);
    }
    const others = records.items.filter((item) => kind.keyOf(item) !== key);
    publish({ ...records, items: after ? [...others, after] : others });
    return before;
  }

  return {
    snapshot: () => records,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    load: () =>
      enqueue(async () => {
        const found = await readAll().catch(() => null);
        // What was read before stays on screen when a later read fails.
        const keepsKnown =
          found?.status !== 'ready' && records.items.length > 0;
        publish(
          found && !keepsKnown ? found : { ...records, status: 'failed' },
        );
        return records;
      }),
    change: (key, edit) =>
      ResultAsync.fromPromise(
        enqueue(() => write(key, edit)),
        () => 'writeFailed',
      ),
  };
}
