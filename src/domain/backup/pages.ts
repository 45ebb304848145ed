import * as v from 'valibot';

import { BOOK_COLLECTIONS, emptyBook } from '../records/collections';
import { isId } from '../records/fields';
import type { Fields, RawPart } from '../records/parts';

/**
 * Some of a collection's records, each as a list of values. Naming fields once a page, and players
 * once a game, halves the text that a phone has to compress.
 */
export const PageSchema = v.object({
  /** Pages in a row that have the same number make up one part of the book. */
  part: v.optional(v.unknown()),
  table: v.picklist(BOOK_COLLECTIONS),
  fields: v.array(v.string()),
  rows: v.custom<unknown[][]>((rows) => Array.isArray(rows) && rows.every(Array.isArray)),
});
export type Page = v.InferOutput<typeof PageSchema>;

type Convert = (values: unknown, seats: readonly string[]) => unknown;

function withRounds(part: RawPart, convert: Convert): RawPart {
  const seatsOf = new Map(
    part.games.map(({ id, playerIds }) => [
      id,
      Array.isArray(playerIds) ? playerIds.filter(isId) : [],
    ]),
  );
  const rounds = part.rounds.map((round) => {
    const seats = seatsOf.get(round.gameId) ?? [];
    return { ...round, scores: convert(round.scores, seats), kinds: convert(round.kinds, seats) };
  });
  return { ...part, rounds };
}

/** A map that names someone with no seat stays a map, so that a rescue file loses nothing. */
const bySeat: Convert = (values, seats) => {
  const map: Fields = Object(values);
  const fits = Object.keys(map).every((playerId) => seats.includes(playerId));
  return fits ? seats.map((playerId) => map[playerId] ?? null) : values;
};

/** A value that has no seat is kept, so that it is refused. */
const byPlayer: Convert = (values, seats) => {
  if (!Array.isArray(values)) return Object.keys(values ?? {}).every(isId) ? values : null;
  const map: Fields = {};
  values.forEach((value, seat) => {
    if (value !== null) map[seats[seat] ?? `seat-${seat}`] = value;
  });
  return map;
};

export function toPages(part: RawPart, place: number): Page[] {
  const seated = withRounds(part, bySeat);
  return BOOK_COLLECTIONS.flatMap((table) => {
    const fields = Object.keys(seated[table][0] ?? {});
    const rows = seated[table].map((record) => fields.map((field) => record[field]));
    return rows.length > 0 ? [{ part: place, table, fields, rows }] : [];
  });
}

export function fromPages(pages: readonly Page[]): RawPart {
  const part: RawPart = emptyBook();
  for (const { table, fields, rows } of pages) {
    // A name such as `__proto__` must not reach an object.
    const names = fields.map((field) => (isId(field) ? field : ''));
    for (const row of rows) {
      const record: Fields = {};
      const length = Math.min(row.length, names.length);
      for (let at = 0; at < length; at += 1) record[names[at]!] = row[at];
      part[table].push(record);
    }
  }
  return withRounds(part, byPlayer);
}
