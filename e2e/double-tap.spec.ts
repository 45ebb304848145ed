import { readBook } from '../src/db/bulk';
import { scorekeeper } from '../test/scorekeeper';
import { at, newGame, tap, typeScores } from './support/game';
import { plantBook } from './support/pool';
import { expect, test } from './support/test';

/** Taps a spot of one control, and the same spot again once `next` lies there. The clock is held. */
async function doubleTap(page, testID, next) {
  await at(page, testID).click({ trial: true });
  const { x, y, width, height } = await at(page, testID).boundingBox();
  const spot = [x + width * 0.8, y + height / 2];
  await expect(at(page, 'tap-guard')).toHaveCount(0);
  await page.clock.pauseAt(await page.evaluate('Date.now() + 10_000'));
  await page.mouse.click(...spot);
  const handlesAt = (place) =>
    document.elementsFromPoint(...place).map(({ dataset }) => dataset.testid);
  await expect
    .poll(async () => {
      await page.clock.runFor(20);
      return (await page.evaluate(handlesAt, spot)).join();
    })
    .toContain(next);
  await page.mouse.click(...spot);
  await page.clock.resume();
  await expect(at(page, 'tap-guard')).toHaveCount(0);
}

test('a double tap neither settles a game nor records a payment on the next screen', async ({
  page,
}) => {
  await page.clock.install();
  await newGame(page, { players: ['A', 'B'] });
  await tap(page, 'add-round');
  await typeScores(page, [0, 80]);
  await doubleTap(page, 'save-round', 'add-round');
  await expect(at(page, 'total-1')).toHaveText('80');
  await tap(page, 'add-round');
  await typeScores(page, [0, 80]);
  await doubleTap(page, 'save-round', 'confirm-settlement');
  await page.reload();
  await tap(page, 'confirm-settlement', 'done', 'open-ledger');

  await at(page, 'account').first().click();
  await doubleTap(page, 'pay-player', 'save-payment');
  await at(page, 'amount').fill('25');
  await doubleTap(page, 'save-payment', 'pay-player');
  await expect(at(page, 'player-balance')).toContainText('₹75');
});

test('a double tap that closes the UPI sheet marks no other transfer paid', async ({ page }) => {
  const keeper = await scorekeeper('ABCDEF');
  await keeper.settled({ A: 0, B: 50, C: 40, D: 30, E: 20, F: 10 });
  await page.clock.install();
  await plantBook(page, await readBook(keeper.db));
  await page.goto('/ledger/settle-up');
  // Leaves a transfer's button where the sheet's will be.
  const { y, height } = await at(page, 'mark-paid-2').boundingBox();
  await page.setViewportSize({ width: 360, height: Math.round(y + height / 2 + 42) });
  await tap(page, 'upi-0');
  await doubleTap(page, 'confirm', 'mark-paid-');
  await page.reload();
  await expect(at(page, 'left-to-move')).toHaveText('₹100');
});
