import { msg } from '@lingui/core/macro';

import type { Preview } from '../../domain/ledger/preview';
import { formatMoney } from '../../domain/money/format';
import { magnitude } from '../../domain/money/paise';
import { alterationText } from '../alterations';
import { formatBalance } from '../money';
import type { Voice } from '../voice';
import { message } from './message';

export type BalanceChanges = Pick<Preview, 'balances' | 'fund'> & Partial<Preview>;

/** What lies behind the figures: the changes to a game, and the write-offs taken back. */
export const causesOf = (
  { correction, reversals = [] }: BalanceChanges,
  voice: Voice,
): string[] => [
  ...(correction?.alterations ?? []).map((alteration) => alterationText(alteration, voice)),
  ...reversals.map((reversal) => {
    const name = voice.nameOf(reversal.playerId);
    const amount = formatMoney(magnitude(reversal.amount), voice.currency);
    return voice.i18n._(msg`${amount} of ${name}’s write-off is taken back`);
  }),
];

/** What a change to the past does to each balance and the fund, for the group to check. */
export function balanceChangesText(heading: string, changes: BalanceChanges, voice: Voice) {
  const { balances, fund } = changes;
  const { i18n, nameOf, currency } = voice;
  const lines = balances
    .filter(({ before, after }) => before !== after)
    .map(({ playerId, before, after }) => {
      const [was, is] = [before, after].map((amount) => formatBalance(amount, currency, i18n));
      return `• ${nameOf(playerId)}: ${was} → ${is}`;
    });
  const before = formatMoney(fund.before, currency);
  const after = formatMoney(fund.after, currency);
  return message(
    [`*${heading}*`, ...causesOf(changes, voice)],
    lines.length > 0 ? lines : [i18n._(msg`No balance changes.`)],
    [before !== after && i18n._(msg`Welfare fund: ${before} → ${after}`)],
  );
}
