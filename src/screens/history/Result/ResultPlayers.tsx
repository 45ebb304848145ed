import { t } from '@lingui/core/macro';
import Users from 'lucide-react-native/icons/users';

import { activePlayers } from '../../../domain/people';
import { useGroups } from '../../../state/queries/groups';
import { usePlayers } from '../../../state/queries/players';
import { Chip } from '../../../ui/Choice';
import { Inline, Stack } from '../../../ui/Stack';
import { FieldLabel } from '../../../ui/TextField';
import { PlayerPicker } from '../../play/PlayerPicker';
import type { TypedPlayer } from '../../shared/NameEntry/useTypedPlayer';

interface Props {
  typed: TypedPlayer;
  seatedIds: readonly string[];
  onPick: (playerId: string) => void;
}

/** Adds players to a result, a whole group at first. */
export function ResultPlayers(picker: Props) {
  const groups = useGroups() ?? [];
  const activeIds = activePlayers(usePlayers()).map(({ id }) => id);
  const isEmpty = picker.seatedIds.length === 0;
  return (
    <Stack gap="sm">
      {isEmpty && <FieldLabel label={t`Who played?`} />}
      {isEmpty && groups.length > 0 && (
        <Inline wrap>
          {groups.map(({ id, name, playerIds }) => (
            <Chip
              key={id}
              icon={Users}
              label={name}
              testID="result-group"
              onPress={() =>
                playerIds.filter((one) => activeIds.includes(one)).forEach(picker.onPick)
              }
            />
          ))}
        </Inline>
      )}
      <PlayerPicker {...picker} />
    </Stack>
  );
}
