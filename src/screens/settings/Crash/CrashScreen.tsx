import { t } from '@lingui/core/macro';
import { useRoute } from '@react-navigation/native';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import { useBackupJob } from '../../../state/backup/jobs';
import { useIsSample } from '../../../state/session/sample';
import { Button } from '../../../ui/Button';
import { EmptyState } from '../../../ui/EmptyState';
import { Screen } from '../../../ui/Screen';
import { Text } from '../../../ui/Text';
import { useAppNavigation } from '../../routes';
import { BackupFailureNotice } from '../Backup/BackupFailureNotice';
import { OtherBooks } from '../StorageProblem/OtherBooks';

export function CrashScreen({ error, onRetry }: { error: Error; onRetry: () => void }) {
  const navigation = useAppNavigation();
  const isHome = useRoute().name === 'Home';
  const { exportBackup, isBusy } = useBackupJob();
  const isSample = useIsSample();
  return (
    <Screen
      title={t`Something went wrong`}
      testID="crash"
      leading={isHome ? false : undefined}
      footer={
        <>
          <Button label={t`Try again`} onPress={onRetry} />
          {!isSample && (
            <Button
              variant="secondary"
              label={t`Export a backup`}
              busy={isBusy}
              onPress={exportBackup}
            />
          )}
          {!isHome && (
            <Button
              variant="secondary"
              label={t`Go to Home`}
              onPress={() => navigation.popToTop()}
            />
          )}
        </>
      }
    >
      <EmptyState
        icon={TriangleAlert}
        title={t`This screen could not be shown`}
        message={t`Every round and payment that you saved is still there.`}
      />
      <BackupFailureNotice />
      <Text selectable variant="caption" tone="muted" align="center">
        {error.message}
      </Text>
      {!isSample && <OtherBooks />}
    </Screen>
  );
}
