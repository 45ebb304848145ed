import { themes } from '../src/ui/theme';
import { Host } from './support/host';
import { test as base, expect } from './support/test';

const test = base.extend<{ host: Host }>({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this
  host: async ({}, provide) => {
    const host = new Host();
    await host.start();
    await provide(host);
    host.stop();
  },
});

test.use({ serviceWorkers: 'allow' });

const expectStored = (page) =>
  expect
    .poll(() => page.evaluate(() => navigator.serviceWorker.controller?.state), { timeout: 60_000 })
    .toBe('activated');

const unreachable = (page, paths) =>
  page.evaluate(async (all) => {
    const found = await Promise.all(all.map((path) => fetch(path).catch(() => undefined)));
    return all.filter((_path, index) => !found[index]?.ok);
  }, paths);

async function startGame(page) {
  for (const name of ['Asha', 'Ravi']) {
    await page.getByTestId('player-name').fill(name);
    await page.getByTestId('player-name').press('Enter');
    await expect(page.getByTestId('player-name')).toHaveValue('');
  }
  await page.getByTestId('buy-in').fill('100');
  await page.getByTestId('start-game').click();
  await page.getByTestId('add-round').click();
  await page.getByTestId('win-0').click();
}

async function finishRound(page) {
  await page.getByTestId('drop-1').click();
  await page.getByTestId('save-round').click();
  await expect(page.getByTestId('total-1')).toHaveText('20');
}

test('after one visit to Home, a new browser process plays a game with the host gone', async ({
  device,
  host,
}) => {
  const parts = host.parts();
  await expectStored(await device.launch(host.url));
  await device.quit();
  host.stop();

  const page = await device.launch(`${host.url}/new`);
  expect(parts.join()).toMatch(/\.wasm\b/);
  expect(await unreachable(page, parts)).toEqual([]);
  await startGame(page);
  await finishRound(page);
  await page.reload();
  await expect(page.getByTestId('total-1')).toHaveText('20');
});

test('an update leaves a running game alone, and arrives with the next start', async ({
  context,
  page,
  host,
}) => {
  const oldParts = host.parts();
  const cacheCount = (tab) => tab.evaluate(async () => (await caches.keys()).length);
  await page.goto(`${host.url}/new`);
  await expectStored(page);
  await startGame(page);

  await host.release();
  await page.evaluate(() => {
    const replaced = new Promise((resolve) =>
      navigator.serviceWorker.addEventListener('controllerchange', resolve),
    );
    document.dispatchEvent(new Event('visibilitychange'));
    return replaced.then(() => undefined);
  });
  await expectStored(page);

  // Another tab gets the new build, and must not take the old one away from the game.
  const second = await context.newPage();
  await second.goto(host.url);
  await expect(second.locator('html')).toHaveAttribute('data-release', 'next');
  await second.close();

  await finishRound(page);
  expect(await unreachable(page, oldParts)).toEqual([]);
  await expect(page.locator('html')).not.toHaveAttribute('data-release');

  const game = page.url();
  await page.close();
  const next = await context.newPage();
  await next.goto(game);
  await expect(next.locator('html')).toHaveAttribute('data-release', 'next');
  await expect(next.getByTestId('total-1')).toHaveText('20');
  await expect.poll(() => cacheCount(next)).toBe(1);
});

