import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';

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

export function QueryProvider({
  children,
}: {
  children: ReactNode;
}): ReactNode {
  const [client] = useState(createQueryClient);
  return <QueryClientProvider client={client}>{children}</QueryClientProvider>;
}
