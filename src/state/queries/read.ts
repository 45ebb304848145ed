import type { Db } from '../../db/database';
import { watchReads } from '../../db/watch';
import type { Collection } from '../../domain/records/collections';

interface Definition<Args extends unknown[], Value> {
  run: (db: Db, ...args: Args) => Promise<Value>;
  /** Shows the last value while one for new arguments loads, as a filter wants. */
  keepPrevious?: boolean;
  /** Depends on the time, so it is read again when the app returns from the background. */
  followsClock?: boolean;
}

export interface Read<Args extends unknown[], Value> extends Definition<Args, Value> {
  id: number;
  /** Every collection that it has been seen to read. A commit to one of them makes it stale. */
  touched: Set<Collection>;
}

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: { db: Db; touched: ReadonlySet<Collection> };
  }
}

let lastId = 0;
const bookIds = new WeakMap<Db, number>();

export function defineRead<Args extends unknown[], Value>(
  definition: Definition<Args, Value>,
): Read<Args, Value> {
  const touched = new Set<Collection>();
  const run: typeof definition.run = (db, ...args) =>
    definition.run(watchReads(db, touched), ...args);
  return { ...definition, run, touched, id: ++lastId };
}

/** A read's place in the cache, which no other book shares. The arguments must survive JSON. */
export function placeOf(
  db: Db,
  { id, touched }: Pick<Read<[], unknown>, 'id' | 'touched'>,
  args: unknown[],
) {
  if (!bookIds.has(db)) bookIds.set(db, ++lastId);
  return { queryKey: [bookIds.get(db), id, ...args], meta: { db, touched } };
}

/** The value is boxed, so that it can be undefined and each answer is told from the one before. */
export const queryOf = <Args extends unknown[], Value>(
  db: Db,
  read: Read<Args, Value>,
  ...args: Args
) => ({
  ...placeOf(db, read, args),
  queryFn: async () => ({ value: await read.run(db, ...args) }),
});
