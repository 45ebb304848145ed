import type { Page } from '@playwright/test';

import { emptyBook } from '../src/domain/records/collections';
import { chooseBackup } from './support/book';
import { at, tap } from './support/game';
import {
  catchShared,
  foreignTo,
  setDeviceLanguage,
  textsOn,
  TRANSLATED,
} from './support/languages';
import { misfits } from './support/misfits';
import { expect, test } from './support/test';
import { LEGS, plantTour, TYPED, walkLeg } from './support/tour';

/** A browser doubles its text by zooming, which halves the page. */
const LOOKS = {
  light: { colorScheme: 'light', zoom: 1 },
  dark: { colorScheme: 'dark', zoom: 1 },
  '200%': { colorScheme: 'light', zoom: 2 },
};

// A spreadsheet's column, a currency's code, and the simulator's note.
const UNTRANSLATED = [...TYPED, /\b[A-D]\b/g, 'AED', /^Simulated purchase.*/g];
const IS_FOREIGN = Object.fromEntries(
  TRANSLATED.map((language) => [language, foreignTo(language, UNTRANSLATED)]),
);
/** The legal pages and the simulator are English, and a picture is in the book's language. */
const OTHERWISE_WORDED = '[lang=en], [data-testid^=simulat], [data-testid=picture]';
/** A toast keeps the words that it was raised with. */
const TOAST = '[data-testid=toast]';

/** The walk is made in one language, and its book writes in another. */
const [WALKED, SHARED] = [TRANSLATED.at(-1), TRANSLATED[0]];

async function faultsOn(page: Page, language, zoom: number): Promise<string[]> {
  const except = language === WALKED ? OTHERWISE_WORDED : `${OTHERWISE_WORDED}, ${TOAST}`;
  const foreign = (await textsOn(page, except)).filter(IS_FOREIGN[language]);
  return [
    ...foreign.map((text) => `untranslated: ${text}`),
    ...(await page.evaluate(misfits, { typed: TYPED, mayBreakWords: zoom > 1 })),
  ];
}

/** A list takes a few frames to place rows whose heights have changed. */
async function lastingFaultsOn(page: Page, language, zoom: number) {
  let faults = await faultsOn(page, language, zoom);
  for (let tries = 0; tries < 4 && faults.length > 0; tries += 1) {
    await page.evaluate(() => new Promise((done) => requestIdleCallback(done, { timeout: 500 })));
    faults = await faultsOn(page, language, zoom);
  }
  return faults;
}

/** Sees the page as it stands in every look and language, so that one walk serves for all. */
async function inspect(page: Page, note: (fault: string) => void) {
  for (const [look, { colorScheme, zoom }] of Object.entries(LOOKS).reverse()) {
    await page.emulateMedia({ colorScheme });
    await page.setViewportSize({ width: 360 / zoom, height: 640 / zoom });
    for (const language of TRANSLATED) {
      await setDeviceLanguage(page, language);
      for (const fault of await lastingFaultsOn(page, language, zoom))
        note(`${language}, ${look}, ${fault}`);
    }
  }
}

test.use({ locale: `${WALKED}-IN` });

for (const { name, walks } of LEGS) {
  test(`every language is whole and fits in ${name}`, async ({ page }) => {
    test.slow();
    const shared = await catchShared(page);
    const firstSeenAt = {};
    const look = async (place) => {
      const note = (fault) => (firstSeenAt[fault] ??= place);
      if (/ share-(?!picture)\S+$/.test(place)) await expect.poll(() => shared).toHaveLength(1);
      const lines = shared.splice(0).flatMap((message) => message.split('\n'));
      lines.push(...(await at(page, 'picture').locator('[dir]').allTextContents()));
      for (const line of lines.filter(IS_FOREIGN[SHARED])) note(`shared, untranslated: ${line}`);
      await inspect(page, note);
    };
    await walkLeg(page, walks, look, { language: SHARED });
    expect(firstSeenAt).toEqual({});
  });
}

test('every language is whole and fits in the preview of an import', async ({ page }) => {
  await plantTour(page);
  await tap(page, 'open-settings');
  await chooseBackup(page, emptyBook());
  await expect(at(page, 'preview-loss')).toBeVisible();
  const faults = [];
  await inspect(page, (fault) => faults.push(fault));
  expect(faults).toEqual([]);
});

test('the tour notices each kind of fault', async ({ page }) => {
  await page.goto('/');
  const label = at(page, 'new-game').locator('[dir]');
  await expect(label).toBeVisible();
  const kinds = async () => (await faultsOn(page, WALKED, 1)).map((fault) => fault.split(':')[0]);
  expect(await kinds()).toEqual([]);

  for (const [kind, style] of [
    ['clipped sign', 'line-height: 0.7'],
    ['spaced conjuncts', 'letter-spacing: 1px'],
    ['cut short', 'width: 30px; white-space: nowrap; overflow: hidden; text-overflow: ellipsis'],
    ['overflows', 'left: 200px'],
    ['overflows', 'top: 30px'],
    ['broken word', 'width: 30px'],
  ]) {
    await label.evaluate((element, css) => (element.style.cssText = css), style);
    expect(await kinds(), style).toContain(kind);
  }
  await label.evaluate((element) => {
    element.style.cssText = 'position: absolute';
    element.after(element.cloneNode(true));
  });
  expect(await kinds()).toEqual(['overlaps']);

  for (const words of ['New game', 'नया खेल']) {
    await at(page, 'new-game').evaluate((button, said) => (button.ariaLabel = said), words);
    expect(await faultsOn(page, WALKED, 1)).toContain(`untranslated: ${words}`);
  }
});
