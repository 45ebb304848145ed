import { put, remove, type Change } from '../records/changes';
import type { RecordOf } from '../records/collections';
import type { LedgerEntry, WelfareEntry } from '../records/ledger';
import {
  LEDGER_COLLECTIONS,
  postingsOf,
  type LedgerKind,
  type LedgerRecord,
  type Postings,
} from './postings';

/** What is needed to write in the book: the time, fresh ids and the order of recording. */
export interface Stamp {
  now: number;
  newId: () => string;
  nextSeq: () => number;
}

/** The entries that a record has in the book. */
export interface Posted {
  ledger: readonly LedgerEntry[];
  welfare: readonly WelfareEntry[];
}

export type Booked<K extends LedgerKind = LedgerKind> = LedgerRecord<K> & Posted;

const NOTHING = { ledger: [], welfare: [] };

/** Writes postings over the `old` entries, whose place in the order of recording they keep. */
export function post(
  postings: Postings,
  { newId, nextSeq }: Stamp,
  old: Posted = NOTHING,
): Change[] {
  const fresh = nextSeq();
  function over<T extends 'ledgerEntries' | 'welfareEntries'>(
    collection: T,
    stored: readonly RecordOf<T>[],
    wanted: readonly Omit<RecordOf<T>, 'id' | 'seq'>[],
    seq = fresh,
  ) {
    return [
      ...wanted.map((fields, at) => {
        const entry = { id: stored[at]?.id ?? newId(), seq, ...fields } as RecordOf<T>;
        return put(collection, entry, stored[at]);
      }),
      ...stored.slice(wanted.length).map(({ id }) => remove(collection, id)),
    ];
  }
  const first = old.ledger[0] ?? old.welfare[0];
  return [
    ...over('ledgerEntries', old.ledger, postings.ledger, first?.seq),
    ...over('welfareEntries', old.welfare, postings.welfare, (old.welfare[0] ?? first)?.seq),
  ];
}

export const unpost = ({ ledger, welfare }: Posted): Change[] => [
  ...ledger.map(({ id }) => remove('ledgerEntries', id)),
  ...welfare.map(({ id }) => remove('welfareEntries', id)),
];

/** Writes a record with all its sides. With `old`, it is an edit. */
export const enter = <K extends LedgerKind>(
  entered: LedgerRecord<K>,
  stamp: Stamp,
  old?: Posted,
): Change[] => [
  put(LEDGER_COLLECTIONS[entered.kind], entered.record, old),
  ...post(postingsOf(entered), stamp, old),
];

/** An edit that also moves the record to the end of the order of recording. */
export const enterAnew = <K extends LedgerKind>(
  entered: LedgerRecord<K>,
  stamp: Stamp,
  old: Posted,
): Change[] => [...unpost(old), ...enter(entered, stamp, NOTHING)];

/** Removes a record with all its sides. */
export const strikeOut = (booked: Booked): Change[] => [
  remove(LEDGER_COLLECTIONS[booked.kind], booked.record.id),
  ...unpost(booked),
];
