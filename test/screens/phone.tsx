import { format } from 'node:util';

import { createNavigationContainerRef } from '@react-navigation/native';
import { act, cleanupAsync, fireEvent, render, screen } from '@testing-library/react-native';
import { Profiler } from 'react';
import { DeviceEventEmitter, Platform, Share, TextInput } from 'react-native';

import { readBook } from '../../src/db/bulk';
import { linking, ROUTE_NAMES } from '../../src/screens/linking';
import { standInForDevice } from './phoneDevice';
import { FIRST_MOMENT, Probe } from './probe';
import type { Driver } from './simulate';
import { readTree } from './view';

/** No step needs a tenth as many. */
const MOST_RENDERS = 1000;

const isOverlay = ({ type }) => type === 'Modal' || type === 'RNSFullWindowOverlay';

const HOSTS = {
  childrenOf: (node) => node.children,
  describe(node) {
    if (node.type?.name === 'DatePicker')
      return { testID: node.props.testID, role: 'textbox', inputMode: 'date' };
    if (typeof node.type !== 'string') return {};
    const { props } = node;
    const isField = node.type === 'TextInput';
    return {
      testID: props.testID,
      role: isField ? 'textbox' : props.role,
      label: props['aria-label'] ?? props.accessibilityLabel,
      ...(isField && { value: props.value, inputMode: props.inputMode }),
      isChecked: props.accessibilityState?.checked,
      isDisabled: props.accessibilityState?.disabled,
      isOverlay: isOverlay(node),
      isHidden: props['aria-hidden'],
    };
  },
};

const ancestorsOf = ({ parent }) => (parent ? [...ancestorsOf(parent), parent] : []);

/** Drives the whole app under this Jest preset. Modules keep state, so a process has one run. */
export function phoneDriver(seed: number): Driver {
  jest.useFakeTimers({
    now: FIRST_MOMENT,
    doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'],
  });
  // A promise may settle between two turns, which is no fault of the app's.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  // React takes a stack trace for each element, and Jest makes those ten times as long.
  Error.stackTraceLimit = 10;
  const probe = new Probe({
    turn: (work) =>
      act(async () => {
        device.answerSheets();
        work();
      }),
    advanceClock: jest.advanceTimersByTime,
    countTimers: jest.getTimerCount,
  });
  const device = standInForDevice(probe, seed);
  console.error = (...causes) => probe.note({ kind: 'threw', text: format(...causes) });
  Share.share = async ({ message }) => probe.note({ kind: 'shared', text: message });
  // React Native's own mock leaves this out.
  TextInput.prototype.setSelection = () => undefined;

  // Loaded only now, so that they get the stand-ins.
  jest.requireActual('../../src/start');
  const { App } = jest.requireActual('../../src/App');
  const { openAndAttachBook, restartScreensAt } = jest.requireActual(
    '../../src/state/session/opening',
  );
  const { contextAtom, store } = jest.requireActual('../../src/state/session/book');
  const { hideToast } = jest.requireActual('../../src/ui/toast');

  const navigation = createNavigationContainerRef();
  let hasStarted = false;
  let shown = [];
  let topOverlay;
  let renders = 0;

  function countRender() {
    if (++renders > MOST_RENDERS) throw new Error('The app renders without end.');
  }

  async function finish<T>(work: Promise<T>): Promise<T> {
    await probe.run({ ms: 1, answers: Infinity });
    return work;
  }

  /** Nothing is laid out, so every tap falls on one spot. As on a phone, ancestors may capture it. */
  function tap({ index }) {
    const touch = { nativeEvent: { pageX: 180, pageY: 320, timestamp: performance.now() } };
    const isCaptured = ancestorsOf(shown[index]).some(
      ({ type, props }) =>
        typeof type === 'string' && props.onStartShouldSetResponderCapture?.(touch),
    );
    if (!isCaptured) fireEvent.press(shown[index], touch);
  }

  return {
    option: `${Platform.OS}-steps`,
    routes: () => ROUTE_NAMES,
    async open(address = '/') {
      await cleanupAsync();
      hideToast();
      await finish(hasStarted && store.get(contextAtom).shelf.close().then(openAndAttachBook));
      if (hasStarted) restartScreensAt(address);
      hasStarted = true;
      render(
        <Profiler id="app" onRender={countRender}>
          <App navigation={{ ref: navigation }} />
        </Profiler>,
      );
    },
    tap,
    tapAgain: tap,
    type({ index, inputMode }, text, submits) {
      if (inputMode === 'date') return fireEvent(shown[index], 'change', text);
      fireEvent(shown[index], 'focus');
      fireEvent.changeText(shown[index], text);
      if (submits) fireEvent(shown[index], 'submitEditing');
    },
    /** Android's Back button; on iOS, the swipe from the edge, which a sheet keeps off. */
    back: () =>
      act(async () => {
        if (topOverlay) topOverlay.props.onRequestClose?.();
        else if (Platform.OS === 'android') DeviceEventEmitter.emit('hardwareBackPress');
        else if (navigation.canGoBack()) navigation.goBack();
      }),
    async lookAfter(pause) {
      await probe.run(pause);
      renders = 0;
      // They would keep the arguments of every call in the run.
      jest.clearAllMocks();
      const { nodes, ...tree } = readTree(screen.UNSAFE_root, HOSTS);
      shown = nodes;
      const inReach = nodes[tree.items.findIndex(({ isInReach }) => isInReach)];
      topOverlay = inReach && ancestorsOf(inReach).findLast(isOverlay);
      const { name: route, params = {} } = navigation.getCurrentRoute() ?? {};
      const address = route && linking.getPathFromState(navigation.getRootState());
      return { ...tree, ...probe.report(), address, route, params };
    },
    readBook: () => finish(readBook(store.get(contextAtom).db)),
  };
}
