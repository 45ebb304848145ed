import JSZip from 'jszip';

import { backupOf, byId, readBackup } from '../../test/backups';
import { driverOf, openTestDatabase } from '../../test/database';
import { valueOf } from '../../test/play';
import { simulate } from '../../test/simulation/simulate';
import { Tally } from '../../test/simulation/tally';
import { save, stored } from '../../test/storedRecords';
import { fromPages } from '../domain/backup/pages';
import { readHead } from '../domain/backup/read';
import { create } from '../domain/records/changes';
import { countsOf } from '../domain/records/collections';
import { OWNERS_PER_PART } from '../domain/records/parts';
import { generateSeason } from '../domain/sample/season';
import { readBook, replaceBook } from './bulk';
import { untilUnchanged } from './bulkBackup';

const season = (games, habit?) =>
  generateSeason({ seed: 1, games, players: 8, endsAt: 1e12, habit });
const book = season(70);

async function holding(held) {
  const db = await openTestDatabase();
  await replaceBook(db, held);
  return db;
}

const liveBackupOf = (db, progress) =>
  untilUnchanged(db, progress, (reading) => backupOf(db, 5, reading));

const jsonIn = async ({ data }) =>
  JSON.parse(
    await (await JSZip.loadAsync(data, { checkCRC32: true })).file(/json$/)[0].async('string'),
  );

test.each([1, 2])('simulated book %i goes through a backup unchanged', async (seed) => {
  const simulated = (await simulate(seed, 300, new Tally())).book;
  const made = await backupOf(await holding(simulated));
  const head = { cover: null, counts: countsOf(simulated) };
  expect(made.books).toEqual([{ ...head, problem: null }]);
  expect((await readHead(made.data)).books).toEqual([head]);
  const restored = await holding(valueOf(await readBackup(made.data)).book);
  expect(byId(await readBook(restored))).toEqual(byId(simulated));
});

test('each part is found through indexes, and holds a bounded number of games', async () => {
  const db = await holding(book);
  const reads = jest.spyOn(driverOf(db), 'all');
  const { pages } = await jsonIn(await backupOf(db));
  const games = pages.filter(({ table }) => table === 'games').map(({ rows }) => rows.length);
  expect([Math.max(...games), games.length]).toEqual([
    OWNERS_PER_PART,
    Math.ceil(70 / OWNERS_PER_PART),
  ]);

  const [sql, params] = reads.mock.calls.findLast(([text]) => text.includes('"rounds"'));
  const plan = driverOf(db).sqlite.prepare(`explain query plan ${sql}`).all(params);
  expect(plan.map(({ detail }) => detail).join()).toMatch(/roundsByGame/);
  expect(plan.filter(({ detail }) => detail.split('SCAN ')[1]?.split(' ')[0] in book)).toEqual([]);
});

test.each(['wholeTens', 'never'])('size keeps in step with games, for %s payers', async (habit) => {
  const sizeAt = async (games) => (await backupOf(await holding(season(games, habit)))).size;
  expect((await sizeAt(300)) / (await sizeAt(30))).toBeLessThan(11);
});

test.each([0, 1])(
  'a commit at %i of the way waits for nothing, and is in the backup',
  async (when) => {
    const db = await holding(book);
    const late = stored('players');
    let saving;
    const made = await liveBackupOf(db, (fraction) =>
      fraction >= when ? (saving ??= save(db, create('players', late))) : undefined,
    );
    expect(valueOf(await readBackup(made.data)).book).toEqual({
      ...book,
      players: [...book.players, late],
    });
  },
);

test('a backup stops when its progress throws', async () => {
  const progress = jest.fn(() => Promise.reject(new Error('enough')));
  await expect(liveBackupOf(await holding(book), progress)).rejects.toThrow('enough');
  expect(progress).toHaveBeenCalledTimes(1);
});

test.each([
  [
    'a wrong amount',
    'update ledgerEntries set amount = amount + 1 where rowid = 400',
    'entriesDiffer',
  ],
  ['a lost game', 'delete from games where rowid = 30', 'missingReference'],
  ['a lost payment', 'delete from payments where gameId is null and rowid > 50', 'orphan'],
  ['a game with no rules', `update games set rules = 'null' where rowid = 30`, 'figuresDiffer'],
])('a book with %s is rescued whole, and refused by import', async (_, damage, code) => {
  const db = await holding(book);
  driverOf(db).sqlite.exec(damage);
  const made = await backupOf(db);
  expect(made.books[0].problem).toMatchObject({ code: 'failsAudit', problem: { cause: { code } } });
  expect((await readBackup(made.data)).ok).toBe(false);

  const { pages, counts } = await jsonIn(made);
  const held = await readBook(db);
  expect(counts).toEqual(countsOf(held));
  expect(byId(fromPages(pages))).toEqual(byId(held));
});

test('a damaged index stops no backup', async () => {
  const { sqlite } = driverOf(await holding(book));
  const page = sqlite
    .prepare(`select rootpage from sqlite_schema where name = 'roundsByGame'`)
    .pluck()
    .get();
  const size = sqlite.pragma('page_size', { simple: true });
  const db = await openTestDatabase(sqlite.serialize().fill(7, (page - 1) * size, page * size));
  const onDamage = jest.fn();
  db.onDamage(onDamage);
  expect(valueOf(await readBackup((await backupOf(db)).data)).book).toEqual(book);
  expect(onDamage).toHaveBeenCalled();
});
