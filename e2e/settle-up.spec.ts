import jsQR from 'jsqr';

import { savePlayer } from '../src/actions/players';
import { readBook } from '../src/db/bulk';
import { scorekeeper } from '../test/scorekeeper';
import { expectAccessible } from './support/axe';
import { plantBook } from './support/pool';
import { expect, test } from './support/test';

test.use({ colorScheme: 'dark' });

test('the QR code holds the UPI id and amount, and nothing is paid until it is marked', async ({
  page,
}) => {
  const keeper = await scorekeeper();
  await keeper.settled({ A: 0, B: 20, C: 41 }, { pointValue: 5000 });
  await keeper.run(savePlayer, { id: 'A', name: 'రమేష్ & Co', upiId: 'ramesh@okbank' });
  await plantBook(page, await readBook(keeper.db));
  await page.goto('/ledger/settle-up');
  await expect(page.getByTestId('left-to-move')).toHaveText('₹30.50');
  await expectAccessible(page);

  await page.getByTestId('upi-0').click();
  await expect(page.getByTestId('upi-code').locator('svg')).toBeVisible();
  await expectAccessible(page);
  const png = await page.getByTestId('upi-code').screenshot();
  const { pixels, width, height } = await page.evaluate(
    async (bytes) => {
      const image = await createImageBitmap(new Blob([new Uint8Array(bytes)]));
      const canvas = new OffscreenCanvas(image.width, image.height).getContext('2d')!;
      canvas.drawImage(image, 0, 0);
      const { data, width, height } = canvas.getImageData(0, 0, image.width, image.height);
      return { pixels: new Uint8Array(data), width, height };
    },
    [...png],
  );
  const code = new URL(jsQR(new Uint8ClampedArray(pixels), width, height)!.data);
  expect(Object.fromEntries(code.searchParams)).toEqual({
    pa: 'ramesh@okbank',
    pn: 'రమేష్ & Co',
    am: '20.50',
    cu: 'INR',
  });

  await expect(page.getByTestId('left-to-move')).toHaveText('₹30.50');
  await page.getByTestId('confirm').click();
  await expect(page.getByTestId('left-to-move')).toHaveText('₹10');
  await page.getByTestId('mark-paid-1').dblclick();
  await expect(page.getByTestId('left-to-move')).toHaveText('₹0');
  await page.goto('/ledger/opening');
  await expect(page.getByTestId('implied-cash')).toHaveText('₹0');
  await expectAccessible(page);
});
