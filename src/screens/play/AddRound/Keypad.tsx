import { t } from '@lingui/core/macro';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import Delete from 'lucide-react-native/icons/delete';
import { type Dispatch } from 'react';
import { StyleSheet } from 'react-native-unistyles';

import { FeltPanel } from '../../../ui/FeltPanel';
import { Icon } from '../../../ui/Icon';
import { memo } from '../../../ui/language';
import { Inline } from '../../../ui/Stack';
import { Text } from '../../../ui/Text';
import { Touchable } from '../../../ui/Touchable';
import { useShort } from '../../../ui/useShort';
import type { PadEvent } from './pad';

const SHAPES = {
  block: ['123', '456', '789', '<0>'],
  strip: ['12345<', '67890>'],
  line: ['1234567890<>'],
};
export type KeypadShape = keyof typeof SHAPES;

const COMMANDS = new Map([
  ['<', { type: 'erase', icon: Delete } as const],
  ['>', { type: 'next', icon: ArrowDown } as const],
]);

interface Props {
  shape: KeypadShape;
  dispatch: Dispatch<PadEvent>;
}

export const Keypad = memo(function Keypad({ shape, dispatch }: Props) {
  const style = [styles.key, useShort() && styles.low];
  const labels = { erase: t`Erase`, next: t`Next player` };
  return (
    <FeltPanel style={styles.pad}>
      {SHAPES[shape].map((keys) => (
        <Inline key={keys} gap="xs">
          {[...keys].map((key) => {
            const command = COMMANDS.get(key);
            return (
              <Touchable
                repeats
                key={key}
                aria-label={command ? labels[command.type] : key}
                testID={`key-${command?.type ?? key}`}
                style={style}
                onPress={() => dispatch(command ?? { type: 'digit', digit: key })}
              >
                {command ? (
                  <Icon icon={command.icon} tone="brass" />
                ) : (
                  <Text variant="title" maxFontSizeMultiplier={1.2}>
                    {key}
                  </Text>
                )}
              </Touchable>
            );
          })}
        </Inline>
      ))}
    </FeltPanel>
  );
});

const styles = StyleSheet.create((theme) => ({
  pad: { gap: theme.space.xs, padding: 6 },
  key: {
    flex: 1,
    height: 48,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: theme.radius.control,
    backgroundColor: theme.colors.feltDeep,
  },
  low: { height: theme.size.target },
}));
