import { Appearance } from 'react-native';
import { UnistylesRuntime } from 'react-native-unistyles';

import { applyThemeChoice, lastThemeChoice, paintWindow } from './platform/appearance';
import { store } from './state/session/book';
import { themeAtom } from './state/session/device';
import { themes } from './ui/theme';

/** Keeps the theme in step with the setting and the system. It runs ahead of React's first frame. */
export function followTheme(): void {
  let choice = lastThemeChoice();

  function paint() {
    const system = Appearance.getColorScheme() === 'dark' ? 'dark' : 'light';
    const scheme = choice === 'system' ? system : choice;
    UnistylesRuntime.setTheme(scheme);
    paintWindow(scheme, themes[scheme].colors.background);
  }

  function choose() {
    choice = store.get(themeAtom) ?? choice;
    applyThemeChoice(choice);
    paint();
  }

  paint();
  Appearance.addChangeListener(paint);
  store.sub(themeAtom, choose);
}
