import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  type InitialState,
  type NavigationContainerRef,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo, type ReactElement, type Ref } from 'react';
import { useUnistyles } from 'react-native-unistyles';

import { useBookStatus } from '../state/session/opening';
import { DirtySheetGuard } from '../ui/Sheet';
import { CrashBoundary } from './settings/Crash/CrashBoundary';
import { HomeScreen } from './home/Home/HomeScreen';
import { lazyScreen } from './lazyScreen';
import { linking, ROUTE_NAMES } from './linking';
import type { Routes } from './routes';
import { LeaveGuard } from './shared/useLeaveGuard';

const Stack = createNativeStackNavigator<Routes>();

const SCREENS = ROUTE_NAMES.map((name) => (
  <Stack.Screen
    key={name}
    name={name}
    component={name === 'Home' ? HomeScreen : lazyScreen(name)}
    // Nothing that a scorekeeper waits for is animated.
    options={name === 'AddRound' || name === 'EditRound' ? { animation: 'none' } : undefined}
  />
));

const SCREEN_OPTIONS = { headerShown: false };
const DOCUMENT_TITLE = { formatter: () => 'Rummy Score Ledger' };
const LEAVE_GUARD = <LeaveGuard />;

function Guarded({ children }: { children: ReactElement }) {
  return useBookStatus() === 'open' && <CrashBoundary>{children}</CrashBoundary>;
}

const guarded = ({ children }: { children: ReactElement }) => <Guarded>{children}</Guarded>;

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
          screenLayout={guarded}
        >
          {SCREENS}
        </Stack.Navigator>
      </DirtySheetGuard>
    </NavigationContainer>
  );
}
