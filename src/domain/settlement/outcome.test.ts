import { play, seatsOf, sitDown, tryMove, valueOf, withTotals } from '../../../test/play';
import { changeRules } from '../game/correction';
import { reopenGame } from '../game/lifecycle';
import { LEADER_TAKES_ALL, outcomeOf, prizeOf } from './outcome';
import { resultsOf } from './results';

const settle = (log, split = LEADER_TAKES_ALL) => valueOf(outcomeOf(log, split));
const rupees = (outcome, field) => outcome.lines.map((line) => line[field] / 100);
const percent = (value) => ({ welfareMode: 'percent', welfareValue: value * 100 });
const fixed = (value) => ({ welfareMode: 'fixed', welfareValue: value * 100 });
const results = (log, split = LEADER_TAKES_ALL) =>
  resultsOf(log, split, settle(log, split)).map(({ rank, won }) => `${rank}${won ? ' won' : ''}`);

describe('a pool', () => {
  const three = (rules) => withTotals('pool101', { A: 50, B: 30, C: 30 }, rules);

  test('a pot of ₹400 at 5% pays ₹380', () => {
    const log = withTotals('pool101', { A: 110, B: 40, C: 60 }, { buyIn: 100_00, ...percent(5) });
    const outcome = settle(play(log, 'reentry A'));
    expect(outcome).toMatchObject({ pot: 400_00, welfareAmount: 20_00 });
    expect(rupees(outcome, 'net')).toEqual([-200, 280, -100]);
  });

  test('by drops: ₹25 buy-in, ₹150 prize and 3, 1 and 0 drops', () => {
    const totals = { A: 40, B: 80, C: 90, D: 101, E: 101, F: 101 };
    const outcome = settle(withTotals('pool101', totals, { buyIn: 25_00 }), { method: 'drops' });
    expect(rupees(outcome, 'payout')).toEqual([91.68, 41.66, 16.66, 0, 0, 0]);
  });

  test('by drops: ₹100 buy-in, ₹800 prize and two left one drop apart', () => {
    const totals = { A: 60, B: 80, C: 101, D: 101, E: 101, F: 101, G: 101, H: 101 };
    const log = withTotals('pool101', totals, { buyIn: 100_00, largeTable: true });
    expect(rupees(settle(log, { method: 'drops' }), 'payout').slice(0, 2)).toEqual([450, 350]);
  });

  test('by drops is offered only while a buy-in is left to share', () => {
    const offered = (B, buyIn) => prizeOf(withTotals('pool101', { A: 60, B }, { buyIn })).splits;
    expect(offered(80, 100_00)).toEqual(['winner', 'equal', 'drops', 'manual']);
    expect(offered(81, 100_00)).toEqual(['winner', 'equal', 'manual']);
    expect(offered(81, 0)).toEqual(['winner', 'equal']);
  });

  test('a tie for the lowest total must be chosen, from those still in', () => {
    const log = play(three({ buyIn: 10_00 }), 'leave A');
    const choose = (winnerId) => outcomeOf(log, { method: 'winner', winnerId });
    expect([choose(null), choose('A')].map((r) => r.refusal.code)).toEqual([
      'winnerNotChosen',
      'winnerNotChosen',
    ]);
    expect(rupees(choose('C').value, 'net')).toEqual([-10, -10, 20]);
  });

  test('the remainder goes to welfare or, with none, to the lowest total in the first seat', () => {
    const shared = (rules) =>
      settle(play(three({ buyIn: 1, ...rules }), 'leave A'), { method: 'equal' });
    expect(shared({}).lines.map((line) => line.payout)).toEqual([0, 2, 1]);
    expect(shared(percent(0)).welfareAmount).toBe(0);
    expect(shared(percent(0.01))).toMatchObject({ welfareAmount: 1 });
  });

  test('fixed welfare is capped at the pot, and the winner still wins', () => {
    const log = withTotals('pool101', { A: 50, B: 30 }, { buyIn: 10_00, ...fixed(50) });
    expect(settle(log)).toMatchObject({ pot: 20_00, welfareAmount: 20_00 });
    expect(results(log)).toEqual(['2', '1 won']);
  });

  test('manual amounts must add up to the prize', () => {
    const log = three({ buyIn: 100_00, ...percent(10) });
    const manual = (C) => outcomeOf(log, { method: 'manual', amounts: { B: 200_00, C } });
    expect(manual(69_99).refusal).toEqual({ code: 'splitDoesNotAddUp', left: 1 });
    expect(manual(71_00).refusal).toEqual({ code: 'splitDoesNotAddUp', left: -100 });
    expect(rupees(manual(70_00).value, 'net')).toEqual([-100, 100, -30]);
  });

  test('it ranks by prize, then latest exit, then total, and any share is a win', () => {
    const first = withTotals('pool101', { A: 101, B: 150, C: 5, D: 6, E: 7 }, { buyIn: 100 });
    const log = play(first, { C: 0, D: 2, E: 200 });
    expect(results(log, { method: 'winner', winnerId: 'D' })).toEqual([
      '4',
      '5',
      '2',
      '1 won',
      '3',
    ]);
    expect(results(log, { method: 'equal' })).toEqual(['4', '5', '1 won', '2 won', '3']);
  });
});

