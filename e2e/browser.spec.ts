import { at, newGame, playRounds, tap } from './support/game';
import { expect, test } from './support/test';

test('Back after a rematch goes Home', async ({ page }) => {
  await newGame(page, { type: 'single', players: ['A', 'B'] });
  await page.goto('/');
  await tap(page, 'resume-game');
  await playRounds(page, [0, 40]);
  await tap(page, 'confirm-settlement', 'rematch');
  await expect(at(page, 'add-round')).toBeVisible();
  await expect(page).not.toHaveURL(/settlement/);
  await page.goBack();
  await expect(at(page, 'to-collect')).toBeVisible();
});

test('Back and reload ask before they drop a half-filled sheet, and only then', async ({
  page,
}) => {
  await page.goto('/');
  await tap(page, 'welfare-balance', 'deposit');
  await at(page, 'amount').fill('50');
  await page.goBack();
  await tap(page, 'cancel');
  await expect(page).toHaveURL('/welfare');

  const asked = [];
  page.on('dialog', (dialog) => dialog.dismiss().then(() => asked.push(dialog.type())));
  await page.evaluate('location.reload()');
  await expect.poll(() => asked).toEqual(['beforeunload']);
  await expect(at(page, 'amount')).toHaveValue('50');

  await at(page, 'reason').fill('Gift');
  await tap(page, 'confirm');
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await page.reload();
  expect(asked).toHaveLength(1);
});

test('a screen opened by keyboard takes the focus, and arrows go round a radio group', async ({
  page,
}) => {
  await newGame(page);
  await playRounds(page, [0, 12, 13]);
  await at(page, 'end-game').press('Enter');
  await at(page, 'confirm').press('Enter');
  await expect(page.locator(':focus').getByTestId('confirm-settlement')).toBeVisible();

  await at(page, 'split-winner').press('ArrowLeft');
  await expect(at(page, 'split-manual')).toBeFocused();
  for (const key of ['ArrowRight', 'ArrowDown', 'Space']) await page.keyboard.press(key);
  await expect(at(page, 'split-equal')).toBeChecked();
});
