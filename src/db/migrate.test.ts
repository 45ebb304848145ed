import { readFileSync, statSync, truncateSync, writeFileSync } from 'node:fs';

import { openTestDatabase, openTestDriver } from '../../test/database';
import { oneOfEach, temporaryFile } from '../../test/storedRecords';
import { readBook, replaceBook } from './bulk';
import { readGroups } from './queries/people';
import { SCHEMA } from './watermelon/schema';

const file = temporaryFile();

beforeEach(async () => {
  const db = await openTestDatabase(file());
  await replaceBook(db, oneOfEach());
  await db.close();
});

function alter(script: string) {
  const { sqlite } = openTestDriver(file());
  sqlite.exec(script);
  sqlite.close();
}

async function expectUntouched(attempt: () => Promise<unknown>, kind: string) {
  const before = readFileSync(file());
  await expect(attempt()).rejects.toMatchObject({ name: 'StorageError', kind });
  expect(readFileSync(file()).equals(before)).toBe(true);
}

const open = () => openTestDatabase(file());

describe('opening leaves the file as it is when it', () => {
  test('comes from a newer version', async () => {
    alter(`pragma user_version = ${SCHEMA.version + 1}`);
    await expectUntouched(open, 'newer');
  });

  test.each([
    ['is not a database', () => writeFileSync(file(), 'not a database. '.repeat(500))],
    ['was cut short', () => truncateSync(file(), statSync(file()).size / 2)],
    [
      'has lost its list of tables',
      () => writeFileSync(file(), readFileSync(file()).fill(7, 100, 8192)),
    ],
    ['has lost its version', () => alter('pragma user_version = 0')],
  ])('%s', async (_, damage) => {
    damage();
    await expectUntouched(open, 'damaged');
  });
});

test('damage deeper in the file is reported by the read that meets it', async () => {
  alter(`update groups set playerIds = '["a'`);
  const db = await open();
  const listener = jest.fn();
  db.onDamage(listener);
  await expect(readGroups(db)).rejects.toMatchObject({ kind: 'damaged' });
  await expect(readBook(db)).rejects.toMatchObject({ kind: 'damaged' });
  expect(listener).toHaveBeenCalledTimes(2);
  await db.close();
});
