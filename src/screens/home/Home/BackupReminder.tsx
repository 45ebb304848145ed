import Upload from 'lucide-react-native/icons/upload';

import { plural } from '../../../domain/words';
import { useBackupStanding } from '../../../state/backup/reminder';
import { useIsSample } from '../../../state/session/sample';
import { Paper } from '../../../ui/Paper';
import { Row } from '../../../ui/Row';
import { useAppNavigation } from '../../routes';

export function BackupReminder() {
  const navigation = useAppNavigation();
  const games = useBackupStanding()?.unsavedGames;
  const isSample = useIsSample();
  if (!games || isSample) return null;
  return (
    <Paper>
      <Row
        chevron
        icon={Upload}
        title="Time for a backup"
        subtitle={`${plural(games, 'game')} on this device alone`}
        testID="backup-reminder"
        onPress={() => navigation.navigate('Settings')}
      />
    </Paper>
  );
}
