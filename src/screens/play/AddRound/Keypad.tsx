import { t } from '@lingui/core/macro';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import Delete from 'lucide-react-native/icons/delete';
import { memo, type Dispatch } from 'react';
import { StyleSheet } from 'react-native-unistyles';

import { FeltPanel } from '../../../ui/FeltPanel';
import { Icon } from '../../../ui/Icon';
import { Inline } from '../../../ui/Stack';
import { Text } from '../../../ui/Text';
import { Touchable } from '../../../ui/Touchable';
import { useShort } from '../../../ui/useShort';
import type { PadEvent } from './pad';

const ROWS = [
  { digits: '12345', type: 'erase', icon: Delete },
  { digits: '67890', type: 'next', icon: ArrowDown },
] as const;

export const Keypad = memo(function Keypad({ dispatch }: { dispatch: Dispatch<PadEvent> }) {
  const isShort = useShort();
  const labels = { erase: t`Erase`, next: t`Next player` };
  return (
    <FeltPanel style={[styles.pad, isShort && styles.oneRow]}>
      {ROWS.map(({ digits, type, icon }) => (
        <Inline key={type} gap="xs" fill={isShort}>
          {[...digits].map((digit) => (
            <Touchable
              repeats
              key={digit}
              aria-label={digit}
              testID={`key-${digit}`}
              style={styles.key}
              onPress={() => dispatch({ type: 'digit', digit })}
            >
              <Text variant="title" maxFontSizeMultiplier={1.2}>
                {digit}
              </Text>
            </Touchable>
          ))}
          <Touchable
            repeats
            aria-label={labels[type]}
            testID={`key-${type}`}
            style={styles.key}
            onPress={() => dispatch({ type })}
          >
            <Icon icon={icon} tone="brass" />
          </Touchable>
        </Inline>
      ))}
    </FeltPanel>
  );
});

const styles = StyleSheet.create((theme) => ({
  pad: { gap: theme.space.xs, padding: 6 },
  oneRow: { flexDirection: 'row' },
  key: {
    flex: 1,
    height: 48,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: theme.radius.control,
    backgroundColor: theme.colors.feltDeep,
  },
}));
