import JSZip from 'jszip';

import { byId, readBooks, writeBackup, writeBooks } from '../../../test/backups';
import { valueOf } from '../../../test/play';
import { addBook, contextOf, memoryFiles, startShelf } from '../../../test/shelf';
import { readBook, replaceBook } from '../../db/bulk';
import { DEVICE_FILE, SET_ASIDE } from '../../db/fileNames';
import { quietly } from '../../domain/backup/format';
import { changesToRemindOf, lastBackupOfAll } from '../../domain/backup/reminder';
import { LIMITS } from '../../domain/limits';
import { emptyBook } from '../../domain/records/collections';
import { generateSeason } from '../../domain/sample/season';
import { copiesFor } from '../../domain/safetyCopies/copy';
import { savePlayer } from '../players';
import { checkBackup } from './check';
import { keepDailyCopy } from './dailyCopy';
import { deleteAllData, deleteBook } from './deleteBooks';
import { describeCopies } from './describeCopies';
import { importBackup } from './import';
import { listCopies } from './safetyCopies';
import { packBooks } from './share';

const mockDisk = { copies: new Map(), isFull: false };
jest.mock('../../platform/safetyCopies', () => ({
  listCopyFiles: async () =>
    [...mockDisk.copies].map(([name, { length }]) => ({ name, size: length })),
  async writeCopyFile(name, bytes) {
    if (mockDisk.isFull) throw new Error('No space left on device');
    mockDisk.copies.set(name, bytes);
  },
  readCopyFile: async (name) => mockDisk.copies.get(name),
  removeCopyFile: async (name) => mockDisk.copies.delete(name),
}));
jest.mock('../../platform/sharing', () => ({ clearSharedFiles: jest.fn() }));
jest.mock('../../platform/pickFile', () => ({ clearPickedFiles: jest.fn() }));
jest.mock('../../db/open', () => ({ deleteDamagedBook: jest.fn() }));

beforeEach(() => Object.assign(mockDisk, { copies: new Map(), isFull: false }));

const season = (seed) => generateSeason({ seed, games: 1 + (seed % 3), players: 4, endsAt: 1e12 });

/** A device whose unnamed first book holds one season, and whose named ones hold the next. */
async function deviceWith(names: string[], seed = 0) {
  const files = memoryFiles();
  const shelf = await startShelf(files);
  await replaceBook(contextOf(shelf).db, season(seed));
  const ids = [contextOf(shelf).bookId];
  for (const name of names) ids.push(await addBook(shelf, name, season(seed + ids.length)));
  const fileOf = (id) => shelf.device.get().books.find((book) => book.id === id).file;
  const spoil = (id, sql) => files.drivers.get(fileOf(id)).sqlite.exec(sql);
  return { files, shelf, ids, spoil };
}

async function booksOn(shelf) {
  const books = [];
  for (const { id, name, isPutAway } of shelf.device.get().books) {
    books.push({ id, name, isPutAway, book: byId(await shelf.visit(id, readBook)) });
  }
  return books;
}

const exported = async (shelf, id?) => valueOf(await packBooks(contextOf(shelf), quietly, id));

async function restore(shelf, source, choice = {}) {
  const checked = await checkBackup(contextOf(shelf), source, quietly);
  if (!checked.ok) return checked;
  return importBackup(contextOf(shelf), { ...checked.value, ...choice }, quietly);
}

const addPlayer = (shelf, id, name) =>
  shelf.visit(id, (db) => savePlayer({ ...contextOf(shelf), db }, { id: name, name }));

const expectNoSpareFile = (files, shelf) =>
  expect(files.names().sort()).toEqual(
    [DEVICE_FILE, ...shelf.device.get().books.map(({ file }) => file)].sort(),
  );

const UNREADABLE = `update games set playerIds = '['`;
const FAULTY = 'update settlements set pot = pot + 1';

