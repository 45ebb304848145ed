import { useRef, useState } from 'react';

import type { Action } from '../../../actions/context';
import { admitPlayers, findOrAddPlayer } from '../../../actions/players';
import { nameKey, splitNames } from '../../../domain/input/text';
import { playerNamed } from '../../../domain/people';
import type { Player } from '../../../domain/records/people';
import { usePlayers } from '../../../state/queries/players';
import { useAction } from '../../../state/useAction';

export type Question =
  | { about: 'list'; names: string[] }
  /** The name is an archived player's. If they were merged, `player` is the one kept. */
  | { about: 'formerName'; name: string; player: Player };

/** The state of a NameEntry. `take` turns one name into its player. */
export function useTypedPlayer(take: Action<{ name: string }, { id: string }> = findOrAddPlayer) {
  const players = usePlayers();
  const [text, setText] = useState('');
  const [question, setQuestion] = useState<Question | null>(null);
  const taking = useAction(take);
  const admitting = useAction(admitPlayers);
  const saving = useRef(new Set<Promise<string | undefined>>());

  function setName(typed: string) {
    setText(typed);
    setQuestion(null);
    taking.clearFailure();
    admitting.clearFailure();
  }

  const putBack = () => setText((next) => next || text);

  async function save(name: string) {
    // Cleared at once, so that the next name can be typed while this one is saved.
    setName('');
    const player = await taking.run({ name });
    if (player?.ok === false) putBack();
    return player?.ok ? player.value.id : undefined;
  }

  /** Gives the player's id, unless the name was refused or is being asked about. */
  async function submitAsOne(name: string) {
    const player = playerNamed(players, name);
    if (player && (player.archived || nameKey(player.name) !== nameKey(name))) {
      return void setQuestion({ about: 'formerName', name: name.trim(), player });
    }
    const id: Promise<string | undefined> = save(name).finally(() => saving.current.delete(id));
    saving.current.add(id);
    return id;
  }

  async function submit() {
    const names = splitNames(text);
    return names.length > 1
      ? void setQuestion({ about: 'list', names })
      : submitAsOne(names[0] ?? '');
  }

  return {
    name: text,
    setName,
    question,
    failure: taking.failure ?? admitting.failure,
    submit,
    submitAsOne,
    /** Finds, restores or adds each of these with no further question, and gives their ids. */
    async admit(names: string[]) {
      setName('');
      const admitted = await admitting.run({ names });
      if (admitted?.ok === false) putBack();
      return admitted?.ok ? admitted.value : [];
    },
    /** Submits what is typed, and gives the id of every name still on its way. A gap means stop. */
    finish: () => Promise.all([...saving.current, ...(text.trim() === '' ? [] : [submit()])]),
  };
}

export type TypedPlayer = ReturnType<typeof useTypedPlayer>;
