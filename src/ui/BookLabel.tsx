import { t } from '@lingui/core/macro';
import Book from 'lucide-react-native/icons/book';
import { createContext, use } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { Icon } from './Icon';
import { Text } from './Text';

/** The book that a screen and its sheets are in, where there is another to mistake it for. */
export const InBook = createContext<string | null>(null);

/** Sits over a title, in the room that its header has to spare. */
export function BookLabel() {
  const name = use(InBook);
  if (name === null) return null;
  return (
    <View style={styles.label}>
      <Icon icon={Book} tone="brass" size={11} />
      <Text
        variant="label"
        tone="brass"
        numberOfLines={1}
        maxFontSizeMultiplier={1.4}
        accessibilityHint={t`The open book`}
        style={styles.name}
        testID="in-book"
      >
        {name}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  label: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: theme.space.xs,
    marginBottom: -theme.space.xs,
  },
  name: { flexShrink: 1, fontSize: 12, lineHeight: 18 },
}));
