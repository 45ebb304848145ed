import { openTestDatabase } from '../../../test/database';
import { sitDown } from '../../../test/play';
import { emptyBook } from '../../domain/records/collections';
import { replaceBook } from '../bulk';
import { readHistory, readHistoryIds, readNight } from './history';

const HOUR = 3_600_000;
const EVERY = { playerIds: null, type: null, from: 0, to: Number.MAX_SAFE_INTEGER };

/** Discarded games of an hour each, given as [hour of the start, type, players]. */
async function gamesAt(...starts) {
  const games = starts.map(([hour, type = 'pool101', players = 'AB'], place) => ({
    ...sitDown(type, players).game,
    id: `g${place}`,
    state: 'abandoned',
    startedAt: hour * HOUR,
    endedAt: (hour + 1) * HOUR,
  }));
  const db = await openTestDatabase();
  await replaceBook(db, { ...emptyBook(), games });
  return db;
}

const brief = (entries) => entries.map(({ game, nightBegan }) => [game.id, nightBegan / HOUR]);

test('pages follow on with no game lost or repeated, even among games begun at once', async () => {
  const db = await gamesAt([1], [2], [2], [2], [2], [2], [3]);
  const shown = [];
  for (let page = 0; page < 5; page += 1) shown.push(...(await readHistory(db, EVERY, 2, shown)));
  const ids = shown.map(({ game }) => game.id);
  expect(ids).toEqual(['g6', 'g5', 'g4', 'g3', 'g2', 'g1', 'g0']);
  expect(await readHistoryIds(db, EVERY)).toEqual(ids.reverse());
});

test('a night keeps its date when a page or a filter leaves out its first game', async () => {
  const db = await gamesAt([22, 'points'], [27, 'pool51'], [32, 'points', 'AC'], [60]);
  expect(brief(await readHistory(db, EVERY, 2))).toEqual([
    ['g3', 60],
    ['g2', 22],
  ]);
  expect(brief(await readHistory(db, { ...EVERY, type: 'points' }, 9))).toEqual([
    ['g2', 22],
    ['g0', 22],
  ]);
  expect(brief(await readHistory(db, { ...EVERY, playerIds: ['C'] }, 9))).toEqual([['g2', 22]]);
});

test('a night that runs for days is found whole from either end', async () => {
  const db = await gamesAt(...Array.from({ length: 30 }, (_, place) => [place * 5]), [400]);
  expect(await readNight(db, 'g0')).toHaveLength(30);
  expect(await readNight(db, 'g29')).toHaveLength(30);
  expect(await readNight(db, 'gone')).toEqual([]);
});
