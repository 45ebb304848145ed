import { expect, type Page } from '@playwright/test';

import { at, tap } from './game';

export async function expectInView(page: Page, testID: string, count = 1): Promise<void> {
  await expect(at(page, testID)).toHaveCount(count);
  for (const one of await at(page, testID).all()) await expect(one).toBeInViewport({ ratio: 0.99 });
}

/** Taps each without scrolling to it, and gives how many taps that was. */
export async function countTaps(page: Page, handles: string): Promise<number> {
  const testIDs = handles.split(' ');
  for (const testID of testIDs) {
    await expectInView(page, testID);
    await tap(page, testID);
  }
  return testIDs.length;
}
