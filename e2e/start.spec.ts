import { at } from './support/game';
import { expect, test } from './support/test';

/** Gives the way to let the file through. */
async function holdBack(context, address) {
  let release;
  const released = new Promise((resolve) => (release = resolve));
  await context.route(address, (route) => released.then(() => route.continue()));
  return release;
}

for (const colorScheme of ['light', 'dark'] as const) {
  test(`the mark shows from the first paint until Home, in ${colorScheme}`, async ({
    page,
    context,
  }) => {
    await page.emulateMedia({ colorScheme });
    const sendScript = await holdBack(context, '**/index-*.js');
    const sendSqlite = await holdBack(context, '**/*.wasm');
    await page.goto('/', { waitUntil: 'commit' });
    const mark = at(page, 'splash').locator('svg');
    await expect(mark).toBeInViewport({ ratio: 1 });

    sendScript();
    // The stack is up, and has no book yet. It must not cover the mark.
    await page.locator('#root [tabindex="-1"]').waitFor();
    const withMark = await page.screenshot();
    const without = await page.screenshot({ style: '#splash { display: none }' });
    expect(withMark.equals(without)).toBe(false);

    sendSqlite();
    await expect(at(page, 'welcome')).toBeVisible();
    await expect(mark).toHaveCount(0);
  });
}

test('SQLite loads without waiting for the app, which then uses the same worker', async ({
  page,
  context,
}) => {
  const sendScript = await holdBack(context, '**/index-*.js');
  const loaded = context.waitForEvent('response', (answer) => answer.url().endsWith('.wasm'));
  await page.goto('/', { waitUntil: 'commit' });
  await loaded;
  sendScript();
  await expect(at(page, 'welcome')).toBeVisible();
  expect(page.workers()).toHaveLength(1);
});

test('a screen that is opened by its address is fetched while the books open', async ({
  page,
  context,
}) => {
  const sendSqlite = await holdBack(context, '**/*.wasm');
  const fetched = page.waitForResponse('**/laterScreens-*.js');
  await page.goto('/new');
  await fetched;
  sendSqlite();
  await expect(at(page, 'start-game')).toBeVisible();
});
