import { notifyManager, type Query } from '@tanstack/react-query';

import type { Committed, Db } from '../../db/database';
import { queryClient } from './client';

let refreshed = Promise.resolve();

// Screens hear of a commit only once all its reads are back, so no two figures on one disagree.
notifyManager.setScheduler((notify) => void refreshed.then(notify));

async function refresh(db: Db, changes: Committed) {
  const predicate = ({ meta, state }: Query) =>
    meta?.db === db &&
    (changes === 'everything' ||
      state.status === 'error' ||
      changes.some(({ collection }) => meta.touched.has(collection)));
  // A first read that began before the commit would otherwise be taken for fresh.
  await queryClient.cancelQueries({ predicate });
  await queryClient.invalidateQueries({ predicate });
}

/** Makes each commit wait until the screens in reach have read it. Gives the way to stop that. */
export function followCommits(db: Db): () => void {
  const stop = db.onCommit((changes) => (refreshed = refreshed.then(() => refresh(db, changes))));
  return () => {
    stop();
    queryClient.removeQueries({ predicate: ({ meta }) => meta?.db === db });
  };
}
