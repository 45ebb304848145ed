import { StyleSheet } from 'react-native-unistyles';

import { breakpoints, themes } from './theme';

type Themes = typeof themes;
type Breakpoints = typeof breakpoints;

declare module 'react-native-unistyles' {
  /* eslint-disable @typescript-eslint/no-empty-object-type -- unistyles is typed by merging */
  export interface UnistylesThemes extends Themes {}
  export interface UnistylesBreakpoints extends Breakpoints {}
  /* eslint-enable @typescript-eslint/no-empty-object-type */
}

StyleSheet.configure({ themes, breakpoints, settings: { initialTheme: 'light' } });
