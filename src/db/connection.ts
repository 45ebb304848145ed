import { createQueue } from './queue';
import { toStorageError } from './storageError';

export type SqlValue = string | number | null;
export type Row = Record<string, SqlValue>;

/** A script, or work of many calls. */
export type Work = string | ((driver: Driver) => Promise<void>);

/** All that the app asks of SQLite. Calls to `all` may overlap each other, but no other call. */
export interface Driver {
  /** Runs statements that take no parameters, stopping at the first that fails. */
  exec(script: string): Promise<void>;
  all(sql: string, params: readonly SqlValue[]): Promise<Row[]>;
  close(): Promise<void>;
  /** For a driver that has more to do around a transaction than `transact` does. */
  transaction?(work: Work): Promise<void>;
}

export interface Connection extends Driver {
  /** The way of every write: all or nothing. No read can land inside it. */
  transaction(work: Work): Promise<void>;
  /** Opening looks at only a few pages, so any later read or write may be the one to meet damage. */
  onDamage?: () => void;
}

export async function transact(driver: Driver, work: Work): Promise<void> {
  try {
    // A script makes the whole transaction one trip to SQLite's thread.
    if (typeof work === 'string') return await driver.exec(`begin immediate; ${work}; commit`);
    await driver.exec('begin immediate');
    await work(driver);
    await driver.exec('commit');
  } catch (error) {
    // After some failures, a full disk among them, SQLite has already rolled back and says so.
    await driver.exec('rollback').catch(() => undefined);
    throw error;
  }
}

/**
 * Puts reads and writes in one queue, and turns each failure into a StorageError. Reads that are
 * next to each other in it run together, so a screen waits for their trips only once.
 */
export function connect(driver: Driver): Connection {
  const queue = createQueue();
  const reading = new Set<Promise<Row[]>>();

  const rethrow = (cause: unknown): never => {
    const error = toStorageError(cause);
    if (error.kind === 'damaged') connection.onDamage?.();
    throw error;
  };

  const alone = <T>(work: () => Promise<T>) =>
    queue(async () => {
      await Promise.allSettled(reading);
      return work();
    }).catch(rethrow);

  async function all(sql: string, params: readonly SqlValue[]) {
    const { rows } = await queue(async () => {
      const started = driver.all(sql, params).catch(rethrow);
      const forget = () => reading.delete(started);
      reading.add(started);
      started.then(forget, forget);
      // Wrapped, so that the queue moves on without waiting for them.
      return { rows: started };
    });
    return rows;
  }

  const connection: Connection = {
    exec: (script) => alone(() => driver.exec(script)),
    all,
    close: () => alone(() => driver.close()),
    transaction: (work) => alone(() => driver.transaction?.(work) ?? transact(driver, work)),
  };
  return connection;
}
