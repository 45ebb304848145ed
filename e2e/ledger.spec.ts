import { readFileSync } from 'node:fs';

import { savePlayer } from '../src/actions/players';
import { readBook } from '../src/db/bulk';
import { generateSeason } from '../src/domain/sample/season';
import { scorekeeper } from '../test/scorekeeper';
import { expectAccessible } from './support/axe';
import { at, tap } from './support/game';
import { plantBook } from './support/pool';
import { expect, test } from './support/test';

test.use({ timezoneId: 'Asia/Kolkata' });

/** B owes ₹20 and C ₹40, and A gets ₹60 less any welfare. */
async function settledGame(page, rules = {}, paidNow = {}) {
  const keeper = await scorekeeper();
  const gameId = await keeper.settled({ A: 0, B: 20, C: 40 }, rules, paidNow);
  await keeper.run(savePlayer, { id: 'B', name: '=రమేష్, "Anna"' });
  await plantBook(page, await readBook(keeper.db));
  return gameId;
}

async function pay(page, amount) {
  await tap(page, 'pay-player');
  await at(page, 'amount').fill(amount);
  await tap(page, 'save-payment');
}

async function downloaded(page, ...testIDs) {
  const download = page.waitForEvent('download');
  await tap(page, ...testIDs);
  return readFileSync(await (await download).path(), 'utf8');
}

test('check 7: Partial payment', async ({ page }) => {
  await settledGame(page);
  await page.goto('/ledger');
  await expect(at(page, 'entry-settlement')).toHaveCount(3);
  await expectAccessible(page);
  await at(page, 'account').filter({ hasText: 'owes ₹40' }).click();
  await pay(page, '25');
  await expect(at(page, 'player-balance')).toHaveText('owes ₹15');
  await expect(at(page, 'entry-settlement')).toContainText('then owes ₹40');
  await expect(at(page, 'entry-payment')).toContainText('₹25');
  await expectAccessible(page);
});

test('check 8: Overpayment', async ({ page }) => {
  await settledGame(page);
  await page.goto('/players/C');
  await pay(page, '25');
  await pay(page, '20');
  await expect(at(page, 'error')).toHaveText('That is more than the ₹15 that C owes.');
  await expectAccessible(page);
});

test('check 12: Deleting a settled game', async ({ page }) => {
  const gameId = await settledGame(
    page,
    { welfareMode: 'fixed', welfareValue: 20_00 },
    { C: 'cash' },
  );
  await expect(at(page, 'welfare-balance')).toHaveText('₹20');
  await page.goto(`/history/${gameId}`);
  await tap(page, 'view-rounds');
  await expect(at(page, 'cell-0-2')).toHaveText('40');
  await expectAccessible(page);
  await tap(page, 'delete-game');
  await expect(page.getByText('₹40 from C to the cash box')).toBeVisible();
  await tap(page, 'delete-with-payments');
  await expect(page.getByText('Delete it and 1 payment?')).toBeVisible();
  await tap(page, 'confirm');
  await expect(page.getByText('No games here')).toBeVisible();
  await tap(page, 'back');
  for (const figure of ['to-collect', 'to-pay-out', 'welfare-balance']) {
    await expect(at(page, figure)).toHaveText('₹0');
  }
});

test('a winner is paid out in two parts, and 00:30 on 1 March in India stays 1 March', async ({
  page,
}) => {
  await page.clock.setFixedTime('2027-03-01T00:30:00+05:30');
  await settledGame(page);
  await page.goto('/players/A');
  await pay(page, '₹ 10.50');
  await expect(at(page, 'player-balance')).toHaveText('gets ₹49.50');
  await tap(page, 'pay-player');
  await page.getByLabel('Date').fill('2027-03-02');
  await expect(at(page, 'error')).toHaveText('The date cannot be after today.');
  await page.getByLabel('Date').fill('0026-02-28');
  await expect(at(page, 'error')).toContainText('four digits of the year');
  await page.getByLabel('Date').fill('2027-02-28');
  await tap(page, 'save-payment');
  await expect(at(page, 'player-balance')).toHaveText('settled');
  await page.goto('/ledger');
  const csv = await downloaded(page, 'menu', 'export-csv');
  expect(csv).toContain('2027-02-28,A,Payment,Paid out,Cash,49.5,-10.5,');
  expect(csv).toContain('2027-03-01,A,Payment,Paid out,Cash,10.5,0,');
});

test('a direct payment is recorded and removed by keyboard alone', async ({ page }) => {
  /** Tabs forward to an element, and presses a key on it. */
  async function reach(target, key) {
    await expect(target).toBeVisible();
    const isFocused = () => target.evaluate((element) => element === document.activeElement);
    for (let tabs = 0; tabs < 30 && !(await isFocused()); tabs += 1) {
      await page.keyboard.press('Tab');
    }
    await expect(target).toBeFocused();
    await page.keyboard.press(key);
  }
  await settledGame(page);
  await page.goto('/ledger');
  await reach(at(page, 'record-payment'), 'Enter');
  await reach(at(page, 'direction-direct'), 'Space');
  await reach(page.getByRole('radio', { name: 'C owes ₹40' }), 'Space');
  await reach(at(page, 'amount'), 'Enter');
  await expect(at(page, 'ledger-collect')).toHaveText('₹20');
  await reach(at(page, 'entry-payment').first(), 'Enter');
  await reach(at(page, 'remove-entry'), 'Enter');
  await reach(at(page, 'confirm'), 'Enter');
  await expect(at(page, 'ledger-collect')).toHaveText('₹60');
});

/** Each screen's address and what shows once it is filled, then the taps between axe's looks. */
const TOUR = [
  ['/ledger', 'account', 'entry-payment', 'remove-entry'],
  ['/ledger/payment', 'amount'],
  ['/ledger/settle-up?playerIds=', 'settle-present', 'settle-everyone mark-paid-0', 'upi-1'],
  ['/ledger/opening', 'opening-amount-0'],
  ['/welfare', 'fund', 'by-month', 'close-sheet withdraw confirm'],
  ['/players', 'player-row', 'player-row', 'write-off', 'close-sheet edit-player'],
  ['/groups', 'group-row', 'group-row'],
];

for (const colorScheme of ['light', 'dark'] as const) {
  test(`axe finds nothing in the ledger or its sheets, ${colorScheme}`, async ({ page }) => {
    await page.emulateMedia({ colorScheme });
    await plantBook(page, generateSeason({ seed: 1, games: 60, players: 8, endsAt: Date.now() }));
    for (const [address, filled, ...steps] of TOUR) {
      await page.goto(address);
      await expect(at(page, filled).first()).toBeVisible();
      await expectAccessible(page);
      for (const step of steps) {
        for (const testID of step.split(' ')) await at(page, testID).first().click();
        await expectAccessible(page);
      }
    }
  });
}
