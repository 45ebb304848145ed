import { cleanup, screen } from '@testing-library/react-native';
import { Share } from 'react-native';

import { bookkeeper } from '../../../../test/bookkeeper';
import { failNextCommit } from '../../../../test/database';
import { gameAfter } from '../../../../test/gameAfter';
import { tapAll, tapButton, tapId, typeInto } from '../../../../test/gestures';
import { renderApp } from '../../../../test/renderApp';
import {
  countUnfinishedGames,
  readCopyOf,
  readGameLog,
  readUnfinishedGames,
} from '../../../db/queries/games';

const shown = (testID) => screen.getByTestId(testID);

async function detailOf(rounds, setup = {}) {
  const keeper = await bookkeeper('ABCD');
  const gameId = await keeper.game(rounds, setup);
  return { ...keeper, gameId, ...(await renderApp(`/history/${gameId}`, keeper.db)) };
}

test('the 70 is corrected to 20, the payments stand, and the group is told', async () => {
  const keeper = await bookkeeper();
  const gameId = await keeper.game(
    [
      [0, 40, 70],
      [10, 0, 20],
    ],
    { paid: 'AC' },
  );
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  await renderApp(`/history/${gameId}`, keeper.db);
  await tapAll('correct-game cell-0-2 key-2 key-0 save-round save-correction share-preview');
  expect(share.mock.calls[0][0].message).toBe(
    [
      '*Correction to Points · Wed, 20 May 2026*',
      'Round 1, C: 70 → 20',
      '',
      '• A: settled → owes ₹50',
      '• C: settled → gets ₹50',
    ].join('\n'),
  );
  failNextCommit(keeper.db);
  await tapId('confirm');
  expect(await keeper.balances()).toEqual([0, 10, 0]);
  await tapId('confirm');
  expect(await keeper.balances()).toEqual([50, 10, -50]);
  expect(await screen.findByTestId('correction')).toHaveTextContent(
    /^Corrected on .*Round 1, C: 70 → 20 A −₹50 C \+₹50$/,
  );
});

const OPENING = [0, 11, 12];

test.each([
  ['single', 0, [OPENING]],
  ['points', 1, [OPENING, OPENING, OPENING]],
  ['pool101', 0, [OPENING, [0, 70, 70], [0, 80, 80]]],
  ['pool101', 2, [OPENING, [0, 70, 70], [0, 80, 80]]],
  ['pool201', 0, [OPENING, OPENING]],
  ['pool51', 1, [OPENING, [0, 40, 40]]],
])(
  'one score of a %s game, in round index %d, is mended in 7 taps',
  async (type, round, rounds) => {
    const { db, gameId, routeName } = await detailOf(rounds, { type, buyIn: 100_00, maxCount: 80 });
    const taps = `correct-game cell-${round}-2 key-2 key-5 save-round save-correction confirm`;
    await tapAll(taps);
    expect(taps.split(' ')).toHaveLength(7);
    expect((await readGameLog(db, gameId)).rounds[round].scores.C).toBe(25);
    expect([routeName(), await readUnfinishedGames(db)]).toEqual(['GameDetail', []]);
  },
);

test('a pool that all have paid is corrected from Settlement so that B won', async () => {
  const rules = { buyIn: 100_00, welfareMode: 'percent', welfareValue: 5_00 };
  const { balances, routeName } = await gameAfter(
    'pool101',
    rules,
    { A: 80, B: 0, C: 80 },
    { A: 0, B: 80, C: 80 },
    { A: 0, B: 80 },
  );
  await tapAll('settle-game paid-all confirm-settlement correct-game');
  await tapAll('cell-2-0 win-1 full-0 save-round save-correction');
  expect(await screen.findByTestId('fund-after')).toHaveTextContent('₹15');
  await tapId('confirm');
  expect(await balances()).toEqual([285, -285, 0]);
  expect(routeName()).toBe('Settlement');
  expect(await screen.findByText('B won')).toBeOnTheScreen();
});

