import { memo, useId } from 'react';
import { View, type ViewProps } from 'react-native';
import { Svg, Defs, Path, Pattern, Rect } from 'react-native-svg';
import { StyleSheet } from 'react-native-unistyles';

import { SUIT_PATHS } from './suits';
import { themes } from './theme';
import { OnFelt } from './tone';

const PIPS = [
  { d: SUIT_PATHS.spade, x: 6, y: 6 },
  { d: SUIT_PATHS.diamond, x: 28, y: 28 },
  { d: SUIT_PATHS.heart, x: 50, y: 6 },
  { d: SUIT_PATHS.club, x: 72, y: 28 },
];

const Lattice = memo(function Lattice() {
  const id = `felt${useId().replace(/\W/g, '')}`;
  return (
    <View aria-hidden style={styles.lattice}>
      <Svg width="100%" height="100%">
        <Defs>
          <Pattern id={id} width={88} height={44} patternUnits="userSpaceOnUse">
            {PIPS.map(({ d, x, y }) => (
              <Path
                key={x}
                d={d}
                fill={themes.light.colors.onFelt}
                fillOpacity={0.045}
                transform={`translate(${x} ${y}) scale(0.45)`}
              />
            ))}
          </Pattern>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${id})`} />
      </Svg>
    </View>
  );
});

/** The table: it holds the one figure that a screen is about. Tones inside it adapt to the green. */
export function FeltPanel({ style, children, ...props }: ViewProps) {
  return (
    <View {...props} style={[styles.panel, style]}>
      <Lattice />
      <OnFelt value>{children}</OnFelt>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  panel: {
    gap: theme.space.md,
    padding: theme.space.lg,
    overflow: 'hidden',
    borderRadius: theme.radius.panel,
    backgroundColor: theme.colors.felt,
  },
  lattice: { position: 'absolute', top: 0, right: 0, bottom: 0, left: 0, pointerEvents: 'none' },
}));
