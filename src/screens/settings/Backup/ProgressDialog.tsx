import { StyleSheet } from 'react-native-unistyles';

import { useBackupProgress, type BackupJob } from '../../../state/backup/jobs';
import { useKeepAwake } from '../../../state/feel';
import { Overlay } from '../../../ui/Overlay';
import { ProgressBar } from '../../../ui/ProgressBar';
import { Inline, Stack } from '../../../ui/Stack';
import { Text } from '../../../ui/Text';

const TITLES = {
  exporting: 'Making the backup',
  checking: 'Checking the backup',
  importing: 'Restoring your data',
  deleting: 'Deleting all data',
};

const stayOpen = () => undefined;

function Meter({ label }: { label: string }) {
  const fraction = useBackupProgress();
  return (
    <>
      <ProgressBar label={label} value={fraction} testID="backup-progress" />
      <Inline justify="space-between" wrap>
        <Text tone="muted">Keep the app open</Text>
        <Text variant="figure">{Math.round(fraction * 100)}%</Text>
      </Inline>
    </>
  );
}

export function ProgressDialog({ job }: { job: Exclude<BackupJob, 'sharing'> }) {
  useKeepAwake(true);
  return (
    <Overlay centred label={TITLES[job]} maxWidth={400} onClose={stayOpen}>
      <Stack style={styles.body}>
        <Text role="heading" aria-level={2} variant="heading">
          {TITLES[job]}
        </Text>
        <Meter label={TITLES[job]} />
      </Stack>
    </Overlay>
  );
}

const styles = StyleSheet.create({ body: { padding: 20 } });
