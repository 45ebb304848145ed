import type { Db } from '../db/database';
import { nextLedgerSeq } from '../db/queries/ledger';
import { nextWelfareSeq } from '../db/queries/welfare';
import type { Stamp } from '../domain/ledger/postings';
import type { Change } from '../domain/records/changes';
import { accept, refuse, type Result } from '../domain/result';

export interface Context {
  db: Db;
  now: () => number;
  newId: () => string;
}

/** Resolves once its batch is durable, or with a refusal. It rejects only with a StorageError. */
export type Action<Input, Output = void> = (
  context: Context,
  input: Input,
) => Promise<Result<Output>>;

/** Joins the writer queue, lets `decide` read and ask the rules, and commits one batch. */
export const transact = ({ db }: Context, decide: () => Promise<Result<Change[]>>) =>
  db.write(async (commit): Promise<Result<void>> => {
    const decision = await decide();
    if (!decision.ok) return decision;
    await commit(decision.value);
    return accept(undefined);
  });

/** The answer to a second tap or a retry of something that was written. */
export const ALREADY_DONE: Result<Change[]> = accept([]);

export const NOT_FOUND = refuse({ code: 'notFound' });

export const nextStamp = async ({ db, now, newId }: Context): Promise<Stamp> => ({
  now: now(),
  newId,
  ledgerSeq: await nextLedgerSeq(db),
  welfareSeq: await nextWelfareSeq(db),
});
