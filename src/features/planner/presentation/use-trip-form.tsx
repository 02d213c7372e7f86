import {
  createContext,
  useState,
  useSyncExternalStore,
  type ReactNode,
} from 'react';

import { useProvided } from '@/core/use-provided';
import { doorOf, type Door } from '@/features/advice/domain/doors';
import type { Side } from '@/features/advice/domain/end';
import { useFix } from '@/features/location/presentation/use-fix';
import { useBundle } from '@/features/network/presentation/use-bundle';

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

/** What a field holds, as the data and the rider's position have it now. */
export function useDoor(side: Side): Door | null {
  const bundle = useBundle();
  const end = useForm((form) => form[side].end);
  const fix = useFix(end?.kind === 'rider');
  return end && doorOf(bundle, end, fix);
}
