import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { useState, type ReactNode } from 'react';

import { manifestPersistence } from './manifest-query';
import { useUpdateServices } from './use-update-services';

function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        // The default pauses every query while offline, local ones too.
        networkMode: 'always',
        retry: false,
        gcTime: Infinity,
      },
    },
  });
}

/**
 * The active bundle's query waits for the stored manifest, and the first screen
 * for that query, so no journey is ever drawn before its closures are known.
 */
export function QueryProvider({
  children,
}: {
  children: ReactNode;
}): ReactNode {
  const { feed, storage } = useUpdateServices();
  const [client] = useState(createQueryClient);
  const [persistence] = useState(() => feed && manifestPersistence(storage));
  return persistence ? (
    <PersistQueryClientProvider client={client} persistOptions={persistence}>
      {children}
    </PersistQueryClientProvider>
  ) : (
    <QueryClientProvider client={client}>{children}</QueryClientProvider>
  );
}
