import { memo } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import type { Seat } from '../../../domain/game/table';
import { useNameOf } from '../../../state/players';
import { PlayerChip } from '../../../ui/PlayerChip';
import { Text } from '../../../ui/Text';
import { MARGIN } from './RoundRow';

const Name = memo(function Name({
  id,
  isIn,
  deals,
}: {
  id: string;
  isIn: boolean;
  deals: boolean;
}) {
  const name = useNameOf()(id);
  return (
    <View style={[styles.name, deals && styles.dealer]}>
      <PlayerChip player={{ id, name }} size={28} faded={!isIn} />
      <Text
        variant="caption"
        tone={isIn ? 'text' : 'muted'}
        numberOfLines={1}
        maxFontSizeMultiplier={1.2}
      >
        {name}
      </Text>
    </View>
  );
});

export function Names({ seats, dealerId }: { seats: readonly Seat[]; dealerId: string | null }) {
  return (
    <View style={styles.names}>
      {seats.map(({ playerId, status }) => (
        <Name key={playerId} id={playerId} isIn={status === 'in'} deals={playerId === dealerId} />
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
  dealer: { borderBottomColor: theme.colors.brass },
}));
