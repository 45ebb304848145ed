import { expectAccessible } from './support/axe';
import { expect, test } from './support/test';

test('check 1: Empty start', async ({ page }) => {
  await page.goto('/');
  await expect(page.getByText('Add players to start your first game.')).toBeVisible();
  for (const id of ['to-collect', 'to-pay-out', 'welfare-balance']) {
    await expect(page.getByTestId(id)).toHaveText('₹0');
  }
  await expect(page.getByTestId('resume-game')).toHaveCount(0);
});

test('Home does not wait for the font or for the other screens', async ({ page }) => {
  await page.route(/\.ttf$|laterScreens/, () => undefined);
  await page.goto('/', { waitUntil: 'commit' });
  await expect(page.getByTestId('to-collect')).toHaveText('₹0');
});

test('an unknown address goes Home', async ({ page }) => {
  await page.goto('/no/such/screen');
  await expect(page.getByTestId('to-collect')).toBeVisible();
  await expect(page).toHaveURL('/');
});

test('Back, Forward and reload keep the address and the screen together', async ({ page }) => {
  const expectAt = async (path: string, title: string) => {
    await expect(page.getByRole('heading', { level: 1 })).toHaveText(title);
    await expect(page).toHaveURL(path);
  };
  await page.goto('/');
  await page.getByTestId('open-groups').click();
  await expectAt('/groups', 'Groups');
  await expect(page.getByRole('button', { name: 'New game' })).toHaveCount(0);
  await page.goBack();
  await expectAt('/', 'Rummy Score Ledger');
  await page.goForward();
  await expectAt('/groups', 'Groups');
  await page.reload();
  await expectAt('/groups', 'Groups');
  await page.goBack();
  await expectAt('/', 'Rummy Score Ledger');

  await page.goto('/settings');
  await page.getByRole('button', { name: 'Back', exact: true }).click();
  await expectAt('/', 'Rummy Score Ledger');
});

test('the browser’s Back asks before it drops a half-filled form', async ({ page }) => {
  await page.goto('/');
  await page.getByTestId('open-players').click();
  await page.getByTestId('new-player-name').fill('Ash');
  await page.goBack();
  await page.getByTestId('cancel').click();
  await expect(page.getByTestId('new-player-name')).toHaveValue('Ash');
  await expect(page).toHaveURL('/players');

  await page.goBack();
  await page.getByTestId('confirm').click();
  await expect(page.getByTestId('to-collect')).toBeVisible();
  await expect(page).toHaveURL('/');
});

for (const colorScheme of ['light', 'dark'] as const) {
  test(`players and a group are set up by keyboard, in ${colorScheme}`, async ({ page }) => {
    await page.emulateMedia({ colorScheme });
    await page.goto('/players');
    await expect(page.getByTestId('new-player-name')).toBeFocused();
    for (const name of ['Asha', 'Rao, "Anna"', '<b>']) {
      await page.keyboard.type(name);
      await page.keyboard.press('Enter');
      if (name.includes(',')) await page.getByTestId('one-name').press('Enter');
      await expect(page.getByTestId('new-player-name')).toBeFocused();
      await expect(page.getByTestId('new-player-name')).toHaveValue('');
    }
    await expect(page.getByTestId('player-row')).toContainText(['<b>', 'Asha', 'Rao, "Anna"']);
    await expectAccessible(page);

    await page.getByRole('button', { name: 'Edit Asha' }).press('Enter');
    await expect(page.getByRole('dialog', { name: 'Edit player' })).toBeVisible();
    await expectAccessible(page);
    await page.keyboard.press('Escape');
    await expect(page.getByRole('dialog')).toHaveCount(0);

    await page.goto('/groups');
    await page.getByTestId('new-group').press('Enter');
    await page.getByTestId('group-name').fill('Friday');
    for (const name of ['Asha', '<b>']) await page.getByRole('checkbox', { name }).press('Space');
    await expectAccessible(page);
    await page.mouse.click(180, 5);
    await expect(page.getByRole('dialog', { name: 'Discard changes?' })).toBeVisible();
    await expectAccessible(page);
    await page.keyboard.press('Escape');
    await page.getByTestId('save-group').press('Enter');
    await expect(page.getByTestId('group-row')).toContainText('2 players');
    await expectAccessible(page);
  });
}
