import { cancellationsIn, type NetEntry } from '../../domain/ledger/against';
import type { Adjustment, LedgerEntry, Payment } from '../../domain/records/ledger';
import type { Db } from '../database';
import { findWhere, selectRecords, selectRows } from '../read';

const readNetEntries = (db: Db, playerId: string) =>
  selectRows<NetEntry>(
    db,
    `select sourceId, gameId, sum(amount) as amount from ledgerEntries where playerId = ?
     group by coalesce(gameId, seq) having sum(amount) <> 0 order by min(seq)`,
    [playerId],
  );

/** For each record, the games that it cancels in the ledgers of these entries' players. */
async function readCancelled(db: Db, entries: readonly Pick<LedgerEntry, 'playerId'>[]) {
  const cancelled = new Map<string, Set<string>>();
  for (const playerId of new Set(entries.map((entry) => entry.playerId))) {
    for (const { sourceId, gameId } of cancellationsIn(await readNetEntries(db, playerId))) {
      cancelled.set(sourceId, (cancelled.get(sourceId) ?? new Set<string>()).add(gameId));
    }
  }
  return cancelled;
}

/** The games that a payment or a write-off is against. An opening balance is against none. */
export async function readAgainst(db: Db, record: Payment | Adjustment): Promise<string[]> {
  if ('gameId' in record && record.gameId) return [record.gameId];
  if ('kind' in record && record.kind === 'opening') return [];
  const sides = await findWhere(db, 'ledgerEntries', { sourceId: record.id });
  return [...((await readCancelled(db, sides)).get(record.id) ?? [])];
}

/** What is against a game, and so blocks its deletion, each with how many games it is against. */
export async function readBlockers(db: Db, gameId: string) {
  const entries = await findWhere(db, 'ledgerEntries', { gameId });
  const cancelling = [...(await readCancelled(db, entries))].filter(([, ids]) => ids.has(gameId));
  const ids = [...entries.map((entry) => entry.sourceId), ...cancelling.map(([id]) => id)];
  async function among<T extends 'payments' | 'adjustments'>(collection: T) {
    const sql = `select * from ${collection}
      where id in (select value from json_each(?)) order by date, rowid`;
    const records = await selectRecords(db, collection, sql, [JSON.stringify(ids)]);
    const counted = records.map(async (record) => ({
      ...record,
      games: (await readAgainst(db, record)).length,
    }));
    return (await Promise.all(counted)).filter(({ games }) => games > 0);
  }
  return { payments: await among('payments'), adjustments: await among('adjustments') };
}
