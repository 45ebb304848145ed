import { t } from '@lingui/core/macro';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import type { Seat } from '../../../domain/game/table';
import { useNameOf } from '../../../state/queries/players';
import { LETTER_EM } from '../../../ui/font';
import { memo } from '../../../ui/language';
import { PlayerChip } from '../../../ui/PlayerChip';
import { useShort } from '../../../ui/useShort';
import { SeatName } from '../../shared/SeatName';
import { MARGIN } from './RoundRow';

/** The size of names and notes in a column of this width. */
export const smallTypeIn = (column: number) => (column < 100 ? 14 : 18);

interface NameProps {
  playerId: string;
  /** Its width. */
  column: number;
  isIn: boolean;
}

export const ColumnName = memo(function ColumnName({ playerId, column, isIn }: NameProps) {
  const size = smallTypeIn(column);
  return (
    <SeatName
      playerId={playerId}
      letters={column / (size * LETTER_EM) - 1}
      variant="button"
      tone={isIn ? 'text' : 'muted'}
      maxFontSizeMultiplier={1.2}
      style={styles.type(size)}
    />
  );
});

const Name = memo(function Name({ deals, ...column }: NameProps & { deals: boolean }) {
  const { playerId: id, isIn } = column;
  const name = useNameOf()(id);
  const isShort = useShort();
  return (
    <View
      accessible
      role="group"
      aria-label={deals ? t`${name}, dealer` : name}
      style={[styles.name, deals && styles.dealer]}
    >
      {!isShort && <PlayerChip player={{ id, name }} size={28} faded={!isIn} />}
      <ColumnName {...column} />
    </View>
  );
});

interface Props extends Pick<NameProps, 'column'> {
  seats: readonly Seat[];
  dealerId: string | null;
}

export function Names({ seats, dealerId, column }: Props) {
  return (
    <View style={styles.names}>
      {seats.map(({ playerId, status }) => (
        <Name
          key={playerId}
          playerId={playerId}
          column={column}
          isIn={status === 'in'}
          deals={playerId === dealerId}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  names: {
    flexDirection: 'row',
    paddingLeft: MARGIN,
    borderBottomWidth: 1,
    borderBottomColor: theme.colors.edge,
  },
  name: {
    flex: 1,
    alignItems: 'center',
    paddingTop: 6,
    paddingHorizontal: 2,
    borderBottomWidth: 3,
    borderBottomColor: 'transparent',
  },
  type: (fontSize: number) => ({ fontSize, lineHeight: fontSize + 5 }),
  dealer: { borderBottomColor: theme.colors.brass },
}));
