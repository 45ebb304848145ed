import { t } from '@lingui/core/macro';

import { averageScore, winRate, type Order, type Standing } from '../../domain/stats/playerStats';
import type { Money } from '../../state/queries/settings';
import { gamesText, winsText } from '../../text/counts';

export const orders = (): { value: Order; label: string; leader: string }[] => [
  { value: 'net', label: t`Net winnings`, leader: t`Furthest ahead` },
  { value: 'games', label: t`Games`, leader: t`Most games` },
  { value: 'wins', label: t`Wins`, leader: t`Most wins` },
  { value: 'winRate', label: t`Win %`, leader: t`Best win rate` },
  { value: 'average', label: t`Average score`, leader: t`Lowest average score` },
];

export const percentText = (rate: number): string => `${Math.round(rate * 100)}%`;

/** Each of a player's figures, alone and as it reads among the others. */
export function figuresOf(standing: Standing, money: Money) {
  const { net, games, wins, rounds } = standing;
  const rate = percentText(winRate(standing));
  const average = rounds > 0 ? averageScore(standing).toFixed(1) : '–';
  return {
    net: { figure: money.net(net), phrase: money.net(net) },
    games: { figure: String(games), phrase: gamesText(games) },
    wins: { figure: String(wins), phrase: winsText(wins) },
    winRate: { figure: rate, phrase: t`${rate} won` },
    average: { figure: average, phrase: t`${average} avg` },
  } satisfies Record<Order, unknown>;
}
