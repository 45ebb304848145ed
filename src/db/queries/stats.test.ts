import { openTestDatabase } from '../../../test/database';
import { scorekeeper } from '../../../test/scorekeeper';
import { generateSeason } from '../../domain/sample/season';
import { formOf, trendOf } from '../../domain/stats/playerStats';
import { replaceBook } from '../bulk';
import { readPlayed } from './history';
import { readLeaderboard, readPlayerGames, readRivals, readSummary, readWinnings } from './stats';

const book = generateSeason({ seed: 9, games: 120, players: 16, endsAt: 1e12 });
const sum = (numbers) => numbers.reduce((total, number) => total + number, 0);
const lineOf = (game, id) =>
  book.settlements.find((s) => s.gameId === game.id).lines.find((l) => l.playerId === id);
const rankOf = (game, id) =>
  book.results.find((r) => r.gameId === game.id && r.playerId === id).rank;
const longest = (text, letter) =>
  Math.max(...text.split(new RegExp(`[^${letter}]`)).map((run) => run.length));

test.each([
  {},
  { type: 'pool101' },
  { groupId: book.groups[1].id },
  { from: book.games[20].day, to: book.games[70].day },
])('every statistic matches a recount from rounds and settlements under %j', async (chosen) => {
  const filter = { type: null, groupId: null, from: '1990-01-01', to: '2030-01-01', ...chosen };
  const db = await openTestDatabase();
  await replaceBook(db, book);
  const matching = book.games.filter(
    (game) =>
      game.day >= filter.from &&
      game.day <= filter.to &&
      game.type === (filter.type ?? game.type) &&
      game.groupId === (filter.groupId ?? game.groupId),
  );
  const standings = await readLeaderboard(db, filter);
  expect(standings).toHaveLength(new Set(matching.flatMap((game) => game.playerIds)).size);

  for (const standing of standings) {
    const id = standing.playerId;
    const games = matching.filter((game) => game.playerIds.includes(id));
    const rounds = book.rounds.filter(
      (r) => id in r.scores && games.some((g) => g.id === r.gameId),
    );
    const results = games.map((game) => (game.winnerIds.includes(id) ? 'W' : 'L')).join('');
    const net = sum(games.map((game) => lineOf(game, id).net));
    expect(standing).toEqual({
      playerId: id,
      games: games.length,
      wins: results.replace(/L/g, '').length,
      net,
      rounds: rounds.length,
      points: sum(rounds.map((round) => round.scores[id])),
      drops: rounds.filter((round) => ['drop', 'middle'].includes(round.kinds[id])).length,
    });

    const played = await readPlayerGames(db, filter, id);
    const rivals = await readRivals(db, filter, id);
    const form = formOf(played);
    const reentries = book.seatEvents.filter(
      (e) => e.playerId === id && games.some((g) => g.id === e.gameId),
    );
    expect([
      form.bestStreak,
      form.worstStreak,
      trendOf(played).points.at(-1),
      form.reentries.cost,
    ]).toEqual([
      longest(results, 'W'),
      longest(results, 'L'),
      net,
      sum(reentries.map((event) => event.amount)),
    ]);
    for (const { playerId, ahead, behind } of rivals) {
      const gaps = games
        .filter((g) => g.playerIds.includes(playerId))
        .map((g) => rankOf(g, playerId) - rankOf(g, id));
      expect([ahead, behind]).toEqual([
        gaps.filter((gap) => gap > 0).length,
        gaps.filter((gap) => gap < 0).length,
      ]);
    }
  }
});

test('wins and net are added up over chosen games, or over all of one player’s', async () => {
  const { db, settled } = await scorekeeper();
  expect(await readWinnings(db, 'A')).toMatchObject({ wins: 0, net: 0 });
  const welfare = { welfareMode: 'fixed', welfareValue: 5_00 };
  const ids = [
    await settled({ A: 20, B: 30, C: 0 }, welfare),
    await settled({ A: 30, B: 20, C: 0 }),
  ];
  await settled({ A: 0, B: 2, C: 2 });

  expect(await readSummary(db, await readPlayed(db, ids))).toMatchObject({
    tallies: [
      { playerId: 'C', wins: 2, net: 95_00 },
      { playerId: 'A', wins: 0, net: -50_00 },
      { playerId: 'B', wins: 0, net: -50_00 },
    ],
    welfare: 5_00,
  });
  expect(await readWinnings(db, 'A')).toMatchObject({ wins: 1, net: -46_00 });
});
