import { at, tap } from './support/game';
import { expect, test } from './support/test';

test.use({ locale: 'de-DE', viewport: { width: 360, height: 640 } });

test('a pasted table and its nets are typed straight through, with decimal commas', async ({
  page,
}) => {
  await page.goto('/result');
  await at(page, 'player-name').fill('Asha\nRavi\nMeena\nKiran\nFarhan\nLakshmi');
  await at(page, 'player-name').press('Enter');
  await tap(page, 'confirm', 'result-paid-no', 'result-amount-0');
  await page.keyboard.type('1250\n12,00\n120+80\n0\n+400\n');
  await expect(at(page, 'result-left')).toHaveText('₹1,062 lost');
  for (const row of [0, 5])
    await expect(at(page, `result-amount-${row}`)).toBeInViewport({ ratio: 1 });

  await tap(page, 'result-amount-0');
  await page.keyboard.type('1200');
  await tap(page, 'result-fill', 'save-result');
  await expect(at(page, 'history-game')).toContainText(/Lakshmi won.*₹1,412/);
});
