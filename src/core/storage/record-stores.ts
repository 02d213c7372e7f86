import type { RecordKind } from '../domain/record-kind';
import type { KeyValueStore } from './key-value-store';
import { createRecordStore, type RecordStore } from './record-store';

export interface RecordStores {
  /** A kind's one store, which is read from the device on first use. */
  storeOf<Item>(kind: RecordKind<Item>): RecordStore<Item>;
  reload(): void;
}

export function createRecordStores(storage: KeyValueStore): RecordStores {
  const stores = new Map<string, RecordStore<unknown>>();
  return {
    storeOf<Item>(kind: RecordKind<Item>) {
      if (!stores.has(kind.name)) {
        const store = createRecordStore(storage, kind);
        stores.set(kind.name, store as RecordStore<unknown>);
        void store.load();
      }
      return stores.get(kind.name) as RecordStore<Item>;
    },
    reload: () => stores.forEach((store) => void store.load()),
  };
}
