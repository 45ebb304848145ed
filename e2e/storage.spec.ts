import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { chromium, type Page } from '@playwright/test';

import { emptyBook } from '../src/domain/records/collections';
import { generateSeason } from '../src/domain/sample/season';
import { readBackup } from '../test/backups';
import { valueOf } from '../test/play';
import { stored } from '../test/storedRecords';
import { expectAccessible } from './support/axe';
import { auditedBook, chooseBackup } from './support/book';
import { at, expectSeats, newGame, playRounds, tap, typeScores } from './support/game';
import {
  editBookFile,
  leaveApp,
  plantBook,
  POOL_HEADER,
  prefixWorker,
  readPool,
} from './support/pool';
import { expect, test } from './support/test';

const SEASON = generateSeason({ seed: 3, games: 12, players: 5, endsAt: 1e12 });

async function plantGame(page: Page) {
  await plantBook(page, {
    ...emptyBook(),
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

  test('in mid-game keeps the scores in the form, and the round is saved once', async ({
    device,
    baseURL,
  }) => {
    let page = await device.launch();
    await newGame(page);
    await playRounds(page, [0, 12, 13], [21, 0, 23]);
    await expect(page).not.toHaveURL(/\/round$/);
    const setQuota = await quotaOf(page, baseURL!);
    await setQuota(1);
    // A new page has a new worker, with no space reserved.
    await page.reload();
    await expectSeats(page, 'total', [21, 12, 36]);
    const saved = await auditedBook(page);

    await tap(page, 'add-round');
    await typeScores(page, [31, 32, 0]);
    for (const attempt of ['first', 'second']) {
      await tap(page, 'save-round');
      await expect(at(page, 'error'), attempt).toContainText(
        'Not saved: this device is out of space',
      );
    }
    for (const [seat, score] of ['31', '32', '0'].entries()) {
      await expect(at(page, `score-${seat}`)).toHaveValue(score);
    }
    await expectAccessible(page);
    expect(await auditedBook(page)).toEqual(saved);

    await setQuota();
    await tap(page, 'save-round');
    await expect(at(page, 'save-round')).toBeHidden();
    await expectSeats(page, 'total', [52, 44, 36]);
    await device.kill();
    page = await device.launch();
    await tap(page, 'resume-game');
    await expectSeats(page, 'total', [52, 44, 36]);
    expect((await auditedBook(page)).rounds).toHaveLength(3);
  });

  test('halfway through an import leaves the book as it was', async ({ device, baseURL }) => {
    // Chromium reserves 1 MB for each file that is written: here the list of books, its journal
    // and the new book. That leaves too little for the last to grow.
    const ROOM = 3_000_000;
    const larger = generateSeason({ seed: 4, games: 400, players: 5, endsAt: 1e12 });
    let page = await device.launch();
    await plantBook(page, SEASON);
    await tap(page, 'open-settings');
    const { usage } = await page.evaluate(() => navigator.storage.estimate());
    await (
      await quotaOf(page, baseURL!)
    )(usage! + ROOM);
    await chooseBackup(page, larger);
    await expect(at(page, 'error')).toContainText('out of space');
    await device.kill();

    page = await device.launch();
    await at(page, 'to-collect').waitFor();
    expect(await auditedBook(page)).toEqual(SEASON);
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

test('a book from a newer version is left untouched', async ({ page }) => {
  const USER_VERSION = POOL_HEADER + 60;
  const shiftVersion = (by: number) =>
    editBookFile(page, (file) => {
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
  test(`a file damaged ${damage} is kept, and a new book can be begun`, async ({ device }) => {
    let page = await device.launch();
    await plantGame(page);
    await leaveApp(page);
    await editBookFile(page, edit);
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

test('a damaged book is restored from a backup, and the damaged file outlasts that', async ({
  device,
}) => {
  let page = await device.launch();
  await plantBook(page, SEASON);
  const toCollect = await at(page, 'to-collect').innerText();
  await leaveApp(page);
  await editBookFile(page, (file) => file.fill(7, POOL_HEADER + 100));
  const damaged = await readPool(page);

  await page.goto('/');
  await press(page, 'Restore a backup');
  await tap(page, 'confirm');
  await chooseBackup(page, SEASON);
  await tap(page, 'confirm');
  await expect(page.getByText('Backup restored')).toBeVisible();
  await device.kill();

  page = await device.launch();
  await expect(at(page, 'to-collect')).toHaveText(toCollect);
  expect(await auditedBook(page)).toEqual(SEASON);
  expect(await readPool(page, 'damaged-')).toEqual(damaged);
});

test.describe('a screen that crashes', () => {
  test.beforeEach(async ({ page }) => {
    await plantBook(page, SEASON);
    await at(page, 'to-collect').waitFor();
    // A screen whose code does not arrive throws as it renders.
    await page.route('**/laterScreens-*.js', (route) => route.abort());
    await page.goto('/players');
    await expect(at(page, 'crash')).toContainText('still there');
  });

  test('offers a backup of the whole book, and the way Home', async ({ page }) => {
    await expectAccessible(page);

    const download = page.waitForEvent('download');
    await press(page, 'Export a backup');
    const file = new Uint8Array(readFileSync(await (await download).path()));
    expect(valueOf(await readBackup(file, () => undefined)).book).toEqual(SEASON);

    await press(page, 'Go to Home');
    await expect(at(page, 'to-collect')).toBeVisible();
  });

  test('shows itself on Try again, once the cause is gone', async ({ page }) => {
    await page.unrouteAll();
    await press(page, 'Try again');
    await expect(at(page, 'player-row')).toHaveCount(5);
  });
});

for (const [part, address] of Object.entries({
  worker: '**/worker-*.js',
  WebAssembly: '**/*.wasm',
})) {
  for (const [how, answer] of Object.entries({
    'cannot be fetched': (route) => route.abort(),
    "is answered with a host's page": (route) =>
      route.fulfill({ contentType: 'text/html', body: '<p>' }),
  })) {
    test(`when SQLite's ${part} ${how} the app says so, and Try again works`, async ({
      page,
      context,
    }) => {
      await plantGame(page);
      await context.route(address, answer);
      await page.goto('/');
      await expectProblem(page, 'failed', 'check the connection');
      await press(page, 'Try again');
      await expect(at(page, 'error')).toContainText('same result');

      await context.unroute(address);
      await press(page, 'Try again');
      await expectGameKept(page);
    });
  }
}

test('damage that only a screen meets gets the same offer', async ({ page }) => {
  await plantGame(page);
  await leaveApp(page);
  await editBookFile(page, (file) =>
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

test('the book opens after any number of hasty reloads', async ({ page }) => {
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

  test("when the worker is refused the browser's files", async ({ page }) => {
    await prefixWorker(
      page,
      `navigator.storage.getDirectory = async () => { throw new DOMException('', 'SecurityError'); }`,
    );
    await page.goto('/new');
    await expectProblem(page, 'unavailable', 'Allow site data');
  });
});
