import { hide as hideSplash } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ComponentProps } from 'react';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { useUnistyles } from 'react-native-unistyles';

import { stackAt } from './screens/linking';
import { Navigator } from './screens/Navigator';
import { NewBooksDialog } from './screens/StorageProblem/NewBooksDialog';
import { StorageProblemScreen } from './screens/StorageProblem/StorageProblemScreen';
import { ignoreDamage, openAndAttachBooks, useBooksStatus, useDamage } from './state/opening';

export function App({ navigation }: { navigation?: ComponentProps<typeof Navigator> }) {
  const status = useBooksStatus();
  const { isMet, filesSetAside } = useDamage();
  const { rt } = useUnistyles();
  useEffect(() => {
    if (status !== 'opening') hideSplash();
  }, [status]);

  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <StatusBar style={rt.themeName === 'dark' ? 'light' : 'dark'} />
      {status === 'open' && (
        <Navigator
          key={filesSetAside}
          {...navigation}
          {...(filesSetAside > 0 && { initialState: stackAt('/settings') })}
        />
      )}
      {status !== 'open' && status !== 'opening' && (
        <StorageProblemScreen problem={status} onRetry={openAndAttachBooks} />
      )}
      {isMet && <NewBooksDialog onClose={ignoreDamage} />}
    </SafeAreaProvider>
  );
}
