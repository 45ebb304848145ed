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

// A spreadsheet's column, a currency's code, and the simulator's note.
const UNTRANSLATED = [...TYPED, /\b[A-D]\b/g, 'AED', /^Simulated purchase.*/g];
const IS_FOREIGN = Object.fromEntries(
  TRANSLATED.map((language) => [language, foreignTo(language, UNTRANSLATED)]),
);
/** The legal pages and the simulator are English. A picture is the book's, and a toast is of its moment. */
const OTHERWISE_WORDED =
  '[lang=en], [data-testid=simulator], [data-testid=picture], [data-testid=toast]';

/** The walk is made in one language, and its book writes in another. */
const [WALKED, SHARED] = ['ta', 'hi'];
/** Other runs see every screen in every language, but its sheets only in Tamil, which runs longest. */
const IS_SOAK = Boolean(process.env.EVERY_LANGUAGE);

async function faultsOn(page: Page, language, isZoomed = false): Promise<string[]> {
  const [texts, misfitting] = await Promise.all([
    isZoomed ? [] : textsOn(page, OTHERWISE_WORDED),
    page.evaluate(misfits, { typed: TYPED, isZoomed }),
  ]);
  const foreign = texts.filter(IS_FOREIGN[language]).map((text) => `untranslated: ${text}`);
  return [...foreign, ...misfitting].map(
    (fault) => `${fault} (${language}${isZoomed ? ', 200%' : ''})`,
  );
}

/** Sees a stop in each language, at both sizes and in both themes, so that one walk serves all. */
function inspectorOf(page: Page) {
  const firstSeenAt = {};
  const isNew = (fault) => !(fault in firstSeenAt);
  const themes = ['light', 'dark'];

  async function see(place, languages, isZoomed) {
    for (const language of languages) {
      await setDeviceLanguage(page, language);
      let faults = await faultsOn(page, language, isZoomed);
      // A list takes a few frames to place rows whose heights have changed.
      for (let tries = 0; tries < 3 && faults.some(isNew); tries += 1) {
        await page.evaluate(
          () =>
            new Promise((done) =>
              requestAnimationFrame(() => requestIdleCallback(done, { timeout: 500 })),
            ),
        );
        faults = await faultsOn(page, language, isZoomed);
      }
      for (const fault of faults) firstSeenAt[fault] ??= place;
    }
  }

  async function inspect(place, languages = TRANSLATED) {
    await see(place, languages.toReversed(), false);
    // A browser doubles its text by zooming, which halves the page.
    await page.setViewportSize({ width: 180, height: 320 });
    await page.emulateMedia({ colorScheme: themes.reverse()[0] });
    await see(place, languages, true);
    await page.setViewportSize({ width: 360, height: 640 });
    await setDeviceLanguage(page, WALKED);
  }

  return { firstSeenAt, inspect };
}

test.use({ locale: `${WALKED}-IN` });

for (const { name, walks } of LEGS) {
  test(`every language is whole and fits in ${name}`, async ({ page }) => {
    test.slow();
    const shared = await catchShared(page);
    const { firstSeenAt, inspect } = inspectorOf(page);
    const look = async (place) => {
      if (/ share-(?!picture)\S+$/.test(place)) await expect.poll(() => shared).toHaveLength(1);
      const lines = shared.splice(0).flatMap((message) => message.split('\n'));
      lines.push(...(await at(page, 'picture').locator('[dir]').allTextContents()));
      for (const line of lines.filter(IS_FOREIGN[SHARED]))
        firstSeenAt[`shared untranslated: ${line}`] ??= place;
      const isScreen = !place.includes(' ');
      await inspect(place, isScreen || IS_SOAK ? TRANSLATED : [WALKED]);
    };
    await walkLeg(page, walks, look, { language: SHARED }).finally(() =>
      expect.soft(firstSeenAt).toEqual({}),
    );
  });
}

test('every language is whole and fits in the preview of an import', async ({ page }) => {
  await plantTour(page);
  await tap(page, 'open-settings');
  await chooseBackup(page, emptyBook());
  await expect(at(page, 'preview-loss')).toBeVisible();
  const { firstSeenAt, inspect } = inspectorOf(page);
  await inspect('the preview');
  expect(firstSeenAt).toEqual({});
});

test('the tour notices each kind of fault', async ({ page }) => {
  await page.goto('/');
  const label = at(page, 'new-game').locator('[dir]');
  await expect(label).toBeVisible();
  const kinds = async () => (await faultsOn(page, WALKED)).map((fault) => fault.split(':')[0]);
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
    expect(await faultsOn(page, WALKED)).toContain(`untranslated: ${words} (${WALKED})`);
  }
});
