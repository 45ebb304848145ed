import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { Stack } from './Stack';
import { Text } from './Text';

interface TitleProps {
  title: string;
  /** A few words at the right, such as a count. */
  note?: string;
  /** A small quiet Button at the right. */
  action?: ReactNode;
}

export function SectionTitle({ title, note, action }: TitleProps) {
  return (
    <View style={styles.line}>
      <Text role="heading" aria-level={2} variant="heading" style={styles.title}>
        {title}
      </Text>
      {note ? (
        <Text variant="caption" tone="muted">
          {note}
        </Text>
      ) : null}
      {action ? <View style={styles.action}>{action}</View> : null}
    </View>
  );
}

/** A title, what it heads, and a footnote. */
export function Section({
  hint,
  children,
  ...title
}: TitleProps & { hint?: string; children: ReactNode }) {
  return (
    <Stack gap="sm" style={styles.section}>
      <SectionTitle {...title} />
      {children}
      {hint ? (
        <Text variant="caption" tone="muted" style={styles.hint}>
          {hint}
        </Text>
      ) : null}
    </Stack>
  );
}

const styles = StyleSheet.create((theme) => ({
  section: { paddingTop: theme.space.xs },
  line: { flexDirection: 'row', alignItems: 'center', gap: theme.space.sm, paddingHorizontal: 2 },
  title: { flex: 1 },
  // The button keeps its 44 dp without making the line taller.
  action: { marginVertical: -9, marginRight: -theme.space.md },
  hint: { paddingHorizontal: 2 },
}));
