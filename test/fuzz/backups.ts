import assert from 'node:assert/strict';
import { isDeepStrictEqual } from 'node:util';

import JSZip from 'jszip';

import { readBook, replaceBook } from '../../src/db/bulk';
import { readAccounts } from '../../src/db/queries/ledger';
import { readFund } from '../../src/db/queries/welfare';
import { audit } from '../../src/domain/audit/audit';
import { cashInHand } from '../../src/domain/ledger/account';
import { dice } from '../../src/domain/sample/dice';
import { generateSeason } from '../../src/domain/sample/season';
import { backupOf, readBooks, writeBooks } from '../backups';
import { openTestDatabase } from '../database';
import { valueOf } from '../play';
import { simulate } from '../simulation/simulate';
import { Tally } from '../simulation/tally';
import { mangleBytes, mangleJson } from './mangle';

/** Enough for the book to hold most kinds of record, and few enough to read in milliseconds. */
const ACTIONS_IN_BOOK = 250;

const encode = (text) => new Uint8Array(Buffer.from(text));

/** Whatever the reader accepts, the database takes whole and the app can add up and export again. */
async function checkUsable(db, book) {
  await replaceBook(db, book);
  const stored = await readBook(db);
  assert(isDeepStrictEqual(stored, book), 'it was stored as something else');
  assert.equal(audit(stored), null);
  assert.equal((await backupOf(db)).books[0].problem, null);
  cashInHand(await readFund(db), await readAccounts(db));
}

/** Reads spoilt copies of a simulated backup, and notes each answer in the tally. */
export async function fuzzBackups(seed, files, tally) {
  const roll = dice(seed);
  const simulated = await simulate(seed, ACTIONS_IN_BOOK, new Tally());
  const small = generateSeason({ seed, games: 1, players: 3, endsAt: 1e12 });
  const zip = await writeBooks(1, [
    { cover: { id: 'first', name: null, isPutAway: false }, book: small },
    { cover: { id: 'club', name: 'Club', isPutAway: true }, book: simulated.book },
  ]);
  const { books } = valueOf(await readBooks(zip));
  const json = await (await JSZip.loadAsync(zip)).file(/\.json$/)[0].async('string');
  // In this one a flipped bit can leave JSON that reads well.
  const uncompressed = await new JSZip().file('a.json', json).generateAsync({ type: 'uint8array' });
  const db = await openTestDatabase();

  for (let file = 1; file <= files; file += 1) {
    try {
      const isZip = roll.chance(25);
      const bytes =
        isZip || roll.chance(5)
          ? mangleBytes(roll, isZip ? roll.pick([zip, uncompressed]) : encode(json))
          : encode(mangleJson(roll, json));
      const { ok, value, refusal } = await readBooks(bytes);
      tally.note(ok ? 'accepted' : refusal.code);
      // A zip has a checksum, so it can give nothing but the books that went in.
      if (ok && isZip) assert(isDeepStrictEqual(value.books, books), 'the books changed');
      for (const { book } of value?.books ?? []) await checkUsable(db, book);
    } catch (error) {
      const replay = `npm run soak -- --seed ${seed} --backups ${file}`;
      throw new Error(
        `Seed ${seed} fails at backup ${file}: ${error.message}\nReplay it with: ${replay}`,
        { cause: error },
      );
    }
  }
  await db.close();
  return files;
}
