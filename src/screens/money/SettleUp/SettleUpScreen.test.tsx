import { screen } from '@testing-library/react-native';

import { failNextCommit } from '../../../../test/database';
import { tap, tapAll, tapId, typeInto } from '../../../../test/gestures';
import { renderApp } from '../../../../test/renderApp';
import { scorekeeper } from '../../../../test/scorekeeper';
import { findWhere } from '../../../db/read';

test('a tap records one transfer, the rest stay, and Undo takes it back', async () => {
  const { db, balances, settled } = await scorekeeper();
  await settled({ A: 0, B: 20, C: 40 });
  await renderApp('/ledger/settle-up', db);
  await tapId('mark-paid-0');
  expect(await balances()).toEqual([-20, 20, 0]);
  expect(screen.getByTestId('transfer-1')).toHaveTextContent(/B pays A₹20/);
  await tapId('undo-0');
  expect(await balances()).toEqual([-60, 20, 40]);
});

test('the cash box stands in for a player who is not present', async () => {
  const { db, settled } = await scorekeeper();
  await settled({ A: 0, B: 20, C: 40 });
  await renderApp('/ledger/settle-up?playerIds=A,B', db);
  expect(await screen.findByTestId('transfer-0')).toHaveTextContent(/Cash box pays A₹40/);
});

test('a new plan starts from what is left, and a failed save is shown', async () => {
  const { db, balances, settled } = await scorekeeper();
  await settled({ A: 0, B: 20, C: 40 });
  await renderApp('/ledger/settle-up', db);
  await tapAll('mark-paid-0 settle-present');
  expect(screen.getByText('Who is here?')).toBeOnTheScreen();
  await tap(screen.getByRole('checkbox', { name: 'B' }));
  failNextCommit(db);
  await tapId('mark-paid-0');
  expect(screen.getByTestId('error')).toHaveTextContent(/out of space/);
  await tapId('mark-paid-0');
  expect(await balances()).toEqual([-20, 0, 0]);
});

test.each([
  ['a player', ''],
  ['the cash box', '?playerIds=C'],
])('the UPI id of %s is asked for, and the transfer is recorded as UPI', async (_, query) => {
  const { db, settled } = await scorekeeper();
  await settled({ A: 0, B: 20, C: 40 });
  await renderApp(`/ledger/settle-up${query}`, db);
  await tapAll('upi-0 save-upi');
  expect(screen.getByTestId('error')).toHaveTextContent(/looks like name@bank/);
  typeInto('payee-upi', 'asha@okbank');
  await tapId('save-upi');
  expect(await screen.findByLabelText('QR code to pay asha@okbank')).toBeOnTheScreen();
  await tapId('confirm');
  expect(await findWhere(db, 'payments', {})).toMatchObject([{ method: 'upi', amount: 40_00 }]);
});
