import Download from 'lucide-react-native/icons/download';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Trash from 'lucide-react-native/icons/trash';
import Upload from 'lucide-react-native/icons/upload';
import { useState } from 'react';

import {
  useBackupJob,
  useSafetyCopies,
  type Exported,
  type Incoming,
} from '../../../state/backup/jobs';
import { useBackupStanding } from '../../../state/backup/reminder';
import { Button } from '../../../ui/Button';
import { ConfirmDialog } from '../../../ui/ConfirmDialog';
import { Notice } from '../../../ui/Notice';
import { Paper } from '../../../ui/Paper';
import { Row } from '../../../ui/Row';
import { Section } from '../../../ui/Section';
import { hideToast, showToast } from '../../../ui/toast';
import { momentText, useBackupFailureText } from './backupText';
import { ImportPreview } from './ImportPreview';
import { ProgressDialog } from './ProgressDialog';

export function DataSection() {
  const { job, failure, ...jobs } = useBackupJob();
  const error = useBackupFailureText(failure);
  const safetyCopies = useSafetyCopies();
  const backedUpAt = useBackupStanding()?.backedUpAt;
  const [incoming, setIncoming] = useState<Incoming | null>(null);
  const [unconfirmed, setUnconfirmed] = useState<Exported | null>(null);
  const [deletion, setDeletion] = useState<{ isBackedUp: boolean } | null>(null);

  async function backUp() {
    const shared = await jobs.exportBackup();
    if (shared?.ok) setUnconfirmed(shared.value);
  }

  async function preview(checking: ReturnType<typeof jobs.pickBackup>) {
    hideToast();
    const backup = await checking;
    if (backup?.ok) setIncoming(backup.value);
  }

  async function replace(backup: Incoming) {
    setIncoming(null);
    const done = await jobs.importBackup(backup);
    if (done?.ok) showToast(backup.isSafetyCopy ? 'Safety copy restored' : 'Backup restored');
  }

  function askToDelete() {
    jobs.clearFailure();
    setDeletion({ isBackedUp: false });
  }

  async function backUpFirst() {
    if ((await jobs.exportBackup())?.ok) setDeletion({ isBackedUp: true });
  }

  async function deleteAll() {
    setDeletion(null);
    if ((await jobs.deleteAllData())?.ok) showToast('All data deleted');
  }

  return (
    <Section
      title="Your data"
      hint="Your books are on this device alone. Keep a backup somewhere else."
    >
      <Notice message={deletion ? undefined : error} />
      <Paper>
        <Row
          icon={Upload}
          title="Export a backup"
          subtitle={
            backedUpAt ? `Last made ${momentText(backedUpAt)}` : 'Everything, in one zip file'
          }
          testID="backup-export"
          onPress={backUp}
        />
        <Row
          icon={Download}
          title="Import a backup"
          subtitle="Replaces everything here"
          testID="backup-import"
          onPress={() => preview(jobs.pickBackup())}
        />
        {safetyCopies.map((madeAt) => (
          <Row
            key={madeAt}
            icon={RotateCcw}
            title="Restore the safety copy"
            subtitle={`Your data as of ${momentText(madeAt)}`}
            testID="restore-safety-copy"
            onPress={() => preview(jobs.openSafetyCopy(madeAt))}
          />
        ))}
        <Row
          icon={Trash}
          title="Delete all data"
          titleTone="loss"
          testID="delete-all"
          onPress={askToDelete}
        />
      </Paper>
      {unconfirmed && (
        <ConfirmDialog
          title="Did you save the backup?"
          message="It counts once it is in a chat, a drive or a folder."
          confirmLabel="It is saved"
          cancelLabel="Not yet"
          onConfirm={() => {
            setUnconfirmed(null);
            void jobs.markAsSaved(unconfirmed);
          }}
          onCancel={() => setUnconfirmed(null)}
        />
      )}
      {incoming && (
        <ImportPreview
          backup={incoming}
          hasSafetyCopy={safetyCopies.length > 0}
          onConfirm={() => replace(incoming)}
          onCancel={() => setIncoming(null)}
        />
      )}
      {deletion && !job && (
        <ConfirmDialog
          destructive
          title="Delete all data?"
          message="Every player, game, payment, setting and safety copy on this device goes for good. A subscription stays."
          confirmLabel="Delete all"
          error={error}
          onConfirm={deleteAll}
          onCancel={() => setDeletion(null)}
        >
          {deletion.isBackedUp && !error && (
            <Notice kind="info" message="Check that the backup was saved before you delete." />
          )}
          <Button
            variant="secondary"
            icon={Upload}
            label={deletion.isBackedUp ? 'Export it again' : 'Export a backup first'}
            testID="backup-first"
            onPress={backUpFirst}
          />
        </ConfirmDialog>
      )}
      {job && job !== 'sharing' && <ProgressDialog job={job} />}
    </Section>
  );
}
