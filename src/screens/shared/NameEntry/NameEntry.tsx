import { t } from '@lingui/core/macro';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Plus from 'lucide-react-native/icons/plus';
import User from 'lucide-react-native/icons/user';
import { useState } from 'react';

import { activePlayers, suggestedPlayers } from '../../../domain/people';
import type { Player } from '../../../domain/records/people';
import { usePlayers } from '../../../state/queries/players';
import { Button } from '../../../ui/Button';
import { Chip } from '../../../ui/Choice';
import { Inline, Stack } from '../../../ui/Stack';
import { TextField } from '../../../ui/TextField';
import { useRefusalText } from '../useRefusalText';
import { NameQuestion } from './NameQuestion';
import type { TypedPlayer } from './useTypedPlayer';

const MOST_OFFERED = 12;
const MOST_SUGGESTED = 3;
const UPWARD = { flexDirection: 'column-reverse' } as const;

interface Props {
  typed: TypedPlayer;
  /** Called for each player whom the field gives, active and saved by then. */
  onPick: (playerId: string) => void;
  /** Called in its place for a suggested player, where there is nothing to add them to. */
  onOpen?: (playerId: string) => void;
  /** Never suggested. */
  chosenIds?: readonly string[];
  /** Offers players before anything is typed. */
  offersAll?: boolean;
  /** Takes no list of names. */
  single?: boolean;
  /** Suggests above the field, which would otherwise move from under the thumb. */
  inFooter?: boolean;
  error?: string;
  autoFocus?: boolean;
  label?: string;
  testID?: string;
}

/** The one field that takes players' names, one after another: the keyboard stays up between them. */
export function NameEntry({
  typed,
  onPick,
  onOpen,
  chosenIds = [],
  offersAll,
  single,
  inFooter,
  error,
  autoFocus,
  label = t`New player’s name`,
  testID = 'new-player-name',
}: Props) {
  const players = usePlayers();
  const describe = useRefusalText();
  const offered = offersAll ? activePlayers(players) : [];
  const [showsAll, setShowsAll] = useState(false);
  const found = (typed.name.trim() === '' ? offered : suggestedPlayers(players, typed.name)).filter(
    ({ id }) => !chosenIds.includes(id),
  );
  const suggested = showsAll ? found : found.slice(0, offersAll ? MOST_OFFERED : MOST_SUGGESTED);

  const pick = (playerId?: string) => playerId && onPick(playerId);
  const submit = () => typed.submit().then(pick);
  const admit = async (names: string[]) => (await typed.admit(names)).forEach(pick);

  function choose({ id, name, archived }: Player) {
    if (archived) return void admit([name]);
    typed.setName('');
    (onOpen ?? onPick)(id);
  }

  const icon = onOpen ? User : Plus;
  return (
    <Stack gap="sm" style={inFooter && UPWARD}>
      <TextField
        hideLabel
        keepsPastedLines
        label={label}
        placeholder={label}
        autoFocus={autoFocus}
        autoCapitalize="words"
        enterKeyHint="done"
        value={typed.name}
        onChangeText={typed.setName}
        onSubmitEditing={submit}
        error={describe(typed.failure) ?? error}
        testID={testID}
        action={
          <Button
            small
            variant="quiet"
            icon={Plus}
            label={t`Add`}
            spokenLabel={t`Add player`}
            testID="add-player"
            onPress={submit}
          />
        }
      />
      {suggested.length > 0 && (
        <Inline wrap>
          {suggested.map((player) => (
            <Chip
              key={player.id}
              icon={player.archived ? ArchiveRestore : icon}
              label={player.archived ? t`Restore ${{ name: player.name }}` : player.name}
              testID="suggested-player"
              onPress={() => choose(player)}
            />
          ))}
          {offersAll && suggested.length < found.length && (
            <Button
              small
              variant="quiet"
              label={t`All ${{ count: found.length }}`}
              spokenLabel={t`Choose from all players`}
              testID="all-players"
              onPress={() => setShowsAll(true)}
            />
          )}
        </Inline>
      )}
      {typed.question && (
        <NameQuestion
          question={typed.question}
          single={single}
          onAdmit={admit}
          onOneName={() => typed.submitAsOne(typed.name).then(pick)}
          onCancel={() => typed.setName(typed.name)}
        />
      )}
    </Stack>
  );
}
