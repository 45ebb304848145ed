import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

/** Fails, naming each rule and element, if axe finds anything on the page as it stands. */
export async function expectAccessible(page: Page): Promise<void> {
  // A sheet gets its role a frame after it is drawn, and axe must not look in between.
  await expect(page.locator('[aria-modal]:not([role], [aria-hidden="true"])')).toHaveCount(0);
  const { violations } = await new AxeBuilder({ page }).analyze();
  const found = violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html, failureSummary }) => `${id}: ${html.slice(0, 200)}\n${failureSummary}`),
  );
  expect(found, `axe on ${page.url()}`).toEqual([]);
}
