import { readFileSync } from 'node:fs';

import { generateSeason } from '../src/domain/sample/season';
import { byId, writeBooks } from '../test/backups';
import { expectAccessible } from './support/axe';
import { choose, restore } from './support/backups';
import { auditedBook } from './support/book';
import { at, tap } from './support/game';
import { readDevice } from './support/pool';
import { expect, test } from './support/test';

const covered = (seed, place = seed) => ({
  cover: { id: `book-${place}`, name: `Circle ${place}`, isPutAway: place === 9 },
  book: generateSeason({ seed, games: 2, players: 4, endsAt: 1e12 }),
});

async function expectBooks(page, expected) {
  const found = [];
  for (const { id, name, isPutAway, file } of (await readDevice(page)).books) {
    found.push({ cover: { id, name, isPutAway }, book: byId(await auditedBook(page, file)) });
  }
  expect(found).toEqual(expected.map(({ cover, book }) => ({ cover, book: byId(book) })));
}

test('one backup restores ten books on an empty device, and one book leaves the rest', async ({
  page,
}) => {
  const ten = Array.from({ length: 10 }, (_, place) => covered(place));
  await page.goto('/settings');
  await restore(page, Buffer.from(await writeBooks(1, ten)));
  const download = page.waitForEvent('download');
  await tap(page, 'backup-export');
  const exported = readFileSync(await (await download).path());
  await tap(page, 'delete-all', 'confirm');
  await expect(page.getByText('All data deleted')).toBeVisible();

  await page.goto('/');
  await choose(page, exported, 'restore-backup');
  await expect(at(page, 'preview-book')).toHaveCount(10);
  await expectAccessible(page);
  await tap(page, 'confirm');
  await expect(at(page, 'switch-book')).toContainText('Circle 0');
  await expectBooks(page, ten);

  await page.goto('/settings');
  await restore(page, Buffer.from(await writeBooks(1, [covered(20, 4)])));
  await expectBooks(page, ten.with(4, covered(20, 4)));
});
