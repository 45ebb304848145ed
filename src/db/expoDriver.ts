import { openDatabaseAsync, type SQLiteDatabase, type SQLiteStatement } from 'expo-sqlite';

import type { Driver, Row } from './connection';

const KEPT_STATEMENTS = 160;

/** Finalizing a statement that failed repeats the failure, in words that hide its cause. */
const discard = (statement: SQLiteStatement) => statement.finalizeAsync().catch(() => undefined);

export type ExpoDriver = Driver & { database: SQLiteDatabase };

export async function openExpoDriver(file: string): Promise<ExpoDriver> {
  const database = await openDatabaseAsync(file, { useNewConnection: true });
  // Least recently used first. A kept statement saves two of a read's five trips to SQLite's thread.
  const statements = new Map<string, SQLiteStatement>();
  let closing: Promise<void> | undefined;

  async function discardBeyond(kept: number) {
    for (const [sql, statement] of statements) {
      if (statements.size <= kept) return;
      statements.delete(sql);
      await discard(statement);
    }
  }

  return {
    database,
    exec: (script) => database.execAsync(script),
    async all(sql, params) {
      // Taken out while it runs, since a statement has a single cursor.
      const kept = statements.get(sql);
      statements.delete(sql);
      const statement = kept ?? (await database.prepareAsync(sql));
      let rows: Row[];
      try {
        const result = await statement.executeAsync<Row>([...params]);
        rows = await result.getAllAsync();
      } catch (error) {
        await discard(statement);
        throw error;
      }
      if (statements.has(sql)) await discard(statement);
      else statements.set(sql, statement);
      await discardBeyond(KEPT_STATEMENTS);
      return rows;
    },
    // Closing twice would leave an uncaught error in a browser's worker.
    close: () => (closing ??= discardBeyond(0).then(() => database.closeAsync())),
  };
}
