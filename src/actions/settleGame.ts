import { readGameLog } from '../db/queries/games';
import { findRecord } from '../db/read';
import { accept } from '../domain/result';
import * as settlement from '../domain/settlement/settle';
import { ALREADY_DONE, NOT_FOUND, nextStamp, transact, type Action } from './context';
import { draftRemoval } from './play';

export const settleGame: Action<settlement.Confirmation & { gameId: string }> = (context, input) =>
  transact(context, async () => {
    const { db } = context;
    const log = await readGameLog(db, input.gameId);
    if (!log) return NOT_FOUND;
    const isRepeat =
      log.game.state === 'settled' && (await findRecord(db, 'settlements', input.settlementId));
    if (isRepeat) return ALREADY_DONE;
    const settled = settlement.settleGame(log, input, await nextStamp(context));
    if (!settled.ok) return settled;
    return accept([...settled.value, ...(await draftRemoval(db, input.gameId))]);
  });
