import { expect, type Page } from '@playwright/test';

import { at, tap } from './game';

/** Ends on its Home. */
export async function newBook(page: Page, name: string, currency = '₹'): Promise<void> {
  await page.goto('/books');
  await tap(page, 'new-book');
  await at(page, 'book-name').fill(name);
  await at(page, 'currency').fill(currency);
  await tap(page, 'confirm');
  await expect(at(page, 'switch-book')).toHaveText(name);
}

/** From Home. */
export async function switchBook(page: Page, name: string): Promise<void> {
  await tap(page, 'switch-book');
  await at(page, 'book').filter({ hasText: name }).click();
  await expect(at(page, 'switch-book')).toHaveText(name);
}
