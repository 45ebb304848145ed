import { act, screen } from '@testing-library/react-native';

import { gameAfter } from '../../../../test/gameAfter';
import { tapAll, tapId } from '../../../../test/gestures';
import * as scoreInput from '../../../ui/ScoreInput';

const shown = (testID) => screen.getByTestId(testID);
const winner = () => screen.queryByRole('button', { name: /Winner, chosen/ });

test('the last player left wins for as long as that is so, in a draft too', async () => {
  await gameAfter('pool101', {});
  await tapAll('add-round drop-0 middle-2 back add-round');
  expect(winner()).toHaveAccessibleName('B: Winner, chosen');
  await tapId('full-0');
  expect(winner()).toBeNull();
  await tapAll('drop-0 save-round');
  expect(shown('cell-0-1')).toHaveAccessibleName('Round 1, B: 0 won');
});

test('an error stays until it is mended, and then goes', async () => {
  await gameAfter('pool101', {});
  await tapAll('add-round save-round key-2 key-4');
  expect(shown('error')).toHaveTextContent(/^Choose a winner/);
  await tapId('win-0');
  expect(screen.queryByTestId('error')).toBeNull();
  await tapId('save-round');
  expect(shown('error')).toHaveTextContent('Enter a score for B and C.');
  await tapAll('key-3 key-0');
  expect(shown('error')).toHaveTextContent('Enter a score for C.');
  await tapId('key-5');
  expect(screen.queryByTestId('error')).toBeNull();
});

test('a tap on a name keeps the score, and sitting out is chosen apart', async () => {
  await gameAfter('points', {});
  await tapAll('add-round key-2 key-4 player-0 player-2 key-0 sit-out sit-out-1 save-round');
  expect(shown('total-0')).toHaveTextContent('24');
  expect(shown('cell-0-1')).toHaveAccessibleName('Round 1, B: did not play');
});

test.each(['add-round', 'cell-0-1'])('after %s, a digit draws one row', async (opening) => {
  const drawn = jest.spyOn(scoreInput, 'ScoreInput');
  await gameAfter('points', {}, { A: 0, B: 5, C: 7 });
  await tapId(opening);
  drawn.mockClear();
  await tapId('key-4');
  expect(drawn).toHaveBeenCalledTimes(1);
});

test('the pad stays mounted, out of reach, and keeps nothing of its last round', async () => {
  const { navigation } = await gameAfter('points', {});
  await tapAll('add-round save-round sit-out');
  const key = shown('key-1');
  expect(screen.queryByTestId('total-0')).toBeNull();
  await act(async () => navigation.goBack());
  expect(screen.queryByTestId('key-1')).toBeNull();
  expect(screen.queryByTestId('sit-out-0', { includeHiddenElements: true })).toBeNull();

  await tapId('add-round');
  expect(screen.queryByTestId('error')).toBeNull();
  await tapAll('drop-0 drop-1 save-round add-round');
  expect(shown('key-1') === key).toBe(true);
  expect(screen.getByRole('heading', { name: 'Round 2' })).toBeOnTheScreen();
  expect(shown('score-1')).toHaveDisplayValue('');
  await tapAll('middle-0 drop-1 save-round');
  expect(shown('total-0')).toHaveTextContent('60');

  await tapAll('undo confirm add-round');
  expect(shown('preview-0')).toHaveTextContent('Total 20');
});
