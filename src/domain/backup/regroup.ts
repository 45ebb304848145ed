import { OWNERS_PER_PART, type RawPart } from '../records/parts';
import { ownerFieldsIn } from '../upgrade/upgrade';
import { orRefuse, type Stream } from './format';
import { fromPages, type Page } from './pages';

/**
 * Sorts pages that come in any order into parts. They wait as encoded text, which takes a fraction
 * of the memory that their records would.
 */
export async function regroup(
  pages: AsyncIterable<Page>,
  format: number,
): Promise<Stream<RawPart>> {
  const [encoder, decoder] = [new TextEncoder(), new TextDecoder()];
  const parts: Uint8Array[][] = [[]];
  const places = new Map<unknown, number>();

  function placeOf(owner: unknown): number {
    const place = places.get(owner) ?? 1 + Math.floor(places.size / OWNERS_PER_PART);
    places.set(owner, place);
    return place;
  }

  for await (const { table, fields, rows: allRows } of pages) {
    const owners = ownerFieldsIn(format, table).map((field) => fields.indexOf(field));
    const shares = new Map<number, unknown[][]>();
    for (const row of allRows) {
      const place = owners.length === 0 ? 0 : placeOf(owners.map((at) => row[at]).find(Boolean));
      if (!shares.get(place)?.push(row)) shares.set(place, [row]);
    }
    for (const [place, rows] of shares) {
      // JSON can be nested deeply enough to be read and yet not written.
      const text = orRefuse('jsonDamaged', () => JSON.stringify({ table, fields, rows }));
      (parts[place] ??= []).push(encoder.encode(text));
    }
  }

  return async function* (progress) {
    for (const [place, texts] of parts.entries()) {
      await progress(place / parts.length);
      yield fromPages(texts.map((text) => JSON.parse(decoder.decode(text)) as Page));
    }
  };
}
