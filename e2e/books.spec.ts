import { generateSeason } from '../src/domain/sample/season';
import { expectAccessible } from './support/axe';
import { auditedBook } from './support/book';
import { newBook, switchBook } from './support/books';
import { at, expectSeats, newGame, playRounds, tap } from './support/game';
import { editBookFile, leaveApp, plantBook, readDevice, readPool } from './support/pool';
import { expect, test } from './support/test';

const SEASON = generateSeason({ seed: 3, games: 12, players: 5, endsAt: 1e12 });

test('a game goes on in the book that it was moved to, also after a kill', async ({ device }) => {
  let page = await device.launch();
  await newBook(page, 'Trip', '$');
  await newGame(page);
  await playRounds(page, [0, 12, 13]);
  await tap(page, 'menu', 'move-game');
  await expect(at(page, 'other-currency')).toContainText('No amount is converted');
  await tap(page, 'confirm');
  await expect(page.getByText('Moved to Main book')).toBeVisible();
  await playRounds(page, [21, 0, 23]);
  await device.kill();

  page = await device.launch();
  await switchBook(page, 'Trip');
  expect((await auditedBook(page)).games).toEqual([]);
  await tap(page, 'other-book-game');
  await expectSeats(page, 'total', [21, 12, 36]);
  await page.goBack();
  await expect(at(page, 'switch-book')).toHaveText('Main book');
});

test('a book whose pool is damaged stops no other, and is set aside alone', async ({ page }) => {
  await plantBook(page, SEASON);
  await newBook(page, 'Trip');
  await leaveApp(page);
  await editBookFile(page, (file) => file.fill(7, 0, 600));
  const damaged = await readPool(page);

  await page.goto('/');
  await at(page, 'storage-damaged').waitFor();
  await expectAccessible(page);
  await tap(page, 'book', 'switch-book');
  await at(page, 'book').filter({ hasText: 'Trip' }).click();
  await page.getByRole('button', { name: 'Restore a backup' }).click();
  await tap(page, 'confirm');
  await expect(at(page, 'in-book')).toHaveText('Trip');
  expect(await readPool(page, 'damaged-')).toEqual(damaged);
  expect(await auditedBook(page, 'books.db')).toEqual(SEASON);
});

test('the books outlast the device database', async ({ page }) => {
  await plantBook(page, SEASON);
  await newBook(page, 'Trip');
  const { books } = await readDevice(page);
  await leaveApp(page);
  // The app's worker outlives its page by a moment.
  await expect(() =>
    page.evaluate(async () =>
      (await navigator.storage.getDirectory()).removeEntry('device.db', { recursive: true }),
    ),
  ).toPass();

  await page.goto('/books');
  await expect(at(page, 'book')).toHaveCount(2);
  expect((await readDevice(page)).books).toEqual(books);
});
