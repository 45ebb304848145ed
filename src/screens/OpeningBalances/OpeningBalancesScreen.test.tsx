import { screen } from '@testing-library/react-native';

import { tapId, typeInto } from '../../../test/gestures';
import { renderApp } from '../../../test/renderApp';
import { scorekeeper } from '../../../test/scorekeeper';

test('paper balances show the cash that they imply, and a bad amount saves nothing', async () => {
  const { db, balances } = await scorekeeper();
  await renderApp('/ledger/opening', db);
  typeInto('opening-amount-0', '1,000');
  typeInto('opening-amount-1', '12.345');
  await tapId('opening-1-gets');
  typeInto('opening-fund', 'Rs. 2,000');
  await tapId('save-balances');
  expect(screen.getByText('Use 2 decimal places at most.')).toBeOnTheScreen();
  expect(await balances()).toEqual([0, 0, 0]);

  typeInto('opening-amount-1', '250/-');
  expect(screen.getByTestId('implied-cash')).toHaveTextContent('₹1,250');
  await tapId('save-balances');
  expect(await balances()).toEqual([1000, -250, 0]);
});
