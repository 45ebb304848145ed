import { screen } from '@testing-library/react-native';
import { Share } from 'react-native';

import { failNextCommit } from '../../../../test/database';
import { tap, tapAll, tapId, typeInto } from '../../../../test/gestures';
import { renderApp } from '../../../../test/renderApp';
import { scorekeeper } from '../../../../test/scorekeeper';
import { savePlayer } from '../../../actions/players';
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

test('a wrong UPI id is changed in its sheet', async () => {
  const { db, run, settled } = await scorekeeper();
  await settled({ A: 0, B: 20, C: 40 });
  await run(savePlayer, { id: 'A', upiId: 'wrong@okbank' });
  await renderApp('/ledger/settle-up', db);
  await tapAll('upi-0 change-upi');
  typeInto('payee-upi', 'right@okbank');
  expect(screen.getByTestId('confirm')).toBeDisabled();
  await tapId('save-upi');
  expect(await screen.findByLabelText('QR code to pay right@okbank')).toBeOnTheScreen();
});

test('a list that was only shown holds still after a part payment and a restart', async () => {
  const shared = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  const { db, settled } = await scorekeeper();
  await settled({ A: 0, B: 20, C: 50 }, { welfareMode: 'fixed', welfareValue: 40_00 });
  await renderApp('/ledger/settle-up', db);
  await screen.findByTestId('transfer-2');
  await tapAll('back record-payment');
  await tap(await screen.findByRole('radio', { name: 'C owes ₹50' }));
  typeInto('amount', '35');
  await tapId('save-payment');
  screen.unmount();

  await renderApp('/ledger/settle-up', db);
  expect(await screen.findByTestId('part-paid-0')).toHaveTextContent('₹35 of ₹40 is paid');
  await tapId('share-transfers');
  expect(shared.mock.lastCall[0].message).toContain(
    '• C pays the cash box *₹5*\n• B pays A *₹20*\n• C pays A *₹10*',
  );
});

test('Undo survives switching between Everyone and Players present', async () => {
  const { db, balances, settled } = await scorekeeper();
  await settled({ A: 0, B: 20, C: 40 });
  await renderApp('/ledger/settle-up?playerIds=B', db);
  await tapAll('settle-everyone mark-paid-0 settle-present settle-everyone undo-0');
  expect(await balances()).toEqual([-60, 20, 40]);
  await tapAll('mark-paid-0 settle-present mark-paid-0 settle-everyone');
  expect(screen.getByTestId('transfer-0')).toHaveTextContent(/Cash box pays A₹20/);
  await tapAll('undo-2 undo-0');
  expect(await balances()).toEqual([-60, 20, 40]);
});

test('Mark paid records the method last used, which can be changed before and after', async () => {
  const { db, settled } = await scorekeeper();
  await settled({ A: 0, B: 2, C: 2 }, {}, { A: 'cash', B: 'cash', C: 'upi' });
  await settled({ A: 0, B: 20, C: 40 });
  await renderApp('/ledger/settle-up', db);
  const methods = async () =>
    (await findWhere(db, 'payments', { toId: 'A', gameId: null })).map(({ method }) => method);
  expect(await screen.findByTestId('paid-by-0')).toHaveTextContent('UPI');
  await tapAll('mark-paid-0 paid-by-1 method-other mark-paid-1');
  expect(await methods()).toEqual(['upi', 'other']);
  await tapAll('paid-by-0 method-cash');
  expect(await methods()).toEqual(['cash', 'other']);
  expect(screen.getByTestId('paid-by-0')).toHaveTextContent('Cash');
});
