import { msg, t } from '@lingui/core/macro';
import { StyleSheet } from 'react-native-unistyles';

import { useBackupProgress, type BackupJob } from '../../../state/backup/running';
import { useKeepAwake } from '../../../state/feel';
import { appI18n } from '../../../text/i18n';
import { Overlay } from '../../../ui/Overlay';
import { ProgressBar } from '../../../ui/ProgressBar';
import { Inline, Stack } from '../../../ui/Stack';
import { Text } from '../../../ui/Text';

const TITLES = {
  exporting: msg`Making the backup`,
  checking: msg`Checking the backup`,
  importing: msg`Restoring your data`,
  adding: msg`Importing results`,
  merging: msg`Merging the players`,
  deletingBook: msg`Deleting the book`,
  deleting: msg`Deleting all data`,
};

const stayOpen = () => undefined;

export function Meter({ label }: { label: string }) {
  const fraction = useBackupProgress();
  return (
    <>
      <ProgressBar label={label} value={fraction} testID="backup-progress" />
      <Inline justify="space-between" wrap>
        <Text tone="muted">{t`Keep the app open`}</Text>
        <Text variant="figure">{Math.round(fraction * 100)}%</Text>
      </Inline>
    </>
  );
}

export function ProgressDialog({ job }: { job: Exclude<BackupJob, 'sharing' | 'upgrading'> }) {
  useKeepAwake(true);
  const title = appI18n._(TITLES[job]);
  return (
    <Overlay centred label={title} maxWidth={400} onClose={stayOpen}>
      <Stack style={styles.body}>
        <Text role="heading" aria-level={2} variant="heading">
          {title}
        </Text>
        <Meter label={title} />
      </Stack>
    </Overlay>
  );
}

const styles = StyleSheet.create({ body: { padding: 20 } });
