import '../../src/ui/unistyles';

import { queryClient } from '../../src/state/queries/client';

// The timers that drop unused reads would outlive the tests.
queryClient.setDefaultOptions({
  queries: { ...queryClient.getDefaultOptions().queries, gcTime: Infinity },
});

// Hermes has none, so a phone's plurals come from the polyfill.
delete Intl.PluralRules;
jest.requireActual('../../src/platform/plurals');

// Nothing is laid out under Jest, and FlashList draws no rows until it has sizes.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const sized = (width, height) => () => ({ x: 0, y: 0, width, height });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: sized(360, 2000),
    measureFirstChildLayout: sized(360, 2000),
    measureItemLayout: sized(360, 56),
  };
});

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// On Android it looks for its native module as soon as it is imported.
jest.mock('@react-native-community/datetimepicker', () => 'DateTimePicker');

// jest-expo's own mock gives no network state, and a subscription that cannot be removed.
jest.mock('expo-network', () => ({
  getNetworkStateAsync: async () => ({ isConnected: true }),
  addNetworkStateListener: () => ({ remove: () => undefined }),
}));
