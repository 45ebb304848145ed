import type { Db } from '../db/database';
import { finishMove } from '../db/finishMove';
import { nextGameSeq, readGameLog } from '../db/queries/games';
import { readPlayers } from '../db/queries/people';
import { findByIds, findRecord } from '../db/read';
import { arrivalOf } from '../domain/books/move';
import { isCopy, isUnfinished } from '../domain/game/revise';
import { accept, refuse, type Result } from '../domain/result';
import { NOT_FOUND, type DeviceAction, type DeviceContext } from './context';

interface Move {
  gameId: string;
  toBookId: string;
}

/** Gives the game's address in the other book. */
async function copyInto(
  target: Db,
  { db, shelf, bookId, now, newId }: DeviceContext,
  { gameId, toBookId }: Move,
): Promise<Result<string>> {
  const log = await readGameLog(db, gameId);
  if (!log) return NOT_FOUND;
  const { state, playerIds, updatedAt } = log.game;
  if (isCopy(log.game)) return refuse({ code: 'wrongState', state: 'settled' });
  if (!isUnfinished(log.game)) return refuse({ code: 'wrongState', state });
  const draft = await findRecord(db, 'drafts', gameId);
  const table = await findByIds(db, 'players', playerIds);

  return target.write(async (commit) => {
    const to = { bookId: toBookId, gameId: newId() };
    const [seq, players] = await Promise.all([nextGameSeq(target), readPlayers(target)]);
    const arrival = arrivalOf({ log, draft, table }, { ...to, seq, players, now: now(), newId });
    if (!arrival.ok) return arrival;
    await shelf.device.change(() => ({ move: { from: { bookId, gameId }, to, updatedAt } }));
    await commit(arrival.value);
    return accept(`/game/${to.gameId}${state === 'ended' ? '/settlement' : ''}`);
  });
}

/**
 * Moves an unsettled game to another book, and opens it there. No commit can span two books, so the
 * device notes the move first. Once the copy is in, the move stands, and a later start can finish it.
 */
export const moveGame: DeviceAction<Move> = async (context, move) => {
  const { db, shelf, bookId } = context;
  if (move.toBookId === bookId) return accept(undefined);
  await finishMove(shelf);
  return shelf.visit(move.toBookId, async (target) => {
    try {
      const address = await db.write(() => copyInto(target, context, move));
      return address.ok ? accept(await shelf.switchTo(move.toBookId, address.value)) : address;
    } finally {
      await finishMove(shelf).catch(() => undefined);
    }
  });
};
