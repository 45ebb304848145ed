import { t } from '@lingui/core/macro';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import type { Paise } from '../../../domain/money/paise';
import type { Player } from '../../../domain/records/people';
import { useMoney } from '../../../state/queries/settings';
import { AmountCell } from '../../../ui/AmountCell';
import { Tick } from '../../../ui/ChoiceRow';
import { PlayerChip } from '../../../ui/PlayerChip';
import { Text } from '../../../ui/Text';
import { Touchable } from '../../../ui/Touchable';

// Closer ruled than a Row, so that six shares fit above the button of a small phone.

interface Props {
  player: Player;
  place: number;
}

/** `share` is undefined for a player who is not ticked. */
export function EqualShareRow(props: Props & { share: Paise | undefined; onToggle: () => void }) {
  const { player, place, share, onToggle } = props;
  const money = useMoney();
  const isTicked = share !== undefined;
  return (
    <Touchable
      role="checkbox"
      aria-checked={isTicked}
      testID={`sharer-${place}`}
      style={[styles.row, styles.padded]}
      onPress={onToggle}
    >
      <Tick checked={isTicked} />
      <Text variant="label" tone={isTicked ? 'text' : 'muted'} style={styles.name}>
        {player.name}
      </Text>
      {isTicked && (
        <Text variant="figure" tone={share > 0 ? 'text' : 'muted'} testID={`portion-${place}`}>
          {money.format(share)}
        </Text>
      )}
    </Touchable>
  );
}

export function TypedShareRow(
  props: Props & { text: string; isWrong: boolean; onChange: (text: string) => void },
) {
  const { player, place, text, isWrong, onChange } = props;
  return (
    <View style={styles.row}>
      <PlayerChip player={player} size={24} />
      <Text variant="label" style={styles.name}>
        {player.name}
      </Text>
      <Text variant="figureSmall" tone="muted">
        {useMoney().currency}
      </Text>
      <AmountCell
        label={t`${{ name: player.name }}’s share`}
        isWrong={isWrong}
        testID={`typed-portion-${place}`}
        value={text}
        onChangeText={onChange}
      />
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    alignItems: 'center',
    gap: theme.space.sm,
    minHeight: theme.size.target,
    paddingLeft: theme.space.md,
    borderTopWidth: 1,
    borderTopColor: theme.colors.rule,
  },
  padded: { paddingRight: theme.space.md },
  name: { flex: 1, minWidth: 64 },
}));
