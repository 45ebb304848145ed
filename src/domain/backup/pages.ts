import * as v from 'valibot';

import { BOOK_COLLECTIONS, emptyBook } from '../records/collections';
import { isId, wholeNumber } from '../records/fields';
import { recordOf, type Fields, type RawPart } from '../records/parts';

/**
 * Some of a collection's records, each as a list of values. Naming fields once a page, and players
 * once a game, halves the text that a phone has to compress.
 */
export const PageSchema = v.object({
  /** Its place in the file's list of books. */
  book: v.optional(wholeNumber(0), 0),
  /** Pages in a row that have the same number make up one part of the book. */
  part: v.optional(v.unknown()),
  table: v.picklist(BOOK_COLLECTIONS),
  fields: v.array(v.string()),
  rows: v.custom<unknown[][]>((rows) => Array.isArray(rows) && rows.every(Array.isArray)),
});
export type Page = v.InferOutput<typeof PageSchema>;

/** Each game's players, in seat order. */
function seatsIn({ games }: RawPart): (round: Fields) => string[] {
  const seats = new Map(games.map(({ id, playerIds }) => [id, [playerIds].flat().filter(isId)]));
  return ({ gameId }) => seats.get(gameId) ?? [];
}

/** A map that names someone with no seat stays a map, so that a rescue file loses nothing. */
function bySeat(values: unknown, seats: string[]): unknown {
  const map: Fields = Object(values);
  const list = seats.map((playerId) => map[playerId] ?? null);
  const seated = list.reduce((count: number, value) => (value === null ? count : count + 1), 0);
  return seated === Object.keys(map).length ? list : values;
}

/** A value that has no seat is kept, so that it is refused. */
function byPlayer(values: unknown, seats: string[]): unknown {
  if (!Array.isArray(values)) return Object.keys(values ?? {}).every(isId) ? values : null;
  const map: Fields = {};
  values.forEach((value, seat) => {
    if (value !== null) map[seats[seat] ?? `seat-${seat}`] = value;
  });
  return map;
}

const SEATED = ['scores', 'kinds'];

export function toPages(part: RawPart, place: number, book = 0): Page[] {
  const seatsOf = seatsIn(part);
  return BOOK_COLLECTIONS.flatMap((table) => {
    const fields = Object.keys(part[table][0] ?? {});
    const isSeated = fields.map((field) => table === 'rounds' && SEATED.includes(field));
    const rows = part[table].map((record) =>
      fields.map((field, at) =>
        isSeated[at] ? bySeat(record[field], seatsOf(record)) : record[field],
      ),
    );
    return rows.length > 0 ? [{ book, part: place, table, fields, rows }] : [];
  });
}

export function fromPages(pages: readonly Page[]): RawPart {
  const part: RawPart = emptyBook();
  for (const { table, fields, rows } of pages) {
    // A name such as `__proto__` must not reach an object.
    const names = fields.map((field) => (isId(field) ? field : ''));
    for (const row of rows) part[table].push(recordOf(names, row));
  }
  const seatsOf = seatsIn(part);
  for (const round of part.rounds) {
    for (const field of SEATED) round[field] = byPlayer(round[field], seatsOf(round));
  }
  return part;
}
