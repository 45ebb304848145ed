import type { Page } from '@playwright/test';

import { expectAccessible } from './support/axe';
import { plantTour, TOUR, visit } from './support/tour';
import { expect, test } from './support/test';

const PAPER = { light: 'rgb(245, 239, 226)', dark: 'rgb(14, 22, 19)' };
const INK = { light: 'rgb(27, 38, 32)', dark: 'rgb(241, 236, 223)' };

async function expectTheme(page: Page, theme: 'light' | 'dark') {
  await expect(page.getByRole('main')).toHaveCSS('background-color', PAPER[theme]);
  await expect(page.getByRole('heading', { level: 1 })).toHaveCSS('color', INK[theme]);
  await expect(page.locator('html')).toHaveCSS('background-color', PAPER[theme]);
}

test('check 11: Theme', { tag: '@phone-libraries' }, async ({ device }) => {
  test.slow();
  let page = await device.launch();
  await plantTour(page);
  await page.getByTestId('open-settings').click();
  await page.getByTestId('theme-light').click();
  await expectTheme(page, 'light');
  await page.getByTestId('theme-dark').click();
  await expectTheme(page, 'dark');

  // Home was drawn in light, beneath Settings. Icons take their colour apart from the stylesheets.
  await page.getByRole('button', { name: 'Back', exact: true }).click();
  await expect(page.getByTestId('open-settings').locator('svg')).toHaveCSS('stroke', INK.dark);
  await expectTheme(page, 'dark');
  await expectAccessible(page);

  await device.kill();
  page = await device.launch();
  for (const stop of TOUR) {
    await test.step(stop.address, async () => {
      await visit(page, stop);
      await expectTheme(page, 'dark');
      await expectAccessible(page);
    });
  }
});

test('the system theme is followed until another is chosen', async ({ page }) => {
  await page.goto('/settings');
  await expectTheme(page, 'light');
  await page.emulateMedia({ colorScheme: 'dark' });
  await expectTheme(page, 'dark');
  await page.getByTestId('theme-light').click();
  await expectTheme(page, 'light');
});

test('a chosen theme colours the page before the app has loaded', async ({ page }) => {
  await page.goto('/settings');
  await page.getByTestId('theme-dark').click();
  await expectTheme(page, 'dark');
  await page.route(/\.js$/, (route) => route.abort());
  await page.reload();
  await expect(page.locator('html')).toHaveCSS('background-color', PAPER.dark);
});
