import { act, screen } from '@testing-library/react-native';

import { failNextCommit } from '../../../../test/database';
import { gameAfter } from '../../../../test/gameAfter';
import { tap, tapAll, tapButton, tapId, typeInto } from '../../../../test/gestures';
import { readBook } from '../../../db/bulk';

test('a tie must be chosen, and a manual split must add up', async () => {
  const { balances } = await gameAfter(
    'pool101',
    { buyIn: 100_00 },
    { A: 0, B: 9, C: 9 },
    { A: 9, B: 0, C: 9 },
  );
  await tapAll('end-game confirm confirm-settlement');
  expect(screen.getByText('The lead is a tie. Choose the winner.')).toBeOnTheScreen();
  await tapId('split-manual');
  typeInto('manual-0', '200');
  await tapId('confirm-settlement');
  expect(screen.getByText('₹100 of the prize is left over.')).toBeOnTheScreen();
  typeInto('manual-1', '100');
  await tapAll('paid-2 confirm-settlement');
  expect(await balances()).toEqual([-100, 0, 0]);
});

test('the rest fills a manual split, and an amount that cannot be read holds it up', async () => {
  const { balances } = await gameAfter('pool101', { buyIn: 100_00 }, { A: 0, B: 9, C: 9 });
  await tapAll('end-game confirm split-manual');
  expect(screen.getByTestId('pot')).toHaveTextContent('₹300');
  typeInto('manual-0', '120.50');
  typeInto('manual-2', '1e3');
  await tapAll('rest-1 confirm-settlement');
  expect(screen.getByTestId('manual-1')).toHaveDisplayValue('179.5');
  expect(screen.getByText('Correct the marked amount.')).toBeOnTheScreen();
  await tapAll('back cancel');
  typeInto('manual-2', '');
  await tapId('confirm-settlement');
  expect(await balances()).toEqual([-20.5, -79.5, 100]);
  expect(screen.getByText('A and B won')).toBeOnTheScreen();
});

test('each player who pays now has their own method, and a failed save keeps them', async () => {
  const { db, balances } = await gameAfter('points', { pointValue: 10_000 }, { A: 0, B: 5, C: 7 });
  await tapAll('end-game confirm paid-1 paid-methods method-1-upi confirm');
  await tapAll('paid-all paid-methods method-2-other confirm');
  expect(screen.getByTestId('paid-methods')).toHaveTextContent('Mixed');
  failNextCommit(db);
  await tapId('confirm-settlement');
  expect(screen.getByText(/out of space/)).toBeOnTheScreen();
  await tapId('confirm-settlement');
  const { payments } = await readBook(db);
  expect(payments.map((p) => `${p.fromId ?? p.toId} ${p.method}`).sort()).toEqual([
    'A upi',
    'B upi',
    'C other',
  ]);
  expect(await balances()).toEqual([0, 0, 0]);
});

test('the stake is corrected on Settlement, which names the Points method', async () => {
  const rules = { pointValue: 5000, pointsMethod: 'lowestTotal' };
  await gameAfter('points', rules, { A: 0, B: 40, C: 80 }, { A: 10, B: 0, C: 20 });
  await tapAll('end-game confirm settlement-menu');
  await tapButton('Stake and rules');
  typeInto('point-value', '1');
  await tapId('save-stake');
  expect(screen.getByText('Lowest total takes all')).toBeOnTheScreen();
  expect(screen.getByTestId('net-0')).toHaveTextContent('+₹140');
  await tapAll('settlement-menu reopen-game');
  expect(await screen.findByTestId('add-round')).toBeOnTheScreen();
});

test('in Points a player sits out and another leaves, and the running money follows', async () => {
  await gameAfter('points', { pointValue: 10_000 }, { A: 0, B: 5, C: 7 });
  await tapAll('add-round sit-out sit-out-0 win-1 drop-2 save-round menu leave');
  await tap(screen.getByRole('radio', { name: 'C' }));
  await tapId('confirm');
  expect(screen.getByTestId('status-0')).toHaveTextContent('+₹12');
  expect(screen.getByTestId('status-2')).toHaveTextContent('−₹27 Left');
});

test('on a full disk the form keeps its scores, and saves once there is room', async () => {
  const { db } = await gameAfter('pool101', {});
  await tapAll('add-round win-0 drop-1 middle-2');
  failNextCommit(db);
  await tapId('save-round');
  expect(screen.getByText(/out of space/)).toBeOnTheScreen();
  await tapId('save-round');
  expect(await screen.findByTestId('total-2')).toHaveTextContent('40');
});

test('a discarded game moves no money and leaves Home', async () => {
  const { balances } = await gameAfter('points', { pointValue: 10_000 }, { A: 0, B: 5, C: 7 });
  await tapAll('menu discard-game confirm');
  expect(await screen.findByText('Discarded')).toBeOnTheScreen();
  expect(await balances()).toEqual([0, 0, 0]);
});

test('Back asks before it drops the ticks of Paid now', async () => {
  await gameAfter('points', { pointValue: 10_000 }, { A: 0, B: 5, C: 7 });
  await tapAll('end-game confirm paid-1 back cancel');
  expect(screen.getByTestId('paid-1')).toBeChecked();
});

