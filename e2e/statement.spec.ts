import { readFileSync } from 'node:fs';

import readExcelFile from 'read-excel-file/universal';

import { savePlayer } from '../src/actions/players';
import { readBook } from '../src/db/bulk';
import { scorekeeper } from '../test/scorekeeper';
import { ODD_NAMES } from '../test/treasurer';
import { at, tap } from './support/game';
import { plantBook } from './support/pool';
import { buyPremium } from './support/premium';
import { expect, test } from './support/test';

test('a month’s statement is printed and saved as a workbook, once premium is bought', async ({
  page,
}) => {
  const keeper = await scorekeeper('ABCD');
  for (const [id, name] of Object.entries(ODD_NAMES)) await keeper.run(savePlayer, { id, name });
  keeper.at('2026-05-20T21:00');
  await keeper.settled({ A: 0, B: 20, C: 40, D: 15 });
  await plantBook(page, await readBook(keeper.db));
  await page.goto('/statement?from=2026-06-01&to=2026-06-30');
  await tap(page, 'period-before');
  await expect(page).toHaveURL(/from=2026-05-01/);
  await page.reload();
  await expect(at(page, 'closing-toCollect')).toHaveText('₹75');

  await tap(page, 'send-statement', 'send-pdf');
  await expect(at(page, 'paywall')).toContainText('Statements in PDF and Excel');
  await buyPremium(page);
  await tap(page, 'back');

  // A headless browser has no print dialog, so the frame's `print` notes what it would have printed.
  await page.evaluate(`document.addEventListener('load', ({ target: { contentWindow: frame } }) => {
    if (frame) frame.print = () => (window.printed = frame.document.body.textContent);
  }, true)`);
  await tap(page, 'send-statement', 'send-pdf');
  for (const words of [...Object.values(ODD_NAMES), 'May 2026', '₹75'])
    await expect.poll(() => page.evaluate('window.printed ?? ""')).toContain(words);

  const download = page.waitForEvent('download');
  await tap(page, 'send-statement', 'send-excel');
  const [{ data }] = await readExcelFile(
    new Uint8Array(readFileSync(await (await download).path())).buffer,
  );
  expect(data).toContainEqual(['=SUM(A1)', 0, -40, 0, 0, 0, 0, 0, -40]);
});
