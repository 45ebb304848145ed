import { hide as hideSplash } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ComponentProps } from 'react';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { useUnistyles } from 'react-native-unistyles';

import { Navigator } from './screens/Navigator';
import { StorageProblemScreen } from './screens/StorageProblem/StorageProblemScreen';
import { openAndAttachBooks, useBooksStatus } from './state/opening';

export function App({ navigation }: { navigation?: ComponentProps<typeof Navigator> }) {
  const status = useBooksStatus();
  const { rt } = useUnistyles();
  useEffect(() => {
    if (status !== 'opening') hideSplash();
  }, [status]);

  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <StatusBar style={rt.themeName === 'dark' ? 'light' : 'dark'} />
      {status === 'open' && <Navigator {...navigation} />}
      {status !== 'open' && status !== 'opening' && (
        <StorageProblemScreen problem={status} onRetry={openAndAttachBooks} />
      )}
    </SafeAreaProvider>
  );
}
