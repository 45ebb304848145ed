import { expect, type Page } from '@playwright/test';

/** Buys the simulated premium through the Paywall, and stays there. It is saved when this ends. */
export async function buyPremium(page: Page, period: 'year' | 'month' = 'year'): Promise<void> {
  if (!(await page.getByTestId('paywall').isVisible())) await page.goto('/premium');
  await page.getByTestId(`plan-${period}`).click();
  await page.getByTestId('buy').click();
  await expect(page.getByTestId('premium-until')).toBeVisible();
}
