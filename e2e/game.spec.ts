import { expectAccessible } from './support/axe';
import { at, expectSeats, newGame, playRounds, tap, typeScores } from './support/game';
import { expect, test } from './support/test';

/** Leaves A on 90, B on 50 and C on 40, and then gives A 20 more. */
async function eliminateA(page, setup = {}) {
  await newGame(page, setup);
  await playRounds(page, [80, 0, 40], [10, 50, 0]);
  await expect(at(page, 'status-0')).toHaveText('At risk');
  await playRounds(page, [20, 10, 0]);
}

test('check 2: Pool elimination', async ({ page }) => {
  await eliminateA(page);
  await expectSeats(page, 'total', [110, 60, 40]);
  await expectSeats(page, 'status', ['Out', '2 drops', '3 drops']);
  await expectAccessible(page);
});

test('check 3: Re-entry', async ({ page }) => {
  await eliminateA(page);
  await tap(page, 'reentry', 'reentry-0');
  await expect(at(page, 'reentry-0')).toContainText('making ₹200 invested');
  await tap(page, 'confirm');
  await expectSeats(page, 'total', [60, 60, 40]);
  await tap(page, 'end-game', 'confirm');
  await expect(page.getByText('Invested ₹200')).toBeVisible();
});

test('check 4: Round validation', async ({ page }) => {
  await newGame(page);
  await tap(page, 'add-round');
  await typeScores(page, [24, 35]);
  await tap(page, 'save-round');
  await expect(at(page, 'error')).toContainText('Choose a winner');
  await expectAccessible(page);
  await tap(page, 'win-1');
  await expect(at(page, 'error')).toBeHidden();
  await tap(page, 'save-round');
  await expect(at(page, 'error')).toContainText('Enter a score for C');
  await tap(page, 'drop-0', 'drop-1', 'drop-2', 'save-round');
  await expect(at(page, 'error')).toContainText('Choose a winner');
});

test('check 5: Pool settlement', { tag: '@phone-libraries' }, async ({ page }) => {
  await eliminateA(page, { welfarePercent: '5' });
  await tap(page, 'reentry', 'confirm');
  await playRounds(page, [80, 0, 80]);
  await expect(at(page, 'welfare-amount')).toHaveText('₹20');
  await expect(at(page, 'payout')).toHaveText('₹380');
  await expectSeats(page, 'net', ['−₹200', '+₹280', '−₹100']);
  await expectAccessible(page);
  await tap(page, 'paid-2', 'confirm-settlement', 'done');
  await expect(at(page, 'to-collect')).toHaveText('₹200');
  await expect(at(page, 'to-pay-out')).toHaveText('₹280');
  await expect(at(page, 'welfare-balance')).toHaveText('₹20');
});

test('check 6: Points settlement', async ({ page }) => {
  await newGame(page, { type: 'points', stake: '0.50' });
  await playRounds(page, [0, 40, 80]);
  await tap(page, 'end-game', 'confirm');
  await expectSeats(page, 'net', ['+₹60', '−₹20', '−₹40']);
});

test('check 9: Session recovery', async ({ device }) => {
  let page = await device.launch();
  await newGame(page);
  await playRounds(page, [0, 2, 3], [4, 0, 6], [7, 9, 0]);
  await tap(page, 'add-round');
  await typeScores(page, [0, 11, 12]);
  await tap(page, 'save-round');
  await page.waitForFunction(
    () => document.querySelector('[data-testid="total-2"]')?.textContent === '21',
  );
  await device.kill();

  page = await device.launch();
  await tap(page, 'resume-game');
  await expectSeats(page, 'total', [11, 22, 21]);
  await expect(page.getByTestId(/^cell-\d-0$/)).toHaveCount(4);
  await tap(page, 'add-round', 'key-3', 'key-3');
  await expect(page.getByTestId('add-round')).toHaveText('Continue round');
  await tap(page, 'back', 'undo', 'cancel');
  await device.kill();

  page = await device.launch();
  await tap(page, 'resume-game', 'add-round');
  await expect(at(page, 'score-0')).toHaveValue('33');
});

