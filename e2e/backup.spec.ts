import { readFileSync } from 'node:fs';

import { generateSeason } from '../src/domain/sample/season';
import { writeBackup } from '../test/backups';
import { valueOf } from '../test/play';
import { expectAccessible } from './support/axe';
import { choose, KEPT, readCopies, restore } from './support/backups';
import { at, expectSeats, newGame, playRounds, tap } from './support/game';
import { editBookFile, leaveApp, POOL_HEADER } from './support/pool';
import { expect, test } from './support/test';

async function chooseLatestCopy(page) {
  await tap(page, 'safety-copies');
  await at(page, 'restore-safety-copy').first().click();
}

test('a backup survives Delete all data, and a damaged one changes nothing', async ({ page }) => {
  await page.goto('/settings');
  await restore(page, KEPT);
  const download = page.waitForEvent('download');
  await tap(page, 'backup-export');
  const exported = readFileSync(await (await download).path());

  await choose(page, exported.subarray(0, -30));
  await expect(at(page, 'error')).toContainText('damaged');
  await restore(page, exported);
  expect((await readCopies(page)).copies).toMatchObject([{ contents: { games: 20 } }]);
  await tap(page, 'delete-all', 'confirm');
  await expect(page.getByText('All data deleted')).toBeVisible();
  expect((await readCopies(page)).copies).toEqual([]);
  await choose(page, exported);
  await expect(at(page, 'preview-games')).toHaveText('0 → 20');
});

test('the daily copy brings a damaged book back, and exports without it', async ({ device }) => {
  const page = await device.launch();
  await newGame(page);
  await playRounds(page, [0, 20, 40]);
  // A day later, since on a slow machine today's copy may have been made before the round.
  await page.clock.setFixedTime(Date.now() + 86_400_000);
  await page.reload();
  await expect(async () =>
    expect((await readCopies(page)).copies[0].createdAt).toBeGreaterThan(Date.now()),
  ).toPass();
  await leaveApp(page);
  await editBookFile(page, (file) => file.fill(7, POOL_HEADER + 100));

  await page.goto('/');
  await tap(page, 'safety-copies');
  const download = page.waitForEvent('download');
  await at(page, 'export-safety-copy').first().click();
  const [{ bytes }] = (await readCopies(page)).copies;
  expect(readFileSync(await (await download).path())).toEqual(bytes);

  await chooseLatestCopy(page);
  await tap(page, 'confirm');
  await expect(page.getByText('Safety copy restored')).toBeVisible();
  await tap(page, 'back', 'resume-game');
  await expectSeats(page, 'total', [0, 20, 40]);
});

test('an empty Home restores an old backup, and the next change puts the reminder in view', async ({
  page,
}) => {
  await page.clock.setFixedTime('2040-01-01');
  await page.goto('/');
  await expect(at(page, 'restore-backup')).toBeInViewport({ ratio: 1 });
  await restore(page, KEPT, 'restore-backup');
  await expect(at(page, 'recent-game').first()).toBeVisible();
  await expect(at(page, 'backup-reminder')).toBeHidden();
  await newGame(page, { players: ['Zoya', 'Zubin'] });
  await expect(at(page, 'backup-reminder')).toBeHidden();
  await tap(page, 'back');
  await expect(at(page, 'backup-reminder')).toBeInViewport({ ratio: 0.95 });
  await expectAccessible(page);
});

for (const theme of ['light', 'dark']) {
  test(`Settings and all that opens over it pass axe in the ${theme} theme`, async ({ page }) => {
    await page.goto('/settings');
    await restore(page, KEPT);
    await restore(page, KEPT);
    await tap(page, `theme-${theme}`);
    await choose(page, KEPT.subarray(0, -30));
    await tap(page, 'error-details');
    await expectAccessible(page);
    for (const row of [
      'safety-copies',
      'delete-all',
      'edit-currency',
      'edit-cash-box-upi',
      'defaults-points',
    ]) {
      await at(page, row).press('Enter');
      await expect(at(page, 'cancel').or(at(page, 'close-sheet'))).toBeVisible();
      await expectAccessible(page);
      await page.keyboard.press('Escape');
      await expect(page.getByRole('dialog')).toBeHidden();
    }

    await chooseLatestCopy(page);
    await expect(at(page, 'preview-games')).toBeVisible();
    await expectAccessible(page);
    await tap(page, 'cancel');

    // A file that never opens holds the progress dialog on screen.
    await page.evaluate(() => (File.prototype.arrayBuffer = () => new Promise(() => undefined)));
    await chooseLatestCopy(page);
    await page.keyboard.press('Escape');
    await expect(at(page, 'backup-progress')).toBeVisible();
    await expectAccessible(page);
  });
}

test('a browser killed during an import reopens with all of the old book or all of the new', async ({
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
  // An export audits the whole book as it writes it.
  const download = page.waitForEvent('download');
  await tap(page, 'backup-export');
  await download;
  await choose(page, KEPT);
  await expect(at(page, 'preview-games')).toHaveText(/^(20|1000) → 20$/);
});
