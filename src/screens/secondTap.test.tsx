import { act, fireEvent, screen } from '@testing-library/react-native';

import { gameAfter } from '../../test/gameAfter';
import { tapAll } from '../../test/gestures';
import { renderApp } from '../../test/renderApp';
import { scorekeeper } from '../../test/scorekeeper';
import { noteTap } from '../ui/SecondTapShield';

beforeEach(() => jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'] }));
afterEach(() => {
  jest.useRealTimers();
  noteTap();
});

async function tapAtSpot(testID) {
  const nativeEvent = { pageX: 128, pageY: 428 };
  await act(async () => fireEvent.press(screen.getByTestId(testID), { nativeEvent }));
}

const shield = () => screen.queryByTestId('second-tap-shield', { includeHiddenElements: true });

test('the spot of Confirm settlement is covered for a moment as Done takes it', async () => {
  await gameAfter('points', {}, { A: 0, B: 5, C: 7 });
  await tapAll('end-game confirm');
  await tapAtSpot('confirm-settlement');
  expect(screen.getByTestId('done')).toBeOnTheScreen();
  expect(shield()).toHaveStyle({ left: 100, top: 400 });
  await act(async () => jest.advanceTimersByTime(400));
  expect(shield()).toBeNull();
});

test('the spot of the last Remove is covered as Delete game takes it', async () => {
  const keeper = await scorekeeper();
  const gameId = await keeper.settled({ A: 0, B: 5, C: 7 }, {}, { C: 'cash' });
  await renderApp(`/history/${gameId}`, keeper.db);
  await tapAll('delete-game remove-blocker');
  await tapAtSpot('confirm');
  expect(screen.getByText('Delete this game?')).toBeOnTheScreen();
  expect(shield()).toHaveStyle({ left: 100, top: 400 });
});
