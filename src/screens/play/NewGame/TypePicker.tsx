import { t } from '@lingui/core/macro';
import { StyleSheet } from 'react-native-unistyles';

import { GAME_TYPES, type GameType } from '../../../domain/records/rules';
import { gameTypeName } from '../../../text/gameTypes';
import { FeltPanel } from '../../../ui/FeltPanel';
import { GameTypeCard } from '../../../ui/GameTypeCard';
import { memo } from '../../../ui/language';
import { lettersIn } from '../../../ui/scripts';
import { Text } from '../../../ui/Text';
import { Touchable } from '../../../ui/Touchable';
import { longestWord, textWidth } from '../../../ui/textWidth';

const LETTER_WIDTH = 7;

function captionOf(type: GameType): string {
  const shortNames: Partial<Record<GameType, string>> = {
    single: t({ message: 'Single', context: 'Single Game, in one short word' }),
  };
  return shortNames[type] ?? gameTypeName(type);
}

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
          style={[styles.choice(captionOf(type)), type === value && styles.chosen]}
          onPress={() => onChange(type)}
        >
          <GameTypeCard type={type} size={28} />
          <Text align="center" tone={type === value ? 'brass' : 'muted'} style={styles.name}>
            {captionOf(type)}
          </Text>
        </Touchable>
      ))}
    </FeltPanel>
  );
});

const styles = StyleSheet.create((theme) => ({
  hand: { flexDirection: 'row', flexWrap: 'wrap', gap: 0, padding: theme.space.xs },
  choice: (caption: string) => ({
    // The spare width goes to the longer names.
    flexGrow: Math.max(1, lettersIn(caption) - 5),
    // With large text the cards take a second row, and their names stay whole.
    flexBasis: textWidth(Math.max(theme.size.target, longestWord(caption) * LETTER_WIDTH)),
    alignItems: 'center',
    gap: 2,
    paddingTop: 5,
    paddingBottom: 2,
    borderRadius: theme.radius.sheet,
    borderWidth: 2,
    borderColor: 'transparent',
  }),
  name: { fontSize: 12, lineHeight: 17 },
  chosen: { borderColor: theme.colors.brass, backgroundColor: theme.colors.feltDeep },
}));
