import { openTestDriver } from '../../test/database';
import { connect } from './connection';
import { toStorageError } from './storageError';

const later = () => new Promise((resolve) => setImmediate(resolve));

test('a read cannot land inside a transaction', async () => {
  const connection = connect(openTestDriver());
  await connection.exec('create table t (n)');
  let read;
  await expect(
    connection.transaction(async (driver) => {
      await driver.exec('insert into t values (1)');
      read = connection.all('select n from t', []);
      await later();
      throw new Error('given up');
    }),
  ).rejects.toMatchObject({ kind: 'failed' });
  expect(await read).toEqual([]);
});

test('reads overlap each other, and a write waits for them', async () => {
  const events: string[] = [];
  const connection = connect({
    exec: async (script) => void events.push(script),
    async all(sql) {
      events.push(`${sql} starts`);
      await later();
      events.push(`${sql} ends`);
      if (sql === 'b') throw new Error('b fails');
      return [];
    },
    close: async () => {},
  });
  await Promise.allSettled([
    connection.all('a', []),
    connection.all('b', []),
    connection.exec('write'),
    connection.all('c', []),
  ]);
  expect(events.join()).toBe('a starts,b starts,a ends,b ends,write,c starts,c ends');
});

test.each([
  ['Error code 13: database or disk is full', 'full'],
  ['QuotaExceededError: No space available for this operation', 'full'],
  ['Error code 11: database disk image is malformed', 'damaged'],
  ["Call to function 'NativeDatabase.execAsync' failed: file is not a database", 'damaged'],
  ['Could not open database', 'unavailable'],
  ['Error code 10: disk I/O error', 'failed'],
])('"%s" is %s', (message, kind) => {
  expect(toStorageError(new Error(message)).kind).toBe(kind);
});
