import assert from 'node:assert/strict';

import type { Page } from '@playwright/test';

import { readBooks } from '../../src/db/bulk';
import { readAccounts } from '../../src/db/queries/ledger';
import { readFund } from '../../src/db/queries/welfare';
import { audit } from '../../src/domain/audit/audit';
import { writeBackup } from '../../src/domain/backup/write';
import type { Books } from '../../src/domain/records/collections';
import { driverOf, openTestDatabase } from '../../test/database';
import { valueOf } from '../../test/play';
import { tap } from './game';
import { readSqliteFile } from './pool';

/** Reads the browser's file with another SQLite, and checks its pages, records and kept totals. */
export async function auditedBooks(page: Page): Promise<Books> {
  const db = await openTestDatabase(await readSqliteFile(page));
  try {
    assert.equal(driverOf(db).sqlite.pragma('integrity_check', { simple: true }), 'ok');
    const books = await readBooks(db);
    assert.equal(audit(books), null);
    const sum = (list) => list.reduce((total, { amount }) => total + amount, 0);
    assert.equal(await readFund(db), sum(books.welfareEntries));
    for (const { playerId, balance } of await readAccounts(db)) {
      assert.equal(balance, sum(books.ledgerEntries.filter((e) => e.playerId === playerId)));
    }
    return books;
  } finally {
    await db.close();
  }
}

/** Picks a backup of these books on Settings, which leaves its confirmation open. */
export async function chooseBackup(page: Page, books: Books): Promise<void> {
  const buffer = Buffer.from(valueOf(await writeBackup({ createdAt: 1, books }, () => undefined)));
  const chooser = page.waitForEvent('filechooser');
  await tap(page, 'backup-import');
  await (await chooser).setFiles({ name: 'backup.zip', mimeType: 'application/zip', buffer });
}
