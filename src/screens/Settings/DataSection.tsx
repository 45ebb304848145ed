import Download from 'lucide-react-native/icons/download';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Trash from 'lucide-react-native/icons/trash';
import Upload from 'lucide-react-native/icons/upload';
import { useState } from 'react';

import type { Backup } from '../../domain/backup/format';
import { useBackupJob, useHasSafetyCopy } from '../../state/backup';
import { useKeepAwake } from '../../state/device';
import { Button } from '../../ui/Button';
import { ConfirmDialog } from '../../ui/ConfirmDialog';
import { Notice } from '../../ui/Notice';
import { Paper } from '../../ui/Paper';
import { ProgressBar } from '../../ui/ProgressBar';
import { Row } from '../../ui/Row';
import { Section } from '../../ui/Section';
import { Sheet } from '../../ui/Sheet';
import { showToast } from '../../ui/toast';
import { useBackupFailureText } from '../shared/backupText';
import { ImportPreview } from './ImportPreview';

export function DataSection() {
  const { job, failure, run, pickBackup, exportBackup } = useBackupJob();
  const hasSafetyCopy = useHasSafetyCopy(job !== null);
  useKeepAwake(job !== null);
  const error = useBackupFailureText(failure);
  const [incoming, setIncoming] = useState<(Backup & { isSafetyCopy: boolean }) | null>(null);
  const [isDeleting, setDeleting] = useState(false);

  async function pick() {
    const backup = await pickBackup();
    if (backup?.ok) setIncoming({ ...backup.value, isSafetyCopy: false });
  }

  async function openSafetyCopy() {
    const copy = await run('Checking the safety copy', (backups, _, progress) =>
      backups.readSafetyCopy(progress),
    );
    if (copy?.ok) setIncoming({ ...copy.value, isSafetyCopy: true });
  }

  async function replace() {
    if (!incoming) return;
    setIncoming(null);
    const done = await run('Restoring', (backups, context, progress) =>
      backups.importBackup(context, incoming, progress),
    );
    if (done?.ok) showToast('Backup restored');
  }

  async function deleteAll() {
    setDeleting(false);
    const done = await run('Deleting', (backups, context) => backups.deleteAllData(context));
    if (done?.ok) showToast('All data deleted');
  }

  return (
    <Section title="Your data">
      <Notice message={isDeleting ? undefined : error} />
      <Paper>
        <Row
          icon={Upload}
          title="Export a backup"
          subtitle="Keep it somewhere other than this device"
          testID="backup-export"
          onPress={exportBackup}
        />
        <Row
          icon={Download}
          title="Import a backup"
          subtitle="Replaces everything here"
          testID="backup-import"
          onPress={pick}
        />
        {hasSafetyCopy && (
          <Row
            icon={RotateCcw}
            title="Restore the safety copy"
            subtitle="Your data as it was before the last import"
            testID="restore-safety-copy"
            onPress={openSafetyCopy}
          />
        )}
        <Row
          icon={Trash}
          title="Delete all data"
          titleTone="loss"
          testID="delete-all"
          onPress={() => setDeleting(true)}
        />
      </Paper>
      {incoming && (
        <ImportPreview backup={incoming} onConfirm={replace} onCancel={() => setIncoming(null)} />
      )}
      {isDeleting && !job && (
        <ConfirmDialog
          destructive
          title="Delete all data?"
          message="Every player, game, payment and safety copy on this device goes for good. A subscription stays."
          confirmLabel="Delete all"
          error={error}
          onConfirm={deleteAll}
          onCancel={() => setDeleting(false)}
        >
          <Button
            variant="secondary"
            icon={Upload}
            label="Export a backup first"
            onPress={exportBackup}
          />
        </ConfirmDialog>
      )}
      {job && (
        // It cannot be closed, so nothing is written between the safety copy and the replacement.
        <Sheet title={job.label} subtitle="Keep the app open" onClose={() => undefined}>
          <ProgressBar label={job.label} value={job.fraction} testID="backup-progress" />
        </Sheet>
      )}
    </Section>
  );
}
