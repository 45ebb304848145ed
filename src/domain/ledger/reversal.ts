import { dayOf } from '../days';
import { magnitude, paise } from '../money/paise';
import type { Change } from '../records/changes';
import type { Adjustment, LedgerEntry } from '../records/ledger';
import { accept, refuse, type Result } from '../result';
import { isWithin } from './adjustment';
import { strikeOut, type Booked, type Stamp } from './enter';
import { netByPlayer, totalOf, type PlayerAmount } from './position';
import type { LedgerRecord } from './postings';

const makesDebt = ({ kind, isOpening }: LedgerEntry) =>
  isOpening || (kind !== 'payment' && kind !== 'adjustment');

/**
 * How far a change to games, expenses or opening balances moves each balance. A payment that moves
 * or goes with them offsets that, since the debt that it paid was never written off.
 */
export function debtsMoved(
  added: readonly LedgerEntry[],
  taken: readonly LedgerEntry[],
): PlayerAmount[] {
  const inAll = new Map(
    netByPlayer(added, taken).map(({ playerId, amount }) => [playerId, amount]),
  );
  return netByPlayer(added.filter(makesDebt), taken.filter(makesDebt)).flatMap(
    ({ playerId, amount }) => {
      const sign = Math.sign(amount);
      const size = Math.min(sign * amount, sign * (inAll.get(playerId) ?? 0));
      return size > 0 ? [{ playerId, amount: paise(sign * size) }] : [];
    },
  );
}

/**
 * Keeps a write-off from turning into money owed to the debtor, and winnings given up from turning
 * into a debt. `later` are the player's adjustments recorded after what has changed, newest first.
 */
export function reversalsFor(
  moved: PlayerAmount,
  later: readonly Adjustment[],
  { now, newId }: Stamp,
): Adjustment[] {
  const sign = Math.sign(moved.amount);
  let left = Math.abs(moved.amount);
  return later.flatMap((writeOff): Adjustment[] => {
    if (writeOff.kind !== 'writeOff') return [];
    const reversed = totalOf(later.filter(({ reversesId }) => reversesId === writeOff.id));
    const part = Math.min(left, sign * (writeOff.amount + reversed));
    if (part <= 0) return [];
    left -= part;
    const amount = paise(-sign * part);
    return [
      {
        ...writeOff,
        id: newId(),
        kind: 'reversal',
        amount,
        reversesId: writeOff.id,
        day: dayOf(now),
      },
    ];
  });
}

/** An edited write-off keeps its reversals, unless it counts as typed anew. Then they go. */
export function reversalsAfterEdit(
  old: LedgerRecord,
  [edited]: Adjustment[],
  reversals: Booked<'adjustment'>[],
): Result<Change[]> {
  if (old.kind !== 'adjustment' || !edited || !isWithin(edited, old.record))
    return accept(reversals.flatMap(strikeOut));
  const reversed = magnitude(totalOf(reversals.map(({ record }) => record)));
  return magnitude(edited.amount) < reversed
    ? refuse({ code: 'writeOffReversed', reversed })
    : accept([]);
}

/** Whether the record follows from a change to something else, so that only its day can be edited. */
export const isDerived = ({ kind, record }: LedgerRecord): boolean =>
  kind === 'correction' || (kind === 'adjustment' && record.kind === 'reversal');
