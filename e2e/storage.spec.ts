import { mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { chromium, type Page } from '@playwright/test';

import { emptyBooks } from '../src/domain/records/tables';
import { stored } from '../test/storedRecords';
import { expectAccessible } from './support/axe';
import { editBooksFile, leaveApp, plantBooks, POOL_HEADER, readPool } from './support/pool';
import { expect, test } from './support/test';

async function plantGame(page: Page) {
  await plantBooks(page, {
    ...emptyBooks(),
    players: [
      stored('players', { id: 'a', name: 'Asha', archived: false }),
      stored('players', { id: 'b', archived: false }),
    ],
    games: [stored('games', { id: 'g' })],
  });
  await expectGameKept(page);
}

const expectGameKept = (page: Page) => expect(page.getByTestId('resume-game')).toBeVisible();

const press = (page: Page, name: string) => page.getByRole('button', { name }).click();

async function expectProblem(page: Page, problem: string, words: string) {
  await expect(page.getByTestId(`storage-${problem}`)).toContainText(words);
  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({ colorScheme });
    await expectAccessible(page);
  }
}

/** Sets the origin's quota in bytes, or with no size gives it back its usual one. */
async function quotaOf(page: Page, origin: string) {
  const session = await page.context().newCDPSession(page);
  return (quotaSize?: number) =>
    session.send('Storage.overrideQuotaForOrigin', { origin, quotaSize });
}

test.describe('a full quota', () => {
  test('keeps what was typed, and saving works once there is room', async ({ device, baseURL }) => {
    let page = await device.launch();
    await plantGame(page);
    // Before any write: a worker that has written has space reserved, which no quota takes back.
    const setQuota = await quotaOf(page, baseURL!);
    await setQuota(1);

    await page.getByTestId('open-players').click();
    await page.getByTestId('new-player-name').fill('Meena');
    await page.getByTestId('add-player').click();
    await expect(page.getByTestId('error')).toContainText('out of space');
    await expect(page.getByTestId('new-player-name')).toHaveValue('Meena');
    await expect(page.getByTestId('player-row')).toHaveCount(2);

    await setQuota();
    await page.getByTestId('add-player').click();
    await expect(page.getByTestId('player-row')).toHaveCount(3);
    await device.kill();
    page = await device.launch('/players');
    await expect(page.getByTestId('player-row')).toHaveCount(3);
  });

  for (const [when, quota] of [
    ['with no room at all', 1],
    ['with room for only some files', 12_000],
    ['with no room for the tables', 100_000],
  ] as const) {
    test(`on a first start ${when} says so, and Try again works`, async ({ device, baseURL }) => {
      const page = await device.launch('about:blank');
      const setQuota = await quotaOf(page, baseURL!);
      await setQuota(quota);
      await page.goto('/');
      await expectProblem(page, 'full', 'out of space');

      await setQuota();
      await press(page, 'Try again');
      await expect(page.getByTestId('to-collect')).toBeVisible();
    });
  }
});

test('books from a newer version are left untouched', async ({ page }) => {
  const USER_VERSION = POOL_HEADER + 60;
  const shiftVersion = (by: number) =>
    editBooksFile(page, (file) => {
      file.writeInt32BE(file.readInt32BE(USER_VERSION) + by, USER_VERSION);
      return file;
    });
  await plantGame(page);
  await leaveApp(page);
  await shiftVersion(1);
  const before = await readPool(page);

  await page.goto('/');
  await expectProblem(page, 'newer', 'Update the app');
  expect(await readPool(page)).toEqual(before);

  await shiftVersion(-1);
  await press(page, 'Try again');
  await expectGameKept(page);
});

