import { newGame } from '../src/domain/game/lifecycle';
import { standardRules } from '../src/domain/game/rules';
import { sampleBook } from '../src/domain/sample/sampleBook';
import { expectAccessible } from './support/axe';
import { at, expectSeats, tap } from './support/game';
import { plantBook } from './support/pool';
import { countTaps, expectInView } from './support/taps';
import { expect, test } from './support/test';

const UPRIGHT = { width: 360, height: 640 };
const SIDEWAYS = { width: 640, height: 360 };
const NAMES = [
  ...['Srinivas K', 'Srinivas R', 'Venkatasubramanian', 'Lakshmi Narayana', 'Anu', 'రమేష్'],
  ...['Meenakshi Sundaram', 'Meenakshi Iyer', 'Jo', 'Harpreet Kaur'],
];

test.use({ viewport: UPRIGHT });

/** Opens the Scoreboard of a game that has no rounds yet. */
async function sitDown(page, seats, type = 'pool101', houseRules = {}) {
  const book = sampleBook(Date.now());
  const players = NAMES.slice(0, seats).map((name, seat) => ({
    ...book.players[0],
    id: `seat${seat}`,
    name,
  }));
  const stake = { buyIn: 100_00, pointValue: 10_000, largeTable: seats > 6 };
  const setup = {
    ...{ id: 'table', type, groupId: null, firstDealerId: 'seat0' },
    playerIds: players.map(({ id }) => id),
    rules: { ...standardRules(type), ...stake, ...houseRules },
  };
  book.players.push(...players);
  book.games.push(newGame(setup, Date.now(), 0).value);
  await plantBook(page, book);
  await page.goto('/game/table');
}

test('with six players, a round takes 9 taps, five drops 7 and a correction 4', async ({
  page,
}) => {
  await sitDown(page, 6, 'pool201', { dropPenalty: 20, middleDropPenalty: 40 });
  const round = 'add-round key-2 key-4 drop-1 win-2 key-7 middle-4 full-5 save-round';
  expect(await countTaps(page, round)).toBe(9);
  await expectSeats(page, 'total', [24, 20, 0, 7, 40, 80]);
  expect(await countTaps(page, 'add-round drop-0 drop-1 drop-2 drop-4 drop-5 save-round')).toBe(7);
  await expectSeats(page, 'total', [44, 40, 20, 7, 60, 100]);
  expect(await countTaps(page, 'cell-1-5 key-4 key-2 save-round')).toBe(4);
  await expectSeats(page, 'total', [44, 40, 20, 7, 60, 122]);
});

test('a correction shows six rows and six changes of money with its button', async ({ page }) => {
  const rules = { pointsMethod: 'pairwise', welfareMode: 'percent', welfareValue: 5_00 };
  await sitDown(page, 6, 'points', rules);
  await countTaps(page, 'add-round drop-0 drop-1 middle-2 middle-4 drop-5 save-round');
  await countTaps(page, 'cell-0-5 key-7 key-3');
  await expectInView(page, /^new-money-/, 6);
  await expectInView(page, /^score-/, 6);
  await expect(at(page, 'new-money-5')).toHaveText('+₹19 → −₹245');
  await expectAccessible(page);
});

test('ten totals are in view, in ten colours, and on Standings either way up', async ({ page }) => {
  await sitDown(page, 10);
  await tap(page, 'add-round');
  await expect(at(page, 'score-0')).toBeFocused();
  await page.keyboard.type('dmf24w355866d');
  await expectInView(page, 'score-9');
  await page.keyboard.type('m\n');
  for (const viewport of [UPRIGHT, SIDEWAYS]) {
    await page.setViewportSize(viewport);
    await expectInView(page, /^total-/, 10);
    const colors = await at(page, /^name-\d/).evaluateAll((tabs) =>
      tabs.map((tab) => getComputedStyle(tab).backgroundColor),
    );
    expect(new Set(colors).size).toBe(10);
    await expect(at(page, 'name-0').getByText('K', { exact: true })).toBeInViewport({
      ratio: 0.99,
    });
    await expectAccessible(page);
    await countTaps(page, 'standings');
    await expectInView(page, /^(total|details)-/, 20);
    await expect(at(page, 'place').first()).toContainText('Anu');
    await tap(page, 'back');
  }
});
