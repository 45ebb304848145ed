import { t } from '@lingui/core/macro';
import Upload from 'lucide-react-native/icons/upload';
import { useState } from 'react';
import { ScrollView } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { exportBook, useBackupJob } from '../../../state/backup/jobs';
import { useNameAmongBooks, useOpenBookId } from '../../../state/session/device';
import { useStorageGone } from '../../../state/session/storageGone';
import { useAskBeforeClosing } from '../../../state/useAskBeforeClosing';
import { Button } from '../../../ui/Button';
import { Notice } from '../../../ui/Notice';
import { Overlay } from '../../../ui/Overlay';
import { SCROLL_PROPS } from '../../../ui/scrolling';
import { Stack } from '../../../ui/Stack';
import { Text } from '../../../ui/Text';
import { BackupFailureNotice } from '../Backup/BackupFailureNotice';

/** Comes over any screen once the browser has erased the book that the page has open. */
export function StorageGone() {
  const { loss, putOff } = useStorageGone();
  const { isBusy } = useBackupJob();
  const bookId = useOpenBookId();
  const name = useNameAmongBooks();
  const [isExported, setExported] = useState(false);
  useAskBeforeClosing(loss !== null && !isExported);

  async function exportWhatIsHeld() {
    if (bookId && (await exportBook(bookId))?.ok) setExported(true);
  }

  if (loss !== 'noticed' || isBusy) return null;
  const title = t`This site’s data was cleared`;
  return (
    <Overlay centred label={title} maxWidth={400} testID="storage-gone" onClose={putOff}>
      <ScrollView {...SCROLL_PROPS} style={styles.scroll}>
        <Stack style={styles.body}>
          <Text role="heading" aria-level={2} variant="title">
            {title}
          </Text>
          <Text tone="muted">
            {t`The browser has erased your games and accounts, and nothing more can be saved. Export what this page still holds before you close it.`}
          </Text>
          {name !== null && (
            <Text tone="muted">{t`It holds only ${name}. Your other books need an earlier backup.`}</Text>
          )}
          <BackupFailureNotice />
          {isExported && (
            <Notice
              kind="info"
              message={t`Check that the file was saved. Then open the app again and choose Restore a backup.`}
            />
          )}
          <Stack gap="sm">
            <Button
              icon={Upload}
              label={isExported ? t`Export it again` : t`Export a backup`}
              testID="confirm"
              onPress={exportWhatIsHeld}
            />
            <Button
              variant="secondary"
              label={isExported ? t`Close` : t`Not now`}
              testID="cancel"
              onPress={putOff}
            />
          </Stack>
        </Stack>
      </ScrollView>
    </Overlay>
  );
}

const styles = StyleSheet.create({ scroll: { flexGrow: 0 }, body: { padding: 20 } });
