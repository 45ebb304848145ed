import type { LedgerRecord } from '../../domain/ledger/postings';
import type { LedgerEntry } from '../../domain/records/ledger';
import type { Db } from '../database';
import { ANY_OF, selectRecords, selectRows } from '../read';

/** Only a game's entries and a correction's have a `gameId`. */
type Counterpart = Pick<LedgerEntry, 'sourceId' | 'gameId'> & { ofId: string };

/**
 * An entry here is all that a player has at one place in the order of recording, so a game's is
 * less its paid-now payment. Each cancels the oldest uncancelled ones of the other sign, so a balance
 * is always the newest entries of its sign. An entry therefore meets the far end of the balance
 * beside it: it cancels the oldest part of the one before it, and the last part of the one after it
 * cancels it. SQLite walks the other sign's entries from the nearest on, and stops there.
 */
function counterpartsSql(field: 'sourceId' | 'gameId', side: 'earlier' | 'later') {
  const isLater = side === 'later';
  const firstToReach = (least: string) => `(
    select seq from (
      select seq, sum(sum(amount)) over (
        order by seq ${isLater ? 'asc' : 'desc'} rows unbounded preceding
      ) as reached
      from ledgerEntries where playerId = placed.playerId and seq ${isLater ? '>' : '<'} placed.seq
      group by seq having sign(sum(amount)) = -sign(placed.net)
    ) where abs(reached) >= ${least} limit 1)`;
  return `
    with own as materialized (
      select ${field} as ofId, playerId, seq, sum(amount) as net from ledgerEntries
      where ${field} ${ANY_OF} group by ofId, playerId, seq having net <> 0
    ), placed as materialized (
      select own.*, balance - ${isLater ? 0 : 'net'} - (
        select coalesce(sum(amount), 0) from ledgerEntries
        where playerId = own.playerId and seq > own.seq
      ) as beside from own cross join balances using (playerId)
    ), spans as materialized (
      select *, ${firstToReach('abs(beside) - abs(net) + 1')} as near,
        ${firstToReach('abs(beside)')} as far
      from placed where sign(beside) = sign(${isLater ? 'net' : '-net'})
    )
    select ofId, sourceId, gameId from spans cross join ledgerEntries e indexed by ledgerByPlayer
    where e.playerId = spans.playerId
      and e.seq between ${isLater ? `near and coalesce(far, ${Number.MAX_SAFE_INTEGER})` : 'far and near'}
    group by ofId, e.playerId, spans.seq, e.seq having sign(sum(amount)) = -sign(net)`;
}

const CANCELLED_BY_RECORDS = counterpartsSql('sourceId', 'earlier');
const CANCELLING_GAMES = counterpartsSql('gameId', 'later');

/** Gives, for any of these records, the games that it cancels. */
async function readGamesCancelled(db: Db, recordIds: string[]) {
  const found =
    recordIds.length > 0
      ? await selectRows<Counterpart>(db, CANCELLED_BY_RECORDS, [JSON.stringify(recordIds)])
      : [];
  return (id: string) => [
    ...new Set(found.flatMap(({ ofId, gameId }) => (ofId === id && gameId ? gameId : []))),
  ];
}

/** The games that a payment or a write-off is against. No other record is against any. */
export async function readAgainst(db: Db, { kind, record }: LedgerRecord): Promise<string[]> {
  if (kind === 'payment' && record.gameId) return [record.gameId];
  if (kind !== 'payment' && !(kind === 'adjustment' && record.kind === 'writeOff')) return [];
  return (await readGamesCancelled(db, [record.id]))(record.id);
}

/** The payments that are against a game, and so block its deletion. */
export const readPaymentsAgainst = (db: Db, gameId: string) =>
  selectRecords(
    db,
    'payments',
    `select * from payments
     where gameId = ? or id in (select sourceId from (${CANCELLING_GAMES}) where gameId is null)
     order by day, rowid`,
    [gameId, JSON.stringify([gameId])],
  );

/** Those payments, each with how many games it is against. */
export async function readBlockers(db: Db, gameId: string) {
  const payments = await readPaymentsAgainst(db, gameId);
  const paidLater = payments.flatMap((payment) => (payment.gameId ? [] : payment.id));
  const gamesOf = await readGamesCancelled(db, paidLater);
  return payments.map((payment) => ({
    ...payment,
    games: payment.gameId ? 1 : gamesOf(payment.id).length,
  }));
}
