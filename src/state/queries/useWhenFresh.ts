import { useCallback, useEffect, useReducer } from 'react';
import useLatestCallback from 'use-latest-callback';

import { useActionContext } from '../session/book';

/** Gives a way to run `act` once every write under way is on the screen, with the figures of then. */
export function useWhenFresh(act: () => unknown): () => void {
  const { db } = useActionContext();
  const latest = useLatestCallback(act);
  const [requests, request] = useReducer((count: number) => count + 1, 0);
  useEffect(() => {
    if (requests > 0) latest();
  }, [requests, latest]);
  return useCallback(() => void db.write(async () => undefined).then(request), [db]);
}
