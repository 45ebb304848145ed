import { plural, t } from '@lingui/core/macro';
import { useWindowDimensions } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import type { GameLog } from '../../../domain/game/log';
import { replay } from '../../../domain/game/replay';
import { isAtRisk } from '../../../domain/game/rules';
import { dropsLeft, type Seat } from '../../../domain/game/table';
import { variantOf } from '../../../domain/game/variants';
import { runningOutcomeOf } from '../../../domain/settlement/outcome';
import { useNameOf } from '../../../state/queries/players';
import { useMoney } from '../../../state/queries/settings';
import { FeltPanel } from '../../../ui/FeltPanel';
import { Stack } from '../../../ui/Stack';
import { Text } from '../../../ui/Text';
import { netTone, type Tone } from '../../../ui/tone';
import { MARGIN } from './RoundRow';

/** A large digit, with its share of the gap between two totals. */
const DIGIT_WIDTH = 18;
const MOST_SCALE = 1.1;

export function Totals({ log }: { log: GameLog }) {
  const { game } = log;
  const nameOf = useNameOf();
  const money = useMoney();
  const { seats } = replay(log).table;
  const { width, fontScale } = useWindowDimensions();
  const digits = Math.max(...seats.map((seat) => String(seat.total).length));
  const column = (width - MARGIN) / seats.length;
  const isCrowded = digits * DIGIT_WIDTH * Math.min(fontScale, MOST_SCALE) > column;
  const running = runningOutcomeOf(log);

  function noteOn(seat: Seat, place: number): [string, Tone] {
    const net = running?.pot ? running.lines[place]?.net : undefined;
    const left = seat.status === 'left' ? t({ message: 'Left', context: 'the game' }) : '';
    if (net !== undefined) return [`${money.net(net)} ${left}`.trim(), netTone(net)];
    if (seat.status === 'out') return [t({ message: 'Out', context: 'of the game' }), 'loss'];
    if (left || !variantOf(game.type).eliminates) return [left, 'muted'];
    if (isAtRisk(game, seat)) return [t`At risk`, 'caution'];
    const drops = dropsLeft(game.rules, seat.total);
    return [plural(drops, { one: `${drops} drop`, other: `${drops} drops` }), 'muted'];
  }

  return (
    <FeltPanel style={styles.panel}>
      {seats.map((seat, place) => {
        const name = nameOf(seat.playerId);
        const { total } = seat;
        const [note, tone] = noteOn(seat, place);
        return (
          <Stack
            key={seat.playerId}
            fill
            gap="none"
            accessible
            role="group"
            aria-label={t`${name}: total ${total}. ${note}`}
          >
            <Text
              variant={isCrowded ? 'figure' : 'figureLarge'}
              tone={seat.status === 'in' ? 'text' : 'muted'}
              align="center"
              maxFontSizeMultiplier={MOST_SCALE}
              style={!isCrowded && styles.total}
              testID={`total-${place}`}
            >
              {total}
            </Text>
            <Text
              variant="caption"
              tone={tone}
              align="center"
              maxFontSizeMultiplier={MOST_SCALE}
              style={running && (note.length > 8 ? styles.longMoney : styles.money)}
              testID={`status-${place}`}
            >
              {note}
            </Text>
          </Stack>
        );
      })}
    </FeltPanel>
  );
}

const styles = StyleSheet.create((theme) => ({
  panel: {
    flexDirection: 'row',
    gap: 0,
    paddingVertical: theme.space.sm,
    paddingLeft: MARGIN,
    paddingRight: 0,
    borderRadius: 0,
  },
  // Six totals of three digits still stand apart at 360 dp.
  total: { fontSize: 26 },
  money: { fontSize: 12, letterSpacing: -0.3 },
  longMoney: { fontSize: 10, letterSpacing: -0.3 },
}));
