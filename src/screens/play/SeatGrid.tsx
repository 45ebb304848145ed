import { t } from '@lingui/core/macro';
import { Children, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { useNameOf } from '../../state/queries/players';
import { Text } from '../../ui/Text';
import type { ColorName } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';

const LEAST_TILE_WIDTH = 115;

/** In letters: what a tile's stub takes, and the shortest and longest word that it is sized for. */
const LETTERS = { stub: 4.5, least: 8, most: 13 };

/** Tiles share a line equally, except that a long word gets more of it, so as not to be broken. */
function shareFor(name = ''): number {
  const longest = Math.max(LETTERS.least, ...name.split(' ').map((word) => word.length));
  return LETTERS.stub + Math.min(longest, LETTERS.most);
}

/** Lays tiles out in lines, with fewer to a line when the text is large. */
export function SeatGrid({ across = 3, children }: { across?: number; children: ReactNode }) {
  const { width, fontScale } = useWindowDimensions();
  const columns = Math.max(1, Math.min(across, Math.floor(width / fontScale / LEAST_TILE_WIDTH)));
  const tiles = Children.toArray(children);
  const cellAt = (place: number) =>
    tiles[place] ?? <View key={place} style={[styles.tile(shareFor()), styles.spare]} />;
  return (
    <View style={styles.grid}>
      {Array.from({ length: Math.ceil(tiles.length / columns) }, (_, line) => (
        <View key={line} style={styles.line}>
          {Array.from({ length: columns }, (__, column) => cellAt(line * columns + column))}
        </View>
      ))}
    </View>
  );
}

const STUBS = {
  open: { fill: 'sunken', tone: 'muted' },
  chosen: { fill: 'primary', tone: 'onPrimary' },
  dealer: { fill: 'brass', tone: 'onBrass' },
} as const;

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
      style={[styles.tile(shareFor(name)), isChosen ? styles.chosen : styles.open]}
      onPress={() => onPress(playerId)}
    >
      <View style={styles.stub(fill)}>
        <Text variant="figureSmall" tone={tone}>
          {seat > 0 ? seat : '+'}
        </Text>
      </View>
      <Text variant="figureSmall" style={styles.name}>
        {name}
      </Text>
    </Touchable>
  );
}

/** A place that nobody has taken yet. `seat` counts from 1. */
export function EmptySeat({ seat }: { seat: number }) {
  return (
    <View aria-hidden style={[styles.tile(shareFor()), styles.empty]}>
      <View style={styles.stub('background')}>
        <Text variant="figureSmall" tone="muted">
          {seat}
        </Text>
      </View>
    </View>
  );
}

export function AllPlayersTile({ count, onPress }: { count: number; onPress: () => void }) {
  return (
    <Touchable
      aria-label={t`Choose from all players`}
      testID="all-players"
      style={[styles.tile(shareFor()), styles.all]}
      onPress={onPress}
    >
      <Text variant="figureSmall" tone="primary" align="center">{t`All ${count}`}</Text>
    </Touchable>
  );
}

/** A tap on a name gives it the next place, or takes its place away. */
export const afterTap = (ids: readonly string[], playerId: string): string[] =>
  ids.includes(playerId) ? ids.filter((id) => id !== playerId) : [...ids, playerId];

const styles = StyleSheet.create((theme) => ({
  grid: { gap: 6 },
  line: { flexDirection: 'row', gap: 6 },
  tile: (share: number) => ({
    flex: share,
    flexDirection: 'row',
    minWidth: 0,
    minHeight: theme.size.target,
    overflow: 'hidden',
    borderWidth: 1,
    borderRadius: theme.radius.control,
  }),
  spare: { borderColor: 'transparent' },
  all: {
    flexDirection: 'column',
    justifyContent: 'center',
    borderColor: theme.colors.rule,
    backgroundColor: theme.colors.sunken,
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
  name: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'center',
    paddingVertical: 2,
    paddingLeft: 5,
    paddingRight: 1,
    fontSize: 14,
    lineHeight: 19,
  },
}));
