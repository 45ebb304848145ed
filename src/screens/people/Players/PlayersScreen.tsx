import { t } from '@lingui/core/macro';
import Play from 'lucide-react-native/icons/play';
import Search from 'lucide-react-native/icons/search';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useState } from 'react';

import { matchesSearch } from '../../../domain/input/text';
import { activePlayers } from '../../../domain/people';
import type { Player } from '../../../domain/records/people';
import { useAccountsByPlayer } from '../../../state/queries/accounts';
import { usePlayer, usePlayers } from '../../../state/queries/players';
import { Button } from '../../../ui/Button';
import { EmptyState } from '../../../ui/EmptyState';
import { List } from '../../../ui/List';
import { Screen } from '../../../ui/Screen';
import { SectionTitle } from '../../../ui/Section';
import { TextField } from '../../../ui/TextField';
import { useAppNavigation } from '../../routes';
import { PlayerSheet } from '../PlayerSheet';
import { AddPlayer } from './AddPlayer';
import { PlayerRow } from './PlayerRow';

/** More than a small phone shows at once. */
const SEARCH_FROM = 9;
/** Stands in the list for the heading over archived players. */
const ARCHIVED = 'archived';

function itemsOf(players: readonly Player[], search: string): (Player | typeof ARCHIVED)[] {
  const found = players.filter((player) => matchesSearch(player.name, search));
  const archived = found.filter((player) => player.archived);
  return archived.length > 0 ? [...activePlayers(found), ARCHIVED, ...archived] : found;
}

export function PlayersScreen() {
  const navigation = useAppNavigation();
  const players = usePlayers();
  const accounts = useAccountsByPlayer();
  const [search, setSearch] = useState('');
  const [editingId, setEditingId] = useState('');
  const editing = usePlayer(editingId);

  return (
    <Screen
      title={t`Players`}
      scroll={false}
      footer={<AddPlayer autoFocus={players.length === 0} />}
    >
      {players.length >= SEARCH_FROM && (
        <TextField
          hideLabel
          label={t`Search players`}
          placeholder={t`Search players`}
          icon={Search}
          enterKeyHint="search"
          value={search}
          onChangeText={setSearch}
          testID="search-players"
        />
      )}
      {accounts && (
        <List
          data={itemsOf(players, search)}
          keyOf={(item) => (item === ARCHIVED ? item : item.id)}
          isHeading={(item) => item === ARCHIVED}
          renderRow={(item) =>
            item === ARCHIVED ? (
              <SectionTitle title={t`Archived`} />
            ) : (
              <PlayerRow
                player={item}
                account={accounts.get(item.id)}
                onEdit={() => setEditingId(item.id)}
              />
            )
          }
          footer={
            activePlayers(players).length >= 2 && search === '' ? (
              <Button
                variant="secondary"
                icon={Play}
                label={t`Start a game`}
                onPress={() => navigation.navigate('NewGame')}
              />
            ) : null
          }
          empty={
            players.length === 0 ? (
              <EmptyState
                icon={UserPlus}
                title={t`Who is playing?`}
                message={t`Type each name below. Two are enough for a game.`}
              />
            ) : (
              <EmptyState
                icon={Search}
                title={t`Nobody by that name`}
                message={t`Check the spelling, or add them below.`}
              />
            )
          }
        />
      )}
      {editing && <PlayerSheet player={editing} onClose={() => setEditingId('')} />}
    </Screen>
  );
}
