import { msg } from '@lingui/core/macro';

import type { Transfer } from '../../domain/ledger/settleUp';
import { isRupee } from '../../domain/money/currency';
import { formatMoney } from '../../domain/money/format';
import type { Voice } from '../voice';
import { message } from './message';

/** A UPI id or a "pay to" line stands alone, so that no full stop is copied with it. */
export const payToLines = (payTo: string | null, { i18n, currency }: Voice): string[] =>
  payTo
    ? [i18n._(isRupee(currency) ? msg`You can pay by UPI to:` : msg`You can pay to:`), payTo]
    : [];

export const payToHeading = ({ i18n, currency }: Pick<Voice, 'i18n' | 'currency'>): string =>
  i18n._(isRupee(currency) ? msg`*UPI ids*` : msg`*Where to pay*`);

export function transferReminderText(
  { fromId, toId, amount: paise }: Transfer & { fromId: string },
  payTo: string | null,
  voice: Voice,
): string {
  const { i18n, nameOf, currency } = voice;
  const [name, amount] = [nameOf(fromId), formatMoney(paise, currency)];
  const reminder =
    toId === null
      ? msg`Hi ${name}, a gentle reminder to pay *${amount}* into the cash box for our rummy games.`
      : msg`Hi ${name}, a gentle reminder to pay ${{ payee: nameOf(toId) }} *${amount}* for our rummy games.`;
  return message([i18n._(reminder)], payToLines(payTo, voice), [i18n._(msg`Thank you!`)]);
}