for (const [damage, edit] of Object.entries({
  "in SQLite's header": (file: Buffer) => file.fill(7, POOL_HEADER, POOL_HEADER + 100),
  'by being cut short': (file: Buffer) => file.subarray(0, POOL_HEADER + 16_384),
  'from its first byte': (file: Buffer) => file.fill(7, 0, 600),
})) {
  test(`a file damaged ${damage} is kept, and new books can be begun`, async ({ device }) => {
    let page = await device.launch();
    await plantGame(page);
    await leaveApp(page);
    await editBooksFile(page, edit);
    const damaged = await readPool(page);

    await page.goto('/');
    await expectProblem(page, 'damaged', 'left as it is');
    expect(await readPool(page)).toEqual(damaged);

    await press(page, 'Restore a backup');
    await expectAccessible(page);
    await page.getByTestId('confirm').click();
    await expect(page).toHaveURL('/settings');
    await device.kill();

    page = await device.launch();
    await expect(page.getByTestId('welcome')).toBeVisible();
    expect(await readPool(page, 'damaged-')).toEqual(damaged);
  });
}

test('damage that only a screen meets gets the same offer', async ({ page }) => {
  await plantGame(page);
  await leaveApp(page);
  await editBooksFile(page, (file) =>
    Buffer.from(file.toString('latin1').replaceAll('{"dropPenalty"', '?"dropPenalty"'), 'latin1'),
  );
  await page.goto('/');
  await expect(page.getByText('Set the damaged file aside?')).toBeVisible();
  await page.getByTestId('confirm').click();
  await expect(page).toHaveURL('/settings');
  expect((await readPool(page, 'damaged-')).size).toBeGreaterThan(0);
});

test('a second tab says so, and takes over when the first is closed', async ({ page, context }) => {
  await plantGame(page);
  const second = await context.newPage();
  await second.goto('/');
  await expectProblem(second, 'blocked', 'Open in another tab');

  await page.close();
  await expectGameKept(second);
});

test('a tab that navigates away lets go, and waits its turn when it comes back', async ({
  launchOptions,
}) => {
  // Playwright turns off the cache in which a real browser keeps a page that was left.
  const browser = await chromium.launch({
    ...launchOptions,
    ignoreDefaultArgs: ['--disable-back-forward-cache'],
  });
  try {
    const context = await browser.newContext();
    const [first, second] = [await context.newPage(), await context.newPage()];
    await plantGame(first);
    await leaveApp(first);

    await second.goto('/');
    await expectGameKept(second);
    await first.evaluate(() => history.back());
    await expect(first.getByTestId('storage-blocked')).toBeVisible();
    await leaveApp(second);
    await expectGameKept(first);
  } finally {
    await browser.close();
  }
});

test('the books open after any number of hasty reloads', async ({ page }) => {
  await plantGame(page);
  for (let wait = 0; wait <= 300; wait += 25) {
    await page.goto('/', { waitUntil: 'commit' });
    await page.waitForTimeout(wait);
  }
  await expectGameKept(page);
});

test.describe('with no usable storage the app says so and offers no game', () => {
  test('when site data is blocked', async ({ launchOptions }, { outputDir }) => {
    const BLOCK = 2;
    mkdirSync(join(outputDir, 'Default'), { recursive: true });
    writeFileSync(
      join(outputDir, 'Default', 'Preferences'),
      JSON.stringify({ profile: { default_content_setting_values: { cookies: BLOCK } } }),
    );
    const context = await chromium.launchPersistentContext(outputDir, launchOptions);
    try {
      const page = await context.newPage();
      await page.goto('/new');
      await expect(page.getByTestId('storage-unavailable')).toContainText('Allow site data');
    } finally {
      await context.close();
    }
  });

  test('when the browser has no locks, as on plain HTTP', async ({ page }) => {
    await page.addInitScript(() => Reflect.deleteProperty(Navigator.prototype, 'locks'));
    await page.goto('/new');
    await expectProblem(page, 'unavailable', 'Allow site data');
  });

  test("when the worker is refused the browser's files", async ({ page, context }) => {
    await context.route('**/worker-*.js', async (route) => {
      const refuse = `navigator.storage.getDirectory = async () => { throw new DOMException('', 'SecurityError'); };`;
      const body = refuse + (await (await route.fetch()).text());
      await route.fulfill({ contentType: 'text/javascript', body });
    });
    await page.goto('/new');
    await expectProblem(page, 'unavailable', 'Allow site data');
  });
});
