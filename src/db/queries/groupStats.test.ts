import { scorekeeper } from '../../../test/scorekeeper';
import { entries } from '../../../test/play';
import { voidGame } from '../../actions/correctGame';
import { saveGroup } from '../../actions/groups';
import { addRound } from '../../actions/play';
import { recordResult } from '../../actions/results';
import { settleGame } from '../../actions/settleGame';
import { FIRST_DAY, LAST_DAY } from '../../domain/days';
import { LEADER_TAKES_ALL } from '../../domain/settlement/outcome';
import { averageScore, leadersOf } from '../../domain/stats/playerStats';
import { readLeaderboard, readPlayerGames, readRivals } from './stats';

const EVERY = { type: null, groupId: null, from: FIRST_DAY, to: LAST_DAY };

const resultOf = (id, winnerId, loserId) => ({
  id,
  day: '1970-01-01',
  name: '',
  type: null,
  nets: [
    { playerId: winnerId, net: 100_00 },
    { playerId: loserId, net: -100_00 },
  ],
  alreadyPaid: true,
  restToWelfare: false,
});

test('a group has the games of its members alone and those started from it, and lists no guest', async () => {
  const { db, run, start, settled } = await scorekeeper();
  await run(saveGroup, { id: 'pair', name: 'Pair', playerIds: ['A', 'B'] });
  await settled({ A: 0, B: 7, C: 7 });
  await run(recordResult, resultOf('members', 'B', 'A'));
  const gameId = await start('single', { pointValue: 10_000 }, { groupId: 'pair' });
  await run(addRound, { gameId, roundId: 'round', entries: entries({ A: 0, B: 20, C: 40 }) });
  await run(settleGame, { gameId, settlementId: 'guest', split: LEADER_TAKES_ALL, paidNow: {} });

  const filter = { ...EVERY, groupId: 'pair' };
  expect(await readLeaderboard(db, filter)).toMatchObject([
    { playerId: 'A', games: 2, net: -40_00 },
    { playerId: 'B', games: 2, net: 80_00 },
  ]);
  expect(await readPlayerGames(db, filter, 'A')).toHaveLength(2);
  expect(await readRivals(db, filter, 'A')).toEqual([
    { playerId: 'B', games: 2, ahead: 1, behind: 1 },
  ]);
});

test('a result counts, but not in round averages, and a void game does not', async () => {
  const { db, run, settled } = await scorekeeper();
  await run(recordResult, resultOf('paper', 'B', 'A'));
  expect(leadersOf(await readLeaderboard(db, EVERY), 'average')).toEqual([]);
  await settled({ A: 0, B: 20, C: 40 });
  await run(voidGame, { gameId: await settled({ A: 0, B: 80, C: 80 }) });
  const [, b] = await readLeaderboard(db, EVERY);
  expect(b).toMatchObject({ playerId: 'B', games: 2, wins: 1, net: 80_00 });
  expect(averageScore(b)).toBe(20);
});