test('one backup of ten books restores them all on an empty device, in place of its empty book', async () => {
  const { shelf, ids } = await deviceWith(['Club', '../Trip', 'కుటుంబం', ...'ABCDEF']);
  await shelf.changeCover(ids[2], { isPutAway: true });
  const files = memoryFiles();
  valueOf(await restore(await startShelf(files), (await exported(shelf)).data));

  const restarted = await startShelf(files);
  expect(await booksOn(restarted)).toEqual(await booksOn(shelf));
  expect(contextOf(restarted).bookId).toBe(ids[0]);
  expectNoSpareFile(files, restarted);
  expect(await listCopies()).toEqual([]);
});

test('importing one book leaves the others as they were, and its safety copy undoes it', async () => {
  const { shelf, ids } = await deviceWith(['Club', 'Family']);
  const [, club] = await booksOn(shelf);
  const { data } = await exported(shelf, club.id);
  for (const id of ids) await addPlayer(shelf, id, 'Late');
  const later = await booksOn(shelf);

  valueOf(await restore(shelf, data));
  expect(await booksOn(shelf)).toEqual(later.with(1, club));
  const copies = await listCopies();
  expect(copies).toMatchObject([{ bookId: club.id, reason: 'import' }]);
  valueOf(await restore(shelf, copies[0]));
  expect(await booksOn(shelf)).toEqual(later);
});

test('a friend’s books are added beside ours, under names of their own', async () => {
  const long = 'Wednesday night at Srinivas’s';
  const [ours, theirs] = [await deviceWith([long]), await deviceWith([long.toUpperCase()], 5)];
  const [before, [first, second]] = [await booksOn(ours.shelf), await booksOn(theirs.shelf)];
  valueOf(await restore(ours.shelf, (await exported(theirs.shelf)).data));
  const after = [
    ...before,
    { ...first, name: 'Main book 2' },
    { ...second, name: 'WEDNESDAY NIGHT AT SRINIVAS’ 2' },
  ];
  expect(await booksOn(ours.shelf)).toEqual(after);

  ours.files.drivers.delete(DEVICE_FILE);
  expect(await booksOn(await startShelf(ours.files))).toEqual(after);
});

test('a backup that names no book replaces the open one, or is added', async () => {
  const { shelf, ids } = await deviceWith(['Club']);
  await shelf.switchTo(ids[1]);
  const [main, club] = await booksOn(shelf);
  const file = valueOf(await writeBackup({ createdAt: 1, book: season(7) }));
  const book = byId(season(7));

  valueOf(await restore(shelf, file, { asNewBook: true }));
  const added = { id: contextOf(shelf).bookId, name: 'Main book 2', isPutAway: false, book };
  expect(await booksOn(shelf)).toEqual([main, club, added]);
  await shelf.switchTo(club.id);
  valueOf(await restore(shelf, file));
  expect(await booksOn(shelf)).toEqual([main, { ...club, book }, added]);
});

test('a copy from before books had ids goes back into the first book, whichever is open', async () => {
  const { shelf, ids } = await deviceWith(['Club']);
  await shelf.switchTo(ids[1]);
  const [main, club] = await booksOn(shelf);
  mockDisk.copies.set('1', valueOf(await writeBackup({ createdAt: 1, book: season(7) })));
  const [copy] = await describeCopies(shelf.device.get().books);
  valueOf(await restore(shelf, copy));
  expect(await booksOn(shelf)).toEqual([{ ...main, book: byId(season(7)) }, club]);
});

test('a damaged book is offered no copy of another, listed or deleted', async () => {
  const { shelf, ids } = await deviceWith(['Club', 'Trip']);
  mockDisk.copies.set('1', valueOf(await writeBackup({ createdAt: 1, book: season(7) })));
  for (const id of ids) await addPlayer(shelf, id, 'Late');
  await keepDailyCopy(contextOf(shelf), quietly);
  valueOf(await deleteBook(contextOf(shelf), ids[2], quietly));
  const { books } = shelf.device.get();
  const offered = async (id, listed) =>
    copiesFor(id, listed, await describeCopies(listed)).map(({ bookId }) => bookId);
  expect(await offered(ids[0], books)).toEqual([ids[0], ids[0]]);
  expect(await offered(ids[1], books)).toEqual([ids[1]]);
  expect(await offered('lost', [books[0], { ...books[1], id: 'lost' }])).toEqual([ids[1]]);
});

