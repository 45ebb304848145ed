import type { GameLog } from '../domain/game/log';
import { remove } from '../domain/records/changes';
import type { Db } from './database';
import type { DeviceDb } from './device';
import { readGameLog } from './queries/games';
import { findRecord } from './read';

/** The batch that takes an unsettled game out of its book. */
export async function removalOf(db: Db, { game, rounds, seatEvents }: GameLog) {
  const draft = await findRecord(db, 'drafts', game.id);
  return [
    ...rounds.map(({ id }) => remove('rounds', id)),
    ...seatEvents.map(({ id }) => remove('seatEvents', id)),
    ...(draft ? [remove('drafts', game.id)] : []),
    remove('games', game.id),
  ];
}

interface Books {
  device: DeviceDb;
  visit<T>(bookId: string, work: (db: Db) => Promise<T>): Promise<T>;
}

/**
 * Ends a move that was cut short. If the game has arrived, it leaves the book that it came from.
 * Should play have gone on there meanwhile, it leaves the other, and if in both, neither.
 */
export async function finishMove(shelf: Books): Promise<void> {
  const { move, books } = shelf.device.get();
  if (!move) return;
  const places = [move.from, move.to].filter(({ bookId }) => books.some(({ id }) => id === bookId));
  const logs = [];
  for (const { bookId, gameId } of places) {
    logs.push(await shelf.visit(bookId, (db) => readGameLog(db, gameId)));
  }
  const spare = logs.findIndex((log) => log?.game.updatedAt === move.updatedAt);
  const [place, log] = [places[spare], logs[spare]];
  if (logs[0] && logs[1] && place && log) {
    await shelf.visit(place.bookId, (db) =>
      db.write(async (commit) => commit(await removalOf(db, log))),
    );
  }
  await shelf.device.change(() => ({ move: null }));
}
