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

/** The cache would otherwise answer a screen that is tried again with the same error. */
export const forgetFailedReads = () =>
  queryClient.removeQueries({
    predicate: ({ state }) => state.status === 'error',
    type: 'inactive',
  });
