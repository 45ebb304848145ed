/**
 * What the app uses of react-native-unistyles, for a browser: metro.config.js puts it in that
 * package's place. The package's own browser runtime merges and hashes every style on every render
 * and rewrites the page's style sheet for each new one, which was a quarter of a screen's time.
 * Here react-native-web compiles each style once, and a theme is a set of CSS variables.
 */
import { useSyncExternalStore } from 'react';
import { StyleSheet as WebStyleSheet, type ViewStyle } from 'react-native';

import { themes } from '../src/ui/theme';

type ThemeName = keyof typeof themes;
type Theme = (typeof themes)['light'];
type Argument = string | number | boolean | null | undefined;
type Sheet = Record<string, ViewStyle | ((...args: Argument[]) => ViewStyle)>;

/** A style that is worked out from data would otherwise add a class for each value. */
const MOST_CLASSES_PER_STYLE = 200;

/** As the package names them, since index.html uses some. */
const variableOf = (color: string) => `--colors-${color}`;

const themeOfVariables: Theme = {
  ...themes.light,
  colors: Object.fromEntries(
    Object.keys(themes.light.colors).map((color) => [color, `var(${variableOf(color)})`]),
  ) as Theme['colors'],
};

/** A browser enlarges text by zooming the whole page. */
const RUNTIME = { fontScale: 1 };

const compile = (style: ViewStyle) => WebStyleSheet.create({ style }).style;

function compiledOnUse(styleFor: (...args: Argument[]) => ViewStyle) {
  const compiled = new Map<string, ViewStyle>();
  return (...args: Argument[]) => {
    const key = JSON.stringify(args);
    const known = compiled.get(key);
    if (known) return known;
    const style = styleFor(...args);
    if (compiled.size < MOST_CLASSES_PER_STYLE) compiled.set(key, compile(style));
    return style;
  };
}

const listeners = new Set<() => void>();
let current = { theme: themes.light, rt: { themeName: 'light' as ThemeName } };

function subscribe(listener: () => void) {
  listeners.add(listener);
  return () => void listeners.delete(listener);
}

export const useUnistyles = () => useSyncExternalStore(subscribe, () => current);

function setVariables({ colors }: Theme) {
  for (const [color, value] of Object.entries(colors)) {
    document.documentElement.style.setProperty(variableOf(color), value);
  }
}

export const UnistylesRuntime = {
  setTheme(themeName: ThemeName): void {
    if (themeName === current.rt.themeName) return;
    current = { theme: themes[themeName], rt: { themeName } };
    setVariables(current.theme);
    for (const listener of listeners) listener();
  },
};

export const StyleSheet = {
  configure: (): void => setVariables(current.theme),
  create(sheet: Sheet | ((theme: Theme, runtime: typeof RUNTIME) => Sheet)): Sheet {
    const styles = typeof sheet === 'function' ? sheet(themeOfVariables, RUNTIME) : sheet;
    const compiled: Sheet = {};
    // On first use, since a screen uses few of the styles of the parts that it imports.
    return new Proxy(styles, {
      get: (_, name: string) => {
        const style = styles[name];
        return (compiled[name] ??=
          typeof style === 'function' ? compiledOnUse(style) : compile({ ...style }));
      },
    });
  },
};
