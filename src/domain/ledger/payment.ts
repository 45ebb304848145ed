import { parseNote } from '../input/text';
import { paise, ZERO, type Paise } from '../money/paise';
import type { Payment } from '../records/ledger';
import { accept, refuse, type Result } from '../result';
import { checkPositive, checkWithinLimit } from './bounds';
import { balanceIn, type Position } from './position';

export interface TypedPayment extends Omit<Payment, 'gameId' | 'advance'> {
  /** Keeps what is not due as an advance, where it would otherwise be refused. */
  asAdvance?: boolean;
}

/** A payment must move each balance toward zero and not past it. Gives the part that goes past. */
function advanceIn(
  { fromId, toId, amount, asAdvance }: TypedPayment,
  position: Position,
): Result<Paise> {
  function bound(playerId: string | null, side: 'owes' | 'gets') {
    if (playerId === null) return [];
    const balance = balanceIn(position, playerId);
    return [
      { playerId, side, outstanding: paise(Math.max(0, side === 'owes' ? balance : -balance)) },
    ];
  }
  const [tightest] = [...bound(fromId, 'owes'), ...bound(toId, 'gets')].sort(
    (a, b) => a.outstanding - b.outstanding,
  );
  if (!tightest || amount <= tightest.outstanding) return accept(ZERO);
  const advance = paise(amount - tightest.outstanding);
  if (!asAdvance) return refuse({ code: 'overpayment', ...tightest, advance });
  const tooLarge = checkWithinLimit(advance);
  return tooLarge ? refuse(tooLarge) : accept(advance);
}

export function paymentFrom(
  input: TypedPayment,
  position: Position,
  old?: Payment,
): Result<Payment> {
  const { id, fromId, toId, amount, method, day } = input;
  if (fromId === toId) return refuse({ code: 'samePartyTwice' });
  const refusal = checkPositive(amount);
  if (refusal) return refuse(refusal);
  const hasSameParties = old !== undefined && old.fromId === fromId && old.toId === toId;
  const advance =
    hasSameParties && amount <= old.amount
      ? accept(paise(Math.max(0, old.advance - (old.amount - amount))))
      : advanceIn(input, position);
  if (!advance.ok) return advance;
  const note = parseNote(input.note);
  if (!note.ok) return note;

  // Paid by someone else or on another day, it was not paid at that game's settlement.
  const gameId = hasSameParties && old.day === day ? old.gameId : null;
  return accept({
    id,
    fromId,
    toId,
    amount,
    advance: advance.value,
    method,
    gameId,
    day,
    note: note.value,
  });
}
