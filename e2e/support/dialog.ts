import { expect, type Page } from '@playwright/test';

import { expectAccessible } from './axe';

/** A sheet gets its role a frame after it is drawn, and axe must not look in between. */
export async function expectAccessibleOnceOpen(page: Page): Promise<void> {
  await expect(page.locator('[aria-modal]:not([role])')).toHaveCount(0);
  await expectAccessible(page);
}
