import { plural, t } from '@lingui/core/macro';

import type { Insight } from '../../domain/stats/playerStats';
import type { Voice } from '../../text/voice';

/** A sentence about the player called `name`. */
export function insightText(insight: Insight, name: string, nameOf: Voice['nameOf']): string {
  const { games } = insight;
  switch (insight.kind) {
    case 'recentForm': {
      const { wins } = insight;
      return t`${name} won ${wins} of the last ${plural(games, { one: '# game', other: '# games' })}.`;
    }
    case 'toughestRival': {
      const [rival, times] = [nameOf(insight.playerId), insight.behind];
      return plural(games, {
        one: `${rival} is the toughest opponent, finishing ahead in ${times} of ${games} game.`,
        other: `${rival} is the toughest opponent, finishing ahead in ${times} of ${games} games.`,
      });
    }
    case 'reentriesPay':
      return plural(games, {
        one: `Re-entering has paid off over ${games} game.`,
        other: `Re-entering has paid off over ${games} games.`,
      });
    case 'reentriesCost':
      return plural(games, {
        one: `Re-entering has cost more than it won over ${games} game.`,
        other: `Re-entering has cost more than it won over ${games} games.`,
      });
  }
}
