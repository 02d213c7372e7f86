import {
  createContext,
  useCallback,
  useEffect,
  useState,
  useSyncExternalStore,
  type ReactNode,
} from 'react';

import type { RecordKind } from '../domain/record-kind';
import { wordsFor } from '../i18n/words';
import { onEachOpening } from '../platform/on-each-opening';
import { useServices } from '../services';
import { useProvided } from '../use-provided';
import { useFailureBanner } from '../widgets/banner';
import type { ChangeRecord, Records, RecordStore } from './record-store';
import { createRecordStores, type RecordStores } from './record-stores';

const StoresContext = createContext<RecordStores | null>(null);

export function RecordsProvider({
  children,
}: {
  children: ReactNode;
}): ReactNode {
  const { storage } = useServices();
  const [stores] = useState(() => createRecordStores(storage));
  // Another browser tab may have written while this one was hidden.
  useEffect(() => onEachOpening(stores.reload), [stores]);
  return <StoresContext value={stores}>{children}</StoresContext>;
}

export function useRecordStore<Item>(
  kind: RecordKind<Item>,
): RecordStore<Item> {
  return useProvided(StoresContext).storeOf(kind);
}

export function useRecords<Item>(kind: RecordKind<Item>): Records<Item> {
  const store = useRecordStore(kind);
  return useSyncExternalStore(store.subscribe, store.snapshot);
}

const WRITE_FAILED = wordsFor('settings', 'writeFailed');

/** Changes a record on the rider's behalf, and tells them if that fails. */
export function useChangeRecord<Item>(
  kind: RecordKind<Item>,
): ChangeRecord<Item> {
  const store = useRecordStore(kind);
  const failure = useFailureBanner(WRITE_FAILED);
  return useCallback(
    (key, edit) =>
      store.change(key, edit).andTee(failure.withdraw).orTee(failure.show),
    [store, failure],
  );
}
