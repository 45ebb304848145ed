import type { Order, Standing } from '../../domain/stats/playerStats';
import { useNameOf } from '../../state/queries/players';
import { usePremium } from '../../state/premium/entitlement';
import { useMoney } from '../../state/queries/settings';
import { usePlayerGames, type StatsFilter } from '../../state/queries/stats';
import { FeltPanel } from '../../ui/FeltPanel';
import { Inline, Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { useCramped } from '../../ui/useCramped';
import { figuresOf, orders } from './figures';
import { Trend } from './Trend';

interface Props {
  leader: Standing;
  order: Order;
  filter: StatsFilter;
}

/** Who tops the table, and with Premium how they got there. */
export function LeaderPanel({ leader, order, filter }: Props) {
  const isPremium = usePremium();
  const games = usePlayerGames(filter, isPremium ? leader.playerId : null);
  const nameOf = useNameOf();
  const isCramped = useCramped();
  const figures = figuresOf(leader, useMoney());
  return (
    <FeltPanel testID="leader">
      <Stack gap="none">
        <Text variant="overline" tone="muted">
          {orders().find(({ value }) => value === order)?.leader}
        </Text>
        <Inline wrap justify="space-between" align="baseline">
          <Text variant="title" tone="brass" style={SHRINK}>
            {nameOf(leader.playerId)}
          </Text>
          <Text variant={isCramped ? 'figure' : 'figureLarge'}>{figures[order].figure}</Text>
        </Inline>
      </Stack>
      {isPremium && <Trend games={games} />}
    </FeltPanel>
  );
}

const SHRINK = { flexShrink: 1, minWidth: 0 };