test('the split starts as it was settled, and must add up to a corrected stake', async () => {
  const split = { method: 'manual', amounts: { A: 200_00, B: 100_00 } };
  const { balances } = await detailOf([OPENING], { type: 'pool101', buyIn: 100_00, split });
  await tapAll('correct-game menu stake');
  typeInto('buy-in', '200');
  await tapAll('save-stake save-correction');
  expect(await screen.findByTestId('error')).toHaveTextContent('₹300 of the prize is left over.');
  expect(shown('confirm')).toBeDisabled();
  await tapAll('rest-1 confirm');
  expect(await balances()).toEqual([0, -200, 200, 0]);
});

test.each([
  ['follows', 'save-correction confirm', [-23, 11, 0, 0]],
  ['stays when unticked', 'save-correction follows-0 confirm', [-23, 11, -12, 12]],
])('a seat is given to another player, and its payment %s', async (_, taps, expected) => {
  const { balances } = await detailOf([OPENING], { paid: 'C' });
  await tapAll('correct-game menu reseat reseat-2');
  await tapButton('D');
  await tapAll(taps);
  expect(await balances()).toEqual(expected);
  expect(await screen.findByTestId('correction')).toHaveTextContent(/D played in C’s seat/);
});

test('a correction outlives a restart, changes nothing until saved, and can be dropped', async () => {
  const { db, balances } = await detailOf([OPENING]);
  await tapAll('correct-game cell-0-2 key-2 key-5 save-round back');
  expect(await screen.findByTestId('copy-notice')).toBeOnTheScreen();
  cleanup();
  await renderApp('/', db);
  await tapButton('Resume Correcting Points');
  expect(await screen.findByTestId('total-2')).toHaveTextContent('25');
  await tapAll('drop-correction confirm');
  expect(await readUnfinishedGames(db)).toEqual([]);
  expect(await balances()).toEqual([-23, 11, 12, 0]);
});

test.each([
  ['only looked at', 'cell-0-2 back'],
  ['changed back', 'cell-0-2 key-5 save-round cell-0-2 key-1 key-2 save-round'],
])('a copy that was %s is never listed, and goes when it is left', async (_, taps) => {
  const { db, gameId } = await detailOf([OPENING]);
  await tapAll(`correct-game ${taps}`);
  expect(await readCopyOf(db, gameId)).toBeDefined();
  expect([await readUnfinishedGames(db), await countUnfinishedGames(db)]).toEqual([[], 0]);
  await tapId('back');
  expect(await readCopyOf(db, gameId)).toBeUndefined();
});

test('an untouched copy that could not be dropped shows neither on its game nor on Home', async () => {
  const { db, gameId } = await detailOf([OPENING]);
  await tapId('correct-game');
  failNextCommit(db);
  await tapId('back');
  expect(screen.queryByTestId('copy-notice')).toBeNull();
  await tapAll('back back');
  expect(await screen.findByTestId('recent-game')).toBeOnTheScreen();
  expect(screen.queryByTestId('resume-game')).toBeNull();
  expect(await readCopyOf(db, gameId)).toBeDefined();
});

test('a settled game is given a name', async () => {
  await detailOf([OPENING]);
  await tapAll('correct-game menu name-and-day');
  typeInto('game-name', 'x'.repeat(200));
  await tapId('save-label');
  typeInto('game-name', ' Diwali ');
  await tapAll('save-label save-correction');
  expect(await screen.findByTestId('no-balance-changes')).toBeOnTheScreen();
  await tapId('confirm');
  expect(await screen.findByRole('heading', { name: 'Diwali' })).toBeOnTheScreen();
});

test('a split that was chosen in the preview outlives Cancel', async () => {
  const { balances } = await detailOf([OPENING], { type: 'pool101', buyIn: 100_00 });
  await tapAll('correct-game save-correction split-equal cancel save-correction confirm');
  expect(await balances()).toEqual([0, 0, 0, 0]);
});

test('a winner who was not chosen follows the scores after Cancel', async () => {
  const { balances } = await detailOf([OPENING], { type: 'pool101', buyIn: 100_00 });
  await tapAll('correct-game save-correction cancel cell-0-0 win-1 drop-0 save-round');
  await tapAll('save-correction confirm');
  expect(await balances()).toEqual([100, -200, 100, 0]);
});
