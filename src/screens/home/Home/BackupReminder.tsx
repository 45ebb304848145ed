import { plural, t } from '@lingui/core/macro';
import Upload from 'lucide-react-native/icons/upload';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { useBackupStanding } from '../../../state/backup/reminder';
import { Icon } from '../../../ui/Icon';
import { Text } from '../../../ui/Text';
import { Touchable } from '../../../ui/Touchable';
import { useAppNavigation } from '../../routes';

/** Stands beside New game, where it is always in view and takes no room from the page. */
export function BackupReminder() {
  const navigation = useAppNavigation();
  const changes = useBackupStanding()?.unsavedChanges;
  if (!changes) return null;
  return (
    <Touchable
      testID="backup-reminder"
      style={styles.reminder}
      onPress={() => navigation.navigate('Settings', { at: 'data' })}
    >
      <Icon icon={Upload} tone="caution" size={18} />
      <View style={styles.words}>
        <Text variant="label" tone="caution" maxFontSizeMultiplier={1.4}>
          {t`Back up now`}
        </Text>
        <Text variant="caption" tone="muted" maxFontSizeMultiplier={1.4}>
          {plural(changes, { one: '# new change', other: '# new changes' })}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create((theme) => ({
  reminder: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: theme.space.sm,
    maxWidth: '100%',
    minHeight: theme.size.target,
    paddingHorizontal: 10,
    paddingVertical: 2,
    borderRadius: theme.radius.control,
    borderWidth: 1,
    borderColor: theme.colors.caution,
    backgroundColor: theme.colors.cautionTint,
  },
  words: { flexShrink: 1 },
}));
