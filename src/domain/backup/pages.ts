import * as v from 'valibot';

import type { Game, Round } from '../records/game';
import {
  BOOK_COLLECTIONS,
  SCHEMAS,
  type BookCollection,
  type RecordOf,
} from '../records/collections';

/**
 * Some of a table's records, each as a list of values. Naming fields once a page, and players once
 * a game, halves the text that a phone has to compress.
 */
export const PageSchema = v.object({
  table: v.picklist(BOOK_COLLECTIONS),
  fields: v.array(v.string()),
  rows: v.custom<unknown[][]>((rows) => Array.isArray(rows) && rows.every(Array.isArray)),
});
export type Page = v.InferOutput<typeof PageSchema>;

type Fields = Record<string, unknown>;

/** A game's players, in seat order. */
export type SeatsOf = (gameId: unknown) => readonly string[];

export function seatsOf(games: readonly Game[]): SeatsOf {
  const seats = new Map<unknown, string[]>(games.map(({ id, playerIds }) => [id, playerIds]));
  return (gameId) => seats.get(gameId) ?? [];
}

const fieldsOf = (collection: BookCollection) => Object.keys(SCHEMAS[collection].entries);

function bySeat(round: Round, seats: readonly string[]): Fields {
  const scores = seats.map((playerId) => round.scores[playerId] ?? null);
  const kinds = seats.map((playerId) => round.kinds[playerId] ?? null);
  return { ...round, scores, kinds };
}

/** Gives null for what is no list, and keeps a value that has no seat, so that both are refused. */
function byPlayer(values: unknown, seats: readonly string[]): Fields | null {
  if (!Array.isArray(values)) return null;
  const map: Fields = {};
  values.forEach((value, seat) => {
    if (value !== null) map[seats[seat] ?? `seat-${seat}`] = value;
  });
  return map;
}

export function toPage(
  collection: BookCollection,
  records: RecordOf<BookCollection>[],
  seats: SeatsOf,
): Page {
  const fields = fieldsOf(collection);
  const rows = records.map((record) => {
    const values: Fields = 'scores' in record ? bySeat(record, seats(record.gameId)) : record;
    return fields.map((field) => values[field]);
  });
  return { table: collection, fields, rows };
}

/** The records of a page, which have yet to be checked. */
export function recordsOf({ table: collection, fields, rows }: Page, seats: SeatsOf): Fields[] {
  const known = fieldsOf(collection);
  const places = known.map((field) => fields.indexOf(field));
  return rows.map((row) => {
    const record: Fields = {};
    known.forEach((field, at) => (record[field] = row[places[at] ?? -1]));
    if (collection === 'rounds') {
      const playerIds = seats(record.gameId);
      record.scores = byPlayer(record.scores, playerIds);
      record.kinds = byPlayer(record.kinds, playerIds);
    }
    return record;
  });
}