test('a dirty sheet holds its screen, with one question even if both are dirty', async () => {
  const { navigation, routeName } = await gameAfter(
    'points',
    { pointValue: 10_000 },
    { A: 0, B: 5, C: 7 },
  );
  async function leaveFromSheet() {
    await tapId('settlement-menu');
    await tapButton('Stake and rules');
    typeInto('point-value', '3');
    await act(async () => navigation.goBack());
  }
  await tapAll('end-game confirm');
  await leaveFromSheet();
  await tapId('cancel');
  expect(screen.getByTestId('point-value')).toHaveDisplayValue('3');
  await tapAll('close-sheet confirm paid-1');
  await leaveFromSheet();
  expect(screen.getAllByText('Discard changes?', { includeHiddenElements: true })).toHaveLength(1);
  await tapId('confirm');
  expect(routeName()).toBe('Scoreboard');
});

const seatsInOrder = () => screen.getAllByTestId(/^line-/).map(({ props }) => props.testID);

test('a friendly Points game lists its winner first, and says by how much', async () => {
  await gameAfter('points', {}, { A: 0, B: 30, C: 'sitOut' }, { A: 30, B: 0, C: 5 });
  await tapAll('end-game confirm confirm-settlement');
  expect(seatsInOrder()).toEqual(['line-1', 'line-0', 'line-2']);
  expect(screen.getByText(/5\spoints\sup/)).toBeOnTheScreen();
});

test('a friendly pool speaks of no money, and lists the winner of a tie first', async () => {
  await gameAfter('pool101', { buyIn: 0 }, { A: 0, B: 9, C: 80 }, { A: 9, B: 0, C: 80 });
  await tapId('reentry');
  expect(screen.getByTestId('reentry-2')).toHaveTextContent('C rejoins at 9');
  await tapAll('close-sheet end-game confirm');
  expect(screen.getByLabelText('Who won')).toHaveTextContent('One winnerA shared win');
  await tapId('winner-1');
  expect([screen.queryByText(/₹/), screen.queryByTestId(/^paid-/)]).toEqual([null, null]);
  await tapId('confirm-settlement');
  expect(screen.queryByText(/₹/)).toBeNull();
  expect(seatsInOrder()).toEqual(['line-1', 'line-0', 'line-2']);
});

test('with one player left at the table, New game takes the place of Rematch', async () => {
  const { routeName } = await gameAfter('pool101', {}, { A: 0, B: 5, C: 7 });
  for (const name of 'BC') {
    await tapAll('menu leave');
    await tap(screen.getByRole('radio', { name }));
    await tapId('confirm');
  }
  await tapId('confirm-settlement');
  expect(screen.queryByTestId('rematch')).toBeNull();
  await tapButton('New game');
  expect(routeName()).toBe('NewGame');
});

const textOf = (testID) => expect(screen.getByTestId(testID));
const ticked = () =>
  screen.queryAllByRole('checkbox', { checked: true }).map(({ props }) => props.testID);

test('a new winner clears the ticks of those whose nets change, and they stay cleared', async () => {
  const { balances } = await gameAfter('pool101', { buyIn: 100_00 }, { A: 0, B: 9, C: 19 });
  await tapAll('end-game confirm paid-all');
  textOf('winners').toHaveTextContent('A won');
  expect(ticked()).toEqual(['paid-all', 'paid-0', 'paid-1', 'paid-2']);
  await tapId('winner-1');
  textOf('winners').toHaveTextContent('B won');
  expect(ticked()).toEqual(['paid-2']);
  await tapAll('winner-0 confirm-settlement');
  expect(await balances()).toEqual([-200, 100, 0]);
});

test('a player who is level has nothing to tick, and one method serves everyone', async () => {
  const rules = { pointValue: 20_000, pointsMethod: 'pairwise' };
  const { db } = await gameAfter('points', rules, { A: 0, B: 20, C: 15 }, { A: 10, B: 0, C: 15 });
  await tapAll('end-game confirm');
  textOf('settlement-method').toHaveTextContent('Everyone pays the difference');
  expect(screen.queryByTestId('paid-1')).toBeNull();
  await tapAll('paid-all paid-methods method-all-upi confirm confirm-settlement');
  const { payments } = await readBook(db);
  expect(payments.map(({ amount, method }) => [amount, method])).toEqual([
    [60_00, 'upi'],
    [60_00, 'upi'],
  ]);
});

test('roundings show as figures of their own, and the rounded nets are posted', async () => {
  const rules = { pointValue: 2500, roundTo: 5_00, welfareMode: 'fixed', welfareValue: 4_00 };
  const { balances } = await gameAfter('points', rules, { A: 0, B: 33, C: 47 });
  await tapAll('end-game confirm');
  textOf('settlement-method').toHaveTextContent(/Rounded to ₹5$/);
  textOf('line-1').toHaveTextContent(/−₹10.*Rounding\s−₹1.75/);
  textOf('welfare-amount').toHaveTextContent('₹5');
  textOf('roundings').toHaveTextContent('Welfare’s rounding +₹1');
  await tapId('confirm-settlement');
  expect(await balances()).toEqual([-15, 10, 10]);
});

test('a tie in Deals is shared unless one of the tied is chosen, and a correction can break it', async () => {
  const rounds = [
    { A: 0, B: 20, C: 40 },
    { A: 20, B: 0, C: 40 },
  ];
  const { balances } = await gameAfter('deals', { buyIn: 100_00, deals: 3 }, ...rounds);
  await tapAll('end-game confirm');
  textOf('winners').toHaveTextContent('A and B won');
  textOf('line-2').toHaveTextContent(/160\schips/);
  await tapId('split-winner');
  expect(screen.getAllByTestId(/^winner-/)).toHaveLength(2);
  await tapAll('split-equal confirm-settlement');
  expect(await balances()).toEqual([-50, -50, 100]);
  await tapAll('correct-game cell-1-2 full-2 save-round save-correction');
  await screen.findByTestId('after-0');
  await tapId('confirm');
  expect(await balances()).toEqual([100, -200, 100]);
});
