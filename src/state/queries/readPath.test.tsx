import { act, screen } from '@testing-library/react-native';
import { Share } from 'react-native';

import { driverOf, holdAnswers, holdWrites } from '../../../test/database';
import { gameAfter } from '../../../test/gameAfter';
import { tapAll, tapId, typeInto } from '../../../test/gestures';
import { renderApp } from '../../../test/renderApp';
import { scorekeeper } from '../../../test/scorekeeper';
import { recordPayment } from '../../actions/payments';
import { savePlayer } from '../../actions/players';

/** B owes ₹40 and C ₹80. */
async function withDues(path) {
  const keeper = await scorekeeper();
  await keeper.settled({ A: 0, B: 40, C: 80 });
  const payment = {
    id: 'paid',
    fromId: 'C',
    toId: null,
    amount: 25_00,
    method: 'cash',
    note: '',
  };
  return {
    ...keeper,
    ...(await renderApp(path, keeper.db)),
    pay: () => keeper.run(recordPayment, payment),
  };
}

/** Holds the answers to the reads that follow the next commit. */
function holdAnswersAfterCommit(db) {
  const driver = driverOf(db);
  const { exec } = driver;
  let release;
  driver.exec = async (script) => {
    await exec(script);
    release ??= holdAnswers(db);
  };
  return () => release();
}

test('a form stays until the screen that it returns to has the new balance', async () => {
  const { db, routeName } = await withDues('/players/C');
  await tapId('pay-player');
  typeInto('amount', '25');
  const release = holdAnswersAfterCommit(db);
  await tapId('save-payment');
  expect(routeName()).toBe('RecordPayment');
  await act(release);
  expect(screen.getByTestId('player-balance')).toHaveTextContent(/₹55/);
});

test('Remind during a payment sends the amount that is left after it', async () => {
  const shared = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  const { db, pay } = await withDues('/players/C');
  const release = holdWrites(db);
  void pay();
  await tapId('remind');
  await act(release);
  expect(shared.mock.calls.map(([{ message }]) => message)).toEqual([
    expect.stringContaining('₹55'),
  ]);
});

test('a buried screen shows nothing until it has caught up', async () => {
  const { db, pay, navigation } = await withDues('/');
  await tapAll('open-ledger settle-up');
  await act(pay);
  const release = holdAnswers(db);
  await act(async () => navigation.navigate('Home', undefined, { pop: true }));
  expect(screen.queryByTestId('to-collect')).toBeNull();
  await act(release);
  expect(await screen.findByTestId('to-collect')).toHaveTextContent('₹95');
});

test('a screen that an address buried reads as it is uncovered', async () => {
  await withDues('/ledger/settle-up');
  await tapAll('back back');
  expect(await screen.findByTestId('to-collect')).toHaveTextContent('₹120');
});

test('a new screen does not start from what a buried one has read', async () => {
  const { pay, navigation } = await withDues('/players/C');
  await act(async () => navigation.navigate('Ledger'));
  await act(pay);
  await tapId('settle-up');
  expect(await screen.findByText('₹55')).toBeOnTheScreen();
  expect(screen.queryByText('₹80')).toBeNull();
});

test('a player who is added gets an account in reads that were made before', async () => {
  const { run } = await withDues('/players/D');
  await act(() => run(savePlayer, { id: 'D', name: 'D' }));
  expect(screen.getByTestId('player-balance')).toBeOnTheScreen();
});

test('typing and saving a round asks SQLite nothing', async () => {
  const { db } = await gameAfter('pool101', {});
  await tapId('add-round');
  const asked = jest.spyOn(driverOf(db), 'all');
  await tapAll('win-0 drop-1 middle-2 save-round');
  expect(screen.getByTestId('total-2')).toHaveTextContent('40');
  expect(asked).not.toHaveBeenCalled();
});
