import { parse } from 'papaparse';

import { openTestDatabase } from '../../test/database';
import { replaceBook } from '../db/bulk';
import { readAccounts } from '../db/queries/ledger';
import { EVERY_DAY } from '../domain/periods';
import { generateSeason } from '../domain/sample/season';
import { ledgerCsv } from './exportLedger';

test('a ledger of several slices has every entry once, and ends on each player’s balance', async () => {
  const db = await openTestDatabase();
  const book = generateSeason({ seed: 1, games: 170, players: 8, endsAt: 1e12 });
  await replaceBook(db, book);
  const progress: number[] = [];
  async function rowsOf(playerId) {
    const csv = await ledgerCsv(
      db,
      {
        subject: { of: playerId ? 'player' : 'book', playerId },
        days: EVERY_DAY,
        today: '2026-05-20',
      },
      (id) => `#${id}`,
      (done) => progress.push(done),
    );
    return parse(csv, { dynamicTyping: true, skipEmptyLines: true }).data.slice(1);
  }

  const rows = await rowsOf(undefined);
  expect(rows.map((row) => row[5])).toEqual(
    book.ledgerEntries.map((e) => e.amount / 100).filter(Boolean),
  );
  expect(progress).toEqual([500, 1000, rows.length].map((read) => read / rows.length));
  for (const { playerId, balance } of await readAccounts(db)) {
    const own = await rowsOf(playerId);
    expect(own).toEqual(rows.filter((row) => row[1] === `#${playerId}`));
    expect(own.at(-1)[6]).toBe(balance / 100);
  }
});
