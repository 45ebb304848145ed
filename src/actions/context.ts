import type { Db } from '../db/database';
import { readLastSeq } from '../db/queries/ledger';
import type { Shelf } from '../db/shelf';
import type { Stamp } from '../domain/ledger/enter';
import type { Change } from '../domain/records/changes';
import { accept, refuse, type Result } from '../domain/result';

export interface Context {
  db: Db;
  now: () => number;
  newId: () => string;
}

/** For an action that reaches beyond the open book. */
export interface DeviceContext extends Context {
  shelf: Shelf;
  bookId: string;
}

/** Resolves once its batch is durable, or with a refusal. It rejects only with a StorageError. */
export type Action<Input, Output = void> = (
  context: Context,
  input: Input,
) => Promise<Result<Output>>;

export type DeviceAction<Input> = (context: DeviceContext, input: Input) => Promise<Result<void>>;

/** Joins the writer queue, lets `decide` read and ask the rules, and commits one batch. */
export const transact = ({ db }: Context, decide: () => Promise<Result<Change[]>>) =>
  db.write(async (commit): Promise<Result<void>> => {
    const decision = await decide();
    if (!decision.ok) return decision;
    await commit(decision.value);
    return accept(undefined);
  });

/** Reads and asks the rules, and gives the batch without writing it. */
type Decide<Input> = (context: Context, input: Input) => Promise<Result<Change[]>>;

export type Previewable<Input> = Action<Input> & { decide: Decide<Input> };

/** An action whose preview comes from the very batch that it would write. */
export const previewable = <Input>(decide: Decide<Input>): Previewable<Input> =>
  Object.assign(
    (context: Context, input: Input) => transact(context, () => decide(context, input)),
    { decide },
  );

/** The answer to a second tap or a retry of something that was written. */
export const ALREADY_DONE: Result<Change[]> = accept([]);

export const NOT_FOUND = refuse({ code: 'notFound' });

export async function nextStamp({ db, now, newId }: Context): Promise<Stamp> {
  let seq = await readLastSeq(db);
  return { now: now(), newId, nextSeq: () => ++seq };
}
