import { createQueue } from './queue';
import { toStorageError } from './storageError';

export type SqlValue = string | number | null;
export type Row = Record<string, SqlValue>;

/** All that the app asks of SQLite. A driver is given one call at a time. */
export interface Driver {
  /** Runs statements that take no parameters, stopping at the first that fails. */
  exec(script: string): Promise<void>;
  all(sql: string, params: readonly SqlValue[]): Promise<Row[]>;
  close(): Promise<void>;
}

export interface Connection extends Driver {
  /** Runs a script, or work of many calls, all or nothing. No read can land inside it. */
  transaction(work: string | ((driver: Driver) => Promise<void>)): Promise<void>;
}

/** Puts reads and writes in one queue, and turns each failure into a StorageError. */
export function connect(driver: Driver): Connection {
  const queue = createQueue();
  const inTurn = <T>(work: () => Promise<T>) =>
    queue(work).catch((error: unknown) => {
      throw toStorageError(error);
    });

  async function transaction(work: Parameters<Connection['transaction']>[0]) {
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

  return {
    exec: (script) => inTurn(() => driver.exec(script)),
    all: (sql, params) => inTurn(() => driver.all(sql, params)),
    close: () => inTurn(() => driver.close()),
    transaction: (work) => inTurn(() => transaction(work)),
  };
}
