import { useMemo } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import type { GameLog } from '../../../domain/game/log';
import { replay } from '../../../domain/game/replay';
import { checkRoundCanStart } from '../../../domain/game/round';
import { dealerOf } from '../../../domain/game/table';
import { LIMITS } from '../../../domain/limits';
import { SCROLL_PROPS } from '../../../ui/scrolling';
import { Names } from './Names';
import { MARGIN } from './RoundRow';
import { Rounds } from './Rounds';
import { Totals } from './Totals';

/** Six columns of this width fit 320 dp. More scroll sideways, since narrower ones cannot be read. */
const NARROWEST = 49;
/** Leaves half a column showing at the edge, so that the sideways scroll is noticed. */
const WHEN_SCROLLING = 61;

interface Props {
  log: GameLog;
  /** Must keep its identity, or every row renders again. */
  onCellPress?: (roundIndex: number, seat: number) => void;
}

/** Names pinned above, totals pinned below, and the rounds scrolling between them. */
export function ScoreGrid({ log, onCellPress }: Props) {
  const { game } = log;
  const { steps, table } = replay(log);
  const isActive = game.state === 'active';
  const greyedIds = table.seats
    .flatMap((seat) => (seat.status === 'in' ? [] : seat.playerId))
    .join();
  // Each commit brings a new array, even of the same players.
  const seating = game.playerIds.join();
  const playerIds = useMemo(() => seating.split(','), [seating]);
  const minWidth =
    MARGIN + playerIds.length * (playerIds.length > LIMITS.table ? WHEN_SCROLLING : NARROWEST);
  const fits = useWindowDimensions().width >= minWidth && playerIds.length <= LIMITS.table;

  const grid = (
    <View style={styles.sheet}>
      <Names seats={table.seats} dealerId={isActive ? dealerOf(game, table) : null} />
      <Rounds
        steps={steps}
        isOpen={isActive && !checkRoundCanStart(game, table)}
        playerIds={playerIds}
        greyedIds={greyedIds}
        onPress={onCellPress}
      />
      <Totals log={log} />
    </View>
  );
  if (fits) return grid;
  return (
    <ScrollView horizontal {...SCROLL_PROPS} contentContainerStyle={{ flex: 1, minWidth }}>
      {grid}
    </ScrollView>
  );
}

const styles = StyleSheet.create((theme) => ({
  sheet: {
    flex: 1,
    backgroundColor: theme.colors.surface,
    borderTopWidth: 1,
    borderTopColor: theme.colors.rule,
  },
}));
