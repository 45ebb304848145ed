import type { Page } from '@playwright/test';

import { at, expectSeats, newGame, tap } from './support/game';
import { catchShared, foreignTo, setDeviceLanguage, TRANSLATED, worded } from './support/languages';
import { misfits } from './support/misfits';
import { expect, test } from './support/test';

const PLAYERS = ['श्रीनिवास कुमार', 'श्रीनिवास रेड्डी', 'కృష్ణమూర్తి', 'లక్ష్మి', 'கோவிந்தராஜன்', 'Asha'];
const NETS = ['+₹500', ...Array(5).fill('−₹100')];
const CATALOG = /\/(\w\w)-\w{32}\.js$/;

async function expectLanguage(page: Page, language) {
  await expect(page.locator('html')).toHaveAttribute('lang', `${language}-IN`);
  await expect(at(page, 'new-game')).toHaveText(worded(language, 'New game'));
}

/** Every seat's figure and the button, with no scrolling. */
async function expectAllInView(page: Page, figure: string, button: string) {
  for (const handle of [...PLAYERS.map((_, seat) => `${figure}-${seat}`), button])
    await expect(at(page, handle)).toBeInViewport({ ratio: 1 });
  expect(await page.evaluate(misfits, { typed: PLAYERS, isZoomed: false })).toEqual([]);
}

for (const language of TRANSLATED) {
  test.describe(`on a device in ${language}`, () => {
    test.use({ locale: `${language}-IN` });

    test(
      'six players score, settle and share a game',
      { tag: language === 'te' ? '@phone-libraries' : [] },
      async ({ page }) => {
        const fetched = new Set();
        page.on('request', (request) => fetched.add(CATALOG.exec(request.url())?.[1]));
        const shared = await catchShared(page);
        await newGame(page, { players: PLAYERS });
        for (const penalty of ['middle', 'full']) {
          await tap(
            page,
            'add-round',
            'win-0',
            ...[1, 2, 3, 4, 5].map((seat) => `${penalty}-${seat}`),
          );
          await expectAllInView(page, 'score', 'save-round');
          await tap(page, 'save-round');
        }
        await expectSeats(page, 'net', NETS);
        await expectAllInView(page, 'net', 'confirm-settlement');
        await tap(page, 'confirm-settlement', 'share-result');

        await expect.poll(() => shared).toHaveLength(1);
        for (const [seat, name] of PLAYERS.entries())
          expect(shared[0]).toContain(`${name}: ${NETS[seat]}`);
        expect(shared[0].split('\n').filter(foreignTo(language, PLAYERS))).toEqual([]);
        expect([...fetched].filter(Boolean)).toEqual([language]);
      },
    );
  });
}

test('a language chosen on the empty Home shows at once and outlives a restart', async ({
  page,
}) => {
  await page.goto('/');
  for (const language of TRANSLATED) {
    await expect(at(page, `language-${language}`)).toBeInViewport({ ratio: 1 });
    await tap(page, `language-${language}`);
    await expectLanguage(page, language);
  }
  // That holds only a copy of the choice.
  await page.evaluate(() => localStorage.clear());
  await page.reload();
  await expectLanguage(page, TRANSLATED.at(-1));
});

test('the device’s own language follows the device again, and a change loses nothing typed', async ({
  page,
}) => {
  await page.goto('/settings');
  await tap(page, 'language-hi', 'language-en', 'back', 'new-game');
  await at(page, 'player-name').fill('Meen');
  await setDeviceLanguage(page, 'te');
  await expect(page.getByRole('heading', { level: 1 })).toHaveText(worded('te', 'New game'));
  await expect(at(page, 'player-name')).toHaveValue('Meen');
  await expect(at(page, 'player-name')).toBeFocused();
});

test.describe('with a catalog that cannot be fetched', () => {
  test.use({ locale: 'ta-IN' });

  test('the app starts in English, says why it stays so, and recovers', async ({ page }) => {
    await page.route(/\/ta-\w{32}\.js$/, (route) => route.abort());
    await page.goto('/');
    await expect(at(page, 'new-game')).toHaveText('New game');
    await tap(page, 'language-ta');
    await expect(at(page, 'error')).toContainText('has not been downloaded');
    await page.unrouteAll();
    await tap(page, 'language-ta');
    await expectLanguage(page, 'ta');
    await expect(at(page, 'error')).toBeHidden();
  });

  test('the page says so if there is no English either', async ({ page }) => {
    await page.route(CATALOG, (route) => route.abort());
    await page.goto('/');
    await expect(page.getByRole('alert')).toContainText('did not load in full');
  });
});

test.describe('once the app is stored', () => {
  test.use({ serviceWorkers: 'allow' });

  test('every language works offline', async ({ page, context }) => {
    await page.goto('/');
    await page.evaluate(() => navigator.serviceWorker.ready.then(() => null));
    await context.setOffline(true);
    await page.reload();
    for (const language of TRANSLATED) {
      const fetching = page.waitForResponse((response) => response.url().includes(`/${language}-`));
      await tap(page, `language-${language}`);
      expect((await fetching).fromServiceWorker()).toBe(true);
      await expectLanguage(page, language);
    }
  });
});
