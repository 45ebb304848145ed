import { screen } from '@testing-library/react-native';

import { bookkeeper } from '../../../../test/bookkeeper';
import { tap, tapAll, tapId, typeInto } from '../../../../test/gestures';
import { renderApp } from '../../../../test/renderApp';

const expectText = (testID, text) => expect(screen.getByTestId(testID)).toHaveTextContent(text);

async function type(amount, reason) {
  await screen.findByTestId('amount');
  typeInto('amount', amount);
  typeInto('reason', reason);
}

test('a night’s dinner is shared by those who played, and is listed with that night', async () => {
  const { db, game, balances, statement } = await bookkeeper('ABCD');
  const gameId = await game([[0, 20, 40]], { paid: 'ABC' });
  await renderApp(`/night/${gameId}`, db);
  await tapId('add-expense');
  await type('1,000', 'Dinner');
  await tapId('save-expense');
  expectText('error', 'Choose who paid.');
  await tapId('payer-0');
  expectText('portion-0', '₹333.34');
  expectText('portion-2', '₹333.33');
  expect(screen.getByTestId('sharer-3')).not.toBeChecked();
  await tapId('save-expense');
  expect(await balances()).toEqual([-666.66, 333.33, 333.33, 0]);
  expect(await screen.findByTestId('night-expense')).toHaveTextContent('DinnerPaid by A₹1,000');
  expect((await statement('B')).at(-1)).toBe('05-20 expense 333.33 = 333.33');
});

test('typed shares must add up, and an edit shows what it moves before it is saved', async () => {
  const { db, balances } = await bookkeeper();
  await renderApp('/ledger', db);
  await tapAll('menu add-expense');
  await type('100', 'Taxi');
  await tapAll('payer-box borne-shares');
  typeInto('typed-portion-1', '70');
  typeInto('typed-portion-2', '1.2.3');
  await tapId('save-expense');
  expectText('error', /^C · /);
  typeInto('typed-portion-2', '20');
  await tapId('save-expense');
  expectText('error', '₹10 is left to share.');
  typeInto('typed-portion-2', '30');
  await tapId('save-expense');
  expect(await balances()).toEqual([0, 70, 30]);

  await tap((await screen.findAllByTestId('entry-expense'))[0]);
  expect(await screen.findByTestId('entry-facts')).toHaveTextContent(/B’s share₹70C’s share₹30/);
  await tapId('edit-entry');
  expect(await screen.findByTestId('typed-portion-0')).toHaveDisplayValue('70');
  await tapAll('borne-equal save-expense');
  expect(await screen.findByTestId('after-0')).toHaveTextContent('owes ₹50');
  expect(await balances()).toEqual([0, 70, 30]);
  await tapId('confirm');
  expect(await balances()).toEqual([0, 50, 50]);
});

test('the fund bears no more than it has, and the expense is removed from the fund’s row', async () => {
  const { db, deposit, fund, balances } = await bookkeeper();
  await deposit(50);
  await renderApp('/ledger/expense', db);
  await type('60', 'Decks');
  await tapAll('payer-1 borne-fund save-expense');
  expectText('error', 'The welfare fund would be ₹10 short.');
  typeInto('amount', '30');
  expectText('fund-left', 'The fund has ₹50, and will have ₹20.');
  await tapId('save-expense');
  expect([await fund(), await balances()]).toEqual([20, [0, -30, 0]]);
  await tapAll('back open-welfare welfare-expense remove-entry confirm');
  expect([await fund(), await balances()]).toEqual([50, [0, 0, 0]]);
});

test('in a large circle nobody starts ticked, and the shares are repeated by the button', async () => {
  await renderApp('/ledger/expense', (await bookkeeper('ABCDEFGH')).db);
  await type('80', 'Tea');
  await tapAll('payer-0 save-expense');
  expectText('error', /^Choose who shares it/);
  await tapAll('sharer-1 sharer-7');
  expectText('all-portions', '₹40 each for 2 players: B and H');
  await tapId('tick-all');
  expectText('portion-4', '₹10');
});
