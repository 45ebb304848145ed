import type { RecordOf, Collection } from '../domain/records/collections';
import type { Row, SqlValue } from './connection';
import { StorageError } from './storageError';

type Stored<V> = [V] extends [string]
  ? 'string'
  : [V] extends [number]
    ? 'number'
    : [V] extends [boolean]
      ? 'boolean'
      : 'json';
type KindOf<V> = null extends V ? `${Stored<NonNullable<V>>}?` : Stored<V>;
type Columns = {
  [T in Collection]: { [F in Exclude<keyof RecordOf<T>, 'id'>]: KindOf<RecordOf<T>[F]> };
};

/** Tables and columns are named as in the records. A line that disagrees with them won't compile. */
const COLUMNS = {
  settings: {
    currency: 'string',
    defaults: 'json',
    cashBoxUpiId: 'string?',
    cashBoxPayTo: 'string?',
    language: 'string?',
  },
  players: {
    name: 'string',
    archived: 'boolean',
    upiId: 'string?',
    payTo: 'string?',
    mergedIntoId: 'string?',
    createdAt: 'number',
  },
  groups: { name: 'string', playerIds: 'json', rules: 'json' },
  games: {
    kind: 'string',
    seq: 'number',
    day: 'string',
    name: 'string?',
    type: 'string?',
    state: 'string',
    playerIds: 'json',
    firstDealerId: 'string?',
    chosenDealer: 'json?',
    groupId: 'string?',
    rules: 'json?',
    reopened: 'boolean',
    backdated: 'boolean',
    alreadyPaid: 'boolean',
    voided: 'boolean',
    correctsId: 'string?',
    reseated: 'json',
    winnerIds: 'json',
    startedAt: 'number',
    endedAt: 'number?',
    updatedAt: 'number',
  },
  rounds: {
    gameId: 'string',
    index: 'number',
    scores: 'json',
    kinds: 'json',
    edited: 'boolean',
    createdAt: 'number',
  },
  seatEvents: {
    gameId: 'string',
    playerId: 'string',
    kind: 'string',
    roundIndex: 'number',
    order: 'number',
    newScore: 'number',
    amount: 'number',
    createdAt: 'number',
  },
  drafts: { roundId: 'string', entries: 'json' },
  settlements: {
    gameId: 'string',
    method: 'string',
    pot: 'number',
    welfareAmount: 'number',
    welfareRounding: 'number',
    lines: 'json',
    settledAt: 'number',
  },
  results: {
    gameId: 'string',
    playerId: 'string',
    type: 'string?',
    day: 'string',
    gameSeq: 'number',
    rank: 'number',
    won: 'boolean',
    net: 'number',
    roundsPlayed: 'number',
    pointsScored: 'number',
    drops: 'number',
    reentries: 'number',
    reentryCost: 'number',
    payout: 'number',
  },
  corrections: {
    gameId: 'string',
    order: 'number',
    day: 'string',
    gameDay: 'string',
    alterations: 'json',
    differences: 'json',
    welfareDifference: 'number',
  },
  ledgerEntries: {
    seq: 'number',
    playerId: 'string',
    kind: 'string',
    sourceId: 'string',
    gameId: 'string?',
    amount: 'number',
    day: 'string',
    gameDay: 'string?',
    isOpening: 'boolean',
    note: 'string',
  },
  payments: {
    fromId: 'string?',
    toId: 'string?',
    amount: 'number',
    advance: 'number',
    method: 'string',
    gameId: 'string?',
    day: 'string',
    note: 'string',
  },
  adjustments: {
    kind: 'string',
    playerId: 'string',
    amount: 'number',
    bearerId: 'string?',
    reversesId: 'string?',
    reason: 'string',
    day: 'string',
  },
  expenses: {
    payerId: 'string?',
    amount: 'number',
    shares: 'json',
    reason: 'string',
    day: 'string',
  },
  fundMovements: { kind: 'string', amount: 'number', reason: 'string', day: 'string' },
  welfareEntries: {
    seq: 'number',
    kind: 'string',
    gameId: 'string?',
    sourceId: 'string',
    amount: 'number',
    reason: 'string',
    day: 'string',
  },
  covers: { bookId: 'string', name: 'string?', isPutAway: 'boolean' },
  backupMarks: { at: 'number?', changes: 'number', savedChanges: 'number', hasOwnWork: 'boolean' },
  settleUpPlans: { playerIds: 'json', afterSeq: 'number', transfers: 'json' },
  sheetImports: {
    at: 'number',
    firstDay: 'string',
    lastDay: 'string',
    counts: 'json',
    people: 'json',
    recordIds: 'json',
  },
} satisfies Columns;

export interface Column {
  name: string;
  type: 'string' | 'number' | 'boolean' | 'json';
  isOptional: boolean;
}

export const COLLECTIONS = Object.keys(COLUMNS) as Collection[];

/** Each collection's columns, the id first. */
export const COLUMNS_OF = Object.fromEntries(
  COLLECTIONS.map((collection) => [
    collection,
    Object.entries({ id: 'string', ...COLUMNS[collection] }).map(([name, kind]) => ({
      name,
      type: kind.replace('?', ''),
      isOptional: kind.endsWith('?'),
    })),
  ]),
) as Record<Collection, Column[]>;

export function toStored(type: Column['type'], value: unknown): SqlValue {
  if (value === null) return null;
  if (type === 'json') return JSON.stringify(value);
  return type === 'boolean' ? Number(value) : (value as SqlValue);
}

export function toRow<T extends Collection>(collection: T, record: RecordOf<T>): Row {
  const row: Row = {};
  for (const { name, type } of COLUMNS_OF[collection]) {
    row[name] = toStored(type, (record as Record<string, unknown>)[name]);
  }
  return row;
}

export function toRecord<T extends Collection>(collection: T, row: Row): RecordOf<T> {
  const record: Record<string, unknown> = {};
  for (const { name, type } of COLUMNS_OF[collection]) {
    const value = row[name];
    if (value === null) record[name] = null;
    else if (type === 'json') record[name] = parseStored(value as string);
    else record[name] = type === 'boolean' ? value === 1 : value;
  }
  return record as RecordOf<T>;
}

export function parseStored(json: string): unknown {
  try {
    return JSON.parse(json);
  } catch (cause) {
    throw new StorageError('damaged', 'A stored record cannot be read', cause);
  }
}
