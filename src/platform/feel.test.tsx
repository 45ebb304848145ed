import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { AppState } from 'react-native';

import { keepAwake } from './feel';

jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(async () => undefined),
  deactivateKeepAwake: jest.fn(async () => undefined),
}));

test('the screen is kept awake again on each return to the app, until it is let go', async () => {
  const remove = jest.fn();
  const listen = jest.spyOn(AppState, 'addEventListener').mockReturnValue({ remove });
  const letGo = keepAwake('game');
  ['background', 'active'].forEach((state) => listen.mock.lastCall[1](state));
  letGo();
  await new Promise((resolve) => setTimeout(resolve));
  expect(activateKeepAwakeAsync.mock.calls).toEqual([['game'], ['game']]);
  expect(deactivateKeepAwake.mock.calls).toEqual([['game']]);
  expect(remove).toHaveBeenCalled();
});
