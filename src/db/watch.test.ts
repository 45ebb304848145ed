import { scorekeeper } from '../../test/scorekeeper';
import { readGameLog } from './queries/games';
import { readAccounts } from './queries/ledger';
import { readFund } from './queries/welfare';
import { watchReads } from './watch';

async function touchedBy(db, read, ...args) {
  const touched = new Set();
  await read(watchReads(db, touched), ...args);
  return [...touched].sort();
}

test('a read of a total touches the collections that it is kept from', async () => {
  const { db } = await scorekeeper();
  expect(await touchedBy(db, readAccounts)).toEqual(['ledgerEntries', 'players', 'results']);
  expect(await touchedBy(db, readFund)).toEqual(['welfareEntries']);
});

test('a game that is held in memory still touches its collections', async () => {
  const { db, start } = await scorekeeper();
  const gameId = await start('pool101');
  await readGameLog(db, gameId);
  expect(await touchedBy(db, readGameLog, gameId)).toEqual(['games', 'rounds', 'seatEvents']);
});
