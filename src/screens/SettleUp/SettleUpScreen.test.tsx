import { screen } from '@testing-library/react-native';

import { tapButton, tapId } from '../../../test/gestures';
import { renderApp } from '../../../test/renderApp';
import { scorekeeper } from '../../../test/scorekeeper';

test('a tap records one transfer, the rest stay, and Undo takes it back', async () => {
  const { db, balances, settled } = await scorekeeper();
  await settled({ A: 0, B: 20, C: 40 });
  await renderApp('/ledger/settle-up', db);
  await tapId('mark-paid-0');
  expect(await balances()).toEqual([-20, 20, 0]);
  expect(screen.getByTestId('transfer-1')).toHaveTextContent(/B pays A₹20/);
  await tapButton('Undo');
  expect(await balances()).toEqual([-60, 20, 40]);
});

test('the cash box stands in for a player who is not present', async () => {
  const { db, settled } = await scorekeeper();
  await settled({ A: 0, B: 20, C: 40 });
  await renderApp('/ledger/settle-up?playerIds=A,B', db);
  expect(await screen.findByTestId('transfer-0')).toHaveTextContent(/Cash box pays A₹40/);
});