describe('Points', () => {
  const twoRounds = (rules = {}) =>
    play(
      sitDown('points', 'ABC', { pointValue: 10_000, ...rules }),
      { A: 0, B: 40, C: 80 },
      { A: 10, B: 0, C: 20 },
    );

  test('at ₹1, losers on 15, 25, 10, 20 and 5 pay the winner ₹75', () => {
    const log = play(sitDown('single', 'ABCDEF', { pointValue: 10_000 }), {
      A: 0,
      B: 15,
      C: 25,
      D: 10,
      E: 20,
      F: 5,
    });
    expect(rupees(settle(log), 'net')).toEqual([75, -15, -25, -10, -20, -5]);
  });

  test.each([
    [{}, [110, -10, -100], 0],
    [percent(10), [98, -13, -100], 15],
    [fixed(15), [98, -13, -100], 15],
    [fixed(999), [-10, -40, -100], 150],
    [{ pointsMethod: 'lowestTotal' }, [140, -40, -100], 0],
  ])('0/40/80 then 10/0/20 under %j nets %j', (rules, nets, welfare) => {
    const outcome = settle(twoRounds(rules));
    expect([rupees(outcome, 'net'), outcome.welfareAmount / 100]).toEqual([nets, welfare]);
  });

  test('each round is rounded half up to the paisa by itself', () => {
    const log = play(sitDown('points', 'AB', { pointValue: 1250 }), { A: 0, B: 3 }, { A: 0, B: 3 });
    expect(rupees(settle(log), 'net')).toEqual([0.76, -0.76]);
  });

  test('those tied on the lowest total share the pot', () => {
    const rules = { pointValue: 100, pointsMethod: 'lowestTotal' };
    const outcome = settle(withTotals('points', { A: 5, B: 5, C: 7 }, rules));
    expect(outcome.lines.map((line) => line.net)).toEqual([4, 3, -7]);
  });

  test('a friendly moves no money and ranks as if for ₹1', () => {
    const log = twoRounds({ pointValue: 0, ...fixed(500) });
    expect(settle(log)).toMatchObject({ pot: 0, welfareAmount: 0 });
    expect(results(log)).toEqual(['1 won', '2', '3']);
  });

  test('the largest stake stays exact', () => {
    const rules = { pointValue: 9999_9999, maxCount: 999, ...percent(19.99) };
    const outcome = settle(play(sitDown('single', 'AB', rules), { A: 0, B: 999 }));
    expect(outcome).toMatchObject({ pot: 998_999_990, welfareAmount: 199_700_099 });
  });
});

describe('everyone pays the difference', () => {
  const table = (players, rules) =>
    sitDown('points', players, { pointsMethod: 'pairwise', ...rules });

  test('at ₹2 with 10% welfare, 0/20/15 then 10/0/15', () => {
    const log = play(
      table('ABC', { pointValue: 20_000, ...percent(10) }),
      { A: 0, B: 20, C: 15 },
      { A: 10, B: 0, C: 15 },
    );
    expect(rupees(settle(log), 'net')).toEqual([54, 0, -60]);
    expect(settle(log)).toMatchObject({ method: 'pairwise', pot: 60_00, welfareAmount: 6_00 });
  });

  test('a round counts only between those who played it', () => {
    const log = play(
      table('ABC', { pointValue: 10_000 }),
      { A: 0, B: 30, C: 'sitOut' },
      'join D',
      'leave B',
      { A: 10, C: 0, D: 5 },
    );
    expect(rupees(settle(log), 'net')).toEqual([15, -30, 15, 0]);
  });

  test('debts round half up once, at the end, and shares round down', () => {
    const log = play(
      table('ABC', { pointValue: 50 }),
      { A: 0, B: 1, C: 3 },
      { A: 0, B: 1, C: 3 },
      { A: 0, B: 1, C: 3 },
    );
    expect(settle(log).lines.map(({ net }) => net)).toEqual([7, 1, -8]);
  });

  test('when all are level, nothing is paid and all win', () => {
    const log = play(
      table('AB', { pointValue: 10_000, ...fixed(5) }),
      { A: 0, B: 9 },
      { A: 9, B: 0 },
    );
    expect(settle(log)).toMatchObject({ pot: 0, welfareAmount: 0 });
    expect(results(log)).toEqual(['1 won', '1 won']);
  });
});

