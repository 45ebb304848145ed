import { parseReason } from '../input/text';
import { negate, type Paise } from '../money/paise';
import type { WelfareEntry } from '../records/ledger';
import { create, type Change } from '../records/changes';
import { accept, refuse, type Result } from '../result';
import { checkFund, checkPositive, checkWithinLimit } from './bounds';
import type { Stamp } from './postings';

/** Its amount is positive either way. */
export type FundMovement = Pick<WelfareEntry, 'id' | 'amount' | 'reason' | 'date'> & {
  kind: 'deposit' | 'withdrawal';
};

export const isManual = ({ kind }: Pick<WelfareEntry, 'kind'>): boolean =>
  kind === 'deposit' || kind === 'withdrawal';

export function moveFund(input: FundMovement, fund: Paise, stamp: Stamp): Result<Change[]> {
  const { id, kind, date } = input;
  const amount = kind === 'deposit' ? input.amount : negate(input.amount);
  const refusal =
    checkPositive(input.amount) ?? checkWithinLimit(amount) ?? checkFund(fund, amount);
  if (refusal) return refuse(refusal);
  const reason = parseReason(input.reason);
  if (!reason.ok) return reason;

  const entry = { id, seq: stamp.welfareSeq, kind, gameId: null, adjustmentId: null, amount, date };
  return accept([create('welfareEntries', { ...entry, reason: reason.value })]);
}
