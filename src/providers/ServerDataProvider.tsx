import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useState, type PropsWithChildren } from 'react';

// `always`: offline, a request must fail with a message and a local save must go ahead.
const createClient = () =>
  new QueryClient({
    defaultOptions: {
      queries: {
        networkMode: 'always',
        refetchOnReconnect: true,
        retry: false,
        staleTime: 5 * 60_000,
      },
      // Nothing keeps a typed password or passcode once its screen has gone.
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });

export function ServerDataProvider({ children }: PropsWithChildren) {
  const [client] = useState(createClient);
  return <QueryClientProvider client={client}>{children}</QueryClientProvider>;
}
