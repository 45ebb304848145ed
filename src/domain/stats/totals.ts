import { ZERO, type Paise } from '../money/paise';
import type { AnyGame, Settlement } from '../records/game';

export interface PlayedGame {
  game: AnyGame;
  /** A void game's is left out. */
  settlement?: Settlement;
}

export interface Tally {
  playerId: string;
  net: Paise;
  wins: number;
}

interface Totals {
  /** The best first. */
  tallies: Tally[];
  welfare: Paise;
}

/** Some games in the order of play, with the totals of those that are settled. */
export interface Summary extends Totals {
  games: PlayedGame[];
}

export const byNet = (a: Tally, b: Tally): number => b.net - a.net || b.wins - a.wins;

/** Where nobody is up or down, as after friendly games, wins are all that there is to show. */
export const movesMoney = (tallies: readonly Tally[]): boolean =>
  tallies.some(({ net }) => net !== 0);

/** One game's result in the form of totals. Those of several are added up by `readSummary`. */
export const totalsOf = ({ winnerIds }: AnyGame, settlement: Settlement | undefined): Totals => ({
  tallies: (settlement?.lines ?? [])
    .map(({ playerId, net }) => ({ playerId, net, wins: Number(winnerIds.includes(playerId)) }))
    .sort(byNet),
  welfare: settlement?.welfareAmount ?? ZERO,
});
