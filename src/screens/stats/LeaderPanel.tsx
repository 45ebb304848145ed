import { t } from '@lingui/core/macro';

import type { Order, Standing } from '../../domain/stats/playerStats';
import { useNameOf } from '../../state/queries/players';
import { usePremium } from '../../state/premium/entitlement';
import { useMoney } from '../../state/queries/settings';
import { usePlayerGames, type StatsFilter } from '../../state/queries/stats';
import { factLine, listOf } from '../../text/lists';
import { FeltPanel } from '../../ui/FeltPanel';
import { Inline, Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { useCramped } from '../../ui/useCramped';
import { figuresOf, orders } from './figures';
import { Trend } from './Trend';

interface Props {
  leader: Standing;
  /** Those who are level with them. */
  tied: readonly Standing[];
  order: Order;
  filter: StatsFilter;
}

/** Who tops the table, and with Premium how they got there. */
export function LeaderPanel({ leader, tied, order, filter }: Props) {
  // One player's line would pass for that of all who are level.
  const hasTrend = usePremium() && tied.length === 0;
  const games = usePlayerGames(filter, hasTrend ? leader.playerId : null);
  const nameOf = useNameOf();
  const isCramped = useCramped();
  const figures = figuresOf(leader, useMoney());
  return (
    <FeltPanel testID="leader">
      <Stack gap="none">
        <Text variant="overline" tone="muted">
          {factLine(
            orders().find(({ value }) => value === order)?.leader,
            tied.length > 0 && t`Tied`,
          )}
        </Text>
        <Inline wrap justify="space-between" align="baseline">
          <Text variant={tied.length > 2 ? 'heading' : 'title'} tone="brass" style={SHRINK}>
            {listOf([leader, ...tied].map(({ playerId }) => nameOf(playerId)))}
          </Text>
          <Text variant={isCramped ? 'figure' : 'figureLarge'}>{figures[order].figure}</Text>
        </Inline>
      </Stack>
      {hasTrend && <Trend games={games} />}
    </FeltPanel>
  );
}

const SHRINK = { flexShrink: 1, minWidth: 0 };
