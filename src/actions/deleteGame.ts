import { readPaymentsAgainst } from '../db/queries/against';
import { readPosted } from '../db/queries/booked';
import { readGameRecords } from '../db/queries/gameRecords';
import { readCopyOf } from '../db/queries/games';
import { findRecord } from '../db/read';
import { entriesOfGame, unsettle } from '../domain/correction/gameRecords';
import { isUnfinished, wrongState } from '../domain/game/revise';
import { strikeOut } from '../domain/ledger/enter';
import { accept, refuse } from '../domain/result';
import { ALREADY_DONE, nextStamp, previewable } from './context';
import { gameRemoval } from './play';
import { withReversals } from './reversals';

interface Deletion {
  gameId: string;
  /** Removes the payments against it too, as payments that never happened. */
  withPayments?: boolean;
}

/** Deletes a settled or discarded game, and reverses all that it put in the book. */
export const deleteGame = previewable<Deletion>(async (context, { gameId, withPayments }) => {
  const { db } = context;
  const game = await findRecord(db, 'games', gameId);
  if (!game) return ALREADY_DONE;
  if (isUnfinished(game)) return wrongState(game);
  const [changes, gameRecords, payments, copy] = await Promise.all([
    gameRemoval(db, gameId),
    readGameRecords(db, gameId),
    readPaymentsAgainst(db, gameId),
    readCopyOf(db, gameId),
  ]);
  if (!gameRecords) return accept(changes);
  if (payments.length > 0 && !withPayments) {
    return refuse({ code: 'gameHasPayments', paymentIds: payments.map(({ id }) => id) });
  }

  changes.push(...unsettle(gameRecords), ...(copy ? await gameRemoval(db, copy.id) : []));
  const postedBy = await readPosted(db, payments);
  for (const record of payments) {
    changes.push(...strikeOut({ kind: 'payment', record, ...postedBy(record.id) }));
  }
  return withReversals(db, changes, entriesOfGame(gameRecords), await nextStamp(context));
});
