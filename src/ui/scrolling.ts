import { Platform } from 'react-native';

/** What every scrolling body shares. A browser's keyboard can scroll only what it can focus. */
export const SCROLL_PROPS = {
  keyboardShouldPersistTaps: 'handled',
  ...(Platform.OS === 'web' && { tabIndex: 0 as const }),
} as const;

/** How far past its edges a FlashList draws. This is its default on phones; a browser's is double. */
export const DRAW_DISTANCE = 250;
