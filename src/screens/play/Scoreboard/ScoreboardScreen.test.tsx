import { act, screen } from '@testing-library/react-native';

import { gameAfter } from '../../../../test/gameAfter';
import { tap, tapAll, tapId, typeInto } from '../../../../test/gestures';

test('Undo says that the next round’s draft goes too, and it does', async () => {
  await gameAfter('pool101', {}, { A: 0, B: 5, C: 7 });
  await tapAll('add-round win-0 back undo');
  expect(screen.getByText('The half-typed round 2 goes too.')).toBeOnTheScreen();
  await tapId('confirm');
  expect(screen.getByTestId('add-round')).toHaveTextContent('Add round');
});

test('rolling back says that the draft goes too, and it does', async () => {
  await gameAfter('pool51', { maxCount: 80 }, { A: 0, B: 5, C: 7 }, { A: 0, B: 5, C: 7 });
  await tapAll('add-round win-0 back cell-0-1 confirm full-1 save-round roll-back');
  expect(screen.getByTestId('effects')).toHaveTextContent(/Dropped: the half-typed round 3/);
  await tapId('confirm');
  expect(screen.getByTestId('add-round')).toHaveTextContent('Add round');
});

test('Back asks before it drops a correction, and Close before it drops a new dealer', async () => {
  const { routeName } = await gameAfter('pool101', {}, { A: 0, B: 5, C: 7 });
  await tapAll('cell-0-1 key-4 key-2 back cancel');
  expect(routeName()).toBe('EditRound');
  await tapAll('save-round menu seats seat-1 close-sheet');
  expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
});

test('Add a player offers nobody who left the pool, and asks before it drops a name', async () => {
  await gameAfter('pool101', {}, { A: 0, B: 5, C: 7 });
  await tapAll('menu leave');
  await tap(screen.getByRole('radio', { name: 'A' }));
  await tapAll('confirm menu join');
  expect(screen.queryByRole('button', { name: 'A' })).toBeNull();
  typeInto('player-name', 'De');
  await tapId('close-sheet');
  expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
});

test('a reopened Single Game has no dealer and no form for a second round', async () => {
  const { navigation, gameId } = await gameAfter('single', {}, { A: 0, B: 5, C: 7 });
  await tapAll('cell-0-1 confirm back');
  expect(screen.getByTestId('table-talk')).not.toHaveTextContent(/deals/);
  await act(async () => navigation.navigate('AddRound', { gameId }));
  expect(screen.getByText(/^A Single Game has only one round/)).toBeOnTheScreen();
  expect(screen.queryByTestId('save-round')).toBeNull();
});
