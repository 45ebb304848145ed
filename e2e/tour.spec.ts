import { expectAccessible } from './support/axe';
import { at, tap } from './support/game';
import { expect, test } from './support/test';
import { plantTour, TOUR, visit } from './support/tour';

const SCOREBOARD = TOUR.find(({ testID }) => testID.startsWith('cell'));

test('every screen opens at its address, passes axe in light, fits 320 px and leads back Home', async ({
  page,
}) => {
  test.slow();
  await page.setViewportSize({ width: 320, height: 568 });
  await plantTour(page);
  for (const stop of TOUR) {
    await test.step(stop.address, async () => {
      await visit(page, stop);
      await expect(page).toHaveURL(stop.address);
      await expectAccessible(page);
      const overflow = await page
        .getByRole('main')
        .evaluate((main) => main.scrollWidth - main.clientWidth);
      expect(overflow).toBe(0);
      while (await at(page, 'back').isVisible()) await at(page, 'back').press('Enter');
      await expect(at(page, 'to-collect')).toBeVisible();
    });
  }
});

test('an address whose record has gone says so', async ({ page }) => {
  for (const address of [
    'game/x',
    'game/x/round',
    'game/x/round/0',
    'game/x/settlement',
    'night/x',
    'players/x',
    'history/x',
  ]) {
    await page.goto(`/${address}`);
    await expect(page.getByRole('heading', { name: /is not here/ })).toBeVisible();
  }
});

for (const colorScheme of ['light', 'dark']) {
  test(`the Scoreboard’s sheets pass axe in ${colorScheme}`, async ({ page }) => {
    await page.emulateMedia({ colorScheme });
    await plantTour(page);
    await visit(page, SCOREBOARD);
    for (const taps of [
      'reentry',
      'undo',
      'end-game',
      'menu',
      'menu join',
      'menu leave',
      'menu seats',
      'menu stake',
      'menu discard-game',
    ]) {
      await tap(page, ...taps.split(' '));
      await expect(page.getByRole('dialog')).toBeVisible();
      await expectAccessible(page);
      await page.keyboard.press('Escape');
      await expect(page.getByRole('dialog')).toHaveCount(0);
    }
  });
}

test('a screen reader gets each cell with its round and player, and the keyboard keeps its place', async ({
  page,
}) => {
  await plantTour(page);
  await visit(page, SCOREBOARD);
  await expect(page.getByRole('button', { name: 'Round 1, Asha: 80 full' })).toBeVisible();
  await expect(page.getByRole('group', { name: 'Kiran, dealer' })).toBeVisible();
  await expect(page.getByRole('group', { name: 'Asha: total 204. Out' })).toBeVisible();

  await at(page, 'end-game').focus();
  await page.keyboard.press('Tab');
  await page.keyboard.press('Enter');
  await expect(at(page, 'score-1')).toBeFocused();
  await page.keyboard.type('wddd\n');
  await expect(at(page, 'cell-5-1')).toHaveText('0');
  await expect(at(page, 'add-round')).toBeFocused();
});
