import { act, fireEvent, screen } from '@testing-library/react-native';

import { gameAfter } from '../../test/gameAfter';
import { tapAll } from '../../test/gestures';

/** As on a phone, the views round a button may capture a touch before it gets there. */
async function touch(testID, timestamp, pageX = 128) {
  const event = { nativeEvent: { pageX, pageY: 428, timestamp } };
  const button = screen.getByTestId(testID);
  for (let view = button; view; view = view.parent) {
    if (view.props.onStartShouldSetResponderCapture?.(event)) return;
  }
  await act(async () => fireEvent.press(button, event));
}

test('the tap that follows Save round opens nothing, until 400 ms have passed', async () => {
  const { routeName } = await gameAfter('pool101', {});
  await tapAll('add-round win-0 drop-1 drop-2');
  await touch('save-round', 1000);
  await touch('add-round', 1399, 140);
  expect(routeName()).toBe('Scoreboard');
  await touch('add-round', 1400);
  expect(routeName()).toBe('AddRound');
});

test('a dialog is guarded as it opens and as it closes, but not from a tap elsewhere', async () => {
  const { routeName } = await gameAfter('pool101', {}, { A: 0, B: 5, C: 7 });
  await touch('end-game', 2000);
  await touch('confirm', 2100);
  expect(routeName()).toBe('Scoreboard');
  await touch('confirm', 2200, 250);
  await touch('confirm-settlement', 2300, 250);
  expect(screen.getByRole('heading', { name: 'Settlement' })).toBeOnTheScreen();
});

test('a digit repeats freely', async () => {
  await gameAfter('pool101', {});
  await tapAll('add-round');
  await touch('key-2', 3000);
  await touch('key-2', 3050);
  expect(screen.getByTestId('score-0')).toHaveDisplayValue('22');
});
