import Lock from 'lucide-react-native/icons/lock';
import Trophy from 'lucide-react-native/icons/trophy';
import { useState } from 'react';

import { averageScore, winRate, type Standing } from '../../domain/stats/playerStats';
import { plural } from '../../domain/words';
import { useGroups } from '../../state/people';
import { useNameOf } from '../../state/players';
import { usePremium } from '../../state/premium';
import { useMoney } from '../../state/settings';
import { useLeaderboard } from '../../state/stats';
import { Chips } from '../../ui/Choice';
import { EmptyState } from '../../ui/EmptyState';
import { Paper } from '../../ui/Paper';
import { PlayerChip } from '../../ui/PlayerChip';
import { Row } from '../../ui/Row';
import { Screen } from '../../ui/Screen';
import { Section } from '../../ui/Section';
import { Stack } from '../../ui/Stack';
import { netTone } from '../../ui/tone';
import type { ScreenProps } from '../routes';
import { useGameFilters } from '../shared/GameFilters';
import { PictureRow } from '../shared/PictureRow';
import { PlayerInsights } from './PlayerInsights';

/** The highest figure comes first. */
const ORDERS = {
  Net: (standing: Standing) => standing.net,
  Wins: (standing: Standing) => standing.wins,
  'Win %': winRate,
  Games: (standing: Standing) => standing.games,
  'Average score': (standing: Standing) => -averageScore(standing),
};
type Order = keyof typeof ORDERS;
const ORDER_OPTIONS = (Object.keys(ORDERS) as Order[]).map((value) => ({ value, label: value }));

const LOCKED = [
  ['Trends', 'Each player’s winnings over time'],
  ['Head to head', 'Who finishes ahead of whom'],
  ['Streaks, drops and re-entries', 'Best runs, drop rate, and whether re-entering pays'],
] as const;

export function StatsScreen({ navigation }: ScreenProps<'Stats'>) {
  const filters = useGameFilters();
  const groups = useGroups() ?? [];
  const [groupId, setGroupId] = useState('');
  const [order, setOrder] = useState<Order>('Net');
  const [chosenId, setChosenId] = useState('');
  const filter = { ...filters.filter, groupId: groupId || null };
  const standings = useLeaderboard(filter);
  const isPremium = usePremium();
  const nameOf = useNameOf();
  const money = useMoney();
  const sortedBy = (by: Order) =>
    [...(standings ?? [])].sort((a, b) => ORDERS[by](b) - ORDERS[by](a));
  const sorted = sortedBy(order);
  const chosen = sorted.find(({ playerId }) => playerId === chosenId) ?? sorted[0];

  return (
    <Screen title="Stats">
      <Stack gap="sm">
        {filters.controls}
        {groups.length > 0 && (
          <Chips
            scroll
            label="Group"
            options={[
              { value: '', label: 'All groups' },
              ...groups.map((g) => ({ value: g.id, label: g.name })),
            ]}
            value={groupId}
            onChange={setGroupId}
          />
        )}
      </Stack>
      {standings?.length === 0 && (
        <EmptyState
          icon={Trophy}
          title="No settled games here"
          message="Settle a game, or widen the filters."
        />
      )}
      {chosen && (
        <Section title="Leaderboard">
          <Chips scroll label="Sort by" options={ORDER_OPTIONS} value={order} onChange={setOrder} />
          <Paper>
            {sorted.map((s) => (
              <Row
                key={s.playerId}
                leading={<PlayerChip player={{ id: s.playerId, name: nameOf(s.playerId) }} />}
                title={nameOf(s.playerId)}
                subtitle={`${plural(s.wins, 'win')} in ${plural(s.games, 'game')} · ${Math.round(winRate(s) * 100)}%`}
                value={money.net(s.net)}
                valueTone={netTone(s.net)}
                valueCaption={`${averageScore(s).toFixed(1)} a round`}
                testID="standing"
              />
            ))}
            <PictureRow
              title="The season’s table"
              subtitle={filters.title}
              nets={sortedBy('Net')}
            />
          </Paper>
        </Section>
      )}
      {isPremium && chosen && (
        <Section title="Player by player">
          <Chips
            scroll
            label="Player"
            options={sorted.map((s) => ({ value: s.playerId, label: nameOf(s.playerId) }))}
            value={chosen.playerId}
            onChange={setChosenId}
          />
          <PlayerInsights standing={chosen} filter={filter} />
        </Section>
      )}
      {!isPremium && (
        <Section title="With Premium">
          <Paper>
            {LOCKED.map(([title, subtitle]) => (
              <Row
                key={title}
                chevron
                icon={Lock}
                title={title}
                subtitle={subtitle}
                testID="locked"
                onPress={() => navigation.navigate('Paywall')}
              />
            ))}
          </Paper>
        </Section>
      )}
    </Screen>
  );
}
