import { parse } from 'papaparse';

import { openTestDatabase } from '../../test/database';
import { replaceBook } from '../db/bulk';
import { generateSeason } from '../domain/sample/season';
import { gamesCsv } from './exportGames';

const book = generateSeason({ seed: 3, games: 45, players: 6, endsAt: 1e12 });
const ids = book.games.map(({ id }) => id);
const voice = { nameOf: (id) => id, currency: '₹' };
const sum = (numbers) => numbers.reduce((total, number) => total + number, 0);

async function database() {
  const db = await openTestDatabase();
  await replaceBook(db, book);
  return db;
}

test('slices join into one table, whose scores and money match the ledger', async () => {
  const steps = [];
  const bytes = await gamesCsv(await database(), ids, voice, (done) => steps.push(done));
  const text = Buffer.from(bytes).toString();
  expect([text.lastIndexOf('\ufeff'), steps.length > 1, steps.at(-1)]).toEqual([0, true, 1]);

  const { data, errors } = parse(text.trim(), { header: true });
  expect(errors).toEqual([]);
  expect([...new Set(data.map((row) => row['Game id']))]).toEqual(ids);
  const total = (column) => sum(data.map((row) => Math.round(row[column] * 100)));
  expect(total('Score') / 100).toBe(sum(book.rounds.flatMap((r) => Object.values(r.scores))));
  expect(total('Invested')).toBe(sum(book.settlements.map(({ pot }) => pot)));
  expect(total('Net')).toBe(0);
  expect(data.filter((row) => row.Row === 'Re-entry')).toHaveLength(book.seatEvents.length);
});

test('the job stops at the slice where it is cancelled', async () => {
  const cancel = jest.fn(() => {
    throw new Error('Cancelled');
  });
  await expect(gamesCsv(await database(), ids, voice, cancel)).rejects.toThrow('Cancelled');
  expect(cancel).toHaveBeenCalledTimes(1);
});
