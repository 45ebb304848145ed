import { formOf, type Played, type Rivalry } from './playerStats';

const ENOUGH_GAMES = 10;

/** What stands out in one player's games. Each is given only where enough games are behind it. */
export function insightsIn(games: readonly Played[], rivals: readonly Rivalry[]) {
  const wins = games.slice(-ENOUGH_GAMES).filter((game) => game.won).length;
  const [toughest] = rivals
    .filter((rival) => rival.games >= ENOUGH_GAMES && rival.behind > rival.ahead)
    .sort((a, b) => b.behind / b.games - a.behind / a.games);
  const { reentries } = formOf(games);
  const tellsOfReentries = reentries.games >= ENOUGH_GAMES && reentries.won !== reentries.cost;
  return {
    recent: games.length >= ENOUGH_GAMES ? { wins, games: ENOUGH_GAMES } : undefined,
    toughest,
    reentries: tellsOfReentries ? reentries : undefined,
  };
}
