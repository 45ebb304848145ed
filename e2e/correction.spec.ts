import { expectAccessible } from './support/axe';
import { at, expectSeats, newGame, playRounds, seat, tap } from './support/game';
import { expect, test } from './support/test';

test('a paid game’s 70 is corrected to 20, through a reload', async ({ page }) => {
  await newGame(page, { type: 'points', stake: '1' });
  await playRounds(page, [0, 40, 70], [10, 0, 20]);
  await tap(page, 'end-game', 'confirm', 'paid-0', 'paid-2', 'confirm-settlement', 'done');
  await tap(page, 'recent-game', 'correct-game', 'cell-0-2', 'key-2', 'key-0', 'save-round');
  await expectSeats(page, 'total', [10, 40, 40]);
  await page.reload();
  await tap(page, 'save-correction');
  await expectSeats(page, 'after', ['owes ₹50', 'gets ₹50']);
  await expectAccessible(page);
  await tap(page, 'confirm');
  await expect(at(page, 'correction')).toContainText('Round 1, C: 70 → 20');
  await tap(page, 'back');
  await expect(at(page, 'to-collect')).toHaveText('₹60');
  await expect(at(page, 'to-pay-out')).toHaveText('₹50');
});

test('a named game is scored under an earlier day, which is then corrected', async ({ page }) => {
  await page.goto('/new');
  for (const name of 'AB') await seat(page, name);
  await tap(page, 'type-single', 'name-and-day');
  await at(page, 'game-name').fill('Diwali');
  await at(page, 'game-day').fill('2025-10-20');
  await tap(page, 'start-game');
  await expect(page.getByText('Single Game · 20 Oct 2025')).toBeVisible();
  await playRounds(page, [0, 40]);
  await tap(
    page,
    'confirm-settlement',
    'done',
    'recent-game',
    'correct-game',
    'menu',
    'name-and-day',
  );
  await at(page, 'game-day').fill('2025-10-21');
  await tap(page, 'save-label', 'save-correction', 'confirm');
  await expect(page.getByRole('heading', { name: 'Diwali', exact: true })).toBeVisible();
  await expect(at(page, 'correction')).toContainText('Moved from 20 Oct 2025 to 21 Oct 2025');
});
