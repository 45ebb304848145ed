import { driverOf, openTestDatabase } from '../../test/database';
import { bookOfEveryKind } from '../../test/everyKind';
import { saveCorrection, voidGame } from '../actions/correctGame';
import { deleteGame } from '../actions/deleteGame';
import { removeRecord } from '../actions/ledgerRecords';
import { editPayment, recordPayment } from '../actions/payments';
import { preview } from '../actions/preview';
import { EVERY_DAY } from '../domain/periods';
import { readBook } from './bulk';
import type { Db } from './database';
import { readEntries } from './queries/entries';
import { readGameLog, readLastGame, readRecentGames, readUnfinishedGames } from './queries/games';
import { readAccounts, readBalance, readDatedAccounts } from './queries/ledger';
import { readSummary, readWinnings } from './queries/stats';
import { readFund } from './queries/welfare';
import { findByIds, findWhere } from './read';

/** The steps in the plans of a read's queries that walk a table or sort a result. */
async function passesOf(read: (db: Db) => Promise<unknown>, db?: Db) {
  db ??= await openTestDatabase();
  const driver = driverOf(db);
  const all = jest.spyOn(driver, 'all');
  await read(db);
  expect(all).toHaveBeenCalled();
  return all.mock.calls
    .flatMap(([sql, params]) => driver.sqlite.prepare(`explain query plan ${sql}`).all(params))
    .map((step) => (step as { detail: string }).detail)
    .filter((detail) => /^SCAN (?!json_each)|TEMP B-TREE|AUTOMATIC|^SEARCH \w+$/.test(detail));
}

const OF_A_GAME = [
  ...['rounds', 'seatEvents', 'settlements', 'results'],
  ...['ledgerEntries', 'payments', 'welfareEntries'],
];

test.each<[string, (db) => Promise<unknown>]>([
  ['a game log', (db) => readGameLog(db, 'g')],
  ['the last game of a type', (db) => readLastGame(db, 'points')],
  ['games by id', (db) => findByIds(db, 'games', ['g'])],
  ['a balance', (db) => readBalance(db, 'a')],
  ["a player's winnings", (db) => readWinnings(db, 'a')],
  ["a player's entries", (db) => findWhere(db, 'ledgerEntries', { playerId: 'a' })],
  ["a source's entries", (db) => findWhere(db, 'ledgerEntries', { sourceId: 's' })],
  ["a write-off's welfare", (db) => findWhere(db, 'welfareEntries', { sourceId: 'w' })],
  ...OF_A_GAME.map((collection): [string, (db) => Promise<unknown>] => [
    `a game's ${collection}`,
    (db) => findWhere(db, collection as 'rounds', { gameId: 'g' }),
  ]),
])('%s: found through an index', async (_, read) => {
  expect(await passesOf(read)).toEqual([]);
});

test.each<[string, (db) => Promise<unknown>, RegExp]>([
  ['accounts walk only the players', readAccounts, /^SCAN players\b[\w ]*$/],
  [
    'finding what is open sorts nothing, so it can stop at the oldest open entry',
    (db) => readDatedAccounts(db, null),
    /^SCAN players\b[\w ]*(,SCAN \(subquery-\d+\))+$/,
  ],
  [
    'a night groups only its own results',
    (db) => readSummary(db, []),
    /^USE TEMP B-TREE FOR GROUP BY$/,
  ],
  ['the fund is one row', readFund, /^SCAN fund$/],
  [
    'unfinished games have their own index',
    readUnfinishedGames,
    /^SCAN games USING INDEX unfinishedGames$/,
  ],
  [
    'recent games stop at the limit',
    (db) => readRecentGames(db, 5),
    /^SCAN games USING INDEX gamesByDay$/,
  ],
])('%s', async (_, read, plan) => {
  expect((await passesOf(read)).join()).toMatch(plan);
});

test('no change to the book walks a collection that grows with it', async () => {
  const { db, context } = await bookOfEveryKind();
  const { games, payments, expenses } = await readBook(db);
  async function previewAll() {
    for (const [action, input] of [
      [saveCorrection, { copyId: games.at(-1).id }],
      [voidGame, { gameId: games[0].id }],
      [deleteGame, { gameId: games[1].id, withPayments: true }],
      [recordPayment, { ...payments[0], id: 'new', asAdvance: true }],
      [editPayment, payments[0]],
      [removeRecord, expenses[0]],
    ]) {
      expect((await preview(context, action, input)).ok).toBe(true);
    }
  }
  const passes = await passesOf(previewAll, db);
  const bounded = /^SCAN (players|fund|CONSTANT|own|placed|spans|\(subquery)\b|TEMP/;
  expect(passes.filter((pass) => !bounded.test(pass))).toEqual([]);
});

test('searching the Ledger passes over only the games with a name and the payments with a note', async () => {
  const passes = await passesOf((db) =>
    readEntries(db, { ...EVERY_DAY, kind: null, search: 'a' }, 30),
  );
  expect(passes.filter((pass) => /^SCAN (games|payments|e)\b/.test(pass))).toEqual([
    'SCAN payments USING COVERING INDEX notedPayments',
  ]);
});
