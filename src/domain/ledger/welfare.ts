import { parseReason } from '../input/text';
import type { FundMovement } from '../records/ledger';
import { accept, refuse, type Result } from '../result';
import { checkFund, checkPositive, checkWithinLimit } from './bounds';
import type { Position } from './position';

export function fundMovementFrom(
  input: FundMovement,
  { fund }: Position,
  old?: FundMovement,
): Result<FundMovement> {
  const { id, kind, amount, day } = input;
  const takesMore = kind === 'withdrawal' && (old?.kind !== kind || amount > old.amount);
  const refusal =
    checkPositive(amount) ??
    checkWithinLimit(amount) ??
    (takesMore ? checkFund(fund, -amount) : null);
  if (refusal) return refuse(refusal);
  const reason = parseReason(input.reason);
  return reason.ok ? accept({ id, kind, amount, reason: reason.value, day }) : reason;
}
