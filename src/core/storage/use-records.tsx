import {
  createContext,
  useCallback,
  useEffect,
  useState,
  useSyncExternalStore,
  type ReactNode,
} from 'react';

import { useStrings } from '../i18n/use-language';
import { onEachOpening } from '../platform/on-each-opening';
import { useServices } from '../services';
import { useProvided } from '../use-provided';
import { useShowBanner } from '../widgets/banner';
import type { ChangeRecord, Records } from './record-store';
import {
  createRecordStores,
  type RecordName,
  type RecordNamed,
  type RecordStores,
} from './record-stores';

const StoresContext = createContext<RecordStores | null>(null);

export function RecordsProvider({
  children,
}: {
  children: ReactNode;
}): ReactNode {
  const { storage } = useServices();
  const [stores] = useState(() => createRecordStores(storage));
  useEffect(() => {
    // Another browser tab may have written while this one was hidden.
    return onEachOpening(() =>
      Object.values(stores).forEach((store) => void store.load()),
    );
  }, [stores]);
  return <StoresContext value={stores}>{children}</StoresContext>;
}

export function useRecordStores(): RecordStores {
  return useProvided(StoresContext);
}

export function useRecords<Name extends RecordName>(
  name: Name,
): Records<RecordNamed<Name>> {
  const store = useRecordStores()[name];
  return useSyncExternalStore(store.subscribe, store.snapshot);
}

/** Changes a record on the rider's behalf, and tells them if that fails. */
export function useChangeRecord<Name extends RecordName>(
  name: Name,
): ChangeRecord<RecordNamed<Name>> {
  const store = useRecordStores()[name];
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
