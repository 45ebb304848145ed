import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { bookkeeper } from '../../../../test/bookkeeper';
import { tap, tapAll, tapButton, tapId, typeInto } from '../../../../test/gestures';
import { renderApp } from '../../../../test/renderApp';
import { voidGame } from '../../../actions/correctGame';
import { dateOf } from '../../../domain/days';

const expectText = async (testID, text) =>
  expect(await screen.findByTestId(testID)).toHaveTextContent(text);

async function pickDay(day) {
  if (Platform.OS === 'android') await tapButton(/^Date/);
  fireEvent(screen.UNSAFE_getByType('DateTimePicker'), 'valueChange', {}, dateOf(day));
}

async function edit(row, amount) {
  await tapAll(`${row} edit-entry`);
  await screen.findByTestId('amount');
  typeInto('amount', amount);
}

test('a payment’s method and day are saved at once, and a larger amount is checked anew', async () => {
  const { db, open, pay, stored, balances } = await bookkeeper();
  await open('C', 100);
  const id = await pay('C', null, 60);
  const { routeName } = await renderApp('/players/C', db);
  await edit('entry-payment', '60');
  await pickDay('2026-05-03');
  await tapAll('method-upi save-payment');
  expect(await stored(id)).toMatchObject({ amount: 60_00, method: 'upi', day: '2026-05-03' });

  await edit('entry-payment', '110');
  await tapId('save-payment');
  await expectText('error', 'That is more than the ₹100 that C owes.');
  await tapId('keep-advance');
  await expectText('before-0', 'owes ₹40');
  await expectText('after-0', 'gets ₹10');
  await tapId('confirm');
  expect([routeName(), await balances()]).toEqual(['PlayerDetail', [0, 0, -10]]);
});

test('a payment booked to the wrong player is moved, and Cancel changes nothing', async () => {
  const { db, game, pay, balances } = await bookkeeper();
  await game([[0, 20, 40]]);
  await pay('B', null, 20);
  await renderApp('/ledger', db);
  await tapAll('entry-payment edit-entry change-payer');
  await tap(screen.getByRole('radio', { name: 'C owes ₹40' }));
  await tapAll('save-payment cancel');
  expect(await balances()).toEqual([-60, 0, 40]);
  await tapAll('save-payment confirm');
  expect(await balances()).toEqual([-60, 20, 20]);
});

test('an opening balance changes its player, side, amount and day', async () => {
  const { db, open, statement, balances } = await bookkeeper();
  await open('C', 100);
  await renderApp('/ledger', db);
  await edit('entry-adjustment', '70');
  await pickDay('2026-01-01');
  await tapAll('opening-player-B opening-gets save-entry confirm');
  expect(await balances()).toEqual([0, -70, 0]);
  expect(await statement('B')).toEqual(['01-01 opening -70 = -70']);
});

test('a write-off is dated, edited, and taken back when its debt is removed', async () => {
  const { db, open, deposit, fund, statement, balances } = await bookkeeper();
  await deposit(100);
  await open('C', 100);
  await renderApp('/players/C', db);
  await tapId('write-off');
  await screen.findByTestId('reason');
  typeInto('reason', 'Moved away');
  await pickDay('2026-05-21');
  await tapId('confirm');
  await tapButton(/Dues written off/);
  await tapId('edit-entry');
  await screen.findByTestId('amount');
  typeInto('amount', '80');
  await tapId('save-entry');
  await expectText('fund-after', '₹20');
  await tapId('confirm');
  expect((await statement('C')).at(-1)).toBe('05-21 writeOff -80 = 20');

  await tapButton(/Opening balance/);
  await tapId('remove-entry');
  await expectText('causes', '₹80 of C’s write-off is taken back');
  await tapId('confirm');
  expect([await fund(), await balances()]).toEqual([100, [0, 0, 0]]);
  await tapButton(/Write-off taken back/);
  await expectText('entry-facts', /^Owed byCBorne byWelfare fund/);
  expect(screen.queryByTestId('remove-entry')).toBeNull();
});

test('a deposit that was really a withdrawal is mended from its row', async () => {
  const { db, game, deposit, fund } = await bookkeeper();
  await game([[0, 20, 40]], { welfareMode: 'fixed', welfareValue: 10_00 });
  await deposit(15);
  await renderApp('/welfare', db);
  await tapAll('welfare-deposit edit-entry movement-withdrawal save-entry');
  await expectText('error', 'The welfare fund would be ₹5 short.');
  typeInto('amount', '6');
  await tapAll('save-entry confirm');
  expect(await fund()).toBe(4);
});

test('a void is worded in the statement, and only its day can be changed', async () => {
  const { db, game, run, statement } = await bookkeeper();
  await run(voidGame, { gameId: await game([[0, 20, 40]]) });
  await renderApp('/players/C', db);
  await expectText('entry-correction', /^Points voided.*\+₹40then settled$/);
  await tapAll('entry-correction edit-entry');
  await pickDay('2026-05-25');
  await tapId('save-entry');
  expect((await statement('C')).at(-1)).toBe('05-25 correction -40 = 0');
});
