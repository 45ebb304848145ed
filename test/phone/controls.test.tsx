// Back, the calendar and keep-awake, from the screens down to stand-ins for the native code.
import { act, screen } from '@testing-library/react-native';
import { BackHandler, DeviceEventEmitter, Platform } from 'react-native';

import { findRecord } from '../../src/db/read';
import { gameAfter } from '../gameAfter';
import { tapAll, tapButton, tapId, typeInto } from '../gestures';
import { renderApp } from '../renderApp';
import { scorekeeper } from '../scorekeeper';

const mockCalendar = jest.fn();
jest.unmock('@react-native-community/datetimepicker');
jest.mock('@react-native-community/datetimepicker/src/specs/NativeModuleDatePicker', () => ({
  open: (options) => mockCalendar(options),
  dismiss: async () => false,
}));
jest.mock('@react-native-community/datetimepicker/src/specs/NativeModuleTimePicker', () => ({}));
jest.mock(
  '@react-native-community/datetimepicker/src/specs/NativeModuleMaterialDatePicker',
  () => ({}),
);
jest.mock(
  '@react-native-community/datetimepicker/src/specs/NativeModuleMaterialTimePicker',
  () => ({}),
);

/** The screen stays on while any tag is held. */
const mockAwake = { tags: new Set(), isRefused: false };
jest.mock('expo-keep-awake', () => {
  const call = (method) => async (tag) => {
    if (mockAwake.isRefused) throw new Error('The current activity is no longer available');
    mockAwake.tags[method](tag);
  };
  return { activateKeepAwakeAsync: call('add'), deactivateKeepAwake: call('delete') };
});

const isAndroid = Platform.OS === 'android';
const topmost = (type) => screen.UNSAFE_queryAllByType(type).at(-1);
const send = (handler, nativeEvent = {}) => act(async () => void handler({ nativeEvent }));

/** The form for the name and day of a game that began on 10 March 2024. */
async function openLabelForm() {
  const keeper = await scorekeeper();
  keeper.at('2024-03-10T20:00');
  const gameId = await keeper.start('pool101');
  const app = await renderApp(`/game/${gameId}/name`, keeper.db);
  return { ...app, storedGame: () => findRecord(keeper.db, 'games', gameId) };
}

describe('Back', () => {
  function pressBackButton() {
    const modal = topmost('Modal');
    return send(
      modal?.props.onRequestClose ?? (() => DeviceEventEmitter.emit('hardwareBackPress')),
    );
  }

  /** The swipe from the edge, or in an overlay VoiceOver's scrub, which climbs the native views. */
  function swipeBack() {
    const overlay = topmost('RNSFullWindowOverlay');
    if (overlay) {
      const [nativeParent] = overlay.findAllByProps({ collapsable: false });
      return send(nativeParent.props.onAccessibilityEscape);
    }
    const { preventNativeDismiss, onNativeDismissCancelled, onDismissed } =
      topmost('RNSScreen').props;
    return send(preventNativeDismiss ? onNativeDismissCancelled : onDismissed, { dismissCount: 1 });
  }

  const back = isAndroid ? pressBackButton : swipeBack;

  test('leaves one screen at a time, and only from Home the app', async () => {
    const exit = jest.spyOn(BackHandler, 'exitApp').mockImplementation(() => undefined);
    const { routeName } = await renderApp('/ledger/settle-up');
    await back();
    expect(routeName()).toBe('Ledger');
    await back();
    expect([routeName(), exit.mock.calls]).toEqual(['Home', []]);
    await pressBackButton();
    expect(exit).toHaveBeenCalledTimes(isAndroid ? 1 : 0);
  });

  test('cancels a question, and leaves its screen open', async () => {
    const { db, gameId, routeName } = await gameAfter('pool101', {}, { A: 0, B: 5, C: 7 });
    await tapId('end-game');
    expect(screen.getByTestId('confirm')).toBeOnTheScreen();
    await back();
    expect([routeName(), screen.queryByTestId('confirm')]).toEqual(['Scoreboard', null]);
    expect(await findRecord(db, 'games', gameId)).toMatchObject({ state: 'active' });
  });

  /** Offers a drag to the views above Save, outermost first, as React Native's responders do. */
  function dragOverPad(from, to) {
    const views = [];
    for (let view = screen.getByTestId('save-round'); view; view = view.parent)
      if (view.type === 'View') views.unshift(view.props);
    const at = (pageX) => ({ nativeEvent: { pageX } });
    for (const view of views) view.onStartShouldSetResponderCapture?.(at(from));
    const responder = views.find((view) => view.onMoveShouldSetResponderCapture?.(at(to)));
    return act(async () => void responder?.onResponderRelease(at(to)));
  }

  test('closes the pad, and saves no round', async () => {
    await gameAfter('pool101', {}, { A: 0, B: 5, C: 7 });
    await tapAll('add-round win-0 drop-1 drop-2');
    await dragOverPad(100, 300);
    await dragOverPad(5, 30);
    expect(screen.getByTestId('save-round')).toBeOnTheScreen();
    await (isAndroid ? back() : dragOverPad(5, 200));
    expect(screen.queryByTestId('save-round')).toBeNull();
    expect(screen.getByTestId('total-1')).toHaveTextContent('5');
  });

  test('is held up by a half-filled form, until that is discarded', async () => {
    const { routeName, storedGame } = await openLabelForm();
    typeInto('game-name', 'Holi');
    await back();
    expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
    await back();
    expect(screen.getByTestId('game-name')).toHaveDisplayValue('Holi');
    await back();
    await tapId('confirm');
    expect([routeName(), (await storedGame()).name]).toEqual(['Scoreboard', null]);
  });
});

