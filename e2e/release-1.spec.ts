import { readFileSync } from 'node:fs';
import { gunzipSync } from 'node:zlib';

import { expectAccessible } from './support/axe';
import { choose, KEPT, restore } from './support/backups';
import { auditedBook } from './support/book';
import { at, expectSeats, newGame, playRounds, tap } from './support/game';
import { leaveApp, readSqliteFile } from './support/pool';
import { expect, test } from './support/test';

const BACKUP = readFileSync('test/fixtures/release-1/backup.zip');
const STORAGE = JSON.parse(
  String(gunzipSync(readFileSync('test/fixtures/release-1/browser.json.gz'))),
);

async function plantRelease1(page, moreFiles = {}) {
  await leaveApp(page);
  await page.evaluate(
    async ({ files, local }) => {
      Object.assign(localStorage, local);
      const root = await navigator.storage.getDirectory();
      for (const [path, base64] of Object.entries(files)) {
        const [folderName, name] = path.split('/');
        const folder = await root.getDirectoryHandle(folderName, { create: true });
        const writer = await (await folder.getFileHandle(name, { create: true })).createWritable();
        await writer.write(Uint8Array.from(atob(base64), (byte) => byte.charCodeAt(0)));
        await writer.close();
      }
    },
    { ...STORAGE, files: { ...STORAGE.files, ...moreFiles } },
  );
}

async function expectItsFigures(page) {
  await expect(at(page, 'to-collect')).toHaveText('₹3,541.45');
  await expect(at(page, 'to-pay-out')).toHaveText('₹1,199.56');
  await expect(at(page, 'welfare-balance')).toHaveText('₹2,195.26');
}

async function restoreCopy(page, words) {
  await tap(page, 'safety-copies');
  await at(page, 'restore-safety-copy').filter({ hasText: words }).click();
  await tap(page, 'confirm');
  await expect(page.getByText('Safety copy restored')).toBeVisible();
  await tap(page, 'back');
}

test('its storage is upgraded behind a progress bar, and keeps its figures and premium', async ({
  page,
}) => {
  // A day on which its year of premium has yet to run out.
  await page.clock.setFixedTime(new Date(2027, 0, 8, 12));
  await plantRelease1(page);
  let goOn;
  const looked = new Promise((resolve) => (goOn = resolve));
  await page.context().route('**/jobs-*.js', (route) => looked.then(() => route.continue()));
  await page.goto('/', { waitUntil: 'commit' });
  await expect(page.getByRole('progressbar', { name: 'Updating your books' })).toBeVisible();
  await expectAccessible(page);
  goOn();

  await expectItsFigures(page);
  await expect(at(page, 'house-banner')).toBeHidden();
  await page.goto('/premium');
  await expect(at(page, 'premium-until')).toContainText('Jan 2028');
  await page.goto('/');
  await newGame(page, { players: ['Zoya', 'Zubin'] });
  await playRounds(page, [0, 20]);
  await expectSeats(page, 'total', [0, 20]);
  expect((await auditedBook(page)).rounds).toHaveLength(303);
});

test('the copy made before the upgrade restores', async ({ page }) => {
  await plantRelease1(page);
  await page.goto('/settings');
  await restore(page, KEPT);
  await restoreCopy(page, /Before an (app )?up/);
  await expectItsFigures(page);
});

test('its own safety copy restores', async ({ page }) => {
  // The one in the stored files is of an empty book.
  await plantRelease1(page, {
    [`safety-copies/${Date.UTC(2026, 5, 15)}`]: BACKUP.toString('base64'),
  });
  await page.goto('/settings');
  await restore(page, KEPT);
  await restoreCopy(page, 'Jun 2026');
  await expectItsFigures(page);
});

test('its backup imports, and a preview says what replacing it would lose', async ({ page }) => {
  await page.goto('/');
  await restore(page, BACKUP, 'restore-backup');
  await expectItsFigures(page);

  await page.goto('/settings');
  await choose(page, KEPT);
  await expect(at(page, 'preview-loss')).toContainText('49 payments');
  await expect(at(page, 'preview-balance').first()).toHaveText('owes ₹1,521.14 → settled');
  for (const testID of ['preview-loss', 'preview-fund', 'confirm']) {
    await expect(at(page, testID)).toBeInViewport({ ratio: 1 });
  }
});

test('with no room for the upgrade its book is untouched, and opens once there is', async ({
  page,
  baseURL,
}) => {
  await plantRelease1(page);
  const before = await readSqliteFile(page);
  const devTools = await page.context().newCDPSession(page);
  const allow = (quotaSize?) =>
    devTools.send('Storage.overrideQuotaForOrigin', { origin: baseURL, quotaSize });
  // Enough for the copy, and not for the journal.
  await allow((await page.evaluate(() => navigator.storage.estimate())).usage + 150_000);
  await page.goto('/');
  await expect(at(page, 'storage-full')).toBeVisible();
  expect((await readSqliteFile(page)).equals(before)).toBe(true);

  await allow();
  await page.getByRole('button', { name: 'Try again' }).click();
  await expectItsFigures(page);
});
