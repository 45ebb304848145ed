import { readFileSync } from 'node:fs';

import { driverOf, failNextCommit, openTestDatabase, openTestDriver } from '../../test/database';
import { oneOfEach, save, stored, temporaryFile } from '../../test/storedRecords';
import { create, remove } from '../domain/records/changes';
import { emptyBook } from '../domain/records/collections';
import { readBook, replaceBook } from './bulk';
import { openDatabase } from './database';
import { readGameLog } from './queries/games';
import { readFund } from './queries/welfare';
import { findRecord } from './read';

const file = temporaryFile();

const manyPages = () => ({
  ...oneOfEach(),
  rounds: Array.from({ length: 4500 }, (_, n) =>
    stored('rounds', { id: `r${n}`, edited: n % 2 > 0 }),
  ),
});

test('a book comes back as it went in, with progress that rises to 1', async () => {
  const db = await openTestDatabase();
  const writing: number[] = [];
  const reading: number[] = [];
  await replaceBook(db, manyPages(), { onProgress: (done) => writing.push(done) });
  expect(await readBook(db, (done) => reading.push(done))).toEqual(manyPages());
  for (const progress of [writing, reading]) {
    expect(progress[0]).toBeLessThan(1);
    expect(progress).toEqual([...progress].sort((a, b) => a - b));
    expect(progress.at(-1)).toBe(1);
  }
});

test('a commit made while the book is read is not in it', async () => {
  const db = await openTestDatabase();
  await replaceBook(db, manyPages());
  let saving;
  const book = await readBook(db, () => {
    saving ??= save(db, remove('welfareEntries', 'x'));
  });
  await saving;
  expect(book).toEqual(manyPages());
  expect(await readFund(db)).toBe(0);
});

test("replacing keeps the device's records, but for those changed alongside", async () => {
  const db = await openTestDatabase();
  await replaceBook(db, oneOfEach());
  await save(db, create('covers', stored('covers')));
  await save(db, create('backupMarks', stored('backupMarks')));
  expect(await readGameLog(db, 'x')).toBeDefined();
  const listener = jest.fn();
  db.onCommit(listener);

  await replaceBook(db, emptyBook(), { alongside: [remove('backupMarks', 'backup')] });

  expect(listener.mock.calls).toEqual([['everything']]);
  expect(await readBook(db)).toEqual(emptyBook());
  expect(await readGameLog(db, 'x')).toBeUndefined();
  expect(await findRecord(db, 'covers', 'cover')).toEqual(stored('covers'));
  expect(await findRecord(db, 'backupMarks', 'backup')).toBeUndefined();
});

test.each([
  ['the disk fills', 'full', (db) => driverOf(db).sqlite.pragma('max_page_count = 1')],
  ['its commit fails', 'failed', (db) => failNextCommit(db, 'disk I/O error')],
  ['an id comes twice', 'invalid', (_, book) => book.rounds.push(book.rounds[0])],
])('the old book and its totals stay whole when %s', async (_, kind, spoil) => {
  const db = await openTestDatabase();
  await replaceBook(db, oneOfEach());
  const book = manyPages();
  spoil(db, book);
  await expect(replaceBook(db, book)).rejects.toMatchObject({ kind });
  expect(await readBook(db)).toEqual(oneOfEach());
  expect(await readFund(db)).toBe(500);
  await save(db, remove('welfareEntries', 'x'));
  expect(await readFund(db)).toBe(0);
});

test('rows that were deleted leave no gap in what is read', async () => {
  const db = await openTestDatabase();
  await replaceBook(db, manyPages());
  driverOf(db).sqlite.exec('delete from rounds where rowid between 2 and 4001');
  const [first, ...rest] = manyPages().rounds;
  expect((await readBook(db)).rounds).toEqual([first, ...rest.slice(4000)]);
});

test('the book that is kept is the one that is replaced, and if that fails it stays', async () => {
  const db = await openTestDatabase();
  await replaceBook(db, oneOfEach());
  const saving = save(db, create('players', stored('players', { id: 'late' })));
  let kept;
  async function keep(outgoing) {
    kept = await outgoing.all('select id from players order by id', []);
    throw new Error('no space');
  }
  await expect(replaceBook(db, manyPages(), { keep })).rejects.toMatchObject({ kind: 'full' });
  await saving;
  expect(kept).toEqual([{ id: 'late' }, { id: 'x' }]);
  expect((await readBook(db)).rounds).toEqual(oneOfEach().rounds);
});

test('nothing is replaced if the new book breaks off', async () => {
  const db = await openTestDatabase();
  await replaceBook(db, oneOfEach());
  async function* parts() {
    yield manyPages();
    throw new Error('cut short');
  }
  await expect(replaceBook(db, parts)).rejects.toThrow('cut short');
  expect(await readBook(db)).toEqual(oneOfEach());
});

test('replaced records leave no trace in the file or its write-ahead log', async () => {
  const db = await openDatabase(openTestDriver(file()), 'pragma journal_mode = wal');
  const onDisk = () => Buffer.concat([readFileSync(file()), readFileSync(`${file()}-wal`)]);
  const players = Array.from({ length: 900 }, (_, n) => stored('players', { id: `p${n}` }));
  await save(db, ...players.map((player) => create('players', player)));
  expect(onDisk().includes('రమేష్')).toBe(true);
  await replaceBook(db, emptyBook());
  expect(onDisk().includes('రమేష్')).toBe(false);
  await db.close();
});
