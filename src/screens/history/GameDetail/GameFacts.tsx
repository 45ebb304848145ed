import { t } from '@lingui/core/macro';

import { isFriendly } from '../../../domain/game/rules';
import type { Game } from '../../../domain/records/game';
import { useMoney } from '../../../state/queries/settings';
import { factLine } from '../../../text/lists';
import { describeRules, stakeText, welfareRuleText } from '../../../text/rules';
import { Paper } from '../../../ui/Paper';
import { Row } from '../../../ui/Row';

/** What a game was played for, and by which rules. */
export function GameFacts({ game }: { game: Game }) {
  const { currency } = useMoney();
  const stake = isFriendly(game)
    ? t({ message: 'None', context: 'stake' })
    : factLine(stakeText(game, currency), welfareRuleText(game.rules, currency));
  return (
    <Paper>
      <Row title={t`Stake`} subtitle={stake} />
      <Row title={t`House rules`} subtitle={describeRules(game)} />
    </Paper>
  );
}
