import { readFileSync } from 'node:fs';

import { generateSeason } from '../src/domain/sample/season';
import { expectAccessible } from './support/axe';
import { at, tap } from './support/game';
import { plantBook } from './support/pool';
import { buyPremium } from './support/premium';
import { expect, test } from './support/test';

test.describe(() => {
  test.use({ serviceWorkers: 'allow' });

  test('check 10: Offline premium', async ({ page, context }) => {
    test.slow();
    await plantBook(page, generateSeason({ seed: 1, games: 60, players: 6, endsAt: Date.now() }));
    await page.goto('/stats');
    await expect(at(page, 'standing')).toHaveCount(6);
    await at(page, 'locked').first().click();
    await buyPremium(page);
    await page.waitForFunction(() => navigator.serviceWorker.controller?.state === 'activated');

    await context.setOffline(true);
    await page.goto('/stats');
    await expect(
      at(page, 'trend-chart').locator('svg path[stroke-width="2.5"]').first(),
    ).toBeVisible();
    await expectAccessible(page);
    const download = page.waitForEvent('download');
    await tap(page, 'share-picture', 'confirm');
    expect(readFileSync(await (await download).path(), 'latin1')).toMatch(/^\x89PNG/);
  });
});

for (const colorScheme of ['light', 'dark'] as const) {
  test(`axe finds nothing on Stats and its sheets in ${colorScheme}`, async ({ page }) => {
    await page.emulateMedia({ colorScheme });
    await plantBook(page, generateSeason({ seed: 1, games: 60, players: 16, endsAt: Date.now() }));
    await page.goto('/stats');
    await tap(page, 'show-all');
    await expect(at(page, 'standing')).toHaveCount(16);
    await expectAccessible(page);
    await buyPremium(page);
    await page.goto('/stats');
    for (const [opener, shown] of [
      ['standing', 'rival'],
      ['sort', 'sort-wins'],
      ['share-picture', 'picture'],
    ]) {
      await at(page, opener).first().press('Enter');
      await expect(at(page, shown).first()).toBeVisible();
      await expectAccessible(page);
      await page.keyboard.press('Escape');
      await expect(at(page, 'close-sheet')).toHaveCount(0);
    }
  });
}
