import { t } from '@lingui/core/macro';

import type { GameLog } from '../../../domain/game/log';
import type { Outcome } from '../../../domain/game/pay/payout';
import { buyInOf, isFriendly } from '../../../domain/game/rules';
import { standingsOf, type Standing } from '../../../domain/game/standings';
import { magnitude } from '../../../domain/money/paise';
import type { Game, SettlementLine } from '../../../domain/records/game';
import { byRankIn } from '../../../domain/settlement/ranking';
import { useNameOf } from '../../../state/queries/players';
import { useMoney, type Money } from '../../../state/queries/settings';
import { factLine } from '../../../text/lists';
import { totalText } from '../../../text/rules';
import { friendlyFigure, roundingText, welfareRoundingText } from '../../../text/settlement';
import { Text } from '../../../ui/Text';
import { netTone } from '../../../ui/tone';
import { ClaimLine, Claims } from './Claims';
import { PaidNowHeader } from './PaidNowHeader';
import type { PaidNow } from './usePaidNow';
import type { SplitForm } from './useSplitForm';

/** As many as one line of a small phone holds. */
const FACTS_IN_BRIEF = 2;

/** How a net came about. In brief, it leaves out what the stake and the net already say. */
function workingOf(
  game: Game,
  { total, reentries }: Standing,
  line: SettlementLine,
  money: Money,
  isBrief: boolean,
) {
  const [invested, payout] = [money.format(line.invested), money.format(line.payout)];
  const facts = [
    totalText(game, total),
    line.invested > 0 && (!isBrief || reentries > 0) && t`Invested ${invested}`,
    line.payout > 0 && (!isBrief || buyInOf(game) !== null) && t`Payout ${payout}`,
    roundingText(line.rounding, money.currency),
  ].filter((fact) => fact !== false);
  return isBrief ? facts.slice(-FACTS_IN_BRIEF) : facts;
}

interface Props {
  log: GameLog;
  /** None while the split is incomplete. */
  outcome: Outcome | undefined;
  winnerIds: readonly string[];
  isCompact?: boolean;
  /** Where the table has a prize to split. */
  form?: SplitForm;
  paidNow?: PaidNow;
}

/** Everyone once, the best first. No choice on it moves a line, until the game is settled. */
export function SettlementList({
  log,
  outcome,
  winnerIds,
  isCompact = false,
  form,
  paidNow,
}: Props) {
  const { game } = log;
  const money = useMoney();
  const nameOf = useNameOf();
  const standings = standingsOf(log).sort(
    byRankIn(log, game.state === 'settled' ? outcome : undefined),
  );

  // Beside a field there is no room for the working, so the roundings go under the list.
  const isTyped = form?.split.method === 'manual';

  function tickOf({ playerId, net }: SettlementLine, seat: number) {
    if (!paidNow) return undefined;
    if (net === 0) return null;
    const [name, amount] = [nameOf(playerId), money.format(magnitude(net))];
    return {
      'aria-label': net < 0 ? t`${name} paid ${amount}` : t`${name} was paid ${amount}`,
      'aria-checked': playerId in paidNow.paid,
      testID: `paid-${seat}`,
      onPress: () => paidNow.toggle(playerId),
    };
  }

  function partsOf(standing: Standing) {
    const { seat, total, margin } = standing;
    const line = outcome?.lines[seat];
    if (isFriendly(game)) {
      const figure = <Text variant="figureSmall">{friendlyFigure(game, standing)}</Text>;
      return { figure, details: margin === undefined ? [] : [totalText(game, total)] };
    }
    if (!line) return { details: [totalText(game, total)] };
    const figure = (
      <Text
        variant="figure"
        tone={game.voided ? 'muted' : netTone(line.net)}
        testID={`net-${seat}`}
      >
        {money.net(line.net)}
      </Text>
    );
    return {
      figure,
      details: isTyped
        ? [totalText(game, total)]
        : workingOf(game, standing, line, money, isCompact),
      tick: tickOf(line, seat),
    };
  }

  const roundings =
    outcome &&
    factLine(
      ...outcome.lines.map(
        ({ playerId, rounding }) =>
          isTyped &&
          rounding !== 0 &&
          t`${{ name: nameOf(playerId) }}’s rounding ${{ amount: money.net(rounding) }}`,
      ),
      welfareRoundingText(outcome.welfareRounding, money.currency),
    );
  return (
    <>
      <Claims form={form}>
        {paidNow && <PaidNowHeader paidNow={paidNow} />}
        {standings.map((standing) => (
          <ClaimLine
            key={standing.playerId}
            {...partsOf(standing)}
            form={form}
            seat={standing.seat}
            playerId={standing.playerId}
            isWinner={!game.voided && winnerIds.includes(standing.playerId)}
            isCompact={isCompact}
            testID={`line-${standing.seat}`}
          />
        ))}
      </Claims>
      {Boolean(roundings) && (
        <Text variant="caption" testID="roundings">
          {roundings}
        </Text>
      )}
    </>
  );
}
