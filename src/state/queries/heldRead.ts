import { notifyManager, QueryObserver, skipToken } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

import type { Db } from '../../db/database';
import { queryClient } from './client';
import { defineRead, queryOf } from './read';

/**
 * A small read that nearly every row needs. It is in the cache before any screen is, and all who
 * use it share one observer.
 */
export function holdRead<Value>(run: (db: Db) => Promise<Value>, withNoBook: Value) {
  const read = defineRead({ run });
  const observer = new QueryObserver<{ value: Value }>(queryClient, {
    queryKey: [],
    queryFn: skipToken,
    gcTime: Infinity,
  });
  const subscribe = (listener: () => void) =>
    observer.subscribe(notifyManager.batchCalls(listener));
  subscribe(() => undefined);
  return {
    subscribe,
    get: () => observer.getCurrentResult().data?.value ?? withNoBook,
    /** Reads a book's value, and gives the way to switch to it. */
    async load(db: Db) {
      await queryClient.fetchQuery({ ...queryOf(db, read), gcTime: Infinity });
      return () => observer.setOptions(queryOf(db, read));
    },
  };
}

export const useHeld = <Value>({ subscribe, get }: ReturnType<typeof holdRead<Value>>): Value =>
  useSyncExternalStore(subscribe, get);
