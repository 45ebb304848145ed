import { t } from '@lingui/core/macro';

import { heavyWelfare } from '../../domain/game/heavyWelfare';
import { paise } from '../../domain/money/paise';
import type { Game } from '../../domain/records/game';
import { useMoney } from '../../state/queries/settings';
import { Notice } from '../../ui/Notice';

interface Props extends Pick<Game, 'type' | 'rules'> {
  players: number;
}

export function WelfareWarning({ players, ...game }: Props) {
  const money = useMoney();
  const heavy = heavyWelfare(game, players);
  if (!heavy) return null;
  const welfare = money.format(paise(game.rules.welfareValue));
  const pot = money.format(heavy.pot);
  const warnings = {
    pot: t`Welfare of ${welfare} would take the whole pot of ${pot}.`,
    winnings: t`After ${welfare} of welfare from a pot of ${pot}, the winner gains nothing.`,
    round: t`Welfare of ${welfare} could take the whole pot: a round pays ${pot} at most.`,
  };
  return <Notice kind="caution" testID="welfare-warning" message={warnings[heavy.takes]} />;
}
