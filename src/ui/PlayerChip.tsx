import { memo } from 'react';
import { View } from 'react-native';
import { Svg, Circle } from 'react-native-svg';
import { StyleSheet } from 'react-native-unistyles';

import { initialOf } from '../text/syllables';
import { usePlayerColor } from './AtTable';
import { Text } from './Text';
import { themes } from './theme';

const { onFelt: INK, muted: GREY } = themes.light.colors;
const RIM_RADIUS = 17.5;
const NOTCH_PITCH = (2 * Math.PI * RIM_RADIUS) / 8;
const NOTCHES = [NOTCH_PITCH * 0.32, NOTCH_PITCH * 0.68];
/** Tamil sets these signs beside their letter, which doubles or trebles its width. */
const WIDE = /[\u0bc6-\u0bcc]/;

interface Props {
  player: { id: string; name: string };
  size?: number;
  /** Greyed, for a player who is out or archived. */
  faded?: boolean;
}

/** A player's counter. It is decoration, so the name must be beside it or in a label. */
export const PlayerChip = memo(function PlayerChip({ player, size = 36, faded }: Props) {
  const initial = initialOf(player.name);
  const color = usePlayerColor(player.id);
  return (
    <View aria-hidden style={styles.chip(size)}>
      <Svg width={size} height={size} viewBox="0 0 40 40" style={BEHIND}>
        <Circle cx={20} cy={20} r={20} fill={faded ? GREY : color} />
        <Circle
          cx={20}
          cy={20}
          r={RIM_RADIUS}
          fill="none"
          stroke={INK}
          strokeOpacity={0.8}
          strokeWidth={3}
          strokeDasharray={NOTCHES}
          strokeDashoffset={NOTCH_PITCH * 0.16}
        />
      </Svg>
      <Text
        variant="button"
        allowFontScaling={false}
        style={styles.initial(size, WIDE.test(initial))}
      >
        {initial}
      </Text>
    </View>
  );
});

/** A few players' chips, overlapping. */
export function ChipStack({
  players,
  size = 28,
}: {
  players: readonly Props['player'][];
  size?: number;
}) {
  return (
    <View style={styles.stack}>
      {players.map((player, index) => (
        <View key={player.id} style={index > 0 && styles.overlap(size)}>
          <PlayerChip player={player} size={size} />
        </View>
      ))}
    </View>
  );
}

const BEHIND = { position: 'absolute' } as const;

const styles = StyleSheet.create({
  chip: (size: number) => ({
    width: size,
    height: size,
    alignItems: 'center',
    justifyContent: 'center',
  }),
  initial: (size: number, isWide: boolean) => ({
    fontSize: Math.round(size * (isWide ? 0.3 : 0.5)),
    lineHeight: size,
    color: INK,
  }),
  stack: { flexDirection: 'row' },
  overlap: (size: number) => ({ marginLeft: -Math.round(size * 0.18) }),
});
