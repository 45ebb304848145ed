import { t } from '@lingui/core/macro';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import type { GameLog } from '../../../domain/game/log';
import { replay } from '../../../domain/game/replay';
import { runningOutcomeOf } from '../../../domain/settlement/outcome';
import { useNameOf } from '../../../state/queries/players';
import { useMoney } from '../../../state/queries/settings';
import { usePlayerColor } from '../../../ui/AtTable';
import { FeltPanel } from '../../../ui/FeltPanel';
import { DIGIT_EM } from '../../../ui/font';
import { memo } from '../../../ui/language';
import { Text } from '../../../ui/Text';
import { longestWord } from '../../../ui/textWidth';
import { netTone, type Tone } from '../../../ui/tone';
import { useShort } from '../../../ui/useShort';
import { ColumnName, smallTypeIn } from './Names';
import { MARGIN } from './RoundRow';
import { seatNote } from './words';

const GAP_BETWEEN_TOTALS = 7;
const LARGEST = { roomy: 54, tight: 32 };

interface Props {
  log: GameLog;
  width: number;
  /** How many go on a line. If that is all of them, each stands under its column. */
  across: number;
}

export function Totals({ log, width, across }: Props) {
  const money = useMoney();
  const { seats } = replay(log).table;
  const isOneLine = across === seats.length;
  const largest = useShort() || !isOneLine ? LARGEST.tight : LARGEST.roomy;
  const column = Math.floor((width - (isOneLine ? MARGIN : 0)) / across);
  const digits = Math.max(2.5, ...seats.map((seat) => String(seat.total).length));
  const size = Math.min(largest, Math.floor((column - GAP_BETWEEN_TOTALS) / (digits * DIGIT_EM)));
  const running = runningOutcomeOf(log);

  return (
    <FeltPanel style={[styles.panel, isOneLine && styles.underColumns]}>
      {seats.map((seat, place) => {
        const net = running?.pot ? running.lines[place]?.net : undefined;
        const [note, tone] = seatNote(log.game, seat);
        return (
          <Total
            key={seat.playerId}
            playerId={seat.playerId}
            place={place}
            total={seat.total}
            isIn={seat.status === 'in'}
            note={net === undefined ? note : `${money.net(net)} ${note}`.trim()}
            tone={net === undefined ? tone : netTone(net)}
            across={across}
            column={column}
            size={size}
          />
        );
      })}
    </FeltPanel>
  );
}

interface TotalProps {
  playerId: string;
  place: number;
  total: number;
  isIn: boolean;
  note: string;
  tone: Tone;
  across: number;
  column: number;
  size: number;
}

const Total = memo(function Total({ playerId, place, total, isIn, note, ...look }: TotalProps) {
  const name = useNameOf()(playerId);
  const color = usePlayerColor(playerId);
  // An amount cannot wrap, so its type gives way.
  const fittingSize = look.column / (longestWord(note) * DIGIT_EM);
  const noteSize = Math.max(10, Math.min(smallTypeIn(look.column), Math.floor(fittingSize)));
  return (
    <View
      accessible
      role="group"
      aria-label={t`${name}: total ${total}. ${note}`}
      style={styles.total(look.across)}
    >
      <View style={[styles.tab, isIn && { backgroundColor: color }]} testID={`name-${place}`}>
        <ColumnName playerId={playerId} column={look.column} isIn={isIn} />
      </View>
      <Text
        variant="figureLarge"
        tone={isIn ? 'text' : 'muted'}
        align="center"
        allowFontScaling={false}
        style={styles.type(look.size)}
        testID={`total-${place}`}
      >
        {total}
      </Text>
      <Text
        variant="figureSmall"
        tone={look.tone}
        align="center"
        maxFontSizeMultiplier={Math.max(1, Math.min(1.2, fittingSize / noteSize))}
        style={styles.type(noteSize)}
        testID={`status-${place}`}
      >
        {note}
      </Text>
    </View>
  );
});

const styles = StyleSheet.create((theme) => ({
  panel: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: 0,
    paddingHorizontal: 2,
    paddingTop: 6,
    paddingBottom: 0,
    borderRadius: 0,
  },
  underColumns: { paddingLeft: MARGIN },
  total: (across: number) => ({
    // Just under its share, so that rounding never wraps the last of a line.
    width: `${99.9 / across}%`,
    paddingBottom: 6,
  }),
  tab: {
    flexDirection: 'row',
    justifyContent: 'center',
    marginHorizontal: 1,
    marginBottom: 2,
    padding: 2,
    borderRadius: theme.radius.tag,
    backgroundColor: theme.colors.feltDeep,
  },
  type: (fontSize: number) => ({ fontSize, lineHeight: Math.round(fontSize * 1.15) }),
}));
