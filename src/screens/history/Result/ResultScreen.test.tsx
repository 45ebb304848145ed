import { act, fireEvent, screen } from '@testing-library/react-native';

import { failNextCommit } from '../../../../test/database';
import { tapAll, tapButton, tapId, typeInto } from '../../../../test/gestures';
import { renderApp } from '../../../../test/renderApp';
import { scorekeeper } from '../../../../test/scorekeeper';
import { saveGroup } from '../../../actions/groups';
import { recordResult } from '../../../actions/results';
import { readFund } from '../../../db/queries/welfare';

const shown = (testID) => screen.getByTestId(testID);
const typeAmounts = (...texts) =>
  texts.forEach((text, place) => typeInto(`result-amount-${place}`, text));

async function openForm() {
  const keeper = await scorekeeper();
  await keeper.run(saveGroup, { id: 'friday', name: 'Friday', playerIds: [...'ABC'] });
  const app = await renderApp('/history', keeper.db);
  await tapAll('add-result result-group');
  return { ...keeper, ...app };
}

test('a result still to be paid must add up, and the losers’ surplus can go to welfare', async () => {
  const { db, balances, routeName } = await openForm();
  typeAmounts('+200', '40+20', '100');
  typeInto('result-name', 'Diwali');
  expect(shown('result-left')).toHaveTextContent('₹40 won');
  await tapId('save-result');
  expect(shown('error')).toHaveTextContent(/Choose “Already paid”/);
  await tapAll('result-paid-no result-type result-type-pool101 save-result');
  expect(shown('error')).toHaveTextContent(/₹40 more was won than lost/);

  typeAmounts('150');
  expect(shown('result-left')).toHaveTextContent('₹10 lost');
  await tapId('result-to-welfare');
  expect(shown('result-left')).toHaveTextContent('₹0');
  failNextCommit(db);
  await tapId('save-result');
  expect(shown('error')).toHaveTextContent(/Not saved/);
  await tapId('save-result');
  expect(await balances()).toEqual([-150, 60, 100]);
  expect(await readFund(db)).toBe(10_00);
  expect(routeName()).toBe('History');
  expect(await screen.findByTestId('history-game')).toHaveTextContent(
    /A won₹160.*Diwali.*Pool.101.*Result.only/,
  );
});

test('a blank is never zero, the last one is offered the rest, and the next game keeps the table', async () => {
  const { balances } = await openForm();
  typeAmounts('', '40', '0,50');
  await tapAll('result-paid-no save-result');
  expect(shown('error')).toHaveTextContent('Enter a number.');
  await tapButton('A won ₹40.50');
  await tapId('save-result');
  await tapButton('Add another');
  await tapId('result-remove-0');
  await tapId('result-side-0');
  typeAmounts('12', '12,00');
  await tapId('save-result');
  expect(shown('error')).toHaveTextContent(/12 or 1,200\?/);
  typeAmounts('12', '12');
  await tapId('save-result');
  expect(await balances()).toEqual([-40.5, 28, 12.5]);
});

test('one that is already paid may keep a difference, drops no typed name and posts nothing', async () => {
  const { balances } = await openForm();
  typeAmounts('+100', '40', '0');
  typeInto('player-name', 'Dev');
  await tapAll('result-paid-yes save-result');
  typeInto('result-amount-3', '55');
  await tapId('back');
  await tapButton('Keep editing');
  await tapId('save-result');
  expect(screen.getByText('Keep a difference of ₹5?')).toBeOnTheScreen();
  await tapId('confirm');
  expect(await screen.findByTestId('history-game')).toHaveTextContent(/4.players/);
  expect(await balances()).toEqual([0, 0, 0]);
});

test('a result takes 2 to 40 players', async () => {
  await renderApp('/result');
  await tapId('save-result');
  expect(shown('error')).toHaveTextContent('A game takes 2 to 40 players.');
  typeInto('player-name', Array.from({ length: 41 }, (_, place) => `P${place}`).join('\n'));
  await act(async () => fireEvent(shown('player-name'), 'submitEditing'));
  await tapId('confirm');
  expect(screen.getByText('A game takes 2 to 40 players.')).toBeOnTheScreen();
  await tapId('result-remove-40');
  expect(screen.queryByText('A game takes 2 to 40 players.')).toBeNull();
});

test('the same form corrects a result, after a preview', async () => {
  const { db, run, balances } = await scorekeeper();
  const nets = [
    { playerId: 'A', net: 90_00 },
    { playerId: 'B', net: -100_00 },
  ];
  const facts = { day: '1970-01-01', name: '', type: null, alreadyPaid: false };
  await run(recordResult, { ...facts, id: 'paper', nets, restToWelfare: true });
  await renderApp('/result?gameId=paper', db);
  expect(await screen.findByTestId('result-to-welfare')).toBeChecked();
  await tapButton('C');
  typeAmounts('90', '70', '30');
  await tapId('save-correction');
  expect(await screen.findByTestId('balance-preview')).toHaveTextContent(/Bowes ₹100owes ₹70/);
  expect(await balances()).toEqual([-90, 100, 0]);
  await tapId('confirm');
  expect(await balances()).toEqual([-90, 70, 30]);
});
