import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState, type ReactNode } from 'react';

/** A call fails at once when offline, and the screen offers the retry. */
const REQUEST_OPTIONS = { networkMode: 'always', retry: false } as const;

/** Owns a React Query cache that is dropped on unmount, so nothing in it outlives a wipe. */
export function QueryScope({ children }: { children: ReactNode }) {
  const [queryClient] = useState(
    () =>
      new QueryClient({
        defaultOptions: {
          queries: REQUEST_OPTIONS,
          mutations: { ...REQUEST_OPTIONS, gcTime: 0 },
        },
      }),
  );
  useEffect(() => () => queryClient.clear(), [queryClient]);
  return (
    <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
  );
}
