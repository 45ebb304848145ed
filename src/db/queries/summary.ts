import type { Summary } from '../../domain/books/device';
import { outstanding } from '../../domain/ledger/account';
import type { Db } from '../database';
import { findByIds, selectNumber } from '../read';
import { readBackupMark, readFirstUse } from './backupMark';
import { countUnfinishedGames, readUnfinishedGames } from './games';
import { readAccounts } from './ledger';
import { readSettings } from './settings';

const UNFINISHED_GAMES = 3;

export async function readSummary(db: Db): Promise<Summary> {
  const [{ currency }, players, games, accounts, latest, unfinishedCount, mark, firstUse] =
    await Promise.all([
      readSettings(db),
      selectNumber(db, 'select count(*) from players where not archived'),
      selectNumber(db, 'select count(*) from settlements'),
      readAccounts(db),
      readUnfinishedGames(db, UNFINISHED_GAMES),
      countUnfinishedGames(db),
      readBackupMark(db),
      readFirstUse(db),
    ]);
  const seated = await findByIds(
    db,
    'players',
    latest.flatMap((game) => game.playerIds),
  );
  const names = new Map(seated.map(({ id, name }) => [id, name]));
  const unfinished = latest.map(({ id, name, type, correctsId, playerIds, updatedAt }) => {
    const table = playerIds.flatMap((playerId) => names.get(playerId) ?? []);
    return { id, name, type, correctsId, players: table, updatedAt };
  });
  return {
    currency,
    players,
    games,
    ...outstanding(accounts),
    unfinished,
    unfinishedCount,
    mark,
    firstUse,
  };
}
