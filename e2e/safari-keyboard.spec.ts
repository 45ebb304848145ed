// Chromium, with a keyboard like Safari's: it changes visualViewport, and not the page's size.
import { at, tap } from './support/game';
import { expect, test } from './support/test';

const ABOVE_KEYBOARD = 300;

const changeViewport = (page, event, values) =>
  page.evaluate(
    ([type, changes]) => {
      for (const [name, value] of Object.entries(changes)) {
        Object.defineProperty(visualViewport, name, { value, configurable: true });
      }
      visualViewport.dispatchEvent(new Event(type));
    },
    [event, values],
  );

/** Its top and its foot are both in sight, with nothing over them. */
const isInSight = (element) => {
  const { left, width, top, bottom } = element.getBoundingClientRect();
  const { offsetTop, height } = visualViewport;
  return [top + 2, bottom - 2].every(
    (y) =>
      y >= offsetTop &&
      y <= offsetTop + height &&
      element.contains(document.elementFromPoint(left + width / 2, y)),
  );
};

async function expectInSight(...elements) {
  for (const element of elements) await expect.poll(() => element.evaluate(isInSight)).toBe(true);
}

test('a sheet keeps its field and its button above the keyboard', async ({ page }) => {
  await page.goto('/players');
  await at(page, 'new-player-name').fill('Asha');
  await tap(page, 'add-player', 'player-row', 'edit-player');
  const field = at(page, 'edit-player-upi');
  const save = at(page, 'save-player');
  const atRest = await save.boundingBox();

  await field.focus();
  await changeViewport(page, 'resize', { height: ABOVE_KEYBOARD });
  await expectInSight(field, save, at(page, 'close-sheet'));
  await changeViewport(page, 'scroll', { offsetTop: 200 });
  await expectInSight(field, save, at(page, 'close-sheet'));

  await changeViewport(page, 'resize', { height: page.viewportSize().height, offsetTop: 0 });
  await expect.poll(() => save.boundingBox()).toEqual(atRest);
  await page.mouse.click(10, 10);
  await expect(save).toBeHidden();
});

test('a screen does too, but holds still for a pinch', async ({ page }) => {
  await page.goto('/new');
  const start = at(page, 'start-game');
  await at(page, 'buy-in').focus();
  const atRest = await start.boundingBox();

  await changeViewport(page, 'resize', { height: ABOVE_KEYBOARD });
  await expectInSight(at(page, 'buy-in'), start);
  await changeViewport(page, 'resize', { width: 180, height: 320, scale: 2 });
  await expect.poll(() => start.boundingBox()).toEqual(atRest);
});
