import { expectAccessible } from './support/axe';
import { at, playRounds, tap } from './support/game';
import { expect, test } from './support/test';

test('the sample season can be played in, and goes in one tap without a trace', async ({
  page,
}) => {
  await page.goto('/');
  await tap(page, 'open-sample');
  await expect(at(page, 'recent-game')).toHaveCount(5);
  await expectAccessible(page);

  await tap(page, 'open-settings');
  await expect(page.getByText('Settings are for your own books')).toBeVisible();
  await expect(at(page, 'backup-import')).toHaveCount(0);
  await tap(page, 'back', 'resume-game');
  await playRounds(page, [null, 0, 12, 13, 14]);
  await expect(at(page, 'cell-5-4')).toHaveText('14');

  await tap(page, 'leave-sample');
  await expect(at(page, 'welcome')).toBeVisible();
  await expect(page).toHaveURL('/');
  await expect(at(page, 'leave-sample')).toHaveCount(0);

  await tap(page, 'open-sample', 'resume-game');
  await expect(at(page, 'cell-4-4')).toBeVisible();
  await expect(at(page, 'cell-5-4')).toHaveCount(0);
  await page.goto('/');
  await expect(at(page, 'welcome')).toBeVisible();
  await expect(at(page, 'to-collect')).toHaveText('₹0');
});