test('a book keeps the name that it has been given since its backup', async () => {
  const { shelf, ids } = await deviceWith([]);
  const { data } = await exported(shelf);
  await shelf.changeCover(ids[0], { name: 'Family' });
  valueOf(await restore(shelf, data));
  expect(await booksOn(shelf)).toMatchObject([{ name: 'Family' }]);
});

test('an empty book that is used while the preview waits is not dropped', async () => {
  const { data } = await exported((await deviceWith([])).shelf);
  const shelf = await startShelf();
  const checked = valueOf(await checkBackup(contextOf(shelf), data, quietly));
  await addPlayer(shelf, contextOf(shelf).bookId, 'Late');
  const [used] = await booksOn(shelf);
  valueOf(await importBackup(contextOf(shelf), checked, quietly));
  expect(await booksOn(shelf)).toMatchObject([used, { name: 'Main book 2' }]);
});

const lastPage = ({ pages }, name) => pages.findLast(({ table }) => table === name);

describe('a file of several books', () => {
  let device, json, before;
  beforeEach(async () => {
    device = await deviceWith(['Club', 'Family']);
    const zip = await JSZip.loadAsync((await exported(device.shelf)).data);
    json = JSON.parse(await zip.file(/json$/)[0].async('string'));
    before = await booksOn(device.shelf);
  });

  const inOwnLayout = () => Buffer.from(JSON.stringify(json).replace(/\{"book":|\]\}$/g, '\n$&'));

  test('imports the same with its pages in any order', async () => {
    json.pages.sort((a, b) => a.table.localeCompare(b.table));
    const empty = await startShelf();
    valueOf(await restore(empty, inOwnLayout()));
    expect(await booksOn(empty)).toEqual(before);
  });

  test.each([
    [
      'its last book does not add up',
      () =>
        (lastPage(json, 'settlements').rows[0][
          lastPage(json, 'settlements').fields.indexOf('pot')
        ] += 1),
      { code: 'failsAudit', book: { name: 'Family' } },
    ],
    [
      'a book has lost its pages',
      () => (json.pages = json.pages.filter(({ book }) => book !== 1)),
      { code: 'countDiffers' },
    ],
    ['a book is not listed', () => json.books.pop(), { code: 'badLayout' }],
    ['two books have one id', () => (json.books[2].id = json.books[0].id), { field: 'books' }],
    ['an id is a path', () => (json.books[2].id = '../x'), { field: 'books.2.id' }],
  ])('changes nothing if %s', async (_, spoil, refusal) => {
    await addPlayer(device.shelf, device.ids[0], 'Late');
    before = await booksOn(device.shelf);
    spoil();
    expect(await restore(device.shelf, inOwnLayout())).toMatchObject({ refusal });
    expect(await booksOn(device.shelf)).toEqual(before);
    expectNoSpareFile(device.files, device.shelf);
  });
});

test('an import may reach the limit of books, and not pass it', async () => {
  const { shelf, files } = await deviceWith([]);
  const fileOf = (count) =>
    writeBooks(
      1,
      Array.from({ length: count }, (_, n) => ({
        cover: { id: `b${n}`, name: `Book ${n}`, isPutAway: false },
        book: emptyBook(),
      })),
    );
  const { refusal } = await restore(shelf, await fileOf(LIMITS.books));
  expect(refusal).toEqual({ code: 'noRoomForBooks', excess: 1 });
  valueOf(await restore(shelf, await fileOf(LIMITS.books - 1)));
  const unnamed = valueOf(await writeBackup({ createdAt: 1, book: season(1) }));
  expect(await restore(shelf, unnamed, { asNewBook: true })).toMatchObject({ refusal });
  expect(shelf.device.get().books).toHaveLength(LIMITS.books);
  expectNoSpareFile(files, shelf);
});

