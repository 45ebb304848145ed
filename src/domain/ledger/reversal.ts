import { dayOf } from '../days';
import { magnitude, paise } from '../money/paise';
import type { Change } from '../records/changes';
import type { Adjustment } from '../records/ledger';
import { accept, refuse, type Result } from '../result';
import { isWithin } from './adjustment';
import { strikeOut, type Booked, type Stamp } from './enter';
import { netByPlayer, totalOf } from './position';
import { postingsOf, type LedgerRecord } from './postings';
import type { Moves } from './preview';

/** Beside games, only a change to one of these takes write-offs back. */
export const makesDebt = ({ kind, record }: LedgerRecord): boolean =>
  kind === 'expense' || (kind === 'adjustment' && record.kind === 'opening');

/** The one that is nearer to zero, or zero if their signs differ. */
const overlap = (a: number, b: number) =>
  Math.sign(a) === Math.sign(b) ? Math.sign(a) * Math.min(Math.abs(a), Math.abs(b)) : 0;

const reversedOf = ({ id }: Adjustment, adjustments: readonly Adjustment[]) =>
  totalOf(adjustments.filter(({ reversesId }) => reversesId === id));

/**
 * Keeps a write-off from turning into money owed to the debtor, and winnings given up from turning
 * into a debt. Payments that move or go with a game count as part of its change. `later` are the
 * adjustments recorded after what has changed, the oldest first.
 */
export function reversalsFor(
  { added, taken }: Moves,
  later: readonly Adjustment[],
  { now, newId }: Stamp,
): Adjustment[] {
  const writeOffs = later.filter(({ kind }) => kind === 'writeOff');
  const moved = netByPlayer(added.ledger, taken.ledger);
  const reversals: Adjustment[] = [];

  function reverse(playerId: string, left: number, among: Adjustment[]) {
    for (const writeOff of among.filter((one) => one.playerId === playerId).reverse()) {
      const part = overlap(left, writeOff.amount + reversedOf(writeOff, [...later, ...reversals]));
      if (part === 0) continue;
      left -= part;
      const record: Adjustment = {
        ...writeOff,
        id: newId(),
        kind: 'reversal',
        amount: paise(-part),
        reversesId: writeOff.id,
        day: dayOf(now),
      };
      reversals.push(record);
      moved.push(...postingsOf({ kind: 'adjustment', record }).ledger);
    }
  }

  for (const { playerId, amount } of [...moved]) reverse(playerId, amount, writeOffs);
  // What a bearer took over may have been written off in its turn.
  for (const [place, writeOff] of writeOffs.entries()) {
    const { bearerId } = writeOff;
    const relief = overlap(
      -reversedOf(writeOff, reversals),
      totalOf(moved.filter(({ playerId }) => playerId === bearerId)),
    );
    if (bearerId && relief !== 0) reverse(bearerId, relief, writeOffs.slice(place + 1));
  }
  return reversals;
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
