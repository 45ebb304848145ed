import { t } from '@lingui/core/macro';
import { memo } from 'react';

import type { GameLog } from '../../domain/game/log';
import type { Outcome } from '../../domain/game/pay/payout';
import { replay } from '../../domain/game/replay';
import { isFriendly } from '../../domain/game/rules';
import { hasHouseRule, variantOf } from '../../domain/game/variants';
import { paise } from '../../domain/money/paise';
import type { Game, SettlementLine } from '../../domain/records/game';
import { hasChoiceOfMethod } from '../../domain/settlement/outcome';
import { byRankIn, friendlyMargins } from '../../domain/settlement/ranking';
import { useNameOf } from '../../state/queries/players';
import { useMoney } from '../../state/queries/settings';
import { headlineOf } from '../../text/headline';
import { factLine } from '../../text/lists';
import { marginText, settlementMethodName } from '../../text/settlement';
import { FeltPanel } from '../../ui/FeltPanel';
import { Paper } from '../../ui/Paper';
import { PlayerChip } from '../../ui/PlayerChip';
import { Text } from '../../ui/Text';
import { netTone } from '../../ui/tone';
import { FigureRow } from '../../ui/FigureRow';
import { Figures } from '../../ui/Figures';

interface PotProps extends Omit<Outcome, 'lines' | 'welfareRounding'> {
  game: Game;
}

export const PotPanel = memo(function PotPanel({ game, pot, welfareAmount, method }: PotProps) {
  const money = useMoney();
  const nameOf = useNameOf();
  const isSettled = game.state === 'settled';
  // Until it is settled, a prize shows its method as the choice under this panel.
  const namesMethod = isSettled ? hasChoiceOfMethod(game) : hasHouseRule(game.type, 'pointsMethod');
  const note = factLine(
    namesMethod && settlementMethodName(method),
    isFriendly(game) && t`A friendly game: no money moves`,
  );
  return (
    <FeltPanel>
      {isSettled && (
        <Text variant={game.winnerIds.length > 2 ? 'heading' : 'title'} tone="brass">
          {headlineOf(game, nameOf)}
        </Text>
      )}
      <Figures
        figures={[
          [t`Pot`, money.format(pot), 'pot'],
          [t`Welfare`, money.format(welfareAmount), 'welfare-amount'],
          [t`Payout`, money.format(paise(pot - welfareAmount)), 'payout'],
        ]}
      />
      {note !== '' && (
        <Text variant="caption" tone="muted">
          {note}
        </Text>
      )}
    </FeltPanel>
  );
});

interface LineProps extends SettlementLine {
  seat: number;
  total: number;
  margin?: number;
  isVoid: boolean;
}

const Line = memo(function Line({
  playerId: id,
  invested,
  payout,
  net,
  seat,
  total,
  margin,
  isVoid,
}: LineProps) {
  const money = useMoney();
  const name = useNameOf()(id);
  const investedAmount = money.format(invested);
  const payoutAmount = money.format(payout);
  const working = [
    t`Total ${total}`,
    margin !== undefined && marginText(margin),
    invested > 0 && t`Invested ${investedAmount}`,
    payout > 0 && t`Payout ${payoutAmount}`,
  ];
  return (
    <FigureRow
      title={name}
      details={working}
      leading={<PlayerChip player={{ id, name }} />}
      figure={money.net(net)}
      figureTone={isVoid ? 'muted' : netTone(net)}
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
    const { byTotal } = variantOf(log.game.type);
    rows.sort((a, b) => b.net - a.net || byRank(a, b) || byTotal(a, b));
  }
  return (
    <Paper>
      {rows.map((row) => (
        <Line key={row.playerId} {...row} isVoid={log.game.voided} />
      ))}
    </Paper>
  );
}
