import type { I18n } from '@lingui/core';
import { t } from '@lingui/core/macro';
import Trophy from 'lucide-react-native/icons/trophy';
import { useCallback, useMemo, useState } from 'react';

import { leadersOf, ranked, type Order } from '../../domain/stats/playerStats';
import { useGroups } from '../../state/queries/groups';
import { usePremium } from '../../state/premium/entitlement';
import { useLeaderboard } from '../../state/queries/stats';
import { factLine } from '../../text/lists';
import { seasonPicture } from '../../text/reports/pictures';
import { Paper } from '../../ui/Paper';
import { Screen } from '../../ui/Screen';
import { Section } from '../../ui/Section';
import type { ScreenProps } from '../routes';
import { useGameFilters } from '../history/GameFilters';
import { NoGames } from '../history/NoGames';
import { PictureRow } from '../shared/PictureRow';
import { orders } from './figures';
import { Leaderboard } from './Leaderboard';
import { LeaderPanel } from './LeaderPanel';
import { Locked } from './Locked';
import { PickButton } from './PickButton';
import { StandingSheet } from './StandingSheet';

const ALL_GROUPS = 'all';

export function StatsScreen({ navigation }: ScreenProps<'Stats'>) {
  const filters = useGameFilters();
  const groups = useGroups() ?? [];
  const [groupId, setGroupId] = useState(ALL_GROUPS);
  const [order, setOrder] = useState<Order>('net');
  const [openId, setOpenId] = useState<string | null>(null);
  const group = groups.find(({ id }) => id === groupId);
  const filter = { ...filters.filter, groupId: group?.id ?? null };
  const standings = useLeaderboard(filter);
  const isPremium = usePremium();

  const sorted = useMemo(() => ranked(standings ?? [], order), [standings, order]);
  const [leader, ...tied] = leadersOf(sorted, order);
  const opened = sorted.find(({ playerId }) => playerId === openId);
  const subtitleIn = (i18n?: I18n) => factLine(...filters.words(i18n), group?.name);

  const unlock = useCallback(() => {
    setOpenId(null);
    navigation.navigate('Paywall');
  }, [navigation]);

  function clear() {
    filters.clear();
    setGroupId(ALL_GROUPS);
  }

  return (
    <Screen
      title={t`Stats`}
      actions={
        groups.length > 0 && (
          <PickButton
            label={t`Group`}
            options={[
              { value: ALL_GROUPS, label: t`All groups` },
              ...groups.map(({ id, name }) => ({ value: id, label: name })),
            ]}
            value={groupId}
            testID="group"
            onChange={setGroupId}
          />
        )
      }
    >
      {filters.controls}
      {standings?.length === 0 && (
        <NoGames
          icon={Trophy}
          message={t`Settle a game, and everyone’s wins and winnings appear here.`}
          onClear={filters.isSet || group ? clear : undefined}
        />
      )}
      {leader && <LeaderPanel leader={leader} tied={tied} order={order} filter={filter} />}
      {sorted.length > 0 && (
        <Section
          title={t`Leaderboard`}
          hint={isPremium ? t`Tap a player for their trend, streaks and head to head.` : undefined}
          action={
            <PickButton
              label={t`Sort by`}
              options={orders()}
              value={order}
              testID="sort"
              onChange={setOrder}
            />
          }
        >
          <Paper>
            <Leaderboard standings={sorted} order={order} onOpen={setOpenId} />
            <PictureRow
              picture={(voice) =>
                seasonPicture(subtitleIn(voice.i18n), ranked(sorted, 'net'), voice)
              }
            />
          </Paper>
        </Section>
      )}
      {standings && !isPremium && <Locked onPress={unlock} />}
      {opened && (
        <StandingSheet
          standing={opened}
          filter={filter}
          subtitle={subtitleIn()}
          onUnlock={unlock}
          onClose={() => setOpenId(null)}
        />
      )}
    </Screen>
  );
}
