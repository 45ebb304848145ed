import { t } from '@lingui/core/macro';
import CircleArrowUp from 'lucide-react-native/icons/circle-arrow-up';
import { StyleSheet } from 'react-native-unistyles';

import { useKeepAwake } from '../../../state/feel';
import { EmptyState } from '../../../ui/EmptyState';
import { Screen } from '../../../ui/Screen';
import { Stack } from '../../../ui/Stack';
import { Meter } from '../Backup/ProgressDialog';

export function UpgradeScreen() {
  useKeepAwake(true);
  const title = t`Updating your books`;
  return (
    <Screen title={t`Rummy Score Ledger`}>
      <Stack style={styles.middle}>
        <EmptyState
          icon={CircleArrowUp}
          title={title}
          message={t`This happens once. A safety copy is kept first, and no score or balance changes.`}
          testID="upgrading"
        />
        <Meter label={title} />
      </Stack>
    </Screen>
  );
}

const styles = StyleSheet.create((theme) => ({
  middle: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: theme.space.lg },
}));
