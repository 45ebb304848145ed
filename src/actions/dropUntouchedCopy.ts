import { readGameLog } from '../db/queries/games';
import { findRecord } from '../db/read';
import { alterationsOfGame, alterationsOfPlay } from '../domain/correction/alterations';
import { accept } from '../domain/result';
import { ALREADY_DONE, transact, type Action } from './context';
import { gameRemoval } from './play';

/** A correction that was only looked at is not worth keeping as a draft. */
export const dropUntouchedCopy: Action<{ copyId: string }> = (context, { copyId }) =>
  transact(context, async () => {
    const { db } = context;
    const copy = await readGameLog(db, copyId);
    const settled = copy?.game.correctsId && (await readGameLog(db, copy.game.correctsId));
    if (!settled || (await findRecord(db, 'drafts', copyId))) return ALREADY_DONE;
    const alterations = [
      ...alterationsOfGame({ ...settled.game, voided: false }, copy.game),
      ...alterationsOfPlay(settled, copy),
    ];
    return accept(alterations.length === 0 ? await gameRemoval(db, copyId) : []);
  });
