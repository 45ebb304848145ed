import type { Db } from '../db/database';
import { readAdjustmentsAfter, readMoves } from '../db/queries/booked';
import { enter, type Stamp } from '../domain/ledger/enter';
import { debtsMoved, reversalsFor } from '../domain/ledger/reversal';
import type { Change } from '../domain/records/changes';
import { accept } from '../domain/result';

/**
 * Completes a change to the past with the write-offs that it takes back. `entries` are those that
 * the changed game or record had, the first of which says when it was recorded.
 */
export async function withReversals(
  db: Db,
  changes: Change[],
  entries: readonly { seq: number }[],
  stamp: Stamp,
) {
  if (entries.length === 0) return accept(changes);
  const recordedAt = Math.min(...entries.map(({ seq }) => seq));
  const { added, taken } = await readMoves(db, changes);
  const all = [...changes];
  for (const moved of debtsMoved(added.ledger, taken.ledger)) {
    const later = await readAdjustmentsAfter(db, moved.playerId, recordedAt);
    for (const record of reversalsFor(moved, later, stamp))
      all.push(...enter({ kind: 'adjustment', record }, stamp));
  }
  return accept(all);
}
