import { averageScore, winRate, type Order, type Standing } from '../../domain/stats/playerStats';
import { plural } from '../../domain/words';
import type { Money } from '../../state/queries/settings';

export const ORDERS: readonly { value: Order; label: string; leader: string }[] = [
  { value: 'net', label: 'Net winnings', leader: 'Furthest ahead' },
  { value: 'games', label: 'Games', leader: 'Most games' },
  { value: 'wins', label: 'Wins', leader: 'Most wins' },
  { value: 'winRate', label: 'Win %', leader: 'Best win rate' },
  { value: 'average', label: 'Average score', leader: 'Lowest average score' },
];

export const percentText = (rate: number): string => `${Math.round(rate * 100)}%`;

/** Each of a player's figures, alone and as it reads among the others. */
export function figuresOf(standing: Standing, money: Money) {
  const { net, games, wins, rounds } = standing;
  const rate = percentText(winRate(standing));
  const average = rounds > 0 ? averageScore(standing).toFixed(1) : '–';
  return {
    net: { figure: money.net(net), phrase: money.net(net) },
    games: { figure: String(games), phrase: plural(games, 'game') },
    wins: { figure: String(wins), phrase: plural(wins, 'win') },
    winRate: { figure: rate, phrase: `${rate} won` },
    average: { figure: average, phrase: `${average} avg` },
  } satisfies Record<Order, unknown>;
}
