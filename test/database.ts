import { mkdirSync } from 'node:fs';
import { dirname } from 'node:path';

import Sqlite from 'better-sqlite3';

import type { Driver, Row } from '../src/db/connection';
import { openDatabase, type Db } from '../src/db/database';
import { upgradeDatabase } from '../src/db/upgrade';

export interface TestDriver extends Driver {
  sqlite: Sqlite.Database;
  /** SQLite's message for the next commit to fail with, after all its statements have run. */
  nextCommitFailure?: string;
}

export function openTestDriver(file = ':memory:'): TestDriver {
  // As expo-sqlite does.
  if (typeof file === 'string') mkdirSync(dirname(file), { recursive: true });
  const sqlite = new Sqlite(file);
  // Preparing takes longer than most reads. A pragma does its work then, so only these are kept.
  const selects = new Map<string, Sqlite.Statement>();
  const driver: TestDriver = {
    sqlite,
    async exec(script) {
      const failure = script.endsWith('commit') && driver.nextCommitFailure;
      if (!failure) return void sqlite.exec(script);
      driver.nextCommitFailure = undefined;
      sqlite.exec(script.slice(0, -'commit'.length));
      throw new Error(failure);
    },
    async all(sql, params) {
      const statement = selects.get(sql) ?? sqlite.prepare(sql);
      if (/^\s*select/.test(sql)) selects.set(sql, statement);
      // Copied, since Jest's strict matchers tell a native module's objects from a test's own.
      return Array.from(statement.all(params), (row) => ({ ...(row as Row) }));
    },
    async close() {
      sqlite.close();
    },
  };
  return driver;
}

const drivers = new WeakMap<Db, TestDriver>();

export async function openTestDatabase(file = ':memory:', upgrading = {}): Promise<Db> {
  const driver = openTestDriver(file);
  const db = await openDatabase(driver, '', (connection, version) =>
    upgradeDatabase(connection, version, {
      now: 1,
      keep: async () => {},
      progress: () => {},
      ...upgrading,
    }),
  );
  drivers.set(db, driver);
  return db;
}

export const driverOf = (db: Db) => drivers.get(db)!;

/** The next commit runs its statements and then fails, by default as on a full disk. */
export function failNextCommit(db: Db, message = 'database or disk is full'): void {
  driverOf(db).nextCommitFailure = message;
}

/** Keeps every write waiting. Gives a way to let them go, which resolves once they are done. */
export function holdWrites(db: Db) {
  let release;
  const held = new Promise((resolve) => (release = resolve));
  void db.write(() => held);
  return () => {
    release();
    return db.write(async () => undefined);
  };
}

/** Reads go on running, but their answers wait until they are let go. */
export function holdAnswers(db: Db) {
  const driver = driverOf(db);
  const { all } = driver;
  let release;
  const held = new Promise((resolve) => (release = resolve));
  driver.all = async (sql, params) => (await Promise.all([all(sql, params), held]))[0];
  return () => {
    driver.all = all;
    release();
    return db.write(async () => undefined);
  };
}
