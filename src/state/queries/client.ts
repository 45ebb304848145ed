import { QueryClient } from '@tanstack/react-query';

/** The one cache of what screens read. Only a commit makes a read stale. */
export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      // Reads would otherwise stall offline.
      networkMode: 'always',
      staleTime: Infinity,
      gcTime: 30_000,
      retry: false,
      // A game's log keeps the identity of its records by itself, and comparing long lists is slow.
      structuralSharing: false,
      notifyOnChangeProps: ['data', 'error'],
    },
  },
});
