import { parseReason } from '../input/text';
import { magnitude, negate, type Paise } from '../money/paise';
import type { Adjustment } from '../records/ledger';
import { create, type Change } from '../records/changes';
import { accept, refuse, type Result } from '../result';
import { checkFund, checkPositive, checkWithinLimit } from './bounds';
import { adjustmentPostings, post, type Stamp } from './postings';

const record = (adjustments: Adjustment[], stamp: Stamp) =>
  accept([
    ...adjustments.map((adjustment) => create('adjustments', adjustment)),
    ...post(stamp, adjustments.map(adjustmentPostings)),
  ]);

export interface OpeningBalances {
  /** Positive means that the player owes. Zeros are left out. */
  balances: { id: string; playerId: string; amount: Paise }[];
  reason: string;
  date: number;
}

export function openBalances(input: OpeningBalances, stamp: Stamp): Result<Change[]> {
  const reason = parseReason(input.reason);
  if (!reason.ok) return reason;
  const balances = input.balances.filter(({ amount }) => amount !== 0);
  const tooLarge = balances.map(({ amount }) => checkWithinLimit(amount)).find(Boolean);
  if (tooLarge) return refuse(tooLarge);
  const adjustments = balances.map(({ id, playerId, amount }): Adjustment => ({
    id,
    kind: 'opening',
    playerId,
    amount,
    bearerId: null,
    reason: reason.value,
    date: input.date,
  }));
  return record(adjustments, stamp);
}

/** Its amount is positive, whether the player is let off a debt or gives up winnings. */
export type WriteOff = Omit<Adjustment, 'kind'>;

export function writeOff(
  input: WriteOff,
  balance: Paise,
  fund: Paise,
  stamp: Stamp,
): Result<Change[]> {
  const { id, playerId, bearerId, date } = input;
  if (bearerId === playerId) return refuse({ code: 'samePartyTwice' });
  if (input.amount > magnitude(balance)) {
    return refuse({ code: 'writeOffTooLarge', playerId, outstanding: magnitude(balance) });
  }
  const amount = balance > 0 ? negate(input.amount) : input.amount;
  const refusal = checkPositive(input.amount) ?? (bearerId ? null : checkFund(fund, amount));
  if (refusal) return refuse(refusal);
  const reason = parseReason(input.reason);
  if (!reason.ok) return reason;

  const adjustment: Adjustment = {
    id,
    kind: 'writeOff',
    playerId,
    amount,
    bearerId,
    reason: reason.value,
    date,
  };
  return record([adjustment], stamp);
}
