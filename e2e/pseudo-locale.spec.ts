import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { createCompiledCatalog } from '@lingui/cli/api';
import { formatter } from '@lingui/format-po';
import type { Page } from '@playwright/test';

import { ROOT } from '../scripts/tools';
import { emptyBook } from '../src/domain/records/collections';
import { messages as english } from '../src/text/catalogs/en';
import { chooseBackup } from './support/book';
import { at, tap } from './support/game';
import { expect, test } from './support/test';
import { LEGS, plantTour, TYPED, walkLeg } from './support/tour';

/** Lingui's pseudo-locale changes every letter but v and x. */
const PLAIN_LETTER = /[a-uwyz]/i;

const UNTRANSLATED = [
  ...TYPED,
  // A spreadsheet's column.
  / [A-D]$/g,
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
    const skipped = 'script, style, noscript, [hidden], [data-testid=simulator] *';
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

const unmarkedOn = async (page: Page) => (await textsOn(page)).filter(isUnmarked);

for (const { name, walks } of LEGS) {
  test(`a pseudo-locale leaves no English in ${name}`, async ({ page }) => {
    test.slow();
    const shared = [];
    await page.exposeFunction('share', ({ text }) => void shared.push(text));
    await page.addInitScript(() => (navigator.share = window.share));
    await swapCatalog(page, await pseudoCatalog());

    const firstSeenAt = {};
    await walkLeg(page, walks, async (place) => {
      if (/ share-(?!picture)\S+$/.test(place)) await expect.poll(() => shared).toHaveLength(1);
      const lines = shared.splice(0).flatMap((message) => message.split('\n'));
      for (const text of [...lines.filter(isUnmarked), ...(await unmarkedOn(page))]) {
        firstSeenAt[text] ??= place;
      }
    });
    expect(firstSeenAt).toEqual({});
  });
}

test('a pseudo-locale leaves no English in the preview of an import', async ({ page }) => {
  await swapCatalog(page, await pseudoCatalog());
  await plantTour(page);
  await tap(page, 'open-settings');
  await chooseBackup(page, emptyBook());
  await expect(at(page, 'preview-loss')).toBeVisible();
  expect(await unmarkedOn(page)).toEqual([]);
});

test('English and a message’s bare id both stand out in the pseudo-locale', async ({ page }) => {
  const idOf = (words) => Object.keys(english).find((id) => String(english[id]) === words);
  const catalog = await pseudoCatalog();
  catalog[idOf('Settings')] = ['Settings'];
  delete catalog[idOf('To collect')];
  await swapCatalog(page, catalog);

  await page.goto('/');
  await expect(at(page, 'to-collect')).toBeVisible();
  expect(await unmarkedOn(page)).toEqual(['Settings', idOf('To collect')]);
});