test('a hardware keyboard enters a whole round', async ({ page }) => {
  await newGame(page, { players: [...'ABCDEF'] });
  await tap(page, 'add-round');
  await expect(at(page, 'score-0')).toBeFocused();
  await tap(page, 'key-2');
  await at(page, 'score-0').focus();
  await page.keyboard.type('4d07\nmf\n');
  await expectSeats(page, 'total', [24, 20, 0, 7, 40, 80]);
});

test('a correction that later play contradicts asks what to keep', async ({ page }) => {
  await newGame(page, { type: 'pool51' });
  await playRounds(page, [60, 3, 0], [null, 0, 4]);
  await tap(page, 'cell-0-0', 'confirm', 'key-6', 'save-round');
  await expect(at(page, 'error')).toContainText('Round 2: Enter a score for A');
  await tap(page, 'keep-later', 'key-9', 'save-round');
  await expect(at(page, 'new-total-0')).toHaveText('60 → 15');
  await expect(at(page, 'effects')).toContainText('A is now in');
  await tap(page, 'confirm');
  await expectSeats(page, 'total', [15, 3, 4]);

  await tap(page, 'cell-0-1', 'key-7', 'key-0', 'save-round', 'roll-back');
  await expect(at(page, 'effects')).toContainText('Dropped: 1 later round');
  await tap(page, 'confirm');
  await expectSeats(page, 'total', [6, 70, 0]);
});

test('a bad stake is refused beside its field, and a good one is prefilled next time', async ({
  page,
}) => {
  await newGame(page, { stake: 'Rs. १,०००/-' });
  await page.goto('/new');
  await expect(at(page, 'buy-in')).toHaveValue('1000');
  await at(page, 'buy-in').fill('1e3');
  await tap(page, 'house-rules', 'start-game');
  await expect(at(page, 'error')).toContainText('not a plain number');
  await expect(at(page, 'buy-in')).toHaveValue('1e3');
  await expectAccessible(page);
});

test('after a pool’s end, Back, Undo and Add round open the pad', async ({ page }) => {
  await newGame(page, { type: 'pool51' });
  await playRounds(page, [0, 60, 60]);
  await page.goBack();
  await tap(page, 'undo', 'confirm', 'add-round');
  await expect(at(page, 'score-0')).toBeFocused();
});

test('95, 120 and 90 stay in their rows, and six rows fit above the offer', async ({ page }) => {
  await newGame(page, { players: [...'ABCDEF'] });
  await tap(page, 'add-round', 'key-9', 'key-5');
  await expect(at(page, 'score-0')).toHaveValue('95');
  await expect(at(page, 'score-5')).toBeInViewport({ ratio: 1 });
  await expectAccessible(page);
  for (const [seat, count] of [
    [1, '120'],
    [2, '90'],
  ]) {
    await page.getByRole('button', { name: 'Use 80' }).click();
    await page.keyboard.type(count);
    await expect(at(page, `score-${seat}`)).toHaveValue(count);
  }
  await tap(page, 'use-max', 'key-0', 'drop-4', 'drop-5', 'save-round');
  await expectSeats(page, 'total', [80, 80, 80, 0, 20, 20]);
});

test('Back skips the screens of a game that was settled, or deleted', async ({ page }) => {
  const deleting = ['open-night', 'night-game', 'delete-game', 'confirm', 'open-ledger'];
  for (const [taps, due] of [
    [deleting, '₹0'],
    [[], '₹12,000'],
  ]) {
    await newGame(page, { type: 'single' });
    await playRounds(page, [0, 60, 60]);
    await tap(page, 'confirm-settlement');
    await at(page, 'done').click({ trial: true });
    await tap(page, ...taps);
    await tap(page, 'back');
    await expect(at(page, 'to-collect')).toHaveText(due);
    await expect(page).toHaveURL('/');
  }
});
