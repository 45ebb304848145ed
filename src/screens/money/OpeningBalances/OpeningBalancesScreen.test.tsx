import { screen } from '@testing-library/react-native';

import { tapAll, tapButton, tapId, typeInto } from '../../../../test/gestures';
import { renderApp } from '../../../../test/renderApp';
import { scorekeeper } from '../../../../test/scorekeeper';

test('paper balances show the cash that they imply, and a bad amount saves nothing', async () => {
  const { db, balances } = await scorekeeper();
  await renderApp('/ledger/opening', db);
  await screen.findByTestId('opening-amount-0');
  typeInto('opening-amount-0', '1,000');
  typeInto('opening-amount-1', '12.345');
  await tapId('opening-1-gets');
  typeInto('opening-fund', 'Rs. 2,000');
  await tapId('save-balances');
  expect(screen.getByText('Use 2 decimal places at most.')).toBeOnTheScreen();
  expect(screen.getByText('Correct the amount for B.')).toBeOnTheScreen();
  expect(await balances()).toEqual([0, 0, 0]);

  typeInto('opening-amount-1', '250/-');
  expect(screen.getByTestId('implied-cash')).toHaveTextContent('₹1,250');
  await tapId('save-balances');
  expect(await balances()).toEqual([1000, -250, 0]);
});

test('a new player gets the last row, and saving needs an amount and a reason', async () => {
  const { routeName } = await renderApp('/ledger/opening', (await scorekeeper('BC')).db);
  await tapId('save-balances');
  expect(screen.getByText('Enter at least one amount.')).toBeOnTheScreen();
  typeInto('new-player-name', 'Asha');
  await tapButton('Back');
  await tapButton('Keep editing');
  await tapId('add-player');
  expect(screen.getByLabelText('Asha’s opening balance')).toHaveProp('testID', 'opening-amount-2');
  typeInto('opening-amount-2', '30');
  typeInto('reason', ' ');
  await tapId('save-balances');
  expect(screen.getByText('Give a reason.')).toBeOnTheScreen();
  typeInto('reason', 'Notebook');
  await tapId('save-balances');
  expect(routeName()).toBe('Ledger');
  expect(await screen.findByTestId('account')).toHaveTextContent(/Asha.*owes ₹30/);
});

test('Save adds a name that was only typed, and waits for its amount', async () => {
  await renderApp('/ledger/opening', (await scorekeeper('B')).db);
  await screen.findByTestId('opening-amount-0');
  typeInto('opening-amount-0', '10');
  typeInto('new-player-name', 'Asha');
  await tapId('save-balances');
  expect(screen.getByTestId('added-late')).toHaveTextContent(/^Added Asha\./);
  typeInto('opening-amount-1', '30');
  await tapId('save-balances');
  expect((await screen.findAllByTestId('account'))[0]).toHaveTextContent(/Asha.*owes ₹30/);
});

test('Welfare names opening balances that do not cancel, less the fund that came with them', async () => {
  await renderApp('/ledger/opening', (await scorekeeper()).db);
  await screen.findByTestId('opening-amount-0');
  typeInto('opening-amount-0', '100');
  typeInto('opening-fund', '30');
  await tapAll('save-balances back open-welfare withdraw');
  typeInto('amount', '5');
  typeInto('reason', 'Tea');
  await tapId('confirm');
  expect(screen.getByTestId('box-short')).toHaveTextContent('The cash box is short by ₹75.');
  expect(screen.getByTestId('opening-gap')).toHaveTextContent(/account for ₹70 of that/);
});
