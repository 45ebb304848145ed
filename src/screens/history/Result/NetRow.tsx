import { t } from '@lingui/core/macro';
import ChevronsUpDown from 'lucide-react-native/icons/chevrons-up-down';
import UserMinus from 'lucide-react-native/icons/user-minus';
import { useCallback, type ComponentRef } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { useNameOf } from '../../../state/queries/players';
import { Icon } from '../../../ui/Icon';
import { IconButton } from '../../../ui/IconButton';
import { memo } from '../../../ui/language';
import { Notice } from '../../../ui/Notice';
import { Inline } from '../../../ui/Stack';
import { Text } from '../../../ui/Text';
import { textWidth } from '../../../ui/textWidth';
import { Touchable } from '../../../ui/Touchable';
import { AmountField } from '../../money/AmountField';
import { retyped, type TypedNet } from './resultForm';

/** Each player's field, in the order of the rows. */
export type Fields = Map<string, ComponentRef<typeof AmountField>>;

interface Props {
  line: TypedNet;
  place: number;
  fields: Fields;
  error: string | undefined;
  onChange: (line: TypedNet) => void;
  onRemove: (playerId: string) => void;
}

/** Memoised, since a keystroke would otherwise draw as many as forty fields. */
export const NetRow = memo(function NetRow({
  line,
  place,
  fields,
  error,
  onChange,
  onRemove,
}: Props) {
  const { playerId, won, text } = line;
  const name = useNameOf()(playerId);
  const tone = won ? 'gain' : 'loss';
  const register = useCallback(
    (field: ComponentRef<typeof AmountField> | null) =>
      void (field ? fields.set(playerId, field) : fields.delete(playerId)),
    [fields, playerId],
  );

  function moveOn() {
    const next = [...fields.values()][place + 1];
    if (next) next.focus();
    else fields.get(playerId)?.blur();
  }

  function turn() {
    onChange({ ...line, won: !won });
    if (text === '') fields.get(playerId)?.focus();
  }

  return (
    <View style={styles.row}>
      <Inline wrap gap="xs" justify="flex-end">
        <Text variant="label" style={styles.name}>
          {name}
        </Text>
        <Touchable
          role="switch"
          aria-label={t`${name} won`}
          aria-checked={won}
          testID={`result-side-${place}`}
          style={styles.side(won)}
          onPress={turn}
        >
          <Text variant="label" tone={tone}>
            {won
              ? t({ message: 'Won', context: 'an amount' })
              : t({ message: 'Lost', context: 'an amount' })}
          </Text>
          <Icon icon={ChevronsUpDown} tone={tone} size={12} />
        </Touchable>
        <AmountField
          ref={register}
          hideLabel
          label={won ? t`What ${name} won` : t`What ${name} lost`}
          prefix={undefined}
          aria-invalid={error !== undefined}
          enterKeyHint="next"
          submitBehavior="submit"
          // Browsers know only the older name for it.
          blurOnSubmit={false}
          style={styles.amount}
          testID={`result-amount-${place}`}
          value={text}
          onChangeText={(typed) => onChange(retyped(line, typed))}
          onSubmitEditing={moveOn}
          action={
            text === '' && (
              <IconButton
                icon={UserMinus}
                tone="muted"
                label={t`Remove ${name}`}
                testID={`result-remove-${place}`}
                onPress={() => onRemove(playerId)}
              />
            )
          }
        />
      </Inline>
      <Notice bare message={error} />
    </View>
  );
});

const styles = StyleSheet.create((theme) => ({
  row: {
    gap: theme.space.xs,
    paddingVertical: 2,
    paddingLeft: 10,
    paddingRight: 2,
    borderTopWidth: 1,
    borderTopColor: theme.colors.rule,
  },
  name: { flexGrow: 1, flexShrink: 1, minWidth: 0, flexBasis: textWidth(110) },
  side: (won: boolean) => ({
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    minWidth: textWidth(60),
    minHeight: theme.size.target,
    paddingHorizontal: theme.space.xs,
    borderRadius: theme.radius.control,
    backgroundColor: won ? theme.colors.gainTint : theme.colors.lossTint,
  }),
  amount: { width: textWidth(98), maxWidth: '100%' },
}));
