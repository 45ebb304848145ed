import { endOfDay } from 'date-fns/endOfDay';

import { parseNote } from '../input/text';
import { paise, type Paise } from '../money/paise';
import type { Payment } from '../records/ledger';
import { create, type Change } from '../records/changes';
import type { Refusal } from '../refusal';
import { accept, refuse, type Result } from '../result';
import { checkPositive } from './bounds';
import { paymentPostings, post, type Stamp } from './postings';

export type NewPayment = Omit<Payment, 'gameId'>;

/** A payment must move a balance toward zero and not past it. */
function checkSide(playerId: string | null, side: 'owes' | 'gets', balance: Paise, amount: Paise) {
  if (playerId === null) return null;
  const outstanding = paise(Math.max(0, side === 'owes' ? balance : -balance));
  const refusal: Refusal = { code: 'overpayment', playerId, side, outstanding };
  return amount > outstanding ? refusal : null;
}

export const checkPaymentDate = (date: number, now: number): Refusal | null =>
  date > endOfDay(now).getTime() ? { code: 'dateInFuture' } : null;

export function recordPayment(
  input: NewPayment,
  balances: { from: Paise; to: Paise },
  stamp: Stamp,
): Result<Change[]> {
  const { id, fromId, toId, amount, method, date } = input;
  if (fromId === toId) return refuse({ code: 'samePartyTwice' });
  const refusal =
    checkPositive(amount) ??
    checkSide(fromId, 'owes', balances.from, amount) ??
    checkSide(toId, 'gets', balances.to, amount) ??
    checkPaymentDate(date, stamp.now);
  if (refusal) return refuse(refusal);
  const note = parseNote(input.note);
  if (!note.ok) return note;

  const payment: Payment = {
    id,
    fromId,
    toId,
    amount,
    method,
    gameId: null,
    date,
    note: note.value,
  };
  return accept([create('payments', payment), ...post(stamp, [paymentPostings(payment)])]);
}
