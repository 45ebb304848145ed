import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { StyleSheet } from 'react-native-unistyles';

import type { GameLog } from '../../../domain/game/log';
import { replay } from '../../../domain/game/replay';
import { checkRoundCanStart } from '../../../domain/game/round';
import { dealerOf } from '../../../domain/game/table';
import { AtTable, useSeatedIds } from '../../../ui/AtTable';
import { SCROLL_PROPS } from '../../../ui/scrolling';
import { size } from '../../../ui/theme';
import { useShort } from '../../../ui/useShort';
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

/** The rounds scroll, sideways too at a large table. Every total stays in view below, with its name. */
export function ScoreGrid(props: Props) {
  return (
    <AtTable playerIds={props.log.game.playerIds}>
      <Grid {...props} />
    </AtTable>
  );
}

function Grid({ log, onCellPress }: Props) {
  const { game } = log;
  const { steps, table } = replay(log);
  const isActive = game.state === 'active';
  const greyedIds = table.seats
    .flatMap((seat) => (seat.status === 'in' ? [] : seat.playerId))
    .join();
  const playerIds = useSeatedIds();
  const { left, right } = useSafeAreaInsets();
  const width = Math.min(useWindowDimensions().width - left - right, size.column);
  const isShort = useShort();
  const count = playerIds.length;
  const linesOfTotals = Math.ceil(count / Math.floor((width - MARGIN) / NARROWEST));
  const fits = linesOfTotals === 1;
  const column = fits ? Math.floor((width - MARGIN) / count) : WHEN_SCROLLING;

  const grid = (
    <View style={styles.fill}>
      {/* Sideways, the names on the totals are near enough to head the columns too. */}
      {!(isShort && fits) && (
        <Names
          seats={table.seats}
          dealerId={isActive ? dealerOf(game, table) : null}
          column={column}
        />
      )}
      <Rounds
        steps={steps}
        isOpen={isActive && !checkRoundCanStart(game, table)}
        playerIds={playerIds}
        greyedIds={greyedIds}
        onPress={onCellPress}
      />
    </View>
  );
  return (
    <View style={styles.sheet}>
      {fits ? (
        grid
      ) : (
        <ScrollView
          horizontal
          {...SCROLL_PROPS}
          style={styles.fill}
          contentContainerStyle={{ flex: 1, minWidth: MARGIN + count * column }}
        >
          {grid}
        </ScrollView>
      )}
      <Totals log={log} width={width} across={Math.ceil(count / linesOfTotals)} />
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  fill: { flex: 1 },
  sheet: {
    flex: 1,
    backgroundColor: theme.colors.surface,
    borderTopWidth: 1,
    borderTopColor: theme.colors.rule,
  },
}));