describe('the calendar', () => {
  const openDialog = () => tapButton(/^Played on/);

  function pick(time) {
    const picked = { timestamp: new Date(time).getTime(), utcOffset: 0 };
    if (!isAndroid) return send(topmost('RNDateTimePicker').props.onChange, picked);
    mockCalendar.mockResolvedValueOnce({ action: 'dateSetAction', ...picked });
    return openDialog();
  }

  function dismiss() {
    if (!isAndroid) return send(topmost('RNDateTimePicker').props.onPickerDismiss);
    mockCalendar.mockResolvedValueOnce({ action: 'dismissedAction' });
    return openDialog();
  }

  test.each(['00:00', '23:59'])('gives the day picked at %s, and ends at today', async (time) => {
    const { storedGame } = await openLabelForm();
    await pick(`2024-02-29T${time}`);
    const asked = isAndroid ? mockCalendar.mock.lastCall[0] : topmost('RNDateTimePicker').props;
    expect(asked.maximumDate).toBe(new Date().setHours(23, 59, 59, 999));
    await tapId('save-label');
    expect((await storedGame()).day).toBe('2024-02-29');
  });

  test('keeps the day when it is dismissed', async () => {
    const { storedGame } = await openLabelForm();
    typeInto('game-name', 'Holi');
    await dismiss();
    await tapId('save-label');
    expect(await storedGame()).toMatchObject({ name: 'Holi', day: '2024-03-10' });
  });

  test('works again after it fails to open, or gives a day that is refused', async () => {
    const { storedGame } = await openLabelForm();
    // Only Android's is opened by a call, which can fail.
    if (isAndroid) {
      mockCalendar.mockRejectedValueOnce(new Error('Not attached to a FragmentActivity'));
      await openDialog();
    }
    await pick(Date.now() + 2 * 86_400_000);
    await tapId('save-label');
    expect(screen.getAllByText(/cannot be after today/)).not.toEqual([]);
    expect((await storedGame()).day).toBe('2024-03-10');

    await pick('2024-03-09T12:00');
    expect(screen.queryByTestId('error')).toBeNull();
    await tapId('save-label');
    expect((await storedGame()).day).toBe('2024-03-09');
  });
});

describe('the screen', () => {
  const isKeptOn = () => mockAwake.tags.size > 0;
  afterEach(() => void (mockAwake.isRefused = false));

  test.each([
    ['ends', 'end-game confirm'],
    ['is left', 'back'],
  ])('stays on through a round, until the game %s', async (_, taps) => {
    await gameAfter('pool101', {});
    for (const step of ['add-round', 'win-0 drop-1 drop-2 save-round', taps]) {
      expect(isKeptOn()).toBe(true);
      await tapAll(step);
    }
    expect(isKeptOn()).toBe(false);
  });

  test('may refuse to stay on, and the game goes on', async () => {
    mockAwake.isRefused = true;
    const { routeName } = await gameAfter('pool101', {});
    await tapAll('add-round win-0 drop-1 drop-2 save-round');
    expect(screen.getByTestId('total-1')).toHaveTextContent('20');
    await tapId('back');
    expect([routeName(), isKeptOn()]).toEqual(['Home', false]);
  });
});
