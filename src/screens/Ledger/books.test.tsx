import { screen } from '@testing-library/react-native';

import { tap, tapButton, tapId, typeInto } from '../../../test/gestures';
import { renderApp } from '../../../test/renderApp';
import { scorekeeper } from '../../../test/scorekeeper';

async function open(path) {
  const keeper = await scorekeeper();
  await keeper.settled({ A: 0, B: 20, C: 40 }, { welfareMode: 'fixed', welfareValue: 10_00 });
  await renderApp(path, keeper.db);
  return keeper;
}

async function saveAmount(amount, reason) {
  typeInto('amount', amount);
  typeInto('reason', reason);
  await tapId('confirm');
}

test('a direct payment is recorded from the Ledger, and removed again', async () => {
  const { balances } = await open('/ledger');
  await tapId('record-payment');
  await tapId('direction-direct');
  await tap(screen.getByRole('radio', { name: 'C owes ₹40' }));
  await tap(screen.getByRole('radio', { name: 'A gets ₹50' }));
  await tapId('save-payment');
  expect(await balances()).toEqual([-10, 20, 0]);
  await tap((await screen.findAllByTestId('entry-payment'))[0]);
  await tapId('remove-entry');
  await tapId('confirm');
  expect(await balances()).toEqual([-50, 20, 40]);
});

test('a write-off cannot pass the balance or the fund', async () => {
  const { balances } = await open('/players/B');
  await tapId('write-off');
  await saveAmount('21', 'Moved away');
  expect(screen.getByText('That is more than B’s balance of ₹20.')).toBeOnTheScreen();
  await saveAmount('20', 'Moved away');
  expect(screen.getByText('The welfare fund would be ₹10 short.')).toBeOnTheScreen();
  await saveAmount('10', 'Moved away');
  expect(await balances()).toEqual([-50, 10, 40]);
});

test('a withdrawal needs a reason, and shows as advanced while the dues are unpaid', async () => {
  await open('/welfare');
  await tapId('withdraw');
  await saveAmount('4', '');
  expect(screen.getByText('Give a reason.')).toBeOnTheScreen();
  await saveAmount('4', 'Tea');
  expect(await screen.findByText('You have advanced ₹4 of your own.')).toBeOnTheScreen();
  await tapId('welfare-withdrawal');
  await tapId('confirm');
  await tapButton('By month');
  expect(await screen.findByText('In ₹10 · Out ₹0')).toBeOnTheScreen();
});

test('a game is found in History and deleted', async () => {
  const { balances } = await open('/history');
  await tapId('history-game');
  expect(await screen.findByTestId('net-0')).toHaveTextContent('+₹50');
  await tapId('delete-game');
  await tapId('confirm');
  expect(await balances()).toEqual([0, 0, 0]);
});

test('Stats ranks the players, and a locked item leads to the Paywall', async () => {
  await open('/stats');
  expect((await screen.findAllByTestId('standing'))[0]).toHaveTextContent(/1 win in 1 game.*\+₹50/);
  await tap(screen.getAllByTestId('locked')[0]);
  expect(await screen.findByTestId('paywall')).toBeOnTheScreen();
});
