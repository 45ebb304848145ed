import { readFileSync } from 'node:fs';

import { generateSeason } from '../src/domain/sample/season';
import { expectAccessible } from './support/axe';
import { at, tap } from './support/game';
import { plantBooks } from './support/pool';
import { buyPremium } from './support/premium';
import { expect, test } from './support/test';

test.use({ serviceWorkers: 'allow' });

test('check 10: Offline premium', async ({ page, context }) => {
  test.slow();
  await plantBooks(page, generateSeason({ seed: 1, games: 60, players: 6, endsAt: Date.now() }));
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
