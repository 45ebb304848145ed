import assert from 'node:assert/strict';

import type { Page } from '@playwright/test';

import { readBook } from '../../src/db/bulk';
import { readAccounts } from '../../src/db/queries/ledger';
import { readFund } from '../../src/db/queries/welfare';
import { audit } from '../../src/domain/audit/audit';
import type { Book } from '../../src/domain/records/collections';
import { inRecordingOrder, writeBackup } from '../../test/backups';
import { driverOf, openTestDatabase } from '../../test/database';
import { valueOf } from '../../test/play';
import { tap } from './game';
import { readSqliteFile } from './pool';

/** Reads the browser's file with another SQLite, and checks its pages, records and kept totals. */
export async function auditedBook(page: Page, file?: string): Promise<Book> {
  const db = await openTestDatabase(await readSqliteFile(page, file));
  try {
    assert.equal(driverOf(db).sqlite.pragma('integrity_check', { simple: true }), 'ok');
    const book = await readBook(db);
    assert.equal(audit(book), null);
    const sum = (list) => list.reduce((total, { amount }) => total + amount, 0);
    assert.equal(await readFund(db), sum(book.welfareEntries));
    for (const { playerId, balance } of await readAccounts(db)) {
      assert.equal(balance, sum(book.ledgerEntries.filter((e) => e.playerId === playerId)));
    }
    return inRecordingOrder(book);
  } finally {
    await db.close();
  }
}

/** Picks a backup of this book on Settings, which leaves its confirmation open. */
export async function chooseBackup(page: Page, book: Book): Promise<void> {
  const buffer = Buffer.from(valueOf(await writeBackup({ createdAt: 1, book }, () => undefined)));
  const chooser = page.waitForEvent('filechooser');
  await tap(page, 'backup-import');
  await (await chooser).setFiles({ name: 'backup.zip', mimeType: 'application/zip', buffer });
}
