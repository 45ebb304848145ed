import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { Icon, type Glyph } from './Icon';
import { Text } from './Text';

interface Props {
  icon: Glyph;
  title: string;
  /** What to do next. */
  message?: string;
  /** Buttons. */
  children?: ReactNode;
  testID?: string;
}

/** The icon is dealt as the top card of a small hand. */
export function EmptyState({ icon, title, message, children, testID = 'empty-state' }: Props) {
  return (
    <View style={styles.empty} testID={testID}>
      <View style={styles.hand}>
        <View style={[styles.card, styles.behind(-1)]} />
        <View style={[styles.card, styles.behind(1)]} />
        <View style={styles.card}>
          <Icon icon={icon} tone="primary" size={26} />
        </View>
      </View>
      <Text role="heading" aria-level={2} variant="heading" align="center">
        {title}
      </Text>
      {message ? (
        <Text tone="muted" align="center" style={styles.message}>
          {message}
        </Text>
      ) : null}
      {children ? <View style={styles.actions}>{children}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  empty: {
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: theme.space.lg,
    paddingVertical: theme.space.xxl,
  },
  hand: { width: 56, height: 76, marginBottom: theme.space.lg },
  card: {
    position: 'absolute',
    width: 56,
    height: 76,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 8,
    borderWidth: 1,
    borderColor: theme.colors.edge,
    backgroundColor: theme.colors.surface,
  },
  behind: (side: number) => ({
    top: 5,
    left: side * 22,
    borderColor: theme.colors.rule,
    backgroundColor: theme.colors.sunken,
    transform: [{ rotate: `${side * 14}deg` }],
  }),
  message: { maxWidth: 320, fontSize: 15 },
  actions: { gap: theme.space.sm, paddingTop: theme.space.md },
}));
