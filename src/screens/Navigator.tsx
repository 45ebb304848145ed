import { t } from '@lingui/core/macro';
import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  type InitialState,
  type NavigationContainerRef,
} from '@react-navigation/native';
import { useMemo, type ReactElement, type Ref } from 'react';
import { Platform } from 'react-native';
import { useUnistyles } from 'react-native-unistyles';

import { DirtySheetGuard } from '../ui/Sheet';
import { HomeScreen } from './home/Home/HomeScreen';
import { ignoreDeparted } from './ignoreDeparted';
import { Stack } from './keptStack';
import { lazyScreen } from './lazyScreen';
import { linking, ROUTE_NAMES } from './linking';
import type { Routes } from './routes';
import { ScreenFrame } from './ScreenFrame';
import { LeaveGuard } from './shared/useLeaveGuard';

const SCREENS = ROUTE_NAMES.map((name) => (
  <Stack.Screen
    key={name}
    name={name}
    component={name === 'Home' ? HomeScreen : lazyScreen(name)}
    // Nothing that a scorekeeper waits for is animated.
    options={name === 'EditRound' ? { animation: 'none' } : undefined}
  />
));

const SCREEN_OPTIONS = {
  headerShown: false,
  // The stack would otherwise load and build a header for each screen of a browser, and not show it.
  header: Platform.OS === 'web' ? () => null : undefined,
  // A browser's covered screen would get `display: none`, and its list would measure every row anew.
  presentation: Platform.OS === 'web' ? 'transparentModal' : 'card',
} as const;
const DOCUMENT_TITLE = { formatter: () => t`Rummy Score Ledger` };
const LEAVE_GUARD = <LeaveGuard />;

const framed = ({ children }: { children: ReactElement }) => <ScreenFrame>{children}</ScreenFrame>;

interface Props {
  initialState?: InitialState;
  ref?: Ref<NavigationContainerRef<Routes>>;
}

export function Navigator(props: Props) {
  const { theme, rt } = useUnistyles();
  const base = rt.themeName === 'dark' ? DarkTheme : DefaultTheme;
  const { background } = theme.colors;
  const navigationTheme = useMemo(
    () => ({ ...base, colors: { ...base.colors, background } }),
    [base, background],
  );
  return (
    <NavigationContainer
      {...props}
      linking={linking}
      theme={navigationTheme}
      documentTitle={DOCUMENT_TITLE}
    >
      <DirtySheetGuard value={LEAVE_GUARD}>
        <Stack.Navigator
          initialRouteName="Home"
          screenOptions={SCREEN_OPTIONS}
          screenLayout={framed}
          UNSTABLE_router={ignoreDeparted}
        >
          {SCREENS}
        </Stack.Navigator>
      </DirtySheetGuard>
    </NavigationContainer>
  );
}
