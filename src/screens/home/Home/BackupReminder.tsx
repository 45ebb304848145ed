import { plural, t } from '@lingui/core/macro';
import Upload from 'lucide-react-native/icons/upload';
import { StyleSheet } from 'react-native-unistyles';

import { useBackupStanding } from '../../../state/backup/reminder';
import { Paper } from '../../../ui/Paper';
import { Row } from '../../../ui/Row';
import { useAppNavigation } from '../../routes';

export function BackupReminder() {
  const navigation = useAppNavigation();
  const changes = useBackupStanding()?.unsavedChanges;
  if (!changes) return null;
  return (
    <Paper style={styles.tinted}>
      <Row
        chevron
        icon={Upload}
        title={t`Time for a backup`}
        titleTone="caution"
        subtitle={plural(changes, {
          one: '# change on this device alone',
          other: '# changes on this device alone',
        })}
        testID="backup-reminder"
        onPress={() => navigation.navigate('Settings')}
      />
    </Paper>
  );
}

const styles = StyleSheet.create((theme) => ({
  tinted: { backgroundColor: theme.colors.cautionTint },
}));
