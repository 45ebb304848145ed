import { msg } from '@lingui/core/macro';

import type { DatedAccount } from '../../domain/ledger/account';
import type { Transfer } from '../../domain/ledger/settleUp';
import { formatMoney } from '../../domain/money/format';
import { magnitude, type Paise } from '../../domain/money/paise';
import { dateText } from '../dates';
import { balanceText } from '../money';
import { partyTitle, transferText } from '../party';
import type { Voice } from '../voice';
import { message } from './message';
import { payToHeading, payToLines } from './payTo';

// The texts use WhatsApp's *bold*, but never round what was typed, which may hold a star of its own.

export const standing = (name: string, balance: Paise, voice: Voice) =>
  balanceText(balance, voice, (amount) => ({
    owes: msg`${name} *owes ${amount}*`,
    gets: msg`${name} *gets ${amount}*`,
    settled: msg`${name} is all settled`,
  }));

export function reminderText(account: DatedAccount, payTo: string | null, voice: Voice): string {
  const { i18n } = voice;
  const name = voice.nameOf(account.playerId);
  const amount = formatMoney(account.balance, voice.currency);
  const date = account.openSince !== null && dateText(account.openSince, i18n);
  const reminder = date
    ? msg`Hi ${name}, a gentle reminder that *${amount}* is due from our rummy games, open since ${date}.`
    : msg`Hi ${name}, a gentle reminder that *${amount}* is due from our rummy games.`;
  return message([i18n._(reminder)], payToLines(payTo, voice), [i18n._(msg`Thank you!`)]);
}

function dueLine({ playerId, balance, openSince }: DatedAccount, voice: Voice): string {
  const name = voice.nameOf(playerId);
  if (balance < 0 || openSince === null) return `• ${standing(name, balance, voice)}`;
  const [amount, date] = [formatMoney(balance, voice.currency), dateText(openSince, voice.i18n)];
  return `• ${voice.i18n._(msg`${name} *owes ${amount}*, since ${date}`)}`;
}

/** Everyone's open balance, the largest first on each side. */
export function duesText(
  accounts: readonly DatedAccount[],
  payTo: string | null,
  now: number,
  voice: Voice,
): string {
  const bySize = [...accounts].sort((a, b) => magnitude(b.balance) - magnitude(a.balance));
  const line = (account: DatedAccount) => dueLine(account, voice);
  const owing = bySize.filter(({ balance }) => balance > 0);
  return message(
    [voice.i18n._(msg`*Rummy dues*, ${{ date: dateText(now, voice.i18n) }}`)],
    owing.map(line),
    bySize.filter(({ balance }) => balance < 0).map(line),
    payToLines(owing.length > 0 ? payTo : null, voice),
  );
}

export function settleUpText(
  transfers: readonly Transfer[],
  payToOf: (party: string | null) => string | null,
  now: number,
  { i18n, nameOf, currency }: Voice,
): string {
  const payees = [...new Set(transfers.map(({ toId }) => toId))].filter(payToOf);
  const line = (transfer: Transfer) =>
    `• ${transferText(transfer, `*${formatMoney(transfer.amount, currency)}*`, nameOf, i18n)}`;
  return message(
    [i18n._(msg`*Settle up*, ${{ date: dateText(now, i18n) }}`), ...transfers.map(line)],
    [
      payees.length > 0 && payToHeading({ i18n, currency }),
      ...payees.map((party) => `${partyTitle(party, nameOf, i18n)}: ${payToOf(party)}`),
    ],
  );
}
