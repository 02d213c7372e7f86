import {
  createContext,
  useCallback,
  useEffect,
  useState,
  useSyncExternalStore,
  type ReactNode,
} from 'react';

import type { RecordKind } from '../domain/record-kind';
import { useStrings } from '../i18n/use-language';
import { onEachOpening } from '../platform/on-each-opening';
import { useServices } from '../services';
import { useProvided } from '../use-provided';
import { useShowBanner } from '../widgets/banner';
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

/** Changes a record on the rider's behalf, and tells them if that fails. */
export function useChangeRecord<Item>(
  kind: RecordKind<Item>,
): ChangeRecord<Item> {
  const store = useRecordStore(kind);
  const t = useStrings('settings');
  const showBanner = useShowBanner();
  return useCallback(
    (key, edit) =>
      store
        .change(key, edit)
        .orTee(() => showBanner({ tone: 'danger', text: t('writeFailed') })),
    [store, showBanner, t],
  );
}
