import { expectAccessible } from './support/axe';
import { buyPremium } from './support/premium';
import { expect, test } from './support/test';

const banner = (page) => page.getByTestId('house-banner');
const status = (page) => page.getByTestId('premium-status');

test('the banner leads to the Paywall, and a subscriber never glimpses it again', async ({
  page,
}) => {
  await page.goto('/');
  await banner(page).click();
  await expect(page.getByText('Simulated purchase. Nothing is charged.')).toBeInViewport();
  await expect(page.getByText(/Subscriptions in your phone’s app store/)).toBeVisible();
  await buyPremium(page);
  await page.getByTestId('paywall-done').click();
  await expect(page.getByTestId('new-game')).toBeVisible();
  await expect(banner(page)).toHaveCount(0);

  await page.addInitScript(() => {
    window.sawBanner = false;
    new MutationObserver(() => {
      window.sawBanner ||= document.querySelector('[data-testid=house-banner]') !== null;
    }).observe(document, { childList: true, subtree: true });
  });
  await page.reload();
  await page.getByTestId('open-settings').click();
  await expect(status(page)).toContainText('Active until');
  expect(await page.evaluate(() => window.sawBanner)).toBe(false);

  await status(page).click();
  await page.getByTestId('simulate-refund').click();
  await expect(page.getByTestId('buy')).toBeVisible();
  await page.goto('/');
  await expect(banner(page)).toBeVisible();
  expect(await page.evaluate(() => window.sawBanner)).toBe(true);
});

test('Restore brings back a purchase that the app has forgotten', async ({ page }) => {
  await buyPremium(page);
  const until = await page.getByTestId('premium-until').textContent();
  await page.getByTestId('simulate-forget').click();
  await expect(page.getByTestId('buy')).toBeVisible();
  await page.reload();
  await page.getByTestId('restore').click();
  await expect(page.getByTestId('premium-until')).toHaveText(until);
});

test('a cancelled or refused purchase gives a toast and changes nothing', async ({ page }) => {
  await page.goto('/premium');
  for (const [result, toast] of [
    ['cancel', 'You were not charged'],
    ['error', 'did not go through'],
  ]) {
    await page.getByTestId(`simulate-${result}`).click();
    await page.getByTestId('buy').click();
    await expect(page.getByText(toast)).toBeVisible();
  }
  await page.goto('/settings');
  await expect(status(page)).toContainText('Free');
});

test('plans are unavailable offline, and come back with the network', async ({ page, context }) => {
  const screens = page.waitForResponse(/laterScreens/);
  await page.goto('/');
  await (await screens).finished();
  await context.setOffline(true);
  await banner(page).click();
  await expect(page.getByText('Plans unavailable offline')).toBeVisible();
  await expectAccessible(page);
  await context.setOffline(false);
  await expect(page.getByTestId('plan-year')).toBeVisible();
});

test('Home needs no billing code, and a Paywall kept waiting offers to try again', async ({
  page,
}) => {
  let release;
  const released = new Promise((resolve) => (release = resolve));
  await page.route(/premium-.*\.js/, (route) => released.then(() => route.continue()));
  await page.clock.install();
  await page.goto('/');
  await banner(page).click();
  await expect(page.getByLabel('Loading plans')).toBeVisible();
  await page.clock.fastForward(10_000);
  await expect(page.getByText('This is taking too long')).toBeVisible();
  release();
  await page.getByRole('button', { name: 'Try again' }).click();
  await expect(page.getByTestId('plan-year')).toBeVisible();
});

test.describe('with the network off', () => {
  test.use({ serviceWorkers: 'allow' });

  test('premium lasts three days past its end, and no longer', async ({ page, context }) => {
    await page.clock.setFixedTime('2027-03-10T12:00:00+05:30');
    await buyPremium(page, 'month');
    await expect
      .poll(() => page.evaluate(() => navigator.serviceWorker.controller?.state), {
        timeout: 60_000,
      })
      .toBe('activated');
    await context.setOffline(true);

    for (const [time, words] of [
      ['2027-04-10T12:00:00.000', 'Active until 10 Apr 2027'],
      ['2027-04-13T12:00:00.000', 'Go online by 13 Apr 2027'],
      ['2027-04-13T12:00:00.001', 'Free'],
    ]) {
      await page.clock.setFixedTime(`${time}+05:30`);
      await page.goto('/settings');
      await expect(status(page)).toContainText(words);
    }
  });
});

for (const colorScheme of ['light', 'dark'] as const) {
  test(`axe finds nothing on the Paywall and its pages in ${colorScheme}`, async ({ page }) => {
    await page.emulateMedia({ colorScheme });
    await page.goto('/');
    await expect(banner(page)).toBeVisible();
    await expectAccessible(page);
    await banner(page).click();
    await expect(page.getByTestId('buy')).toBeEnabled();
    await expectAccessible(page);
    for (const name of ['Terms of use', 'Privacy policy']) {
      await page.getByRole('button', { name }).click();
      await expect(page.getByRole('heading', { name })).toBeVisible();
      await expectAccessible(page);
      await page.getByTestId('close-sheet').click();
    }
    await buyPremium(page);
    await expectAccessible(page);
  });
}
