import { driverOf, openTestDatabase } from '../../test/database';
import type { Db } from './database';
import { readGameLog, readLastGame, readRecentGames, readUnfinishedGames } from './queries/games';
import { nextLedgerSeq, readAccounts, readBalance, readDatedAccounts } from './queries/ledger';
import { readSummary, readWinnings } from './queries/stats';
import { nextWelfareSeq, readFund } from './queries/welfare';
import { findByIds, findWhere } from './read';

/** The steps in the plans of a read's queries that walk a table or sort a result. */
async function passesOf(read: (db: Db) => Promise<unknown>) {
  const db = await openTestDatabase();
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
  ['the next ledger number', nextLedgerSeq],
  ['the next welfare number', nextWelfareSeq],
  ["a player's entries", (db) => findWhere(db, 'ledgerEntries', { playerId: 'a' })],
  ["a source's entries", (db) => findWhere(db, 'ledgerEntries', { sourceId: 's' })],
  ["a write-off's welfare", (db) => findWhere(db, 'welfareEntries', { adjustmentId: 'w' })],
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
    /^SCAN games USING INDEX gamesByStart$/,
  ],
])('%s', async (_, read, plan) => {
  expect((await passesOf(read)).join()).toMatch(plan);
});
