import { isUntouchedCopy } from '../db/queries/games';
import { accept } from '../domain/result';
import { transact, type Action } from './context';
import { gameRemoval } from './play';

/** A correction that was only looked at is not worth keeping as a draft. */
export const dropUntouchedCopy: Action<{ copyId: string }> = (context, { copyId }) =>
  transact(context, async () => {
    const { db } = context;
    return accept((await isUntouchedCopy(db, copyId)) ? await gameRemoval(db, copyId) : []);
  });
