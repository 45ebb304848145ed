import { OWNERS_PER_PART } from '../records/parts';
import { ownerFieldsIn } from '../upgrade/upgrade';
import { orRefuse, type Progress } from './format';
import { fromPages, type Page } from './pages';

/**
 * Sorts one book's pages, which may come in any order, into parts. They wait as encoded text, which
 * takes a fraction of the memory that their records would.
 */
export function startRegrouping(format: number) {
  const [encoder, decoder] = [new TextEncoder(), new TextDecoder()];
  const encoded: Uint8Array[][] = [[]];
  const places = new Map<unknown, number>();

  function placeOf(owner: unknown): number {
    const place = places.get(owner) ?? 1 + Math.floor(places.size / OWNERS_PER_PART);
    places.set(owner, place);
    return place;
  }

  function add({ table, fields, rows: allRows }: Page): void {
    const owners = ownerFieldsIn(format, table).map((field) => fields.indexOf(field));
    const shares = new Map<number, unknown[][]>();
    for (const row of allRows) {
      const place = owners.length === 0 ? 0 : placeOf(owners.map((at) => row[at]).find(Boolean));
      if (!shares.get(place)?.push(row)) shares.set(place, [row]);
    }
    for (const [place, rows] of shares) {
      // JSON can be nested deeply enough to be read and yet not written.
      const text = orRefuse('jsonDamaged', () => JSON.stringify({ table, fields, rows }));
      (encoded[place] ??= []).push(encoder.encode(text));
    }
  }

  async function* parts(progress: Progress) {
    for (const [place, texts] of encoded.entries()) {
      await progress(place / encoded.length);
      yield fromPages(texts.map((text) => JSON.parse(decoder.decode(text)) as Page));
    }
  }

  return { add, parts };
}
