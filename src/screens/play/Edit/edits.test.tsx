import { screen } from '@testing-library/react-native';

import { failNextCommit } from '../../../../test/database';
import { gameAfter } from '../../../../test/gameAfter';
import { tapAll, tapId, typeInto } from '../../../../test/gestures';

const shown = (testID) => screen.getByTestId(testID);

test('a new drop is previewed in totals and money, and saved only when confirmed', async () => {
  const { db } = await gameAfter('points', { pointValue: 10_000 }, { A: 0, B: 'drop', C: 20 });
  await tapAll('menu stake house-rules');
  typeInto('rule-dropPenalty', '25');
  await tapId('save-stake');
  expect(shown('new-total-1')).toHaveTextContent('20 → 25');
  expect(shown('new-total-2')).toHaveTextContent('20');
  expect(shown('new-money-0')).toHaveTextContent('+₹40 → +₹45');
  await tapId('cancel');
  expect(shown('rule-dropPenalty')).toHaveDisplayValue('25');
  failNextCommit(db);
  await tapAll('save-stake confirm');
  expect(shown('error')).toHaveTextContent(/out of space/);
  await tapId('confirm');
  expect(shown('total-1')).toHaveTextContent('25');
});

test('a larger pool asks for the scores of a player who is back in', async () => {
  await gameAfter('pool51', { maxCount: 80 }, { A: 60, B: 3, C: 0 }, { B: 0, C: 4 });
  await tapAll('menu stake house-rules type-pool101 save-stake');
  expect(shown('error')).toHaveTextContent('Round 2: Enter a score for A.');
  await tapAll('keep-later key-9 save-round');
  expect(shown('effects')).toHaveTextContent(/A is now in/);
  await tapId('confirm');
  expect(screen.getByRole('heading', { name: 'Pool 101' })).toBeOnTheScreen();
  expect(shown('total-0')).toHaveTextContent('69');
});

test('a higher limit on Settlement goes back to the game', async () => {
  const { routeName } = await gameAfter('pool51', { maxCount: 80 }, { A: 60, B: 70, C: 0 });
  await tapAll(
    'back resume-game settlement-menu stake house-rules type-pool101 save-stake confirm',
  );
  expect(routeName()).toBe('Scoreboard');
  expect(await screen.findByTestId('add-round')).toBeOnTheScreen();
});

test('an edit that puts a player out offers them a re-entry', async () => {
  const rounds = [
    { A: 60, B: 30, C: 0 },
    { A: 4, B: 0, C: 10 },
    { A: 5, B: 6, C: 0 },
  ];
  await gameAfter('pool101', { buyIn: 100_00 }, ...rounds);
  await tapAll('cell-1-0 confirm key-4 key-4 save-round');
  expect(shown('offer-reentry-0')).toHaveTextContent(/A re-enters after round 2At 30 for ₹100/);
  await tapId('offer-reentry-0');
  expect(shown('new-money-0')).toHaveTextContent('₹100 → ₹200');
  expect(shown('new-pot')).toHaveTextContent('Pot ₹300 → ₹400');
  expect(shown('effects')).toHaveTextContent(/Added: A re-entered at 30/);
  await tapId('confirm');
  expect(shown('total-0')).toHaveTextContent('35');
});

test('lowest total is refused after a missed round, and a fault in the other part is shown', async () => {
  await gameAfter('points', {}, { A: 0, B: 5, C: 'sitOut' });
  await tapAll('menu stake house-rules points-lowestTotal save-stake');
  expect(shown('error')).toHaveTextContent(/^C missed a round/);
  typeInto('rule-maxCount', '');
  await tapAll('stake-part save-stake');
  expect(screen.getByText('Enter a number.')).toBeOnTheScreen();
});

test('a correction shows totals and money with its button', async () => {
  await gameAfter('points', { pointValue: 10_000 }, { A: 0, B: 9, C: 5 }, { A: 0, B: 10, C: 20 });
  await tapAll('cell-1-1 key-3 key-0');
  expect(shown('effects')).toHaveTextContent('BTotal 19 → 39−₹19 → −₹39A+₹44 → +₹64Pot ₹44 → ₹64');
});

test('a correction that ends a pool names the winner and the prize', async () => {
  await gameAfter('pool51', { maxCount: 80, buyIn: 100_00 }, { A: 60, B: 3, C: 0 });
  await tapAll('cell-0-1 full-1');
  expect(shown('effects')).toHaveTextContent(/B is now out.*C wins the prize of ₹300/);
});

test.each([
  ['the preview', 'save-round cancel'],
  ['a half-typed answer', 'back'],
])('leaving %s keeps the scores given for later rounds', async (_, leaving) => {
  const rounds = [{ A: 60, B: 3, C: 0 }, ...Array(2).fill({ B: 0, C: 4 })];
  await gameAfter('pool51', { maxCount: 80 }, ...rounds);
  await tapAll(`cell-0-0 confirm key-6 save-round keep-later key-9 save-round key-7 ${leaving}`);
  await tapAll('save-round keep-later');
  expect(screen.queryByTestId('error')).toBeNull();
  await tapAll('save-round save-round confirm');
  expect(shown('total-0')).toHaveTextContent('22');
});
