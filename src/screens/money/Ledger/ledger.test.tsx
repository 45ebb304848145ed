import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Platform, Share, TextInput } from 'react-native';

import { failNextCommit } from '../../../../test/database';
import { tap, tapAll, tapButton, tapId, typeInto } from '../../../../test/gestures';
import { renderApp } from '../../../../test/renderApp';
import { scorekeeper } from '../../../../test/scorekeeper';
import { removeRecord } from '../../../actions/ledgerRecords';
import { recordPayment } from '../../../actions/payments';
import { archivePlayer, savePlayer } from '../../../actions/players';
import { readFund } from '../../../db/queries/welfare';

/** A gets ₹50, B owes ₹20, C owes ₹40, and the fund has ₹10. */
async function open(path, prepare = async (_keeper) => {}) {
  const keeper = await scorekeeper();
  const rules = { welfareMode: 'fixed', welfareValue: 10_00 };
  const gameId = await keeper.settled({ A: 0, B: 20, C: 40 }, rules);
  await prepare(keeper);
  return { ...keeper, gameId, ...(await renderApp(path, keeper.db)) };
}

async function saveAmount(amount, reason) {
  await screen.findByTestId('amount');
  typeInto('amount', amount);
  typeInto('reason', reason);
  await tapId('confirm');
}

async function pay(amount) {
  typeInto('amount', amount);
  await tapId('save-payment');
}

const choose = (name) => tap(screen.getByRole('radio', { name }));
const expectError = (text) => expect(screen.getByTestId('error')).toHaveTextContent(text);
const payIn = (fromId, amount) => ({
  ...{ id: `paid-${fromId}`, fromId, toId: null, amount },
  ...{ method: 'upi', note: '' },
});

test('a direct payment is recorded from the Ledger, and removed again', async () => {
  const { balances } = await open('/ledger');
  await tapAll('record-payment direction-direct save-payment');
  expectError('Choose who pays.');
  await choose('B owes ₹20');
  await tapButton('Change who pays');
  await choose('C owes ₹40');
  expect(screen.getByText('After this, C is settled and A gets ₹10.')).toBeOnTheScreen();
  await tapId('save-payment');
  expect(await balances()).toEqual([-10, 20, 0]);
  await tap((await screen.findAllByTestId('entry-payment'))[0]);
  await tapAll('remove-entry confirm');
  expect(await balances()).toEqual([-50, 20, 40]);
  expect(screen.queryByTestId('entry-facts')).toBeNull();
});

test('each refusal of a payment is shown, and the form keeps what was typed', async () => {
  const { db, balances } = await open('/ledger/payment?playerId=A');
  await pay('50.01');
  expectError('That is more than the ₹50 that A gets.');
  await tapId('direction-direct');
  expect(screen.queryByTestId('error')).toBeNull();
  await choose('B owes ₹20');
  await pay('21');
  expectError('That is more than the ₹20 that B owes.');
  await pay('0');
  expectError('Enter an amount above zero.');
  await pay('-5');
  expectError('Enter it without a minus sign.');
  typeInto('note', 'x'.repeat(201));
  await pay('5');
  expectError('Keep this to 200 characters.');
  typeInto('note', 'Change from tea');
  failNextCommit(db);
  await tapId('save-payment');
  expectError(/out of space/);
  expect(await balances()).toEqual([-50, 20, 40]);
  await tapId('save-payment');
  expect(await balances()).toEqual([-45, 15, 40]);
});

test('an overpayment is rejected, and one more tap keeps it as an advance', async () => {
  const { balances } = await open('/players/C');
  await tapId('pay-player');
  await pay('50');
  expectError('That is more than the ₹40 that C owes.');
  expect(await balances()).toEqual([-50, 20, 40]);
  expect(screen.getByTestId('advance-outcome')).toHaveTextContent('After this, C gets ₹10.');
  await tapButton('Keep the ₹10 as an advance');
  expect(await screen.findByTestId('entry-payment')).toHaveTextContent(
    /₹10 as an advance₹50then gets ₹10/,
  );
});

test('one who owes nothing can hand over an advance, and the offer goes with any change', async () => {
  const { balances } = await open('/ledger/payment');
  await tapId('any-payer');
  await choose('A gets ₹50');
  await pay('500');
  typeInto('amount', '5');
  expect(screen.queryByTestId('keep-advance')).toBeNull();
  await tapAll('save-payment keep-advance');
  expect(await balances()).toEqual([-55, 20, 40]);
});

test('entries are found by name, kind and date, and closing the search brings all back', async () => {
  await open('/ledger', async ({ run }) => {
    await run(savePlayer, { id: 'B', name: 'José' });
    await run(recordPayment, payIn('B', 5_00));
  });
  const expectEntries = (count) =>
    waitFor(() => expect(screen.queryAllByTestId(/^entry-/)).toHaveLength(count));
  expect(screen.queryByTestId('search')).toBeNull();
  await tapId('find-entries');
  await act(async () => typeInto('search', 'jose'));
  await expectEntries(2);
  await tapId('kind-payment');
  await expectEntries(1);
  await tapId('period-week');
  expect(await screen.findByText('No entries match')).toBeOnTheScreen();
  await tapId('find-entries');
  await expectEntries(4);
});

test('an archived player is listed while their balance is not zero', async () => {
  await open('/ledger', async ({ run }) => {
    await run(recordPayment, payIn('C', 40_00));
    await run(archivePlayer, { playerId: 'C' });
    await run(removeRecord, { id: 'paid-C' });
  });
  expect((await screen.findAllByTestId('account'))[0]).toHaveTextContent(/Archivedowes ₹40/);
});

