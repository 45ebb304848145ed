import { describeRules } from '../../../text/rules';
import { isFriendly } from '../../../domain/game/rules';
import { formatPercent } from '../../../domain/money/format';
import { paise } from '../../../domain/money/paise';
import type { Game } from '../../../domain/records/game';
import { isPool } from '../../../domain/records/rules';
import { useMoney } from '../../../state/queries/settings';
import { Paper } from '../../../ui/Paper';
import { Row } from '../../../ui/Row';

/** What a game was played for, and by which rules. */
export function GameFacts({ game }: { game: Game }) {
  const money = useMoney();
  const { type, rules } = game;
  const stake = isPool(type)
    ? `${money.format(rules.buyIn)} buy-in`
    : `${money.pointValue(rules.pointValue)} a point`;
  const welfare = {
    none: 'no welfare',
    percent: `${formatPercent(rules.welfareValue)} welfare`,
    fixed: `${money.format(paise(rules.welfareValue))} welfare`,
  }[rules.welfareMode];
  return (
    <Paper>
      <Row title="Stake" subtitle={isFriendly(game) ? 'None' : `${stake} · ${welfare}`} />
      <Row title="House rules" subtitle={describeRules(type, rules)} />
    </Paper>
  );
}
