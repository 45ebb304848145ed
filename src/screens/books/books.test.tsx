import { screen, waitFor } from '@testing-library/react-native';

import { openTestDriver } from '../../../test/database';
import { tap, tapAll, tapButton, tapId, typeInto } from '../../../test/gestures';
import { cachePremium } from '../../../test/premium';
import { renderApp } from '../../../test/renderApp';
import { scorekeeper } from '../../../test/scorekeeper';
import { addBook, memoryFiles, shelfOf } from '../../../test/shelf';
import { savePlayer } from '../../actions/players';
import { setCashBoxUpiId, setCurrency } from '../../actions/settings';
import { shareText } from '../../platform/sharing';

jest.mock('../../platform/sharing');

const expectText = (testID, text) =>
  waitFor(() => expect(screen.getByTestId(testID)).toHaveTextContent(text));
const lastShared = () => shareText.mock.lastCall[0];

async function indebted() {
  const keeper = await scorekeeper();
  await keeper.settled({ A: 0, B: 40, C: 60 });
  return keeper;
}

test('one book is never named; with two, screens and messages say which is open', async () => {
  const { db } = await indebted();
  await renderApp('/', db);
  expect(screen.queryByTestId('switch-book')).toBeNull();
  await tapAll('open-ledger share-dues');
  expect([screen.queryByTestId('in-book'), lastShared()]).toEqual([
    null,
    expect.stringMatching(/^\*Rummy dues/),
  ]);

  await tapAll('back open-settings open-books new-book confirm');
  await expectText('error', 'Enter a name.');
  typeInto('book-name', 'Trip');
  typeInto('currency', '$');
  typeInto('first-book-name', 'Friday');
  await tap(screen.getByText('From Main book'));
  await tapId('confirm');
  await expectText('switch-book', 'Trip');
  await expectText('to-collect', '$0');
  await tapId('open-players');
  expect(await screen.findAllByTestId('player-row')).toHaveLength(3);

  await tapAll('back switch-book');
  await tapButton('More actions for Friday');
  await tapId('rename-book');
  typeInto('book-name', 'Club');
  await tapId('confirm');
  const [club] = screen.getAllByTestId('book');
  expect(club).toHaveTextContent(/Club3 players · 1 game ₹100 to collect/);
  await tap(club);
  await expectText('to-collect', '₹100');
  await tapAll('open-ledger share-dues');
  await expectText('in-book', 'Club');
  expect(lastShared()).toMatch(/^Book: Club\n\n\*Rummy dues/);
});

test('a game is moved with its draft, and the book that it left still lists it', async () => {
  const keeper = await scorekeeper();
  const gameId = await keeper.start('pool101');
  await addBook(await shelfOf(keeper.db), 'Family');
  await renderApp(`/game/${gameId}`, keeper.db);
  await tapAll('add-round win-0 drop-1 full-2 save-round add-round drop-0 back menu move-game');
  await expectText('move-matches', 'Will be added to it: A, B and C');
  await tapId('confirm');
  await expectText('in-book', 'Family');
  await expectText('total-2', '80');

  await tapAll('back switch-book');
  await tap((await screen.findAllByTestId('book'))[0]);
  await expectText('other-book-game', /Family · Pool 101A, B and C/);
  expect(screen.queryByTestId('resume-game')).toBeNull();
  await tapAll('other-book-game add-round win-1 drop-2 save-round');
  await expectText('total-0', '20');
});

test('a book that is put away is not offered a game until it is brought back', async () => {
  const keeper = await scorekeeper();
  await keeper.start('pool101');
  await addBook(await shelfOf(keeper.db), 'Trip');
  await renderApp('/books', keeper.db);
  await tapButton('More actions for Trip');
  await tapAll('put-away back resume-game menu');
  expect(screen.queryByTestId('move-game')).toBeNull();
  await tapAll('close-sheet back switch-book');
  await expectText('put-away-book', /Trip/);
  await tapButton('More actions for Trip');
  await tapAll('bring-back back resume-game menu');
  expect(screen.getByTestId('move-game')).toBeOnTheScreen();
});

test('a damaged book is named and offers the others, and setting it aside keeps premium', async () => {
  const { db } = await indebted();
  const files = memoryFiles(db);
  const shelf = await shelfOf(db, files);
  await cachePremium(db);
  await addBook(shelf, 'Trip');
  files.drivers.set(shelf.device.get().books[1].file, openTestDriver(Buffer.alloc(9000, 7)));
  await renderApp('/books', db);
  await tap(await screen.findByText('Trip'));
  await screen.findByTestId('storage-damaged');
  expect(screen.getByRole('heading', { name: 'Trip' })).toBeOnTheScreen();
  await tapId('book');
  await expectText('to-collect', '₹100');

  await tapId('switch-book');
  await tap(await screen.findByText('Trip'));
  await tapButton('Restore a backup');
  await tapId('confirm');
  await expectText('in-book', 'Trip');
  expect(shelf.device.get()).toMatchObject({ entitlement: { isPremium: true }, books: [{}, {}] });
});

test('a book in dollars has "pay to" lines, and nothing of UPI', async () => {
  const keeper = await indebted();
  await keeper.run(savePlayer, { id: 'A', upiId: 'aa@bank' });
  await keeper.run(setCashBoxUpiId, { upiId: 'box@bank' });
  await keeper.run(setCurrency, { currency: '$' });
  const expectNoUpi = () => expect(screen.queryByText(/UPI|@bank/)).toBeNull();
  await renderApp('/settings', keeper.db);
  expectNoUpi();
  await tapId('edit-cash-box-pay-to');
  typeInto('cash-box-pay-to', 'Venmo @table');
  await tapId('save-setting');

  await renderApp('/players/B', keeper.db);
  await tapId('remind');
  expect(lastShared()).toContain('You can pay to:\nVenmo @table');
  await tapId('edit-player');
  expectNoUpi();
  await tapAll('close-sheet pay-player');
  expectNoUpi();

  await renderApp('/ledger/settle-up', keeper.db);
  await tapId('paid-by-0');
  expectNoUpi();
  await tapAll('close-sheet pay-to-0');
  typeInto('payee-pay-to', ' Zelle 555 0100 ');
  await tapId('remind-transfer');
  expect(lastShared()).toMatch(/to pay A \*\$\d0\*.*\n\nYou can pay to:\nZelle 555 0100\n/);
  await tapId('share-transfers');
  expect(lastShared()).toMatch(/\*Where to pay\*\nA: Zelle 555 0100$/);
});
