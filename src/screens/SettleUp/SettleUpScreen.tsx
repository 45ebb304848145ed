import { useState } from 'react';

import { useAccountsByPlayer } from '../../state/people';
import { usePlayers } from '../../state/players';
import { Chip, Segmented } from '../../ui/Choice';
import { Screen } from '../../ui/Screen';
import { Inline } from '../../ui/Stack';
import type { ScreenProps } from '../routes';
import { TransferList } from './TransferList';

const SCOPES = [
  { value: 'everyone', label: 'Everyone' },
  { value: 'present', label: 'Players present' },
] as const;

export function SettleUpScreen({ route }: ScreenProps<'SettleUp'>) {
  const given = route.params?.playerIds?.split(',');
  const accounts = useAccountsByPlayer();
  const players = usePlayers();
  const [scope, setScope] = useState<'everyone' | 'present'>(given ? 'present' : 'everyone');
  const [present, setPresent] = useState(given ?? []);

  const isIncluded = (playerId: string) => scope === 'everyone' || present.includes(playerId);
  const toggle = (id: string) =>
    setPresent(present.includes(id) ? present.filter((other) => other !== id) : [...present, id]);
  const choices = players.filter(({ id }) => present.includes(id) || accounts?.get(id)?.balance);

  return (
    <Screen title="Settle up">
      <Segmented
        label="Who settles"
        options={SCOPES}
        value={scope}
        onChange={setScope}
        testIDPrefix="settle"
      />
      {scope === 'present' && (
        <Inline wrap gap="sm" role="group" aria-label="Players present">
          {choices.map(({ id, name }) => (
            <Chip
              key={id}
              role="checkbox"
              label={name}
              selected={present.includes(id)}
              onPress={() => toggle(id)}
            />
          ))}
        </Inline>
      )}
      {accounts && (
        <TransferList
          // Choosing other players makes a new plan. Recording a transfer does not.
          key={scope === 'present' ? present.join() : scope}
          accounts={[...accounts.values()].filter(({ playerId }) => isIncluded(playerId))}
          emptyMessage={
            scope === 'present'
              ? 'Choose the players who are here and have a balance.'
              : 'Nobody owes or gets anything.'
          }
        />
      )}
    </Screen>
  );
}
