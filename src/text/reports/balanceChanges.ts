import { msg } from '@lingui/core/macro';

import { formatMoney } from '../../domain/money/format';
import type { Paise } from '../../domain/money/paise';
import { formatBalance } from '../money';
import type { Voice } from '../voice';
import { message } from './message';

export interface Preview {
  balances: readonly { playerId: string; before: Paise; after: Paise }[];
  fund: { before: Paise; after: Paise };
}

/** What a change to the past does to each balance and the fund, for the group to check. */
export function balanceChangesText(heading: string, { balances, fund }: Preview, voice: Voice) {
  const { i18n, nameOf, currency } = voice;
  const lines = balances
    .filter(({ before, after }) => before !== after)
    .map(({ playerId, before, after }) => {
      const [was, is] = [before, after].map((amount) => formatBalance(amount, currency, i18n));
      return `• ${nameOf(playerId)}: ${was} → ${is}`;
    });
  const before = formatMoney(fund.before, currency);
  const after = formatMoney(fund.after, currency);
  return message([`*${heading}*`], lines.length > 0 ? lines : [i18n._(msg`No balance changes.`)], [
    before !== after && i18n._(msg`Welfare fund: ${before} → ${after}`),
  ]);
}
