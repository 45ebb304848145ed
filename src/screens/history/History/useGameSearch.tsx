import type { I18n } from '@lingui/core';
import { msg, t } from '@lingui/core/macro';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';

import { suggestedPlayers } from '../../../domain/people';
import { usePlayer, usePlayers } from '../../../state/queries/players';
import { Chip } from '../../../ui/Choice';
import { IconButton } from '../../../ui/IconButton';
import { PlayerChip } from '../../../ui/PlayerChip';
import { Inline } from '../../../ui/Stack';
import { TextField } from '../../../ui/TextField';

const MOST_SUGGESTED = 4;

/** Finds games by any part of a name, and offers each player whom it may mean as an exact filter. */
export function useGameSearch() {
  const players = usePlayers();
  const [text, setText] = useState('');
  const [playerId, setPlayerId] = useState('');
  const picked = usePlayer(playerId);
  const search = text.trim();
  const suggested = search && !picked ? suggestedPlayers(players, search) : [];

  function pick(id: string) {
    setPlayerId(id);
    setText('');
  }

  return {
    filter: { playerId, search },
    isSet: playerId !== '' || search !== '',
    words: (i18n: I18n) => [
      picked && i18n._(msg`with ${{ name: picked.name }}`),
      search && i18n._(msg`matching “${search}”`),
    ],
    clear: () => pick(''),
    controls: (
      <>
        <TextField
          hideLabel
          icon={Search}
          label={t`Search by player or game name`}
          placeholder={t`Search by player or game name`}
          enterKeyHint="search"
          testID="search"
          value={text}
          onChangeText={setText}
          action={
            text !== '' && (
              <IconButton icon={X} label={t`Clear the search`} onPress={() => setText('')} />
            )
          }
        />
        {(picked || suggested.length > 0) && (
          <Inline wrap>
            {(picked ? [picked] : suggested.slice(0, MOST_SUGGESTED)).map((player) => (
              <Chip
                key={player.id}
                role="checkbox"
                label={t`With ${{ name: player.name }}`}
                leading={<PlayerChip player={player} size={28} faded={player.archived} />}
                selected={player === picked}
                testID="with-player"
                onPress={() => (picked ? setPlayerId('') : pick(player.id))}
              />
            ))}
          </Inline>
        )}
      </>
    ),
  };
}
