import { readFileSync } from 'node:fs';

import { savePlayer } from '../src/actions/players';
import { readBook } from '../src/db/bulk';
import { generateSeason } from '../src/domain/sample/season';
import { scorekeeper } from '../test/scorekeeper';
import { expectAccessible } from './support/axe';
import { at, tap } from './support/game';
import { plantBook } from './support/pool';
import { expect, test } from './support/test';

test('History finds a name in Telugu, and its CSV keeps names as text and amounts as numbers', async ({
  page,
}) => {
  const keeper = await scorekeeper();
  await keeper.settled({ A: 0, B: 41, C: 80 }, { pointValue: 5000 });
  for (const [id, name] of Object.entries({ A: 'రమేష్', B: 'Rao, "Anna"', C: '=SUM(A1)' })) {
    await keeper.run(savePlayer, { id, name });
  }
  await plantBook(page, await readBook(keeper.db));
  await page.goto('/history');
  await at(page, 'search').fill('%_(');
  await expect(page.getByText('No games here')).toBeVisible();
  await expectAccessible(page);
  await at(page, 'search').fill('రమే');
  await expect(at(page, 'history-game')).toHaveCount(1);

  const download = page.waitForEvent('download');
  await tap(page, 'export-games');
  const csv = readFileSync(await (await download).path(), 'utf8');
  expect(csv).toMatch(/^\ufeffDate,Time,/);
  const method = 'Each round’s winner collects';
  expect(csv).toContain(`,Settlement,,రమేష్,,${method},0,60.5,60.5,`);
  expect(csv).toContain(`,Settlement,,"Rao, ""Anna""",,${method},20.5,0,-20.5,`);
  expect(csv).toContain(`,Round,1,"'=SUM(A1)",80,Count,`);
});

test('History scrolls to its first game, and keeps its place when one is deleted', async ({
  page,
}) => {
  const book = generateSeason({ seed: 2, games: 70, players: 6, endsAt: Date.now() });
  const keeper = await scorekeeper();
  await keeper.settled({ A: 0, B: 20, C: 40 });
  await keeper.settled({ A: 1, B: 0, C: 2 });
  // Two games from 1970, which nothing blocks, under the season's.
  for (const [table, records] of Object.entries(await readBook(keeper.db))) {
    if (['players', 'games', 'rounds', 'settlements'].includes(table)) book[table].push(...records);
  }
  await plantBook(page, book);
  await page.goto('/history');
  const game = (winner) =>
    at(page, 'history-game').filter({ hasText: new RegExp(`Pts${winner} won`) });
  await at(page, 'history-game').first().hover();
  await expect(async () => {
    await page.mouse.wheel(0, 3000);
    await expect(game('A')).toBeInViewport({ timeout: 300 });
  }).toPass();
  await game('A').click();
  await tap(page, 'delete-game', 'confirm');
  await expect(game('A')).toHaveCount(0);
  await expect(game('B')).toBeInViewport();
});

for (const colorScheme of ['light', 'dark'] as const) {
  test(`axe finds nothing on History, a game and a night in ${colorScheme}`, async ({ page }) => {
    await page.emulateMedia({ colorScheme });
    const keeper = await scorekeeper();
    await keeper.settled({ A: 0, B: 20, C: 40 }, {}, { C: 'cash' });
    await plantBook(page, await readBook(keeper.db));
    await page.goto('/history');
    for (const [taps, shown] of [
      [['period-custom'], page.getByLabel('From')],
      [['period-all'], at(page, 'history-game')],
      [['history-game'], at(page, 'net-0')],
      [['delete-game'], at(page, 'blocker')],
      [['delete-with-payments'], at(page, 'after-0')],
      [['cancel', 'open-night'], at(page, 'night-welfare')],
    ]) {
      await tap(page, ...taps);
      await expect(shown).toBeVisible();
      await expectAccessible(page);
    }
  });
}
