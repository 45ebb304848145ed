import { parseReason } from '../input/text';
import { LIMITS } from '../limits';
import { fractionOf, paise, type Paise } from '../money/paise';
import type { Expense } from '../records/ledger';
import { accept, refuse, type Result } from '../result';
import { checkFund, checkPositive, checkWithinLimit } from './bounds';
import { totalOf, type PlayerAmount, type Position } from './position';

export type Bearing =
  { by: 'fund' } | { by: 'equal'; playerIds: string[] } | { by: 'shares'; shares: PlayerAmount[] };

export interface TypedExpense extends Omit<Expense, 'shares'> {
  borne: Bearing;
}

/** Odd paise go one each, to the payer first if sharing, then in the order listed. */
export function equalShares(
  amount: Paise,
  playerIds: readonly string[],
  payerId: string | null,
): PlayerAmount[] {
  const payerFirst = [...playerIds].sort((a, b) => Number(b === payerId) - Number(a === payerId));
  const withOddPaisa = payerFirst.slice(0, amount % playerIds.length);
  return playerIds.map((playerId) => ({
    playerId,
    amount: paise(
      fractionOf(amount, 1, playerIds.length) + Number(withOddPaisa.includes(playerId)),
    ),
  }));
}

function sharesOf({ amount, payerId, borne }: TypedExpense): Result<PlayerAmount[]> {
  if (borne.by === 'fund') return accept([]);
  const shares =
    borne.by === 'equal' ? equalShares(amount, borne.playerIds, payerId) : borne.shares;
  const sharers = new Set(shares.map(({ playerId }) => playerId)).size;
  if (sharers === 0 || sharers > LIMITS.sharesInExpense) return refuse({ code: 'sharerCount' });
  if (sharers < shares.length) return refuse({ code: 'samePartyTwice' });
  if (shares.some((share) => share.amount < 0)) return refuse({ code: 'numberNegative' });
  const left = paise(amount - totalOf(shares));
  return left === 0 ? accept(shares) : refuse({ code: 'sharesDoNotAddUp', left });
}

export function expenseFrom(
  input: TypedExpense,
  { fund }: Position,
  old?: Expense,
): Result<Expense> {
  const { id, payerId, amount, day } = input;
  const wasOfFund = old?.shares.length === 0 && old.payerId === payerId;
  const takesMore = input.borne.by === 'fund' && !(wasOfFund && amount <= old.amount);
  const refusal =
    checkPositive(amount) ??
    checkWithinLimit(amount) ??
    (takesMore ? checkFund(fund, -amount) : null);
  if (refusal) return refuse(refusal);
  const shares = sharesOf(input);
  if (!shares.ok) return shares;
  const reason = parseReason(input.reason);
  if (!reason.ok) return reason;
  return accept({ id, payerId, amount, shares: shares.value, reason: reason.value, day });
}
