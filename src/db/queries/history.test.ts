import { openTestDatabase } from '../../../test/database';
import { sitDown } from '../../../test/play';
import { FIRST_DAY, LAST_DAY } from '../../domain/days';
import { emptyBook } from '../../domain/records/collections';
import { replaceBook } from '../bulk';
import { readHistory, readHistoryIds, readNight } from './history';

const EVERY = { type: null, from: FIRST_DAY, to: LAST_DAY };

/** Discarded games, given as [day of March, type, players]. */
async function gamesAt(...starts) {
  const games = starts.map(([day, type = 'pool101', players = 'AB'], place) => ({
    ...sitDown(type, players).game,
    id: `g${place}`,
    state: 'abandoned',
    day: `2027-03-0${day}`,
  }));
  const db = await openTestDatabase();
  await replaceBook(db, { ...emptyBook(), games });
  return db;
}

test('pages follow on with no game lost or repeated, even among games begun at once', async () => {
  const db = await gamesAt([1], [2], [2], [2], [2], [2], [3]);
  const shown = [];
  for (let page = 0; page < 5; page += 1) shown.push(...(await readHistory(db, EVERY, 2, shown)));
  const ids = shown.map(({ game }) => game.id);
  expect(ids).toEqual(['g6', 'g5', 'g4', 'g3', 'g2', 'g1', 'g0']);
  expect(await readHistoryIds(db, EVERY)).toEqual(ids.reverse());
});

test('filters pick by type, player and day, and a night is all the games of its day', async () => {
  const db = await gamesAt([2, 'points'], [3, 'pool51'], [2, 'points', 'AC'], [1]);
  const ids = async (games) => (await games).map(({ game }) => game.id);
  const found = (filter) => ids(readHistory(db, { ...EVERY, ...filter }, 9));
  expect(await found({ type: 'points' })).toEqual(['g2', 'g0']);
  expect(await found({ playerId: 'C' })).toEqual(['g2']);
  expect(await found({ from: '2027-03-01', to: '2027-03-02' })).toEqual(['g2', 'g0', 'g3']);
  expect(await ids(readNight(db, 'g2'))).toEqual(['g0', 'g2']);
  expect(await readNight(db, 'gone')).toEqual([]);
});
