import { driverOf, openTestDatabase } from '../../../test/database';
import { scorekeeper } from '../../../test/scorekeeper';
import { recordOpeningBalances, writeOff } from '../../actions/adjustments';
import { recordPayment } from '../../actions/payments';
import { lineText } from '../../text/ledger';
import { EVERY_DAY } from '../../domain/periods';
import { generateSeason } from '../../domain/sample/season';
import { replaceBook } from '../bulk';
import { readStatement, readWelfareLines, walkLines } from './statement';

test('each side of each record has its own words and running balance', async () => {
  const { db, at, run, settled } = await scorekeeper();
  at('2026-05-20T12:00');
  const when = { reason: 'Why', note: '', method: 'cash' };
  const balances = [{ playerId: 'B', amount: 5_00 }];
  await run(recordOpeningBalances, { ...when, id: 'o', balances, fund: 0 });
  await settled({ A: 0, B: 20, C: 40 });
  await run(recordPayment, { ...when, id: 'p', fromId: 'B', toId: 'A', amount: 10_00 });
  await run(recordPayment, { ...when, id: 'q', fromId: null, toId: 'A', amount: 1_00 });
  await run(writeOff, { ...when, id: 'w', playerId: 'B', bearerId: 'C', amount: 3_00 });
  await run(writeOff, { ...when, id: 'x', playerId: 'A', bearerId: 'B', amount: 2_00 });

  const read = async (playerId, limit) =>
    (await readStatement(db, playerId, limit))
      .reverse()
      .map((line) => `${line.playerId}: ${lineText(line, String)}, ${line.balance / 100}`);
  expect([...(await read('A', 20)), ...(await read('B', 20)), ...(await read('C', 20))]).toEqual([
    'A: Points, -60',
    'A: Got from B, -50',
    'A: Paid out, -49',
    'A: Winnings given up, -47',
    'B: Opening balance, 5',
    'B: Points, 25',
    'B: Paid A, 15',
    'B: Dues written off, 12',
    'B: Given A’s winnings, 10',
    'C: Points, 40',
    'C: Took on B’s dues, 43',
  ]);
  expect(await read('B', 2)).toEqual(['B: Dues written off, 12', 'B: Given A’s winnings, 10']);
});

test('pages join up to the whole list, running balances included', async () => {
  const db = await openTestDatabase();
  const book = generateSeason({ seed: 1, games: 12, players: 8, endsAt: 1e12 });
  await replaceBook(db, book);
  for (const read of [
    (count, shown) => readStatement(db, book.ledgerEntries[0].playerId, count, shown),
    (count, shown) => readWelfareLines(db, count, shown),
  ]) {
    const [whole, shown] = [await read(1000, []), []];
    for (let asked = 0; asked <= whole.length; asked += 3) shown.push(...(await read(3, shown)));
    expect(whole.length).toBeGreaterThan(6);
    expect(shown).toEqual(whole);
  }
});

test.each([
  ['a player’s entries', (db) => readStatement(db, 'a', 30)],
  ['a player’s export', (db) => walkLines(db, { ...EVERY_DAY, playerId: 'a' }, [], jest.fn())],
  ['everyone’s export', (db) => walkLines(db, { ...EVERY_DAY, playerId: null }, [], jest.fn())],
  ['the fund’s entries', (db) => readWelfareLines(db, 30)],
])('a page of %s is read in index order, and so stops at its limit', async (_, read) => {
  const db = await openTestDatabase();
  const all = jest.spyOn(driverOf(db), 'all');
  await read(db);
  const [sql, params] = all.mock.lastCall;
  const plan = driverOf(db).sqlite.prepare(`explain query plan ${sql}`).all(params);
  const steps = plan.map(({ detail }) => detail);
  expect(steps.filter((step) => /SCAN|TEMP|AUTOMATIC/.test(step))).toEqual([]);
});
