import { useEffect, useState } from 'react';

import { onStorageGone } from '../../db/storageGone';
import { fetchAhead } from '../../platform/offline';
import { loadBackups } from '../backup/jobs';
import { leaveSample } from './sample';

/** `putOff` lasts until the next write is refused. */
export function useStorageGone() {
  const [loss, setLoss] = useState<'noticed' | 'putOff' | null>(null);
  useEffect(() => {
    // The stored app is erased with the book, and there may be no network to fetch this from.
    fetchAhead(loadBackups);
    // It is the real book that has to be exported.
    return onStorageGone(() => void leaveSample().then(() => setLoss('noticed'), console.error));
  }, []);
  return { loss, putOff: () => setLoss('putOff') };
}
