import { t } from '@lingui/core/macro';
import Download from 'lucide-react-native/icons/download';
import History from 'lucide-react-native/icons/history';
import Trash from 'lucide-react-native/icons/trash';
import Upload from 'lucide-react-native/icons/upload';
import { useState } from 'react';

import { useHasOutgrownAndroidBackup } from '../../../state/backup/files';
import { useBackupJob } from '../../../state/backup/jobs';
import { useBackupStanding } from '../../../state/backup/reminder';
import { momentText } from '../../../text/dates';
import { Notice } from '../../../ui/Notice';
import { Paper } from '../../../ui/Paper';
import { Row } from '../../../ui/Row';
import { Section } from '../../../ui/Section';
import { BackupFailureNotice } from './BackupFailureNotice';
import { DeleteAllDialog } from './DeleteAllDialog';
import { SafetyCopiesSheet } from './SafetyCopiesSheet';
import { useRestore } from './useRestore';

export function DataSection() {
  const { exportBackup } = useBackupJob();
  const restore = useRestore();
  const backedUpAt = useBackupStanding()?.backedUpAt;
  const hasOutgrownAndroid = useHasOutgrownAndroidBackup();
  const [open, setOpen] = useState<'copies' | 'deletion' | null>(null);
  const close = () => setOpen(null);

  return (
    <>
      <Section
        title={t`Your data`}
        hint={t`Your books are on this device alone. Keep a backup somewhere else.`}
      >
        {!open && <BackupFailureNotice />}
        <Paper>
          <Row
            icon={Upload}
            title={t`Export a backup`}
            subtitle={
              backedUpAt
                ? t`Last made ${{ moment: momentText(backedUpAt) }}`
                : t`Everything, in one zip file`
            }
            testID="backup-export"
            onPress={exportBackup}
          />
          <Row
            icon={Download}
            title={t`Import a backup`}
            subtitle={t`Shows what will change first`}
            testID="backup-import"
            onPress={restore.fromFile}
          />
          <Row
            chevron
            icon={History}
            title={t`Safety copies`}
            subtitle={t`Undo an import, or go back a few days`}
            testID="safety-copies"
            onPress={() => setOpen('copies')}
          />
        </Paper>
        {hasOutgrownAndroid && (
          <Notice
            kind="caution"
            message={t`Your books have outgrown the 25 MB that Android backs up by itself. Only a backup that you export can bring them to a new phone.`}
            testID="outgrown-android-backup"
          />
        )}
      </Section>
      <Paper>
        <Row
          icon={Trash}
          title={t`Delete all data`}
          titleTone="loss"
          testID="delete-all"
          onPress={() => setOpen('deletion')}
        />
      </Paper>
      {open === 'copies' && <SafetyCopiesSheet onRestore={restore.fromCopy} onClose={close} />}
      {open === 'deletion' && <DeleteAllDialog onClose={close} />}
      {restore.preview}
    </>
  );
}
