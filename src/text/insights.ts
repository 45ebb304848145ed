import { msg, plural } from '@lingui/core/macro';

import { insightsIn } from '../domain/stats/insights';
import type { Played, Rivalry } from '../domain/stats/playerStats';
import { appI18n } from './i18n';
import type { Voice } from './voice';

const recentText = (name: string, { wins, games }: { wins: number; games: number }) =>
  msg({
    message: plural(games, {
      one: `${name} won ${wins} of the last ${games} game.`,
      other: `${name} won ${wins} of the last ${games} games.`,
    }),
  });

const toughestText = (name: string, { behind, games }: Rivalry) =>
  msg({
    message: plural(games, {
      one: `${name} is the toughest opponent, finishing ahead in ${behind} of ${games} game.`,
      other: `${name} is the toughest opponent, finishing ahead in ${behind} of ${games} games.`,
    }),
  });

function reentriesText({ games, won, cost }: { games: number; won: number; cost: number }) {
  const paidOff = msg({
    message: plural(games, {
      one: `Re-entering has paid off over ${games} game.`,
      other: `Re-entering has paid off over ${games} games.`,
    }),
  });
  const costMore = msg({
    message: plural(games, {
      one: `Re-entering has cost more than it won over ${games} game.`,
      other: `Re-entering has cost more than it won over ${games} games.`,
    }),
  });
  return won > cost ? paidOff : costMore;
}

/** What stands out in one player's games, a sentence each. */
export function insightsOf(
  name: string,
  games: readonly Played[],
  rivals: readonly Rivalry[],
  nameOf: Voice['nameOf'],
): string[] {
  const { recent, toughest, reentries } = insightsIn(games, rivals);
  return [
    recent && recentText(name, recent),
    toughest && toughestText(nameOf(toughest.playerId), toughest),
    reentries && reentriesText(reentries),
  ].flatMap((sentence) => (sentence ? appI18n._(sentence) : []));
}
