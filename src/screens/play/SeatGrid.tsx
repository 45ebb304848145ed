import { t } from '@lingui/core/macro';
import { Children, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { useNameOf } from '../../state/queries/players';
import { Text } from '../../ui/Text';
import type { ColorName } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';

const LEAST_TILE_WIDTH = 105;
const GAP = 6;

/** Lays tiles out in equal columns, and in fewer of them when the text is large. */
export function SeatGrid({ across = 3, children }: { across?: number; children: ReactNode }) {
  const { width, fontScale } = useWindowDimensions();
  const columns = Math.max(1, Math.min(across, Math.floor(width / fontScale / LEAST_TILE_WIDTH)));
  return (
    <View style={styles.grid}>
      {Children.map(children, (tile) => tile && <View style={styles.cell(columns)}>{tile}</View>)}
    </View>
  );
}

const STUBS = {
  open: { fill: 'sunken', tone: 'muted' },
  chosen: { fill: 'primary', tone: 'onPrimary' },
  dealer: { fill: 'brass', tone: 'onBrass' },
} as const;

/** A long word is set smaller before it is broken. A name is never cut short. */
function sizeFor(name: string): number {
  const longest = Math.max(...name.split(' ').map((word) => word.length));
  if (longest < 10) return 15;
  return longest < 12 ? 13 : 12;
}

interface TileProps {
  playerId: string;
  /** Everyone who has a seat, in order. */
  seatedIds: readonly string[];
  /** Left out, whoever has a seat is chosen. */
  isChosen?: boolean;
  deals?: boolean;
  onPress: (playerId: string) => void;
}

/** A name that takes the next seat when tapped. It stays in its place, and shows the seat's number. */
export function SeatTile({
  playerId,
  seatedIds,
  isChosen = seatedIds.includes(playerId),
  deals,
  onPress,
}: TileProps) {
  const name = useNameOf()(playerId);
  const seat = seatedIds.indexOf(playerId) + 1;
  const chosenStub = deals ? STUBS.dealer : STUBS.chosen;
  const { fill, tone } = isChosen ? chosenStub : STUBS.open;
  return (
    <Touchable
      role="checkbox"
      aria-checked={isChosen}
      aria-label={seat > 0 ? t`${name}, seat ${seat}` : name}
      testID={seat > 0 ? `seat-${seat - 1}` : 'unseated'}
      style={[styles.tile, isChosen ? styles.chosen : styles.open]}
      onPress={() => onPress(playerId)}
    >
      <View style={styles.stub(fill)}>
        <Text variant="figureSmall" tone={tone}>
          {seat > 0 ? seat : '+'}
        </Text>
      </View>
      <Text variant="figureSmall" style={styles.name(sizeFor(name))}>
        {name}
      </Text>
    </Touchable>
  );
}

/** A place that nobody has taken yet. `seat` counts from 1. */
export function EmptySeat({ seat }: { seat: number }) {
  return (
    <View aria-hidden style={[styles.tile, styles.empty]}>
      <View style={styles.stub('background')}>
        <Text variant="figureSmall" tone="muted">
          {seat}
        </Text>
      </View>
    </View>
  );
}

/** A tap on a name gives it the next place, or takes its place away. */
export const afterTap = (ids: readonly string[], playerId: string): string[] =>
  ids.includes(playerId) ? ids.filter((id) => id !== playerId) : [...ids, playerId];

const styles = StyleSheet.create((theme) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: GAP, marginRight: -GAP },
  cell: (columns: number) => ({
    width: `${Math.floor(1000 / columns) / 10}%` as const,
    paddingRight: GAP,
  }),
  tile: {
    flexGrow: 1,
    flexDirection: 'row',
    minHeight: theme.size.target,
    overflow: 'hidden',
    borderWidth: 1,
    borderRadius: theme.radius.control,
  },
  open: { borderColor: theme.colors.rule, backgroundColor: theme.colors.surface },
  chosen: { borderColor: theme.colors.primary, backgroundColor: theme.colors.primaryTint },
  empty: { borderColor: theme.colors.edge, borderStyle: 'dashed' },
  stub: (fill: ColorName) => ({
    minWidth: 22,
    alignItems: 'center',
    justifyContent: 'center',
    paddingLeft: 4,
    paddingRight: 3,
    backgroundColor: theme.colors[fill],
  }),
  name: (fontSize: number) => ({
    flex: 1,
    minWidth: 0,
    alignSelf: 'center',
    paddingVertical: 2,
    paddingLeft: 6,
    paddingRight: 2,
    fontSize,
    lineHeight: 19,
  }),
}));
