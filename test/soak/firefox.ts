// Playwright drives only a Firefox of its own making, so Puppeteer drives the installed one.
import { mkdtempSync, readdirSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { expect } from '@playwright/test';
import { launch, type Page } from 'puppeteer-core';

import { serve } from '../../bin/serve';
import { findFirefox } from '../../scripts/browser';
import { buildWebIfChanged } from '../../scripts/web-build';

const eventually = (read, message) => expect.poll(read, { message, timeout: 30_000 });

function launchFirefox(downloads: string) {
  const executablePath = findFirefox();
  if (!executablePath) throw new Error('No Firefox was found. Install it, or set FIREFOX_PATH.');
  return launch({
    browser: 'firefox',
    executablePath,
    defaultViewport: { width: 360, height: 640 },
    // With the first two preferences, this keeps Firefox itself off the network.
    env: { ...process.env, MOZ_REMOTE_SETTINGS_DEVTOOLS: '1' },
    extraPrefsFirefox: {
      'network.dns.disabled': true,
      'services.settings.server': 'data:,#remote-settings-dummy/v1',
      'browser.download.folderList': 2,
      'browser.download.dir': downloads,
    },
  });
}

/** Waits until a finger could reach it: no sheet, other screen or guard against a double tap. */
async function reach(page: Page, testID: string) {
  const inReach = (id) =>
    [...document.querySelectorAll(`[data-testid="${id}"]`)].find((element) => {
      element.scrollIntoView({ block: 'nearest' });
      const { x, y, width, height } = element.getBoundingClientRect();
      return element.contains(document.elementFromPoint(x + width / 2, y + height / 2));
    });
  return page.waitForFunction(inReach, { polling: 50 }, testID).catch(async () => {
    throw new Error(`No ${testID} came in reach. The page says:\n${await pageText(page)}`);
  });
}

const pageText = (page: Page) => page.evaluate(() => document.body.innerText);

async function tap(page: Page, ...testIDs: string[]) {
  for (const testID of testIDs) await (await reach(page, testID)).click();
}

async function type(page: Page, testID: string, text: string) {
  await (await reach(page, testID)).click({ count: 3 });
  await page.keyboard.type(text);
}

async function expectFigures(page: Page, figures: Record<string, string>) {
  for (const [testID, text] of Object.entries(figures)) {
    const read = async () => (await reach(page, testID)).evaluate((element) => element.textContent);
    await eventually(read, testID).toBe(text);
  }
}

const rupees = (amount: number) => `₹${amount.toLocaleString('en-IN')}`;

/** Points at ₹1, with a reload half way. Asha wins every round. Gives what the others lost. */
async function playGame(page: Page, seed: number, rounds: number) {
  await tap(page, 'new-game', 'type-points');
  for (const [seat, name] of ['Asha', 'Bala', 'Chitra'].entries()) {
    await type(page, 'player-name', `${name}\n`);
    await reach(page, `seat-${seat}`);
  }
  await type(page, 'point-value', '1');
  await tap(page, 'start-game');

  const totals = [0, 0, 0];
  for (let round = 0; round < rounds; round += 1) {
    await tap(page, 'add-round', 'win-0');
    for (const seat of [1, 2]) {
      const score = 2 + ((seed + 17 * round + 31 * seat) % 79);
      await tap(page, `score-${seat}`, ...[...String(score)].map((digit) => `key-${digit}`));
      totals[seat] += score;
    }
    await tap(page, 'save-round');
    const figures = Object.fromEntries(totals.map((total, seat) => [`total-${seat}`, `${total}`]));
    await expectFigures(page, figures);
    if (round === Math.floor((rounds - 1) / 2)) {
      await page.reload();
      await expectFigures(page, figures);
    }
  }
  await tap(page, 'end-game', 'confirm', 'confirm-settlement');
  await reach(page, 'rematch');
  return totals.slice(1);
}

async function expectSettled(page: Page, site: string, [bala, chitra]: number[]) {
  await page.goto(site);
  await expectFigures(page, { 'to-collect': rupees(bala + chitra) });
  await tap(page, 'recent-game');
  await expectFigures(page, {
    'net-0': `+${rupees(bala + chitra)}`,
    'net-1': `−${rupees(bala)}`,
    'net-2': `−${rupees(chitra)}`,
  });
}

async function exportBackup(page: Page, downloads: string) {
  await tap(page, 'backup-export');
  // Firefox holds the name with an empty file until the download is whole.
  const saved = () =>
    readdirSync(downloads)
      .map((name) => join(downloads, name))
      .find((file) => file.endsWith('.zip') && statSync(file, { throwIfNoEntry: false })?.size);
  await eventually(saved, 'the downloaded backup').toBeDefined();
  return saved();
}

async function importBackup(page: Page, file: string) {
  // Swallows the click that opens the system's picker, which nobody could answer.
  await page.evaluate('void (HTMLInputElement.prototype.dispatchEvent = () => true)');
  await tap(page, 'backup-import');
  await (await page.waitForSelector('input[type=file]')).uploadFile(file);
  await tap(page, 'confirm');
  await eventually(() => pageText(page), 'the import').toContain('Backup restored');
}

/** One game, a reload, and a backup that is carried to a second site, whose storage is empty. */
export async function soakFirefox(seed: number, rounds: number) {
  await buildWebIfChanged();
  const downloads = mkdtempSync(join(tmpdir(), 'rummy-firefox-'));
  const servers = [await serve('dist', 0), await serve('dist', 0)];
  const [first, second] = servers.map((server) => `http://127.0.0.1:${server.address().port}`);
  let browser;
  try {
    browser = await launchFirefox(downloads);
    const page = await browser.newPage();
    const errors = [];
    page.on('pageerror', (error) => errors.push(error));

    await page.goto(first);
    const losses = await playGame(page, seed, rounds);
    await expectSettled(page, first, losses);
    await page.goto(`${first}/settings`);
    const backup = await exportBackup(page, downloads);
    await page.goto(`${second}/settings`);
    await importBackup(page, backup);
    await expectSettled(page, second, losses);

    expect(errors, 'uncaught errors in the page').toEqual([]);
    console.log(`${await browser.version()}: ${rounds} rounds, a reload and a backup`);
  } catch (error) {
    throw new Error(`--seed ${seed} --firefox-rounds ${rounds} met a fault.\n${error.message}`);
  } finally {
    await browser?.close();
    for (const server of servers) server.close();
    rmSync(downloads, { recursive: true });
  }
}
