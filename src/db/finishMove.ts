import { logChanges } from '../domain/game/logChanges';
import { remove } from '../domain/records/changes';
import type { Db } from './database';
import type { DeviceDb } from './device';
import { readGameLog } from './queries/games';
import { findRecord } from './read';

/** Whether it went: a game that has changed since `updatedAt` stays. */
const removeUnchanged = (db: Db, gameId: string, updatedAt: number) =>
  db.write(async (commit) => {
    const log = await readGameLog(db, gameId);
    if (log?.game.updatedAt !== updatedAt) return false;
    const draft = await findRecord(db, 'drafts', gameId);
    await commit([...logChanges(log, null), ...(draft ? [remove('drafts', gameId)] : [])]);
    return true;
  });

interface Books {
  device: DeviceDb;
  visit<T>(bookId: string, work: (db: Db) => Promise<T>): Promise<T>;
}

/**
 * Ends the move that the device has noted. If the game has arrived, it leaves the book that it came
 * from. Should play have gone on there meanwhile, it leaves the other, and if in both, neither.
 */
export async function finishMove(shelf: Books): Promise<void> {
  const { move, books } = shelf.device.get();
  if (!move) return;
  const { from, to, updatedAt } = move;
  const isAt = ({ bookId, gameId }: typeof from) =>
    books.some(({ id }) => id === bookId) &&
    shelf.visit(bookId, (db) => findRecord(db, 'games', gameId));
  const leaves = ({ bookId, gameId }: typeof from) =>
    shelf.visit(bookId, (db) => removeUnchanged(db, gameId, updatedAt));

  if ((await isAt(to)) && (await isAt(from)) && !(await leaves(from))) await leaves(to);
  await shelf.device.change(() => ({ move: null }));
}
