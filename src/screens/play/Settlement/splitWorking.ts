import { plural, t } from '@lingui/core/macro';

import type { Outcome } from '../../../domain/game/pay/payout';
import { dropsWorking, leaderOf, type Prize } from '../../../domain/game/pay/prize';
import { fractionOf, paise, ZERO } from '../../../domain/money/paise';
import type { Money } from '../../../state/queries/settings';
import { listOf } from '../../../text/lists';

/** The arithmetic of an equal split or one by drops, in words that the table can check. */
export function splitWorking(
  prize: Prize,
  { method, lines }: Outcome,
  money: Pick<Money, 'format'>,
  nameOf: (id: string) => string,
): string {
  const { players, rest } = dropsWorking(prize);
  const isByDrops = method === 'drops';
  const shared = isByDrops ? rest : prize.amount;
  const count = players.length;
  const each = fractionOf(shared, 1, count);
  const odd = paise(shared - each * count);

  function dropsLine({ playerId, drops, extraDrops, forDrops }: (typeof players)[number]) {
    const name = nameOf(playerId);
    const buyIn = money.format(prize.rules.buyIn);
    const amount = money.format(forDrops);
    return forDrops > 0
      ? plural(drops, {
          one: `${name} has ${drops} drop left: ${extraDrops} extra × ${buyIn} = ${amount}.`,
          other: `${name} has ${drops} drops left: ${extraDrops} extra × ${buyIn} = ${amount}.`,
        })
      : plural(drops, {
          one: `${name} has ${drops} drop left.`,
          other: `${name} has ${drops} drops left.`,
        });
  }

  function sharingLine() {
    if (prize.amount === 0) {
      const names = listOf(players.map(({ playerId }) => nameOf(playerId)));
      return t`${names} share the win.`;
    }
    const amount = money.format(shared);
    const share = money.format(each);
    return isByDrops
      ? t`The rest is ${amount} ÷ ${count} = ${share} each.`
      : t`The prize is ${amount} ÷ ${count} = ${share} each.`;
  }

  function oddLine() {
    const amount = money.format(odd);
    const taker = players.find(
      ({ playerId, forDrops }) =>
        (lines.find((line) => line.playerId === playerId)?.payout ?? ZERO) >
        each + (isByDrops ? forDrops : 0),
    );
    if (!taker) return t`The odd ${amount} goes to welfare.`;
    const name = nameOf(taker.playerId);
    return leaderOf(prize)
      ? t`The odd ${amount} goes to ${name}, who has the lowest total.`
      : t`The odd ${amount} goes to ${name}, who sits first of those tied.`;
  }

  return [
    ...(isByDrops ? players.map(dropsLine) : []),
    sharingLine(),
    ...(odd > 0 ? [oddLine()] : []),
  ].join('\n');
}
