import fc from 'fast-check';

import { driverOf, failNextCommit, openTestDatabase } from '../../../test/database';
import { save, stored } from '../../../test/storedRecords';
import { create, put, remove, update } from '../../domain/records/changes';
import { readBook } from '../bulk';
import { findRecord } from '../read';
import { readGameLog, readLastGame, readRecentGames, readUnfinishedGames } from './games';

const game = (id: string, fields = {}) => stored('games', { id, ...fields });
const ids = (games) => games.map(({ id }) => id);

test('lists of games pick by state and type, latest first', async () => {
  const db = await openTestDatabase();
  const games = [
    game('active', { state: 'active', seq: 9, updatedAt: 1 }),
    game('ended', { state: 'ended', seq: 1, updatedAt: 2 }),
    game('settled', { state: 'settled', seq: 3 }),
    game('abandoned', { state: 'abandoned', seq: 4, type: 'points' }),
    game('oldest', { state: 'settled', seq: 2, type: 'points' }),
  ];
  await save(db, ...games.map((record) => create('games', record)));
  expect(ids(await readUnfinishedGames(db))).toEqual(['ended', 'active']);
  expect(ids(await readRecentGames(db, 2))).toEqual(['abandoned', 'settled']);
  expect((await readLastGame(db, 'points'))?.id).toBe('abandoned');
  expect(await readLastGame(db, 'single')).toBeUndefined();
});

test('saving a round of a game that was just read takes one call to SQLite', async () => {
  const db = await openTestDatabase();
  await save(db, create('games', game('g')), create('rounds', stored('rounds')));
  await save(db, create('drafts', stored('drafts', { id: 'g' })));
  const before = await readGameLog(db, 'g');
  const exec = jest.spyOn(driverOf(db), 'exec');
  const all = jest.spyOn(driverOf(db), 'all');

  const round = stored('rounds', { id: 'second', index: 1 });
  expect(await findRecord(db, 'drafts', 'g')).toBeDefined();
  await save(db, create('rounds', round), update('games', game('g')), remove('drafts', 'g'));
  const after = await readGameLog(db, 'g');

  expect([exec.mock.calls.length, all.mock.calls.length]).toEqual([1, 0]);
  expect(after?.rounds).toEqual([stored('rounds'), round]);
  expect(after?.rounds[0]).toBe(before?.rounds[0]);
});

const GAMES = ['g', 'h', 'i', 'j', 'k', 'l'];
const step = fc.record({
  collection: fc.constantFrom(...(['games', 'games', 'drafts', 'rounds', 'seatEvents'] as const)),
  gameId: fc.constantFrom(...GAMES),
  place: fc.nat(5),
  updatedAt: fc.nat(9),
  action: fc.constantFrom('put', 'put', 'put', 'remove', 'fail'),
  readMeanwhile: fc.constantFrom(...GAMES),
});

test('a log and its draft are what the file holds, however reads and commits interleave', async () => {
  await fc.assert(
    fc.asyncProperty(fc.array(step, { maxLength: 60, size: 'max' }), async (steps) => {
      const db = await openTestDatabase();
      for (const { collection, gameId, place, updatedAt, action, readMeanwhile } of steps) {
        const id = collection === 'games' || collection === 'drafts' ? gameId : `r${place}`;
        const existing = await findRecord(db, collection, id);
        const record = stored(collection, { id, gameId, index: place, order: place, updatedAt });
        if (action === 'fail') failNextCommit(db);
        const [saved] = await Promise.allSettled([
          save(
            db,
            action === 'remove' && existing
              ? remove(collection, id)
              : put(collection, record, existing),
          ),
          readGameLog(db, readMeanwhile),
        ]);
        expect(saved.status).toBe(action === 'fail' ? 'rejected' : 'fulfilled');

        const book = await readBook(db);
        for (const checked of [gameId, readMeanwhile]) {
          const found = book.games.find((other) => other.id === checked);
          const own = (records) =>
            records
              .filter((other) => other.gameId === checked)
              .sort((a, b) => a.id.localeCompare(b.id));
          expect(await readGameLog(db, checked)).toEqual(
            found && { game: found, rounds: own(book.rounds), seatEvents: own(book.seatEvents) },
          );
          expect(await findRecord(db, 'drafts', checked)).toEqual(
            book.drafts.find((draft) => draft.id === checked),
          );
        }
      }
      expect(GAMES.filter((id) => db.games.get(id)).length).toBeLessThanOrEqual(4);
      await db.close();
    }),
    { seed: 3, numRuns: 30 },
  );
});
