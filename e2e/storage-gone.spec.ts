import type { Page } from '@playwright/test';

import { generateSeason } from '../src/domain/sample/season';
import { expectAccessible } from './support/axe';
import { auditedBook, chooseBackup } from './support/book';
import { newBook } from './support/books';
import { at, expectSeats, newGame, playRounds, tap, typeScores } from './support/game';
import { plantBook, readSqliteFile, stopPolling } from './support/pool';
import { expect, test } from './support/test';

const PAGE_CACHE_BYTES = 2_048_000;
const largeBook = () => generateSeason({ seed: 4, games: 400, players: 5, endsAt: 1e12 });

async function clearSiteData(page: Page) {
  const session = await page.context().newCDPSession(page);
  const { origin } = new URL(page.url());
  await session.send('Storage.clearDataForOrigin', { origin, storageTypes: 'all' });
}

/** Does as the notice says, and gives the book that results. */
async function exportAndRestore(page: Page) {
  const download = page.waitForEvent('download');
  await at(page, 'storage-gone').getByRole('button', { name: 'Export a backup' }).click();
  const file = await (await download).path();
  await expect(at(page, 'storage-gone')).toContainText('Check that the file was saved');

  await page.context().setOffline(false);
  await page.goto('/settings');
  const chooser = page.waitForEvent('filechooser');
  await tap(page, 'backup-import');
  await (await chooser).setFiles(file);
  await tap(page, 'confirm');
  await expect(page.getByText('Backup restored')).toBeVisible({ timeout: 60_000 });
  return auditedBook(page);
}

// `page` is a private window, whose open handles cannot read an erased file.
test('a large book is exported whole once it is erased, with no network', async ({ page }) => {
  await plantBook(page, largeBook());
  await newGame(page);
  await playRounds(page, [0, 12, 13], [21, 0, 23]);
  expect((await readSqliteFile(page)).length).toBeGreaterThan(PAGE_CACHE_BYTES);
  const saved = await auditedBook(page);

  await page.context().setOffline(true);
  await clearSiteData(page);
  await expect(at(page, 'storage-gone')).toContainText('nothing more can be saved');
  expect(await exportAndRestore(page)).toEqual(saved);
});

test('a save finds the loss by itself, and is not acknowledged', async ({ device }) => {
  const page = await device.launch();
  // With no spare copy, the export reads the erased file, as it does for the largest books.
  await stopPolling(page);
  await plantBook(page, largeBook());
  await tap(page, 'open-players');
  await at(page, 'new-player-name').fill('Zoya');
  const saved = await auditedBook(page);

  await clearSiteData(page);
  // Not a real tap: a write in the background, as of premium's status, may have raised the notice.
  await at(page, 'add-player').dispatchEvent('click');
  await expect(at(page, 'error')).toContainText('Not saved: this site’s data was cleared');
  const players = expect.arrayContaining([...saved.players]);
  expect(await exportAndRestore(page)).toEqual({ ...saved, players });
});

test('the notice can be put off to read the scores, and a save brings it back', async ({
  page,
}) => {
  await newGame(page);
  await playRounds(page, [0, 12, 13]);
  await tap(page, 'add-round');
  await typeScores(page, [21, 0, 23]);
  await clearSiteData(page);
  await at(page, 'storage-gone').waitFor();
  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({ colorScheme });
    await expectAccessible(page);
  }

  await tap(page, 'cancel', 'save-round');
  await expect(at(page, 'error')).toContainText('Not saved');
  await exportAndRestore(page);
  await page.goto('/');
  await tap(page, 'resume-game');
  await expectSeats(page, 'total', [0, 12, 13]);
});

test('what is exported is the book as an import left it', async ({ page }) => {
  const season = generateSeason({ seed: 3, games: 12, players: 5, endsAt: 1e12 });
  await newGame(page);
  await playRounds(page, [0, 12, 13]);
  await tap(page, 'back', 'open-settings');
  await chooseBackup(page, season);
  await tap(page, 'confirm');
  await expect(page.getByText('Backup restored')).toBeVisible();
  expect(await auditedBook(page)).toEqual(season);

  // An imported book is a new file, whose spare copy is taken a second after it opens.
  await page.waitForTimeout(2000);
  await clearSiteData(page);
  expect(await exportAndRestore(page)).toEqual(season);
});

test('the open book cannot be left for another, and is exported without it', async ({ device }) => {
  const page = await device.launch();
  await newBook(page, 'Trip');
  await newGame(page);
  await playRounds(page, [0, 12, 13]);
  await tap(page, 'back', 'switch-book');
  const saved = await auditedBook(page);

  await clearSiteData(page);
  await tap(page, 'cancel');
  await at(page, 'book').first().click();
  await expect(at(page, 'storage-gone')).toContainText('It holds only Trip');
  expect(await exportAndRestore(page)).toEqual(saved);
});
