import { cleanup } from '@testing-library/react-native/pure';

import { hideToast } from '../../src/ui/toast';

// This runs before the library's own hook, which gives the app's timers a turn outside act().
afterEach(() => {
  cleanup();
  hideToast();
});
