import { toFixedAmount } from '../money/format';
import { negate, paise, sumPaise, type Paise } from '../money/paise';
import type { Payment } from '../records/ledger';
import type { Account } from './account';
import { fewestTransfers } from './fewestTransfers';

export type Transfer = Pick<Payment, 'fromId' | 'toId' | 'amount'>;

/** Clears these players' balances. The cash box takes or gives whatever they leave over. */
export function planTransfers(
  accounts: readonly Pick<Account, 'playerId' | 'balance'>[],
): Transfer[] {
  const balances = accounts.map((account) => account.balance);
  const partyAt = (index: number) => accounts[index]?.playerId ?? null;
  return fewestTransfers([...balances, negate(sumPaise(balances))])
    .sort((a, b) => b.amount - a.amount)
    .map(({ from, to, amount }) => ({
      fromId: partyAt(from),
      toId: partyAt(to),
      amount: paise(amount),
    }));
}

/** What a UPI app reads from a QR code. The id's schema leaves nothing in it to escape. */
export const upiPayload = (upiId: string, name: string, amount: Paise): string =>
  `upi://pay?pa=${upiId}&pn=${encodeURIComponent(name)}&am=${toFixedAmount(amount)}&cu=INR`;
