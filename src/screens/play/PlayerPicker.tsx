import { t } from '@lingui/core/macro';
import Plus from 'lucide-react-native/icons/plus';
import { useRef, useState } from 'react';

import { findOrAddPlayer } from '../../actions/players';
import { matchesSearch } from '../../domain/input/text';
import { activePlayers } from '../../domain/people';
import { usePlayers } from '../../state/queries/players';
import { useAction } from '../../state/useAction';
import { Chip } from '../../ui/Choice';
import { Inline } from '../../ui/Stack';
import { NameEntry } from '../shared/NameEntry';
import { useRefusalText } from '../shared/useRefusalText';

const MOST_SUGGESTED = 12;

/** The name being typed. `submit` gives its player's id, adding them first if they are new. */
export function useTypedPlayer() {
  const [name, setName] = useState('');
  const find = useAction(findOrAddPlayer);
  const saving = useRef(new Set<Promise<string | undefined>>());

  async function save() {
    // Cleared at once, so that the next name can be typed while this one is saved.
    setName('');
    const player = await find.run({ name });
    if (player?.ok === false) setName((next) => next || name);
    return player?.ok ? player.value.id : undefined;
  }

  function submit() {
    const id: Promise<string | undefined> = save().finally(() => saving.current.delete(id));
    saving.current.add(id);
    return id;
  }

  /** Submits what is typed, and gives the id of every name that is still on its way. */
  function finish() {
    if (name.trim() !== '') void submit();
    return Promise.all(saving.current);
  }

  function type(text: string) {
    setName(text);
    find.clearFailure();
  }

  return { name, setName: type, submit, finish, failure: find.failure };
}

interface Props {
  typed: ReturnType<typeof useTypedPlayer>;
  seatedIds: readonly string[];
  error?: string;
  onPick: (playerId: string) => void;
}

export function PlayerPicker({ typed, seatedIds, error, onPick }: Props) {
  const describe = useRefusalText();
  const suggested = activePlayers(usePlayers())
    .filter(({ id, name }) => !seatedIds.includes(id) && matchesSearch(name, typed.name))
    .slice(0, MOST_SUGGESTED);
  return (
    <>
      <NameEntry
        label={t`Type a player’s name`}
        testID="player-name"
        value={typed.name}
        onChangeText={typed.setName}
        error={describe(typed.failure) ?? error}
        onAdd={() => typed.submit().then((id) => id && onPick(id))}
      />
      {suggested.length > 0 && (
        <Inline wrap gap="sm">
          {suggested.map(({ id, name }) => (
            <Chip
              key={id}
              role="button"
              icon={Plus}
              label={name}
              onPress={() => {
                typed.setName('');
                onPick(id);
              }}
            />
          ))}
        </Inline>
      )}
    </>
  );
}
