import { parseReason } from '../input/text';
import { magnitude, negate } from '../money/paise';
import type { Adjustment } from '../records/ledger';
import { accept, refuse, type Result } from '../result';
import { checkFund, checkPositive, checkWithinLimit } from './bounds';
import { balanceIn, type Position } from './position';

/** Its amount is positive, whether the player is let off a debt or gives up winnings. */
type TypedWriteOff = Omit<Adjustment, 'kind' | 'reversesId'>;

/** A positive amount means that the player owes. */
type TypedOpening = Omit<TypedWriteOff, 'bearerId'>;

function adjustment(kind: Adjustment['kind'], fields: TypedWriteOff): Result<Adjustment> {
  const { id, playerId, amount, bearerId, day } = fields;
  const reason = parseReason(fields.reason);
  if (!reason.ok) return reason;
  return accept({
    id,
    kind,
    playerId,
    amount,
    bearerId,
    reversesId: null,
    reason: reason.value,
    day,
  });
}

export function openingFrom(
  input: TypedOpening,
  _: Position,
  old?: Adjustment,
): Result<Adjustment> {
  if (old && old.kind !== 'opening') return refuse({ code: 'notFound' });
  const refusal = checkPositive(magnitude(input.amount)) ?? checkWithinLimit(input.amount);
  return refusal ? refuse(refusal) : adjustment('opening', { ...input, bearerId: null });
}

/** Whether an edit leaves a write-off with the same people and no larger, so that no bound applies. */
export const isWithin = (next: TypedWriteOff, old: Adjustment): boolean =>
  next.playerId === old.playerId &&
  next.bearerId === old.bearerId &&
  magnitude(next.amount) <= magnitude(old.amount);

export function writeOffFrom(
  input: TypedWriteOff,
  position: Position,
  old?: Adjustment,
): Result<Adjustment> {
  const { playerId, bearerId } = input;
  if (old && old.kind !== 'writeOff') return refuse({ code: 'notFound' });
  if (bearerId === playerId) return refuse({ code: 'samePartyTwice' });
  const notPositive = checkPositive(input.amount);
  if (notPositive) return refuse(notPositive);
  const signed = (isDebt: boolean) => ({
    ...input,
    amount: isDebt ? negate(input.amount) : input.amount,
  });
  if (old && isWithin(input, old)) return adjustment('writeOff', signed(old.amount < 0));

  const balance = balanceIn(position, playerId);
  if (input.amount > magnitude(balance)) {
    return refuse({ code: 'writeOffTooLarge', playerId, outstanding: magnitude(balance) });
  }
  const fields = signed(balance > 0);
  const short = bearerId ? null : checkFund(position.fund, fields.amount);
  return short ? refuse(short) : adjustment('writeOff', fields);
}
