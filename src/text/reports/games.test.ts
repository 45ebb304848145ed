import { play, sitDown, valueOf, withTotals } from '../../../test/play';
import { gameDayOf } from '../../domain/days';
import { LEADER_TAKES_ALL, outcomeOf } from '../../domain/settlement/outcome';
import { totalsOf } from '../../domain/stats/totals';
import { appI18n } from '../i18n';
import { nightText, rangeText, resultText, standingsText } from './games';
import { gamePicture, seasonPicture, signed } from './pictures';

const voice = { i18n: appI18n, nameOf: (id) => id, currency: '₹' };
const at = (day, hour) => new Date(2027, 2, day, hour, 5).getTime();

function settled(log, startedAt, winnerIds) {
  const game = { ...log.game, state: 'settled', startedAt, day: gameDayOf(startedAt), winnerIds };
  return { ...log, game, settlement: valueOf(outcomeOf(log, LEADER_TAKES_ALL)) };
}

const points = (rules) =>
  play(sitDown('points', 'ABC', rules), { A: 40, B: 0, C: 80 }, { A: 0, B: 10, C: 20 });
const WELFARE = { pointValue: 10_000, welfareMode: 'percent', welfareValue: 10_00 };
const forMoney = settled(points(WELFARE), at(5, 23), ['B']);
const friendly = settled(points({}), at(6, 0), ['B']);
const summaryOf = (...games) => ({ games, ...totalsOf(games[0].game, games[0].settlement) });

test('a pool’s standings give the pot, the drops left and who is out', () => {
  const log = withTotals('pool101', { A: 110, B: 81, C: 60 }, { buyIn: 100_00 });
  expect(standingsText(log, voice)).toBe(`*Pool 101* · after 2 rounds
Out at 101 · pot ₹300

C: 60 (2 drops left)
B: 81 (must play)
A: 110 (out)`);
});

test('the standings of Points give the running money', () => {
  expect(standingsText(points({ pointValue: 10_000 }), voice)).toBe(`*Points* · after 2 rounds

B: 10 (+₹110)
A: 40 (−₹10)
C: 100 (−₹100)`);
});

test('a result gives the nets, or the scores where no money moved', () => {
  expect(resultText(forMoney, forMoney.settlement, voice)).toBe(`*Points* · Fri, 5 Mar 2027
B won · 2 rounds

B: +₹98
A: −₹13
C: −₹100

Pot ₹150 · welfare ₹15
Each round’s winner collects`);
  expect(resultText(friendly, friendly.settlement, voice)).toMatch(
    /\n\nB: 10 .+\nA: 40 .+\nC: 100 .+$/,
  );
});

test('a discarded game claims no money', () => {
  const log = { ...forMoney, game: { ...forMoney.game, state: 'abandoned', winnerIds: [] } };
  expect(resultText(log, undefined, voice)).toMatch(/Discarded · 2 rounds\n\n[^₹]+$/);
});

test('a night gives its totals, then its games', () => {
  const night = summaryOf(forMoney, friendly);
  night.tallies[0].wins = 2;
  expect(nightText('2027-03-05', night, voice)).toBe(`*Card night* · Fri, 5 Mar 2027
2 games · welfare ₹15

B: +₹98 (2 wins)
A: −₹13
C: −₹100

*Games*
• 11:05 pm, Points: B won, pot ₹150
• 12:05 am, Points: B won`);
});

test('a range puts games under their days, and counts wins where no money moved', () => {
  expect(rangeText('All time', summaryOf(friendly), voice)).toBe(`*Rummy* · All time
1 game

B: 1 win
A: 0 wins
C: 0 wins

*Fri, 5 Mar 2027*
• 12:05 am, Points: B won`);
});

test('a friendly result is in the order of rank, not of totals', () => {
  const log = play(sitDown('points', 'ABC'), { A: 0, B: 30, C: 'sitOut' }, { A: 30, B: 0, C: 5 });
  const won = settled(log, 0, ['B']);
  expect(resultText(won, won.settlement, voice)).toContain(
    'B: 30 (5 points up)\nA: 30 (even)\nC: 5 (5 points down)',
  );

  const tie = withTotals('pool101', { A: 9, B: 9 });
  const chosen = valueOf(outcomeOf(tie, { method: 'winner', winnerId: 'B' }));
  const game = { ...tie.game, state: 'settled', winnerIds: ['B'] };
  expect(resultText({ ...tie, game }, chosen, voice)).toContain('B: 9\nA: 9');
});

test('shared totals say what they leave out', () => {
  expect(nightText('2027-03-05', summaryOf(forMoney, points({})), voice)).toContain(
    '2 games · welfare ₹15\nThe totals leave out 1 game not yet settled.\n',
  );
});

test('the standings of Deals are in chips, the most first', () => {
  const log = play(sitDown('deals', 'ABC', { buyIn: 100_00 }), { A: 40, B: 20, C: 0 });
  expect(standingsText(log, voice)).toBe(`*Deals* · after 1 round
2 deals · pot ₹300

C: 220 chips
B: 140 chips
A: 120 chips`);
});

test('a rounded result gives each rounding, and welfare’s', () => {
  const rounded = settled(points({ ...WELFARE, roundTo: 10_00 }), at(5, 23), ['B']);
  expect(resultText(rounded, rounded.settlement, voice)).toContain(`B: +₹100 (Rounding +₹2)
A: −₹10 (Rounding +₹3)
C: −₹100

Pot ₹150 · welfare ₹10
Each round’s winner collects
Rounded to ₹10 · Welfare’s rounding −₹5`);
});

describe('a picture', () => {
  const linesOf = ({ lines }) =>
    lines.map(({ name, figure, isWinner }) => [name, figure, isWinner]);

  test('of a game marks its winners, and has no amounts in a friendly', () => {
    expect(linesOf(gamePicture(forMoney, forMoney.settlement, voice))).toEqual([
      ['B', '+₹98', true],
      ['A', '−₹13', false],
      ['C', '−₹100', false],
    ]);
    const picture = gamePicture(friendly, friendly.settlement, voice);
    expect(linesOf(picture)[0]).toEqual(['B', '110 points up', true]);
    expect(JSON.stringify(picture)).not.toContain('₹');
  });

  test('counts winners whose names would not fit its title', () => {
    const shared = settled(points(WELFARE), 0, ['A', 'B']);
    const titleWith = (nameOf) =>
      gamePicture(shared, shared.settlement, { ...voice, nameOf }).title;
    expect(titleWith(String)).toBe('A and B won');
    expect(titleWith((id) => `Srinivas Rao ${id}`)).toBe('2 players share the win');
  });

  test('of a very long table says how many it leaves out, and whose book it is', () => {
    const tallies = Array.from({ length: 43 }, (_, place) => ({
      playerId: `p${place}`,
      net: -place,
      wins: 0,
    }));
    const picture = signed(seasonPicture('All time', tallies, voice), false, {
      ...voice,
      bookName: 'Office',
    });
    expect(picture.lines).toHaveLength(40);
    expect(picture).toMatchObject({
      notes: ['3 more players'],
      signature: 'Office · Rummy Score Ledger',
    });
  });
});
