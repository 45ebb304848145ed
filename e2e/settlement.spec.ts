import { readFileSync } from 'node:fs';

import { themes } from '../src/ui/theme';
import { expectAccessible } from './support/axe';
import { auditedBook } from './support/book';
import { bookOfEndedGames } from './support/endedGames';
import { at, tap } from './support/game';
import { plantBook } from './support/pool';
import { buyPremium } from './support/premium';
import { expect, test } from './support/test';

const STAKE = { buyIn: 125_00, pointValue: 2500, welfareMode: 'percent', welfareValue: 5_00 };
const IN_CASH = { ...STAKE, roundTo: 5_00 };
const ROUNDS = [
  [0, 33, 47, 20, 12, 38],
  [14, 0, 21, 40, 9, 26],
];
const GAMES = {
  outright: ['pool51', STAKE, [0, 60, 70, 80, 55, 51]],
  contested: ['pool101', IN_CASH, ...ROUNDS],
  pairwise: ['points', { ...IN_CASH, pointsMethod: 'pairwise' }, ...ROUNDS],
  deals: ['deals', STAKE, ...ROUNDS],
};
const SEATS = [0, 1, 2, 3, 4, 5];

async function expectInView(page, ...testIDs) {
  for (const testID of testIDs) await expect(at(page, testID)).toBeInViewport({ ratio: 1 });
}

const expectEveryoneInView = (page) =>
  expectInView(
    page,
    'winners',
    'welfare-amount',
    ...SEATS.flatMap((seat) => [`net-${seat}`, `paid-${seat}`]),
  );

test('six players are settled, all paid, and playing again in 3 taps with no scrolling', async ({
  page,
}) => {
  await plantBook(page, bookOfEndedGames(GAMES));
  for (const id of Object.keys(GAMES)) {
    await page.goto(`/game/${id}/settlement`);
    await expectEveryoneInView(page);
    for (const testID of ['paid-all', 'confirm-settlement', 'rematch']) {
      await expectInView(page, testID);
      await tap(page, testID);
    }
    await expectInView(page, 'add-round');
  }
  const { games, payments, ledgerEntries } = await auditedBook(page);
  expect(games.filter(({ state }) => state === 'active')).toHaveLength(4);
  expect(payments).toHaveLength(24);
  expect(ledgerEntries.reduce((sum, { amount }) => sum + amount, 0)).toBe(0);
});

test('every split of a prize keeps all six nets in view', async ({ page }) => {
  await plantBook(page, bookOfEndedGames(GAMES));
  await page.goto('/game/contested/settlement');
  for (const taps of ['winner-2', 'split-equal', 'split-manual rest-4']) {
    await tap(page, ...taps.split(' '));
    await expectEveryoneInView(page);
    await expectAccessible(page);
  }
});

test('the picture is the same sharp, opaque one at any width', async ({ page }) => {
  await plantBook(page, bookOfEndedGames(GAMES));
  await buyPremium(page);
  await page.goto('/game/pairwise/settlement');
  await tap(page, 'confirm-settlement');
  async function pictureAt(width) {
    await page.setViewportSize({ width, height: 640 });
    const download = page.waitForEvent('download');
    await tap(page, 'share-picture', 'confirm');
    return readFileSync(await (await download).path(), 'base64');
  }
  const png = await pictureAt(320);
  expect((await pictureAt(900)) === png).toBe(true);

  const seen = await page.evaluate(async (base64) => {
    const bytes = Uint8Array.from(atob(base64), (byte) => byte.charCodeAt(0));
    const image = await createImageBitmap(new Blob([bytes]));
    const pen = new OffscreenCanvas(image.width, image.height).getContext('2d');
    pen.drawImage(image, 0, 0);
    const pixels = new Uint32Array(pen.getImageData(0, 0, image.width, image.height).data.buffer);
    return { width: image.width, colors: [...new Set(pixels)] };
  }, png);
  const { gain, loss, brass, brassTint } = themes.light.colors;
  const asPixel = (color) => Buffer.from(`${color.slice(1)}ff`, 'hex').readUInt32LE();
  expect(seen.width).toBe(1080);
  expect(seen.colors.filter((pixel) => pixel >>> 24 < 255)).toEqual([]);
  expect(seen.colors).toEqual(expect.arrayContaining([gain, loss, brass, brassTint].map(asPixel)));
});
