import { act, screen } from '@testing-library/react-native';

import {
  allShown,
  choose,
  confirmPreview,
  KEPT,
  press,
  shown,
  takeShared,
  told,
} from '../../../../test/phoneFiles';

import { backupOf, writeBooks } from '../../../../test/backups';
import { entries } from '../../../../test/play';
import { renderApp } from '../../../../test/renderApp';
import { scorekeeper } from '../../../../test/scorekeeper';
import { addBook } from '../../../../test/shelf';
import { recordPayment } from '../../../actions/payments';
import { addRound } from '../../../actions/play';
import { moveFund } from '../../../actions/welfare';
import { readBook } from '../../../db/bulk';

test('it says what is only here, whatever its date, and how each balance would change', async () => {
  const keeper = await scorekeeper('ABCD');
  await keeper.settled({ A: 0, B: 10, C: 20, D: 30 });
  const gameId = await keeper.start('pool101');
  const file = (await backupOf(keeper.db)).data;

  await keeper.run(addRound, {
    gameId,
    roundId: keeper.newId(),
    entries: entries({ A: 0, B: 2, C: 3, D: 4 }),
  });
  await keeper.settled({ A: 0, B: 40, C: 5, D: 70 }, {}, { B: 'cash' });
  const date = 1000;
  await keeper.run(recordPayment, {
    id: 'p',
    fromId: 'B',
    toId: null,
    amount: 10_00,
    method: 'cash',
    date,
    note: '',
  });
  await keeper.run(moveFund, { id: 'w', kind: 'deposit', amount: 25_00, reason: 'Gift', date });
  await renderApp('/settings', keeper.db);
  await choose(file);

  expect(await shown('preview-loss')).toHaveTextContent(
    /only here:\s1 game · latest .+\s2 payments · latest .+\s1 other entry · latest .+\s1 game goes back/,
  );
  expect(await shown('preview-fund')).toHaveTextContent('₹25 → ₹0');
  await press('preview-more');
  const balances = await allShown('preview-balance');
  expect(balances.map(({ children }) => children.join(''))).toEqual([
    'gets ₹175 → gets ₹60',
    'owes ₹100 → owes ₹30',
    'settled → owes ₹10',
    'owes ₹25 → owes ₹20',
  ]);
});

test('it warns of nothing when the file holds all that is here', async () => {
  const keeper = await scorekeeper();
  await keeper.settled({ A: 0, B: 10, C: 20 }, {}, { B: 'cash' });
  await keeper.run(moveFund, { id: 'w', kind: 'deposit', amount: 25_00, reason: 'Gift', date: 1 });
  await renderApp('/settings', keeper.db);
  await choose((await backupOf(keeper.db)).data);
  await told('No balance changes.');
  expect(screen.queryByTestId('preview-loss')).toBeNull();
});

test('of several books it names each, and gives in full those that lose anything', async () => {
  const keeper = await scorekeeper();
  const earlier = await readBook(keeper.db);
  await keeper.settled({ A: 0, B: 10, C: 20 });
  const now = await readBook(keeper.db);
  const { shelf } = await renderApp('/settings', keeper.db);
  const clubId = await act(() => addBook(shelf, 'Club', now));
  await act(() => addBook(shelf, 'Family', now));
  const covered = (id, name, book) => ({ cover: { id, name, isPutAway: false }, book });
  await choose(
    await writeBooks(1, [
      covered(shelf.device.get().openId, null, now),
      covered(clubId, 'Club', earlier),
      covered('trip', 'Trip', now),
    ]),
  );

  const [club, main, trip] = await allShown('preview-book');
  expect(club).toHaveTextContent('ClubReplaces the book here');
  expect(main).toHaveTextContent('Main bookReplaced, with nothing lost · 1 game');
  expect(trip).toHaveTextContent('TripNew on this device · 1 game');
  expect(await shown('preview-loss')).toHaveTextContent(/only here:\s1 game/);
  await told(/^Your other book stays as it is/);
  await confirmPreview('1 → 0');
  expect((await act(() => shelf.books())).map(({ summary }) => summary.games)).toEqual([
    1, 0, 1, 1,
  ]);
});

test('a backup of release 1 can be added as a new book, which loses nothing', async () => {
  const keeper = await scorekeeper();
  await keeper.settled({ A: 0, B: 10, C: 20 });
  const { shelf } = await renderApp('/settings', keeper.db);
  await choose(KEPT);
  await shown('preview-loss');
  await press('import-add');
  expect(screen.queryByTestId('preview-loss')).toBeNull();
  await confirmPreview('0 → 20');
  expect((await act(() => shelf.books())).map(({ summary }) => summary.players)).toEqual([3, 6]);
});

test('an export says which book it left out, and offers its rescue file', async () => {
  const keeper = await scorekeeper();
  await keeper.settled({ A: 0, B: 10, C: 20 });
  const { shelf } = await renderApp('/settings', keeper.db);
  await act(async () => addBook(shelf, 'Club', { ...(await readBook(keeper.db)), results: [] }));
  await press('backup-export');
  expect((await takeShared()).name).toMatch(/^rummy-backup-/);
  await press('confirm');
  expect(await shown('error')).toHaveTextContent(/^“Club” has a fault, so it is not in this file/);
  await press('export-rescue');
  expect((await takeShared()).name).toMatch(/^rummy-rescue-/);
});
