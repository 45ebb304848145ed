import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance } from 'react-native';

import type { Theme } from '../domain/books/device';

/** The splash screen covers a phone until the settings are read, so it needs no early guess. */
export const lastThemeChoice = (): Theme => 'system';

/** Has the keyboard, the pickers and the system's bars follow the app's choice. */
export function applyThemeChoice(choice: Theme): void {
  Appearance.setColorScheme(choice === 'system' ? 'unspecified' : choice);
}

export function paintWindow(_scheme: 'light' | 'dark', background: string): void {
  void setBackgroundColorAsync(background);
}
