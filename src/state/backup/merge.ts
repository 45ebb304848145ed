import type { DeviceContext } from '../../actions/context';
import type { Merge } from '../../domain/correction/merge';
import type { Result } from '../../domain/result';
import { useAction } from '../useAction';
import { loadBackups } from './jobs';
import { begin, jobAtom } from './running';
import { store } from '../session/book';

async function mergeWithProgress(context: DeviceContext, merge: Merge): Promise<Result<void>> {
  const progress = begin('merging');
  try {
    return await (await loadBackups()).mergePlayers(context, merge, progress);
  } finally {
    store.set(jobAtom, null);
  }
}

/** As `useAction`, while the app's root shows the job's progress. */
export const useMergePlayers = () => useAction(mergeWithProgress);
