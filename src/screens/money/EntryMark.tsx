import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { Icon, type Glyph } from '../../ui/Icon';

/** What stands in a list of entries where a game has its card. */
export function EntryMark({ icon, size = 30 }: { icon: Glyph; size?: number }) {
  return (
    <View style={styles.mark(size)}>
      <Icon icon={icon} tone="primary" size={Math.round(size * 0.55)} />
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  mark: (size: number) => ({
    width: size,
    height: size,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: theme.radius.round,
    backgroundColor: theme.colors.primaryTint,
  }),
}));
