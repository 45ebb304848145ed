import { useRoute } from '@react-navigation/native';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import { useBackupJob } from '../../../state/backup/jobs';
import { useIsSample } from '../../../state/session/sample';
import { Button } from '../../../ui/Button';
import { EmptyState } from '../../../ui/EmptyState';
import { Notice } from '../../../ui/Notice';
import { Screen } from '../../../ui/Screen';
import { Text } from '../../../ui/Text';
import { useAppNavigation } from '../../routes';
import { useBackupFailureText } from '../Backup/backupText';

export function CrashScreen({ error, onRetry }: { error: Error; onRetry: () => void }) {
  const navigation = useAppNavigation();
  const isHome = useRoute().name === 'Home';
  const { job, failure, exportBackup } = useBackupJob();
  const isSample = useIsSample();
  const backupError = useBackupFailureText(failure);
  return (
    <Screen
      title="Something went wrong"
      testID="crash"
      leading={isHome ? false : undefined}
      footer={
        <>
          <Button label="Try again" onPress={onRetry} />
          {!isSample && (
            <Button
              variant="secondary"
              label="Export a backup"
              busy={job !== null}
              onPress={exportBackup}
            />
          )}
          {!isHome && (
            <Button variant="secondary" label="Go to Home" onPress={() => navigation.popToTop()} />
          )}
        </>
      }
    >
      <EmptyState
        icon={TriangleAlert}
        title="This screen could not be shown"
        message="Every round and payment that you saved is still there."
      />
      <Notice message={backupError} />
      <Text selectable variant="caption" tone="muted" align="center">
        {error.message}
      </Text>
    </Screen>
  );
}
