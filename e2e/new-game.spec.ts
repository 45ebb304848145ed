import { standardRules } from '../src/domain/game/rules';
import { GAME_TYPES } from '../src/domain/records/rules';
import { playSeason } from '../src/domain/sample/season';
import { expectAccessible } from './support/axe';
import { auditedBook } from './support/book';
import { at, seat, tap } from './support/game';
import { plantBook } from './support/pool';
import { countTaps, expectInView } from './support/taps';
import { expect, test } from './support/test';

const A_WEEK = 7 * 86_400_000;
const TYPES = GAME_TYPES.map((type) => `type-${type}`);
const SIX_SEATS = [0, 1, 2, 3, 4, 5].map((place) => `seat-${place}`);

test.use({ viewport: { width: 360, height: 640 } });

/** Forty players in several groups, who last played a week ago. */
const busyBook = () =>
  playSeason({ seed: 3, games: 30, players: 40, endsAt: Date.now() - A_WEEK }).book;

const latest = (games) =>
  games.filter(({ kind }) => kind === 'scored').toSorted((a, b) => b.seq - a.seq)[0];

async function expectAllInView(page, ...testIDs) {
  for (const testID of testIDs) await expectInView(page, testID);
}

test('last week’s table and stake are started from Home in 3 taps', async ({ page }) => {
  const book = busyBook();
  const { id, type, playerIds, rules } = latest(book.games);
  const { buyIn, pointValue, welfareMode, welfareValue } = rules;
  await plantBook(page, book);
  await page.goto('/');

  let taps = await countTaps(page, 'new-game same-as-last');
  await expectAllInView(page, ...SIX_SEATS.slice(0, playerIds.length));
  const rupees = buyIn / 100 || pointValue / 10_000;
  await expect(at(page, 'start-game')).toContainText(`₹${rupees}`);
  taps += await countTaps(page, 'start-game');
  await expectInView(page, 'add-round');
  expect(taps).toBe(3);

  const started = latest((await auditedBook(page)).games);
  expect(started.id).not.toBe(id);
  expect(started).toMatchObject({
    type,
    playerIds,
    rules: { buyIn, pointValue, welfareMode, welfareValue },
  });
});

test('in a new book, the type, six long names and the stake fit one screen, and so does Home', async ({
  page,
}) => {
  const ON_HOME = ['to-collect', 'open-welfare', 'new-game', 'house-banner'];
  await page.goto('/');
  await expectAllInView(page, 'add-players', ...ON_HOME);
  await tap(page, 'new-game');
  await expect(at(page, 'welfare-mode-none')).toBeChecked();
  for (const name of [
    ...['Venkatasubramanian', 'Srinivas Kumar', 'Srinivas Reddy'],
    ...['Lakshmi Narayana', 'Meenakshi Sundaram', 'రమేష్'],
  ]) {
    await seat(page, name);
  }
  await tap(page, 'welfare-mode-percent');
  await at(page, 'welfare-value').fill('5');
  await at(page, 'buy-in').fill('240');
  await expect(at(page, 'start-game')).toHaveText('Start game · ₹240 buy-in');
  await expectAllInView(page, ...TYPES, ...SIX_SEATS, 'buy-in', 'welfare-value', 'start-game');

  await tap(page, 'start-game');
  await expectInView(page, 'add-round');
  await tap(page, 'back');
  await expectAllInView(page, 'resume-game', ...ON_HOME);
});

test('six of a group of 14 fit one screen with the stake and the number of deals', async ({
  page,
}) => {
  const book = busyBook();
  const playerIds = book.players.slice(0, 14).map(({ id }) => id);
  const stake = { buyIn: 50_00, welfareMode: 'fixed', welfareValue: 20_00 };
  const rules = { deals: { ...standardRules('deals'), ...stake } };
  book.groups.push({ id: 'sunday', name: 'Sunday', playerIds, rules });
  await plantBook(page, book);
  await page.goto('/new');
  await at(page, 'choose-group').filter({ hasText: 'Sunday' }).click();

  const absent = at(page, 'who-came').getByTestId('unseated');
  await expect(absent).toHaveCount(14);
  await expect(absent.last()).toBeInViewport({ ratio: 0.99 });
  for (const place of SIX_SEATS.keys()) await absent.nth(place).click();
  await expectAccessible(page);
  await tap(page, 'done-seating', 'type-deals');
  await expect(at(page, 'start-game')).toContainText('₹50 buy-in');
  await expectAllInView(page, ...TYPES, ...SIX_SEATS, 'choose-group', 'seats');
  await expectAllInView(page, 'buy-in', 'welfare-value', 'deals-6', 'deals-other');
});
