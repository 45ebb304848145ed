import type { Change } from '../domain/records/changes';
import { connect, type Connection, type Driver } from './connection';
import { GameCache } from './gameCache';
import { migrate, type Upgrade } from './migrate';
import { createWatermelon, validated, writeBatch, type Watermelon } from './watermelon/models';
import { createQueue, type Queue } from './queue';
import { toStorageError } from './storageError';

type Commit = (changes: readonly Change[]) => Promise<void>;
export type Committed = readonly Change[] | 'everything';
type CommitListener = (changes: Committed) => unknown;

export interface Db {
  /** Joins the writer queue. `commit` writes one batch, all or nothing. Reads work inside. */
  write<T>(work: (commit: Commit) => Promise<T>): Promise<T>;
  /** The listener is called once a batch is durable, and `commit` waits for it. It may only read. */
  onCommit(listener: CommitListener): () => void;
  /** Sets the one listener that is told whenever a read or a write meets damage. */
  onDamage(listener: () => void): void;
  /** Lets the writers already in the queue finish first. */
  close(): Promise<void>;
  readonly isClosed: boolean;

  // The rest is for the modules of db/.
  /** Holds commits back, so that several reads see one state. It cannot be nested. */
  snapshot: Queue;
  /** Joins the writer queue to change collections without models, and then notifies 'everything'. */
  rewrite(work: () => Promise<void>): Promise<void>;
  watermelon: Watermelon;
  connection: Connection;
  games: GameCache;
  /** Set on a watched view, and told the text of each query or the collections that it stands for. */
  onRead?: (query: string) => void;
}

/** Deleted records are overwritten, and sorting never asks for a temporary file. */
export const PRAGMAS =
  'pragma page_size = 8192; pragma secure_delete = on; pragma temp_store = memory;';

/** Takes the driver over: it is closed with the database, or at once if that cannot be opened. */
export async function openDatabase(
  driver: Driver,
  pragmas = '',
  upgrade?: Upgrade,
  mayCreate = true,
): Promise<Db> {
  const connection = connect(driver);
  try {
    await connection.exec(PRAGMAS + pragmas);
    await migrate(connection, mayCreate, upgrade);
  } catch (error) {
    await connection.close().catch(() => undefined);
    throw error;
  }

  const watermelon = createWatermelon(connection);
  const games = new GameCache();
  const listeners = new Set<CommitListener>();
  const writers = createQueue();
  const snapshot = createQueue();
  let closing: Promise<void> | undefined;
  /** A commit has failed since the listeners last heard, and the file may have kept it. */
  let isInDoubt = false;

  async function announce(committed: Committed) {
    const changed = isInDoubt ? 'everything' : committed;
    isInDoubt = false;
    for (const listener of [...listeners]) {
      try {
        await listener(changed);
      } catch (error) {
        // The batch is saved, so its commit must not report a failure.
        console.error(error);
      }
    }
  }

  async function change(committed: Committed, work: () => Promise<void>) {
    await snapshot(async () => {
      try {
        await work();
      } catch (error) {
        // Only the file knows what a failing disk has kept.
        games.clear();
        isInDoubt = true;
        throw toStorageError(error);
      }
      if (committed === 'everything') games.clear();
      else games.apply(committed);
    });
    await announce(committed);
  }

  const commit: Commit = async (changes) => {
    if (changes.length === 0) return;
    const checked = changes.map(validated);
    await change(checked, () => writeBatch(watermelon, checked));
  };

  return {
    write: (work) =>
      writers(async () => {
        const result = await work(commit);
        // A retry that finds its batch saved commits nothing. Reading any sooner could cost the form.
        if (isInDoubt) await announce('everything');
        return result;
      }),
    onCommit(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    onDamage(listener) {
      connection.onDamage = listener;
    },
    close: () =>
      (closing ??= writers(() =>
        snapshot(() => {
          games.clear();
          return connection.close();
        }),
      )),
    get isClosed() {
      return closing !== undefined;
    },
    snapshot,
    rewrite: (work) => writers(() => change('everything', work)),
    watermelon,
    connection,
    games,
  };
}
