// Chromium, without what Safari lacks and with what it does differently.
import { KEPT, restore } from './support/backups';
import { at, tap } from './support/game';
import { prefixWorker } from './support/pool';
import { expect, test } from './support/test';

const NO_CREATE_WRITABLE = `
  delete FileSystemFileHandle.prototype.createWritable;
  delete globalThis.FileSystemWritableFileStream`;

test('before version 26, an import keeps a safety copy that restores', async ({ page }) => {
  await page.addInitScript(NO_CREATE_WRITABLE);
  await prefixWorker(page, NO_CREATE_WRITABLE, '{worker,fileWriter}');
  await page.goto('/settings');
  await restore(page, KEPT);
  await restore(page, KEPT);
  await tap(page, 'safety-copies', 'restore-safety-copy', 'confirm');
  await expect(page.getByText('Safety copy restored')).toBeVisible();
});

/** Downloads do nothing, and a share needs a tap with no wait since. The test closes the sheet. */
function homeScreen({ canShare }) {
  let isFresh = false;
  function noteTap() {
    isFresh = true;
    setTimeout(() => (isFresh = false));
  }
  addEventListener('click', noteTap, true);
  HTMLAnchorElement.prototype.click = () => undefined;
  Object.assign(navigator, {
    standalone: true,
    canShare: () => canShare,
    share: ({ files: [{ name, size }] }) =>
      new Promise((save, reject) => {
        if (!isFresh) throw new DOMException('', 'NotAllowedError');
        window.sheet = {
          name,
          size,
          save,
          close: () => reject(new DOMException('', 'AbortError')),
        };
      }),
  });
}

test.describe('on the iOS Home Screen', () => {
  const expectNoBackup = (page) => expect(at(page, 'backup-export')).toContainText('one zip file');

  test('a backup counts only once a fresh tap has shared it', async ({ page }) => {
    await page.addInitScript(homeScreen, { canShare: true });
    await page.goto('/settings');
    await tap(page, 'backup-export');
    await expect(page.getByText('The backup is ready')).toBeVisible();
    await tap(page, 'confirm');
    await page.evaluate(() => window.sheet.close());
    await tap(page, 'backup-export', 'confirm');
    await expectNoBackup(page);

    const { name, size } = await page.evaluate(() => (window.sheet.save(), window.sheet));
    expect([name, size > 0]).toEqual([expect.stringMatching(/^rummy-backup-.*\.zip$/), true]);
    await expect(at(page, 'backup-export')).toContainText('Last made');
    await expect(at(page, 'error')).toBeHidden();
  });

  test('where files cannot be shared, the scorekeeper says whether it was saved', async ({
    page,
  }) => {
    await page.addInitScript(homeScreen, { canShare: false });
    await page.goto('/settings');
    await tap(page, 'backup-export', 'cancel', 'backup-export');
    await expect(page.getByText('Did you save the backup?')).toBeVisible();
    await expectNoBackup(page);
    await tap(page, 'confirm');
    await expect(at(page, 'backup-export')).toContainText('Last made');
  });
});
