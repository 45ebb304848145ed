import { readFileSync } from 'node:fs';

import { writeBackup } from '../src/domain/backup/write';
import { generateSeason } from '../src/domain/sample/season';
import { valueOf } from '../test/play';
import { expectAccessible } from './support/axe';
import { at, tap } from './support/game';
import { expect, test } from './support/test';

const KEPT = readFileSync('test/fixtures/backup-format-1.zip');

async function choose(page, buffer) {
  const chooser = page.waitForEvent('filechooser');
  await tap(page, 'backup-import');
  await (await chooser).setFiles({ name: 'backup.zip', mimeType: 'application/zip', buffer });
}

async function restore(page, buffer) {
  await choose(page, buffer);
  await tap(page, 'confirm');
  await expect(page.getByText('Backup restored')).toBeVisible();
}

test('a backup survives Delete all data, and a damaged one changes nothing', async ({ page }) => {
  await page.goto('/settings');
  await restore(page, KEPT);
  const download = page.waitForEvent('download');
  await tap(page, 'backup-export');
  const exported = readFileSync(await (await download).path());

  await choose(page, exported.subarray(0, -30));
  await expect(at(page, 'error')).toContainText('damaged');
  await tap(page, 'restore-safety-copy');
  await expect(at(page, 'preview-games')).toHaveText('20 → 0');
  await tap(page, 'cancel', 'delete-all', 'confirm');
  await expect(page.getByText('All data deleted')).toBeVisible();
  await expect(at(page, 'restore-safety-copy')).toBeHidden();
  await choose(page, exported);
  await expect(at(page, 'preview-games')).toHaveText('0 → 20');
});

for (const theme of ['light', 'dark']) {
  test(`Settings and all that opens over it pass axe in the ${theme} theme`, async ({ page }) => {
    await page.goto('/settings');
    await restore(page, KEPT);
    await tap(page, `theme-${theme}`);
    await choose(page, KEPT.subarray(0, -30));
    await expect(at(page, 'error')).toBeVisible();
    await expectAccessible(page);
    for (const row of [
      'restore-safety-copy',
      'delete-all',
      'edit-currency',
      'edit-cash-box-upi',
      'penalties-points',
    ]) {
      await at(page, row).press('Enter');
      await expect(at(page, 'cancel').or(at(page, 'close-sheet'))).toBeVisible();
      await expectAccessible(page);
      await page.keyboard.press('Escape');
      await expect(page.getByRole('dialog')).toBeHidden();
    }

    // A file that never opens holds the progress dialog on screen.
    await page.evaluate(() => (File.prototype.arrayBuffer = () => new Promise(() => undefined)));
    await tap(page, 'restore-safety-copy');
    await page.keyboard.press('Escape');
    await expect(at(page, 'backup-progress')).toBeVisible();
    await expectAccessible(page);
  });
}

test('a browser killed during an import reopens with all of the old books or all of the new', async ({
  device,
}) => {
  test.slow();
  const book = generateSeason({ seed: 2, games: 1000, players: 40, endsAt: 1e12 });
  const large = Buffer.from(valueOf(await writeBackup({ createdAt: 1e12, book }, () => undefined)));
  let page = await device.launch('/settings');
  await restore(page, KEPT);
  await choose(page, large);
  await tap(page, 'confirm');
  await page.waitForFunction(() => {
    const bar = document.querySelector('[role="progressbar"]');
    return !bar || Number(bar.getAttribute('aria-valuenow')) > 55;
  });
  await device.kill();

  page = await device.launch('/settings');
  // An export audits the whole of the books before it writes them.
  const download = page.waitForEvent('download');
  await tap(page, 'backup-export');
  await download;
  await choose(page, KEPT);
  await expect(at(page, 'preview-games')).toHaveText(/^(20|1000) → 20$/);
});
