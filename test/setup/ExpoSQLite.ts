// Stands in for expo-sqlite's native module on real SQLite, after its SQLiteModule.kt and .swift.
import { mkdirSync } from 'node:fs';
import { dirname, join } from 'node:path';

import Sqlite from 'better-sqlite3';

import { ROOT } from './expo-file-system';

export const defaultDatabaseDirectory = join(ROOT, 'files', 'SQLite');

export const ensureDatabasePathExistsAsync = async (path) =>
  mkdirSync(dirname(path), { recursive: true });

export const native = {
  databases: new Set(),
  /** Prepared, and not yet finalized. */
  statements: new Set(),
  /** SQL that matches `pattern` runs up to there, and then fails with `message`. */
  failure: undefined,
};

function attempt(sql, run) {
  const failsAt = native.failure ? sql.search(native.failure.pattern) : -1;
  try {
    if (failsAt < 0) return run(sql);
    if (failsAt > 0) run(sql.slice(0, failsAt));
    throw new Error(native.failure.message);
  } catch ({ message }) {
    throw new Error(`Call to function has been rejected.\n→ Caused by: Error code : ${message}`);
  }
}

export class NativeDatabase {
  constructor(path) {
    this.sqlite = new Sqlite(path);
    native.databases.add(this);
  }
  async initAsync() {}
  async execAsync(script) {
    attempt(script, (sql) => this.sqlite.exec(sql));
  }
  async prepareAsync(statement, sql) {
    statement.prepared = this.sqlite.prepare(sql).raw();
    native.statements.add(statement);
  }
  async closeAsync() {
    if (!native.databases.delete(this)) throw new Error('Access to closed resource');
    this.sqlite.close();
  }
}

export class NativeStatement {
  /** Gives the first row, and leaves the statement's one cursor at the second. */
  async runAsync(_database, params) {
    if (!native.statements.has(this)) throw new Error('Access to closed resource');
    this.hasFailed = true;
    this.rows = attempt(this.prepared.source, () => this.prepared.all(Object.values(params)));
    this.hasFailed = false;
    return { lastInsertRowId: 0, changes: 0, firstRowValues: this.rows.shift() ?? [] };
  }
  async getAllAsync() {
    return this.rows.splice(0);
  }
  async getColumnNamesAsync() {
    return this.prepared.columns().map(({ name }) => name);
  }
  async finalizeAsync() {
    native.statements.delete(this);
    if (this.hasFailed) throw new Error('Finalizing repeats the failure of the last step');
  }
}