test('a kill after any commit of an import leaves all of its books or none', async () => {
  const outcomes = new Set();
  for (let commits = 0, wasCut = true; wasCut; commits += 1) {
    const { shelf, files } = await deviceWith([]);
    const before = await booksOn(shelf);
    const covers = [before[0].id, 'trip'].map((id) => ({ id, name: id, isPutAway: false }));
    const books = covers.map((cover, place) => ({ cover, book: season(3 + 3 * place) }));
    files.cutAfter(commits);
    await restore(shelf, await writeBooks(1, books)).catch(quietly);
    wasCut = files.wasCut();

    const restarted = await startShelf(files);
    const found = await booksOn(restarted);
    const after = books.map(({ cover, book }) => ({ ...cover, book: byId(book) }));
    expect(found).toEqual(found.length === 1 ? before : after);
    expectNoSpareFile(files, restarted);
    outcomes.add(found.length);
  }
  expect([...outcomes]).toEqual([1, 2]);
});

test('a damaged or faulty book does not stop the others’ backup, and is still reminded of', async () => {
  const { shelf, ids, spoil } = await deviceWith(['Torn', 'Club', 'Wrong']);
  for (const id of ids) await addPlayer(shelf, id, 'Late');
  spoil(ids[1], UNREADABLE);
  spoil(ids[3], FAULTY);
  async function standing() {
    const summaries = (await shelf.books()).map(({ summary }) => summary);
    return [changesToRemindOf(summaries, Date.now()), lastBackupOfAll(summaries)];
  }
  expect(await standing()).toEqual([4, null]);

  const outgoing = await exported(shelf);
  expect(outgoing.leftOut).toMatchObject([
    { cover: { name: 'Torn' }, isReadable: false },
    { cover: { name: 'Wrong' }, isReadable: true },
  ]);
  const { books } = valueOf(await readBooks(outgoing.data));
  expect(books.map(({ cover }) => cover.name)).toEqual([null, 'Club']);
  await outgoing.markAsSaved();
  expect(await standing()).toEqual([2, null]);
  expect(await exported(shelf, ids[3])).toMatchObject({ isRescue: true, markAsSaved: undefined });
});

test('a backup replaces a book that cannot be read, whose file is kept', async () => {
  const { shelf, files, ids, spoil } = await deviceWith(['Torn']);
  const [before, { data }] = [await booksOn(shelf), await exported(shelf)];
  spoil(ids[1], 'pragma user_version = 0');
  valueOf(await restore(shelf, data));
  expect(await booksOn(shelf)).toEqual(before);
  expect(files.names().filter((name) => name.startsWith(SET_ASIDE))).toHaveLength(1);
});

test('each book that has changed gets its daily copy, past one that is damaged', async () => {
  const { shelf, ids, spoil } = await deviceWith(['Torn', 'Idle', 'Club']);
  for (const place of [0, 1, 3]) await addPlayer(shelf, ids[place], 'Late');
  spoil(ids[1], UNREADABLE);
  await keepDailyCopy(contextOf(shelf), quietly);
  await keepDailyCopy(contextOf(shelf), quietly);
  expect((await listCopies()).map(({ bookId }) => bookId)).toEqual([ids[3], ids[0]]);
});

test('a book is deleted only after a safety copy, which names it and brings it back', async () => {
  const { shelf, files, ids } = await deviceWith(['Club']);
  const before = await booksOn(shelf);
  mockDisk.isFull = true;
  const { refusal } = await deleteBook(contextOf(shelf), ids[1], quietly);
  expect([refusal.code, await booksOn(shelf)]).toEqual(['safetyCopyFailed', before]);

  mockDisk.isFull = false;
  valueOf(await deleteBook(contextOf(shelf), ids[1], quietly));
  expect(await booksOn(shelf)).toEqual([before[0]]);
  expectNoSpareFile(files, shelf);
  const [copy] = await describeCopies(shelf.device.get().books);
  expect(copy).toMatchObject({ reason: 'deletion', cover: { name: 'Club' } });
  valueOf(await restore(shelf, copy));
  expect(await booksOn(shelf)).toEqual(before);
});

test('Delete all data leaves one empty book, and no file or copy of the others', async () => {
  const { shelf, files, ids } = await deviceWith(['Club', 'Family']);
  valueOf(await deleteBook(contextOf(shelf), ids[2], quietly));
  valueOf(await deleteAllData(contextOf(shelf)));
  expect(await booksOn(shelf)).toMatchObject([{ name: null, book: emptyBook() }]);
  expect(await listCopies()).toEqual([]);
  expectNoSpareFile(files, shelf);
});
