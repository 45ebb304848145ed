import { readFileSync } from 'node:fs';

import { expect, type Page } from '@playwright/test';

import { copiesAmong, isHalfWritten } from '../../src/domain/safetyCopies/copy';
import { tap } from './game';
import { readPool } from './pool';

/** The whole safety copies in the browser's storage, latest first, and whether any is not whole. */
export async function readCopies(page: Page) {
  const stored = await readPool(page, 'safety-copies');
  const files = [...stored].map(([name, bytes]) => ({ name, size: bytes.length, bytes }));
  return { copies: copiesAmong(files), hasHalfWritten: files.some(isHalfWritten) };
}

/** As when the scorekeeper switches to another app. */
export const hidePage = (page: Page) =>
  page.evaluate(() => {
    Object.defineProperties(document, {
      hidden: { value: true },
      visibilityState: { value: 'hidden' },
    });
    document.dispatchEvent(new Event('visibilitychange'));
  });

/** A backup of 20 games. */
export const KEPT = readFileSync('test/fixtures/backup-format-1.zip');

export async function choose(page: Page, buffer: Buffer, button = 'backup-import') {
  const chooser = page.waitForEvent('filechooser');
  await tap(page, button);
  await (await chooser).setFiles({ name: 'backup.zip', mimeType: 'application/zip', buffer });
}

export async function restore(page: Page, buffer: Buffer, button?: string) {
  await choose(page, buffer, button);
  await tap(page, 'confirm');
  await expect(page.getByText('Backup restored')).toBeVisible();
}
