import { memo } from 'react';

import { headlineOf } from '../../text/headline';
import type { GameLog } from '../../domain/game/log';
import { replay } from '../../domain/game/replay';
import { isFriendly } from '../../domain/game/rules';
import { paise } from '../../domain/money/paise';
import type { Game, SettlementLine } from '../../domain/records/game';
import { isPool } from '../../domain/records/rules';
import { SETTLEMENT_METHOD_NAMES } from '../../text/settlement';
import type { Outcome } from '../../domain/settlement/payout';
import { byRankIn, friendlyMargins } from '../../domain/settlement/ranking';
import { useNameOf } from '../../state/queries/players';
import { useMoney } from '../../state/queries/settings';
import { FeltPanel } from '../../ui/FeltPanel';
import { Paper } from '../../ui/Paper';
import { PlayerChip } from '../../ui/PlayerChip';
import { Text } from '../../ui/Text';
import { netTone } from '../../ui/tone';
import { FigureRow } from '../../ui/FigureRow';
import { Figures } from '../../ui/Figures';

interface PotProps extends Omit<Outcome, 'lines'> {
  game: Game;
}

export const PotPanel = memo(function PotPanel({ game, pot, welfareAmount, method }: PotProps) {
  const money = useMoney();
  const nameOf = useNameOf();
  const isSettled = game.state === 'settled';
  // An unsettled pool shows its method as the choice under this panel.
  const namesMethod = game.type === 'points' || (isSettled && isPool(game.type));
  const note = [
    namesMethod && SETTLEMENT_METHOD_NAMES[method],
    isFriendly(game) && 'A friendly game: no money moves',
  ].filter(Boolean);
  return (
    <FeltPanel>
      {isSettled && (
        <Text variant={game.winnerIds.length > 2 ? 'heading' : 'title'} tone="brass">
          {headlineOf(game, nameOf)}
        </Text>
      )}
      <Figures
        figures={[
          ['Pot', money.format(pot), 'pot'],
          ['Welfare', money.format(welfareAmount), 'welfare-amount'],
          ['Payout', money.format(paise(pot - welfareAmount)), 'payout'],
        ]}
      />
      {note.length > 0 && (
        <Text variant="caption" tone="muted">
          {note.join(' · ')}
        </Text>
      )}
    </FeltPanel>
  );
});

interface LineProps extends SettlementLine {
  seat: number;
  total: number;
  margin?: string;
}

const Line = memo(function Line({
  playerId: id,
  invested,
  payout,
  net,
  seat,
  total,
  margin,
}: LineProps) {
  const money = useMoney();
  const name = useNameOf()(id);
  const working = [
    `Total ${total}`,
    margin !== undefined && margin,
    invested > 0 && `Invested ${money.format(invested)}`,
    payout > 0 && `Payout ${money.format(payout)}`,
  ];
  return (
    <FigureRow
      title={name}
      details={working}
      leading={<PlayerChip player={{ id, name }} />}
      figure={money.net(net)}
      figureTone={netTone(net)}
      figureTestID={`net-${seat}`}
    />
  );
});

/** In seat order while the figures can still change, and the best first once they are settled. */
export function SettlementLines({ log, outcome }: { log: GameLog; outcome: Outcome }) {
  const { seats } = replay(log).table;
  const margins = friendlyMargins(log);
  const rows = outcome.lines.map((line, seat) => ({
    ...line,
    seat,
    total: seats[seat]?.total ?? 0,
    margin: margins[seat],
  }));
  if (log.game.state === 'settled') {
    const byRank = byRankIn(log, outcome);
    rows.sort((a, b) => b.net - a.net || byRank(a, b) || a.total - b.total);
  }
  return (
    <Paper>
      {rows.map((row) => (
        <Line key={row.playerId} {...row} />
      ))}
    </Paper>
  );
}
