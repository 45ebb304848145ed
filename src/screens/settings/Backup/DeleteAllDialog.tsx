import { plural, t } from '@lingui/core/macro';
import Upload from 'lucide-react-native/icons/upload';
import { useState } from 'react';

import { deleteAllData, useBackupJob } from '../../../state/backup/jobs';
import { useBooks } from '../../../state/session/device';
import { Button } from '../../../ui/Button';
import { ConfirmDialog } from '../../../ui/ConfirmDialog';
import { Notice } from '../../../ui/Notice';
import { showToast } from '../../../ui/toast';
import { BackupFailureNotice } from './BackupFailureNotice';

export function DeleteAllDialog({ onClose }: { onClose: () => void }) {
  const { exportBackup, isBusy } = useBackupJob();
  const books = useBooks().length;
  const [isExported, setExported] = useState(false);

  async function deleteAll() {
    onClose();
    if ((await deleteAllData())?.ok) showToast(t`All data deleted`);
  }

  return (
    <ConfirmDialog
      destructive
      visible={!isBusy}
      title={t`Delete all data?`}
      message={plural(books, {
        one: 'Every player, game, payment, setting and safety copy on this device goes for good. A subscription stays.',
        other:
          'All # books on this device go for good, with every player, game, payment, setting and safety copy. A subscription stays.',
      })}
      confirmLabel={t`Delete all`}
      onConfirm={deleteAll}
      onCancel={onClose}
    >
      {isExported && (
        <Notice kind="info" message={t`Check that the backup was saved before you delete.`} />
      )}
      <Button
        variant="secondary"
        icon={Upload}
        label={isExported ? t`Export it again` : t`Export a backup first`}
        testID="backup-first"
        onPress={async () => setExported((await exportBackup())?.ok === true)}
      />
      <BackupFailureNotice />
    </ConfirmDialog>
  );
}
