import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { Icon } from './Icon';
import { Text } from './Text';
import type { ColorName } from './theme';
import { OnFelt } from './tone';

const KINDS = {
  error: { icon: CircleAlert, tone: 'loss', fill: 'lossTint' },
  caution: { icon: TriangleAlert, tone: 'caution', fill: 'cautionTint' },
  info: { icon: Info, tone: 'muted', fill: 'sunken' },
  success: { icon: CircleCheck, tone: 'gain', fill: 'gainTint' },
} as const;

interface Props {
  /** With no message, nothing is drawn. */
  message: string | null | undefined;
  kind?: keyof typeof KINDS;
  /** Without the tinted box, as under a field. */
  bare?: boolean;
  /** A small Button. */
  action?: ReactNode;
  testID?: string;
}

export function Notice({ message, kind = 'error', bare, action, testID }: Props) {
  const isError = kind === 'error';
  useEffect(() => {
    // A phone's screen reader does not speak an alert by its role alone.
    if (isError && message) AccessibilityInfo.announceForAccessibility(message);
  }, [isError, message]);

  if (!message) return null;
  const { icon, tone, fill } = KINDS[kind];
  const notice = (
    <View style={[styles.notice, !bare && styles.boxed(fill)]}>
      <Icon icon={icon} tone={tone} size={18} />
      <Text
        role={isError ? 'alert' : undefined}
        testID={testID ?? (isError ? 'error' : undefined)}
        tone={isError ? 'loss' : 'text'}
        style={[styles.message, !!action && styles.besideAction]}
      >
        {message}
      </Text>
      {action}
    </View>
  );
  return bare ? notice : <OnFelt value={false}>{notice}</OnFelt>;
}

const styles = StyleSheet.create((theme) => ({
  notice: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: theme.space.sm },
  boxed: (fill: ColorName) => ({
    paddingHorizontal: theme.space.md,
    paddingVertical: 10,
    borderRadius: theme.radius.control,
    backgroundColor: theme.colors[fill],
  }),
  message: { flexGrow: 1, flexShrink: 1, flexBasis: 0, minWidth: 64, fontSize: 14, lineHeight: 19 },
  // The action goes below before the words get narrower than this.
  besideAction: { flexBasis: 144 },
}));
