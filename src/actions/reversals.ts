import type { Db } from '../db/database';
import { readAdjustmentsAfter, readMoves } from '../db/queries/booked';
import { enter, type Stamp } from '../domain/ledger/enter';
import { reversalsFor } from '../domain/ledger/reversal';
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
  const [moves, later] = await Promise.all([
    readMoves(db, changes),
    readAdjustmentsAfter(db, recordedAt),
  ]);
  const reversals = reversalsFor(moves, later, stamp);
  return accept([
    ...changes,
    ...reversals.flatMap((record) => enter({ kind: 'adjustment', record }, stamp)),
  ]);
}
