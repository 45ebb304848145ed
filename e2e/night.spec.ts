import { expectAccessible } from './support/axe';
import { at, expectSeats, newGame, playRounds, seat, tap } from './support/game';
import { expect, test } from './support/test';

test('a night of three games ends with every balance at zero', async ({ page }) => {
  test.slow();
  // A re-enters, so the pot is 4 × 100. Welfare is 5% = 20, and B takes 380.
  await newGame(page, { welfarePercent: '5' });
  await playRounds(page, [80, 0, 40], [30, 50, 0]);
  await tap(page, 'reentry', 'confirm');
  await playRounds(page, [80, 0, 80]);
  await expectSeats(page, 'net', ['−₹200', '+₹280', '−₹100']);
  await tap(page, 'confirm-settlement', 'rematch');

  // D joins on 30, which becomes 45 when round 1 is corrected. The pot is 400 and the prize 380.
  await playRounds(page, [0, 30, 20]);
  await tap(page, 'menu', 'join');
  await seat(page, 'D');
  await playRounds(page, [25, 0, 80, 10]);
  await tap(page, 'cell-0-1', 'confirm', 'key-4', 'key-5', 'save-round');
  await expectSeats(page, 'total', [25, 45, 100, 55]);
  await playRounds(page, [0, 2, 2, 60]);
  // A has 3 drops left and B 2, so A gets one buy-in first, and the other 280 is halved.
  await tap(page, 'end-game', 'confirm', 'split-drops');
  await expect(at(page, 'split-working')).toContainText('₹280 ÷ 2 = ₹140 each');
  await expectSeats(page, 'net', ['+₹140', '+₹40', '−₹100', '−₹100']);
  await tap(page, 'confirm-settlement');
  await expect(at(page, 'rematch')).toBeVisible();

  // At 25 paise a point, C collects 2.50 + 5.25 + 20.
  await newGame(page, { type: 'single', players: [...'ABCD'], stake: '0.25' });
  await playRounds(page, [10, 21, 0, 80]);
  await tap(page, 'confirm-settlement', 'open-night');
  await expect(at(page, 'night-net')).toHaveText([/B\+₹314.75/, /A−₹62.50/, /D−₹120/, /C−₹172.25/]);
  await expect(at(page, 'night-welfare')).toHaveText('₹40');
  await expectAccessible(page);

  await tap(page, 'settle-night', 'mark-paid-0', 'mark-paid-1', 'mark-paid-2', 'mark-paid-3');
  await expect(at(page, 'left-to-move')).toHaveText('₹0');
  await page.goto('/');
  await expect(at(page, 'to-collect')).toHaveText('₹0');
  await expect(at(page, 'to-pay-out')).toHaveText('₹0');
  await expect(at(page, 'welfare-balance')).toHaveText('₹40');
});

for (const colorScheme of ['light', 'dark'] as const) {
  test(`axe finds nothing on New Game and Settlement in ${colorScheme}`, async ({ page }) => {
    await page.emulateMedia({ colorScheme });
    await newGame(page, { welfarePercent: '5' });
    await playRounds(page, [0, 2, 3]);
    await tap(page, 'end-game', 'confirm', 'paid-all');
    await expectAccessible(page);
    await tap(page, 'split-manual');
    await expectAccessible(page);
    await tap(page, 'settlement-menu');
    await page.getByRole('button', { name: 'Stake and rules' }).click();
    await expectAccessible(page);
    await tap(page, 'close-sheet', 'split-equal', 'confirm-settlement');
    await expect(at(page, 'rematch')).toBeVisible();
    await expectAccessible(page);

    // The field at fault is brought into view from the top of the form.
    await tap(page, 'done', 'new-game', 'same-as-last', 'house-rules');
    await at(page, 'rule-limit').fill('');
    await tap(page, 'house-rules', 'type-pool101', 'start-game');
    await expect(at(page, 'rule-limit')).toBeInViewport();
    await expectAccessible(page);
  });
}
