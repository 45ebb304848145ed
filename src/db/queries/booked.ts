import type { Booked, Posted } from '../../domain/ledger/enter';
import type { Position } from '../../domain/ledger/position';
import {
  LEDGER_COLLECTIONS,
  LEDGER_KINDS,
  type LedgerKind,
  type RecordOfKind,
} from '../../domain/ledger/postings';
import type { Moves } from '../../domain/ledger/preview';
import { changedId, written, type Change } from '../../domain/records/changes';
import type { Db } from '../database';
import { ANY_OF, findByIds, selectRecords } from '../read';
import { readAccounts } from './ledger';
import { readFund } from './welfare';

export async function readBalances(db: Db): Promise<Position> {
  const [accounts, fund] = await Promise.all([readAccounts(db), readFund(db)]);
  return { balances: new Map(accounts.map(({ playerId, balance }) => [playerId, balance])), fund };
}

/** Gives, for any of these records, its entries. */
export async function readPosted(db: Db, records: readonly { id: string }[]) {
  const ids = JSON.stringify(records.map(({ id }) => id));
  const from = async <T extends 'ledgerEntries' | 'welfareEntries'>(collection: T) => {
    const sql = `select * from ${collection} where sourceId ${ANY_OF} order by +rowid`;
    return records.length > 0 ? selectRecords(db, collection, sql, [ids]) : [];
  };
  const [ledger, welfare] = await Promise.all([from('ledgerEntries'), from('welfareEntries')]);
  return (id: string): Posted => ({
    ledger: ledger.filter(({ sourceId }) => sourceId === id),
    welfare: welfare.filter(({ sourceId }) => sourceId === id),
  });
}

/** The records of one kind in which a field has this value, each with its entries. */
export async function readBookedBy<K extends LedgerKind>(
  db: Db,
  kind: K,
  field: keyof RecordOfKind<K> & string,
  value: string,
): Promise<Booked<K>[]> {
  const collection = LEDGER_COLLECTIONS[kind];
  const sql = `select * from ${collection} where ${field} = ?`;
  const records = await selectRecords(db, collection, sql, [value]);
  const postedBy = await readPosted(db, records);
  return records.map((record) => ({ kind, record, ...postedBy(record.id) }));
}

/** A ledger record of any kind, with its entries. */
export async function readBooked(db: Db, id: string): Promise<Booked | undefined> {
  const found = await Promise.all(LEDGER_KINDS.map((kind) => readBookedBy(db, kind, 'id', id)));
  return found.flat()[0];
}

/** The adjustments that were recorded after this place, the oldest first. */
export const readAdjustmentsAfter = (db: Db, seq: number) =>
  selectRecords(
    db,
    'adjustments',
    `select a.* from ledgerEntries e cross join adjustments a on a.id = e.sourceId
     where e.kind = 'adjustment' and e.seq > ? and e.playerId = a.playerId order by e.seq`,
    [seq],
  );

export async function readMoves(db: Db, changes: readonly Change[]): Promise<Moves> {
  function replaced<T extends 'ledgerEntries' | 'welfareEntries'>(collection: T) {
    const stored = changes.filter(
      (change) => change.collection === collection && change.op !== 'create',
    );
    return findByIds(db, collection, stored.map(changedId));
  }
  const [ledger, welfare] = await Promise.all([
    replaced('ledgerEntries'),
    replaced('welfareEntries'),
  ]);
  return {
    added: {
      ledger: written(changes, 'ledgerEntries'),
      welfare: written(changes, 'welfareEntries'),
    },
    taken: { ledger, welfare },
  };
}
