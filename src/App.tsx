import { StatusBar } from 'expo-status-bar';
import { useDeferredValue, useEffect, type ComponentProps } from 'react';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { useUnistyles } from 'react-native-unistyles';

import { hideSplash } from './platform/splash';
import { stackAt } from './screens/linking';
import { Navigator } from './screens/Navigator';
import { SampleStrip } from './screens/home/Sample/SampleStrip';
import { BackupHost } from './screens/settings/Backup/BackupHost';
import { StorageGone } from './screens/settings/StorageGone/StorageGone';
import { NewBookDialog } from './screens/settings/StorageProblem/NewBookDialog';
import { StorageProblemScreen } from './screens/settings/StorageProblem/StorageProblemScreen';
import { UpgradeScreen } from './screens/settings/Upgrade/UpgradeScreen';
import { useSpokenLanguage } from './state/language';
import {
  ignoreDamage,
  openAndAttachBook,
  useBookStatus,
  useDamage,
  useRestart,
} from './state/session/opening';
import { useIsSample } from './state/session/sample';
import { InLanguage } from './ui/language';
import { AboveEveryScreen } from './ui/Screen';
import { TapGuard } from './ui/TapGuard';

const SAMPLE_STRIP = <SampleStrip />;

interface Props {
  navigation?: ComponentProps<typeof Navigator>;
}

export function App(props: Props) {
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <Worded {...props} />
    </SafeAreaProvider>
  );
}

function Worded(props: Props) {
  const language = useSpokenLanguage();
  // A deferred render pauses for each of SQLite's answers, so the books go on opening during it.
  const hasWords = useDeferredValue(language !== undefined, false);
  return (
    hasWords &&
    language && (
      <InLanguage value={language}>
        <Screens {...props} />
      </InLanguage>
    )
  );
}

function Screens({ navigation }: Props) {
  const status = useBookStatus();
  const isDamaged = useDamage();
  const restart = useRestart();
  const isSample = useIsSample();
  const { rt } = useUnistyles();
  useEffect(() => {
    if (status !== 'opening') hideSplash();
  }, [status]);

  return (
    <TapGuard>
      <StatusBar style={rt.themeName === 'dark' ? 'light' : 'dark'} />
      <BackupHost>
        {/* It is set up while the books open, and holds its screens back until they have. */}
        {(status === 'open' || status === 'opening') && (
          <AboveEveryScreen value={isSample ? SAMPLE_STRIP : null}>
            <Navigator
              key={restart?.count}
              {...navigation}
              {...(restart && { initialState: stackAt(restart.path) })}
            />
          </AboveEveryScreen>
        )}
        {status === 'upgrading' && <UpgradeScreen />}
        {status !== 'open' && status !== 'opening' && status !== 'upgrading' && (
          <StorageProblemScreen problem={status} onRetry={openAndAttachBook} />
        )}
      </BackupHost>
      {isDamaged && <NewBookDialog onClose={ignoreDamage} />}
      {status === 'open' && <StorageGone />}
    </TapGuard>
  );
}
