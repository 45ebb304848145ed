import { t } from '@lingui/core/macro';
import { memo } from 'react';
import { StyleSheet } from 'react-native-unistyles';

import { GAME_TYPES, type GameType } from '../../../domain/records/rules';
import { gameTypeName } from '../../../text/gameTypes';
import { FeltPanel } from '../../../ui/FeltPanel';
import { GameTypeCard } from '../../../ui/GameTypeCard';
import { Text } from '../../../ui/Text';
import { Touchable } from '../../../ui/Touchable';
import { textWidth } from '../../../ui/textWidth';

export const TypePicker = memo(function TypePicker({
  value,
  onChange,
}: {
  value: GameType;
  onChange: (type: GameType) => void;
}) {
  return (
    <FeltPanel role="radiogroup" aria-label={t`Game type`} style={styles.hand}>
      {GAME_TYPES.map((type) => (
        <Touchable
          key={type}
          role="radio"
          aria-checked={type === value}
          aria-label={gameTypeName(type)}
          testID={`type-${type}`}
          style={[styles.choice, type === value && styles.chosen]}
          onPress={() => onChange(type)}
        >
          <GameTypeCard type={type} />
          <Text variant="caption" align="center" tone={type === value ? 'brass' : 'muted'}>
            {gameTypeName(type)}
          </Text>
        </Touchable>
      ))}
    </FeltPanel>
  );
});

const styles = StyleSheet.create((theme) => ({
  hand: { flexDirection: 'row', flexWrap: 'wrap', gap: 0, padding: theme.space.sm },
  choice: {
    flexGrow: 1,
    // With large text the cards take a second row, and their names stay whole.
    flexBasis: textWidth(54),
    alignItems: 'center',
    gap: theme.space.xs,
    paddingVertical: theme.space.sm,
    borderRadius: theme.radius.control,
    borderWidth: 2,
    borderColor: 'transparent',
  },
  chosen: { borderColor: theme.colors.brass, backgroundColor: theme.colors.feltDeep },
}));
