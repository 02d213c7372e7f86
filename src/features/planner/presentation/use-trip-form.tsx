import {
  createContext,
  useMemo,
  useState,
  useSyncExternalStore,
  type ReactNode,
} from 'react';

import { useProvided } from '@/core/use-provided';
import type { Side } from '@/features/advice/domain/end';
import { useBundle } from '@/features/network/presentation/use-bundle';
import type { Found } from '@/features/search/domain/found';

import { foundAt } from '../domain/trip-end';
import { BLANK_FORM, type TripForm } from '../domain/trip-form';

/** Outside React's state, so that a key redraws only the field that it is typed in. */
interface FormStore {
  read(): TripForm;
  edit(change: (form: TripForm) => TripForm): void;
  subscribe(listener: () => void): () => void;
}

function createFormStore(): FormStore {
  let form = BLANK_FORM;
  const listeners = new Set<() => void>();
  return {
    read: () => form,
    edit(change) {
      form = change(form);
      listeners.forEach((listener) => listener());
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

const FormContext = createContext<FormStore | null>(null);

export function PlannerProvider({
  children,
}: {
  children: ReactNode;
}): ReactNode {
  const [store] = useState(createFormStore);
  return <FormContext value={store}>{children}</FormContext>;
}

export function useFormStore(): FormStore {
  return useProvided(FormContext);
}

export function useForm<Part>(partOf: (form: TripForm) => Part): Part {
  const { subscribe, read } = useFormStore();
  return useSyncExternalStore(subscribe, () => partOf(read()));
}

/** The station or place that a field holds. */
export function useFound(side: Side): Found | null {
  const bundle = useBundle();
  const end = useForm((form) => form[side].end);
  return useMemo(() => foundAt(bundle, end), [bundle, end]);
}
