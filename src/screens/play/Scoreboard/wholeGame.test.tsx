import { act, fireEvent, screen } from '@testing-library/react-native';
import { Share } from 'react-native';

import { tapAll, tapId, typeInto } from '../../../../test/gestures';
import { renderApp } from '../../../../test/renderApp';

test('a pool is started, scored, corrected, re-entered, settled and shared', async () => {
  const shared = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  const { routeName } = await renderApp('/new');
  await screen.findByTestId('player-name');
  for (const name of ['Asha', 'Ravi', 'Meena']) {
    typeInto('player-name', name);
    await act(async () => fireEvent(screen.getByTestId('player-name'), 'submitEditing'));
  }
  typeInto('buy-in', '100');
  await tapId('welfare-mode-percent');
  typeInto('welfare-value', '5');
  await tapAll('start-game add-round full-0 win-1 key-2 key-4 save-round');
  await tapAll('cell-0-2 key-4 key-2 save-round');
  await tapAll('add-round middle-0 drop-1 win-2 save-round reentry confirm undo confirm');
  expect(screen.getByTestId('total-0')).toHaveTextContent('120');
  await tapAll('reentry confirm');
  expect(screen.getByTestId('total-0')).toHaveTextContent('42');

  await tapAll('add-round full-0 win-1 full-2 save-round confirm-settlement share-result');
  expect(shared.mock.calls[0][0].message).toContain(
    'Ravi won · 3 rounds\n\nRavi: +₹280\nMeena: −₹100\nAsha: −₹200\n\nPot ₹400 · welfare ₹20',
  );
  await tapAll('open-night');
  expect(await screen.findByTestId('night-welfare')).toHaveTextContent('₹20');
  await tapAll('back rematch');
  expect(routeName()).toBe('Scoreboard');
  expect(await screen.findByTestId('table-talk')).toHaveTextContent('Asha deals');
});
