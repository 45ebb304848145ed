import { msg } from '@lingui/core/macro';
import { View } from 'react-native';
import { Svg, Path } from 'react-native-svg';
import { StyleSheet } from 'react-native-unistyles';

import type { GameType } from '../domain/records/rules';
import { appI18n } from '../text/i18n';
import { memo } from './language';
import { SUIT_PATHS, type Suit } from './suits';
import { Text } from './Text';
import { themes } from './theme';

const faces = (i18n: typeof appI18n): Record<GameType, { mark: string; suit: Suit }> => ({
  pool101: { mark: '101', suit: 'spade' },
  pool201: { mark: '201', suit: 'heart' },
  pool51: { mark: '51', suit: 'club' },
  points: {
    mark: i18n._(msg({ message: 'Pts', comment: 'Points, in three letters on a playing card' })),
    suit: 'diamond',
  },
  deals: {
    mark: i18n._(msg({ message: 'Dls', comment: 'Deals, in three letters on a playing card' })),
    suit: 'heart',
  },
  single: { mark: '1', suit: 'spade' },
});

const UNKNOWN = { mark: '±', suit: 'club' } as const;

const { redSuit, blackSuit } = themes.light.colors;

/** What is printed on a type's card. */
export function cardFace(type: GameType | null, i18n = appI18n) {
  const { mark, suit } = type ? faces(i18n)[type] : UNKNOWN;
  const ink = suit === 'heart' || suit === 'diamond' ? redSuit : blackSuit;
  return { mark, pip: SUIT_PATHS[suit], ink };
}

interface Props {
  /** Null is a result whose type is unknown. */
  type: GameType | null;
  /** The card's width. */
  size?: number;
}

/** A game type as a playing card. It is decoration, so the type's name must be beside it. */
export const GameTypeCard = memo(function GameTypeCard({ type, size = 34 }: Props) {
  const { mark, pip, ink } = cardFace(type);
  return (
    <View aria-hidden style={styles.card(size)}>
      <Text variant="button" allowFontScaling={false} style={styles.mark(size, ink)}>
        {mark}
      </Text>
      <Svg width={size * 0.4} height={size * 0.4} viewBox="0 0 24 24">
        <Path d={pip} fill={ink} />
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create((theme) => ({
  card: (size: number) => ({
    width: size,
    height: Math.round(size * 1.36),
    alignItems: 'center',
    justifyContent: 'center',
    paddingBottom: Math.round(size * 0.06),
    borderRadius: Math.round(size * 0.15),
    borderWidth: 1,
    borderColor: theme.colors.rule,
    backgroundColor: theme.colors.card,
  }),
  mark: (size: number, color: string) => ({
    fontSize: Math.round(size * 0.46),
    lineHeight: Math.round(size * 0.56),
    color,
  }),
}));
