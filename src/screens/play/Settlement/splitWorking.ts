import type { GameLog } from '../../../domain/game/log';
import { fractionOf, paise, ZERO } from '../../../domain/money/paise';
import type { Outcome } from '../../../domain/settlement/payout';
import { dropsWorking, poolPrize } from '../../../domain/settlement/pool';
import { listOf } from '../../../text/lists';
import { plural } from '../../../domain/words';
import type { Money } from '../../../state/queries/settings';

/** The arithmetic of an equal split or one by drops, in words that the table can check. */
export function splitWorking(
  log: GameLog,
  { method, lines }: Outcome,
  money: Pick<Money, 'format'>,
  nameOf: (id: string) => string,
): string {
  const { players, rest } = dropsWorking(log);
  const isByDrops = method === 'drops';
  const hasPrize = poolPrize(log) > 0;
  const dropLines = players.map(({ playerId, drops, extraDrops, forDrops }) => {
    const sum = `: ${extraDrops} extra × ${money.format(log.game.rules.buyIn)} = ${money.format(forDrops)}`;
    return `${nameOf(playerId)} has ${plural(drops, 'drop')} left${forDrops > 0 ? sum : ''}.`;
  });

  const amount = isByDrops ? rest : poolPrize(log);
  const each = fractionOf(amount, 1, players.length);
  const odd = paise(amount - each * players.length);
  const taker = players.find(
    ({ playerId, forDrops }) =>
      (lines.find((line) => line.playerId === playerId)?.payout ?? ZERO) >
      each + (isByDrops ? forDrops : 0),
  );
  const oddTo = taker ? `${nameOf(taker.playerId)}, who has the lowest total` : 'welfare';

  return [
    ...(isByDrops ? dropLines : []),
    hasPrize
      ? `The ${isByDrops ? 'rest' : 'prize'} is ${money.format(amount)} ÷ ${players.length} = ${money.format(each)} each.`
      : `${listOf(players.map(({ playerId }) => nameOf(playerId)))} share the win.`,
    ...(odd > 0 ? [`The odd ${money.format(odd)} goes to ${oddTo}.`] : []),
  ].join('\n');
}
