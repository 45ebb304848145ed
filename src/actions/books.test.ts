import { valueOf } from '../../test/play';
import { scorekeeper } from '../../test/scorekeeper';
import { addBook, contextOf, memoryFiles, shelfOf, startShelf } from '../../test/shelf';
import { readBook } from '../db/bulk';
import { LIMITS } from '../domain/limits';
import { emptyBook } from '../domain/records/collections';
import { createBook, putBookAway, renameBook } from './books';
import { archivePlayer, savePlayer } from './players';

let shelf;
const attempt = (action, input, ...more) => action(contextOf(shelf), input, ...more);
const named = (name) => ({ id: crypto.randomUUID(), name, currency: '₹' });

test('a new book takes the active players of another, and none of its money', async () => {
  const keeper = await scorekeeper();
  await keeper.settled({ A: 0, B: 40, C: 60 });
  await keeper.run(savePlayer, { id: 'A', payTo: 'Zelle 555' });
  await keeper.run(savePlayer, { id: 'D', name: 'D' });
  await keeper.run(archivePlayer, { playerId: 'D' });
  shelf = await shelfOf(keeper.db);
  const trip = { ...named(' Trip '), currency: '$', playersFromId: contextOf(shelf).bookId };
  valueOf(await attempt(createBook, trip));
  // A retry adds nothing.
  valueOf(await attempt(createBook, trip));

  expect(await readBook(contextOf(shelf).db)).toMatchObject({
    ...emptyBook(),
    settings: [{ currency: '$' }],
    players: [{ name: 'A', payTo: 'Zelle 555' }, { name: 'B' }, { name: 'C' }],
  });
  expect(shelf.device.get().books).toMatchObject([
    { name: null, summary: { players: 3, games: 1, toCollect: 100_00, currency: '₹' } },
    { name: 'Trip', summary: { players: 3, games: 0, toCollect: 0, currency: '$' } },
  ]);
});

test('a name is only text, and a book that cannot be filled leaves no file', async () => {
  const files = memoryFiles();
  shelf = await startShelf(files);
  const name = `../device.db'; --\\`;
  valueOf(await attempt(createBook, named(name)));
  const failing = () => Promise.reject(new Error('Unreadable'));
  await expect(attempt(createBook, named('Club'), failing)).rejects.toThrow('Unreadable');
  expect(files.names()).toEqual([
    'device.db',
    'books.db',
    expect.stringMatching(/^books\/\w+\.db$/),
  ]);
  expect((await startShelf(files)).device.get().books).toMatchObject([{}, { name }]);
});

test('names are checked, and so is the number of books', async () => {
  shelf = await startShelf();
  const id = await addBook(shelf, 'Club');
  const codeOf = async (action, input) => (await attempt(action, input)).refusal?.code;
  expect(await codeOf(createBook, named(' '))).toBe('nameBlank');
  expect(await codeOf(createBook, named('Main book'))).toBe('bookNameTaken');
  expect(await codeOf(renameBook, { id, name: 'main book' })).toBe('bookNameTaken');
  expect(await codeOf(createBook, named('CLUB'))).toBe('bookNameTaken');
  expect(await codeOf(createBook, { ...named('Trip'), currency: '12' })).toBe('currencyUnreadable');
  expect(await codeOf(renameBook, { id: contextOf(shelf).bookId, name: 'club' })).toBe(
    'bookNameTaken',
  );
  expect(await codeOf(renameBook, { id, name: 'CLUB' })).toBeUndefined();

  for (let book = 3; book <= LIMITS.books; book++)
    valueOf(await attempt(createBook, named(`${book}`)));
  expect(await codeOf(createBook, named('One more'))).toBe('tooManyBooks');
});

test('putting the open book away opens another, so the last one stays', async () => {
  shelf = await startShelf();
  const [first, club] = [contextOf(shelf).bookId, await addBook(shelf, 'Club')];
  valueOf(await attempt(putBookAway, { id: first, isPutAway: true }));
  expect(contextOf(shelf).bookId).toBe(club);
  expect((await attempt(putBookAway, { id: club, isPutAway: true })).refusal.code).toBe('lastBook');
});
