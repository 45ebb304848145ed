import type { Account } from '../../domain/ledger/account';
import { paise, type Paise } from '../../domain/money/paise';
import type { Adjustment, LedgerEntry, Payment } from '../../domain/records/ledger';
import type { Db } from '../database';
import { selectNumber, selectRecords, selectRows } from '../read';

/** One for each player, archived ones included. */
export const readAccounts = (db: Db): Promise<Account[]> =>
  selectRows<Account>(
    db,
    `select players.id as playerId, coalesce(balance, 0) as balance, openSince,
       coalesce(settledGames, 0) as settledGames
     from players
     left join balances on balances.playerId = players.id
     left join gameCounts on gameCounts.playerId = players.id`,
  );

export const readBalance = async (db: Db, playerId: string): Promise<Paise> =>
  paise(await selectNumber(db, 'select balance from balances where playerId = ?', [playerId]));

/** The entries recorded since the player's balance was last zero, in the order of recording. */
export const readOpenEntries = (db: Db, playerId: string): Promise<LedgerEntry[]> =>
  selectRecords(
    db,
    'ledgerEntries',
    `select * from ledgerEntries
     where playerId = ? and seq >= (select openSeq from balances where playerId = ?) order by seq`,
    [playerId, playerId],
  );

export const nextLedgerSeq = async (db: Db): Promise<number> =>
  1 + (await selectNumber(db, 'select max(seq) from ledgerEntries'));

const readAgainst = <T extends 'payments' | 'adjustments'>(db: Db, collection: T, gameId: string) =>
  selectRecords(
    db,
    collection,
    `select * from ${collection}
     where id in (select sourceId from ${collection}Against where gameId = ?) order by date, rowid`,
    [gameId],
  );

/** What counts against a game, and so has to be removed before the game can be deleted. */
export async function readBlockers(
  db: Db,
  gameId: string,
): Promise<{ payments: Payment[]; adjustments: Adjustment[] }> {
  const [payments, adjustments] = await Promise.all([
    readAgainst(db, 'payments', gameId),
    readAgainst(db, 'adjustments', gameId),
  ]);
  return { payments, adjustments };
}