test('a player’s page has the five free figures', async () => {
  await open('/players/C', ({ settled }) => settled({ A: 3, B: 2, C: 0 }));
  const figures = { games: '2', wins: '1', 'win-rate': '50%', average: '20.0', net: '−₹35' };
  for (const [name, figure] of Object.entries(figures))
    expect(await screen.findByTestId(`player-${name}`)).toHaveTextContent(figure);
});

test('a payment leads to the games that it counts against', async () => {
  const { gameId, navigation } = await open('/players/C', async ({ settled, run }) => {
    for (let game = 0; game < 6; game += 1) await settled({ A: 0, B: 2, C: 2 });
    await run(recordPayment, payIn('C', 49_00));
    await settled({ A: 3, B: 2, C: 0 });
  });
  expect(await screen.findByTestId('player-net')).toHaveTextContent('−₹47');
  expect(screen.getByTestId('player-wins')).toHaveTextContent('1');
  await tapId('entry-payment');
  expect(await screen.findByTestId('entry-facts')).toHaveTextContent(/FromCToCash boxPaid byUPI/);
  expect(screen.getByText('Counts against 6 games')).toBeOnTheScreen();
  await tapButton('Show earlier games');
  await tap(screen.getAllByTestId('against-game')[5]);
  expect(navigation.getCurrentRoute()).toMatchObject({ name: 'GameDetail', params: { gameId } });
});

test('the Ledger lists the settled only under All, and shares the open dues', async () => {
  const shared = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  await open('/ledger', ({ run }) => run(recordPayment, payIn('B', 20_00)));
  expect(await screen.findAllByTestId('account')).toHaveLength(2);
  await tapAll('show-all share-dues');
  expect(screen.getAllByTestId('account')).toHaveLength(3);
  expect(shared.mock.lastCall[0].message).toMatch(
    /• C \*owes ₹40\*, since .*\n\n• A \*gets ₹50\*$/,
  );
});

test('a write-off cannot pass the balance or the fund, and another player can bear it', async () => {
  const { balances } = await open('/players/B');
  await tapId('write-off');
  await saveAmount('21', 'Moved away');
  expectError('That is more than B’s balance of ₹20.');
  await saveAmount('20', 'Moved away');
  expectError('The welfare fund would be ₹10 short.');
  await choose('A');
  await tapId('confirm');
  expect(await balances()).toEqual([-30, 0, 40]);
  await tapAll('entry-adjustment remove-entry confirm');
  expect(await balances()).toEqual([-50, 20, 40]);
});

test('a withdrawal needs a reason and the money, and leaves the box short while dues are unpaid', async () => {
  const { db } = await open('/welfare');
  await tapId('withdraw');
  await saveAmount('4', '');
  expectError('Give a reason.');
  await saveAmount('10.01', 'Tea');
  expectError('The welfare fund would be ₹0.01 short.');
  failNextCommit(db);
  await saveAmount('4', 'Tea');
  expectError(/out of space/);
  await tapId('confirm');
  expect(await screen.findByText('The cash box is short by ₹4.')).toBeOnTheScreen();
  await tapAll('welfare-withdrawal remove-entry confirm');
  await tapButton('By month');
  expect(await screen.findByText('In ₹10 · Out ₹0')).toBeOnTheScreen();
});

test('removing money that the fund has spent warns first, and leaves it overspent', async () => {
  const { db, navigation } = await open('/players/A');
  await tapId('write-off');
  await saveAmount('5', 'A gift');
  await act(async () => navigation.navigate('Welfare'));
  await tapId('deposit');
  await saveAmount('7', 'Donation');
  await tapId('withdraw');
  await saveAmount('20', 'Sweets');
  await tapAll('welfare-deposit remove-entry');
  expect(await screen.findByTestId('fund-overspent')).toHaveTextContent(/overspent by ₹5\./);
  await tapAll('confirm welfare-writeOff remove-entry confirm');
  expect(screen.getByTestId('overspent')).toHaveTextContent('The fund is overspent by ₹10.');
  expect(screen.queryByTestId('opening-gap')).toBeNull();
  expect(await readFund(db)).toBe(-10_00);
});

test('closing a half-filled sheet asks first, and a double tap deposits once', async () => {
  const { db } = await open('/welfare');
  await tapId('deposit');
  typeInto('amount', '5');
  typeInto('reason', 'Donation');
  await tapAll('close-sheet cancel');
  fireEvent.press(screen.getByTestId('confirm'));
  await tap(screen.getByTestId('confirm'));
  expect(await readFund(db)).toBe(15_00);
});

test('a payment dated after today is refused', async () => {
  const { balances } = await open('/players/B');
  await tapId('pay-player');
  if (Platform.OS === 'android') await tapButton(/^Date/);
  const picker = screen.UNSAFE_getByType('DateTimePicker');
  const midnight = new Date().setHours(24, 0, 0, 0);
  expect(picker.props.maximumDate).toEqual(new Date(midnight - 1));
  fireEvent(picker, 'valueChange', {}, new Date(midnight));
  expectError('The date cannot be after today.');
  await tapId('save-payment');
  expectError('The date cannot be after today.');
  expect(await balances()).toEqual([-50, 20, 40]);
});

test('an amount is selected on focus, on Android without the prop that selects it again', async () => {
  await open('/players/B');
  await tapId('pay-player');
  const field = screen.getByTestId('amount');
  const setSelection = jest.fn();
  screen
    .UNSAFE_getAllByType(TextInput)
    .forEach(({ instance }) => Object.assign(instance, { setSelection }));
  fireEvent(field, 'focus');
  const isAndroid = Platform.OS === 'android';
  expect(field).toHaveProp('selectTextOnFocus', !isAndroid);
  expect(setSelection.mock.calls).toEqual(isAndroid ? [[0, 2]] : []);
});
