import { counterparts, type NetEntry } from '../../domain/ledger/against';
import type { LedgerRecord } from '../../domain/ledger/postings';
import type { Db } from '../database';
import { selectNumber, selectRecords, selectRows } from '../read';

const NET_ENTRIES =
  'select playerId, seq, sourceId, gameId, sum(amount) as amount from ledgerEntries';

const FIRST_REACH = 16;

/** The entries that this one cancels, or those that cancel it. It reads no further than they lie. */
async function readCounterparts(
  db: Db,
  entry: NetEntry,
  side: 'earlier' | 'later',
): Promise<NetEntry[]> {
  const { playerId, seq, amount } = entry;
  const after = await selectNumber(
    db,
    `select balance - (select coalesce(sum(amount), 0) from ledgerEntries where playerId = ? and seq > ?)
     from balances where playerId = ?`,
    [playerId, seq, playerId],
  );
  const isLater = side === 'later';
  const balance = isLater ? after : after - amount;
  if (Math.sign(balance) !== Math.sign(isLater ? amount : -amount)) return [];

  const sql = `${NET_ENTRIES} where playerId = ? and seq ${isLater ? '>' : '<'} ?
    group by seq having sign(sum(amount)) = ? order by seq ${isLater ? 'asc' : 'desc'} limit ?`;
  for (let reach = FIRST_REACH; ; reach *= 8) {
    const others = await selectRows<NetEntry>(db, sql, [playerId, seq, -Math.sign(amount), reach]);
    const { met, isWhole } = counterparts(entry, balance, others);
    if (isWhole || others.length < reach) return met;
  }
}

async function readAllCounterparts(
  db: Db,
  field: 'sourceId' | 'gameId',
  id: string,
  side: 'earlier' | 'later',
) {
  const sql = `${NET_ENTRIES} where ${field} = ? group by +playerId, seq having sum(amount) <> 0`;
  const entries = await selectRows<NetEntry>(db, sql, [id]);
  return (await Promise.all(entries.map((entry) => readCounterparts(db, entry, side)))).flat();
}

/** The games that a payment or a write-off is against. No other record is against any. */
export async function readAgainst(db: Db, { kind, record }: LedgerRecord): Promise<string[]> {
  if (kind === 'payment' && record.gameId) return [record.gameId];
  if (kind !== 'payment' && !(kind === 'adjustment' && record.kind === 'writeOff')) return [];
  const cancelled = await readAllCounterparts(db, 'sourceId', record.id, 'earlier');
  return [...new Set(cancelled.reverse().flatMap(({ gameId }) => gameId ?? []))];
}

/** The payments that are against a game, and so block its deletion. */
export async function readPaymentsAgainst(db: Db, gameId: string) {
  const cancelling = await readAllCounterparts(db, 'gameId', gameId, 'later');
  const ids = cancelling.flatMap((entry) => (entry.gameId ? [] : [entry.sourceId]));
  return selectRecords(
    db,
    'payments',
    `select * from payments where gameId = ? or id in (select value from json_each(?))
     order by day, rowid`,
    [gameId, JSON.stringify(ids)],
  );
}

/** Those payments, each with how many games it is against. */
export const readBlockers = async (db: Db, gameId: string) =>
  Promise.all(
    (await readPaymentsAgainst(db, gameId)).map(async (record) => ({
      ...record,
      games: (await readAgainst(db, { kind: 'payment', record })).length,
    })),
  );
