import { Platform } from 'react-native';

/** What every scrolling body shares. A browser's keyboard can scroll only what it can focus. */
export const SCROLL_PROPS = {
  keyboardShouldPersistTaps: 'handled',
  ...(Platform.OS === 'web' && { tabIndex: 0 as const }),
} as const;

export const LIST_PROPS = {
  ...SCROLL_PROPS,
  // How far past its edges a FlashList draws. This is its default on phones; a browser's is double.
  drawDistance: 250,
  // It would otherwise fill its first screen two rows at a time, with a layout for each pair.
  overrideProps: { initialDrawBatchSize: 16 },
};
