import { readFileSync } from 'node:fs';
import { gunzipSync } from 'node:zlib';

import { openTestDriver } from '../../test/database';
import { addBook, contextOf, memoryFiles, startShelf } from '../../test/shelf';
import { save, stored } from '../../test/storedRecords';
import { create } from '../domain/records/changes';
import { emptyBook } from '../domain/records/collections';
import { replaceBook } from './bulk';
import { DEVICE_FILE, FIRST_FILE } from './fileNames';
import { readPlayers } from './queries/people';
import { readFund } from './queries/welfare';

const player = (name) => stored('players', { id: name, name, archived: false });
const bookOf = (name) => ({ ...emptyBook(), players: [player(name)] });
const namesIn = async (db) => (await readPlayers(db)).map(({ name }) => name).join();

/** Each book's name and players. */
async function contentsOf(shelf) {
  const { books } = shelf.device.get();
  return Promise.all(
    books.map(async ({ id, name }) => `${name}: ${await shelf.visit(id, namesIn)}`),
  );
}

const ALL = ['null: Asha', 'Club: Ravi', 'Trip: Zoya'];
let files, shelf, club, trip;
const fileOf = (id) => shelf.device.get().books.find((book) => book.id === id).file;
const spoil = (file) => files.drivers.set(file, openTestDriver(Buffer.from('junk'.repeat(2000))));

beforeEach(async () => {
  shelf = await startShelf((files = memoryFiles()));
  await save(contextOf(shelf).db, create('players', player('Asha')));
  club = await addBook(shelf, 'Club', bookOf('Ravi'));
  trip = await addBook(shelf, 'Trip', bookOf('Zoya'));
});

test('a switch lets writes in flight end in their own book, closes it, and outlasts a restart', async () => {
  const first = contextOf(shelf).db;
  await Promise.all([save(first, create('players', player('Bala'))), shelf.switchTo(club)]);
  expect(first.isClosed).toBe(true);

  shelf = await startShelf(files);
  expect(await namesIn(contextOf(shelf).db)).toBe('Ravi');
  expect(shelf.device.get().books.map(({ summary }) => summary.players)).toEqual([2, 1, 1]);
});

test('an action of several steps keeps its book open across a switch', async () => {
  const { db } = contextOf(shelf);
  await shelf.keepOpen(async () => {
    await shelf.switchTo(club);
    await save(db, create('players', player('Bala')));
  });
  expect([db.isClosed, shelf.device.get().books[0].summary.players]).toEqual([true, 2]);
});

test('a start opens only the open book', async () => {
  const opening = jest.spyOn(files, 'openBook');
  await startShelf(files);
  expect(opening.mock.calls.map(([file]) => file)).toEqual([FIRST_FILE]);
});

test.each([
  ['lost', () => files.drivers.delete(DEVICE_FILE)],
  ['damaged', () => spoil(DEVICE_FILE)],
  [
    'unreadable',
    () => files.drivers.get(DEVICE_FILE).exec(`update device set record = '{"books":7}'`),
  ],
])('a device database that is %s is rebuilt from the books', async (_, harm) => {
  await shelf.changeCover(trip, { name: 'Goa', isPutAway: true });
  const listed = await shelf.books();
  await harm();
  expect((await startShelf(files)).device.get().books).toEqual(listed);
});

test('an older device database, as a phone’s own backup may bring, costs no book', async () => {
  const older = files.drivers.get(DEVICE_FILE).sqlite.serialize();
  await addBook(shelf, 'Family', bookOf('Amma'));
  files.drivers.set(DEVICE_FILE, openTestDriver(older));
  expect(await contentsOf(await startShelf(files))).toEqual([...ALL, 'Family: Amma']);
});

test('a device database from a newer version is left alone', async () => {
  await files.drivers.get(DEVICE_FILE).exec('update device set version = 2');
  const names = files.names();
  await expect(startShelf(files)).rejects.toMatchObject({ kind: 'newer' });
  expect(files.names()).toEqual(names);
});

test.each([
  ['damaged', spoil],
  ['missing', (file) => files.drivers.delete(file)],
])('a %s book stops no other, and is set aside alone', async (_, harm) => {
  await shelf.device.change(() => ({ theme: 'dark' }));
  await shelf.switchTo(club);
  harm(fileOf(club));
  shelf = await startShelf(files);
  expect(() => contextOf(shelf)).toThrow(expect.objectContaining({ kind: 'damaged' }));
  await shelf.switchTo(trip);
  expect(await namesIn(contextOf(shelf).db)).toBe('Zoya');

  const damaged = fileOf(club);
  await shelf.switchTo(club);
  await shelf.setAside('/');
  expect(await contentsOf(shelf)).toEqual([ALL[0], 'Club: ', ALL[2]]);
  expect(shelf.device.get()).toMatchObject({ openId: club, theme: 'dark' });
  expect(files.names()).toContain(`damaged-${damaged}`);
});

test('a kill at any commit leaves all the books of an adoption or none, and no spare file', async () => {
  async function replaceClubAndAddFamily() {
    const build = (id, name, who) =>
      shelf.build({ id, name, isPutAway: false }, (db) => replaceBook(db, bookOf(who)));
    const books = [await build(club, 'Club', 'Imran'), await build('family', 'Family', 'Amma')];
    await shelf.adopt({ books, dropped: [trip] });
  }
  let commits = 0;
  for (let isDone = false; !isDone; commits++) {
    files.cutAfter(commits);
    isDone = await replaceClubAndAddFamily().then(
      () => true,
      () => false,
    );
    shelf = await startShelf(files);
    expect(await contentsOf(shelf)).toEqual(isDone ? [ALL[0], 'Club: Imran', 'Family: Amma'] : ALL);
    expect(files.names()).toHaveLength(4);
  }
  expect(commits).toBeGreaterThan(8);
});

test('books can be switched on a full disk', async () => {
  files.cutAfter(0);
  await shelf.switchTo(club);
  expect(await namesIn(contextOf(shelf).db)).toBe('Ravi');
});

test('release 1’s database becomes the first book with its premium, wherever a kill lands', async () => {
  const old = openTestDriver(gunzipSync(readFileSync('test/fixtures/release-1/books.db.gz')));
  await old.exec(`update settings set theme = 'dark'`);
  const [{ installId }] = await old.all('select installId from entitlements', []);
  const ids = [];
  for (let commits = 0, wasCut = true; wasCut; commits++) {
    files = memoryFiles();
    files.drivers.set(FIRST_FILE, old);
    await startShelf(files, commits).catch(() => undefined);
    wasCut = files.wasCut();

    shelf = await startShelf(files);
    expect(await readFund(contextOf(shelf).db)).toBe(2195_26);
    expect(shelf.device.get()).toMatchObject({
      theme: 'dark',
      entitlement: { installId, isPremium: true },
      books: [{ file: FIRST_FILE, name: null }],
    });
    ids.push(contextOf(shelf).bookId);
  }
  expect(new Set(ids).size).toBe(5);
});
