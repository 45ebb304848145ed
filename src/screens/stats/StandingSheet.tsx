import { t } from '@lingui/core/macro';

import type { Standing } from '../../domain/stats/playerStats';
import { useNameOf } from '../../state/queries/players';
import { usePremium } from '../../state/premium/entitlement';
import { useMoney } from '../../state/queries/settings';
import { usePlayerGames, type StatsFilter } from '../../state/queries/stats';
import { FeltPanel } from '../../ui/FeltPanel';
import { Rule } from '../../ui/Paper';
import { Sheet } from '../../ui/Sheet';
import { Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { netTone } from '../../ui/tone';
import { Figures } from '../../ui/Figures';
import { useCramped } from '../../ui/useCramped';
import { figuresOf } from './figures';
import { Insights } from './Insights';
import { Locked } from './Locked';
import { Trend } from './Trend';

interface Props {
  standing: Standing;
  filter: StatsFilter;
  subtitle: string;
  onUnlock: () => void;
  onClose: () => void;
}

/** One player's figures under the screen's filters. */
export function StandingSheet({ standing, filter, subtitle, onUnlock, onClose }: Props) {
  const isPremium = usePremium();
  const games = usePlayerGames(filter, isPremium ? standing.playerId : null);
  const figures = figuresOf(standing, useMoney());
  const nameOf = useNameOf();
  const isCramped = useCramped();
  return (
    <Sheet title={nameOf(standing.playerId)} subtitle={subtitle} onClose={onClose}>
      <FeltPanel>
        <Stack gap="none">
          <Text variant="overline" tone="muted">
            {t`Net winnings`}
          </Text>
          <Text variant={isCramped ? 'figure' : 'figureLarge'} tone={netTone(standing.net)}>
            {figures.net.figure}
          </Text>
        </Stack>
        {isPremium && <Trend games={games} />}
        <Rule />
        <Figures
          figures={[
            [t`Games`, figures.games.figure],
            [t`Wins`, figures.wins.figure],
            [t`Win %`, figures.winRate.figure],
            [t`Average`, figures.average.figure],
          ]}
        />
      </FeltPanel>
      {isPremium ? (
        <Insights standing={standing} games={games} filter={filter} />
      ) : (
        <Locked onPress={onUnlock} />
      )}
    </Sheet>
  );
}
