import { readFileSync } from 'node:fs';
import { gunzipSync } from 'node:zlib';

import { driverOf, failNextCommit, openTestDatabase, openTestDriver } from '../../test/database';
import { save, stored } from '../../test/storedRecords';
import { create, remove, update } from '../domain/records/changes';
import { BOOK_COLLECTIONS } from '../domain/records/collections';
import { readBackupMark, readMarkOfRelease1 } from './queries/backupMark';

const changesIn = async (db) => (await readBackupMark(db)).changes;

test.each([...BOOK_COLLECTIONS, 'covers'])('what is counted of %s', async (collection) => {
  const db = await openTestDatabase();
  const record = stored(collection);
  await save(db, create(collection, record));
  await save(db, update(collection, record));
  await save(db, remove(collection, record.id));
  expect(await changesIn(db)).toBe(['drafts', 'covers'].includes(collection) ? 0 : 3);
});

test('a batch counts once, in its own trip to SQLite, and not at all if it fails', async () => {
  const db = await openTestDatabase();
  const batch = ['games', 'rounds'].map((collection) => create(collection, stored(collection)));
  failNextCommit(db);
  await expect(save(db, ...batch)).rejects.toThrow('full');
  expect(await changesIn(db)).toBe(0);

  const trips = ['exec', 'all'].map((call) => jest.spyOn(driverOf(db), call));
  await save(db, ...batch);
  expect(trips.map((spy) => spy.mock.calls.length)).toEqual([1, 0]);
  expect(await changesIn(db)).toBe(1);
});

describe('the mark of release 1', () => {
  async function carriedOver(markSql) {
    const driver = openTestDriver(gunzipSync(readFileSync('test/fixtures/database-1.db.gz')));
    const number = (sql) => driver.sqlite.prepare(sql).pluck().get();
    driver.sqlite.exec('delete from backupMarks');
    if (markSql) driver.sqlite.exec(`insert into backupMarks (id, at, settledGames) ${markSql}`);
    return { ...(await readMarkOfRelease1(driver)), number };
  }

  test('a backup of everything leaves nothing unsaved', async () => {
    const mark = await carriedOver(`select 'backup', 4e12, count(*) from settlements`);
    expect(mark).toMatchObject({ id: 'backup', at: 4e12, changes: 0, savedChanges: 0 });
  });

  test('payments made since the backup count, though no game was played', async () => {
    const mark = await carriedOver(`select 'backup', 4e12, count(*) from settlements;
      update payments set date = 5e12 where rowid <= 2`);
    expect(mark.changes).toBe(2);
  });

  test('games that it knew to be unsaved count, whatever its date', async () => {
    expect(
      (await carriedOver(`select 'backup', 4e12, count(*) - 7 from settlements`)).changes,
    ).toBe(7);
  });

  test.each([undefined, `values ('backup', 4e12, 0)`])(
    'with no backup, all counts',
    async (sql) => {
      const { at, changes, number } = await carriedOver(sql);
      expect(at).toBeNull();
      expect(changes).toBeGreaterThan(number('select count(*) from rounds'));
    },
  );
});
