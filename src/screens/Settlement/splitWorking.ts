import type { GameLog } from '../../domain/game/log';
import { replay } from '../../domain/game/replay';
import { seatsIn } from '../../domain/game/table';
import { fractionOf, paise, type Paise } from '../../domain/money/paise';
import { dropsWorking, poolPrize } from '../../domain/settlement/pool';
import { plural } from '../../domain/words';
import type { Money } from '../../state/settings';

/** The arithmetic of an equal split or one by drops, in words that the table can check. */
export function splitWorking(
  log: GameLog,
  method: 'equal' | 'drops',
  money: Money,
  nameOf: (id: string) => string,
): string {
  const count = seatsIn(replay(log).table).length;
  function shared(amount: Paise) {
    const each = fractionOf(amount, 1, count);
    const odd = paise(amount - each * count);
    const taker = log.game.rules.welfareValue > 0 ? 'welfare' : 'the lowest total';
    return `${money.format(amount)} ÷ ${count} = ${money.format(each)} each.${odd > 0 ? ` The odd ${money.format(odd)} goes to ${taker}.` : ''}`;
  }
  if (method === 'equal') return `The prize is ${shared(poolPrize(log))}`;

  const { players, rest } = dropsWorking(log);
  const lines = players.map(
    ({ playerId, drops, extraDrops, forDrops }) =>
      `${nameOf(playerId)} has ${plural(drops, 'drop')} left` +
      (extraDrops > 0
        ? `: ${extraDrops} extra × ${money.format(log.game.rules.buyIn)} = ${money.format(forDrops)}.`
        : '.'),
  );
  return [...lines, `The rest is ${shared(rest)}`].join('\n');
}
