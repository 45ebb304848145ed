import { paise, ZERO, type Paise } from '../money/paise';
import type { Game, Settlement } from '../records/game';

export interface PlayedGame {
  game: Game;
  settlement?: Settlement;
}

export interface Tally {
  playerId: string;
  net: Paise;
  wins: number;
}

export const byNet = (a: Tally, b: Tally): number => b.net - a.net || b.wins - a.wins;

/** Where nobody is up or down, as after friendly games, wins are all that there is to show. */
export const movesMoney = (tallies: readonly Tally[]): boolean =>
  tallies.some(({ net }) => net !== 0);

/** Each player's net and wins over those games that are settled, the best first, and the welfare. */
export function totalsOver(games: readonly PlayedGame[]) {
  const tallies = new Map<string, Tally>();
  let welfare = ZERO;
  for (const { game, settlement } of games) {
    if (!settlement) continue;
    welfare = paise(welfare + settlement.welfareAmount);
    for (const { playerId, net } of settlement.lines) {
      const before = tallies.get(playerId) ?? { net: 0, wins: 0 };
      const wins = before.wins + Number(game.winnerIds.includes(playerId));
      tallies.set(playerId, { playerId, net: paise(before.net + net), wins });
    }
  }
  return { tallies: [...tallies.values()].sort(byNet), welfare };
}
