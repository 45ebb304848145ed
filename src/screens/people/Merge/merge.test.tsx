import { act, fireEvent, screen } from '@testing-library/react-native';

import { tap, tapAll, tapButton, tapId, typeInto } from '../../../../test/gestures';
import { renderApp } from '../../../../test/renderApp';
import { scorekeeper } from '../../../../test/scorekeeper';
import { recordOpeningBalances } from '../../../actions/adjustments';
import { savePlayer } from '../../../actions/players';

/** Ravi lost ₹40 at A's table, and Ravee, who is the same man, brought over ₹25. */
async function openRavi() {
  const keeper = await scorekeeper();
  await keeper.settled({ A: 0, B: 20, C: 40 });
  await keeper.run(savePlayer, { id: 'C', name: 'Ravi' });
  await keeper.run(savePlayer, { id: 'twin', name: 'Ravee' });
  const balances = [{ playerId: 'twin', amount: 25_00 }];
  await keeper.run(recordOpeningBalances, { id: 'paper', balances, fund: 0, reason: 'Paper' });
  await renderApp('/players/C', keeper.db);
  await tapAll('edit-player merge-player');
  return keeper;
}

test('two who shared a game cannot be merged', async () => {
  await openRavi();
  await tap(screen.getAllByTestId('merge-with')[1]);
  expect(await screen.findByTestId('error')).toHaveTextContent(/have sat in the same game/);
  expect(screen.getByTestId('confirm')).toBeDisabled();
});

test('a merge is previewed, shows its progress, and leaves the old name suggesting the one kept', async () => {
  const { balances } = await openRavi();
  expect(screen.getAllByTestId('merge-with')[0]).toHaveTextContent(/Ravee/);
  await tapButton(/Ravee/);
  await tapId('keep-0');
  expect(screen.getByText('Ravi becomes Ravee')).toBeOnTheScreen();
  await tapId('keep-1');
  expect(await screen.findByTestId('before-0')).toHaveTextContent('owes ₹40');
  expect(screen.getByTestId('after-0')).toHaveTextContent('owes ₹65');

  act(() => void fireEvent.press(screen.getByTestId('confirm')));
  await screen.findByTestId('backup-progress');
  await screen.findByText('Ravee was merged into Ravi', {}, { timeout: 20_000 });
  expect(await balances()).toEqual([-60, 20, 65]);

  await tapId('back');
  expect(await screen.findByText('Merged into Ravi')).toBeOnTheScreen();
  await tapButton('Start a game');
  typeInto('player-name', 'ravee');
  expect(screen.getByTestId('suggested-player')).toHaveTextContent('Ravi');
  await act(async () => fireEvent(screen.getByTestId('player-name'), 'submitEditing'));
  await tapButton('Use Ravi');
  expect(screen.getByTestId('seat-0')).toHaveTextContent(/Ravi$/);
});
