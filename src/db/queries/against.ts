import { cancellationsIn, type Cancellation, type NetEntry } from '../../domain/ledger/against';
import type { RecordOf } from '../../domain/records/collections';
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

/** Folds each player's ledger once, however often it is asked about. */
function ledgersOf(db: Db) {
  const folded = new Map<string, Cancellation[]>();
  return async function cancellationsOf(entries: readonly LedgerEntry[]) {
    const playerIds = [...new Set(entries.map((entry) => entry.playerId))];
    for (const playerId of playerIds.filter((id) => !folded.has(id))) {
      folded.set(playerId, cancellationsIn(await readNetEntries(db, playerId)));
    }
    return playerIds.flatMap((playerId) => folded.get(playerId) ?? []);
  };
}

/** The games that a payment or a write-off is against. An opening balance is against none. */
export async function readAgainst(
  db: Db,
  record: Payment | Adjustment,
  cancellationsOf = ledgersOf(db),
): Promise<string[]> {
  if ('gameId' in record && record.gameId) return [record.gameId];
  if ('kind' in record && record.kind === 'opening') return [];
  const all = await cancellationsOf(await findWhere(db, 'ledgerEntries', { sourceId: record.id }));
  return [
    ...new Set(all.flatMap(({ sourceId, gameId }) => (sourceId === record.id ? gameId : []))),
  ];
}

/** What is against a game, and so blocks its deletion, each with how many games it is against. */
export async function readBlockers(db: Db, gameId: string) {
  const cancellationsOf = ledgersOf(db);
  const entries = await findWhere(db, 'ledgerEntries', { gameId });
  const cancelling = (await cancellationsOf(entries)).filter((one) => one.gameId === gameId);
  const ids = JSON.stringify([...entries, ...cancelling].map(({ sourceId }) => sourceId));

  async function among<T extends 'payments' | 'adjustments'>(collection: T) {
    const sql = `select * from ${collection}
      where id in (select value from json_each(?)) order by date, rowid`;
    const blockers: (RecordOf<T> & { games: number })[] = [];
    for (const record of await selectRecords(db, collection, sql, [ids])) {
      const games = (await readAgainst(db, record, cancellationsOf)).length;
      if (games > 0) blockers.push({ ...record, games });
    }
    return blockers;
  }
  return { payments: await among('payments'), adjustments: await among('adjustments') };
}
