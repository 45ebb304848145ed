import { t } from '@lingui/core/macro';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { magnitude, type Paise } from '../../../domain/money/paise';
import type { Player } from '../../../domain/records/people';
import { useMoney } from '../../../state/queries/settings';
import { Segmented } from '../../../ui/Choice';
import { memo } from '../../../ui/language';
import { Notice } from '../../../ui/Notice';
import { PlayerChip } from '../../../ui/PlayerChip';
import { RuledBox } from '../../../ui/Row';
import { Inline, Stack } from '../../../ui/Stack';
import { Text } from '../../../ui/Text';
import { AmountField } from '../AmountField';
import { textWidth } from '../../../ui/textWidth';

export interface TypedBalance {
  side: 'owes' | 'gets';
  text: string;
}

export const sides = () =>
  [
    { value: 'owes', label: t`Owes` },
    { value: 'gets', label: t`Gets` },
  ] as const;

/** Room for six digits and paise, at the usual text size. */
const LEAST_AMOUNT_WIDTH = 128;

interface Props {
  player: Player;
  place: number;
  /** What the ledger already has for them. */
  balance: Paise;
  /** Undefined until the row is touched, so that a long list stays quiet. */
  value: TypedBalance | undefined;
  error: string | undefined;
  onChange: (playerId: string, value: TypedBalance) => void;
}

/** Memoised, since a keystroke would otherwise draw a field for every player. */
export const BalanceField = memo(function BalanceField(props: Props) {
  const { player, place, balance, value, error, onChange } = props;
  const { name } = player;
  const amount = useMoney().format(magnitude(balance));
  const change = (part: Partial<TypedBalance>) =>
    onChange(player.id, { side: 'owes', text: '', ...value, ...part });
  return (
    <RuledBox>
      <Stack gap="xs">
        <Inline>
          <PlayerChip player={player} size={24} />
          <Stack fill gap="none">
            <Text variant="strong">{name}</Text>
            {balance !== 0 && (
              <Text variant="caption" tone="muted">
                {balance > 0
                  ? t`Already owes ${amount}. This is added to it.`
                  : t`Already gets ${amount}. This is added to it.`}
              </Text>
            )}
          </Stack>
        </Inline>
        <Inline wrap>
          <View style={styles.sides}>
            <Segmented
              label={t`Whether ${name} owes or gets`}
              options={sides()}
              value={value?.side ?? null}
              testIDPrefix={`opening-${place}`}
              onChange={(side) => change({ side })}
            />
          </View>
          <AmountField
            hideLabel
            label={t`${name}’s opening balance`}
            aria-invalid={error !== undefined}
            placeholder="0"
            style={styles.amount}
            testID={`opening-amount-${place}`}
            value={value?.text ?? ''}
            onChangeText={(text) => change({ text })}
          />
        </Inline>
        <Notice bare message={error} />
      </Stack>
    </RuledBox>
  );
});

const styles = StyleSheet.create({
  sides: { flexGrow: 1, maxWidth: '100%' },
  amount: { flexBasis: textWidth(LEAST_AMOUNT_WIDTH), flexGrow: 3, flexShrink: 1 },
});
