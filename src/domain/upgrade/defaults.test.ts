import { rulesOf } from '../../../test/play';
import { defaultRules } from '../game/prefill';
import { emptyBook } from '../records/collections';
import { upgradeFor } from './upgrade';

function game(type, startedAt, chosen, state = 'settled') {
  const { deals, roundTo, ...rules } = rulesOf(type, { buyIn: 100_00, ...chosen });
  return { id: `${type}-${startedAt}`, type, startedAt, state, rules };
}

/** Each game is in a part of its own. */
async function upgradedSettings(settings, games) {
  const first = { ...emptyBook(), settings };
  async function* parts() {
    yield* [first, ...games.map((one) => ({ ...emptyBook(), games: [one] }))];
  }
  return (await upgradeFor(1, parts, () => undefined))(first, 0).settings[0];
}

const penaltiesOf = (dropPenalty) => ({ dropPenalty, middleDropPenalty: 40, maxCount: 80 });

test('Settings gets the rules that release 1’s New Game would have offered', async () => {
  const penalties = {
    pool101: penaltiesOf(11),
    pool201: penaltiesOf(12),
    pool51: penaltiesOf(13),
    points: penaltiesOf(20),
    single: penaltiesOf(20),
  };
  const lastPool = { dropPenalty: 15, limit: 121, reentryScore: 'highestPlusOne' };
  const settings = await upgradedSettings(
    [{ id: 'settings', currency: 'AED', penalties, changedPenalties: ['pool201'] }],
    [
      game('pool101', 3, lastPool),
      game('pool101', 2, { dropPenalty: 5 }),
      game('pool201', 1, { dropPenalty: 30, maxReentries: 3 }),
      game('points', 4, { pointsMethod: 'lowestTotal' }, 'abandoned'),
    ],
  );
  const offered = {
    pool101: lastPool,
    pool201: { ...penalties.pool201, maxReentries: 3 },
    pool51: penalties.pool51,
    points: { pointsMethod: 'lowestTotal' },
  };
  expect(settings.currency).toBe('AED');
  expect(Object.keys(settings.defaults)).toEqual(Object.keys(offered));
  for (const [type, rules] of Object.entries(offered)) {
    expect(defaultRules(type, settings)).toEqual(rulesOf(type, rules));
  }
});

test('house rules are kept by a book whose settings were never saved', async () => {
  const settings = await upgradedSettings([], [game('pool51', 1, { reentryAllowed: false })]);
  expect(settings).toMatchObject({
    currency: '₹',
    defaults: { pool51: { reentryAllowed: false } },
  });
});

test('a faulty game gives no defaults, and faulty penalties stay faulty', async () => {
  const faulty = game('pool51', 1, { dropPenalty: 'ten' });
  expect((await upgradedSettings([], [faulty])).defaults).toEqual({});
  const stored = { id: 'settings', penalties: { pool51: penaltiesOf(-1) }, changedPenalties: [] };
  expect((await upgradedSettings([stored], [])).defaults).toBeNull();
});
