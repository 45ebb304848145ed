import { t } from '@lingui/core/macro';
import { useEffect, type ReactNode } from 'react';

import { noteActivity } from '../../../state/backup/dailyCopy';
import {
  dropUnsavedFile,
  sendAgain,
  useBackupJob,
  useUnsavedFile,
  type Unsaved,
} from '../../../state/backup/jobs';
import { ConfirmDialog } from '../../../ui/ConfirmDialog';
import { Stack } from '../../../ui/Stack';
import { ProgressDialog } from './ProgressDialog';

function UnsavedDialog({ outgoing, needsTap }: Unsaved) {
  return needsTap ? (
    <ConfirmDialog
      title={outgoing.isRescue ? t`The rescue file is ready` : t`The backup is ready`}
      message={t`Save it to Files, or send it to a chat or a drive.`}
      confirmLabel={t`Save or share`}
      cancelLabel={t`Not now`}
      onConfirm={() => sendAgain(outgoing)}
      onCancel={dropUnsavedFile}
    />
  ) : (
    <ConfirmDialog
      title={t`Did you save the backup?`}
      message={t`It counts once it is in a chat, a drive or a folder.`}
      confirmLabel={t`It is saved`}
      cancelLabel={t`Not yet`}
      onConfirm={() => {
        dropUnsavedFile();
        void outgoing.markAsSaved?.();
      }}
      onCancel={dropUnsavedFile}
    />
  );
}

function JobDialog() {
  const { job } = useBackupJob();
  const unsaved = useUnsavedFile();
  useEffect(() => dropUnsavedFile, []);
  if (job) return job !== 'sharing' && job !== 'upgrading' && <ProgressDialog job={job} />;
  return unsaved && <UnsavedDialog {...unsaved} />;
}

/**
 * Round the whole app. It shows a job's dialogs, whichever screen began the job, and makes the daily
 * copy give way to any touch.
 */
export function BackupHost({ children }: { children: ReactNode }) {
  return (
    <Stack fill gap="none" onTouchStart={noteActivity} onPointerDown={noteActivity}>
      {children}
      <JobDialog />
    </Stack>
  );
}