describe('rounding', () => {
  const oneRound = (scores, rules) => play(sitDown('points', Object.keys(scores), rules), scores);

  test('at ₹0.25, 0/33/47 rounds to 5', () => {
    const outcome = settle(oneRound({ A: 0, B: 33, C: 47 }, { pointValue: 2500, roundTo: 5_00 }));
    expect(rupees(outcome, 'net')).toEqual([20, -10, -10]);
    expect(rupees(outcome, 'invested')).toEqual([0, 8.25, 11.75]);
    expect(rupees(outcome, 'rounding')).toEqual([0, -1.75, 1.75]);
  });

  test('on a tie the unit goes to welfare', () => {
    const rules = { pointValue: 10_000, roundTo: 10_00, ...fixed(5) };
    const outcome = settle(oneRound({ A: 0, B: 40 }, rules));
    expect(rupees(outcome, 'net')).toEqual([30, -40]);
    expect(outcome).toMatchObject({ welfareAmount: 10_00, welfareRounding: 5_00 });
  });

  test.each([
    ['the lowest total', { A: 0, B: 25, C: 15 }, [40, -30, -10]],
    ['the first seat', { A: 0, B: 15, C: 15 }, [30, -10, -20]],
  ])('then to %s', (_, scores, nets) => {
    expect(rupees(settle(oneRound(scores, { pointValue: 10_000, roundTo: 10_00 })), 'net')).toEqual(
      nets,
    );
  });

  test('nets that round to nothing keep their ranks', () => {
    const log = oneRound({ A: 4, B: 0, C: 2 }, { pointValue: 1000, roundTo: 10_00 });
    expect(rupees(settle(log), 'net')).toEqual([0, 0, 0]);
    expect(results(log)).toEqual(['3', '1 won', '2']);
  });
});

describe('Deals', () => {
  const table = (rules) => sitDown('deals', 'ABC', { buyIn: 100_00, ...rules });
  const FIRST = { A: 0, B: 20, C: 40 };

  test('two deals at ₹100, 0/20/40 then 30/0/10', () => {
    const log = play(table(), FIRST, { A: 30, B: 0, C: 10 });
    expect(seatsOf(log)).toBe('A 190 in, B 180 in, C 110 in');
    expect(log.game.state).toBe('ended');
    expect(prizeOf(log).splits).toEqual(['winner']);
    expect(rupees(settle(log), 'net')).toEqual([200, -100, -100]);
    expect(results(log)).toEqual(['1 won', '2', '3']);
  });

  test('a tie is shared, or given to one of those tied', () => {
    const log = play(table(), FIRST, { A: 20, B: 0, C: 40 });
    const choose = (winnerId) => ({ method: 'winner', winnerId });
    const refused = [
      choose(null),
      choose('C'),
      { method: 'drops' },
      { method: 'manual', amounts: { A: 300_00 } },
    ];
    expect(refused.filter((split) => outcomeOf(log, split).ok)).toEqual([]);
    expect(rupees(settle(log, { method: 'equal' }), 'net')).toEqual([50, 50, -100]);
    expect(results(log, { method: 'equal' })).toEqual(['1 won', '1 won', '3']);
    expect(results(log, choose('B'))).toEqual(['2', '1 won', '3']);
  });

  test('a leader who leaves forfeits, and the last player left wins', () => {
    const log = play(table({ deals: 6 }), FIRST, 'leave A');
    expect([log.game.state, rupees(settle(log), 'net')]).toEqual(['active', [-100, 200, -100]]);
    expect(play(log, 'leave B').game.state).toBe('ended');
  });

  test('a reopened game gets no deciding deal', () => {
    const reopened = valueOf(reopenGame(play(table(), FIRST, FIRST), 2));
    expect(tryMove(reopened, FIRST).refusal).toEqual({ code: 'allDealsPlayed', deals: 2 });
  });

  test('more deals mean more chips and more play, and fewer than were played is a conflict', () => {
    const log = play(table(), FIRST, FIRST);
    const withDeals = (deals) =>
      changeRules(log, { type: 'deals', rules: { ...log.game.rules, deals } }, 2);
    expect(seatsOf(withDeals(3).value)).toBe('A 360 in, B 200 in, C 160 in');
    expect(withDeals(3).value.game.state).toBe('active');
    expect(withDeals(1).refusal).toMatchObject({ code: 'correctionConflict', rollBackTo: 1 });
    expect(withDeals(0).refusal).toEqual({ code: 'dealsNotPositive' });
  });
});
