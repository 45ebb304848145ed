import { paise, sumPaise, ZERO } from '../money/paise';
import type { GameResult } from '../records/game';
import { byNet, type Tally } from './totals';

/** One player's line of the leaderboard. */
export interface Standing extends Tally {
  games: number;
  rounds: number;
  points: number;
  drops: number;
}

/** How often the player ranked ahead of and behind one opponent, in the games that both played. */
export interface Rivalry {
  playerId: string;
  games: number;
  ahead: number;
  behind: number;
}

export type Played = Pick<
  GameResult,
  'day' | 'won' | 'net' | 'reentries' | 'reentryCost' | 'payout'
>;

const ratio = (part: number, whole: number) => (whole === 0 ? 0 : part / whole);

export const winRate = ({ wins, games }: Standing) => ratio(wins, games);
export const dropRate = ({ drops, rounds }: Standing) => ratio(drops, rounds);
export const averageScore = ({ points, rounds }: Standing) => ratio(points, rounds);

/** Higher is better. */
const MERITS = {
  net: ({ net }: Standing) => net,
  games: ({ games }: Standing) => games,
  wins: ({ wins }: Standing) => wins,
  winRate,
  // One who never played a round has no average, which is not the best one.
  average: (standing: Standing) => (standing.rounds > 0 ? -averageScore(standing) : -Infinity),
};

export type Order = keyof typeof MERITS;

/** The best first. Net, and then wins, settle a tie. */
export const ranked = (standings: readonly Standing[], order: Order): Standing[] =>
  [...standings].sort((a, b) => MERITS[order](b) - MERITS[order](a) || byNet(a, b));

/** All who share the best figure, whatever would settle their places in the table. */
export function leadersOf(standings: readonly Standing[], order: Order): Standing[] {
  const best = Math.max(...standings.map(MERITS[order]));
  return standings.filter((standing) => Number.isFinite(best) && MERITS[order](standing) === best);
}

function longestRun(games: readonly Played[], won: boolean): number {
  let [run, longest] = [0, 0];
  for (const game of games) {
    run = game.won === won ? run + 1 : 0;
    longest = Math.max(longest, run);
  }
  return longest;
}

const TREND_POINTS = 60;

/** The running net from zero, thinned evenly with the last game always kept, and its two extremes. */
export function trendOf(games: readonly Played[]) {
  const step = Math.ceil(games.length / TREND_POINTS);
  const points = [ZERO];
  let [running, lowest, highest] = [ZERO, ZERO, ZERO];
  for (const [place, { net }] of games.entries()) {
    running = paise(running + net);
    if (running < lowest) lowest = running;
    if (running > highest) highest = running;
    if ((games.length - 1 - place) % step === 0) points.push(running);
  }
  return { points, lowest, highest };
}

/** From one player's games in the order of play. */
export function formOf(games: readonly Played[]) {
  const reentered = games.filter((game) => game.reentries > 0);
  return {
    bestStreak: longestRun(games, true),
    worstStreak: longestRun(games, false),
    reentries: {
      games: reentered.length,
      cost: sumPaise(reentered.map((game) => game.reentryCost)),
      won: sumPaise(reentered.map((game) => game.payout)),
    },
  };
}
