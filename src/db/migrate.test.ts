import { readFileSync, statSync, truncateSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';

import {
  addColumns,
  schemaMigrations,
  unsafeExecuteSql,
} from '@nozbe/watermelondb/Schema/migrations';

import { openTestDatabase, openTestDriver } from '../../test/database';
import { oneOfEach, temporaryFile } from '../../test/storedRecords';
import { audit } from '../domain/audit/audit';
import { readBook, replaceBook } from './bulk';
import { connect } from './connection';
import { migrate } from './migrate';
import { readGroups } from './queries/people';
import { readFund } from './queries/welfare';
import { MIGRATIONS, SCHEMA } from './watermelon/schema';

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

test('a database written by version 1 opens with its books whole', async () => {
  const fixture = join(__dirname, '../../test/fixtures/database-1.db.gz');
  writeFileSync(file(), gunzipSync(readFileSync(fixture)));
  const db = await open();
  const book = await readBook(db);
  expect(book.games).toHaveLength(10);
  expect(audit(book)).toBeNull();
  expect(await readFund(db)).toBe(31748);
  await db.close();
});

describe('a migration', () => {
  const next = SCHEMA.version + 1;
  const addNickname = addColumns({
    table: 'players',
    columns: [{ name: 'nickname', type: 'string' }],
  });

  async function upgrade(steps?) {
    const connection = connect(openTestDriver(file()));
    const migrations = schemaMigrations({
      migrations: [...MIGRATIONS.sortedMigrations, ...(steps ? [{ toVersion: next, steps }] : [])],
    });
    try {
      await migrate(connection, { ...SCHEMA, version: next }, migrations);
      return await connection.all(
        'select name, nickname, fund.balance, user_version from players, fund, pragma_user_version',
        [],
      );
    } finally {
      await connection.close();
    }
  }

  test('keeps the records, recounts the totals and runs once', async () => {
    const steps = [addNickname, unsafeExecuteSql('update welfareEntries set amount = amount * 2;')];
    const upgraded = [{ name: 'రమేష్', nickname: '', balance: 1000, user_version: next }];
    expect(await upgrade(steps)).toEqual(upgraded);
    expect(await upgrade(steps)).toEqual(upgraded);
  });

  test('that fails halfway changes nothing', async () => {
    await expectUntouched(() => upgrade([addNickname, unsafeExecuteSql('nonsense;')]), 'failed');
  });

  test('that is missing erases nothing', async () => {
    await expectUntouched(upgrade, 'failed');
  });

  test('leads to the current version from the first', () => {
    expect([MIGRATIONS.minVersion, MIGRATIONS.maxVersion]).toEqual([1, SCHEMA.version]);
  });
});
