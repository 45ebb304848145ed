import { screen } from '@testing-library/react-native';

import { bookkeeper } from '../../../../test/bookkeeper';
import { tapAll, tapId } from '../../../../test/gestures';
import { renderApp } from '../../../../test/renderApp';
import { archivePlayer } from '../../../actions/players';
import { recordResult } from '../../../actions/results';
import { moveFund } from '../../../actions/welfare';

const shown = (testID) => screen.findByTestId(testID);

test('of a game entered twice and paid twice, one is voided, and Correct brings it back', async () => {
  const { db, game, balances, run } = await bookkeeper();
  const enter = () => game([[0, 40, 80]], { type: 'single', paid: 'ABC' });
  await enter();
  const twinId = await enter();
  await run(archivePlayer, { playerId: 'C' });
  await renderApp(`/history/${twinId}`, db);
  await tapId('void-game');
  expect(await shown('after-0')).toHaveTextContent('owes ₹120');
  expect(await shown('archived-with-balance')).toHaveTextContent(/^C is archived/);
  await tapId('confirm');
  expect(await balances()).toEqual([120, -40, -80]);
  expect(await shown('void-notice')).toBeOnTheScreen();
  expect(await shown('correction')).toHaveTextContent(/^Voided on /);
  expect(screen.queryByTestId('void-game')).toBeNull();

  await tapAll('correct-game save-correction confirm');
  expect(await balances()).toEqual([0, 0, 0]);
});

test('Delete lists the payments in its way, offers Void first, and can remove them too', async () => {
  const { db, game, record, writeOff, balances, fund } = await bookkeeper();
  const gameId = await game([[0, 20, 40]], {
    welfareMode: 'fixed',
    welfareValue: 10_00,
    paid: 'C',
  });
  await record(moveFund, { kind: 'withdrawal', amount: 4_00 });
  await writeOff('B', 5);
  const { routeName } = await renderApp(`/history/${gameId}`, db);
  await tapId('delete-game');
  expect(await shown('blocker')).toHaveTextContent(/^₹40 from C to the cash box/);
  await tapId('void-instead');
  expect(await shown('confirm')).toHaveTextContent('Void game');
  await tapAll('cancel delete-game delete-with-payments');
  expect(await shown('fund-overspent')).toHaveTextContent('This leaves the fund overspent by ₹4.');
  expect(await shown('causes')).toHaveTextContent('₹5 of B’s write-off is taken back');
  await tapId('confirm');
  expect([await balances(), await fund(), routeName()]).toEqual([[0, 0, 0], -4, 'History']);
});

test('a result has no rounds, shows the difference that it keeps, and can be deleted', async () => {
  const { db, record } = await bookkeeper();
  const gameId = await record(recordResult, {
    day: '2026-05-01',
    name: 'From paper',
    type: null,
    nets: [
      { playerId: 'A', net: -70_00 },
      { playerId: 'B', net: 50_00 },
    ],
    alreadyPaid: true,
    restToWelfare: false,
  });
  const { routeName } = await renderApp(`/history/${gameId}`, db);
  expect(await shown('net-1')).toHaveTextContent('+₹50');
  expect(await shown('result-difference')).toHaveTextContent(/₹20 more was lost than won/);
  expect(screen.queryByTestId('view-rounds')).toBeNull();
  await tapId('correct-game');
  expect(routeName()).toBe('Result');
  await tapAll('back delete-game confirm');
  expect(routeName()).toBe('History');
  expect(screen.queryByTestId('history-game')).toBeNull();
});
