import { msg } from '@lingui/core/macro';

import type { LedgerRecord } from '../domain/ledger/postings';
import { formatMoney } from '../domain/money/format';
import { magnitude } from '../domain/money/paise';
import type { Adjustment } from '../domain/records/ledger';
import { paymentText } from './party';
import type { Voice } from './voice';

function adjustmentWords({ kind, amount: added }: Adjustment, name: string, amount: string) {
  if (kind === 'writeOff')
    return added < 0
      ? msg`${amount} written off for ${name}`
      : msg`${name} gave up winnings of ${amount}`;
  if (kind === 'reversal') return msg`${amount} of ${name}’s write-off is taken back`;
  return added < 0
    ? msg`${name} gets ${amount}, brought over`
    : msg`${name} owes ${amount}, brought over`;
}

/** A record in a few words, such as "₹40 from Ravi to the cash box". */
export function recordText({ kind, record }: LedgerRecord, voice: Voice): string {
  const { i18n, nameOf, currency } = voice;
  if (kind === 'correction') return i18n._(msg`Correction`);
  const amount = formatMoney(magnitude(record.amount), currency);
  if (kind === 'payment') return paymentText(record, amount, nameOf, i18n);
  if (kind === 'adjustment')
    return i18n._(adjustmentWords(record, nameOf(record.playerId), amount));
  const { reason } = record;
  if (kind === 'expense') return i18n._(msg`${amount} for ${reason}`);
  return i18n._(
    record.kind === 'deposit'
      ? msg`${amount} deposited (${reason})`
      : msg`${amount} withdrawn (${reason})`,
  );
}

/** The first line of the message that tells the group of a change to a record. */
export function changeHeading(change: 'edit' | 'remove', old: LedgerRecord, voice: Voice): string {
  const entry = recordText(old, voice);
  return voice.i18n._(change === 'edit' ? msg`Changed: ${entry}` : msg`Removed: ${entry}`);
}
