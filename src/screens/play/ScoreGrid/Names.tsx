import { t } from '@lingui/core/macro';
import { memo } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import type { Seat } from '../../../domain/game/table';
import { useNameOf } from '../../../state/queries/players';
import { PlayerChip } from '../../../ui/PlayerChip';
import { Text } from '../../../ui/Text';
import { useShort } from '../../../ui/useShort';
import { MARGIN } from './RoundRow';

/** About as many letters as a column shows. */
const LETTERS_SHOWN = 6;

interface NameProps {
  id: string;
  name: string;
  /** Gives the rest of the name a second line. */
  looksLikeAnother: boolean;
  isIn: boolean;
  deals: boolean;
}

const Name = memo(function Name({ id, name, looksLikeAnother, isIn, deals }: NameProps) {
  const isShort = useShort();
  const lines = looksLikeAnother ? name.split(/ (.*)/, 2) : [name];
  return (
    <View
      accessible
      role="group"
      aria-label={deals ? t`${name}, dealer` : name}
      style={[styles.name, deals && styles.dealer]}
    >
      {!isShort && <PlayerChip player={{ id, name }} size={28} faded={!isIn} />}
      {lines.map((line, place) => (
        <Text
          key={place}
          variant="caption"
          tone={isIn ? 'text' : 'muted'}
          numberOfLines={1}
          maxFontSizeMultiplier={1.2}
        >
          {line}
        </Text>
      ))}
    </View>
  );
});

export function Names({ seats, dealerId }: { seats: readonly Seat[]; dealerId: string | null }) {
  const nameOf = useNameOf();
  const startOf = (playerId: string) => nameOf(playerId).slice(0, LETTERS_SHOWN);
  return (
    <View style={styles.names}>
      {seats.map(({ playerId: id, status }) => (
        <Name
          key={id}
          id={id}
          name={nameOf(id)}
          looksLikeAnother={seats.some(
            ({ playerId }) => playerId !== id && startOf(playerId) === startOf(id),
          )}
          isIn={status === 'in'}
          deals={id === dealerId}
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
  dealer: { borderBottomColor: theme.colors.brass },
}));
