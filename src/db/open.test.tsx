import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';

import '../../test/phoneFiles';

import { openTestDriver } from '../../test/database';
import { filesOnDisk, ROOT } from '../../test/setup/expo-file-system';
import { addBook, contextOf, startShelf } from '../../test/shelf';
import { openExpoDriver } from './expoDriver';
import { deleteDamagedBook, storedFiles } from './open';
import { selectRows } from './read';

jest.mock('./expoDriver', () => ({ openExpoDriver: jest.fn() }));

const pathOf = (file) => `${ROOT}/files/SQLite/${file}`;
jest.mocked(openExpoDriver).mockImplementation(async (file) => openTestDriver(pathOf(file)));

const stored = () => filesOnDisk().map((path) => path.replace('files/SQLite/', ''));

let shelf;
const launch = async () => (shelf = await startShelf(storedFiles()));
afterEach(() => shelf.close());

test('a phone syncs a write-ahead log at every commit', async () => {
  const { db } = contextOf(await launch());
  expect(await selectRows(db, 'select * from pragma_journal_mode, pragma_synchronous')).toEqual([
    { journal_mode: 'wal', synchronous: 2 },
  ]);
});

test('the books are found again without the device database, and a dropped one leaves no file', async () => {
  const club = await addBook(await launch(), 'Club');
  const { books } = shelf.device.get();
  await shelf.close();
  writeFileSync(pathOf('device.db'), '');
  expect((await launch()).device.get().books).toEqual(books);

  await shelf.switchTo(club);
  await shelf.adopt({ dropped: [club] });
  await shelf.close();
  expect(stored()).toEqual(['books.db', 'device.db']);
});

test('no file keeps the name of a dropped book, not even a write-ahead log', async () => {
  const club = await addBook(await launch(), 'Thursday club');
  await shelf.adopt({ dropped: [club] });
  const keeping = stored().filter((name) => readFileSync(pathOf(name)).includes('Thursday club'));
  expect(keeping).toEqual([]);
});

test('a damaged file is kept, outside the folder that Android backs up, until all data is deleted', async () => {
  const club = await addBook(await launch(), 'Club');
  const damaged = 'not a database. '.repeat(500);
  writeFileSync(pathOf(shelf.device.get().books[1].file), damaged);
  await shelf.switchTo(club);
  await shelf.setAside('/');
  const kept = () => stored().filter((name) => name.startsWith('damaged-'));
  expect(kept().map((name) => readFileSync(pathOf(name), 'utf8'))).toEqual([damaged]);

  await deleteDamagedBook();
  expect(kept()).toEqual([]);
});

test('a file that cannot be opened is reported', async () => {
  mkdirSync(pathOf('device.db'));
  await expect(launch()).rejects.toMatchObject({ kind: 'unavailable' });
});
