import { expect, type Page } from '@playwright/test';

/** The element with this handle on the screen that is showing. */
export const at = (page: Page, testID: string) =>
  page.getByTestId(testID).filter({ visible: true });

export async function tap(page: Page, ...testIDs: string[]): Promise<void> {
  for (const testID of testIDs) await at(page, testID).click();
}

/** The texts of `name-0`, `name-1` and so on. */
export async function expectSeats(page: Page, name: string, texts: (string | number)[]) {
  for (const [seat, text] of texts.entries()) {
    await expect(at(page, `${name}-${seat}`)).toHaveText(String(text));
  }
}

export async function seat(page: Page, name: string): Promise<void> {
  await at(page, 'player-name').fill(name);
  await at(page, 'player-name').press('Enter');
}

interface Setup {
  type?: string;
  players?: string[];
  stake?: string;
  welfarePercent?: string;
}

export async function newGame(page: Page, setup: Setup = {}): Promise<void> {
  const { type = 'pool101', players = ['A', 'B', 'C'], stake = '100', welfarePercent } = setup;
  await page.goto('/new');
  await tap(page, `type-${type}`);
  for (const name of players) await seat(page, name);
  await expect(at(page, `seat-${players.length - 1}`)).toBeVisible();
  await at(page, type.startsWith('pool') ? 'buy-in' : 'point-value').fill(stake);
  await tap(page, `welfare-mode-${welfarePercent ? 'percent' : 'none'}`);
  if (welfarePercent) await at(page, 'welfare-value').fill(welfarePercent);
  await tap(page, 'start-game');
  await expect(at(page, 'add-round')).toBeVisible();
}

/** Scores by seat, on the keypad. Null skips a seat. */
export async function typeScores(page: Page, scores: (number | null)[]): Promise<void> {
  for (const [place, score] of scores.entries()) {
    if (score !== null)
      await tap(page, `score-${place}`, ...[...String(score)].map((digit) => `key-${digit}`));
  }
}

export async function playRounds(page: Page, ...rounds: (number | null)[][]): Promise<void> {
  for (const scores of rounds) {
    await tap(page, 'add-round');
    await typeScores(page, scores);
    await tap(page, 'save-round');
    await expect(at(page, 'save-round')).toBeHidden();
    // The address follows a moment later, and a reload until then would open the next round's pad.
    await expect(page).not.toHaveURL(/\/round$/);
  }
}
