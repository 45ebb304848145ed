import fc from 'fast-check';

import { failNextCommit, openTestDatabase } from '../../test/database';
import { save, stored } from '../../test/storedRecords';
import { put, remove } from '../domain/records/changes';
import { emptyBook, type Book } from '../domain/records/collections';
import { readBook, replaceBook } from './bulk';
import type { Db } from './database';
import { readAccounts, readBalance, readLastSeq } from './queries/ledger';
import { readFund } from './queries/welfare';
import { findRecord } from './read';

const PLAYERS = ['a', 'b'];
const sum = (entries) => entries.reduce((total, { amount }) => total + amount, 0);
const lastSeq = (...entries) => Math.max(0, ...entries.map(({ seq }) => seq));

async function expectNaiveRecount(db: Db, book: Book) {
  const accounts = await readAccounts(db);
  expect(accounts).toHaveLength(PLAYERS.length);
  for (const playerId of PLAYERS) {
    const entries = book.ledgerEntries.filter((entry) => entry.playerId === playerId);
    expect(accounts).toContainEqual({
      playerId,
      balance: sum(entries),
      settledGames: book.results.filter((result) => result.playerId === playerId).length,
    });
    expect(await readBalance(db, playerId)).toBe(sum(entries));
  }
  expect(await readFund(db)).toBe(sum(book.welfareEntries));
  expect(await readLastSeq(db)).toBe(lastSeq(...book.ledgerEntries, ...book.welfareEntries));
}

// Few ids and small amounts, so that records are often changed and balances often pass zero.
const step = fc.record({
  collection: fc.oneof(
    fc.constant('ledgerEntries' as const),
    fc.constantFrom(...(['welfareEntries', 'results'] as const)),
  ),
  seq: fc.integer({ min: 1, max: 10 }),
  playerId: fc.constantFrom(...PLAYERS),
  amount: fc.constantFrom(-2, -1, 0, 1, 2),
  action: fc.constantFrom('put', 'put', 'put', 'put', 'remove', 'remove', 'fail', 'replace'),
});

test('totals equal a naive recount after any writes, failures and replacements', async () => {
  const db = await openTestDatabase();
  const players = PLAYERS.map((id) => stored('players', { id }));
  await fc.assert(
    fc.asyncProperty(fc.array(step, { maxLength: 40, size: 'max' }), async (steps) => {
      await replaceBook(db, { ...emptyBook(), players });
      for (const { collection, action, ...fields } of steps) {
        const id = `r${fields.seq}`;
        const existing = await findRecord(db, collection, id);
        const record = stored(collection, { ...fields, id });
        const change =
          action === 'remove' && existing
            ? remove(collection, id)
            : put(collection, record, existing);
        if (action === 'fail') {
          failNextCommit(db);
          await expect(save(db, change)).rejects.toThrow();
        } else {
          await save(db, change);
        }
        const book = await readBook(db);
        if (action === 'replace') await replaceBook(db, book);
        await expectNaiveRecount(db, book);
      }
    }),
    { seed: 7, numRuns: 50 },
  );
});