test.describe('a half-uploaded build', () => {
  test.beforeEach(({ host }) => void (host.isCareless = true));

  /** Has the browser fetch sw.js, and gives the state in which the new worker ends. */
  const install = (page) =>
    page.evaluate(async () => {
      const registration = await navigator.serviceWorker.register('/sw.js');
      const worker = registration.installing ?? (await registration.update()).installing;
      while (!/activated|redundant/.test(worker.state)) {
        await new Promise((resolve) => worker.addEventListener('statechange', resolve));
      }
      return worker.state;
    });

  for (const [fault, holdBack] of Object.entries({
    'a script missing': (host) => host.holdBack(/laterScreens-/),
    'half of a script': (host) => host.holdBack(/worker-/, (whole) => whole.subarray(0, 9999)),
    'the old page': (host) =>
      host.holdBack(/index\.html$/, (whole) => String(whole).replaceAll('-next-', '-')),
  })) {
    test(`with ${fault} leaves the working version, and installs once it is whole`, async ({
      device,
      host,
    }) => {
      const page = await device.launch(`${host.url}/new`);
      await expectStored(page);
      await host.release();
      const finishUpload = holdBack(host);

      expect(await install(page)).toBe('redundant');
      await page.reload();
      await expect(page.getByTestId('start-game')).toBeVisible();
      await expect(page.locator('html')).not.toHaveAttribute('data-release');

      const replaced = await page.evaluateHandle(() => ({
        done: new Promise((resolve) => (navigator.serviceWorker.oncontrollerchange = resolve)),
      }));
      finishUpload();
      await replaced.evaluate(async ({ done }) => {
        // Again and again, since the browser's own attempt may still be under way.
        setInterval(() => document.dispatchEvent(new Event('visibilitychange')), 500);
        await done;
      });
      await expectStored(page);
      host.stop();
      await page.reload();
      await expect(page.getByTestId('start-game')).toBeVisible();
      await expect(page.locator('html')).toHaveAttribute('data-release', 'next');
    });
  }

  test('that a first visit meets is waited for, and the app then starts', async ({
    page,
    host,
    pageErrors,
  }) => {
    const finishUpload = host.holdBack(/__expo-metro-runtime-/);
    await page.goto(host.url);
    await expect(page.getByRole('alert')).toContainText('did not load in full');
    expect(String(pageErrors.splice(0))).toContain("Unexpected token '<'");

    finishUpload();
    await expect(page.getByTestId('welcome')).toBeVisible({ timeout: 60_000 });
    await expect(page.getByText('did not load in full')).toBeHidden();
  });

  test('is not stored by a first visit until it is whole', async ({ page, host }) => {
    const finishUpload = host.holdBack(/csv-/);
    await page.goto(host.url);
    expect(await install(page)).toBe('redundant');
    // Past the app's own first attempt.
    await page.waitForTimeout(2000);
    expect(await install(page)).toBe('redundant');

    finishUpload();
    await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
    await expectStored(page);
  });
});

test('a first visit can be to any address, on a host with no rewrite rule', async ({
  page,
  host,
}) => {
  await page.goto(`${host.url}/new`);
  await expect(page.getByTestId('start-game')).toBeVisible();
});

test('the browser offers to install it', async ({ device }) => {
  const page = await device.launch();
  const session = await page.context().newCDPSession(page);
  expect((await session.send('Page.getAppManifest')).errors).toEqual([]);
  expect(await session.send('Page.getInstallabilityErrors')).toEqual({ installabilityErrors: [] });
});

test('it asks for persistent storage', async ({ page }) => {
  await page.addInitScript(() => {
    navigator.storage.persist = async () => {
      document.documentElement.dataset.asked = 'yes';
      return false;
    };
  });
  await page.goto('/');
  await expect(page.locator('html')).toHaveAttribute('data-asked', 'yes');
});

test.describe('before the app has loaded', () => {
  test.use({ serviceWorkers: 'block' });

  for (const [system, choice, theme] of [
    ['light', 'system', 'light'],
    ['dark', 'system', 'dark'],
    ['light', 'dark', 'dark'],
    ['dark', 'light', 'light'],
  ] as const) {
    test(`the page is ${theme} on a ${system} system with the ${choice} theme`, async ({
      page,
    }) => {
      await page.emulateMedia({ colorScheme: system });
      await page.addInitScript(
        (saved) => localStorage.setItem('rummy-ledger-theme', saved),
        choice,
      );
      await page.route('**/*.js', (route) => route.abort());
      await page.goto('/');
      const [red, green, blue] = Buffer.from(themes[theme].colors.background.slice(1), 'hex');
      await expect(page.locator('html')).toHaveCSS(
        'background-color',
        `rgb(${red}, ${green}, ${blue})`,
      );
    });
  }
});
