import { Platform } from 'react-native';

let last = '';
if (Platform.OS === 'web') {
  window.addEventListener('keydown', () => (last = 'keyboard'), true);
  window.addEventListener('pointerdown', ({ pointerType }) => (last = pointerType), true);
}

/** What a browser was last worked with. Moving the focus forces a layout, which a tap should not pay for. */
export const wasLastInput = (kind: 'keyboard' | 'touch'): boolean => last === kind;
