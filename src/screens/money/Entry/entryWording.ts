import { t } from '@lingui/core/macro';

import type { LedgerKind, LedgerRecord, RecordOfKind } from '../../../domain/ledger/postings';
import { magnitude, negate } from '../../../domain/money/paise';
import type { Money } from '../../../state/queries/settings';
import { alterationText } from '../../../text/alterations';
import { dateText } from '../../../text/dates';
import { paymentMethodName } from '../../../text/ledger';
import { partyTitle } from '../../../text/party';
import type { Voice } from '../../../text/voice';

export type Fact = [label: string, value: string];

interface Wording {
  title: string;
  facts: Fact[];
}

const whenAndWhy = ({ day, reason }: { day: string; reason: string }): Fact[] => [
  [t`Date`, dateText(day)],
  [t`Reason`, reason],
];

const WORDINGS: {
  [K in LedgerKind]: (record: RecordOfKind<K>, voice: Voice, money: Money) => Wording;
} = {
  payment: (payment, { nameOf }, money) => ({
    title: t`Payment of ${{ amount: money.format(payment.amount) }}`,
    facts: [
      [t({ message: 'From', context: 'payer' }), partyTitle(payment.fromId, nameOf)],
      [t({ message: 'To', context: 'payee' }), partyTitle(payment.toId, nameOf)],
      [t({ message: 'Paid by', context: 'payment method' }), paymentMethodName(payment.method)],
      [t`Kept as an advance`, payment.advance > 0 ? money.format(payment.advance) : ''],
      [t`Date`, dateText(payment.day)],
      [t`Note`, payment.note],
    ],
  }),

  expense: (expense, { nameOf }, money) => ({
    title: t`Expense of ${{ amount: money.format(expense.amount) }}`,
    facts: [
      [t`Who paid`, partyTitle(expense.payerId, nameOf)],
      ...whenAndWhy(expense),
      [t`Borne by`, expense.shares.length === 0 ? t`Welfare fund` : ''],
      ...expense.shares.map(({ playerId, amount }): Fact => [
        t`${{ name: nameOf(playerId) }}’s share`,
        money.format(amount),
      ]),
    ],
  }),

  adjustment(record, { nameOf }, money) {
    const [name, amount] = [nameOf(record.playerId), money.format(magnitude(record.amount))];
    if (record.kind === 'opening') {
      const balance = money.balance(record.amount);
      return {
        title: t`Opening balance`,
        facts: [[t`Player`, name], [t`Balance`, balance], ...whenAndWhy(record)],
      };
    }
    const isReversal = record.kind === 'reversal';
    const isDebt = isReversal ? record.amount > 0 : record.amount < 0;
    const bearer = record.bearerId ? nameOf(record.bearerId) : t`Welfare fund`;
    return {
      title: isReversal ? t`${amount} of a write-off taken back` : t`Write-off of ${amount}`,
      facts: [
        [isDebt ? t`Owed by` : t`Given up by`, name],
        [isDebt ? t`Borne by` : t`Given to`, bearer],
        ...whenAndWhy(record),
        [t`Why it was taken back`, isReversal ? t`What it covered was later lowered.` : ''],
      ],
    };
  },

  fundMovement(movement, _, money) {
    const amount = money.format(movement.amount);
    return {
      title: movement.kind === 'deposit' ? t`Deposit of ${amount}` : t`Withdrawal of ${amount}`,
      facts: whenAndWhy(movement),
    };
  },

  correction: ({ day, alterations, differences, welfareDifference }, voice, money) => ({
    title: t`Correction`,
    facts: [
      [t`Date`, dateText(day)],
      [t`What changed`, alterations.map((one) => alterationText(one, voice)).join('\n')],
      ...differences.map(({ playerId, amount }): Fact => [
        voice.nameOf(playerId),
        money.net(negate(amount)),
      ]),
      [t`Welfare fund`, welfareDifference === 0 ? '' : money.net(welfareDifference)],
    ],
  }),
};

/** All that is known of one record. */
export const entryWording = <K extends LedgerKind>(
  { kind, record }: LedgerRecord<K>,
  voice: Voice,
  money: Money,
): Wording => WORDINGS[kind](record, voice, money);
