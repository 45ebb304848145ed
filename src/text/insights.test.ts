import { insightsOf } from './insights';

const played = (count, payout) =>
  Array.from({ length: count }, (_, place) => ({
    ...{ won: place % 4 === 0, net: 0 },
    ...{ reentries: 1, reentryCost: 100, payout },
  }));
const rival = (playerId, games, behind) => ({ playerId, games, behind, ahead: games - behind });

test('insights tell of recent games, the toughest opponent and re-entries', () => {
  const rivals = [rival('Meena', 20, 11), rival('Ravi', 1200, 1000)];
  expect(insightsOf('Asha', played(12, 101), rivals, String)).toEqual([
    'Asha won 2 of the last 10 games.',
    'Ravi is the toughest opponent, finishing ahead in 1000 of 1200 games.',
    'Re-entering has paid off over 12 games.',
  ]);
  expect(insightsOf('Asha', played(10, 99), [rival('Ravi', 10, 5)], String)).toEqual([
    'Asha won 3 of the last 10 games.',
    'Re-entering has cost more than it won over 10 games.',
  ]);
});

test('nine games are too few to tell', () => {
  expect(insightsOf('Asha', played(9, 101), [rival('Ravi', 9, 9)], String)).toEqual([]);
});
