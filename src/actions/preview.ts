import { readBalances, readMoves } from '../db/queries/booked';
import { readPlayers } from '../db/queries/people';
import { previewOf, type Preview } from '../domain/ledger/preview';
import { accept, type Result } from '../domain/result';
import type { Context, Previewable } from './context';

/** What an action would do to the book, or why it would be refused. It writes nothing. */
export async function preview<Input>(
  context: Context,
  action: Previewable<Input>,
  input: Input,
): Promise<Result<Preview>> {
  const { db } = context;
  const changes = await action.decide(context, input);
  if (!changes.ok) return changes;
  const standing = await Promise.all([
    readMoves(db, changes.value),
    readBalances(db),
    readPlayers(db),
  ]);
  return accept(previewOf(changes.value, ...standing));
}
