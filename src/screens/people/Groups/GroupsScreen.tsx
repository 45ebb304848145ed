import { plural, t } from '@lingui/core/macro';
import Play from 'lucide-react-native/icons/play';
import Plus from 'lucide-react-native/icons/plus';
import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';

import type { Group } from '../../../domain/records/people';
import { useGroups } from '../../../state/queries/groups';
import { usePlayers } from '../../../state/queries/players';
import { Button } from '../../../ui/Button';
import { EmptyState } from '../../../ui/EmptyState';
import { List } from '../../../ui/List';
import { ChipStack } from '../../../ui/PlayerChip';
import { Row } from '../../../ui/Row';
import { Screen } from '../../../ui/Screen';
import { Inline, Stack } from '../../../ui/Stack';
import { Text } from '../../../ui/Text';
import { useAppNavigation } from '../../routes';
import { GroupSheet } from './GroupSheet';

const CHIPS_SHOWN = 5;

function GroupRow({ group, onEdit }: { group: Group; onEdit: () => void }) {
  const navigation = useAppNavigation();
  const members = usePlayers().filter(
    ({ id, archived }) => !archived && group.playerIds.includes(id),
  );
  const count = members.length;
  const groupName = group.name;
  return (
    <Row
      title={groupName}
      subtitle={
        <Stack gap="sm">
          <Text variant="caption" tone="muted" numberOfLines={2}>
            {members.map((member) => member.name).join(', ')}
          </Text>
          <Inline wrap>
            <ChipStack players={members.slice(0, CHIPS_SHOWN)} />
            <Text variant="caption" tone="muted">
              {plural(count, { one: '# player', other: '# players' })}
            </Text>
          </Inline>
        </Stack>
      }
      testID="group-row"
      onPress={onEdit}
      action={
        <Button
          small
          variant="quiet"
          icon={Play}
          label={t`Play`}
          spokenLabel={t`Play with ${groupName}`}
          onPress={() => navigation.navigate('NewGame', { groupId: group.id })}
        />
      }
    />
  );
}

export function GroupsScreen() {
  const groups = useGroups();
  const [editing, setEditing] = useState<Group | 'new' | null>(null);
  return (
    <Screen
      title={t`Groups`}
      scroll={false}
      footer={
        <Button
          label={t`New group`}
          icon={Plus}
          testID="new-group"
          onPress={() => setEditing('new')}
        />
      }
    >
      {groups && (
        <List
          data={groups}
          keyOf={(group) => group.id}
          renderRow={(group) => <GroupRow group={group} onEdit={() => setEditing(group)} />}
          footer={
            groups.length === 0 ? null : (
              <Text variant="caption" tone="muted" align="center">
                {t`Tap a group to rename it or change its players.`}
              </Text>
            )
          }
          empty={
            <EmptyState
              icon={Users}
              title={t`No groups yet`}
              message={t`Save your regular table as a group. It fills in the players, rules and stake for each new game.`}
            />
          }
        />
      )}
      {editing && (
        <GroupSheet
          group={editing === 'new' ? undefined : editing}
          onClose={() => setEditing(null)}
        />
      )}
    </Screen>
  );
}
