import { at, expectSeats, newGame } from './support/game';
import { expectInView } from './support/taps';
import { expect, test } from './support/test';

test.use({ hasTouch: true });

test('a thumb and a keyboard share the pad, and the newest round stays in view', async ({
  page,
}) => {
  await newGame(page, { type: 'points', stake: '1' });
  await page.reload();
  await at(page, 'add-round').tap();
  await at(page, 'key-2').tap();
  await page.keyboard.type('4dw\n');
  await expectSeats(page, 'total', [24, 20, 0]);

  await expect(page).not.toHaveURL(/\/round$/);
  await page.goForward();
  await expect(page.getByRole('heading', { name: 'Round 2' })).toBeVisible();
  await expect(at(page, 'score-0')).toHaveValue('');
  await page.goBack();

  for (let round = 2; round <= 9; round += 1) {
    await at(page, 'add-round').press('Enter');
    await expect(at(page, 'score-0')).toBeFocused();
    await page.keyboard.type('30dw\n');
  }
  await expectSeats(page, 'total', [264, 180, 0]);
  await expectInView(page, 'cell-8-0');
  await at(page, 'cell-0-0').scrollIntoViewIfNeeded();
  await expectInView(page, 'cell-0-0');
});
