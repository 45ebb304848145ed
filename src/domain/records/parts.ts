import type { BookCollection, RecordOf } from './collections';

/**
 * Long jobs take a book in parts, each of which can be audited and upgraded by itself. A part holds
 * all the records of some owners: games, and entries that belong to no game. A record's owner is the
 * first of these fields that is not null. Collections that list none make up the first part.
 */
export const OWNER_FIELDS: { [T in BookCollection]: (keyof RecordOf<T>)[] } = {
  settings: [],
  players: [],
  groups: [],
  games: ['id'],
  rounds: ['gameId'],
  seatEvents: ['gameId'],
  drafts: ['id'],
  settlements: ['gameId'],
  results: ['gameId'],
  corrections: ['gameId'],
  ledgerEntries: ['gameId', 'sourceId'],
  payments: ['gameId', 'id'],
  adjustments: ['id'],
  expenses: ['id'],
  fundMovements: ['id'],
  welfareEntries: ['gameId', 'sourceId'],
};

/** An engine sizes its young heap by what outlives a collection, which is about one part. */
export const OWNERS_PER_PART = 5;

export type Fields = Record<string, unknown>;

/** A part whose records are unchecked, or of an older format. */
export type RawPart = Record<BookCollection, Fields[]>;

export function recordOf(fields: readonly string[], values: readonly unknown[]): Fields {
  const record: Fields = {};
  const length = Math.min(fields.length, values.length);
  for (let at = 0; at < length; at += 1) record[fields[at]!] = values[at];
  return record;
}
