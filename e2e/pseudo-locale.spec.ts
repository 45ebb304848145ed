import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { createCompiledCatalog } from '@lingui/cli/api';
import { formatter } from '@lingui/format-po';
import type { Page } from '@playwright/test';

import { ROOT } from '../scripts/tools';
import { emptyBook } from '../src/domain/records/collections';
import { messages as english } from '../src/text/catalogs/en';
import { chooseBackup } from './support/book';
import { at } from './support/game';
import { expect, test } from './support/test';
import { TYPED, walkEverywhere } from './support/tour';

/** Lingui's pseudo-locale changes every letter but v and x. */
const PLAIN_LETTER = /[a-uwyz]/i;

const UNTRANSLATED = [
  ...TYPED,
  // A currency's code.
  'AED',
  // The simulator has no words in the catalog, which a store's bundle carries whole.
  'Simulated purchase. Nothing is charged.',
];

async function pseudoCatalog() {
  const filename = join(ROOT, 'src/text/catalogs/en.po');
  const entries = await formatter().parse(readFileSync(filename, 'utf8'), {
    filename,
    locale: 'en',
    sourceLocale: 'en',
  });
  const { source } = createCompiledCatalog(
    'pseudo',
    Object.fromEntries(Object.entries(entries).map(([id, { translation }]) => [id, translation])),
    { pseudoLocale: 'pseudo', namespace: 'json' },
  );
  return JSON.parse(source).messages;
}

/** The bundle holds its catalog as JSON text, so another takes its place as that is parsed. */
const swapCatalog = (page: Page, catalog: object) =>
  page.addInitScript(
    ([shipped, swapped]) => {
      const { parse } = JSON;
      JSON.parse = (text, reviver) => parse(text === shipped ? swapped : text, reviver);
    },
    [english, catalog].map((messages) => JSON.stringify(messages)),
  );

/** All that can be read or heard on the page. */
const textsOn = (page: Page) =>
  page.evaluate(() => {
    const skipped = 'script, style, noscript, [data-testid=simulator] *';
    const spoken = [
      'aria-label',
      'aria-description',
      'aria-valuetext',
      'placeholder',
      'alt',
      'title',
    ];
    const texts = [...document.body.querySelectorAll(`:not(${skipped})`)].flatMap((element) => [
      ...[...element.childNodes].map((node) => node instanceof Text && node.data),
      ...spoken.map((name) => element.getAttribute(name)),
      element.matches('input, textarea') && element.value,
    ]);
    return [document.title, ...texts].filter(Boolean);
  });

const isInitial = (text: string) => TYPED.some((name) => name[0] === text);

const isUnmarked = (text: string) =>
  !isInitial(text) &&
  PLAIN_LETTER.test(UNTRANSLATED.reduce((rest, part) => rest.replaceAll(part, ''), text));

test('in a pseudo-locale, no screen, sheet or shared message has a word of English', async ({
  page,
}) => {
  test.slow();
  const shared = [];
  await page.exposeFunction('share', ({ text }) => void shared.push(text));
  await page.addInitScript(() => (navigator.share = window.share));
  await swapCatalog(page, await pseudoCatalog());

  const firstSeenAt = {};
  async function look(place: string) {
    for (const text of (await textsOn(page)).filter(isUnmarked)) firstSeenAt[text] ??= place;
  }
  await walkEverywhere(page, look);
  await page.goto('/settings');
  await chooseBackup(page, emptyBook());
  await expect(at(page, 'preview-loss')).toBeVisible();
  await look('the preview of an import');

  expect.soft(firstSeenAt).toEqual({});
  expect(shared).toHaveLength(8);
  expect(shared.flatMap((text) => text.split('\n')).filter(isUnmarked)).toEqual([]);
});

test('English and a message’s bare id both stand out in the pseudo-locale', async ({ page }) => {
  const idOf = (words) => Object.keys(english).find((id) => String(english[id]) === words);
  const catalog = await pseudoCatalog();
  catalog[idOf('Settings')] = ['Settings'];
  delete catalog[idOf('To collect')];
  await swapCatalog(page, catalog);

  await page.goto('/');
  await expect(at(page, 'to-collect')).toBeVisible();
  expect((await textsOn(page)).filter(isUnmarked)).toEqual(['Settings', idOf('To collect')]);
});
