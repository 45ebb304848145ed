import { at, newGame, playRounds, tap, typeScores } from './support/game';
import { expect, test } from './support/test';

/** Taps the same spot again as soon as `next` is there, with the page's clock held in between. */
async function doubleTap(page, testID, next) {
  await at(page, testID).click({ trial: true });
  const { x, y, width, height } = await at(page, testID).boundingBox();
  const spot = [x + width / 2, y + height / 2];
  await page.clock.pauseAt(await page.evaluate('Date.now() + 10_000'));
  await page.mouse.click(...spot);
  const under = await at(page, next).boundingBox();
  expect(Math.abs(under.y + under.height / 2 - spot[1])).toBeLessThan(under.height / 2);
  await page.mouse.click(...spot);
  await page.clock.resume();
  await expect(at(page, 'second-tap-shield')).toHaveCount(0);
}

test('a double tap neither settles a game nor records a payment on the next screen', async ({
  page,
}) => {
  await page.clock.install();
  await newGame(page, { players: ['A', 'B'] });
  await playRounds(page, [0, 80]);
  await tap(page, 'add-round');
  await typeScores(page, [0, 80]);
  await doubleTap(page, 'save-round', 'confirm-settlement');
  await page.reload();
  await tap(page, 'confirm-settlement', 'done', 'open-ledger');

  await at(page, 'account').first().click();
  await doubleTap(page, 'pay-player', 'save-payment');
  await at(page, 'amount').fill('25');
  await tap(page, 'save-payment');
  await expect(at(page, 'player-balance')).toContainText('₹75');
});
