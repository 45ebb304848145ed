import { mkdirSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';

import { openTestDriver } from '../../test/database';
import { save, stored, temporaryFile } from '../../test/storedRecords';
import { create } from '../domain/records/changes';
import { openExpoDriver } from './expoDriver';
import { deleteDamagedBook, openBook, setAsideDamagedBook } from './open';
import { whileClosed } from './openOnce';
import { readPlayers } from './queries/people';
import { selectRows } from './read';

const mockFile = temporaryFile();

jest.mock('./expoDriver', () => ({ openExpoDriver: jest.fn() }));
jest.mock('expo-sqlite', () => ({ defaultDatabaseDirectory: '/SQLite' }));
jest.mock('expo-file-system', () => {
  const fs = jest.requireActual('node:fs');
  const path = (name) => mockFile().replace(/books\.db$/, name);
  function File(_directory, name) {
    return {
      name,
      exists: fs.existsSync(path(name)),
      delete: () => fs.rmSync(path(name)),
      rename: (newName) => fs.renameSync(path(name), path(newName)),
    };
  }
  function Directory() {
    return { list: () => fs.readdirSync(path('')).map((name) => File(null, name)) };
  }
  return { File, Directory };
});

const folder = () => dirname(mockFile());
const open = () => openBook({ onBlocked: () => {} });

beforeEach(() => {
  jest
    .mocked(openExpoDriver)
    .mockImplementation(async (file) => openTestDriver(join(folder(), file)));
});
afterEach(() => whileClosed(async () => {}));

test('a phone syncs a write-ahead log at every commit', async () => {
  expect(
    await selectRows(await open(), 'select * from pragma_journal_mode, pragma_synchronous'),
  ).toEqual([{ journal_mode: 'wal', synchronous: 2 }]);
});

test('a database has one connection until it is closed', async () => {
  const [first, second] = await Promise.all([open(), open()]);
  expect(second).toBe(first);
  await save(first, create('players', stored('players')));
  void first.close();
  expect(await readPlayers(await open())).toHaveLength(1);
});

test('a damaged file is kept, and a new one started only when asked', async () => {
  const damaged = 'not a database. '.repeat(500);
  writeFileSync(mockFile(), damaged);
  await expect(open()).rejects.toMatchObject({ kind: 'damaged' });
  await expect(open()).rejects.toMatchObject({ kind: 'damaged' });

  await setAsideDamagedBook();
  expect(await readPlayers(await open())).toEqual([]);
  const kept = readdirSync(folder()).filter((name) => name.startsWith('damaged-'));
  expect(kept.map((name) => readFileSync(join(folder(), name), 'utf8'))).toEqual([damaged]);

  await deleteDamagedBook();
  expect(readdirSync(folder())).toEqual(['books.db', 'books.db-shm', 'books.db-wal']);
});

test('a file that cannot be opened is reported', async () => {
  mkdirSync(mockFile());
  await expect(open()).rejects.toMatchObject({ kind: 'unavailable' });
});
