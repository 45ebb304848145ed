import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { dice } from '../src/domain/sample/dice';
import { plainRows, randomSeason } from '../test/sheets/seasons';
import { expectAccessible } from './support/axe';
import { choose, readCopies } from './support/backups';
import { auditedBook } from './support/book';
import { at, tap } from './support/game';
import { expect, test } from './support/test';

const fixture = (name) => readFileSync(join('test/fixtures/sheets', name));

test('a workbook is previewed, imported after a safety copy, and undone after a restart', async ({
  page,
}) => {
  await page.goto('/');
  await tap(page, 'open-import');
  await choose(page, Buffer.from('Date,Asha,Kiran\n2025-05-01,10,-10'), 'import-file');
  await tap(page, 'confirm');
  await expect(at(page, 'import-done')).toBeVisible();

  await choose(page, fixture('splitwise.xlsx'), 'import-file');
  await expect(at(page, 'import-name-3')).toHaveText('లక్ష్మి');
  await expect(at(page, 'import-net-3')).toHaveText('−₹820');
  await expectAccessible(page);
  await tap(page, 'confirm', 'done');
  await expect(at(page, 'to-collect')).toHaveText('₹870');
  const { copies } = await readCopies(page);
  expect(copies.filter(({ reason }) => reason === 'import')).toMatchObject([
    { contents: { games: 1 } },
  ]);

  await page.goto('/import');
  await at(page, 'undo-import').first().click();
  await tap(page, 'confirm');
  await expect(at(page, 'past-import')).toHaveCount(1);
  expect((await auditedBook(page)).players.map(({ name }) => name)).toEqual(['Asha', 'Kiran']);
});

test('thousands of nights show six totals above the button, and then a progress bar', async ({
  page,
}) => {
  const names = ['Venkatasubramanian', 'Srinivas Kumar', 'Lakshmi Narayana', 'Asha', 'Dev', 'Zoya'];
  await page.setViewportSize({ width: 360, height: 640 });
  await page.goto('/import');
  await choose(
    page,
    Buffer.from(plainRows(randomSeason(dice(1), 2000, names)).join('\n')),
    'import-file',
  );
  await expect(at(page, 'import-person-5')).toBeInViewport({ ratio: 1 });
  await Promise.all([at(page, 'backup-progress').waitFor(), tap(page, 'confirm')]);
  await expect(at(page, 'past-import')).toContainText('2000 games');
});

test('Home waits for none of the code that reads sheets', async ({ page }) => {
  const marks = [
    'import-net-',
    'quoteUnclosed',
    'sharedStrings',
    'UndetectableDelimiter',
    'undone as',
  ];
  const marksIn = (scripts) =>
    marks.filter((mark) => scripts.some((script) => script.includes(mark)));
  const loaded = [];
  page.on('response', (response) => response.url().endsWith('.js') && loaded.push(response.url()));
  await page.route(/laterScreens/, () => undefined);
  await page.goto('/', { waitUntil: 'commit' });
  await expect(at(page, 'open-import')).toBeVisible();

  const folder = join(process.env.E2E_BUILD ?? 'dist', '_expo/static/js/web');
  const scripts = readdirSync(folder).filter((name) => name.endsWith('.js'));
  const first = scripts.filter((name) => loaded.some((url) => url.endsWith(name)));
  const textOf = (name) => readFileSync(join(folder, name), 'utf8');
  expect([first.length > 0, marksIn(first.map(textOf)), marksIn(scripts.map(textOf))]).toEqual([
    true,
    [],
    marks,
  ]);
});
